import type { SignedIn, User } from '../../core/models/account';
import { faultOf } from '../../core/models/faults';
import { checkFormat } from '../../storage/format';
import {
  accountKeyOf,
  keyOf,
  ownerOf,
  readSession,
  removeDamagedSessions,
  writeSession,
  type Session,
} from '../../storage/session';
import AccountStorage from '../../storage/accountStorage';
import { retireToken, saveToken } from '../../storage/token';
import { applyDeviceChoices } from '../device/commands';
import { accountClosed, accountOpened } from '../events';
import { openStorage } from '../records/storage';
import { loadCurrentDays } from '../records/loading';
import { fileKnownTypes } from '../sync/unknownTypes';
import { selectAccountKey, selectServer } from './selectors';
import { openingFailed, sessionRead } from './slice';
import type { Command } from '../types';

/** Runs `change` on the stored session under the storage lock, and makes the store follow. */
export function changeSession(
  change: (session: Session) => Session | Promise<Session>,
): Command {
  return async (dispatch, getState, { keyValue, vault, defaultServer }) => {
    await keyValue.exclusive(async () => {
      await checkFormat(keyValue);
      const before = await readSession(keyValue);
      const stored = await change(before);
      if (stored !== before) await writeSession(keyValue, stored);
      // The token is retired last, since it is what finishes a deletion that was cut off. One that
      // a keychain kept back, or kept through a reinstall, is retired at the next launch.
      const wasDeleted = stored.ended?.reason === 'deleted';
      if (!stored.account)
        await retireToken(vault, { wasDeleted }).catch(() => undefined);
      const openKey = selectAccountKey(getState());
      if (openKey && openKey !== accountKeyOf(stored))
        dispatch(accountClosed());
      dispatch(sessionRead({ stored, defaultServer }));
    });
    const accountKey = selectAccountKey(getState());
    if (!accountKey || getState().session.open) return;
    try {
      const storage = dispatch(openStorage());
      // On a full device they wait for the next launch.
      await fileKnownTypes(storage).catch(() => undefined);
      await Promise.all([
        dispatch(loadCurrentDays()),
        storage.readFlagged(),
        storage.progress(),
      ]);
      if (
        selectAccountKey(getState()) === accountKey &&
        !getState().session.open
      )
        dispatch(accountOpened());
    } catch (error) {
      if (selectAccountKey(getState()) === accountKey)
        dispatch(openingFailed(faultOf(error)));
    }
  };
}

/** Opens whatever session is stored: at launch, and when another tab has changed it. */
export function openSession(): Command {
  return dispatch =>
    dispatch(applyDeviceChoices())
      .then(() => dispatch(changeSession(same => same)))
      .catch((error: unknown) => {
        dispatch(openingFailed(faultOf(error)));
      });
}

/** Starts a session from the server's answer. A new account has nothing to wait for in a first sync. */
export function enterAccount(
  { token, user }: SignedIn,
  { isNew = false, server }: { isNew?: boolean; server?: string } = {},
): Command {
  return (dispatch, getState, { keyValue, vault }) => {
    const account = { server: server ?? selectServer(getState()), user };
    const accountKey = keyOf(ownerOf(account));
    return dispatch(
      changeSession(async ({ chosenServer, dormant, account: previous }) => {
        await saveToken(vault, accountKey, token);
        const accountStorage = new AccountStorage(keyValue, accountKey);
        if (isNew)
          await accountStorage.saveProgress({
            ...(await accountStorage.progress()),
            firstSyncDone: true,
          });
        const others = [...dormant, ...(previous ? [ownerOf(previous)] : [])];
        return {
          account,
          chosenServer,
          dormant: others.filter(owner => keyOf(owner) !== accountKey),
        };
      }),
    );
  };
}

/** Stores what the server now says of the signed-in user. */
export function rememberUser(user: User): Command {
  return changeSession(session => {
    const { account } = session;
    const changed =
      account?.user.id === user.id &&
      JSON.stringify(account.user) !== JSON.stringify(user);
    return changed ? { ...session, account: { ...account, user } } : session;
  });
}

export function chooseServer(address: string | undefined): Command {
  return changeSession(session => ({ ...session, chosenServer: address }));
}

/**
 * Ends the session on this device. An expired one keeps all its data, signing out keeps only what
 * the cloud lacks, and a deleted account keeps nothing.
 */
export function leaveAccount(
  reason: 'expired' | 'signedOut' | 'deleted',
): Command {
  return async (dispatch, getState, { keyValue }) => {
    const accountKey = selectAccountKey(getState());
    await dispatch(
      changeSession(async session => {
        const { account, chosenServer, dormant } = session;
        if (!account || !accountKey || accountKeyOf(session) !== accountKey)
          return session;
        const accountStorage = new AccountStorage(keyValue, accountKey);
        const keep =
          reason === 'expired' ||
          (reason === 'signedOut' && (await accountStorage.keepOnlyFlagged()));
        if (!keep) await accountStorage.wipe();
        if (reason === 'deleted') await removeDamagedSessions(keyValue);
        const ended = {
          expired: { reason: 'expired', email: account.user.email },
          deleted: { reason: 'deleted' },
          signedOut: undefined,
        } as const;
        return {
          chosenServer,
          ended: ended[reason],
          dormant: keep ? [...dormant, ownerOf(account)] : dormant,
        };
      }),
    );
  };
}
