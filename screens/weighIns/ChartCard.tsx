import { useMemo, useState, type ReactNode } from 'react';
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
  type ChartPoint,
  type Period,
} from '../../core/data/weighIns/weightChart';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { space } from '../../styles/theme';

type Props = { points: ChartPoint[]; onEdit: (date: string) => void };

const OPTIONS = PERIODS.map(value => ({ value, label: value }));

const DURING: Record<Period, string> = {
  '1M': 'in the last month',
  '3M': 'in the last 3 months',
  '1Y': 'in the last year',
  All: 'in all',
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.m },
  empty: { minHeight: 160, justifyContent: 'center' },
  message: { textAlign: 'center' },
});

export default function ChartCard({ points, onEdit }: Props): ReactNode {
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
    () => (goalKg ? { kg: goalKg, always: period === 'All' } : undefined),
    [goalKg, period],
  );
  const index = date ? stretch.points.findIndex(at => at.date === date) : -1;
  const pick = (next: Period): void => {
    setPicked(next);
    setDate(undefined);
  };

  return (
    <Card
      title="Progress"
      action={
        date &&
        index >= 0 && (
          <View style={styles.actions}>
            <GlyphButton
              name="Edit this weigh-in"
              glyph="pencil-outline"
              onPress={() => onEdit(date)}
            />
            <GlyphButton
              name="Hide the cursor"
              glyph="close"
              onPress={() => setDate(undefined)}
            />
          </View>
        )
      }
    >
      <Segments
        name="Period"
        options={OPTIONS}
        value={period}
        onChange={pick}
      />
      {stretch.points.length > 0 ? (
        <TrendChart
          stretch={stretch}
          during={DURING[period]}
          goal={goal}
          formats={formats}
          chosen={index < 0 ? undefined : index}
          onChoose={at => setDate(stretch.points[at ?? -1]?.date)}
        />
      ) : (
        <View style={styles.empty}>
          <ThemedText style={styles.message}>
            No weigh-ins {DURING[period]}.
          </ThemedText>
          <Button kind="link" label="Show all" onPress={() => pick('All')} />
        </View>
      )}
    </Card>
  );
}
