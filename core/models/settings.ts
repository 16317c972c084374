import { z } from 'zod';
import {
  clockTimeSchema,
  dateSchema,
  minutesSchema,
  rangeSchema,
  stampSchema,
  timeZoneSchema,
  versionFields,
} from './fields';
import LIMITS from './limits';

export const SETTINGS_ID = 'me';
export const REMINDER_SOUNDS = ['default', 'chime', 'silent'] as const;

const waterGoalSchema = rangeSchema(LIMITS.waterGoalMl, 'ml');
const goalWeightSchema = rangeSchema(LIMITS.weightKg, 'kg').nullable();

/** `goalMl` held for the days before `until`, and `nextGoalMl` from then on. */
const goalChangeSchema = z.object({
  until: dateSchema,
  goalMl: waterGoalSchema,
  nextGoalMl: waterGoalSchema.optional(),
  updatedAt: versionFields.updatedAt.optional(),
  fieldStamps: versionFields.fieldStamps,
});

/** The settings that the User carries too. A stored record has all five. */
const PREFERENCES = {
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
  volumeUnit: z.enum(['ml', 'oz']).default('ml'),
  waterEnabled: z.boolean().default(true),
  waterGoalMl: waterGoalSchema.default(2000),
  timezone: timeZoneSchema.default('UTC'),
};

/** The settings that a stored record may lack. A new one goes here. */
const OPTIONS = {
  reminderSound: z.enum(REMINDER_SOUNDS).default('default'),
  snoozeMinutes: minutesSchema(LIMITS.reminderMinutes).int().default(10),
  remindersPausedUntil: stampSchema.nullable().default(null),
  /** Pounds show as stones and pounds. It lapses once `weightUnit` is set without it. */
  inStones: z.boolean().default(false),
  heightCm: rangeSchema(LIMITS.heightCm, 'cm').nullable().default(null),
  goalWeightKg: goalWeightSchema.default(null),
  /** The day from which the goal counts. Its start and direction are read from the log. */
  goalSetOn: dateSchema.nullable().default(null),
  /** The weigh-in that the goal started from when it was saved. It dates a goal that came without `goalSetOn`. */
  goalStartKg: goalWeightSchema.default(null),
  /** Days before this one show only the meals that were marked, unless their schedule says when it began. */
  mealHistoryFrom: dateSchema.nullable().default(null),
  waterReminders: z.boolean().default(false),
  /** Waking hours, which set the pace to the water goal. They pass midnight if they end before they begin. */
  wakingFrom: clockTimeSchema.default('08:00'),
  wakingUntil: clockTimeSchema.default('22:00'),
  weighInReminder: z.boolean().default(false),
  /** 0 is Sunday. */
  weighInWeekdays: z
    .array(z.int().min(0).max(6))
    .max(7)
    .default([0, 1, 2, 3, 4, 5, 6]),
  weighInTime: clockTimeSchema.default('07:30'),
  /** The days on which the goal changed, oldest first. */
  earlierWaterGoals: z
    .array(goalChangeSchema)
    .max(LIMITS.earlierWaterGoals)
    .default([]),
};

/** Only what was sent is stored, so a default applies when a setting is read. */
function withoutDefaults<Shape extends Record<string, z.ZodDefault>>(
  shape: Shape,
): z.ZodObject<{ [Name in keyof Shape]: ReturnType<Shape[Name]['unwrap']> }> {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    field.unwrap(),
  ]);
  return z.object(Object.fromEntries(fields) as never);
}

export const preferencesSchema = withoutDefaults(PREFERENCES);

export const settingsSchema = z.object({
  ...versionFields,
  id: z.literal(SETTINGS_ID),
  ...preferencesSchema.shape,
  ...withoutDefaults(OPTIONS).partial().shape,
});

export const DEFAULT_PREFERENCES = z.object(PREFERENCES).parse({});
export const DEFAULT_OPTIONS = z.object(OPTIONS).parse({});

export type Preferences = typeof DEFAULT_PREFERENCES;
/** Every setting, as chosen or by default. */
export type Settings = Preferences & typeof DEFAULT_OPTIONS;
export type WeightUnit = Preferences['weightUnit'];
export type VolumeUnit = Preferences['volumeUnit'];
export type ReminderSound = Settings['reminderSound'];
