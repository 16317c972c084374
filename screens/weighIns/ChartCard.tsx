import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TrendChart from '../../components/charts/TrendChart';
import GlyphButton from '../../components/GlyphButton';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import PeriodStepper from '../../components/water/PeriodStepper';
import useFormats from '../../context/useFormats';
import { dateOfDay } from '../../core/data/time/calendar';
import {
  openingPeriod,
  PERIODS,
  stretchOf,
  WHOLE_LOG,
  type ChartPoint,
  type Period,
} from '../../core/data/weighIns/weightChart';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { space } from '../../styles/theme';
import { briefDate } from './weighInWords';

type Props = { points: ChartPoint[]; onEdit: (date: string) => void };

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.m },
  hidden: { opacity: 0 },
  empty: { minHeight: 160, justifyContent: 'center' },
  message: { textAlign: 'center' },
});

export default function ChartCard({ points, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const goalKg = useAppSelector(state => selectSettings(state).goalWeightKg);
  const [picked, setPicked] = useState<Period>();
  const [back, setBack] = useState(0);
  const [date, setDate] = useState<string>();

  const period = picked ?? openingPeriod(points, today);
  const stretch = useMemo(
    () => stretchOf(points, period, today, back),
    [points, period, today, back],
  );
  const goal = useMemo(
    () => (goalKg ? { kg: goalKg, always: period === WHOLE_LOG } : undefined),
    [goalKg, period],
  );
  const index = date ? stretch.points.findIndex(at => at.date === date) : -1;
  const hidden = index < 0;
  const pick = (next: Period, periodsBack = 0): void => {
    setPicked(next);
    setBack(periodsBack);
    setDate(undefined);
  };
  const dayName = (day: number): string =>
    briefDate(dateOfDay(day), today, formats);
  const count = stretch.points.length;

  return (
    <Card
      title={t('weighIns.chart.title')}
      action={
        // They keep their room while hidden, so that the chart stays under the finger at any text size.
        <View
          key={String(hidden)}
          aria-hidden={hidden}
          style={[styles.actions, hidden && styles.hidden]}
        >
          <GlyphButton
            name={t('weighIns.chart.edit')}
            glyph="pencil-outline"
            disabled={hidden}
            onPress={() => {
              if (date) onEdit(date);
            }}
          />
          <GlyphButton
            name={t('weighIns.chart.hideCursor')}
            glyph="close"
            disabled={hidden}
            onPress={() => setDate(undefined)}
          />
        </View>
      }
    >
      <Segments
        name={t('weighIns.chart.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`weighIns.periods.${value}.label`),
        }))}
        value={period}
        onChange={next => pick(next)}
      />
      {period !== WHOLE_LOG && (
        <PeriodStepper
          plain
          label={t('weight.period.range', {
            from: dayName(stretch.from),
            to: dayName(stretch.to),
          })}
          atStart={stretch.from <= (points[0]?.day ?? Infinity)}
          atEnd={back === 0}
          onStep={way => pick(period, back - way)}
        />
      )}
      {count > 0 ? (
        <TrendChart
          stretch={stretch}
          counted={
            back > 0
              ? t('weight.period.count', { count })
              : t(`weighIns.periods.${period}.count`, { count })
          }
          goal={goal}
          formats={formats}
          chosen={hidden ? undefined : index}
          onChoose={at => setDate(stretch.points[at ?? -1]?.date)}
        />
      ) : (
        <View style={styles.empty}>
          <ThemedText style={styles.message}>
            {back > 0
              ? t('weight.period.empty')
              : t(`weighIns.periods.${period}.empty`)}
          </ThemedText>
          <Button
            kind="link"
            label={t('weighIns.chart.showAll')}
            onPress={() => pick(WHOLE_LOG)}
          />
        </View>
      )}
    </Card>
  );
}
