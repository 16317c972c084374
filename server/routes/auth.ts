import signUpSettings from '../../core/data/signUpSettings';
import {
  LONG_RESET_CODE_DIGITS,
  type SignedIn,
  type SignUp,
} from '../../core/models/account';
import { Refusal } from '../../core/models/refusals';
import { identify, laneOf, type Asker } from '../accounts/askers';
import { refuseCommonPassword } from '../accounts/commonPasswords';
import { forgetDevices, rememberDevice } from '../accounts/familiarDevices';
import { hashPassword, passwordMatches } from '../accounts/hashing';
import {
  endResetCodes,
  issueResetCodes,
  issueSpareCode,
  tryLongCode,
  tryShortCode,
  type ResetCodes,
} from '../accounts/resetCodes';
import { checkSignUp } from '../accounts/signUps';
import { endTokens } from '../accounts/endedTokens';
import { issueToken } from '../accounts/tokens';
import {
  addUser,
  describeUser,
  findUser,
  updateUser,
  withUserLocked,
} from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { resetLetter } from '../letters';
import { createWriter } from '../records/writer';
import { finishDeletion } from './account';
import { checkPut } from './checks';
import {
  accountAfterReset,
  offerConfirmation,
  resetMustAsk,
} from './emailConfirmation';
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
    { deviceSecret }: Asker,
    deviceName?: string,
  ): Promise<SignedIn> {
    if (deviceSecret) await rememberDevice(trx, user.id, deviceSecret, now());
    return {
      token: await issueToken(trx, user.id, now(), deviceName),
      user: await describeUser(trx, user, now()),
    };
  }

  /** Past the day's mails, it keeps one good code in the mailbox, whoever asks and however often. */
  async function codesToMail(asker: Asker): Promise<ResetCodes | undefined> {
    if (await guards.allows('resetMail', asker))
      return issueResetCodes(db, asker, now());
    if (await guards.allows('spareMail', asker))
      return issueSpareCode(db, asker.email, now());
    return undefined;
  }

  async function tryCode(
    asker: Asker,
    code: string,
  ): Promise<string | undefined> {
    if (code.length === LONG_RESET_CODE_DIGITS)
      return tryLongCode(db, asker.email, code, now());
    await guards.spend('resetCode', asker);
    return tryShortCode(db, asker, code, now());
  }

  /** They are stored here and not by the device, which may never be heard from again. */
  async function withStartingUnits(
    { token, user }: SignedIn,
    body: SignUp,
  ): Promise<SignedIn> {
    const settings = signUpSettings(body, user);
    if (!settings) return { token, user };
    await write({
      userId: user.id,
      writes: [
        checkPut({ type: 'settings', id: settings.id }, settings, now()),
      ],
    });
    const { weightUnit, volumeUnit } = settings;
    return { token, user: { ...user, weightUnit, volumeUnit } };
  }

  return {
    async signUp({ body, address, deviceSecret, language }) {
      const { email, password, timezone, deviceName } = body;
      refuseCommonPassword('password', password);
      const asker = { email, address: address(), deviceSecret };
      await guards.spend('signUp', asker);
      checkSignUp(services.settings.signUps, email);
      const passwordHash = await hashPassword(password, laneOf(asker));
      const signedIn = await db.transaction().execute(async trx => {
        const user = await addUser(
          trx,
          { email, passwordHash, timezone },
          now(),
        );
        return admit(trx, user, asker, deviceName);
      });
      await offerConfirmation(services, signedIn.user, address(), language());
      return withStartingUnits(signedIn, body);
    },

    async signIn({ body: { email, password, deviceName }, ...caller }) {
      const asker = await identify(db, email, caller);
      await guards.spend('password', asker);
      const found = await findUser(db, email);
      const right = await passwordMatches(
        found?.passwordHash,
        password,
        laneOf(asker),
      );
      if (!found || !right) throw new Refusal('wrongCredentials');
      await guards.refund('password', asker);
      return withUserLocked(services, found.id, async (trx, user) => {
        // A reset may have landed while the hash was checked.
        if (user.passwordHash !== found.passwordHash)
          throw new Refusal('wrongCredentials');
        return admit(trx, user, asker, deviceName);
      });
    },

    async requestReset({ body: { email }, ...caller }) {
      if (!mailer.enabled) return { mail: false };
      const asker = await identify(db, email, caller);
      await guards.spend('resetRequest', asker);
      const codes = await codesToMail(asker);
      if (codes && (await findUser(db, email)))
        mailer.post(email, resetLetter(caller.language(), codes));
      return { mail: true };
    },

    async confirmReset({ body, ...caller }) {
      const { email, code, password, deviceName } = body;
      refuseCommonPassword('password', password);
      const asker = await identify(db, email, caller);
      const found = await findUser(db, email);
      const codeHash = await tryCode(asker, code);
      if (!found || !codeHash) throw new Refusal('wrongCode');
      if (resetMustAsk(services, asker, found, body))
        throw new Refusal('emailUnconfirmed');
      // The code has shown who is asking, so these hashes do not wait among strangers.
      const lane = laneOf({ ...asker, familiar: true });
      // This comes last, so that a wrong guess at the old password uses the code up.
      if (await passwordMatches(found.passwordHash, password, lane))
        throw new Refusal('samePassword');
      const passwordHash = await hashPassword(password, lane);
      await guards.forgive('password', asker);
      await guards.forgive('spareMail', asker);
      const signedIn = await withUserLocked(
        services,
        found.id,
        async (trx, user) => {
          // Another reset, or a change of email, may have ended the code meanwhile.
          const ended = await endResetCodes(trx, email);
          if (user.email !== email || !ended.includes(codeHash))
            throw new Refusal('wrongCode');
          const reset = await updateUser(trx, user.id, { passwordHash });
          await endTokens(trx, user.id, now());
          // The devices that the account knows may be a squatter's.
          if (!asker.familiar) await forgetDevices(trx, user.id);
          const entered = await accountAfterReset(services, trx, reset, body);
          return admit(trx, entered, asker, deviceName);
        },
      );
      if (signedIn.user.id === found.id) return signedIn;
      await finishDeletion(services, found.id);
      return withStartingUnits(signedIn, body);
    },

    async signOut({ session: { userId, hash } }) {
      await db
        .transaction()
        .execute(trx =>
          endTokens(trx, userId, now(), token => token('hash', '=', hash)),
        );
    },
  };
}
