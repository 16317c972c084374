import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { mealSource, type Say } from '../../core/data/meals/mealReminders';
import { MISSED_AFTER_MS } from '../../core/data/meals/pastSchedules';
import { localDate } from '../../core/data/time/calendar';
import type { NotificationAnswer } from '../../core/models/reminders';
import { readTime } from '../device/saga';
import selectFormats from '../settings/formats';
import { selectSettings } from '../settings/selectors';
import type { Command, RootState } from '../types';
import { markMeal, snoozeMeal, startDay } from './commands';
import { selectDays, selectRoutine } from './selectors';

/** Each change to a meal plans several days anew, nearly all in the same words. */
const selectSay = createSelector(
  [selectFormats, ({ device }: RootState) => device.language],
  (formats): Say =>
    weakMapMemoize<Say>((phrase, mealMs) =>
      t(`reminders.phrases.${phrase}`, {
        time: mealMs === undefined ? '' : formats.timeAt(mealMs),
      }),
    ),
);

export const selectMealSource = createSelector(
  [selectDays, selectRoutine, selectSay],
  mealSource,
);

export function answerMealReminder({
  notification: { id, about, at, title },
  action,
}: NotificationAnswer): Command<Promise<string | undefined>> {
  return async (dispatch, getState, { clock }) => {
    if (about.kind === 'start') {
      // A prompt answered just after midnight starts its own day, and a forgotten one starts today.
      const fresh = clock.now() - at < MISSED_AFTER_MS;
      await dispatch(startDay(fresh ? about.date : undefined));
      return t('reminders.dayStarted');
    }
    if (about.kind !== 'meal' || !action) return undefined;
    // Next morning, a person would take it for today's meal of the same name.
    const { now, zone, today } = readTime(clock);
    const holds = selectMealSource(getState())
      .groups.flat()
      .some(
        planned =>
          planned.id === id && planned.at === at && planned.staleAt > now,
      );
    if (localDate(at, zone) < today && !holds) return t('reminders.outOfDate');
    if (action === 'snooze') {
      await dispatch(snoozeMeal(about));
      const minutes = selectSettings(getState()).snoozeMinutes;
      return t('reminders.snoozed', { meal: title, minutes });
    }
    const status = action === 'eaten' ? 'eaten' : 'skipped';
    await dispatch(markMeal(about, status));
    return t(`meals.marked.${status}`, { meal: title });
  };
}
