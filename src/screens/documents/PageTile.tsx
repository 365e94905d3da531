import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Attachment } from '../../domain/attachments/attachment';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AttachmentPreview } from '../attachments/AttachmentPreview';
import { useAttachmentSource } from '../attachments/useAttachmentSource';

// That of an A4 page, so that the first page of a PDF fills the tile.
const ASPECT_RATIO = Math.SQRT1_2;

interface PageTileProps {
  attachment: Attachment;
  label: string;
  height: number;
  onOpen: () => void;
  onRemove: () => void;
}

export function PageTile({ attachment, label, height, onOpen, onRemove }: PageTileProps): ReactNode {
  const styles = useStyles();
  const source = useAttachmentSource(attachment);
  const badgeText = attachment.mediaType === 'pdf' ? 'PDF' : undefined;
  return (
    <View style={[styles.tile, { height, width: height * ASPECT_RATIO }]}>
      <Touchable accessibilityLabel={label} onPress={onOpen} style={styles.preview}>
        <AttachmentPreview attachment={attachment} source={source} badgeText={badgeText} />
      </Touchable>
      <Touchable accessibilityLabel={`Remove: ${label}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="times" size={12} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: { borderRadius: RADIUS.field, borderWidth: 1, borderColor: palette.border, overflow: 'hidden' },
  preview: { flex: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
