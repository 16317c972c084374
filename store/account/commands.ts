import { request } from '../../clients/api/request';
import type {
  ChangeEmail,
  ResetConfirm,
  SignIn,
  SignUp,
} from '../../core/models/account';
import { keyOf } from '../../storage/session';
import AccountStorage from '../../storage/accountStorage';
import { readToken } from '../../storage/token';
import { selectAccountKey, selectServer, selectUser } from './selectors';
import { callServer } from './connection';
import {
  changeSession,
  chooseServer,
  enterAccount,
  leaveAccount,
  rememberUser,
} from './session';
import { selectDefaultPreferences } from '../settings/selectors';
import type { Command } from '../types';

function enterBy(
  call: 'signIn' | 'signUp' | 'confirmReset',
  typed: SignIn | SignUp | ResetConfirm,
): Command {
  return async (dispatch, getState, { deviceName }) => {
    // The person can choose another server while this one is answering.
    const server = selectServer(getState());
    const body = { ...typed, deviceName };
    const signedIn = await dispatch(callServer(call, { body }));
    await dispatch(
      enterAccount(signedIn, { isNew: call === 'signUp', server }),
    );
  };
}

export const signIn = (typed: SignIn): Command => enterBy('signIn', typed);

export const resetPassword = (typed: ResetConfirm): Command =>
  enterBy('confirmReset', typed);

export function signUp(typed: SignUp): Command {
  return (dispatch, getState) => {
    const { weightUnit, volumeUnit, timezone } =
      selectDefaultPreferences(getState());
    return dispatch(
      enterBy('signUp', { ...typed, weightUnit, volumeUnit, timezone }),
    );
  };
}

/** Signs out at once, online or not. A token that the server does not hear of expires unused. */
export function signOut(): Command {
  return async (dispatch, getState, { fetch, clock, vault }) => {
    const server = selectServer(getState());
    const token = await readToken(
      vault,
      selectAccountKey(getState()) ?? '',
    ).catch(() => undefined);
    await dispatch(leaveAccount('signedOut'));
    request({ fetch, clock, server, token }, 'signOut').catch(() => undefined);
  };
}

export function changeEmail(body: ChangeEmail): Command {
  return async dispatch => {
    const { user } = await dispatch(callServer('changeEmail', { body }));
    await dispatch(rememberUser(user));
  };
}

/** The device is wiped only once the server has deleted the account. */
export function deleteAccount(
  userId: string | undefined,
  password: string,
): Command {
  return async (dispatch, getState) => {
    // Another tab can change the account while the question or the call is open.
    const stillSignedIn = (): boolean => selectUser(getState())?.id === userId;
    if (!stillSignedIn()) throw new Error('You are signed out.');
    await dispatch(callServer('deleteAccount', { body: { password } }));
    if (stillSignedIn()) await dispatch(leaveAccount('deleted'));
  };
}

/** Keeps an address only if a Meal Reminder server answers there. Resolves to whether one did. */
export function tryServer(server: string): Command<Promise<boolean>> {
  return async (dispatch, _, { fetch, clock }) => {
    const health = await request({ fetch, clock, server }, 'health').catch(
      () => undefined,
    );
    if (health) await dispatch(chooseServer(server));
    return Boolean(health);
  };
}

/** Removes all that signed-out accounts left on this device, which may be their only copy. */
export function forgetDormantAccounts(): Command {
  return (dispatch, _, { keyValue }) =>
    dispatch(
      changeSession(async session => {
        for (const owner of session.dormant)
          await new AccountStorage(keyValue, keyOf(owner)).wipe();
        return { ...session, dormant: [], ended: undefined };
      }),
    );
}

export function readAppVersion(): Command<string> {
  return (_dispatch, _getState, { appVersion }) => appVersion;
}
