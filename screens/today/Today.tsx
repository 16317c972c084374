import { useState, type ReactNode } from 'react';
import Page from '../../components/Page';
import { isLongOver } from '../../core/data/meals/days';
import { selectNow } from '../../store/device/selectors';
import { useAppSelector, useRefresh } from '../../store/hooks';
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
import DayBar from './DayBar';
import DayMealsCard from './DayMealsCard';
import DaySheet, { type OpenSheet } from './DaySheet';
import EarlierDay from './EarlierDay';
import TodayLead from './TodayLead';
import useShownDate from './useShownDate';

export default function Today(): ReactNode {
  const day = useAppSelector(selectThisDay);
  const otherDays = useAppSelector(selectDaysReachingIn);
  const now = useAppSelector(selectNow);
  // Last night's meals stand above today's only while they matter.
  const days = [
    ...otherDays.filter(other => !isLongOver(other, now)),
    day,
    ...otherDays.filter(other => isLongOver(other, now)),
  ];
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const [date, show] = useShownDate();
  // Held here, so that a form outlasts the card that midnight or a sync takes away.
  const [sheet, setSheet] = useState<OpenSheet>();
  return (
    <Page refresh={useRefresh()}>
      <DayBar date={date} today={day.date} onShow={show} />
      {date < day.date ? (
        <EarlierDay date={date} onOpen={setSheet} onBack={() => show()} />
      ) : (
        <>
          <ReminderBanner />
          <PausedNotice />
          <TodayLead day={day} otherDays={otherDays} />
          {days.map(shown => (
            <DayMealsCard
              key={shown.date}
              reachingIn={shown !== day}
              day={shown}
              onOpen={setSheet}
            />
          ))}
          {waterEnabled && <TodayRing />}
          <TodayWeight />
          <ReminderCaveat untilRead />
        </>
      )}
      {sheet && <DaySheet opened={sheet} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}
