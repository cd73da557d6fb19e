export type ReminderKind = 'appointment' | 'deadline' | 'checkin';

/** What a tap on a notification opens. */
export interface ReminderTarget {
  kind: ReminderKind;
  orderId: string;
}

export interface Reminder extends ReminderTarget {
  id: string;
  /** Unix milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}
