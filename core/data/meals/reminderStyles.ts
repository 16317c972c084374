import type { Reminder } from '../../models/meals';
import { readWholeNumber } from '../units/amounts';

/** When a meal reminds, as a form holds it. */
export type Reminding = {
  atTime?: boolean;
  reminders: { direction: Reminder['direction']; minutes: string }[];
};

export const REMINDER_STYLES = ['once', 'standard', 'persistent'] as const;
export type ReminderStyle = (typeof REMINDER_STYLES)[number];

export const NEW_MEAL_STYLE: ReminderStyle = 'standard';

/** Every style also reminds at the meal's time. */
const AROUND_THE_MEAL: Record<ReminderStyle, Reminding['reminders']> = {
  once: [],
  standard: [{ direction: 'before', minutes: '10' }],
  persistent: [
    { direction: 'after', minutes: '10' },
    { direction: 'after', minutes: '30' },
    { direction: 'after', minutes: '60' },
  ],
};

/** A copy, which another meal can take and change. */
export function remindingOf({ atTime, reminders }: Reminding): Reminding {
  return { atTime, reminders: reminders.map(reminder => ({ ...reminder })) };
}

export function remindingIn(style: ReminderStyle): Reminding {
  return remindingOf({ atTime: true, reminders: AROUND_THE_MEAL[style] });
}

/** Minutes from the meal to each reminder, earliest first. One that is still being typed is left out. */
export function reminderDistances({ atTime, reminders }: Reminding): number[] {
  const distances = reminders.flatMap(({ direction, minutes: typed }) => {
    const minutes = readWholeNumber(typed);
    if (!minutes) return [];
    return direction === 'before' ? -minutes : minutes;
  });
  return [...distances, ...(atTime ? [0] : [])].sort((a, b) => a - b);
}

export function remindAlike(meals: Reminding[]): boolean {
  return new Set(meals.map(meal => reminderDistances(meal).join())).size <= 1;
}

/** The style that all these meals have. No style is stored: it only fills in the fields. */
export function styleOf(meals: Reminding[]): ReminderStyle | undefined {
  return REMINDER_STYLES.find(style =>
    remindAlike([remindingIn(style), ...meals]),
  );
}
