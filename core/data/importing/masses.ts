import LIMITS from '../../models/limits';
import { POUNDS_PER_STONE } from '../units/stones';
import { toStored } from '../units/units';
import { unitNamed } from './headers';
import { fold } from './text';
import type { FileUnit } from './types';

/** A weight as a cell gives it, with the unit if the cell names one. */
export type Mass = { amount: number; unit?: FileUnit };

const LONGEST_SPELLING = 40;
const NUMBER = String.raw`(\d+(?:[.,]\d*)?(?:e[+-]?\d+)?)`;
const WITH_UNIT = new RegExp(String.raw`^${NUMBER}\s*([^\d\s]*)$`);
const POUNDS = String.raw`${NUMBER}\s*(?:lbs?|pounds?)?\.?$`;
const STONES_AND_POUNDS = new RegExp(
  String.raw`^(\d+)\s*st(?:ones?)?[.,\s]*${POUNDS}`,
);
/** "12:4", "12-4" and "12 4" are read only where the unit is known to be stones. */
const BARE_STONES = new RegExp(String.raw`^(\d+)[:\s-]+${POUNDS}`);
/** Some exports keep a reading as JSON inside one cell. */
const IN_JSON = /^\s*\{.*?"weight"\s*:\s*"?([\d.]+)/i;

const toNumber = (text = ''): number => Number(text.replace(',', '.'));

export function readMass(
  cell: string,
  columnUnit?: FileUnit,
): Mass | undefined {
  const written = IN_JSON.exec(cell)?.[1] ?? cell;
  if (written.length > LONGEST_SPELLING) return undefined;
  const text = fold(written);
  const [, number, word] = WITH_UNIT.exec(text) ?? [];
  if (number) {
    const unit = word ? unitNamed(word) : undefined;
    return word && !unit ? undefined : { amount: toNumber(number), unit };
  }
  const [, stones, pounds] =
    STONES_AND_POUNDS.exec(text) ??
    (columnUnit === 'st' ? BARE_STONES.exec(text) : undefined) ??
    [];
  return stones && toNumber(pounds) < POUNDS_PER_STONE
    ? {
        amount: toNumber(stones) * POUNDS_PER_STONE + toNumber(pounds),
        unit: 'lb',
      }
    : undefined;
}

export function toKg(amount: number, unit: FileUnit): number {
  if (unit === 'st') return toStored(amount * POUNDS_PER_STONE, 'lb');
  if (unit === 'g') return amount / 1000;
  if (unit === 'jin') return amount / 2;
  return toStored(amount, unit);
}

export function isInRange(kg: number): boolean {
  return kg >= LIMITS.weightKg.min && kg <= LIMITS.weightKg.max;
}

/** The units in which a weight could be a person's. */
export function plausibleUnits({ amount, unit }: Mass): FileUnit[] {
  const units: FileUnit[] = unit ? [unit] : ['kg', 'lb', 'st', 'g'];
  return units.filter(one => isInRange(toKg(amount, one)));
}
