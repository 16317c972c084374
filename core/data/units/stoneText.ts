import { z } from 'zod';
import { schemaFault } from '../../models/faults';
import LIMITS from '../../models/limits';
import type { Separators } from '../../models/locale';
import { readTypedNumber, readWholeNumber } from './amounts';
import { POUNDS_PER_STONE, rangeInStones, splitStones } from './stones';
import { toStored } from './units';

/** What the two boxes of a weight in stones hold. */
export type TypedStones = { stones: string; pounds: string };

/** A form keeps both boxes as one text, parted by what no one-line box can hold. */
const BETWEEN = '\n';

export function joinStoneText({ stones, pounds }: TypedStones): string {
  return `${stones}${BETWEEN}${pounds}`;
}

export function splitStoneText(text: string): TypedStones {
  const [stones = '', pounds = ''] = text.split(BETWEEN);
  return { stones, pounds };
}

export function toStoneText(kg: number, { decimal }: Separators): string {
  const { stones, pounds } = splitStones(kg);
  return joinStoneText({
    stones: String(stones),
    pounds: pounds.toFixed(1).replace('.', decimal),
  });
}

/** The pounds box, if it holds less than a stone. Left empty, it counts as 0. */
function readPounds(text: string, separators: Separators): number | undefined {
  const typed = splitStoneText(text).pounds.trim() || '0';
  const pounds = readTypedNumber(typed, separators) ?? NaN;
  return pounds < POUNDS_PER_STONE ? pounds : undefined;
}

/** The whole weight in pounds, for whole stones and pounds under 14. */
export function readStoneText(
  text: string,
  separators: Separators,
): number | undefined {
  const stones = readWholeNumber(splitStoneText(text).stones);
  const pounds = readPounds(text, separators);
  if (Number.isNaN(stones) || pounds === undefined) return undefined;
  return stones * POUNDS_PER_STONE + pounds;
}

/** Why the boxes' text is no weight, or no accepted one. `kg` is NaN if it cannot be read. */
function faultIn(text: string, kg: number, separators: Separators): string {
  if (readPounds(text, separators) === undefined) {
    const max = `13${separators.decimal}9`;
    return schemaFault('notAmount', { values: { min: 0, max, unit: 'lb' } });
  }
  const values = rangeInStones(separators.decimal);
  if (Number.isNaN(kg)) return schemaFault('outOfRange', { values });
  return schemaFault(
    kg < LIMITS.weightKg.min ? 'amountTooLow' : 'amountTooHigh',
    { values },
  );
}

/** Turns the boxes' text into kg. The text of `original` gives `original` exactly. */
export function stonesSchema(
  separators: Separators,
  original?: number,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    if (original !== undefined && text === toStoneText(original, separators))
      return original;
    const kg = toStored(readStoneText(text, separators) ?? NaN, 'lb');
    if (kg >= LIMITS.weightKg.min && kg <= LIMITS.weightKg.max) return kg;
    context.addIssue(faultIn(text, kg, separators));
    return z.NEVER;
  });
}
