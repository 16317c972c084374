import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import LeadCard from '../../components/LeadCard';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import useBelowFold from '../../components/useBelowFold';
import useFormats from '../../context/useFormats';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import { selectReadings } from '../../store/weighIns/selectors';
import { layout, radius, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import HistoryNotice from '../sync/HistoryNotice';
import BmiCard from './BmiCard';
import HistoryHeading from './HistoryHeading';
import ReplacedWeighInNotice from './ReplacedWeighInNotice';
import TrendCards from './TrendCards';
import { briefDate } from './weighInWords';

type Props = {
  onAdd: () => void;
  onEdit: (date: string) => void;
  onEditGoal: (latestKg: number) => void;
  onEditHeight: () => void;
};

const useStyles = themedStyles(({ colors }) => ({
  add: {
    ...layout.row,
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));

/** All that stands above the list. */
export default function WeighInListHeader({
  onAdd,
  onEdit,
  onEditGoal,
  onEditHeight,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
  const belowFold = useBelowFold();
  const today = useAppSelector(selectToday);
  const readings = useAppSelector(selectReadings);
  const awaitsHistory = useAppSelector(selectAwaitsHistory);
  // The trend and the chart follow once the figure and the list show a save.
  const settled = useDeferredValue(readings);
  const progress = useMemo(
    () => (
      <TrendCards readings={settled} onEdit={onEdit} onEditGoal={onEditGoal} />
    ),
    [settled, onEdit, onEditGoal],
  );

  const [first, latest] = [readings[0], readings.at(-1)];
  if (!first || !latest) return null;
  const brief = (date: string): string => briefDate(date, today, formats);
  const change =
    first === latest
      ? t('weighIns.lead.first')
      : t('weighIns.lead.since', {
          change: formats.changeBetween(first.weightKg, latest.weightKg),
          date: brief(first.date),
        });
  return (
    <View style={layout.stack}>
      <ReplacedWeighInNotice />
      <LeadCard
        title={
          latest.date === today
            ? t('common.today')
            : t('weighIns.lead.latest', { date: brief(latest.date) })
        }
        figure={formats.weight(latest.weightKg)}
        line={awaitsHistory ? t('weighIns.lead.fetching') : change}
        aside={
          <Tappable
            aria-label={t('weighIns.addName')}
            onPress={onAdd}
            style={styles.add}
          >
            <Glyph name="plus" color={colors.text.blue} size={20} />
            <ThemedText variant="strong" tone="blue">
              {t('weighIns.add')}
            </ThemedText>
          </Tappable>
        }
      />
      <HistoryNotice meanwhile={t('weighIns.lead.meanwhile')} />
      {!awaitsHistory && progress}
      {belowFold && (
        <>
          <BmiCard latestKg={latest.weightKg} onEditHeight={onEditHeight} />
          <HistoryHeading />
        </>
      )}
    </View>
  );
}
