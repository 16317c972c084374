import { request, type CallInput } from '../../clients/api/request';
import type { Standing } from '../../core/models/account';
import { CALLS, type CallName, type CallReply } from '../../core/models/calls';
import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import readDeviceSecret from '../../storage/secret';
import { readToken } from '../../storage/token';
import { selectAccountKey, selectServer, selectUser } from './selectors';
import { leaveAccount, rememberUser } from './session';
import { selectLanguage } from '../device/selectors';
import type { Command } from '../types';

export type Connection = <Name extends CallName>(
  name: Name,
  input?: CallInput<Name>,
) => Promise<CallReply<Name>>;

/** Calls made as the account that is signed in now, and never as a later one. */
export function connect(): Command<Connection> {
  return (dispatch, getState, { fetch, clock, vault, keyValue, newId }) => {
    const server = selectServer(getState());
    const accountKey = selectAccountKey(getState()) ?? '';
    // A locked keychain is a reason to try later, never to sign out.
    const currentToken = (): Promise<string | undefined> =>
      readToken(vault, accountKey).catch(() => {
        throw new ServerUnreachable();
      });

    return async (name, input) => {
      // A call works without it, so failing storage does not stop one.
      const deviceSecret = await readDeviceSecret(
        keyValue,
        server,
        newId,
      ).catch(() => undefined);
      const language = selectLanguage(getState());
      const route = { fetch, clock, server, deviceSecret, language };
      if ('open' in CALLS[name]) return request(route, name, input);
      const token = await currentToken();
      try {
        return await request({ ...route, token }, name, input);
      } catch (error) {
        const ended = error instanceof ServerRefusal && error.status === 401;
        // A late answer to an old token says nothing of the session that replaced it.
        if (
          ended &&
          token === (await currentToken()) &&
          accountKey === selectAccountKey(getState())
        ) {
          await dispatch(
            leaveAccount(
              error.code === 'account_deleted' ? 'deleted' : 'expired',
            ),
          );
        }
        throw error;
      }
    };
  };
}

/** One call to the server. A real 401 ends the session. */
export function callServer<Name extends CallName>(
  name: Name,
  input?: CallInput<Name>,
): Command<Promise<CallReply<Name>>> {
  return dispatch => dispatch(connect())(name, input);
}

export function refreshUser(): Command {
  return async dispatch =>
    dispatch(rememberUser((await dispatch(callServer('account'))).user));
}

/**
 * Asks for the user if a sync says that the email or premium changed. What it says is not stored,
 * since a slow reply may be older than a change made here. If the asking fails, the next sync tells again.
 */
export function followStanding(standing: Standing | undefined): Command<void> {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || !standing) return;
    const changed = Object.entries(standing).some(
      ([name, value]) => user[name as keyof Standing] !== value,
    );
    if (changed) dispatch(refreshUser()).catch(() => undefined);
  };
}
