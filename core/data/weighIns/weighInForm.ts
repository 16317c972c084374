import { z } from 'zod';
import { dateSchema } from '../../models/fields';
import { schemaFault } from '../../models/faults';
import LIMITS from '../../models/limits';
import type { Separators } from '../../models/locale';
import type { WeightUnit } from '../../models/settings';
import { noteSchema } from '../../models/weighIn';
import { amountSchema, readTypedNumber, toFieldText } from '../units/amounts';
import type { Reading } from './trend';
import { readStoneText, stonesSchema, toStoneText } from '../units/stoneText';
import { shownRange, toShown, toStored } from '../units/units';

export type NotedReading = Reading & { note: string };
export type TypedWeighIn = Record<keyof NotedReading, string>;

/** How the person writes weights. */
export type WeightNotation = {
  unit: WeightUnit;
  inStones: boolean;
  separators: Separators;
};

const SLIP_SHARE = 0.1;
const FIRST_DATE = '1900-01-01';
/** Where the steppers start from an empty field. */
const MIDDLING_KG = 70;

/** A weight as its field starts: always with one decimal, so that stepping keeps its shape. */
export function weightText(
  kg: number | undefined,
  notation: WeightNotation,
): string {
  const { unit, inStones, separators } = notation;
  if (kg === undefined) return '';
  if (inStones) return toStoneText(kg, separators);
  return toShown(kg, unit).toFixed(1).replace('.', separators.decimal);
}

/** The field's text a tenth up or down, within the accepted range. */
export function stepWeight(
  typed: string,
  direction: 1 | -1,
  notation: WeightNotation,
): string {
  const read = notation.inStones ? readStoneText : readTypedNumber;
  const amount = read(typed, notation.separators);
  if (amount === undefined) return weightText(MIDDLING_KG, notation);
  const { min, max } = shownRange(LIMITS.weightKg, notation.unit);
  const stepped = (Math.round(amount * 10) + direction) / 10;
  const within = Math.min(max, Math.max(min, stepped));
  return weightText(toStored(within, notation.unit), notation);
}

/** Turns a weight field's text into kg. The text of `original` gives `original` exactly. */
export function weightSchema(
  notation: WeightNotation,
  original?: number,
): z.ZodType<number, string> {
  if (notation.inStones) return stonesSchema(notation.separators, original);
  return z
    .string()
    .overwrite(text =>
      original !== undefined && text.trim() === weightText(original, notation)
        ? toFieldText(original, notation.unit, notation.separators)
        : text,
    )
    .pipe(amountSchema({ ...notation, range: LIMITS.weightKg, original }));
}

export function weighInFormSchema(
  notation: WeightNotation,
  today: string,
  editing?: Reading,
): z.ZodType<NotedReading, TypedWeighIn> {
  return z.object({
    weightKg: weightSchema(notation, editing?.weightKg),
    date: z
      .string()
      .refine(
        date => dateSchema.safeParse(date).success,
        schemaFault('dateMissing'),
      )
      .refine(date => date >= FIRST_DATE, schemaFault('unlikelyYear'))
      // An entry logged further east may already be dated tomorrow.
      .refine(
        date => date <= today || date === editing?.date,
        schemaFault('chooseEarlierDay'),
      ),
    note: z.string().trim().pipe(noteSchema),
  });
}

/**
 * If a reading is more than a tenth away from the entries on both sides of it, the one of them that
 * is nearer in weight. `log` is oldest first, and an entry being edited is no neighbour.
 */
export function slipAgainst(
  log: readonly Reading[],
  reading: Reading,
  editing?: Reading,
): Reading | undefined {
  if (reading.weightKg === editing?.weightKg && reading.date === editing.date)
    return undefined;
  const others = log.filter(({ date }) => date !== editing?.date);
  const distance = ({ weightKg }: Reading): number =>
    Math.abs(reading.weightKg - weightKg) / weightKg;
  const [nearest] = [
    others.findLast(({ date }) => date < reading.date),
    others.find(({ date }) => date > reading.date),
  ]
    .filter(neighbour => neighbour !== undefined)
    .sort((a, b) => distance(a) - distance(b));
  return nearest && distance(nearest) > SLIP_SHARE + 1e-9 ? nearest : undefined;
}
