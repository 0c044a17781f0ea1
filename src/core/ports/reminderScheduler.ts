export type NotificationPermission = 'granted' | 'denied' | 'notAsked';

/** `refused`: allowed by the user, but the platform would not schedule it. */
export type ScheduleResult = 'scheduled' | 'denied' | 'refused';

export interface ReminderText {
  title: string;
  body: string;
  channelName: string;
}

export interface ReminderScheduler {
  /** Replaces the one daily reminder, asking for permission if it was never asked for. */
  schedule: (timeHHmm: string, text: ReminderText) => Promise<ScheduleResult>;
  cancel: () => Promise<void>;
  permissionStatus: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
}
