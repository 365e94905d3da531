import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../navigation/routes';

/** Asks the owner to review a due odometer that may be a reading of the replaced odometer. */
export function OdometerReviewBanner({
  vehicleId,
  reminderId,
}: {
  vehicleId: string;
  reminderId: string;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Banner
      icon="exclamation-triangle"
      color="warning"
      title="Check the due reading"
      message="It may be from before the odometer was replaced or corrected."
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('ReminderForm', { vehicleId, reminderId }),
      }}
    />
  );
}
