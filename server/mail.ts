import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Letter } from './letters';
import type { ServerSettings } from './settings';

export type Mailer = {
  enabled: boolean;
  /** Returns at once: a reply's timing must not tell whether mail went out. */
  post(to: string, letter: Letter): void;
  /** Resolves when all that was posted has been sent or has failed. */
  drain(): Promise<unknown>;
};

const SMTP_TIMEOUT_MS = 20_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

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
