import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Attachment } from '../../domain/attachments/attachment';
import { createStylesHook } from '../../theme/theme';
import { Photo } from './Photo';
import { useAttachmentSource } from './useAttachmentSource';

/** A decorative miniature of `attachment`. A PDF would be illegible at this size, so it gets an icon. */
export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  const styles = useStyles();
  const source = useAttachmentSource(attachment);
  const isPdf = attachment.mediaType === 'pdf';
  return (
    <View aria-hidden style={styles.thumbnail}>
      {!source && <Icon name="exclamation-triangle" color="warning" />}
      {source && isPdf && <Icon name="file-pdf" color="danger" size={22} />}
      {source && !isPdf && (
        <Photo source={source} accessibilityLabel="" enforceEarlyResizing style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  thumbnail: {
    width: 38,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.surfaceRaised,
  },
}));
