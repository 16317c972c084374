import type { ParseKeys, TFunction } from 'i18next';
import type { FileRefusal, SkipReason } from '../core/data/importing/messages';
import type { Caution } from '../core/data/importing/types';
import { rangeInStones } from '../core/data/units/stones';

/** The language, and how numbers and weights are written on this device. */
export type Voice = { t: TFunction; decimal: string; inStones?: boolean };

function fill(key: ParseKeys, values: object, { t, decimal }: Voice): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'number' && !Number.isInteger(value)
        ? String(value).replace('.', decimal)
        : value,
    ]),
  );
  // Without a default, i18next's types ask for the values of every message at once.
  return t(key, { replace, defaultValue: key });
}

/** "Line 2", "Lines 2, 5" or "Lines 2, 5 and 7 more" */
export function linesText(
  named: readonly number[],
  more: number,
  t: TFunction,
): string {
  const values = { count: named.length, lines: named.join(', '), more };
  return more > 0
    ? t('importing.linesAndMore', values)
    : t('importing.lines', values);
}

export function skipText(reason: SkipReason, voice: Voice): string {
  const inStones =
    voice.inStones && reason.code === 'outOfRange' && reason.unit === 'lb';
  const values = inStones
    ? { ...reason, ...rangeInStones(voice.decimal) }
    : reason;
  return fill(`importing.skipped.${reason.code}`, values, voice);
}

export function cautionText(
  { line, more, reason }: Caution,
  voice: Voice,
): string {
  const lines = linesText([line], more, voice.t);
  return fill(`importing.cautions.${reason.code}`, { ...reason, lines }, voice);
}

export function refusalText(refusal: FileRefusal, voice: Voice): string {
  const values: Record<string, unknown> = { ...refusal };
  if ('reason' in refusal) values.reason = skipText(refusal.reason, voice);
  if ('names' in refusal)
    values.names = refusal.names
      .map(name => voice.t('importing.quoted', { name }))
      .join(', ');
  return fill(`importing.refusals.${refusal.code}`, values, voice);
}
