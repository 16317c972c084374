import { request } from '../../clients/api/request';
import type { CallBody } from '../../core/models/calls';
import { faultError } from '../../core/models/faults';
import type {
  ChangeEmail,
  ResetConfirm,
  SignIn,
  SignUp,
} from '../../core/models/account';
import { ServerRefusal } from '../../core/models/errors';
import { selectServer, selectUser } from './selectors';
import { callServer, connect } from './connection';
import despiteLostReply from './lostReplies';
import {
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
  return async (dispatch, getState, { readDeviceName }) => {
    // The person can choose another server while this one is answering.
    const server = selectServer(getState());
    const body = { ...typed, deviceName: readDeviceName() };
    const signedIn = await dispatch(callServer(call, { body }));
    await dispatch(
      enterAccount(signedIn, { isNew: call === 'signUp', server }),
    );
  };
}

export const signIn = (typed: SignIn): Command => enterBy('signIn', typed);

/** A reset or a sign-up has worked if its password signs in. */
function enterWithNewPassword(
  call: 'signUp' | 'confirmReset',
  typed: SignUp | ResetConfirm,
): Command {
  const { email, password } = typed;
  return despiteLostReply(call, enterBy(call, typed), async dispatch => {
    await dispatch(signIn({ email, password }));
    return true;
  });
}

export const resetPassword = (typed: ResetConfirm): Command =>
  enterWithNewPassword('confirmReset', typed);

export function signUp(typed: SignUp): Command {
  return (dispatch, getState) => {
    const { weightUnit, volumeUnit, timezone } =
      selectDefaultPreferences(getState());
    return dispatch(
      enterWithNewPassword('signUp', {
        ...typed,
        weightUnit,
        volumeUnit,
        timezone,
      }),
    );
  };
}

/** Signs out at once, online or not. `endFormerSessions` tells the server. */
export const signOut = (): Command => leaveAccount('signedOut');

export function changePassword(body: CallBody<'changePassword'>): Command {
  return (dispatch, getState, { readDeviceName }) => {
    const call = dispatch(connect());
    const { id, email = '' } = selectUser(getState()) ?? {};
    const signsIn = async (): Promise<boolean> => {
      const signedIn = await call('signIn', {
        body: {
          email,
          password: body.newPassword,
          deviceName: readDeviceName(),
        },
      });
      // The new session takes the old one's place, so that the device is listed once.
      if (signedIn.user.id === selectUser(getState())?.id)
        await dispatch(enterAccount(signedIn));
      return signedIn.user.id === id;
    };
    return dispatch(
      despiteLostReply(
        'changePassword',
        () => call('changePassword', { body }),
        signsIn,
      ),
    );
  };
}

export function changeEmail(body: ChangeEmail): Command {
  return dispatch => {
    const call = dispatch(connect());
    const change = async (): Promise<void> =>
      dispatch(rememberUser((await call('changeEmail', { body })).user));
    const isChanged = async (): Promise<boolean> => {
      const { user } = await call('account');
      await dispatch(rememberUser(user));
      return user.email === body.email;
    };
    return dispatch(despiteLostReply('changeEmail', change, isChanged));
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
    if (!stillSignedIn()) throw faultError('signedOut');
    const call = dispatch(connect());
    const isGone = (): Promise<boolean> =>
      call('account').then(
        () => false,
        error =>
          error instanceof ServerRefusal && error.code === 'account_deleted',
      );
    await dispatch(
      despiteLostReply(
        'deleteAccount',
        () => call('deleteAccount', { body: { password } }),
        isGone,
      ),
    );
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

export function readAppVersion(): Command<string> {
  return (_dispatch, _getState, { appVersion }) => appVersion;
}
