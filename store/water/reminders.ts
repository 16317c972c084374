import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { mealSource } from '../../core/data/meals/mealReminders';
import type { ReminderSource } from '../../core/data/reminders/source';
import { shardsBetween } from '../../core/data/sync/shards';
import { datesBetween, shiftDate } from '../../core/data/time/calendar';
import { answeredId, answerTo } from '../../core/data/water/drinkIds';
import { placeAnswer, usualServing } from '../../core/data/water/drinkLog';
import { sizesOf } from '../../core/data/water/sizes';
import {
  NO_WATER_REMINDERS,
  remindsOfWater,
  USUAL_DAYS,
  waterSource,
} from '../../core/data/water/waterReminders';
import type { NotificationAnswer } from '../../core/models/reminders';
import { readTime } from '../device/saga';
import { selectToday, selectZone } from '../device/selectors';
import { selectDays, selectRoutine } from '../meals/selectors';
import { liveIn } from '../records/liveIn';
import { selectShards } from '../records/selectors';
import { openStorage } from '../records/storage';
import selectFormats from '../settings/formats';
import { selectSettings } from '../settings/selectors';
import type { Command, RootState } from '../types';
import { changeDrink } from './commands';
import { selectGoals, selectSizeSources } from './selectors';
import servingWords from './servingWords';

const selectLatestDrinks = createSelector(
  [selectShards, selectToday],
  (shards, today) => {
    const from = shiftDate(today, -USUAL_DAYS);
    return shardsBetween('drinkLog', from, today)
      .flatMap(name => liveIn(shards[name] ?? [], 'drinkLog'))
      .filter(({ date }) => date >= from);
  },
);

/** A marked meal counts as unmarked, since its reminders may have just come, and its mark stands for a snooze. */
const selectMealTimes = createSelector(
  [selectDays, selectRoutine],
  (days, routine) => {
    const unmarked = days.map(day => ({
      ...day,
      meals: day.meals.map(meal => ({ ...meal, status: 'upcoming' as const })),
    }));
    return [
      ...mealSource(unmarked, routine, () => '')
        .groups.flat()
        .map(({ at }) => at),
      ...days
        .flatMap(({ meals }) => meals)
        .flatMap(({ markedAt }) => (markedAt ? Date.parse(markedAt) : [])),
    ];
  },
);

const selectPlannedSource = createSelector(
  [
    selectToday,
    selectZone,
    selectSettings,
    selectGoals,
    selectLatestDrinks,
    selectMealTimes,
    selectSizeSources,
    selectFormats,
  ],
  (today, zone, settings, goals, drinks, mealTimes, sizeSources, formats) =>
    waterSource({
      dates: datesBetween(today, shiftDate(today, 3)),
      zone,
      settings,
      goals,
      drinks,
      mealTimes,
      serving: usualServing(drinks, sizesOf(sizeSources('water'))),
      say: serving => ({
        title: t('water.reminders.notification.title'),
        body: t('water.reminders.notification.body', {
          serving: servingWords(serving, formats, t),
        }),
      }),
    }),
);

/** Planning reads the drinks and every meal's reminders, so it waits for the switch. */
export function selectWaterSource(state: RootState): ReminderSource {
  return remindsOfWater(selectSettings(state))
    ? selectPlannedSource(state)
    : NO_WATER_REMINDERS;
}

/** Logs the serving that the reminder names. The same answer again, on any later day too, adds nothing. */
export function answerWaterReminder({
  notification: { id, at, about },
  action,
}: NotificationAnswer): Command<Promise<string | undefined>> {
  return async (dispatch, getState, { clock }) => {
    if (about.kind !== 'water' || action !== 'drink') return undefined;
    const { iconId, volumeMl } = about;
    const placed = placeAnswer(readTime(clock), { date: about.date, at });
    const [from = about.date, to = from] = [about.date, placed.date].sort();
    const shards = await dispatch(openStorage()).read(
      shardsBetween('drinkLog', from, to),
    );
    // A tombstone counts, so that a drink which was deleted or moved stays so.
    const answered = Object.values(shards)
      .flat()
      .some(({ record }) => record.id.startsWith(answerTo(id)));
    if (answered) return undefined;
    await dispatch(
      changeDrink(
        { id: answeredId(id, placed.date), date: placed.date },
        current => (current ? undefined : { iconId, volumeMl, ...placed }),
      ),
    );
    return t('water.add.logged', {
      serving: servingWords(about, selectFormats(getState()), t),
    });
  };
}
