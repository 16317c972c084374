import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';
import {
  stillStanding,
  type ReminderInputs,
  type Say,
} from '../../core/data/reminders/notifications';
import { selectAccountKey } from '../account/selectors';
import { selectDays, selectRoutine } from '../meals/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';
import durationWords from '../meals/durationWords';

const say: Say = (phrase, minutes = 0) =>
  t(`reminders.phrases.${phrase}`, { duration: durationWords(minutes, t) });

export const selectReminderInputs = createSelector(
  [
    selectDays,
    selectRoutine,
    (state: RootState) => selectSettings(state).reminderSound,
    (state: RootState) => selectAccountKey(state) ?? '',
  ],
  (days, routine, sound, owner): ReminderInputs => ({
    days,
    routine,
    sound,
    owner,
    say,
  }),
);

/** The newest reminder that the page has to show. It goes once its meal is dealt with, in any tab. */
export const selectDueNotification = createSelector(
  [(state: RootState) => state.reminders.due, selectReminderInputs],
  (due, inputs) =>
    due.length > 0 ? stillStanding(due, inputs).at(-1) : undefined,
);
