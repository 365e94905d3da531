import { useState, type ReactNode } from 'react';
import { Footnote } from '../../../components/Footnote';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { formatCount, joinDetails } from '../../../domain/common/text';
import type { ServiceVisit } from '../../../domain/maintenance/serviceRecord';
import { useVehicle } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigation/routes';

const VISITS_PER_PAGE = 10;

function VisitRow({ visit }: { visit: ServiceVisit }): ReactNode {
  const { id: serviceRecordId, vehicleId, odometer, cost } = visit;
  const navigation = useAppNavigation();
  const { formatDistance, formatMoney, formatRelativeDate } = useFormatter();
  // The visits of a reminder that belongs to all vehicles can differ in their distance unit.
  const vehicle = useVehicle(vehicleId);
  return (
    <ListRow
      title={formatRelativeDate(visit.date)}
      caption={joinDetails([
        vehicle && odometer !== null && formatDistance(odometer, vehicle.odometerUnit),
        visit.workshop,
        visit.jobs.length > 1 && `with ${formatCount(visit.jobs.length - 1, 'other job')}`,
      ])}
      amount={cost ? formatMoney(cost) : undefined}
      onPress={() => navigation.navigate('ServiceRecordForm', { vehicleId, serviceRecordId })}
    />
  );
}

export function EarlierJobs({ visits }: { visits: ServiceVisit[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(VISITS_PER_PAGE);
  return (
    <>
      <SectionHeader title="Done before" />
      {visits.length === 0 && (
        <Footnote icon="history" text="Each time you mark it done, it’s listed here." />
      )}
      <ListGroup>
        {visits.slice(0, visibleCount).map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
        {visits.length > visibleCount && (
          <TextButton
            isPadded
            label="Show earlier"
            icon="chevron-down"
            onPress={() => setVisibleCount(visibleCount + VISITS_PER_PAGE)}
          />
        )}
      </ListGroup>
    </>
  );
}
