import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useNotificationStatus } from '../../hooks/useNotificationStatus';

/** Renders nothing while notifications are on. */
export function NotificationsOffBanner(): ReactNode {
  const { areNotificationsOff, isPermissionDenied, enableNotifications } = useNotificationStatus();
  if (!areNotificationsOff) return null;
  return (
    <Banner
      icon="bell-slash"
      color="warning"
      title="Notifications off"
      message="Reminders stay in the app."
      action={{ label: isPermissionDenied ? 'Open Settings' : 'Turn on', onPress: enableNotifications }}
    />
  );
}
