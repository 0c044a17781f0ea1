import { Mutex } from 'async-mutex';
import type * as Notifications from 'expo-notifications';
import { type Linking, Platform } from 'react-native';

import type { KeyValueStore } from '@src/core/ports/keyValueStore';
import type {
  NotificationPermission,
  ReminderScheduler,
  ReminderText,
  ScheduleResult,
} from '@src/core/ports/reminderScheduler';
import { splitTime } from '@src/core/time/timeOfDay';

import { createPromptMemory } from './promptMemory';

export type NotificationsLibrary = Pick<
  typeof Notifications,
  | 'AndroidImportance'
  | 'PermissionStatus'
  | 'SchedulableTriggerInputTypes'
  | 'cancelScheduledNotificationAsync'
  | 'getNotificationChannelAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

/** Names both the one reminder and its Android channel. */
const REMINDER_ID = 'wind-down';

// Without a handler, a reminder that comes while the app is open is dropped.
const showBanner = (): Promise<Notifications.NotificationBehavior> =>
  Promise.resolve({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android gives a silent notification no banner.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  });

export const createReminderScheduler = (
  notifications: NotificationsLibrary,
  linking: Pick<Linking, 'openSettings'>,
  storage: KeyValueStore,
): ReminderScheduler => {
  const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = notifications;
  const prompt = createPromptMemory(storage, 'notifications');
  // A slow schedule must not land after the cancel that followed it.
  const changes = new Mutex();

  notifications.setNotificationHandler({ handleNotification: showBanner });

  const permissionStatus = async (): Promise<NotificationPermission> => {
    const { status, canAskAgain } = await notifications.getPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED) return 'notAsked';
    if (status === PermissionStatus.DENIED) {
      return canAskAgain && !(await prompt.wasAnswered()) ? 'notAsked' : 'denied';
    }
    // Android lets the user switch off one channel and leave the app allowed.
    const channel = await notifications.getNotificationChannelAsync(REMINDER_ID);
    return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
  };

  const cancel = (): Promise<void> => notifications.cancelScheduledNotificationAsync(REMINDER_ID);

  const replace = async (time: string, text: ReminderText): Promise<ScheduleResult> => {
    await cancel();
    // Android shows its prompt only once the app has a channel.
    await notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: text.channelName,
      // Anything lower reaches only the shade.
      importance: AndroidImportance.HIGH,
      showBadge: false,
    });
    if ((await permissionStatus()) === 'notAsked') {
      await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    // Also when it was allowed elsewhere, so that taking it back later brings no new prompt.
    await prompt.noteAnswered();
    if ((await permissionStatus()) !== 'granted') return 'denied';

    await notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: text.title, body: text.body, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...splitTime(time),
      },
    });
    return 'scheduled';
  };

  return {
    schedule: (time, text) =>
      changes.runExclusive(() => replace(time, text)).catch(() => 'refused'),
    cancel: () => changes.runExclusive(cancel),
    permissionStatus,
    openSettings: () => linking.openSettings(),
  };
};
