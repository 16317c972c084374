import { z } from 'zod';
import {
  dateSchema,
  rangeSchema,
  timeZoneSchema,
  versionFields,
} from './fields';
import LIMITS from './limits';

export const SETTINGS_ID = 'me';
export const REMINDER_SOUNDS = ['default', 'chime', 'silent'] as const;

const waterGoalSchema = rangeSchema(LIMITS.waterGoalMl, 'ml');

/** The part of the User that the person edits. */
export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  volumeUnit: z.enum(['ml', 'oz']),
  waterEnabled: z.boolean(),
  waterGoalMl: waterGoalSchema,
  timezone: timeZoneSchema,
});

export const settingsSchema = z.object({
  ...versionFields,
  id: z.literal(SETTINGS_ID),
  ...preferencesSchema.shape,
  reminderSound: z.enum(REMINDER_SOUNDS).optional(),
  goalWeightKg: rangeSchema(LIMITS.weightKg, 'kg').nullish(),
  /** The weight when the goal was set. It tells a goal to lose from a goal to gain. */
  goalStartKg: rangeSchema(LIMITS.weightKg, 'kg').nullish(),
  /** Oldest first. Each held for the days before `until`, back to the entry before it. */
  earlierWaterGoals: z
    .array(z.object({ until: dateSchema, goalMl: waterGoalSchema }))
    .max(LIMITS.earlierWaterGoals)
    .optional(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Preferences['weightUnit'];
export type VolumeUnit = Preferences['volumeUnit'];
export type ReminderSound = (typeof REMINDER_SOUNDS)[number];

export const DEFAULT_PREFERENCES: Preferences = {
  weightUnit: 'kg',
  volumeUnit: 'ml',
  waterEnabled: true,
  waterGoalMl: 2000,
  timezone: 'UTC',
};
