import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import LeadCard from '../../components/LeadCard';
import PillButton from '../../components/water/PillButton';
import MovingRing from '../../components/water/MovingRing';
import PeriodStepper from '../../components/water/PeriodStepper';
import TotalOfGoal from './TotalOfGoal';
import { dayWords, standingWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import { shiftDate } from '../../core/data/time/calendar';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectProgressOn } from '../../store/water/selectors';
import { showWaterDay } from '../../store/water/commands';
import { layout, space } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';
import PaceLine from './PaceLine';
import WaterGoalSheet from './WaterGoalSheet';

type Props = { date: string };

/** The margins, the padding and the words. */
const BESIDE_RING = 244;

const styles = StyleSheet.create({
  pills: { ...layout.wrap, rowGap: 0, columnGap: 6, marginTop: space.xs },
});

/** One day's total against its goal. */
export default function WaterDayCard({ date }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const day = useAppSelector(state => selectProgressOn(state, date));
  const { width } = useWindowDimensions();
  const ringSize = Math.min(Math.max(width - BESIDE_RING, 72), 116);
  const [settingGoal, setSettingGoal] = useState(false);
  return (
    <LeadCard
      stepper={
        <PeriodStepper
          label={dayWords(date, today, formats, t)}
          step="day"
          atEnd={date === today}
          onStep={days => dispatch(showWaterDay(shiftDate(date, days)))}
        />
      }
      ring={<MovingRing percent={day.percent} size={ringSize} tone="onBlue" />}
      figure={<TotalOfGoal onBlue day={day} />}
      line={standingWords(day, today, formats, t)}
    >
      {date === today && <PaceLine day={day} />}
      <View style={styles.pills}>
        <PillButton
          label={t('water.history.title')}
          glyph="chart-bar"
          onPress={() => navigation.navigate('WaterHistory')}
        />
        {date === today ? (
          <PillButton
            label={t('water.goal.label')}
            name={t('water.goal.change')}
            glyph="flag-variant"
            onPress={() => setSettingGoal(true)}
          />
        ) : (
          <PillButton
            label={t('common.today')}
            name={t('water.day.backToToday')}
            glyph="calendar-today"
            onPress={() => dispatch(showWaterDay())}
          />
        )}
      </View>
      {settingGoal && <WaterGoalSheet onClose={() => setSettingGoal(false)} />}
    </LeadCard>
  );
}
