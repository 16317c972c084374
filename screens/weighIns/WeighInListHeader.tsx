import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import LeadCard from '../../components/LeadCard';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import { selectReadings } from '../../store/weighIns/selectors';
import { layout, radius, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import HistoryNotice from '../sync/HistoryNotice';
import HistoryHeading from './HistoryHeading';
import ReplacedWeighInNotice from './ReplacedWeighInNotice';
import TrendCards from './TrendCards';
import { briefDate } from './weighInWords';

type Props = {
  onAdd: () => void;
  onEdit: (date: string) => void;
  onEditGoal: (latestKg: number) => void;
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
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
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
      ? 'Your first weigh-in'
      : `${formats.weightChange(latest.weightKg - first.weightKg)} since ${brief(first.date)}`;
  return (
    <View style={layout.stack}>
      <ReplacedWeighInNotice />
      <LeadCard
        title={
          latest.date === today ? 'Today' : `Latest, ${brief(latest.date)}`
        }
        figure={formats.weight(latest.weightKg)}
        line={awaitsHistory ? 'Fetching earlier weigh-ins…' : change}
        aside={
          <Tappable
            aria-label="Add weigh-in"
            onPress={onAdd}
            style={styles.add}
          >
            <Glyph name="plus" color={colors.text.blue} size={20} />
            <ThemedText variant="strong" tone="blue">
              Weigh-in
            </ThemedText>
          </Tappable>
        }
      />
      <HistoryNotice meanwhile="The list has gaps for now, and the trend, chart and goal will follow." />
      {!awaitsHistory && progress}
      <HistoryHeading />
    </View>
  );
}
