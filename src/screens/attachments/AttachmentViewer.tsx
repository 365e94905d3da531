import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import {
  describeAttachment,
  describeMissingFile,
  type Attachment,
} from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../theme/metrics';
import { PHOTO_BACKDROP_COLOR } from '../../theme/palettes';
import { createStylesHook } from '../../theme/theme';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import type { PhotoSource } from './Photo';
import { useAttachmentSource } from './useAttachmentSource';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface AttachmentViewerProps {
  attachments: Attachment[];
  /** The name of their owner, for screen readers. */
  title: string;
  index: number;
  onIndexChange: (index: number) => void;
  /** Offered when the selected attachment's file is missing. */
  missingFileAction?: ButtonProps;
}

function PdfPages({ source, pageCount }: { source: PhotoSource; pageCount: number }): ReactNode {
  const styles = useStyles();
  const { pdfViewer } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  return (
    <View style={styles.fill}>
      <pdfViewer.Document
        source={{ uri: source.uri }}
        layout="continuous"
        onPageChange={setPageNumber}
        onError={source.onError}
        style={styles.pdf}
      />
      <View style={styles.pageNumber}>
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >{`Page ${pageNumber} of ${pageCount}`}</AppText>
      </View>
    </View>
  );
}

function SelectedAttachment({
  attachments,
  title,
  index,
  onIndexChange,
  missingFileAction,
}: AttachmentViewerProps): ReactNode {
  const attachment = attachments[index];
  const source = useAttachmentSource(attachment);

  function selectNeighbor(offset: number): void {
    if (attachments[index + offset]) onIndexChange(index + offset);
  }

  if (!attachment || !source) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="image"
          color="warning"
          title={describeMissingFile(attachment)}
          message="It’s damaged or no longer on this phone. Cloud backups leave photos and PDFs out."
          action={missingFileAction}
        />
      </ScreenScrollView>
    );
  }
  return attachment.mediaType === 'pdf' ? (
    <PdfPages key={attachment.id} source={source} pageCount={attachment.pageCount} />
  ) : (
    <ZoomablePhoto key={attachment.id} source={source} label={`Photo of ${title}`} onSwipe={selectNeighbor} />
  );
}

function ThumbnailStrip({ attachments, index, onIndexChange }: AttachmentViewerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {attachments.map((attachment, attachmentIndex) => (
        <Touchable
          key={attachment.id}
          role="tab"
          accessibilityLabel={describeAttachment(attachment, attachments)}
          aria-selected={attachmentIndex === index}
          onPress={() => onIndexChange(attachmentIndex)}
          style={[styles.tab, attachmentIndex === index && styles.selectedTab]}
        >
          <AttachmentThumbnail attachment={attachment} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Fills the remaining space with the attachment at `index`, which zooms. A swipe or a thumbnail selects another. */
export function AttachmentViewer(props: AttachmentViewerProps): ReactNode {
  return (
    <>
      <SelectedAttachment {...props} />
      {props.attachments.length > 1 && <ThumbnailStrip {...props} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  pdf: { flex: 1, backgroundColor: PHOTO_BACKDROP_COLOR },
  pageNumber: {
    position: 'absolute',
    top: SPACING.medium,
    right: SPACING.large,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.medium,
  },
  tab: { padding: 2, borderRadius: 10, borderWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: palette.accentText },
}));
