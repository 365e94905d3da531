import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeMissingFile, type Attachment } from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';
import { Photo, type PhotoSource } from './Photo';

interface AttachmentPreviewProps {
  attachment: Attachment | undefined;
  source: PhotoSource | null;
  badgeText?: string;
}

/** Fills its parent with a photo or the first page of a PDF. It is hidden from screen readers. */
export function AttachmentPreview({ attachment, source, badgeText }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { pdfViewer } = useServices();
  const isPdf = attachment?.mediaType === 'pdf';
  return (
    <View aria-hidden style={styles.preview}>
      {!source && (
        <>
          <Icon name="image" color="textMuted" size={28} />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {describeMissingFile(attachment)}
          </AppText>
        </>
      )}
      {source && isPdf && (
        <pdfViewer.PagePreview
          key={source.uri}
          source={{ uri: source.uri }}
          onError={source.onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && !isPdf && (
        // Early resizing makes iOS decode at the view's size, as Android does by default.
        <Photo
          source={source}
          accessibilityLabel=""
          contentPosition="top"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      {badgeText ? (
        <View style={styles.badge}>
          <AppText variant="small" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {badgeText}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    backgroundColor: palette.surfaceRaised,
  },
  badge: {
    position: 'absolute',
    bottom: SPACING.small,
    left: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
