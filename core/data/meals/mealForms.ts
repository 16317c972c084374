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
import { NEW_MEAL_STYLE, remindingIn, remindingOf } from './reminderStyles';

/** A schedule with its meals in order. A meal has no id until it is first saved. */
export type ScheduleDraft = {
  schedule: Draft<'schedule'>;
  meals: (Omit<Draft<'mealTemplate'>, 'scheduleId'> & { id: string | null })[];
};

/** The reminders that are offered as chips, on either side of a meal. */
export const USUAL_REMINDER_MINUTES = [5, 10, 15, 30, 60];

const offsetParts = z.object({ hours: z.string(), minutes: z.string() });
type OffsetRow = z.infer<typeof offsetParts>;

export function offsetRow(minutes: number): OffsetRow {
  return {
    hours: String(Math.floor(minutes / 60)),
    minutes: String(minutes % 60),
  };
}

/** NaN unless the parts are whole numbers. One of them may be left empty. */
export function minutesOfOffset({ hours, minutes }: OffsetRow): number {
  if (!hours && !minutes) return NaN;
  return readWholeNumber(hours || '0') * 60 + readWholeNumber(minutes || '0');
}

const WRONG_OFFSET = schemaFault('wrongOffset');
const typedOffset = offsetParts
  .transform(minutesOfOffset)
  .pipe(z.number(WRONG_OFFSET).max(LIMITS.offsetMinutes.max, WRONG_OFFSET));

const repeatsAt = (keys: unknown[], index: number): boolean =>
  keys.indexOf(keys[index]) < index;

const typedReminders = z
  .array(
    reminderSchema.extend({
      minutes: z
        .string()
        .transform(readWholeNumber)
        .pipe(minutesSchema(LIMITS.reminderMinutes, 'notWholeMinutes')),
      /** It has a text field, where the others are chips. */
      typed: z.boolean().optional(),
    }),
  )
  .superRefine((reminders, context) => {
    const keys = reminders.map(({ direction, minutes }) => direction + minutes);
    keys.forEach((key, index) => {
      // A chip has no place for an error.
      const blamed = reminders[index]?.typed ? index : keys.indexOf(key);
      if (repeatsAt(keys, index))
        context.addIssue({
          code: 'custom',
          path: [blamed, 'minutes'],
          message: schemaFault('reminderRepeated'),
        });
    });
  })
  .pipe(remindersSchema);

const typedMeal = z.object({
  label: labelSchema(LIMITS.mealLabelLength),
  time: clockTimeSchema,
  atTime: z.boolean().default(false),
  reminders: typedReminders,
});

export const extraMealSchema = typedMeal;
export const timeFormSchema = typedMeal.pick({ time: true });

const templateRow = typedMeal.extend({
  templateId: z.string().nullable(),
  offset: offsetParts,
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
  lastDate: z.string(),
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
        offset: typedOffset,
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
        lastDate:
          dated && fields.lastDate > fields.date ? fields.lastDate : null,
      },
      meals: meals
        .map(({ templateId, label, time, offset, atTime, reminders }) => ({
          id: templateId,
          label,
          time: hourly ? null : time,
          offsetMin: hourly ? Number(offset) : null,
          atTime,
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
  ...(!USUAL_REMINDER_MINUTES.includes(minutes) && { typed: true }),
});

/** The row of a new meal: reminded as the one before it, and three hours on where the day has room. */
export function nextMealRow(previous?: MealRow): MealRow {
  const row = {
    templateId: null,
    label: '',
    ...(previous ? remindingOf(previous) : remindingIn(NEW_MEAL_STYLE)),
  };
  if (!previous) return { ...row, time: FIRST_MEAL_TIME, offset: offsetRow(0) };
  const later = (minutes: number): number =>
    Math.min((minutes || 0) + MEAL_GAP_MINUTES, LIMITS.offsetMinutes.max);
  return {
    ...row,
    time: clockTimeAt(later(minuteOfDay(previous.time))),
    offset: offsetRow(later(minutesOfOffset(previous.offset))),
  };
}

export const NEW_SCHEDULE: ScheduleForm = {
  name: '',
  type: 'weekly',
  enabled: true,
  weekdays: [],
  date: '',
  lastDate: '',
  firstMealReminder: { enabled: false, time: '07:00' },
  meals: [nextMealRow()],
};

export function scheduleFormOf(
  {
    name,
    type,
    enabled,
    weekdays,
    date,
    lastDate,
    firstMealReminder,
  }: Schedule,
  templates: MealTemplate[],
): ScheduleForm {
  const meals: MealRow[] = [];
  templates.forEach(({ id, label, time, offsetMin, atTime, reminders }) => {
    // A change of type then finds a time and an offset to start from.
    const usual = nextMealRow(meals.at(-1));
    meals.push({
      templateId: id,
      label,
      time: time ?? usual.time,
      offset: offsetMin === null ? usual.offset : offsetRow(offsetMin),
      atTime: atTime ?? false,
      reminders: reminders.map(reminderRow),
    });
  });
  const fields = { name, enabled, weekdays, firstMealReminder, meals };
  return { ...fields, type, date: date ?? '', lastDate: lastDate ?? '' };
}
