import { z } from 'zod';
import plainDigits from '../../models/digits';
import { schemaFault } from '../../models/faults';
import type { Separators } from '../../models/locale';
import { shownRange, toShown, toStored, type Unit } from './units';

/**
 * Reads a typed number in any script, with a point, a comma or ٫ as its decimal mark. The phone's own
 * group mark, followed by three digits, marks thousands: "2.000" is 2000 on a German phone.
 */
export function readTypedNumber(
  typed: string,
  { group }: Separators,
): number | undefined {
  const text = plainDigits(typed).trim();
  const grouped = /^([1-9]\d{0,2})(\D)(\d{3})([.,٫]\d+)?$/.exec(text);
  const [, thousands, mark = '', rest, fraction = ''] = grouped ?? [];
  const marksThousands =
    (mark === plainDigits(group) || /[\s٬]/.test(mark)) &&
    !fraction.startsWith(mark);
  const plain = marksThousands ? `${thousands}${rest}${fraction}` : text;
  return /^(\d+[.,٫]?\d*|[.,٫]\d+)$/.test(plain)
    ? Number(plain.replace(/[,٫]/, '.'))
    : undefined;
}

/** NaN for text that is no whole number. */
export function readWholeNumber(typed: string): number {
  const text = plainDigits(typed).trim();
  return /^\d+$/.test(text) ? Number(text) : NaN;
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

/** Turns a field's text into kg or ml, or into a fault in the person's unit. */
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
    const values = {
      min: write(min, separators),
      max: write(max, separators),
      unit,
    };
    const beyond = stored < range.min ? 'amountTooLow' : 'amountTooHigh';
    context.addIssue(
      schemaFault(typed === undefined ? 'notAmount' : beyond, { values }),
    );
    return z.NEVER;
  });
}
