import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../components/useAnnouncement';
import { toCalendarDate } from '../../domain/common/calendarDate';
import type { Formatter } from '../../domain/common/formatter';
import { formatCount } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { StagedArchive } from '../../services/backup/stageArchive';
import { SPACING } from '../../theme/metrics';
import { PhotoOrDrawing } from '../vehicles/VehiclePicture';

const TITLE = 'Restore this export?';
const MAX_LISTED_VEHICLES = 5;

interface RestorePreviewProps {
  archive: StagedArchive;
  formatter: Formatter;
  /** Describes the data that the restore replaces. Omitted on a fresh install. */
  replacementWarning?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** `VehiclePicture` needs the runtime, which does not exist when the stored database cannot be opened. */
function StagedPicture({ vehicle, photoUri }: { vehicle: Vehicle; photoUri?: string }): ReactNode {
  const [isDecodable, setIsDecodable] = useState(true);
  const photo = photoUri && isDecodable ? { uri: photoUri, onError: () => setIsDecodable(false) } : null;
  return <PhotoOrDrawing vehicle={vehicle} photo={photo} width={64} />;
}

function VehicleList({ archive, formatter }: Pick<RestorePreviewProps, 'archive' | 'formatter'>): ReactNode {
  const { vehicles, vehiclePhotos } = archive;
  const unlistedCount = vehicles.length - MAX_LISTED_VEHICLES;
  return (
    <ListGroup>
      {vehicles.slice(0, MAX_LISTED_VEHICLES).map((vehicle) => (
        <RowContent
          key={vehicle.id}
          leading={<StagedPicture vehicle={vehicle} photoUri={vehiclePhotos[vehicle.id]?.uri} />}
          title={vehicle.nickname}
          caption={formatter.formatOdometer(vehicle)}
        />
      ))}
      {unlistedCount > 0 && <RowContent title={`And ${formatCount(unlistedCount, 'more vehicle')}`} />}
      {vehicles.length === 0 && <RowContent icon="car-side" color="textMuted" title="No vehicles" />}
    </ListGroup>
  );
}

export function RestorePreview({
  archive,
  formatter,
  replacementWarning,
  onConfirm,
  onCancel,
}: RestorePreviewProps): ReactNode {
  const { counts, missingPhotoCount, photoCount } = archive;
  const { formatDate, formatNumber, formatTime } = formatter;
  const exportTime = new Date(archive.exportedAt);
  useAnnouncement(TITLE);

  return (
    <Screen
      footer={
        <>
          <Button
            label={replacementWarning ? 'Replace my data' : 'Restore'}
            variant={replacementWarning ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {TITLE}
        </AppText>
        <AppText color="textMuted">
          Made on {formatDate(toCalendarDate(exportTime))} at {formatTime(exportTime)}
        </AppText>
      </View>
      {replacementWarning ? (
        <Banner
          icon="exclamation-triangle"
          color="warning"
          title="Replaces all your Dashkeep data"
          message={replacementWarning}
        />
      ) : null}
      <SectionHeader
        title="In this export"
        trailing={<Tag label="Files checked" color="success" icon="check" />}
      />
      <VehicleList archive={archive} formatter={formatter} />
      <ListGroup>
        <RowContent icon="wallet" color="fuel" title="Expenses" value={formatNumber(counts.expenseCount)} />
        <RowContent
          icon="wrench"
          color="service"
          title="Service records"
          value={formatNumber(counts.serviceRecordCount)}
        />
        <RowContent
          icon="bell"
          color="warning"
          title="Reminders"
          value={formatNumber(counts.reminderCount)}
        />
        <RowContent
          icon="folder"
          color="insurance"
          title="Documents"
          value={formatNumber(counts.documentCount)}
        />
        <RowContent
          icon="images"
          color="info"
          title="Photos and PDFs"
          caption={missingPhotoCount > 0 ? `${formatNumber(missingPhotoCount)} missing` : undefined}
          value={formatNumber(photoCount)}
        />
      </ListGroup>
      <Footnote text="Your checklist, connection sound, chat history and settings come with it. AI Chat stays off until you agree again." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.tiny, paddingTop: SPACING.extraLarge },
});
