import type { z } from 'zod';
import { drinkIconSchema, drinkLogSchema } from './drinks';
import { dateSchema, tombstoneSchema } from './fields';
import LIMITS from './limits';
import { dayPlanSchema, mealTemplateSchema, scheduleSchema } from './meals';
import { settingsSchema } from './settings';
import { weighInSchema } from './weighIn';

/** All that the sync engine, the device's storage and the server know of a type of record. */
export type RecordRules = {
  schema: z.ZodType;
  tombstone: z.ZodType;
  /** There is one a day, and its id is its date. */
  idIsDate?: true;
  /** One stored value for all, or one for each start of a date: 7 letters are a month, 9 ten days. */
  shard: { name: string } | { dateLetters: number };
  /** A list whose items have ids and stamps, and merge one by one. */
  parts?: { field: string; max: number };
  /** Fields that merge by themselves, each with the field that holds its stamp. */
  stampFields?: Record<string, string>;
  /** Fields whose loss to an edit made without seeing them is told to the device that lost. */
  announced?: string[];
  /** It logs what happened, so the server refuses a date that has come nowhere on earth. */
  neverAhead?: true;
};

const datedTombstone = tombstoneSchema.extend({ date: dateSchema });

const RECORD_TABLE = {
  settings: {
    schema: settingsSchema,
    tombstone: tombstoneSchema.extend({ id: settingsSchema.shape.id }),
    shard: { name: 'settings' },
  },
  weighIn: {
    schema: weighInSchema,
    tombstone: datedTombstone,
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
    tombstone: tombstoneSchema,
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
} satisfies Record<string, RecordRules>;

export default RECORD_TABLE;
