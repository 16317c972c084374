import {
  mealFiguresOf,
  type MealFigures,
} from '../../core/data/progress/mealFigures';
import { writeMealsCsv } from '../../core/data/progress/mealsCsv';
import { shardsBetween } from '../../core/data/sync/shards';
import type {
  DateRange,
  RangeSummary,
} from '../../core/data/water/waterHistory';
import type { ChartPoint } from '../../core/data/weighIns/weightChart';
import { faultError } from '../../core/models/faults';
import { readTime } from '../device/saga';
import { selectZone } from '../device/selectors';
import { loadMealDays } from '../meals/loading';
import { loadShards, loadWeighIns } from '../records/loading';
import { selectAwaitsDay, selectAwaitsHistory } from '../sync/selectors';
import type { Command } from '../types';
import selectRangeSummary from '../water/rangeSummary';
import { selectWaterEnabled } from '../water/selectors';
import { selectReadings, seriesFor } from '../weighIns/selectors';

export type Report = {
  range: DateRange;
  meals: MealFigures;
  /** Left out while water tracking is off. */
  drinks?: RangeSummary;
  /** The whole log, on which the trend rests. */
  weights: ChartPoint[];
};

function readMeals({ from, to }: DateRange): Command<Promise<MealFigures>> {
  return async (dispatch, getState, { clock }) => {
    // A day whose marks have not arrived would read as missed.
    if (selectAwaitsDay(getState(), from)) throw faultError('daysOnTheirWay');
    const days = await dispatch(loadMealDays(from, to));
    const { today, now } = readTime(clock);
    return mealFiguresOf(days, today, now);
  };
}

export function exportMeals(range: DateRange): Command {
  return async (dispatch, getState, { files }) => {
    const { days } = await dispatch(readMeals(range));
    await files.share({
      name: `meals-${range.from}-${range.to}.csv`,
      type: 'text/csv',
      text: writeMealsCsv(days, selectZone(getState())),
    });
  };
}

/** Gathers the days' entries, has `layOut` turn them into HTML, and hands that on as pages. */
export function printReport(
  range: DateRange,
  layOut: (report: Report) => string,
  region: string | undefined,
): Command {
  return async (dispatch, getState, { printer }) => {
    if (selectAwaitsHistory(getState())) throw faultError('daysOnTheirWay');
    const [meals] = await Promise.all([
      dispatch(readMeals(range)),
      dispatch(loadShards(shardsBetween('drinkLog', range.from, range.to))),
      dispatch(loadWeighIns()),
    ]);
    const state = getState();
    const html = layOut({
      range,
      meals,
      drinks: selectWaterEnabled(state)
        ? selectRangeSummary(state, range)
        : undefined,
      weights: seriesFor(selectReadings(state)).points,
    });
    await printer.print({
      name: `report-${range.from}-${range.to}.pdf`,
      html,
      region,
    });
  };
}
