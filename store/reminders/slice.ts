import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderCaveat } from '../../clients/reminders/reminders';
import { sameContent } from '../../core/data/sync/stampedItem';
import type {
  AppNotification,
  Permission,
  ReminderChannel,
} from '../../core/models/reminders';
import type { Fault } from '../../core/models/faults';
import { accountClosed } from '../events';

/** How the last refill went. */
type Report = {
  permission?: Permission;
  caveat?: ReminderCaveat;
  /** Whether there is anything to remind of. */
  inUse: boolean;
  blocked?: ReminderChannel[];
  /** What is set to arrive, soonest first. */
  coming?: AppNotification[];
  problem?: Fault;
};

/** What came of an action on a reminder. */
type Outcome = { message: string } | { fault: Fault };

type RemindersState = Report & {
  /** The notifications that the page is showing, oldest first. */
  due: AppNotification[];
  outcome?: Outcome;
  /** Whether permission was asked for since the app opened. */
  asked?: boolean;
  /** How many were opened or acted on. Each brings Today back from an earlier day. */
  answers: number;
  /** What the last of them was about. */
  answered?: AppNotification['about']['kind'];
};

const initialState: RemindersState = { inUse: false, due: [], answers: 0 };

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    refilled(state, { payload }: PayloadAction<Partial<Report>>) {
      const [before, report] = [
        original(state),
        { problem: undefined, ...payload },
      ];
      // Most refills change nothing, and then no screen is drawn again.
      if (!sameContent(before, { ...before, ...report }))
        Object.assign(state, report);
    },
    permissionAsked(state) {
      state.asked = true;
    },
    notificationCameDue(state, { payload }: PayloadAction<AppNotification>) {
      // A meal's next reminder takes the place of its last.
      const about = JSON.stringify(payload.about);
      const others = state.due.filter(
        notification => JSON.stringify(notification.about) !== about,
      );
      state.due = [...others, payload];
    },
    notificationDismissed(state, { payload }: PayloadAction<string>) {
      state.due = state.due.filter(({ id }) => id !== payload);
    },
    reminderAnswered(state, { payload }: PayloadAction<AppNotification>) {
      state.answered = payload.about.kind;
      state.answers += 1;
    },
    outcomeChanged(state, { payload }: PayloadAction<Outcome | undefined>) {
      state.outcome = payload;
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const {
  refilled,
  permissionAsked,
  notificationCameDue,
  notificationDismissed,
  reminderAnswered,
  outcomeChanged,
} = remindersSlice.actions;
export default remindersSlice.reducer;
