import {
  activeFromOf,
  keepAsItWas,
  wholeAsItWas,
} from '../../core/data/meals/pastSchedules';
import { covers, templatesOf } from '../../core/data/meals/schedules';
import type { WholeSchedule } from '../../core/data/meals/wholeSchedules';
import type { Draft, Edit } from '../../core/data/sync/edits';
import { toStamp } from '../../core/data/sync/stamps';
import { isLive } from '../../core/models/fields';
import { readTime } from '../device/saga';
import { selectRecord } from '../records/selectors';
import { selectSettings } from '../settings/selectors';
import type { Command } from '../types';

/**
 * A change of a schedule with what keeps earlier days as they were, which is saved first, and the
 * moment from which the schedule counts. `after` is undefined for a deletion.
 */
export function withHistory(
  id: string,
  before: WholeSchedule | undefined,
  after: Draft<'schedule'> | undefined,
  edits: Edit[],
): Command<Edit[]> {
  return (_, getState, { clock }) => {
    const { now, zone, today } = readTime(clock);
    const setStart = (activeFrom: string): Edit => ({
      type: 'schedule',
      id,
      change: current => current && { activeFrom },
    });
    if (!before) return [...edits, setStart(toStamp(now))];

    const { schedule } = before;
    const activeFrom = activeFromOf(
      schedule,
      selectSettings(getState()).mealHistoryFrom ?? today,
      zone,
    );
    const thisMorning = selectRecord(getState(), {
      type: 'pastSchedules',
      id: today,
    })
      ?.schedules.filter(isLive)
      .find(part => part.id === id);
    const hasAppliedToday =
      covers(schedule, today) ||
      (thisMorning &&
        (covers(wholeAsItWas(id, thisMorning.was).schedule, today) ||
          thisMorning.was.activeFrom !== activeFrom));
    const startsNow = after && covers(after, today) && !hasAppliedToday;
    // Until now its start was told from its `updatedAt`, which the edit may have moved.
    const keepStart: Edit = {
      type: 'schedule',
      id,
      change: current =>
        current && current.updatedAt !== schedule.updatedAt
          ? { activeFrom }
          : undefined,
    };
    const whole = {
      schedule,
      templates: templatesOf(schedule, before.templates),
    };
    return [
      keepAsItWas(whole, { today, activeFrom, stops: !after?.enabled }),
      ...edits,
      ...(startsNow ? [setStart(toStamp(now))] : []),
      ...(startsNow || schedule.activeFrom ? [] : [keepStart]),
    ];
  };
}
