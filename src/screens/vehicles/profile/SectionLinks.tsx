import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { HistoryOverview } from '../../../db/vehicles/vehicleProfileQuery';
import { sumByCurrency } from '../../../domain/common/money';
import { formatCount, formatList, joinDetails } from '../../../domain/common/text';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useFormatter } from '../../../hooks/useFormatter';
import type { VehicleSection } from '../../../navigation/areas/vehicleRoutes';
import { useAppNavigation } from '../../../navigation/routes';
import { listDueTags, useDueCounts } from '../useDueCounts';

function describeCount(count: number, singularNoun: string): string {
  return count === 0 ? 'None yet' : formatCount(count, singularNoun);
}

/** The rows that open each part of a vehicle's history, without making it the active vehicle. */
export function SectionLinks({
  vehicle,
  overview,
}: {
  vehicle: Vehicle;
  overview: HistoryOverview;
}): ReactNode {
  const { reminderCount, serviceRecordCount, expenseCount, documentCount } = overview;
  const { lastServiceDate, lastReadingDate, totals } = overview;
  const vehicleId = vehicle.id;
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const dueText = joinDetails(listDueTags(useDueCounts(vehicleId)[vehicleId]).map(({ label }) => label));
  const totalText = formatList(sumByCurrency(totals, vehicle.currency).map(formatMoney));

  function openSection(section: VehicleSection): void {
    navigation.navigate('VehicleSection', { vehicleId, section });
  }

  return (
    <ListGroup>
      <ListRow
        title="Service report"
        caption={
          serviceRecordCount > 0
            ? `${formatCount(serviceRecordCount, 'visit')}, for a buyer or a workshop`
            : 'For a buyer or a workshop'
        }
        icon="file-pdf"
        color="danger"
        onPress={() => navigation.navigate('ServiceReport', { vehicleId })}
      />
      <ListRow
        title="Service history"
        caption={lastServiceDate ? `Last visit ${formatDate(lastServiceDate)}` : 'None yet'}
        icon="wrench"
        color="info"
        onPress={() => openSection('services')}
      />
      <ListRow
        title="Reminders"
        caption={dueText || describeCount(reminderCount, 'reminder')}
        icon="bell"
        color="warning"
        onPress={() => openSection('reminders')}
      />
      <ListRow
        title="Expenses"
        caption={totalText ? `${totalText} in total` : describeCount(expenseCount, 'expense')}
        icon="wallet"
        color="success"
        onPress={() => openSection('expenses')}
      />
      <ListRow
        title="Odometer history"
        caption={lastReadingDate ? `Last reading ${formatDate(lastReadingDate)}` : 'None yet'}
        icon="road"
        color="textMuted"
        onPress={() => navigation.navigate('OdometerHistory', { vehicleId })}
      />
      <ListRow
        title="Documents"
        caption={describeCount(documentCount, 'document')}
        icon="folder"
        color="insurance"
        onPress={() => openSection('documents')}
      />
    </ListGroup>
  );
}
