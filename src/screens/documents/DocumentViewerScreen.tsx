import { useCallback, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Tag, TagRow } from '../../components/Tag';
import { findDocument } from '../../db/documents/documentRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { joinDetails } from '../../domain/common/text';
import { DOCUMENT_TYPE_LABELS, type VehicleDocument } from '../../domain/documents/document';
import { useVehicle } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { usePhotoSource } from '../attachments/Photo';
import { ZoomablePhoto } from '../attachments/ZoomablePhoto';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { DocumentActions } from './DocumentActions';
import { useExpiryTag } from './useExpiryTag';

function ExpirySummary({ document }: { document: VehicleDocument }): ReactNode {
  const { formatDate } = useFormatter();
  const expiryTag = useExpiryTag(document);
  return (
    <TagRow>
      <Tag {...expiryTag} />
      <AppText variant="caption">
        {document.expiryDate
          ? `Expiry date: ${formatDate(document.expiryDate)}`
          : `Added ${formatDate(toCalendarDate(document.createdAt))}`}
      </AppText>
    </TagRow>
  );
}

function DocumentViewer({ document }: { document: VehicleDocument }): ReactNode {
  const navigation = useAppNavigation();
  const { fileStore } = useServices();
  const vehicle = useVehicle(document.vehicleId);
  const source = usePhotoSource(fileStore.getDocumentUri(document.filePath));

  function openForm(): void {
    if (vehicle) navigation.navigate('DocumentForm', { vehicleId: vehicle.id, documentId: document.id });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={document.title}
          subtitle={joinDetails([DOCUMENT_TYPE_LABELS[document.type], vehicle?.nickname])}
          action={<IconButton icon="pen" accessibilityLabel="Edit document" onPress={openForm} />}
        />
      }
      footer={
        <>
          <ExpirySummary document={document} />
          <DocumentActions document={document} hasPhoto={source !== null} />
        </>
      }
      isScrollable={false}
    >
      {source ? (
        <ZoomablePhoto
          onSwipe={() => undefined}
          key={source.uri}
          source={source}
          label={`Photo of ${document.title}`}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="image"
            color="warning"
            title="Photo missing"
            message="It’s damaged or no longer on this phone. Cloud backups leave photos out."
            action={{ label: 'Take it again', icon: 'camera', onPress: openForm }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const { documentId } = route.params;
  const query = useQuery(useCallback((sql) => findDocument(sql, documentId), [documentId]));
  if (query.status === 'loaded' && query.data) return <DocumentViewer document={query.data} />;

  return (
    <Screen header={<StackHeader title="Document" />}>
      <QueryView query={query}>
        {() => <EmptyState icon="trash" title="No longer here" message="This document was deleted." />}
      </QueryView>
    </Screen>
  );
}
