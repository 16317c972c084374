import { z } from 'zod';

const EXAMPLE = 'Enter an address, such as https://meals.example.com.';

/** Gives one spelling for each server, since the device keeps entries under its address. */
export default function serverAddressSchema({
  allowHttp,
}: {
  allowHttp: boolean;
}): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .max(200, 'Use at most 200 characters.')
    .transform(typed => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: EXAMPLE }))
    .transform(address => new URL(address))
    .refine(
      ({ protocol }) => allowHttp || protocol === 'https:',
      'Use an https:// address. Plain http would expose your password.',
    )
    .refine(
      url => !(url.username || url.password || url.search || url.hash),
      EXAMPLE,
    )
    .transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, ''));
}
