import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PeriodStepper from '../../components/water/PeriodStepper';
import { dayWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import { shiftDate } from '../../core/data/time/calendar';
import { layout, space } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';

type Props = { date: string; today: string; onShow: (date: string) => void };

const styles = StyleSheet.create({
  bar: { ...layout.wrap, justifyContent: 'flex-end', marginVertical: -space.s },
  stepper: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});

/** The ways to look back: a day at a time, or by week and month. */
export default function DayBar({ date, today, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.stepper}>
        <PeriodStepper
          plain
          label={
            date === today
              ? formats.weekdayAndDay(date)
              : dayWords(date, today, formats, t)
          }
          step="day"
          atEnd={date === today}
          onStep={days => onShow(shiftDate(date, days))}
        />
      </View>
      <Button
        kind="link"
        label={t('meals.earlier.progress')}
        onPress={() => navigation.navigate('Progress')}
      />
    </View>
  );
}
