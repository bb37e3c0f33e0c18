export type ReminderTarget =
  {type: 'game'; eventId: string} | {type: 'payment'; planId: string};

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Unix milliseconds. */
  triggerAt: number;
  target: ReminderTarget;
}
