import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { Series } from '../../core/data/weighIns/weightChart';
import { goalProgress } from '../../core/data/weighIns/weightGoal';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectSettings } from '../../store/settings/selectors';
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
          <ThemedText variant="heading">
            {forecast.kind === 'reached'
              ? t('weighIns.goal.reached')
              : t(`weighIns.goal.remaining.${aim}`, {
                  weight: formats.weight(remainingKg),
                })}
          </ThemedText>
          <ProgressBar
            name={t('weighIns.goal.progress')}
            percent={percent}
            color={colors.fill.green}
          />
          <View style={styles.ends}>
            <ThemedText variant="muted">
              {t('weighIns.goal.from', { weight: formats.weight(startKg) })}
            </ThemedText>
            <ThemedText variant="muted">
              {t('weighIns.goal.to', { weight: formats.weight(kg) })}
            </ThemedText>
          </View>
          <ThemedText>
            {forecast.kind === 'dated'
              ? t('weighIns.goal.dated', {
                  date: formats.longDate(forecast.date),
                })
              : t(`weighIns.goal.undated.${forecast.kind}`)}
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
        title={t('weighIns.goal.set')}
        name={t('weighIns.goal.set')}
        onPress={edit}
      />
    </Card>
  );
}
