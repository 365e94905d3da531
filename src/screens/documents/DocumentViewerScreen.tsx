import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Tag, TagRow } from '../../components/Tag';
import { findDocument } from '../../db/documents/documentRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { joinDetails } from '../../domain/common/text';
import {
  DOCUMENT_TYPE_LABELS,
  type DocumentWithAttachments,
  type VehicleDocument,
} from '../../domain/documents/document';
import { useActiveVehicle, useAppState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AttachmentViewer } from '../attachments/AttachmentViewer';
import { ShowOverlay } from '../attachments/ShowOverlay';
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

function DocumentViewer({ document }: { document: DocumentWithAttachments }): ReactNode {
  const { attachments, title } = document;
  const navigation = useAppNavigation();
  const activeVehicle = useActiveVehicle();
  const vehicle = useAppState(({ vehicles }) => vehicles.find(({ id }) => id === document.vehicleId));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isShowing, setIsShowing] = useState(false);
  // An edit can remove the selected attachment.
  const index = selectedIndex < attachments.length ? selectedIndex : 0;
  const viewerProps = { attachments, title, index, onIndexChange: setSelectedIndex };

  // The overlay would otherwise cover a screen that a notification or a link opens.
  useEffect(() => navigation.addListener('blur', () => setIsShowing(false)), [navigation]);

  function openForm(missingAttachmentId?: string): void {
    const vehicleId = (vehicle ?? activeVehicle)?.id;
    navigation.navigate('DocumentForm', { vehicleId, documentId: document.id, missingAttachmentId });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={joinDetails([DOCUMENT_TYPE_LABELS[document.type], vehicle?.nickname ?? 'All vehicles'])}
          action={<IconButton icon="pen" accessibilityLabel="Edit document" onPress={() => openForm()} />}
        />
      }
      footer={
        <>
          <ExpirySummary document={document} />
          <DocumentActions
            document={document}
            attachment={attachments[index]}
            onShow={() => setIsShowing(true)}
          />
        </>
      }
      isScrollable={false}
    >
      {isShowing ? (
        <ShowOverlay {...viewerProps} onClose={() => setIsShowing(false)} />
      ) : (
        <AttachmentViewer
          {...viewerProps}
          missingFileAction={{
            label: attachments[index]?.mediaType === 'pdf' ? 'Add it again' : 'Take it again',
            onPress: () => openForm(attachments[index]?.id),
          }}
        />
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
