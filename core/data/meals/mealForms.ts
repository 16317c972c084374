import { z } from 'zod';
import {
  clockTimeSchema,
  labelSchema,
  minutesSchema,
} from '../../models/fields';
import { schemaFault } from '../../models/faults';
import LIMITS from '../../models/limits';
import {
  reminderSchema,
  remindersSchema,
  scheduleSchema,
  type MealTemplate,
  type Reminder,
  type Schedule,
} from '../../models/meals';
import type { Draft } from '../sync/edits';
import { readWholeNumber } from '../units/amounts';
import { byText } from '../lists';
import {
  clockTimeAt,
  FIRST_MEAL_TIME,
  MEAL_GAP_MINUTES,
  minuteOfDay,
} from './mealPlaces';

/** A schedule with its meals in order. A meal has no id until it is first saved. */
export type ScheduleDraft = {
  schedule: Draft<'schedule'>;
  meals: (Omit<Draft<'mealTemplate'>, 'scheduleId'> & { id: string | null })[];
};

function typedMinutes(range: {
  min: number;
  max: number;
}): z.ZodType<number, string> {
  return z
    .string()
    .transform(readWholeNumber)
    .pipe(minutesSchema(range, 'notWholeMinutes'));
}

const repeatsAt = (keys: unknown[], index: number): boolean =>
  keys.indexOf(keys[index]) < index;

const typedReminders = z
  .array(
    reminderSchema.extend({ minutes: typedMinutes(LIMITS.reminderMinutes) }),
  )
  .superRefine((reminders, context) => {
    const keys = reminders.map(({ direction, minutes }) => direction + minutes);
    keys.forEach((_, index) => {
      if (repeatsAt(keys, index))
        context.addIssue({
          code: 'custom',
          path: [index, 'minutes'],
          message: schemaFault('reminderRepeated'),
        });
    });
  })
  .pipe(remindersSchema);

const typedMeal = z.object({
  label: labelSchema(LIMITS.mealLabelLength),
  time: clockTimeSchema,
  reminders: typedReminders,
});

export const extraMealSchema = typedMeal;
export const timeFormSchema = typedMeal.pick({ time: true });

const templateRow = typedMeal.extend({
  templateId: z.string().nullable(),
  offset: z.string(),
});

function mealList<Row extends z.ZodType<Record<string, unknown>>>(
  row: Row,
  field: 'time' | 'offset',
): z.ZodArray<Row> {
  const message = schemaFault('wrongMealCount', {
    values: { max: LIMITS.mealsPerSchedule },
  });
  return z
    .array(row)
    .min(1, message)
    .max(LIMITS.mealsPerSchedule, message)
    .superRefine((rows, context) => {
      const keys = rows.map(meal => meal[field]);
      const refuse = (index: number, fault: string): void =>
        context.addIssue({
          code: 'custom',
          path: [index, field],
          message: fault,
        });
      keys.forEach((_, index) => {
        if (repeatsAt(keys, index)) refuse(index, schemaFault('mealTimeTaken'));
      });
      if (field === 'offset' && rows.length > 0 && !keys.includes(0))
        refuse(0, schemaFault('firstMealNotAtZero'));
    });
}

// Each type checks only the fields that the editor shows for it.
const sharedFields = z.object({
  name: scheduleSchema.shape.name,
  enabled: z.boolean(),
  weekdays: scheduleSchema.shape.weekdays.min(1, schemaFault('weekdayMissing')),
  date: z.string(),
  firstMealReminder: z
    .object({ enabled: z.boolean(), time: z.string() })
    .transform(({ enabled, time }) => ({
      enabled,
      time: time || (enabled ? '' : '07:00'),
    }))
    .pipe(scheduleSchema.shape.firstMealReminder),
  meals: mealList(templateRow, 'time'),
});

const typedSchedule = z.discriminatedUnion('type', [
  sharedFields.extend({ type: z.literal('weekly') }),
  sharedFields.extend({
    type: z.literal('date'),
    weekdays: scheduleSchema.shape.weekdays,
    date: z.iso.date(schemaFault('dateMissing')),
  }),
  sharedFields.extend({
    type: z.literal('hourly'),
    meals: mealList(
      templateRow.extend({
        time: z.string(),
        offset: typedMinutes(LIMITS.offsetMinutes),
      }),
      'offset',
    ),
  }),
]);

export const scheduleFormSchema = typedSchedule.transform(
  ({ meals, ...fields }): ScheduleDraft => {
    const [dated, hourly] = [fields.type === 'date', fields.type === 'hourly'];
    return {
      schedule: {
        ...fields,
        weekdays: dated ? [] : [...fields.weekdays].sort(),
        date: dated ? fields.date : null,
      },
      meals: meals
        .map(({ templateId, label, time, offset, reminders }) => ({
          id: templateId,
          label,
          time: hourly ? null : time,
          offsetMin: hourly ? Number(offset) : null,
          reminders,
        }))
        .sort(byText(meal => meal.time ?? `${meal.offsetMin}`.padStart(4, '0')))
        .map((meal, order) => ({ ...meal, order })),
    };
  },
);

export type ScheduleForm = z.input<typeof scheduleFormSchema>;
export type MealRow = z.input<typeof templateRow>;
export type ReminderRow = MealRow['reminders'][number];
export type ExtraMeal = z.output<typeof extraMealSchema>;

const reminderRow = ({ direction, minutes }: Reminder): ReminderRow => ({
  direction,
  minutes: String(minutes),
});

/** One more reminder on that side of a meal, at a distance that is not taken. */
export function nextReminderRow(
  direction: Reminder['direction'],
  rows: ReminderRow[] = [],
): ReminderRow {
  const taken = rows.filter(row => row.direction === direction);
  const minutes = ['10', '30', '60'].find(
    free => !taken.some(row => readWholeNumber(row.minutes) === Number(free)),
  );
  return { direction, minutes: minutes ?? '' };
}

/** The row of a new meal, three hours after the one before it where the day has room. */
export function nextMealRow(previous?: MealRow): MealRow {
  const row = {
    templateId: null,
    label: '',
    reminders: [nextReminderRow('before')],
  };
  if (!previous) return { ...row, time: FIRST_MEAL_TIME, offset: '0' };
  const later = (minutes: number): number =>
    Math.min((minutes || 0) + MEAL_GAP_MINUTES, LIMITS.offsetMinutes.max);
  return {
    ...row,
    time: clockTimeAt(later(minuteOfDay(previous.time))),
    offset: String(later(readWholeNumber(previous.offset))),
  };
}

export const NEW_SCHEDULE: ScheduleForm = {
  name: '',
  type: 'weekly',
  enabled: true,
  weekdays: [],
  date: '',
  firstMealReminder: { enabled: false, time: '07:00' },
  meals: [nextMealRow()],
};

export function scheduleFormOf(
  { name, type, enabled, weekdays, date, firstMealReminder }: Schedule,
  templates: MealTemplate[],
): ScheduleForm {
  const meals: MealRow[] = [];
  templates.forEach(({ id, label, time, offsetMin, reminders }) => {
    // A change of type then finds a time and an offset to start from.
    const usual = nextMealRow(meals.at(-1));
    meals.push({
      templateId: id,
      label,
      time: time ?? usual.time,
      offset: String(offsetMin ?? usual.offset),
      reminders: reminders.map(reminderRow),
    });
  });
  const fields = { name, enabled, weekdays, firstMealReminder, meals };
  return { ...fields, type, date: date ?? '' };
}
