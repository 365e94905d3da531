import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotificationScheduler } from '../deviceNotificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TRIGGER_INSTANT = new Date(2027, 2, 1, 9);
const NOTIFICATION = {
  id: 'reminder-1:2027-03-01:0',
  reminderId: 'reminder-1',
  triggerTime: TRIGGER_INSTANT.getTime(),
  title: 'Insurance · Daily',
  body: 'Due today.',
};

async function captureRequest() {
  await createDeviceNotificationScheduler().scheduleNotification(NOTIFICATION);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotificationScheduler().getPermission()).toBe(expected);
});

it('uses the trigger type that the platform supports', async () => {
  const expectedTrigger = Platform.select({
    ios: { type: 'calendar', year: 2027, month: 3, day: 1, hour: 9, minute: 0 },
    android: { type: 'date', date: TRIGGER_INSTANT, channelId: 'reminders' },
  });

  expect((await captureRequest()).trigger).toEqual(expectedTrigger);
});

it('delivers at once with a trigger that has no time', async () => {
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

  await createDeviceNotificationScheduler().deliverNotification(NOTIFICATION);

  const { trigger } = Notifications.scheduleNotificationAsync.mock.lastCall[0];
  expect(parseTrigger(trigger)).toEqual(
    Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'reminders' },
  );
});

it('lists a scheduled notification as it was planned', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await captureRequest()]);

  expect(await createDeviceNotificationScheduler().listScheduledNotifications()).toEqual([NOTIFICATION]);
});

it('reports the tap that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: await captureRequest() },
  });
  const listener = jest.fn();

  createDeviceNotificationScheduler().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['reminder-1']]);
});

it.each([true, false])(
  'presents a foreground notification according to areSuppressed = %s',
  async (areSuppressed) => {
    createDeviceNotificationScheduler().setBannersSuppressed(areSuppressed);

    const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: !areSuppressed, shouldPlaySound: !areSuppressed });
  },
);
