import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CallName } from '../../core/models/calls';
import type { Fault } from '../../core/models/faults';
import type { Session } from '../../storage/session';
import { accountClosed, accountOpened } from '../events';

type SessionState = {
  /** What is stored. Undefined until it has been read. */
  stored?: Session;
  defaultServer: string;
  /** Whether the account's data is loaded. */
  open: boolean;
  /** Why the app cannot open its storage. */
  problem?: Fault;
  /** The last change to an account that may or may not have been made. */
  inDoubt?: CallName;
};

const initialState: SessionState = { defaultServer: '', open: false };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRead(
      state,
      { payload }: PayloadAction<{ stored: Session; defaultServer: string }>,
    ) {
      Object.assign(state, payload, { problem: undefined });
    },
    doubtChanged(state, { payload }: PayloadAction<CallName | undefined>) {
      state.inDoubt = payload;
    },
    openingFailed(state, { payload }: PayloadAction<Fault>) {
      state.problem = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, state => ({ ...state, open: true }))
      .addCase(accountClosed, state => ({ ...state, open: false })),
});

export const { sessionRead, doubtChanged, openingFailed } =
  sessionSlice.actions;
export default sessionSlice.reducer;
