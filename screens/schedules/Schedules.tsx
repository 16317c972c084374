import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { byText } from '../../core/data/lists';
import {
  overlapNotices,
  surplusNotices,
} from '../../core/data/meals/schedules';
import type { Schedule } from '../../core/models/meals';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import {
  selectEmptiedSchedules,
  selectRoutine,
  selectWholeSchedules,
} from '../../store/meals/selectors';
import useAppNavigation from '../useAppNavigation';
import ScheduleRow from './ScheduleRow';

/** Repeating ones by name, then dates in order. A switch never moves a row. */
const listOrder = byText<Schedule>(
  ({ date, name, id }) => `${date ?? ''} ${name.toLowerCase()} ${id}`,
);

export default function Schedules(): ReactNode {
  const navigation = useAppNavigation();
  const { schedules } = useAppSelector(selectRoutine);
  const wholes = useAppSelector(selectWholeSchedules);
  const emptied = useAppSelector(selectEmptiedSchedules);
  const today = useAppSelector(selectToday);
  const newButton = (
    <Button
      glyph="plus"
      label="New schedule"
      onPress={() => navigation.navigate('ScheduleEditor')}
    />
  );
  return (
    <Page refresh={useRefresh()}>
      <Notice
        tone="warning"
        message={[
          ...overlapNotices(schedules, today),
          ...surplusNotices(wholes),
        ].join('\n')}
      />
      {emptied.map(({ schedule: { id, name } }) => (
        <Notice
          key={id}
          tone="warning"
          message={`'${name}' has no meals left after a change on another device, so it does not apply.`}
        >
          <Button
            kind="link"
            label="Edit"
            name={`Edit ${name}`}
            onPress={() => navigation.navigate('ScheduleEditor', { id })}
          />
        </Notice>
      ))}
      {schedules.length === 0 ? (
        <EmptyState
          glyph="calendar-clock"
          title="No schedules yet"
          message="Plan a usual week, one special date, or meals that count from your first."
        >
          {newButton}
        </EmptyState>
      ) : (
        <>
          {newButton}
          <Card flush>
            {[...schedules].sort(listOrder).map(schedule => (
              <ScheduleRow key={schedule.id} schedule={schedule} />
            ))}
          </Card>
          <ThemedText variant="muted">
            Swipe a schedule left to delete it.
          </ThemedText>
        </>
      )}
    </Page>
  );
}
