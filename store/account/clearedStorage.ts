import { shiftDate } from '../../core/data/time/calendar';
import AccountStorage from '../../storage/accountStorage';
import { checkFormat } from '../../storage/format';
import { SESSION_KEY } from '../../storage/keys';
import { NO_PROGRESS, withoutCursor } from '../../storage/progress';
import { writeSession } from '../../storage/session';
import type { Vault } from '../../storage/token';
import { syncRequested } from '../events';
import type { Services } from '../services';
import { progressSeen } from '../sync/slice';
import type { Command } from '../types';
import { selectAccountKey } from './selectors';
import { changeSession } from './session';
import { sessionRead } from './slice';

/** Remembers the token, which a browser clears with everything else. */
function remembering(vault: Vault): Vault {
  let held: string | null = null;
  return {
    async read() {
      held = (await vault.read()) ?? held;
      return held;
    },
    async write(value) {
      await vault.write(value);
      held = value;
    },
    remove() {
      held = null;
      return vault.remove();
    },
  };
}

/** Signing out and deleting both leave a session value behind, so only clearing leaves none. */
function saveAgainIfCleared(): Command {
  return async (dispatch, getState, { keyValue, vault, defaultServer }) => {
    const { device, session, records, sync } = getState();
    const accountKey = selectAccountKey(getState());
    if (!accountKey || (await keyValue.read([SESSION_KEY]))[0]) return;

    const accountStorage = new AccountStorage(keyValue, accountKey);
    const progress = {
      ...withoutCursor(sync.progress ?? NO_PROGRESS),
      // Figures that need the history say so until it is back.
      recentFrom: shiftDate(device.today, -1),
    };
    const stored = { ...session.stored, dormant: [], wasCleared: true };
    await checkFormat(keyValue);
    await accountStorage.write(records.shards);
    await accountStorage.saveProgress(progress);
    const token = await vault.read();
    if (token) await vault.write(token);
    // The session goes last, so that a failure above is met again at the next use.
    await writeSession(keyValue, stored);
    dispatch(sessionRead({ stored, defaultServer }));
    dispatch(progressSeen(progress));
    dispatch(syncRequested());
  };
}

/** Services under which each turn at the storage lock first puts back what a browser has cleared. */
export function outlastingClearing(
  services: Services,
  dispatch: (command: Command) => Promise<void>,
): Services {
  const { keyValue, vault } = services;
  return {
    ...services,
    vault: remembering(vault),
    keyValue: {
      ...keyValue,
      exclusive: work =>
        keyValue.exclusive(async () => {
          await dispatch(saveAgainIfCleared());
          return work();
        }),
    },
  };
}

export function dismissClearedNotice(): Command {
  return changeSession(session => ({ ...session, wasCleared: undefined }));
}
