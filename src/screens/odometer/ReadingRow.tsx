import type { ReactNode } from 'react';
import type { IconAppearance } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { TagProps } from '../../components/Tag';
import { joinDetails } from '../../domain/common/text';
import { ENERGY_DEFINITIONS } from '../../domain/fuel/energyType';
import type { ListedReading } from '../../domain/odometer/odometerHistory';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { getCategoryAppearance } from '../expenses/categoryAppearance';

const MISTYPED_TAG: TagProps = { label: 'Looks mistyped', color: 'warning', icon: 'exclamation-triangle' };

function getSourceAppearance({
  source,
  category,
  energyType,
}: ListedReading): IconAppearance & { label: string } {
  if (category)
    return getCategoryAppearance(category, energyType && ENERGY_DEFINITIONS[energyType].storedUnit);
  return source === 'serviceRecord'
    ? { label: 'Service', icon: 'wrench', color: 'service' }
    : { label: 'Entered by you', icon: 'road', color: 'textMuted' };
}

/** One reading of the history. It opens the form of the entry that holds the reading. */
export function ReadingRow({ vehicle, reading }: { vehicle: Vehicle; reading: ListedReading }): ReactNode {
  const { id, source, date, odometer, distance, mark } = reading;
  const { id: vehicleId, odometerUnit } = vehicle;
  const navigation = useAppNavigation();
  const { formatDay, formatDistance } = useFormatter();
  const { label, ...appearance } = getSourceAppearance(reading);

  function openEntry(): void {
    if (source === 'expense') navigation.navigate('ExpenseForm', { vehicleId, expenseId: id });
    else if (source === 'manual') navigation.navigate('OdometerForm', { vehicleId, readingId: id });
    else navigation.navigate('ServiceRecordForm', { vehicleId, serviceRecordId: id });
  }

  return (
    <ListRow
      {...appearance}
      title={formatDistance(odometer, odometerUnit)}
      value={distance ? `+${formatDistance(distance, odometerUnit)}` : undefined}
      caption={joinDetails([formatDay(date), label])}
      tag={mark === 'mistyped' ? MISTYPED_TAG : undefined}
      onPress={openEntry}
    />
  );
}
