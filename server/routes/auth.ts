import signUpSettings from '../../core/data/signUpSettings';
import type { SignedIn } from '../../core/models/account';
import { Refusal } from '../../core/models/refusals';
import { refuseCommonPassword } from '../accounts/commonPasswords';
import { forgiveTries, rememberAddress } from '../accounts/guards';
import { hashPassword, passwordMatches } from '../accounts/hashing';
import {
  endResetCodes,
  issueResetCode,
  redeemResetCode,
} from '../accounts/resetCodes';
import { endTokens, issueToken } from '../accounts/tokens';
import {
  addUser,
  describeUser,
  findUser,
  updateUser,
  withUserLocked,
} from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { resetLetter } from '../mail';
import { createWriter } from '../records/writer';
import { checkPut } from './checks';
import type { Handlers, Services } from './handlers';

/** Signing in and resetting do the same work whether or not the email has an account. */
export function authRoutes(
  services: Services,
): Handlers<'signUp' | 'signIn' | 'requestReset' | 'confirmReset' | 'signOut'> {
  const { db, guards, mailer, now } = services;
  const write = createWriter(services, now);

  async function admit(
    trx: Db,
    user: UserRow,
    address: string,
    deviceName?: string,
  ): Promise<SignedIn> {
    await rememberAddress(trx, { email: user.email, address }, now());
    return {
      token: await issueToken(trx, user.id, now(), deviceName),
      user: await describeUser(trx, user, now()),
    };
  }

  return {
    async signUp({ body, address }) {
      const { email, password, timezone, deviceName } = body;
      refuseCommonPassword('password', password);
      await guards.spend('signUp', { email, address: address() });
      const passwordHash = await hashPassword(password);
      const { token, user: made } = await db
        .transaction()
        .execute(async trx => {
          const user = await addUser(
            trx,
            { email, passwordHash, timezone },
            now(),
          );
          return admit(trx, user, address(), deviceName);
        });
      // Stored here and not by the device, which may never be heard from again.
      const settings = signUpSettings(body, made);
      if (!settings) return { token, user: made };
      await write({
        userId: made.id,
        writes: [
          checkPut({ type: 'settings', id: settings.id }, settings, now()),
        ],
      });
      const { weightUnit, volumeUnit } = settings;
      return { token, user: { ...made, weightUnit, volumeUnit } };
    },

    async signIn({ body: { email, password, deviceName }, address }) {
      const asker = { email, address: address() };
      await guards.spend('password', asker);
      const found = await findUser(db, email);
      const right = await passwordMatches(found?.passwordHash, password);
      if (!found || !right) throw new Refusal('wrongCredentials');
      await guards.refund('password', asker);
      return withUserLocked(services, found.id, async (trx, user) => {
        // A reset may have landed while the hash was checked.
        if (user.passwordHash !== found.passwordHash)
          throw new Refusal('wrongCredentials');
        return admit(trx, user, asker.address, deviceName);
      });
    },

    async requestReset({ body: { email }, address }) {
      if (!mailer.enabled) return { mail: false };
      const asker = { email, address: address() };
      await guards.spend('resetMail', asker);
      const code = await issueResetCode(db, asker, now());
      if (await findUser(db, email)) mailer.post(email, resetLetter(code));
      return { mail: true };
    },

    async confirmReset({
      body: { email, code, password, deviceName },
      address,
    }) {
      refuseCommonPassword('password', password);
      const asker = { email, address: address() };
      await guards.spend('resetCode', asker);
      const right = await redeemResetCode(db, asker, code, now());
      const found = right && (await findUser(db, email));
      if (!found) throw new Refusal('wrongCode');
      const passwordHash = await hashPassword(password);
      return withUserLocked(services, found.id, async (trx, user) => {
        if (user.email !== email) throw new Refusal('wrongCode');
        await updateUser(trx, user.id, { passwordHash });
        await endResetCodes(trx, email);
        await endTokens(trx, user.id);
        await forgiveTries(trx, 'password', asker);
        return admit(trx, user, asker.address, deviceName);
      });
    },

    async signOut({ session }) {
      await db.deleteFrom('tokens').where('hash', '=', session.hash).execute();
    },
  };
}
