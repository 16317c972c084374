import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { shownChange } from '../../core/data/units/units';
import { forecastOf } from '../../core/data/weighIns/goalForecast';
import type { Series } from '../../core/data/weighIns/weightChart';
import { goalProgress } from '../../core/data/weighIns/weightGoal';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectWeightGoal } from '../../store/weighIns/goal';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';

type Props = { series: Series; onEdit: (latestKg: number) => void };

const styles = StyleSheet.create({
  body: { gap: space.s },
  ends: { ...layout.wrap, justifyContent: 'space-between' },
});

export default function GoalCard({ series, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const goal = useAppSelector(state => selectWeightGoal(state, series.points));
  const latest = series.points.at(-1);
  if (!latest) return null;
  const edit = (): void => onEdit(latest.weightKg);
  const progress = goal && goalProgress(series.points, goal);

  if (!goal || !progress)
    return (
      <Card flush>
        <ListRow
          chevron
          glyph="flag-checkered"
          color={colors.fill.green}
          title={t('weighIns.goal.set')}
          name={t('weighIns.goal.set')}
          onPress={edit}
        />
      </Card>
    );

  const { aim, start, remainingKg, share, reachedOn } = progress;
  const held = remainingKg === 0;
  const shownGapKg = shownChange(
    latest.trendKg,
    goal.goalKg,
    formats.weightUnit,
  );

  const outlook = (): string => {
    if (held) return t('weighIns.goal.held');
    const forecast = forecastOf(series, goal.goalKg, today);
    if (forecast.kind !== 'dated')
      return t(`weighIns.goal.undated.${forecast.kind}`);
    const pace = formats.weightChange(forecast.weeklyRateKg);
    const first = formats.month(forecast.earliest);
    const last = formats.month(forecast.latest);
    if (first === last)
      return t('weighIns.goal.inMonth', { pace, month: first });
    return t('weighIns.goal.inRange', { pace, first, last });
  };

  return (
    <Card
      title={t('weighIns.goal.title')}
      action={
        <Button
          kind="link"
          label={t('weighIns.goal.edit')}
          name={t('weighIns.goal.editName')}
          onPress={edit}
        />
      }
    >
      <View style={styles.body}>
        <View>
          <ThemedText variant="heading">
            {held
              ? t('weighIns.goal.reached')
              : t(`weighIns.goal.remaining.${aim}`, {
                  weight: formats.weight(Math.abs(shownGapKg)),
                })}
          </ThemedText>
          <ThemedText variant="muted">
            {t('weighIns.goal.basis', {
              weight: formats.weight(latest.trendKg),
            })}
          </ThemedText>
        </View>
        <ProgressBar
          name={t('weighIns.goal.progress')}
          percent={Math.floor(share * 100 + 1e-9)}
          color={colors.fill.green}
        />
        <View style={styles.ends}>
          <ThemedText variant="muted">
            {t('weighIns.goal.from', { weight: formats.weight(start.trendKg) })}
          </ThemedText>
          <ThemedText variant="muted">
            {t('weighIns.goal.to', { weight: formats.weight(goal.goalKg) })}
          </ThemedText>
        </View>
        {reachedOn !== undefined && !held && (
          <ThemedText>
            {t('weighIns.goal.reachedBefore', {
              month: formats.month(reachedOn),
            })}
          </ThemedText>
        )}
        <ThemedText>{outlook()}</ThemedText>
      </View>
    </Card>
  );
}
