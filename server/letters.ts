import { HOUR_MS, MINUTE_MS } from '../core/data/time/calendar';
import type { Language } from '../core/models/locale';
import type { ResetCodes } from './accounts/resetCodes';
import { SERVER_LIMITS } from './limits';
import { wordMail } from './wording';

export type Letter = { subject: string; text: string };

export function resetLetter(
  language: Language,
  { short, long }: ResetCodes,
): Letter {
  const minutes = SERVER_LIMITS.resetCodeMs / MINUTE_MS;
  const paragraphs = [
    wordMail(language, 'resetText', { code: short ?? long, minutes }),
    short && wordMail(language, 'resetSpareCode', { code: long }),
    wordMail(language, 'resetUnasked'),
  ];
  return {
    subject: wordMail(language, 'resetSubject'),
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}

export function confirmationLetter(language: Language, code: string): Letter {
  const hours = SERVER_LIMITS.emailCodeMs / HOUR_MS;
  return {
    subject: wordMail(language, 'confirmationSubject'),
    text: `${wordMail(language, 'confirmationText', { code, hours })}\n`,
  };
}

export function emailChangedLetter(language: Language, email: string): Letter {
  return {
    subject: wordMail(language, 'emailChangedSubject'),
    text: `${wordMail(language, 'emailChangedText', { email })}\n`,
  };
}
