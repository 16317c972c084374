import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import useFormats from '../../context/useFormats';
import { useAppSelector, useRefresh } from '../../store/hooks';
import {
  selectDaysReachingIn,
  selectThisDay,
} from '../../store/meals/selectors';
import { selectWaterEnabled } from '../../store/water/selectors';
import TodayRing from '../water/TodayRing';
import TodayWeight from '../weighIns/TodayWeight';
import AddMealSheet from './AddMealSheet';
import DayMealsCard from './DayMealsCard';
import DayTimeSheet, { type DayTime } from './DayTimeSheet';
import ReminderBanner from '../reminders/ReminderBanner';
import ReminderCaveat from '../reminders/ReminderCaveat';
import TodayLead from './TodayLead';

export default function Today(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const day = useAppSelector(selectThisDay);
  const otherDays = useAppSelector(selectDaysReachingIn);
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const [adding, setAdding] = useState(false);
  // Held here, so that its form outlasts the card that midnight or a sync takes away.
  const [editing, setEditing] = useState<DayTime>();
  return (
    <Page refresh={useRefresh()}>
      <ReminderBanner />
      <TodayLead day={day} otherDays={otherDays} />
      {otherDays.map(other => (
        <DayMealsCard
          key={other.date}
          day={other}
          title={t('meals.day.from', {
            day: formats.weekdayAndDay(other.date),
          })}
          onEdit={setEditing}
        />
      ))}
      <DayMealsCard
        key={day.date}
        day={day}
        title={day.schedule?.name ?? t('meals.day.title')}
        onEdit={setEditing}
        action={
          <Button
            kind="link"
            glyph="plus"
            label={t('meals.day.add')}
            onPress={() => setAdding(true)}
          />
        }
      />
      {waterEnabled && <TodayRing />}
      <TodayWeight />
      <ReminderCaveat />
      {adding && <AddMealSheet onClose={() => setAdding(false)} />}
      {editing && (
        <DayTimeSheet opened={editing} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
