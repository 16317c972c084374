import { z } from 'zod';
import type { Separators } from '../../models/locale';
import { shownRange, toShown, toStored, type Unit } from './units';

/**
 * Reads a typed number with a point or a comma as its decimal mark. The phone's own group mark,
 * followed by three digits, marks thousands: "2.000" is 2000 on a German phone.
 */
export function readTypedNumber(
  typed: string,
  { group }: Separators,
): number | undefined {
  const text = typed.trim();
  const grouped = /^([1-9]\d{0,2})(\D)(\d{3})([.,]\d+)?$/.exec(text);
  const [, thousands, mark = '', rest, fraction = ''] = grouped ?? [];
  const marksThousands =
    (mark === group || /\s/.test(mark)) && !fraction.startsWith(mark);
  const plain = marksThousands ? `${thousands}${rest}${fraction}` : text;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(plain)
    ? Number(plain.replace(',', '.'))
    : undefined;
}

function write(amount: number, { decimal }: Separators): string {
  return String(amount).replace('.', decimal);
}

/** A stored kg or ml value as the text that a field starts with. */
export function toFieldText(
  stored: number,
  unit: Unit,
  separators: Separators,
): string {
  return write(toShown(stored, unit), separators);
}

type AmountRules = {
  unit: Unit;
  /** In kg or ml. */
  range: { min: number; max: number };
  separators: Separators;
  /** The stored value that the field started with. If its text is unchanged, so is the value. */
  original?: number;
};

/** Turns a field's text into kg or ml, or into a message in the person's unit. */
export function amountSchema({
  unit,
  range,
  separators,
  original,
}: AmountRules): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    if (
      original !== undefined &&
      text.trim() === toFieldText(original, unit, separators)
    )
      return original;
    const typed = readTypedNumber(text, separators);
    const stored = typed === undefined ? NaN : toStored(typed, unit);
    if (stored >= range.min && stored <= range.max) return stored;
    const { min, max } = shownRange(range, unit);
    const bounds = `${write(min, separators)} to ${write(max, separators)} ${unit}`;
    context.addIssue(
      typed === undefined
        ? `Enter a number from ${bounds}.`
        : `That is too ${stored < range.min ? 'low' : 'high'}. Enter ${bounds}.`,
    );
    return z.NEVER;
  });
}
