import LIMITS from '../../models/limits';
import type { Schedule } from '../../models/meals';
import {
  NEW_SCHEDULE,
  nextMealRow,
  offsetRow,
  scheduleFormOf,
  type MealRow,
  type ScheduleForm,
} from './mealForms';
import { MEAL_GAP_MINUTES, placeMeals } from './mealPlaces';
import { freeWeekdays, WEEKDAY_SETS } from './week';
import type { WholeSchedule } from './wholeSchedules';

/** Meals by the key of their name. An hour-based one has its times only for a change of type. */
export const STARTERS = {
  threeMeals: {
    type: 'weekly',
    meals: { breakfast: '08:00', lunch: '13:00', dinner: '19:00' },
  },
  withSnacks: {
    type: 'weekly',
    meals: {
      breakfast: '08:00',
      morningSnack: '10:30',
      lunch: '13:00',
      afternoonSnack: '16:00',
      dinner: '19:00',
    },
  },
  everyFewHours: {
    type: 'hourly',
    meals: {
      first: '08:00',
      second: '11:00',
      third: '14:00',
      fourth: '17:00',
      fifth: '20:00',
    },
  },
  // The last meal starts early enough to end within the eight hours.
  eatingWindow: {
    type: 'weekly',
    meals: { lunch: '12:00', snack: '16:00', dinner: '19:30' },
  },
} as const;

export type Starter = keyof typeof STARTERS;
type MealKey = {
  [Key in Starter]: keyof (typeof STARTERS)[Key]['meals'];
}[Starter];

export function spacedEvenly(meals: MealRow[], gapMinutes: number): MealRow[] {
  return meals.map((meal, index) => ({
    ...meal,
    offset: offsetRow(index * gapMinutes),
  }));
}

export function starterForm(
  starter: Starter,
  name: string,
  labelOf: (meal: MealKey) => string,
): ScheduleForm {
  const { type, meals } = STARTERS[starter];
  const rows = Object.entries(meals).map(([meal, time]) => ({
    ...nextMealRow(),
    label: labelOf(meal as MealKey),
    time,
  }));
  return {
    ...NEW_SCHEDULE,
    name,
    type,
    weekdays: WEEKDAY_SETS.everyDay,
    // Nothing else would remind of a day that has not been started.
    firstMealReminder: {
      ...NEW_SCHEDULE.firstMealReminder,
      enabled: type === 'hourly',
    },
    meals: spacedEvenly(rows, MEAL_GAP_MINUTES),
  };
}

/** A copy shares no meal with its original, and has no dates yet. */
export function copyForm({ schedule, templates }: WholeSchedule): ScheduleForm {
  const form = scheduleFormOf(schedule, templates);
  return {
    ...form,
    enabled: true,
    date: '',
    lastDate: '',
    meals: form.meals.map(meal => ({ ...meal, templateId: null })),
  };
}

/** The meals of the repeating schedule with the most days, preferring one that is on, at clock times. */
export function usualMeals(wholes: WholeSchedule[]): MealRow[] | undefined {
  const [usual] = wholes
    .filter(({ schedule }) => schedule.type !== 'date')
    .sort(
      ({ schedule: a }, { schedule: b }) =>
        Number(b.enabled) - Number(a.enabled) ||
        b.weekdays.length - a.weekdays.length,
    );
  return (
    usual &&
    copyForm({ ...usual, templates: placeMeals('date', usual.templates) }).meals
  );
}

function freeName(name: string, others: Schedule[], count = 1): string {
  const ending = count === 1 ? '' : ` ${count}`;
  const numbered =
    name
      .slice(0, LIMITS.scheduleNameLength - ending.length)
      // The cut may have halved an emoji.
      .replace(/[\uD800-\uDBFF]$/, '')
      .trimEnd() + ending;
  return others.some(other => other.name === numbered)
    ? freeName(name, others, count + 1)
    : numbered;
}

/**
 * Makes a new schedule fit beside the others. It takes a name of its own, and those of its weekdays
 * that are free, or else any that are. Where none is, it starts switched off.
 */
export function fittedBeside(
  others: Schedule[],
  form: ScheduleForm,
): ScheduleForm {
  const named = { ...form, name: freeName(form.name, others) };
  if (form.type === 'date') return named;
  const free = freeWeekdays(others);
  if (free.length === 0) return { ...named, enabled: false };
  const own = free.filter(day => form.weekdays.includes(day));
  return { ...named, weekdays: own.length > 0 ? own : free };
}
