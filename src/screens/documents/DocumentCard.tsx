import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import { DOCUMENT_TYPE_LABELS, type VehicleDocument } from '../../domain/documents/document';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Photo, usePhotoSource } from '../attachments/Photo';
import { useExpiryTag } from './useExpiryTag';

export function DocumentCard({ document }: { document: VehicleDocument }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fileStore } = useServices();
  const source = usePhotoSource(fileStore.getDocumentUri(document.filePath));
  const expiryTag = useExpiryTag(document);
  const typeLabel = DOCUMENT_TYPE_LABELS[document.type];

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([
          document.title,
          typeLabel,
          expiryTag.label,
          !source && 'Photo missing',
        ])}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        style={styles.card}
      >
        <View aria-hidden style={styles.thumbnail}>
          {source ? (
            // Early resizing makes iOS decode at the view's size, as Android does by default.
            <Photo
              source={source}
              accessibilityLabel=""
              contentPosition="top"
              enforceEarlyResizing
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <>
              <Icon name="image" color="textMuted" size={28} />
              <AppText variant="caption">Photo missing</AppText>
            </>
          )}
        </View>
        <View style={styles.details}>
          <View>
            <AppText variant="strong" numberOfLines={2}>
              {document.title}
            </AppText>
            <AppText variant="caption">{typeLabel}</AppText>
          </View>
          <Tag {...expiryTag} />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { flexGrow: 1 },
  thumbnail: {
    width: '100%',
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    backgroundColor: palette.surfaceRaised,
  },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.medium,
    paddingRight: SPACING.small,
  },
}));
