import { memo, type ReactNode } from 'react';
import { isLongOver } from '../../core/data/meals/days';
import { selectNow } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectDaysReachingIn,
  selectThisDay,
} from '../../store/meals/selectors';
import { selectWaterEnabled } from '../../store/water/selectors';
import PausedNotice from '../reminders/PausedNotice';
import ReminderBanner from '../reminders/ReminderBanner';
import ReminderCaveat from '../reminders/ReminderCaveat';
import TodayRing from '../water/TodayRing';
import TodayWeight from '../weighIns/TodayWeight';
import DayMealsCard from './DayMealsCard';
import type { OpenSheet } from './DaySheet';
import TodayLead from './TodayLead';

type Props = { onOpen: (sheet: OpenSheet) => void };

function Meals({ onOpen }: Props): ReactNode {
  const day = useAppSelector(selectThisDay);
  const otherDays = useAppSelector(selectDaysReachingIn);
  const now = useAppSelector(selectNow);
  // Last night's meals stand above today's only while they matter.
  const days = [
    ...otherDays.filter(other => !isLongOver(other, now)),
    day,
    ...otherDays.filter(other => isLongOver(other, now)),
  ];
  return (
    <>
      <TodayLead day={day} otherDays={otherDays} />
      {days.map(shown => (
        <DayMealsCard
          key={shown.date}
          reachingIn={shown !== day}
          day={shown}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}

/** Each part reads the store itself, so that a change draws only its own. */
function ThisDay({ onOpen }: Props): ReactNode {
  const waterEnabled = useAppSelector(selectWaterEnabled);
  return (
    <>
      <ReminderBanner />
      <PausedNotice />
      <Meals onOpen={onOpen} />
      {waterEnabled && <TodayRing />}
      <TodayWeight />
      <ReminderCaveat untilRead />
    </>
  );
}

export default memo(ThisDay);
