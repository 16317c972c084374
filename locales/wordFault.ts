import i18next, { type i18n } from 'i18next';
import type { Fault } from '../core/models/faults';

/** A fault's words, without its field. `speaker` is the app's own unless it is given. */
export default function wordFault(
  { key, values = {}, message }: Fault,
  speaker: i18n = i18next,
): string {
  // Under `replace`, no value can act as an option of i18next.
  const options = {
    replace: values,
    ...(typeof values.count === 'number' && { count: values.count }),
  };
  const known = key !== undefined && speaker.exists(`faults.${key}`, options);
  if (!known) return message ?? key ?? '';
  return (speaker.t as (name: string, given: object) => string)(
    `faults.${key}`,
    options,
  );
}
