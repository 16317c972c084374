import { isFlagged } from '../../core/models/entries';
import AccountStorage from '../../storage/accountStorage';
import {
  keyOf,
  readSession,
  removeDamagedSessions,
  type Owner,
} from '../../storage/session';
import { changeSession } from './session';
import type { Command } from '../types';

/** A signed-out account that has entries on this device. */
export type KeptAccount = Owner & {
  accountKey: string;
  /** Changes that never reached the server, versions that lost to another device's, and a feedback draft. */
  unsent: number;
};

export function listKeptAccounts(): Command<Promise<KeptAccount[]>> {
  return (_dispatch, _getState, { keyValue }) =>
    keyValue.exclusive(async () => {
      const kept: KeptAccount[] = [];
      for (const owner of (await readSession(keyValue)).dormant) {
        const accountKey = keyOf(owner);
        const storage = new AccountStorage(keyValue, accountKey);
        const shards = await storage.read(await storage.flaggedNames());
        const unsent = Object.values(shards).flat().filter(isFlagged).length;
        const drafts = (await storage.feedbackDraft()) ? 1 : 0;
        kept.push({ ...owner, accountKey, unsent: unsent + drafts });
      }
      return kept;
    });
}

/** Removes all that a signed-out account left on this device, which may be the only copy. */
export function removeKeptAccount(
  accountKey: string,
  { wasDeleted = false } = {},
): Command {
  return (dispatch, _, { keyValue }) =>
    dispatch(
      changeSession(async session => {
        const { account, dormant, ended } = session;
        const owner = dormant.find(one => keyOf(one) === accountKey);
        if (!owner) return session;
        await new AccountStorage(keyValue, accountKey).wipe();
        if (wasDeleted) await removeDamagedSessions(keyValue);
        const rest = {
          ...session,
          dormant: dormant.filter(one => one !== owner),
        };
        const namesAnother =
          ended?.reason === 'expired' && ended.email !== owner.email;
        if (account || namesAnother) return rest;
        return {
          ...rest,
          ended: wasDeleted ? { reason: 'deleted' } : undefined,
        };
      }),
    );
}
