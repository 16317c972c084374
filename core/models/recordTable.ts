import type { z } from 'zod';
import { drinkIconSchema, drinkLogSchema } from './drinks';
import { dateSchema, tombstoneSchema } from './fields';
import LIMITS from './limits';
import {
  dayPlanSchema,
  mealTemplateSchema,
  mealTombstoneSchema,
  pastSchedulesSchema,
  scheduleSchema,
} from './meals';
import { DEFAULT_PREFERENCES, settingsSchema } from './settings';
import { weighInSchema } from './weighIn';

/** All that the sync engine, the device's storage and the server know of a type of record. */
export type RecordRules = {
  schema: z.ZodType;
  tombstone: z.ZodType;
  /** What a tombstone says beside when it was made. */
  tombstoneFields?: readonly string[];
  /** There is one a day, and its id is its date. */
  idIsDate?: true;
  /** One stored value for all, or one for each start of a date: 7 letters are a month, 9 ten days. */
  shard: { name: string } | { dateLetters: number };
  /** A list whose items have ids and stamps, and merge one by one. */
  parts?: {
    field: string;
    max: number;
    /** The field that tells them apart, if not `id`. */
    key?: string;
    /** An empty list is left out. */
    optional?: true;
  };
  /** Every field merges by itself. These keep their stamp in a field of their own, not in `fieldStamps`. */
  stampFields?: Record<string, string>;
  /** Fields whose loss to an edit made without seeing them is told to the device that lost. */
  announced?: readonly string[];
  /** What to show for a field whose value came from a later release. */
  standIns?: object;
  /** It logs what happened, so the server refuses a date that has come nowhere on earth. */
  neverAhead?: true;
};

const datedTombstone = tombstoneSchema.extend({ date: dateSchema });

const RECORD_TABLE = {
  settings: {
    schema: settingsSchema,
    tombstone: tombstoneSchema.extend({ id: settingsSchema.shape.id }),
    shard: { name: 'settings' },
    parts: {
      field: 'earlierWaterGoals',
      key: 'until',
      optional: true,
      max: LIMITS.earlierWaterGoals,
    },
    standIns: DEFAULT_PREFERENCES,
  },
  weighIn: {
    schema: weighInSchema,
    tombstone: datedTombstone.extend({
      replaced: weighInSchema.shape.replaced,
    }),
    idIsDate: true,
    shard: { dateLetters: 7 },
    announced: ['weightKg', 'note'],
    neverAhead: true,
  },
  drinkIcon: {
    schema: drinkIconSchema,
    tombstone: tombstoneSchema.extend({ id: drinkIconSchema.shape.id }),
    shard: { name: 'drinkIcon' },
    parts: { field: 'sizes', max: LIMITS.partsPerRecord },
  },
  drinkLog: {
    schema: drinkLogSchema,
    tombstone: datedTombstone,
    shard: { dateLetters: 9 },
    standIns: { iconId: 'water' },
    neverAhead: true,
  },
  schedule: {
    schema: scheduleSchema,
    tombstone: tombstoneSchema,
    shard: { name: 'schedule' },
  },
  // In its schedule's shard, so that the two are saved together.
  mealTemplate: {
    schema: mealTemplateSchema,
    tombstone: mealTombstoneSchema,
    tombstoneFields: ['deletedWith'],
    shard: { name: 'schedule' },
  },
  dayPlan: {
    schema: dayPlanSchema,
    tombstone: datedTombstone,
    idIsDate: true,
    shard: { dateLetters: 7 },
    parts: { field: 'meals', max: LIMITS.partsPerRecord },
    stampFields: { startedAt: 'startUpdatedAt' },
  },
  pastSchedules: {
    schema: pastSchedulesSchema,
    tombstone: datedTombstone,
    idIsDate: true,
    shard: { dateLetters: 7 },
    parts: { field: 'schedules', max: LIMITS.partsPerRecord },
  },
} as const satisfies Record<string, RecordRules>;

export default RECORD_TABLE;
