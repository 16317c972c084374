import { t } from 'i18next';
import { z } from 'zod';
import { tooLong } from '../../core/models/fields';

export const EXAMPLE_ADDRESS = 'https://meals.example.com';

const MAX_LENGTH = 200;

/** Gives one spelling for each server, since the device keeps entries under its address. */
export default function serverAddressSchema({
  allowHttp,
}: {
  allowHttp: boolean;
}): z.ZodType<string, string> {
  const malformed = t('account.server.malformed', { example: EXAMPLE_ADDRESS });
  return z
    .string()
    .trim()
    .max(MAX_LENGTH, tooLong(MAX_LENGTH))
    .transform(typed => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: malformed }))
    .transform(address => new URL(address))
    .refine(
      ({ protocol }) => allowHttp || protocol === 'https:',
      t('account.server.needsHttps'),
    )
    .refine(
      url => !(url.username || url.password || url.search || url.hash),
      malformed,
    )
    .transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, ''));
}
