import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { shardOf } from '../../core/data/sync/shards';
import { datesBetween, shiftDate } from '../../core/data/time/calendar';
import { weighInSource } from '../../core/data/weighIns/weighInReminders';
import { selectLanguage, selectToday, selectZone } from '../device/selectors';
import { liveIn } from '../records/liveIn';
import { loadWeighIns } from '../records/loading';
import { selectShards } from '../records/selectors';
import { selectSettings } from '../settings/selectors';
import type { Command } from '../types';
import { todaysFormOpened } from './slice';

export const selectWeighInSource = createSelector(
  [selectToday, selectZone, selectSettings, selectShards, selectLanguage],
  (today, zone, settings, shards) => {
    const dates = datesBetween(today, shiftDate(today, 3));
    return weighInSource({
      dates,
      zone,
      settings,
      weighedOn: dates.filter(id =>
        liveIn(shards[shardOf({ type: 'weighIn', id })] ?? [], 'weighIn').some(
          ({ date }) => date === id,
        ),
      ),
      words: {
        title: t('weighIns.reminder.notification.title'),
        body: t('weighIns.reminder.notification.body'),
      },
    });
  },
);

/** The form starts from the last weight and checks against its neighbours, so the log is read first. */
export function openTodaysForm(): Command<Promise<undefined>> {
  return async dispatch => {
    await dispatch(loadWeighIns());
    dispatch(todaysFormOpened());
    return undefined;
  };
}
