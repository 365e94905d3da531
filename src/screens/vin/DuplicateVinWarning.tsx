import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isUnarchived } from '../../domain/vehicles/vehicle';
import { useAppState } from '../../hooks/useAppState';

interface DuplicateVinWarningProps {
  /** The normalized VIN. */
  vin: string;
  /** The vehicle that is being edited, which may have `vin` without a warning. */
  vehicleId: string | null;
}

/** Names the vehicle that already has `vin`, and renders nothing when there is none. */
export function DuplicateVinWarning({ vin, vehicleId }: DuplicateVinWarningProps): ReactNode {
  const duplicate = useAppState(({ vehicles }) =>
    vehicles.find((vehicle) => vehicle.vin === vin && vehicle.id !== vehicleId),
  );
  const title = duplicate && `${duplicate.nickname} already has this VIN`;
  useAnnouncement(title);
  if (!duplicate || !title) return null;

  const message = isUnarchived(duplicate)
    ? 'No two vehicles share a VIN. Check it before you use it again.'
    : 'That vehicle is archived. You can restore it instead of adding it again.';
  return <Banner icon="exclamation-triangle" color="warning" title={title} message={message} />;
}
