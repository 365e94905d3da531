import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook } from '../../theme/theme';
import { StackHeader } from '../common/StackHeader';

export function ReportPagesScreen({ route }: ScreenProps<'ReportPages'>): ReactNode {
  const styles = useStyles();
  const { fileStore, pdfViewer } = useServices();
  const source = fileStore.findMediaSource(route.params.uri);
  return (
    <Screen header={<StackHeader title="Service report" />} isScrollable={false}>
      {source ? (
        <pdfViewer.Document source={source} layout="continuous" style={styles.pages} />
      ) : (
        <EmptyState
          icon="file-pdf"
          title="This preview has expired"
          message="Open the service report again to see it."
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  pages: { flex: 1, backgroundColor: palette.surfaceRaised },
}));
