import equal from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toggle from '../../components/forms/Toggle';
import ListRow from '../../components/ListRow';
import SwipeToDelete from '../../components/meals/SwipeToDelete';
import Tag from '../../components/Tag';
import ThemedText from '../../components/ThemedText';
import { showFailure } from '../../components/toast';
import useFormats from '../../context/useFormats';
import { hasPassed, templatesOf } from '../../core/data/meals/schedules';
import type { WholeSchedule } from '../../core/data/meals/wholeSchedules';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { switchSchedule } from '../../store/meals/scheduleCommands';
import { selectToday } from '../../store/device/selectors';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import usePaywall from '../settings/usePaywall';
import useAppNavigation from '../useAppNavigation';
import { daysOf, timesOf } from './scheduleWords';
import useDeleteSchedule from './useDeleteSchedule';

const LOOKS = {
  weekly: { glyph: 'calendar-week', fill: 'blue' },
  date: { glyph: 'calendar-star', fill: 'orange' },
  hourly: { glyph: 'timer-outline', fill: 'purple' },
} as const;

function ScheduleRow({ schedule, templates }: WholeSchedule): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const askAndDelete = useDeleteSchedule();
  const formats = useFormats();
  const days = daysOf(schedule, formats, t);
  const times = timesOf(templatesOf(schedule, templates), formats, t);
  const passed = hasPassed(schedule, useAppSelector(selectToday));
  const { id, name, type, enabled } = schedule;
  const { glyph, fill } = LOOKS[type];
  const label = t(`meals.types.${type}.label`);

  const turn = async (on: boolean): Promise<void> => {
    const result = await dispatch(switchSchedule(id, on));
    if (result === 'needsPremium')
      openPaywall(() => {
        turn(on).catch(showFailure);
      });
  };
  const renderRow = (swiping: boolean): ReactNode => (
    <ListRow
      title={name}
      detail={days}
      glyph={glyph}
      color={colors.fill[enabled && !passed ? fill : 'grey']}
      name={t('meals.schedules.row', { name, type: label, days, times })}
      onPress={() => !swiping && navigation.navigate('ScheduleEditor', { id })}
      controls={
        <Toggle
          name={name}
          value={enabled}
          onChange={on => !swiping && turn(on)}
        />
      }
    >
      <ThemedText variant="muted">{times}</ThemedText>
      <View style={layout.wrap}>
        <Tag label={label} tone="blue" />
        {passed && <Tag label={t('meals.schedules.passed')} />}
      </View>
    </ListRow>
  );
  return (
    <SwipeToDelete
      onSwiped={() => askAndDelete(schedule)}
      renderRow={renderRow}
    />
  );
}

// A change to one schedule works out the meals of all anew.
export default memo(ScheduleRow, equal);
