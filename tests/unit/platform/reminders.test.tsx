import type {
  NotificationChannel,
  NotificationPermissionsStatus,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler, type NotificationsLibrary } from '@src/platform/reminders';

import { createMemoryStore } from '../../../dev/standIns/memoryStore';

// As it loads, the library takes Jest for Expo Go and warns about push.
jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } =
  jest.requireActual<NotificationsLibrary>('expo-notifications');

const TEXT = { title: 'Wind down', body: 'A few slow breaths', channelName: 'Reminder' };

const reply = (
  status: NotificationPermissionsStatus['status'],
  canAskAgain: boolean,
): NotificationPermissionsStatus => ({
  status,
  canAskAgain,
  granted: status === PermissionStatus.GRANTED,
  expires: 'never',
});
const ALLOWED = reply(PermissionStatus.GRANTED, true);
const BLOCKED = reply(PermissionStatus.DENIED, false);
const NEW_ON_IOS = reply(PermissionStatus.UNDETERMINED, true);
// Android 13 answers the same before the first prompt and after the first refusal.
const OFF_ON_ANDROID = reply(PermissionStatus.DENIED, true);

const setUp = (permission: NotificationPermissionsStatus, answer = ALLOWED) => {
  const pending = new Map<string, NotificationRequestInput>();
  const phone = { permission, channel: null as NotificationChannel | null, delayMs: 0 };
  const library = {
    AndroidImportance,
    PermissionStatus,
    SchedulableTriggerInputTypes,
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(async () => {
      if (phone.channel) phone.permission = answer;
      return phone.permission;
    }),
    getNotificationChannelAsync: async () => phone.channel,
    // What the user chose for a channel outranks what the app sets.
    setNotificationChannelAsync: async (id, input) =>
      (phone.channel ??= { ...input, id } as NotificationChannel),
    scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
      if (phone.delayMs) await new Promise((resolve) => setTimeout(resolve, phone.delayMs));
      const identifier = request.identifier ?? `random ${pending.size}`;
      pending.set(identifier, request);
      return identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
  } satisfies NotificationsLibrary;
  const storage = createMemoryStore();
  const launch = () => createReminderScheduler(library, { openSettings: jest.fn() }, storage);
  return { phone, library, launch, reminders: launch(), pending: () => [...pending.values()] };
};

afterEach(() => jest.useRealTimers());

test.each([
  ['iOS', NEW_ON_IOS],
  ['Android', OFF_ON_ANDROID],
])('the first reminder on %s asks, then repeats daily by the local clock', async (_, fresh) => {
  const { reminders, pending } = setUp(fresh);
  expect(await reminders.permissionStatus()).toBe('notAsked');
  expect(await reminders.schedule('21:05', TEXT)).toBe('scheduled');
  expect(await reminders.permissionStatus()).toBe('granted');
  expect(pending()).toMatchObject([
    {
      content: { title: TEXT.title, body: TEXT.body },
      trigger: { type: 'daily', hour: 21, minute: 5, channelId: 'wind-down' },
    },
  ]);
});

test('there is never more than one, across launches and calls at once', async () => {
  const { reminders, launch, pending } = setUp(ALLOWED);
  await reminders.schedule('20:00', TEXT);
  const relaunched = launch();
  await Promise.all([relaunched.schedule('21:00', TEXT), relaunched.schedule('00:30', TEXT)]);
  expect(pending()).toMatchObject([{ trigger: { hour: 0, minute: 30 } }]);
});

test('a cancel outlasts a slow schedule before it', async () => {
  jest.useFakeTimers();
  const { phone, reminders, pending } = setUp(ALLOWED);
  phone.delayMs = 5000;
  await Promise.all([
    reminders.schedule('21:00', TEXT),
    reminders.cancel(),
    jest.runAllTimersAsync(),
  ]);
  expect(pending()).toEqual([]);
});

test('someone who said no is not asked again, though Android would allow it', async () => {
  const { library, reminders, launch, pending } = setUp(OFF_ON_ANDROID, OFF_ON_ANDROID);
  expect(await reminders.schedule('21:00', TEXT)).toBe('denied');
  expect(await launch().schedule('21:00', TEXT)).toBe('denied');
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);
});

test.each([BLOCKED, OFF_ON_ANDROID])(
  'a change in system settings is noticed both ways',
  async (off) => {
    const { phone, reminders } = setUp(ALLOWED);
    await reminders.schedule('21:00', TEXT);
    phone.permission = off;
    expect(await reminders.permissionStatus()).toBe('denied');
    phone.permission = ALLOWED;
    expect(await reminders.schedule('21:00', TEXT)).toBe('scheduled');
  },
);

test('a channel that was switched off counts as denied', async () => {
  const { phone, reminders } = setUp(ALLOWED);
  await reminders.schedule('21:00', TEXT);
  phone.channel!.importance = AndroidImportance.NONE;
  expect(await reminders.schedule('21:00', TEXT)).toBe('denied');
});

test('when the platform refuses, no reminder is left at the old time', async () => {
  const { library, reminders, pending } = setUp(ALLOWED);
  await reminders.schedule('21:00', TEXT);
  library.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
  expect(await reminders.schedule('22:00', TEXT)).toBe('refused');
  expect(pending()).toEqual([]);
});

test.each([
  ['ios', false],
  ['android', true],
] as const)(
  'with the app open on %s, a reminder is a banner that sounds only where it must',
  async (os, shouldPlaySound) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    const [handler] = setUp(ALLOWED).library.setNotificationHandler.mock.lastCall;
    const behavior = await handler.handleNotification();
    platform.restore();
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound });
  },
);

test('the Android channel is important enough for a banner', async () => {
  const { phone, reminders } = setUp(ALLOWED);
  await reminders.schedule('21:00', TEXT);
  expect(phone.channel?.importance).toBe(AndroidImportance.HIGH);
});
