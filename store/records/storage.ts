import SignedInStorage from '../../storage/signedInStorage';
import { shardsSeen } from './slice';
import { selectAccountKey } from '../account/selectors';
import { progressSeen } from '../sync/slice';
import { summaryOfShard } from '../water/slice';
import type { Command } from '../types';
import { faultError } from '../../core/models/faults';

/** The signed-in account's storage. Whatever it reads or writes shows in the store. */
export function openStorage(): Command<SignedInStorage> {
  return (dispatch, getState, { keyValue }) => {
    const accountKey = selectAccountKey(getState());
    if (!accountKey) throw faultError('signedOut');
    const stillOpen = (): boolean =>
      selectAccountKey(getState()) === accountKey;
    return new SignedInStorage(
      keyValue,
      accountKey,
      {
        shards: shards => stillOpen() && dispatch(shardsSeen(shards)),
        progress: progress => stillOpen() && dispatch(progressSeen(progress)),
      },
      summaryOfShard,
    );
  };
}
