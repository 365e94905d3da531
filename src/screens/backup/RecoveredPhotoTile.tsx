import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MEDIA_FORMATS } from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import { getMediaType } from '../../services/backup/recoveredPhotos';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Photo, usePhotoSource } from '../attachments/Photo';

interface RecoveredPhotoTileProps {
  path: string;
  index: number;
  onPress: () => void;
}

export const TILE_MARGIN = SPACING.tiny;

export function RecoveredPhotoTile({ path, index, onPress }: RecoveredPhotoTileProps): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  const mediaType = getMediaType(path);
  const source = usePhotoSource(mediaType === 'photo' ? fileStore.getDocumentUri(path) : null);
  return (
    <Touchable
      accessibilityLabel={`${MEDIA_FORMATS[mediaType].label} ${index + 1}`}
      onPress={onPress}
      style={styles.tile}
    >
      {source ? (
        <Photo source={source} accessibilityLabel="" enforceEarlyResizing style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={mediaType === 'pdf' ? 'file-pdf' : 'exclamation-triangle'} color="danger" size={32} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    aspectRatio: 1,
    margin: TILE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
}));
