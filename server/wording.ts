import { negotiate } from '@fastify/accept-negotiator';
import { createInstance } from 'i18next';
import type { ErrorReply } from '../core/models/calls';
import type { Fault } from '../core/models/faults';
import { LANGUAGES, type Language } from '../core/models/locale';
import { STATUS_OF, type Refusal } from '../core/models/refusals';
import german from '../locales/de/mails';
import faults from '../locales/en/faults';
import english from '../locales/en/mails';
import spanish from '../locales/es/mails';
import wordFault from '../locales/wordFault';

const speaker = createInstance(
  {
    lng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: { faults, mails: english } },
      de: { translation: { mails: german } },
      es: { translation: { mails: spanish } },
    },
  },
  // With a callback, the instance starts at once.
  () => undefined,
);

/** The best of our languages for an Accept-Language header. Regions make no difference. */
export function languageOf(accepted = ''): Language {
  const withoutRegions = accepted.toLowerCase().replace(/-\w+/g, '');
  return negotiate(withoutRegions, [...LANGUAGES]) ?? 'en';
}

export function wordMail(
  language: Language,
  key: keyof typeof english,
  values: Record<string, string | number> = {},
): string {
  const t = speaker.getFixedT(language) as (
    name: string,
    options: object,
  ) => string;
  return t(`mails.${key}`, { replace: values });
}

/** In English, led by the name of its field: "weightKg: Enter 20 to 400 kg." */
export function describeFault(fault: Fault): string {
  const words = wordFault(fault, speaker);
  return fault.field ? `${fault.field}: ${words}` : words;
}

/** What the API sends: the status, and the body's `error`. */
export function replyTo({ code, fault }: Refusal): {
  status: number;
  error: ErrorReply;
} {
  const { key, field, values } = fault;
  return {
    status: STATUS_OF[code],
    error: { code, message: describeFault(fault), key, field, values },
  };
}
