import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { countPages, describeMissingFile, formatPageCount } from '../../domain/attachments/attachment';
import { joinDetails, joinLabels } from '../../domain/common/text';
import { DOCUMENT_TYPE_LABELS, type DocumentWithAttachments } from '../../domain/documents/document';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { AttachmentPreview } from '../attachments/AttachmentPreview';
import { useAttachmentSource } from '../attachments/useAttachmentSource';
import { useExpiryTag } from './useExpiryTag';

export function DocumentCard({ document }: { document: DocumentWithAttachments }): ReactNode {
  const navigation = useAppNavigation();
  const { attachments } = document;
  const source = useAttachmentSource(attachments[0]);
  const expiryTag = useExpiryTag(document);
  const details = [DOCUMENT_TYPE_LABELS[document.type], document.vehicleId === null && 'All vehicles'];
  const pageCountText = countPages(attachments) > 1 ? formatPageCount(attachments) : undefined;

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([
          document.title,
          ...details,
          expiryTag.label,
          pageCountText,
          !source && describeMissingFile(attachments[0]),
        ])}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        style={styles.card}
      >
        <View style={styles.preview}>
          <AttachmentPreview attachment={attachments[0]} source={source} badgeText={pageCountText} />
        </View>
        <View style={styles.details}>
          <View>
            <AppText variant="strong" numberOfLines={2}>
              {document.title}
            </AppText>
            <AppText variant="caption">{joinDetails(details)}</AppText>
          </View>
          <Tag {...expiryTag} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  preview: { width: '100%', aspectRatio: 1.2 },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.medium,
    paddingRight: SPACING.small,
  },
});
