import type { AppNotification, ReminderChannel } from '../../models/reminders';

export type PlannedReminder = Pick<
  AppNotification,
  'id' | 'at' | 'title' | 'body' | 'about' | 'actions'
> & {
  /** When it is withdrawn if it is still showing, in milliseconds. */
  staleAt: number;
  /** Names a reminder that travel or other plans can move. It comes once, wherever they put it. */
  occasion?: string;
};

/** What one subject wants to remind of. */
export type ReminderSource = {
  channel: ReminderChannel;
  /** When room is short, the lowest number is served first. Meals are 0. */
  priority: number;
  /** A group is all the reminders of one thing, past ones too. A later one replaces the earlier. */
  groups: PlannedReminder[][];
  /** Whether more will follow after those in `groups`. */
  continuesLater: boolean;
};
