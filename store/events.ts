import { createAction } from '@reduxjs/toolkit';

export const foregrounded = createAction('app/foregrounded');
export const reconnected = createAction('app/reconnected');

/** The signed-in account's data is loaded, at launch or after signing in. */
export const accountOpened = createAction('app/accountOpened');

/** The account is no longer the one in use. Slices that hold its data go back to their start. */
export const accountClosed = createAction('app/accountClosed');

/** Something was queued, or the person asked for a sync. */
export const syncRequested = createAction('app/syncRequested');
