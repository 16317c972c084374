import type { Command } from '../types';
import { callServer, refreshUser } from './connection';
import { rememberUser } from './session';

export function confirmEmail(code: string): Command {
  return async dispatch => {
    const { user } = await dispatch(
      callServer('confirmEmail', { body: { code } }),
    );
    await dispatch(rememberUser(user));
  };
}

/** Resolves to whether a mail went out. None does once another device has confirmed the email. */
export function requestEmailCode(): Command<Promise<boolean>> {
  return async dispatch => {
    const { mail } = await dispatch(callServer('requestEmailCode'));
    if (!mail) await dispatch(refreshUser());
    return mail;
  };
}
