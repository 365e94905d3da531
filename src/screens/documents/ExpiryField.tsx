import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useNotificationStatus } from '../../hooks/useNotificationStatus';
import { DateField } from '../common/DateField';
import { NotificationsOffBanner } from '../maintenance/NotificationsOffBanner';
import type { DocumentForm } from './useDocumentForm';

const RENEWAL_HINT = 'Suggested for a yearly renewal. Check it against the new document.';

export function ExpiryField({
  form: { control },
  isRenewal,
}: {
  form: DocumentForm;
  isRenewal: boolean;
}): ReactNode {
  const { areNotificationsOff } = useNotificationStatus();
  const hasExpiryDate = useWatch({ control, name: 'expiryDate' }) !== null;
  const reminderHint = areNotificationsOff
    ? 'Adds a reminder under Maintenance.'
    : 'Notifies you 30 and 7 days before, and on the day.';

  return (
    <>
      <DateField
        control={control}
        name="expiryDate"
        label={isRenewal ? 'New expiry date' : 'Expiry date'}
        hint={isRenewal ? RENEWAL_HINT : reminderHint}
        isOptional
      />
      {hasExpiryDate && <NotificationsOffBanner />}
    </>
  );
}
