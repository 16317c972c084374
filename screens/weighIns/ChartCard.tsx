import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TrendChart from '../../components/charts/TrendChart';
import GlyphButton from '../../components/GlyphButton';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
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

type Props = { points: ChartPoint[]; onEdit: (date: string) => void };

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.m },
  empty: { minHeight: 160, justifyContent: 'center' },
  message: { textAlign: 'center' },
});

export default function ChartCard({ points, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const goalKg = useAppSelector(state => selectSettings(state).goalWeightKg);
  const [picked, setPicked] = useState<Period>();
  const [date, setDate] = useState<string>();

  const period = picked ?? openingPeriod(points, today);
  const stretch = useMemo(
    () => stretchOf(points, period, today),
    [points, period, today],
  );
  const goal = useMemo(
    () => (goalKg ? { kg: goalKg, always: period === WHOLE_LOG } : undefined),
    [goalKg, period],
  );
  const index = date ? stretch.points.findIndex(at => at.date === date) : -1;
  const pick = (next: Period): void => {
    setPicked(next);
    setDate(undefined);
  };

  return (
    <Card
      title={t('weighIns.chart.title')}
      action={
        date &&
        index >= 0 && (
          <View style={styles.actions}>
            <GlyphButton
              name={t('weighIns.chart.edit')}
              glyph="pencil-outline"
              onPress={() => onEdit(date)}
            />
            <GlyphButton
              name={t('weighIns.chart.hideCursor')}
              glyph="close"
              onPress={() => setDate(undefined)}
            />
          </View>
        )
      }
    >
      <Segments
        name={t('weighIns.chart.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`weighIns.periods.${value}.label`),
        }))}
        value={period}
        onChange={pick}
      />
      {stretch.points.length > 0 ? (
        <TrendChart
          stretch={stretch}
          period={period}
          goal={goal}
          formats={formats}
          chosen={index < 0 ? undefined : index}
          onChoose={at => setDate(stretch.points[at ?? -1]?.date)}
        />
      ) : (
        <View style={styles.empty}>
          <ThemedText style={styles.message}>
            {t(`weighIns.periods.${period}.empty`)}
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
