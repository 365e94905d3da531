import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { formatCount, joinDetails, joinLabels } from '../../domain/common/text';
import { getPageSize } from '../../domain/report/serviceReport';
import { useServices } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import type { ReportState } from './useReportFile';

// The share of the window's height at which the three switches still fit below the page.
const WINDOW_HEIGHT_FRACTION = 0.5;

interface ReportPreviewProps {
  state: ReportState;
  onOpen: () => void;
  onRetry: () => void;
}

/** The report's first page, or the progress of creating it in a frame of the same size. */
export function ReportPreview({ state, onOpen, onRetry }: ReportPreviewProps): ReactNode {
  const styles = useStyles();
  const { fileStore, pdfViewer, region } = useServices();
  const [pageWidth, pageHeight] = getPageSize(region);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const size = { height, width: (height * pageWidth) / pageHeight };

  if (state.status === 'running') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Creating the report"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={state.percent}
        style={styles.preview}
      >
        <View style={[styles.page, styles.placeholder, size]}>
          <ProgressBar fraction={state.percent / 100} />
        </View>
        <AppText variant="caption">Creating the report… {state.percent}%</AppText>
      </View>
    );
  }

  const source = state.status === 'ready' && fileStore.findMediaSource(state.file.uri);
  if (!source) {
    return (
      <Banner
        icon="exclamation-triangle"
        color="danger"
        title="Couldn’t create the report"
        message="Your records are unchanged."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }

  const pageCountText = formatCount(state.file.pageCount, 'page');
  return (
    <Touchable
      accessibilityLabel={joinLabels(['Read the report', pageCountText])}
      onPress={onOpen}
      style={styles.preview}
    >
      <View style={[styles.page, size]}>
        <pdfViewer.PagePreview source={source} style={styles.pageContent} />
      </View>
      <AppText variant="caption">{joinDetails([pageCountText, 'Tap to read'])}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: { alignSelf: 'center', alignItems: 'center', gap: SPACING.small },
  page: {
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  pageContent: { flex: 1 },
  placeholder: { justifyContent: 'center', padding: SPACING.extraLarge },
}));
