import type { DrinkLog } from '../../models/drinks';
import { ACTIONS_OF } from '../../models/reminders';
import type { Settings } from '../../models/settings';
import { occasionOf } from '../reminders/occasions';
import type { PlannedReminder, ReminderSource } from '../reminders/source';
import { HOUR_MS, MINUTE_MS } from '../time/calendar';
import { totalOf, type Serving } from './drinkLog';
import {
  awakeMs,
  paceAt,
  wakingSpans,
  type Span,
  type WakingHours,
} from './pace';
import { progressOn, type GoalSettings } from './waterGoal';

/** The usual serving is that of today and this many days before. */
export const USUAL_DAYS = 6;

const QUIET_MS = 30 * MINUTE_MS;
const MOST_A_DAY = 5;
const LEAST_SPACING_MS = 2 * HOUR_MS;
const ROUNDED_TO_MS = 5 * MINUTE_MS;
/** A reminder gives way to a meal's by coming earlier. */
const MINUTES_EARLIER = [0, 15, 30, 45, 60];

type Switches = Pick<Settings, 'waterEnabled' | 'waterReminders'>;

type WaterReminderInputs = {
  dates: string[];
  zone: string;
  settings: WakingHours & Switches;
  goals: GoalSettings;
  /** At least those of `dates` and of the day before. */
  drinks: readonly DrinkLog[];
  /** When meals remind. */
  mealTimes: number[];
  serving: Serving;
  say: (serving: Serving) => Pick<PlannedReminder, 'title' | 'body'>;
};

export function remindsOfWater(settings: Switches): boolean {
  return settings.waterEnabled && settings.waterReminders;
}

/** Evenly spaced in waking time. They follow from nothing that is logged, so a refill moves none. */
function turnsIn(spans: Span[]): { at: number; span: Span }[] {
  const evenMs = awakeMs(spans) / (MOST_A_DAY + 1);
  const spacingMs = Math.max(
    LEAST_SPACING_MS,
    Math.ceil(evenMs / ROUNDED_TO_MS) * ROUNDED_TO_MS,
  );
  return spans.flatMap(span =>
    Array.from({ length: MOST_A_DAY }, (_, turn) => ({
      at: span.start - awakeMs(spans, span.start) + (turn + 1) * spacingMs,
      span,
    })).filter(({ at }) => at > span.start && at < span.end),
  );
}

function remindersOn(
  date: string,
  inputs: WaterReminderInputs,
): PlannedReminder[] {
  const { zone, settings, goals, drinks, mealTimes, serving, say } = inputs;
  const spans = wakingSpans(settings, date, zone);
  const totalMl = totalOf(drinks.filter(drink => drink.date === date));
  const day = progressOn(goals, date, totalMl);
  const lastDrinkAt = Math.max(...drinks.map(({ at }) => Date.parse(at)));
  return turnsIn(spans).flatMap(({ at: turn, span }): PlannedReminder[] => {
    const at = MINUTES_EARLIER.map(minutes => turn - minutes * MINUTE_MS).find(
      time =>
        time >= span.start &&
        mealTimes.every(mealTime => Math.abs(time - mealTime) > QUIET_MS),
    );
    if (at === undefined || at <= lastDrinkAt + QUIET_MS) return [];
    if (!paceAt(day, spans, at).behind) return [];
    return [
      {
        id: `water/${turn}`,
        occasion: occasionOf(`${date}/water`, turn, zone),
        at,
        ...say(serving),
        about: { kind: 'water', date, ...serving },
        actions: ACTIONS_OF.water,
        staleAt: span.end,
      },
    ];
  });
}

export const NO_WATER_REMINDERS: ReminderSource = {
  channel: 'water',
  priority: 2,
  groups: [],
  continuesLater: false,
};

/** Planned as if nothing more is drunk. A drink also withdraws the reminders before it. */
export function waterSource(inputs: WaterReminderInputs): ReminderSource {
  if (!remindsOfWater(inputs.settings)) return NO_WATER_REMINDERS;
  return {
    ...NO_WATER_REMINDERS,
    groups: inputs.dates.map(date => remindersOn(date, inputs)),
    continuesLater: true,
  };
}
