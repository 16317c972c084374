import type { ResetConfirm } from '../../core/models/account';
import type { Language } from '../../core/models/locale';
import { Refusal } from '../../core/models/refusals';
import type { Asker } from '../accounts/askers';
import {
  endEmailCode,
  issueEmailCode,
  tryEmailCode,
} from '../accounts/emailCodes';
import { fingerprint } from '../accounts/hashing';
import {
  addUser,
  describeUser,
  eraseUser,
  updateUser,
  userById,
  withUserLocked,
} from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { confirmationLetter, emailChangedLetter } from '../letters';
import type { Handlers, Services } from './handlers';

/**
 * What mails to an inbox are counted under. Dots and a +tag lead to the same inbox. The count must
 * outlast the account, so it is kept under too little of a hash to tell whose it is.
 */
function inboxOf(email: string): Asker {
  const [name = '', domain] = email.split('@');
  const plainName = name.replace(/\+.*|\./g, '');
  return {
    address: fingerprint(`${plainName}@${domain}`).slice(0, 3),
    email: '',
  };
}

async function mailCode(
  services: Services,
  { id, email }: Pick<UserRow, 'id' | 'email'>,
  address: string,
  language: Language,
): Promise<void> {
  const { guards, mailer, now } = services;
  await guards.spend('confirmationMail', { userId: id, address });
  await guards.spend('codeToInbox', inboxOf(email));
  const code = await withUserLocked(services, id, async (trx, user) =>
    user.email === email ? issueEmailCode(trx, user, now()) : undefined,
  );
  if (code) mailer.post(email, confirmationLetter(language, code));
}

/** Mails a code to an email that is new to its account. If a guard holds it back, the change still stands. */
export async function offerConfirmation(
  services: Services,
  user: Pick<UserRow, 'id' | 'email'>,
  address: string,
  language: Language,
): Promise<void> {
  if (!services.mailer.enabled) return;
  await mailCode(services, user, address, language).catch(error => {
    if (!(error instanceof Refusal)) throw error;
  });
}

/** An unconfirmed email may be a stranger's, so it gets only so many notices. */
export async function noticeEmailChange(
  { guards, mailer }: Services,
  before: UserRow,
  newEmail: string,
  language: Language,
): Promise<void> {
  if (!mailer.enabled) return;
  if (
    before.emailConfirmedAt ||
    (await guards.allows('noticeToInbox', inboxOf(before.email)))
  )
    mailer.post(before.email, emailChangedLetter(language, newEmail));
}

async function markConfirmed(
  trx: Db,
  id: string,
  now: number,
): Promise<UserRow> {
  await endEmailCode(trx, id);
  return updateUser(trx, id, { emailConfirmedAt: now });
}

/** Whether a reset must stop and ask, since someone else may have made the account. */
export function resetMustAsk(
  { mailer }: Services,
  { familiar }: Asker,
  user: UserRow,
  { ifUnconfirmed }: ResetConfirm,
): boolean {
  if (ifUnconfirmed !== 'ask' || !mailer.enabled) return false;
  return !user.emailConfirmedAt && !familiar;
}

/** The account that a reset leads into: the same one, or an empty one in its place. */
export async function accountAfterReset(
  { mailer, now }: Services,
  trx: Db,
  user: UserRow,
  { ifUnconfirmed, timezone }: ResetConfirm,
): Promise<UserRow> {
  if (user.emailConfirmedAt || !mailer.enabled) return user;
  if (ifUnconfirmed !== 'startEmpty') return markConfirmed(trx, user.id, now());
  const { email, passwordHash } = user;
  await eraseUser(trx, user);
  const { id } = await addUser(trx, { email, passwordHash, timezone }, now());
  return markConfirmed(trx, id, now());
}

export function emailConfirmationRoutes(
  services: Services,
): Handlers<'requestEmailCode' | 'confirmEmail'> {
  const { db, mailer, now } = services;
  return {
    async requestEmailCode({ session, address, language }) {
      const user = await userById(db, session.userId);
      if (!mailer.enabled || user.emailConfirmedAt) return { mail: false };
      await mailCode(services, user, address(), language());
      return { mail: true };
    },

    async confirmEmail({ body: { code }, session }) {
      const after = await withUserLocked(
        services,
        session.userId,
        async (trx, user) => {
          if (user.emailConfirmedAt) return user;
          const right = await tryEmailCode(trx, user, code, now());
          return right ? markConfirmed(trx, user.id, now()) : user;
        },
      );
      // Thrown out here, so that the wrong try stays counted.
      if (!after.emailConfirmedAt) throw new Refusal('wrongCode');
      return { user: await describeUser(db, after, now()) };
    },
  };
}
