import { connect } from './connection';
import { rememberUser } from './session';
import type { Command } from '../types';

/** Buys premium. Resolves to whether the account has it, which is false after a cancel. */
export function purchasePremium(): Command<Promise<boolean>> {
  return async (dispatch, _, { billing }) => {
    const call = dispatch(connect());
    // A purchase that the server never heard of is delivered, not made twice.
    const { isPremium: owned } = await billing.getStatus();
    if (!owned && !(await billing.purchase()).isPremium) return false;
    const { user } = await call('testPurchase');
    await dispatch(rememberUser(user));
    return user.isPremium;
  };
}

/** Asks the server, then the billing, for an earlier purchase. Resolves to whether there is one. */
export function restorePremium(): Command<Promise<boolean>> {
  return async (dispatch, _, { billing }) => {
    const call = dispatch(connect());
    const account = await call('account');
    await dispatch(rememberUser(account.user));
    if (account.user.isPremium) return true;
    if (!(await billing.restore()).isPremium) return false;
    const { user } = await call('testPurchase');
    await dispatch(rememberUser(user));
    return user.isPremium;
  };
}
