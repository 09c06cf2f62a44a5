import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createNativePushService } from '../../src/services/native/nativePushService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const REMINDER = {
  id: 'task-1',
  entityType: 'task',
  title: 'R&D <draft>',
  body: 'Today, 10:00',
  triggerAtMs: 1_800_000_000_000,
  channelName: 'Reminders',
};
const NOTIFICATION = { data: { reminder: JSON.stringify(REMINDER) } };

let pushService;
beforeEach(() => {
  Platform.OS = 'android';
  pushService = createNativePushService();
});

async function collectPresses() {
  const presses = [];
  pushService.subscribeToPresses(target => presses.push(target));
  await jest.advanceTimersByTimeAsync(0);
  return presses;
}

it.each([
  ['android', 'R&amp;D &lt;draft>'],
  ['ios', 'R&D <draft>'],
])('on %s schedules the title as %s', async (platform, expectedTitle) => {
  Platform.OS = platform;

  await pushService.schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

it.each([
  [false, true],
  [true, false],
])('maps isChannelBlocked %s to hasPermission %s', async (isBlocked, expectedPermission) => {
  notifee.isChannelBlocked.mockResolvedValueOnce(isBlocked);

  expect(await pushService.hasPermission()).toBe(expectedPermission);
});

it('reports a press that arrived before the subscription', async () => {
  Platform.OS = 'ios';
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });

  expect(await collectPresses()).toEqual([REMINDER]);
});

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });

  expect(await collectPresses()).toEqual([REMINDER]);
});

it('ignores the notification in the intent of a restored activity', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  expect(await collectPresses()).toEqual([]);
});
