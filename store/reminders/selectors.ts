import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';
import {
  stillStanding,
  type ReminderInputs,
} from '../../core/data/reminders/notifications';
import type { AppNotification } from '../../core/models/reminders';
import { selectAccountKey } from '../account/selectors';
import { selectNow, selectZone } from '../device/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';
import SUBJECTS from './sources';

export function selectReminderInputs(state: RootState): ReminderInputs {
  const { reminderSound, remindersPausedUntil } = selectSettings(state);
  return {
    sources: SUBJECTS.map(({ select }) => select(state)),
    zone: selectZone(state),
    sound: reminderSound,
    owner: selectAccountKey(state) ?? '',
    pausedUntilMs: remindersPausedUntil ? Date.parse(remindersPausedUntil) : 0,
    refillWords: {
      title: t('reminders.phrases.refillTitle'),
      body: t('reminders.phrases.refillBody'),
    },
  };
}

/** The newest reminder that the page has to show. It goes once it is stale or dealt with, in any tab. */
export function selectDueNotification(
  state: RootState,
): AppNotification | undefined {
  const { due } = state.reminders;
  return due.length > 0
    ? stillStanding(due, selectReminderInputs(state), selectNow(state)).at(-1)
    : undefined;
}

const NEXT_FEW = 5;

/** The next few reminders, and when those that are set run out. No end means that none follow them. */
export const selectReminderOutlook = createSelector(
  [(state: RootState) => state.reminders.coming],
  (coming = []): { next: AppNotification[]; runsOutAt?: number } => ({
    next: coming
      .filter(({ about }) => about.kind !== 'refill')
      .slice(0, NEXT_FEW),
    runsOutAt: coming.find(({ about }) => about.kind === 'refill')?.at,
  }),
);
