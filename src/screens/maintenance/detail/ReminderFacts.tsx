import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { DetailRow, ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import type { ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import type { VehicleDocument } from '../../../domain/documents/document';
import { suggestRenewalDate } from '../../../domain/documents/documentExpiry';
import { describeInterval, describeLimits } from '../../../domain/maintenance/dueDescription';
import { findPendingSnoozeDate } from '../../../domain/maintenance/reminder';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';

// The header truncates a longer title on a small phone.
const MAX_HEADER_TITLE_LENGTH = 20;

function ReadingRow({
  vehicle,
  lastReadingDate,
}: Pick<ReminderOverview, 'vehicle' | 'lastReadingDate'>): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate, formatOdometer } = useFormatter();
  return (
    <View style={styles.readingRow}>
      <AppText color="textMuted" style={styles.reading}>
        {formatOdometer(vehicle)}
        {lastReadingDate && ` on ${formatDate(lastReadingDate)}`}
      </AppText>
      <TextButton
        label="Update"
        accessibilityLabel="Update odometer"
        icon="road"
        onPress={() => navigation.navigate('OdometerForm', { vehicleId: vehicle.id })}
      />
    </View>
  );
}

function DocumentRows({ vehicleId, document }: { vehicleId: string; document: VehicleDocument }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const documentId = document.id;
  const renewalDate = suggestRenewalDate(document.expiryDate ?? today, today);
  return (
    <ListGroup>
      <ListRow
        title="Open document"
        icon="file-alt"
        color="info"
        onPress={() => navigation.navigate('DocumentViewer', { documentId })}
      />
      <ListRow
        title="Enter new expiry date"
        caption="The reminder stays open until you do."
        icon="calendar-alt"
        onPress={() => navigation.navigate('DocumentForm', { vehicleId, documentId, renewalDate })}
      />
    </ListGroup>
  );
}

export function ReminderFacts({ vehicle, status, lastReadingDate, document }: ReminderOverview): ReactNode {
  const { reminder } = status;
  const formatter = useFormatter();
  const snoozeDate = findPendingSnoozeDate(reminder, useToday());
  const unit = vehicle.odometerUnit;
  const isRepeating = reminder.repeatMonths !== null || reminder.repeatDistance !== null;

  return (
    <>
      <ListGroup>
        {reminder.title.length > MAX_HEADER_TITLE_LENGTH && (
          <DetailRow label="Title" value={reminder.title} />
        )}
        <DetailRow
          label={reminder.isDone ? 'Was due' : 'Due'}
          value={describeLimits(reminder, unit, formatter)}
        />
        {!document && (
          <DetailRow
            label="Repeats"
            value={isRepeating ? describeInterval(reminder, unit, formatter) : 'Never'}
          />
        )}
        {snoozeDate !== null && (
          <DetailRow label="Remind me" value={formatter.formatRelativeDate(snoozeDate)} />
        )}
        {reminder.dueOdometer !== null && !reminder.isDone && (
          <ReadingRow vehicle={vehicle} lastReadingDate={lastReadingDate} />
        )}
        {reminder.notes !== null && <DetailRow label="Notes" value={reminder.notes} />}
      </ListGroup>
      {document && <DocumentRows vehicleId={vehicle.id} document={document} />}
    </>
  );
}

const styles = StyleSheet.create({
  readingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.tiny,
  },
  reading: { flexShrink: 1 },
});
