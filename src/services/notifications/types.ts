/** Repeats each week on the phone's clock. Monday is 0, as in rules/dates. */
export interface WeeklyTime {
  weekday: number;
  hour: number;
  minute: number;
}

export type ScheduleResult = 'scheduled' | 'safetyMode' | 'denied';

export interface Notifications {
  /** Replaces what has this id. The first call may ask for permission. */
  schedule: (
    id: string,
    when: WeeklyTime,
    text: string
  ) => Promise<ScheduleResult>;
  /** Also removes one that has been delivered. */
  cancel: (id: string) => Promise<void>;
}

/** What the system does, with no policy. */
export interface NotificationCenter {
  /** Prompts at most once in the life of an install. */
  isAllowed: () => Promise<boolean>;
  add: (id: string, when: WeeklyTime, text: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
}
