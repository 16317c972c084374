import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { Series } from '../../core/data/weighIns/weightChart';
import {
  goalProgress,
  type Forecast,
} from '../../core/data/weighIns/weightGoal';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';

type Props = { series: Series; onEdit: (latestKg: number) => void };

const UNDATED: Record<Exclude<Forecast['kind'], 'dated'>, string> = {
  reached: 'Keep it as a line to stay near, or set a new one.',
  early: 'An estimated date shows after a week of weigh-ins.',
  stale: 'An estimated date shows after your next weigh-ins.',
  flat: 'Your trend is holding steady, so there is no date for now.',
  away: 'A date shows when your trend moves toward the goal.',
  far: 'At this pace it is too far ahead to name a date.',
};

const styles = StyleSheet.create({
  body: { gap: space.s },
  ends: { ...layout.wrap, justifyContent: 'space-between' },
});

export default function GoalCard({ series, onEdit }: Props): ReactNode {
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const { goalWeightKg: goalKg, goalStartKg } = useAppSelector(selectSettings);
  const [first, latest] = [series.points[0], series.points.at(-1)];
  if (!first || !latest) return null;
  const edit = (): void => onEdit(latest.weightKg);

  const renderProgress = (kg: number): ReactNode => {
    const startKg = goalStartKg ?? first.weightKg;
    const { aim, remainingKg, share, forecast } = goalProgress({
      goalKg: kg,
      startKg,
      latest,
      trendKg: latest.trendKg,
      weeklyRateKg: series.weeklyRateKg,
      today,
      unit: formats.weightUnit,
    });
    const percent = Math.floor(share * 100 + 1e-9);
    return (
      <Card
        title="Goal"
        action={
          <Button kind="link" label="Edit" name="Edit goal" onPress={edit} />
        }
      >
        <View style={styles.body}>
          <ThemedText variant="heading">
            {forecast.kind === 'reached'
              ? 'You reached your goal'
              : `${formats.weight(remainingKg)} to ${aim}`}
          </ThemedText>
          <ProgressBar
            name="Progress toward the goal"
            percent={percent}
            color={colors.fill.green}
          />
          <View style={styles.ends}>
            <ThemedText variant="muted">
              From {formats.weight(startKg)}
            </ThemedText>
            <ThemedText variant="muted">To {formats.weight(kg)}</ThemedText>
          </View>
          <ThemedText>
            {forecast.kind === 'dated'
              ? `At this pace, around ${formats.longDate(forecast.date)}.`
              : UNDATED[forecast.kind]}
          </ThemedText>
        </View>
      </Card>
    );
  };

  if (goalKg) return renderProgress(goalKg);
  return (
    <Card flush>
      <ListRow
        chevron
        glyph="flag-checkered"
        color={colors.fill.green}
        title="Set a goal weight"
        name="Set a goal weight"
        onPress={edit}
      />
    </Card>
  );
}
