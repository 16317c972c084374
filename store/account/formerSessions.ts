import { request } from '../../clients/api/request';
import { ServerRefusal } from '../../core/models/errors';
import { keyOf, readSession, serverOf } from '../../storage/session';
import { readTokens, writeTokens, type HeldToken } from '../../storage/token';
import { removeKeptAccount } from './keptAccounts';
import type { Command } from '../types';

/** Resolves to whether the server now knows that the session is over. */
function endSession({
  accountKey,
  token,
}: HeldToken): Command<Promise<boolean>> {
  return async (dispatch, _, { fetch, clock }) => {
    try {
      await request(
        { fetch, clock, server: serverOf(accountKey), token },
        'signOut',
      );
      return true;
    } catch (error) {
      if (!(error instanceof ServerRefusal)) return false;
      if (error.code === 'account_deleted')
        await dispatch(removeKeptAccount(accountKey, { wasDeleted: true }));
      return error.status === 401;
    }
  };
}

/**
 * Tells servers of the sessions that are over on this device, and wipes what it keeps of an account
 * that has since been deleted. So that it can hear of that, an account with entries here keeps its
 * last token. Resolves to whether there is anything to ask again.
 */
export default function endFormerSessions(): Command<Promise<boolean>> {
  return async (dispatch, _, { keyValue, vault }) => {
    const formerTokens = (await readTokens(vault)).filter(held => held.former);
    if (formerTokens.length === 0) return false;
    const ended = new Set<string>();
    await Promise.all(
      formerTokens.map(async held => {
        if (await dispatch(endSession(held))) ended.add(held.token);
      }),
    );
    return keyValue.exclusive(async () => {
      const tokens = await readTokens(vault);
      const lastOf = new Map(tokens.map(held => [held.accountKey, held]));
      const { dormant } = await readSession(keyValue);
      const listening = dormant.map(owner => lastOf.get(keyOf(owner)));
      const kept = tokens.filter(
        held => !ended.has(held.token) || listening.includes(held),
      );
      if (kept.length < tokens.length) await writeTokens(vault, kept);
      return kept.some(held => held.former);
    });
  };
}
