import { z } from 'zod';
import { drinkIconSchema, drinkLogSchema } from './drinks';
import {
  dateSchema,
  describeFault,
  tombstoneSchema,
  type Tombstone,
} from './fields';
import { dayPlanSchema, mealTemplateSchema, scheduleSchema } from './meals';
import { settingsSchema } from './settings';
import { weighInSchema } from './weighIn';

export const RECORD_TYPES = [
  'settings',
  'weighIn',
  'drinkIcon',
  'drinkLog',
  'schedule',
  'mealTemplate',
  'dayPlan',
] as const;

export const recordTypeSchema = z.enum(RECORD_TYPES);

export const LIVE_SCHEMAS = {
  settings: settingsSchema,
  weighIn: weighInSchema,
  drinkIcon: drinkIconSchema,
  drinkLog: drinkLogSchema,
  schedule: scheduleSchema,
  mealTemplate: mealTemplateSchema,
  dayPlan: dayPlanSchema,
};

const datedTombstoneSchema = tombstoneSchema.extend({ date: dateSchema });

export const TOMBSTONE_SCHEMAS = {
  settings: tombstoneSchema.extend({ id: settingsSchema.shape.id }),
  weighIn: datedTombstoneSchema,
  drinkIcon: tombstoneSchema.extend({ id: drinkIconSchema.shape.id }),
  drinkLog: datedTombstoneSchema,
  schedule: tombstoneSchema,
  mealTemplate: tombstoneSchema,
  dayPlan: datedTombstoneSchema,
};

export type RecordType = (typeof RECORD_TYPES)[number];
export type LiveRecord<Type extends RecordType = RecordType> = z.infer<
  (typeof LIVE_SCHEMAS)[Type]
>;
export type AnyRecord<Type extends RecordType = RecordType> =
  LiveRecord<Type> | Tombstone;

/** A record with its type, as it travels in a batch or a sync page. */
export type Envelope = { type: RecordType; record: AnyRecord };

export type Checked = { record: AnyRecord } | { fault: string };

/** Checks a record or tombstone, and drops fields that its type does not have. */
export function checkRecord(type: RecordType, input: unknown): Checked {
  const deleted = Boolean((input as Partial<Tombstone> | null)?.deletedAt);
  const schemas = deleted ? TOMBSTONE_SCHEMAS : LIVE_SCHEMAS;
  const { data: record, error } = schemas[type].safeParse(input);
  if (error) return { fault: describeFault(error) };
  const onePerDate = type === 'weighIn' || type === 'dayPlan';
  if (onePerDate && 'date' in record && record.id !== record.date) {
    return { fault: `id: A ${type}'s id is its date.` };
  }
  return { record };
}
