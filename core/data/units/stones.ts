import LIMITS from '../../models/limits';
import type { Separators } from '../../models/locale';
import { shownRange, toShown, toStored } from './units';

export const POUNDS_PER_STONE = 14;

/** Rounded before it is divided, so that the pounds never come to 14.0. */
export function splitStones(kg: number): { stones: number; pounds: number } {
  const tenths = Math.round(toShown(kg, 'lb') * 10);
  return {
    stones: Math.floor(tenths / (POUNDS_PER_STONE * 10)),
    pounds: (tenths % (POUNDS_PER_STONE * 10)) / 10,
  };
}

/** 12 st 4.5 lb, or 4.5 lb under a stone. */
export function writeStones(kg: number, { decimal }: Separators): string {
  const { stones, pounds } = splitStones(kg);
  const rest = `${pounds.toFixed(1).replace('.', decimal)} lb`;
  return stones > 0 ? `${stones} st ${rest}` : rest;
}

/** The accepted weights, for a message that ends in its unit: 3 st 2.1 to 62 st 13.8 lb. */
export function rangeInStones(
  decimal: string,
): Record<'min' | 'max' | 'unit', string> {
  const write = (amount: number): string => {
    const { stones, pounds } = splitStones(toStored(amount, 'lb'));
    return `${stones} st ${pounds.toFixed(1).replace('.', decimal)}`;
  };
  const { min, max } = shownRange(LIMITS.weightKg, 'lb');
  return { min: write(min), max: write(max), unit: 'lb' };
}

/** Whole pounds for an axis: 12 st, or 12 st 4. */
export function briefStones(pounds: number): string {
  const stones = Math.floor(pounds / POUNDS_PER_STONE);
  const rest = pounds % POUNDS_PER_STONE;
  return rest > 0 ? `${stones} st ${rest}` : `${stones} st`;
}
