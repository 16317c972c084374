import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Progress } from '../../storage/progress';
import { accountClosed } from '../events';
import type { Fault } from '../../core/models/faults';

/** Why the last round of syncing did not finish. */
export type SyncTrouble = {
  kind: 'offline' | 'server' | 'storage';
  fault: Fault;
};

type SyncState = {
  progress?: Progress;
  running: boolean;
  trouble?: SyncTrouble;
  /** Counts finished rounds, whether they succeeded or not. */
  rounds: number;
  /** Records received since the account was opened. */
  received: number;
};

const initialState: SyncState = { running: false, rounds: 0, received: 0 };

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    progressSeen(state, { payload }: PayloadAction<Progress>) {
      state.progress = payload;
    },
    roundStarted(state) {
      state.running = true;
    },
    recordsReceived(state, { payload }: PayloadAction<number>) {
      state.received += payload;
    },
    roundEnded(state, { payload }: PayloadAction<SyncTrouble | undefined>) {
      Object.assign(state, {
        running: false,
        trouble: payload,
        rounds: state.rounds + 1,
      });
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const { progressSeen, roundStarted, recordsReceived, roundEnded } =
  syncSlice.actions;
export default syncSlice.reducer;
