import type { VolumeUnit, WeightUnit } from '../../models/settings';

export type Unit = WeightUnit | VolumeUnit;

/** Kilograms or millilitres in one unit. The ounce is the US fluid ounce. */
const FACTORS: Record<Unit, number> = {
  kg: 1,
  lb: 0.45359237,
  ml: 1,
  oz: 29.5735295625,
};

/** Decimals on screen. Stored values are never rounded. */
export const DECIMALS: Record<Unit, number> = { kg: 1, lb: 1, ml: 0, oz: 1 };

/** To kg or ml. */
export function toStored(amount: number, unit: Unit): number {
  return amount * FACTORS[unit];
}

/** From kg or ml, unrounded. */
export function fromStored(stored: number, unit: Unit): number {
  return stored / FACTORS[unit];
}

/** From kg or ml, rounded as the screen shows it, and never −0. */
export function toShown(stored: number, unit: Unit): number {
  const scale = 10 ** DECIMALS[unit];
  // Twelve digits drop the float noise that would round 1.15 down.
  const scaled = Number(
    (Math.abs(fromStored(stored, unit)) * scale).toPrecision(12),
  );
  return (Math.sign(stored) * Math.round(scaled)) / scale + 0;
}

/** The difference of two stored values as they are shown, so that a reader's own sum agrees. In kg or ml. */
export function shownChange(from: number, to: number, unit: Unit): number {
  return toStored(toShown(to, unit) - toShown(from, unit), unit);
}

/** The widest range of shown values that lies within a stored range. */
export function shownRange(
  { min, max }: { min: number; max: number },
  unit: Unit,
): { min: number; max: number } {
  const scale = 10 ** DECIMALS[unit];
  return {
    min: Math.ceil(fromStored(min, unit) * scale) / scale,
    max: Math.floor(fromStored(max, unit) * scale) / scale,
  };
}
