import { z } from 'zod';
import { schemaFault } from '../../models/faults';
import LIMITS from '../../models/limits';
import type { Separators } from '../../models/locale';
import { readTypedNumber, readWholeNumber } from './amounts';

/** A form shows `cm`, or `feet` and `inches`. */
export type TypedHeight = Record<'cm' | 'feet' | 'inches', string>;

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
/** The whole inches that lie within `LIMITS.heightCm`. */
const RANGE_IN_FEET = { min: '3 ft', max: '8 ft 2', unit: 'in' };

export function bodyMassIndex(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** To a tenth, rounded before it is divided, so that the inches never come to 12. */
export function heightText(cm: number, { decimal }: Separators): TypedHeight {
  const write = (tenths: number): string =>
    String(tenths / 10).replace('.', decimal);
  const tenths = Math.round((cm / CM_PER_INCH) * 10);
  return {
    cm: write(Math.round(cm * 10)),
    feet: String(Math.floor(tenths / (INCHES_PER_FOOT * 10))),
    inches: write(tenths % (INCHES_PER_FOOT * 10)),
  };
}

export function heightFormSchema(
  inFeet: boolean,
  separators: Separators,
): z.ZodType<{ heightCm: number }, TypedHeight> {
  const { min, max } = LIMITS.heightCm;
  const read = (text: string): number =>
    readTypedNumber(text, separators) ?? NaN;
  return z
    .object({ cm: z.string(), feet: z.string(), inches: z.string() })
    .transform((typed, context) => {
      const refuse = (box: keyof TypedHeight, message: string): never => {
        context.addIssue({ code: 'custom', message, path: [box] });
        return z.NEVER;
      };
      const inches = read(typed.inches.trim() || '0');
      if (inFeet && !(inches < INCHES_PER_FOOT)) {
        const values = { min: 0, max: `11${separators.decimal}9`, unit: 'in' };
        return refuse('inches', schemaFault('notAmount', { values }));
      }
      const heightCm = inFeet
        ? (readWholeNumber(typed.feet) * INCHES_PER_FOOT + inches) * CM_PER_INCH
        : read(typed.cm);
      if (heightCm >= min && heightCm <= max) return { heightCm };
      return inFeet
        ? refuse('feet', schemaFault('outOfRange', { values: RANGE_IN_FEET }))
        : refuse(
            'cm',
            schemaFault('notAmount', { values: { min, max, unit: 'cm' } }),
          );
    });
}
