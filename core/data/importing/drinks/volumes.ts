import { toStored } from '../../units/units';
import { fold, wordsOf } from '../text';
import type { FileVolumeUnit } from '../types';

export type Volume = { amount: string; unit?: FileVolumeUnit };

const UNITS: Record<FileVolumeUnit, string[]> = {
  ml: wordsOf('ml milliliter milliliters millilitre millilitres mililitros'),
  cl: wordsOf('cl'),
  l: wordsOf('l liter liters litre litres litro litros'),
  oz: wordsOf('oz floz flozus usfloz ounce ounces fluidounces unzen onzas'),
};
const ML_IN = { ml: 1, cl: 10, l: 1000, oz: toStored(1, 'oz') };

/** Measures whose size differs from country to country, or from kitchen to kitchen. */
const VAGUE =
  /\b(cups?|glass(es)?|bottles?|tassen?|glaser|vasos?|tazas?|imp|uk|dl)\b/;
const LONGEST_SPELLING = 40;

export function volumeUnitNamed(text: string): FileVolumeUnit | undefined {
  const word = fold(text).replace(/[\s._()]/g, '');
  return (Object.keys(UNITS) as FileVolumeUnit[]).find(unit =>
    UNITS[unit].includes(word),
  );
}

export function namesOtherMeasure(name: string): boolean {
  return VAGUE.test(fold(name).replaceAll('_', ' '));
}

/** The unit in a heading such as "Amount (ml)", "volume_oz" or "amountMl". */
export function volumeUnitIn(name: string): FileVolumeUnit | undefined {
  return fold(name.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .split(/[^a-z]+/)
    .map(volumeUnitNamed)
    .find(Boolean);
}

export function readVolume(cell: string): Volume | undefined {
  if (cell.length > LONGEST_SPELLING) return undefined;
  const [, amount, word] = /^(\d*[.,]?\d+)\s*(\D*)$/.exec(cell.trim()) ?? [];
  const unit = word ? volumeUnitNamed(word) : undefined;
  return amount && (unit || !word) ? { amount, unit } : undefined;
}

/** No drink is under 10 ml, so "1,500" ml and "1.500" ml are thousands. */
export function toMl(amount: string, unit: FileVolumeUnit): number {
  const isGrouped = unit === 'ml' && /^[1-9][.,]\d{3}$/.test(amount);
  return Number(amount.replace(/[.,]/, isGrouped ? '' : '.')) * ML_IN[unit];
}
