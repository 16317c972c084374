import { z } from 'zod';
import {
  clockTimeSchema,
  dateSchema,
  idSchema,
  labelSchema,
  minutesSchema,
  partsSchema,
  stampSchema,
  tombstoneSchema,
  versionFields,
} from './fields';
import LIMITS from './limits';
import { noteSchema } from './weighIn';
import { schemaFault } from './faults';

export const reminderSchema = z.object({
  direction: z.enum(['before', 'after']),
  minutes: minutesSchema(LIMITS.reminderMinutes).int(),
});

const TOO_MANY_REMINDERS = schemaFault('tooManyReminders', {
  values: { max: LIMITS.remindersPerDirection },
});

export const remindersSchema = z
  .array(reminderSchema)
  // zod checks the length first, so a huge list is refused unread.
  .max(2 * LIMITS.remindersPerDirection, TOO_MANY_REMINDERS)
  .refine(
    reminders =>
      reminderSchema.shape.direction.options.every(
        side =>
          reminders.filter(({ direction }) => direction === side).length <=
          LIMITS.remindersPerDirection,
      ),
    TOO_MANY_REMINDERS,
  );

export const scheduleSchema = z.object({
  ...versionFields,
  name: labelSchema(LIMITS.scheduleNameLength),
  type: z.enum(['weekly', 'date', 'hourly']),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  date: dateSchema.nullable(),
  /** Makes a one-time schedule last from `date` to this day. */
  lastDate: dateSchema.nullish(),
  /** When it was made, or first came to apply on that day. Meals before then are not missed. */
  activeFrom: stampSchema.optional(),
  enabled: z.boolean(),
  firstMealReminder: z.object({ enabled: z.boolean(), time: clockTimeSchema }),
});

export const mealTemplateSchema = z.object({
  ...versionFields,
  scheduleId: idSchema,
  label: labelSchema(LIMITS.mealLabelLength),
  time: clockTimeSchema.nullable(),
  offsetMin: minutesSchema(LIMITS.offsetMinutes).int().nullable(),
  order: z.int().min(0),
  reminders: remindersSchema,
  /** Reminds at the meal's own time too. */
  atTime: z.boolean().optional(),
});

export const mealTombstoneSchema = tombstoneSchema.extend({
  /** The schedule that it was deleted with. That one stays gone while this tombstone stands. */
  deletedWith: idSchema.optional(),
});

export const dayMealSchema = z.object({
  ...versionFields,
  label: labelSchema(LIMITS.mealLabelLength),
  time: stampSchema,
  source: z.enum(['template', 'extra']),
  templateId: idSchema.nullable(),
  status: z.enum(['upcoming', 'eaten', 'skipped', 'missed']),
  reminders: remindersSchema,
  atTime: mealTemplateSchema.shape.atTime,
  edited: z.boolean(),
  /** The schedule that it came from. A moved meal lasts only while that one applies. */
  scheduleId: idSchema.optional(),
  /** When a snoozed reminder comes back. */
  snoozedUntil: stampSchema.optional(),
  /** When it was eaten or skipped. */
  markedAt: stampSchema.optional(),
  note: noteSchema.optional(),
  /** The later meals were moved by as much as this one was late. */
  restMoved: z.boolean().optional(),
});

export const dayPlanSchema = z.object({
  ...versionFields,
  date: dateSchema,
  scheduleId: idSchema.nullable(),
  startedAt: stampSchema.nullable(),
  /** When `startedAt` was last set, so that an edit to a meal cannot undo another device's start. */
  startUpdatedAt: stampSchema.optional(),
  meals: partsSchema(dayMealSchema, LIMITS.partsPerRecord),
});

const scheduleAsItWasSchema = scheduleSchema
  .pick({
    name: true,
    type: true,
    weekdays: true,
    date: true,
    lastDate: true,
    enabled: true,
  })
  .extend({
    activeFrom: stampSchema,
    /** Its `updatedAt` then, which settles an overlap. */
    changedAt: stampSchema,
    meals: z
      .array(
        mealTemplateSchema.pick({
          id: true,
          label: true,
          time: true,
          offsetMin: true,
          reminders: true,
          atTime: true,
        }),
      )
      .max(LIMITS.mealsPerSchedule),
  });

/** The schedules that were changed on a date, as they were before. Earlier days follow these. */
export const pastSchedulesSchema = z.object({
  ...versionFields,
  date: dateSchema,
  schedules: partsSchema(
    z.object({
      ...versionFields,
      was: scheduleAsItWasSchema,
      /** When it was switched off or deleted. */
      stoppedAt: stampSchema.optional(),
    }),
    LIMITS.partsPerRecord,
  ),
});

export type ScheduleAsItWas = z.infer<typeof scheduleAsItWasSchema>;
export type PastSchedules = z.infer<typeof pastSchedulesSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type MealTemplate = z.infer<typeof mealTemplateSchema>;
export type MealTombstone = z.infer<typeof mealTombstoneSchema>;
export type DayMeal = z.infer<typeof dayMealSchema>;
export type DayPlan = z.infer<typeof dayPlanSchema>;
