import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  earlier: { glyph: 'history', fill: 'grey', tone: 'grey' },
} as const;

type Props = { date: string; meal: DayMeal; onEdit: () => void };

const styles = StyleSheet.create({
  facts: { ...layout.wrap, columnGap: 6, rowGap: 2 },
  time: { fontWeight: '600' },
});

export default function MealListRow({ date, meal, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { timeAt, zone } = useFormats();
  const status = statusOf(meal, useAppSelector(selectNow));
  const today = useAppSelector(selectToday);
  const { id, label, source } = meal;
  const extra = source === 'extra';
  const tomorrow = localDate(Date.parse(meal.time), zone) > today;
  const clock = timeAt(meal.time);
  const time = tomorrow ? t('meals.row.tomorrow', { time: clock }) : clock;
  const facts = [label, time, t(`meals.status.${status}`)];
  if (extra) facts.push(t('meals.row.extra'));
  const mark = (as: 'eaten' | 'skipped' | 'upcoming'): Promise<void> =>
    dispatch(markMeal({ date, mealId: id }, as)).then(hapticSaved);
  const { glyph, fill, tone } = LOOKS[status];
  const controls =
    status === 'eaten' || status === 'skipped' ? (
      <GlyphButton
        name={t(`meals.row.undo.${status}`, { meal: label })}
        glyph="undo"
        color={colors.text.muted}
        onPress={() => mark('upcoming')}
      />
    ) : (
      <>
        <GlyphButton
          name={t('meals.row.skip', { meal: label })}
          glyph="close-circle-outline"
          color={colors.text.muted}
          onPress={() => mark('skipped')}
        />
        <GlyphButton
          name={t('meals.row.markEaten', { meal: label })}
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
      name={t('meals.row.changeTime', { facts: facts.join(', ') })}
      onPress={onEdit}
      controls={controls}
    >
      <View style={styles.facts}>
        <ThemedText variant="label" tone="blue" style={styles.time}>
          {time}
        </ThemedText>
        <Tag label={t(`meals.status.${status}`)} tone={tone} />
        {extra && <Tag label={t('meals.row.extra')} />}
      </View>
    </ListRow>
  );
}
