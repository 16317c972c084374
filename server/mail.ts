import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { MINUTE_MS } from '../core/data/calendar';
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

export function resetLetter(code: string): Letter {
  return {
    subject: 'Your Meal Reminder reset code',
    text: `Your code is ${code}

Type it into Meal Reminder within ${SERVER_LIMITS.resetCodeMs / MINUTE_MS} minutes to choose a new password.

If you did not ask for it, ignore this mail. Your password has not changed.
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

export function createMailer(
  { smtpUrl, mailFrom }: ServerSettings,
  log: FastifyBaseLogger,
): Mailer {
  const url = smtpUrl && new URL(smtpUrl);
  // nodemailer ignores every other option when it is given an address.
  if (url) {
    ['connectionTimeout', 'greetingTimeout', 'socketTimeout']
      .filter(name => !url.searchParams.has(name))
      .forEach(name => url.searchParams.set(name, `${SMTP_TIMEOUT_MS}`));
  }
  const transport = url && createTransport(url.href);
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
