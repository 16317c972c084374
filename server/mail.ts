import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { HOUR_MS, MINUTE_MS } from '../core/data/time/calendar';
import type { ResetCodes } from './accounts/resetCodes';
import { SERVER_LIMITS } from './limits';
import type { ServerSettings } from './settings';

export type Letter = { subject: string; text: string };

export type Mailer = {
  enabled: boolean;
  /** Returns at once: a reply's timing must not tell whether mail went out. */
  post(to: string, letter: Letter): void;
  /** Resolves when all that was posted has been sent or has failed. */
  drain(): Promise<unknown>;
};

const SMTP_TIMEOUT_MS = 20_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function resetLetter({ short, long }: ResetCodes): Letter {
  const fallback = short ? `\nIf it is refused, use this one: ${long}\n` : '';
  return {
    subject: 'Your Meal Reminder reset code',
    text: `Your code is ${short ?? long}

Type it into Meal Reminder within ${SERVER_LIMITS.resetCodeMs / MINUTE_MS} minutes to choose a new password.
${fallback}
If you did not ask for it, ignore this mail. Your password has not changed.
`,
  };
}

export function confirmationLetter(code: string): Letter {
  return {
    subject: 'Confirm your email for Meal Reminder',
    text: `Your code is ${code}

Open Settings in Meal Reminder and type it in within ${SERVER_LIMITS.emailCodeMs / HOUR_MS} hours.

If you did not ask for it, someone else typed your address.
Give the code to nobody, and ignore this mail.
`,
  };
}

export function emailChangedLetter(newEmail: string): Letter {
  return {
    subject: 'Your Meal Reminder email was changed',
    text: `Your Meal Reminder account now signs in as ${newEmail}

If you did not change it, tell whoever runs your Meal Reminder server.
`,
  };
}

/** nodemailer takes options from an address's query, and then from nowhere else. */
export function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    // Otherwise the mail password goes out in the clear to a server that offers no STARTTLS.
    requireTLS: url.username !== '' && !LOOPBACK.includes(url.hostname),
  };
  Object.entries(defaults)
    .filter(([name]) => !url.searchParams.has(name))
    .forEach(([name, value]) => url.searchParams.set(name, `${value}`));
  return url.href;
}

export function createMailer(
  { smtpUrl, mailFrom }: ServerSettings,
  log: FastifyBaseLogger,
): Mailer {
  const transport = smtpUrl && createTransport(withDefaults(smtpUrl));
  const sending = new Set<Promise<unknown>>();
  return {
    enabled: Boolean(transport),
    post(address, letter) {
      if (!transport) return;
      const sent: Promise<unknown> = transport
        .sendMail({ from: mailFrom, to: { name: '', address }, ...letter })
        // The error's message can quote the recipient.
        .catch(({ code, responseCode }) =>
          log.error({ code, responseCode }, 'Mail failed. Check SMTP_URL.'),
        )
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    drain: () => Promise.all(sending),
  };
}
