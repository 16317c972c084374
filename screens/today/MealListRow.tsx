import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useFormats from '../../context/useFormats';
import { statusOf } from '../../core/data/meals/days';
import { localDate } from '../../core/data/time/calendar';
import type { DayMeal } from '../../core/models/meals';
import { selectNow, selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markMeal } from '../../store/meals/commands';
import { layout } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import ThemedText from '../../components/ThemedText';
import { hapticSaved } from '../../utils/haptics';

const LOOKS = {
  upcoming: { glyph: 'silverware-fork-knife', fill: 'blue', tone: 'blue' },
  eaten: { glyph: 'check', fill: 'green', tone: 'green' },
  skipped: { glyph: 'debug-step-over', fill: 'grey', tone: 'grey' },
  missed: { glyph: 'clock-outline', fill: 'grey', tone: 'orange' },
} as const;

type Props = { date: string; meal: DayMeal; onEdit: () => void };

const styles = StyleSheet.create({
  facts: { ...layout.wrap, columnGap: 6, rowGap: 2 },
  time: { fontWeight: '600' },
});

export default function MealListRow({ date, meal, onEdit }: Props): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { timeAt, zone } = useFormats();
  const status = statusOf(meal, useAppSelector(selectNow));
  const today = useAppSelector(selectToday);
  const { id, label, source } = meal;
  const extra = source === 'extra';
  const tomorrow = localDate(Date.parse(meal.time), zone) > today;
  const time = `${timeAt(meal.time)}${tomorrow ? ' tomorrow' : ''}`;
  const mark = (as: 'eaten' | 'skipped' | 'upcoming'): Promise<void> =>
    dispatch(markMeal({ date, mealId: id }, as)).then(hapticSaved);
  const { glyph, fill, tone } = LOOKS[status];
  const controls =
    status === 'eaten' || status === 'skipped' ? (
      <GlyphButton
        name={`Undo ${label} ${status}`}
        glyph="undo"
        color={colors.text.muted}
        onPress={() => mark('upcoming')}
      />
    ) : (
      <>
        <GlyphButton
          name={`Skip ${label}`}
          glyph="close-circle-outline"
          color={colors.text.muted}
          onPress={() => mark('skipped')}
        />
        <GlyphButton
          name={`Mark ${label} eaten`}
          glyph="check-circle-outline"
          color={colors.text.green}
          onPress={() => mark('eaten')}
        />
      </>
    );
  return (
    <ListRow
      title={label}
      glyph={glyph}
      color={colors.fill[fill]}
      name={`${label}, ${time}, ${status}${extra ? ', extra' : ''}. Change time`}
      onPress={onEdit}
      controls={controls}
    >
      <View style={styles.facts}>
        <ThemedText variant="label" tone="blue" style={styles.time}>
          {time}
        </ThemedText>
        <Tag label={status} tone={tone} />
        {extra && <Tag label="extra" />}
      </View>
    </ListRow>
  );
}
