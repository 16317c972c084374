import { toStamp } from '../../core/data/sync/stamps';
import { idSchema } from '../../core/models/fields';
import { Refusal } from '../../core/models/refusals';
import { identify, laneOf } from '../accounts/askers';
import { refuseCommonPassword } from '../accounts/commonPasswords';
import { eraseRecords } from '../accounts/deletion';
import { hashPassword, passwordMatches } from '../accounts/hashing';
import { checkEmailChange } from '../accounts/signUps';
import { endTokens } from '../accounts/endedTokens';
import {
  describeUser,
  eraseUser,
  forgetEmail,
  updateUser,
  userById,
  withUserLocked,
} from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { traceOf } from '../http/errors';
import { SERVER_LIMITS } from '../limits';
import waitAtMost from '../waitAtMost';
import { noticeEmailChange, offerConfirmation } from './emailConfirmation';
import type { CallInput, Handlers, Services } from './handlers';

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

/** The account is gone either way. Upkeep finishes what fails here. */
export async function finishDeletion(
  services: Services,
  userId: string,
): Promise<void> {
  const erasing = eraseRecords(services, userId).catch(error =>
    services.log.error(
      traceOf(error),
      'A deletion is not yet erased from the files.',
    ),
  );
  await waitAtMost(SERVER_LIMITS.deletionWaitMs, erasing);
}

export function accountRoutes(
  services: Services,
): Handlers<
  | 'account'
  | 'testPurchase'
  | 'changePassword'
  | 'changeEmail'
  | 'devices'
  | 'signOutDevice'
  | 'deleteAccount'
> {
  const { db, guards, settings, now } = services;

  const replyWith = async (user: UserRow) => ({
    user: await describeUser(db, user, now()),
  });

  async function checkPassword(
    input: CallInput<'deleteAccount' | 'changePassword' | 'changeEmail'>,
  ) {
    const user = await userById(db, input.session.userId);
    const asker = await identify(db, user.email, input);
    const lane = laneOf(asker);
    await guards.spend('password', asker);
    if (!(await passwordMatches(user.passwordHash, input.body.password, lane)))
      throw new Refusal('wrongPassword');
    await guards.refund('password', asker);
    return { ...user, lane };
  }

  /** Acts only if the password that was checked is still the account's. */
  function change<Result>(
    checked: UserRow,
    work: (trx: Db, user: UserRow) => Promise<Result>,
  ) {
    return withUserLocked(services, checked.id, (trx, user) => {
      if (user.passwordHash !== checked.passwordHash)
        throw new Refusal('wrongPassword');
      return work(trx, user);
    });
  }

  return {
    account: async ({ session }) =>
      replyWith(await userById(db, session.userId)),

    async testPurchase({ session }) {
      if (!settings.testPurchases) throw new Refusal('purchasesOff');
      const until = now() + SERVER_LIMITS.testPremiumMs;
      return replyWith(
        await withUserLocked(services, session.userId, (trx, user) =>
          updateUser(trx, user.id, {
            premiumUntil: Math.max(until, user.premiumUntil),
          }),
        ),
      );
    },

    async changePassword(input) {
      refuseCommonPassword('newPassword', input.body.newPassword);
      const checked = await checkPassword(input);
      const passwordHash = await hashPassword(
        input.body.newPassword,
        checked.lane,
      );
      // Reset codes stay good: whoever reads the email outranks whoever knows the password.
      await change(checked, async (trx, { id }) => {
        await updateUser(trx, id, { passwordHash });
        await endTokens(trx, id, now(), token =>
          token('hash', '!=', input.session.hash),
        );
      });
    },

    async changeEmail(input) {
      const { email } = input.body;
      const address = input.address();
      const checked = await checkPassword(input);
      if (email === checked.email) return replyWith(checked);
      await guards.spend('emailChange', { userId: checked.id, address });
      const changed = await change(checked, async (trx, user) => {
        checkEmailChange(settings.signUps, user.email, email);
        await forgetEmail(trx, user.email);
        return updateUser(trx, user.id, { email, emailConfirmedAt: 0 });
      }).catch(error => {
        throw UNIQUE_VIOLATIONS.includes(error.code)
          ? new Refusal('emailInUse')
          : error;
      });
      await noticeEmailChange(services, checked, email, input.language());
      await offerConfirmation(services, changed, address, input.language());
      return replyWith(changed);
    },

    async devices({ session }) {
      const tokens = await db
        .selectFrom('tokens')
        .selectAll()
        .where('userId', '=', session.userId)
        .where('lastUsedAt', '>', now() - SERVER_LIMITS.tokenIdleMs)
        .orderBy('createdAt')
        .execute();
      return {
        devices: tokens.map(
          ({ id, nameJson, createdAt, lastUsedAt, hash }) => ({
            id,
            name: JSON.parse(nameJson) as string,
            createdAt: toStamp(createdAt),
            lastUsedAt: toStamp(lastUsedAt),
            current: hash === session.hash,
          }),
        ),
      };
    },

    async signOutDevice({ params, session: { userId } }) {
      const id = idSchema.safeParse(params.id).data;
      if (!id) throw new Refusal('notDeviceId');
      await db
        .transaction()
        .execute(trx =>
          endTokens(trx, userId, now(), token => token('id', '=', id)),
        );
    },

    async deleteAccount(input) {
      await change(await checkPassword(input), eraseUser);
      await finishDeletion(services, input.session.userId);
    },
  };
}
