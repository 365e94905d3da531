import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createOptions } from '../../components/option';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { THEME_PREFERENCES } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useNotificationStatus } from '../../hooks/useNotificationStatus';
import { useServices } from '../../hooks/useRuntime';
import { useSaveSettings } from '../../hooks/useSaveSettings';

const THEME_OPTIONS = createOptions(THEME_PREFERENCES, {
  dark: 'Dark',
  light: 'Light',
  system: 'Same as phone',
});

export function AppPreferences(): ReactNode {
  const { system } = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { runAction } = useFeedback();
  const { areNotificationsOff, isPermissionDenied, enableNotifications } = useNotificationStatus();

  return (
    <ListGroup>
      <SwitchRow
        title="Notifications"
        caption={isPermissionDenied ? 'Blocked in your phone’s Settings' : '7 days before and on the day'}
        icon="bell"
        color="warning"
        isOn={!areNotificationsOff}
        onChange={(isOn) => (isOn ? enableNotifications() : saveSettings({ areNotificationsEnabled: false }))}
      />
      {Platform.OS === 'android' && !areNotificationsOff && (
        <ListRow
          title="Keep yearly reminders working"
          caption="Turn off “Pause app activity if unused”"
          icon="moon"
          color="info"
          onPress={() => runAction(system.openSettings)}
        />
      )}
      <SelectRow
        label="Theme"
        icon="adjust"
        color="insurance"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => saveSettings({ theme })}
      />
    </ListGroup>
  );
}
