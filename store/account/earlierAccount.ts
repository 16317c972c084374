import { baseOf } from '../../core/data/sync/edits';
import { newerFlag } from '../../core/data/sync/readable';
import { resend } from '../../core/data/sync/reconcile';
import { addressOf } from '../../core/data/sync/shards';
import { mergeRecords } from '../../core/data/sync/merge';
import type { Entry } from '../../core/models/entries';
import { keyOf, readSession, type Owner } from '../../storage/session';
import AccountStorage from '../../storage/accountStorage';
import { syncRequested } from '../events';
import { openStorage } from '../records/storage';
import { queueUnknown } from '../sync/unknownTypes';
import { removeKeptAccount } from './keptAccounts';
import type { Command } from '../types';

export type EarlierAccount = Owner;

/**
 * Entries on this device from an account with the same email that a restore of the server dropped,
 * because it was newer than the backup.
 */
export function findEarlierAccount(): Command<Promise<Owner | undefined>> {
  return (_, getState, { keyValue }) =>
    keyValue.exclusive(async () => {
      const { account, dormant } = await readSession(keyValue);
      const current = getState().sync.progress?.generation;
      const namesakes = dormant.filter(
        ({ server, email }) =>
          server === account?.server && email === account.user.email,
      );
      for (const owner of namesakes) {
        const { generation } = await new AccountStorage(
          keyValue,
          keyOf(owner),
        ).progress();
        if (current && generation !== current) return owner;
      }
      return undefined;
    });
}

export const forgetEarlierAccount = (owner: Owner): Command =>
  removeKeptAccount(keyOf(owner));

function adopt(entry: Entry | undefined, earlier: Entry): Entry {
  if (!entry || entry.type === 'feedback' || earlier.type === 'feedback')
    return resend(earlier);
  const record = mergeRecords(entry.type, entry.record, earlier.record);
  if (record === entry.record) return entry;
  return {
    ...earlier,
    record,
    unsent: { base: baseOf(entry) },
    ...newerFlag(entry.type, record),
  };
}

/** Queues the earlier account's entries for this one. The old copy goes only once all are saved. */
export function uploadEarlierAccount(owner: Owner): Command {
  return async (dispatch, _, { keyValue }) => {
    const storage = dispatch(openStorage());
    const accountStorage = new AccountStorage(keyValue, keyOf(owner));
    for (const name of await keyValue.exclusive(() =>
      accountStorage.shardNames(),
    )) {
      const entries =
        (await keyValue.exclusive(() => accountStorage.read([name])))[name] ??
        [];
      await storage.update(
        entries.map(earlier => ({
          address: addressOf(earlier),
          apply: (entry?: Entry) => adopt(entry, earlier),
        })),
      );
    }
    const { unknown } = accountStorage;
    for (const name of await keyValue.exclusive(() => unknown.shardNames()))
      await queueUnknown(
        storage,
        await keyValue.exclusive(() => unknown.read(name)),
      );
    await dispatch(forgetEarlierAccount(owner));
    dispatch(syncRequested());
  };
}
