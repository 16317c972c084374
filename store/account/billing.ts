import { connect } from './connection';
import { selectAccountKey } from './selectors';
import { rememberUser } from './session';
import type { Command } from '../types';

/** Buys premium. Resolves to whether the account has it, which is false after a cancel. */
export function purchasePremium(): Command<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    const call = dispatch(connect());
    const buyer = selectAccountKey(getState());
    // A purchase that the server never heard of is delivered, not made twice.
    const { isPremium: owned } = await billing.getStatus(buyer);
    if (!owned && !(await billing.purchase(buyer)).isPremium) return false;
    const { user } = await call('testPurchase');
    await dispatch(rememberUser(user));
    return user.isPremium;
  };
}

/** Asks the server, then the billing, for an earlier purchase. Resolves to whether there is one. */
export function restorePremium(): Command<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    const call = dispatch(connect());
    const buyer = selectAccountKey(getState());
    const account = await call('account');
    await dispatch(rememberUser(account.user));
    if (account.user.isPremium) return true;
    if (!(await billing.restore(buyer)).isPremium) return false;
    const { user } = await call('testPurchase');
    await dispatch(rememberUser(user));
    return user.isPremium;
  };
}
