import { z } from 'zod';
import {
  dateSchema,
  labelSchema,
  partsSchema,
  rangeSchema,
  stampSchema,
  versionFields,
} from './fields';
import LIMITS from './limits';

/** These keys are stored, so they never change. */
export const DRINK_KEYS = [
  'water',
  'sparkling',
  'tea',
  'coffee',
  'juice',
  'milk',
  'soda',
  'smoothie',
  'sports',
  'energy',
  'cocoa',
  'soup',
  'beer',
  'wine',
] as const;

const drinkKeySchema = z.enum(DRINK_KEYS);
const volumeSchema = rangeSchema(LIMITS.drinkMl, 'ml');

export const drinkSizeSchema = z.object({
  ...versionFields,
  label: labelSchema(LIMITS.sizeLabelLength),
  volumeMl: volumeSchema,
});

export const drinkIconSchema = z.object({
  ...versionFields,
  id: drinkKeySchema,
  sizes: partsSchema(drinkSizeSchema, LIMITS.partsPerRecord),
});

export const drinkLogSchema = z.object({
  ...versionFields,
  date: dateSchema,
  at: stampSchema,
  iconId: drinkKeySchema,
  volumeMl: volumeSchema,
});

export type DrinkKey = (typeof DRINK_KEYS)[number];
export type DrinkSize = z.infer<typeof drinkSizeSchema>;
export type DrinkIcon = z.infer<typeof drinkIconSchema>;
export type DrinkLog = z.infer<typeof drinkLogSchema>;
