import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { openSettings } from 'react-native-permissions';
import type { ReminderTarget } from '../../domain/reminders';
import type { PushService, Reminder } from '../PushService';

const CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android the user can also turn off only the reminders' channel. */
async function hasPermission(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return isAuthorized(settings) && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Returns null for a notification that is not a reminder. */
function parseReminder(notification: Notification | undefined): Reminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

async function readLaunchPress(): Promise<Reminder | null> {
  const initial = await notifee.getInitialNotification();
  // Without a pressAction it comes from an old intent, which Android delivers again when it restores the activity.
  return initial?.pressAction ? parseReminder(initial.notification) : null;
}

/** On Android the library parses titles and bodies as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { id, title, body, triggerAtMs, channelName } = reminder;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeMarkup(title),
      body: escapeMarkup(body),
      data: { reminder: JSON.stringify(reminder) },
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: triggerAtMs },
  );
}

/** Call at start-up: the system can deliver a press before any component has mounted. */
export function createNativePushService(): PushService {
  let pressListener: ((target: ReminderTarget) => void) | null = null;
  let pendingPress: ReminderTarget | null = null;
  let hasReadInitialNotification = false;

  const reportPress = (target: ReminderTarget | null): void => {
    pendingPress = pressListener ? null : target;
    if (target) {
      pressListener?.(target);
    }
  };
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      reportPress(parseReminder(detail.notification));
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    register: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission,
    schedule: scheduleReminder,
    cancel: id => notifee.cancelTriggerNotification(id),
    openSettings: () => openSettings('notifications'),

    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parseReminder(notification) ?? []);
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      reportPress(pendingPress);
      // iOS sends the press that launched the app as an event; Android has to be asked for it.
      if (Platform.OS === 'android' && !hasReadInitialNotification) {
        hasReadInitialNotification = true;
        readLaunchPress().then(reportPress);
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
