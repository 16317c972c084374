import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import useBelowFold from '../../components/useBelowFold';
import { byText } from '../../core/data/lists';
import { overlapsAmong, surplusesAmong } from '../../core/data/meals/schedules';
import type { WholeSchedule } from '../../core/data/meals/wholeSchedules';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import {
  selectEmptiedSchedules,
  selectRoutine,
  selectWholeSchedules,
} from '../../store/meals/selectors';
import { layout } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';
import ScheduleRow from './ScheduleRow';
import Starters from './Starters';
import useNewSchedule from './useNewSchedule';
import WeekCard from './WeekCard';

const ROWS_IN_SIGHT = 3;

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });

/** Repeating ones by name, then dates in order. A switch never moves a row. */
const listOrder = byText<WholeSchedule>(
  ({ schedule: { date, name, id } }) =>
    `${date ?? ''} ${name.toLowerCase()} ${id}`,
);

export default function Schedules(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { schedules } = useAppSelector(selectRoutine);
  const wholes = useAppSelector(selectWholeSchedules);
  const emptied = useAppSelector(selectEmptiedSchedules);
  const today = useAppSelector(selectToday);
  const { openHoliday } = useNewSchedule();
  const belowFold = useBelowFold();
  const rows = [...wholes]
    .sort(listOrder)
    .slice(0, belowFold ? undefined : ROWS_IN_SIGHT);
  const newButtons = (
    <View style={layout.tiles}>
      <View style={styles.action}>
        <Button
          glyph="plus"
          label={t('meals.schedules.add')}
          onPress={() => navigation.navigate('ScheduleEditor')}
        />
      </View>
      <View style={styles.action}>
        <Button
          kind="secondary"
          glyph="beach"
          label={t('meals.schedules.addHoliday')}
          onPress={openHoliday}
        />
      </View>
    </View>
  );
  return (
    <Page refresh={useRefresh()}>
      <Notice
        tone="warning"
        message={[
          ...overlapsAmong(schedules, today).map(names =>
            t('meals.schedules.overlap', names),
          ),
          ...surplusesAmong(wholes).map(surplus =>
            t('meals.schedules.surplus', surplus),
          ),
        ].join('\n')}
      />
      {emptied.map(({ schedule: { id, name } }) => (
        <Notice
          key={id}
          tone="warning"
          message={t('meals.schedules.emptied', { name })}
        >
          <Button
            kind="link"
            label={t('meals.schedules.edit')}
            name={t('meals.schedules.editNamed', { name })}
            onPress={() => navigation.navigate('ScheduleEditor', { id })}
          />
        </Notice>
      ))}
      {schedules.length === 0 ? (
        <EmptyState
          glyph="calendar-clock"
          title={t('meals.schedules.none')}
          message={t('meals.schedules.noneHint')}
        >
          <Starters />
          {newButtons}
        </EmptyState>
      ) : (
        <>
          {newButtons}
          <WeekCard schedules={schedules} today={today} />
          <Card flush>
            {rows.map(whole => (
              <ScheduleRow key={whole.schedule.id} {...whole} />
            ))}
          </Card>
          <ThemedText variant="muted">{t('meals.schedules.swipe')}</ThemedText>
          {belowFold && (
            <Card title={t('meals.starters.title')}>
              <Starters />
            </Card>
          )}
        </>
      )}
    </Page>
  );
}
