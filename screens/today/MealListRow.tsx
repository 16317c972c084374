import equal from 'fast-deep-equal';
import { memo, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { statusOf, type ShownMeal } from '../../core/data/meals/days';
import { localDate } from '../../core/data/time/calendar';
import { selectNow, selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markMeal } from '../../store/meals/commands';
import { selectDay } from '../../store/meals/selectors';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import GlyphButton from '../../components/GlyphButton';
import GlyphCircle from '../../components/icons/GlyphCircle';
import Tappable from '../../components/Tappable';
import Tag from '../../components/Tag';
import ThemedText from '../../components/ThemedText';
import { hapticSaved } from '../../utils/haptics';
import type { OpenSheet } from './DaySheet';

const LOOKS = {
  upcoming: { glyph: 'silverware-fork-knife', fill: 'blue', tone: 'blue' },
  eaten: { glyph: 'check', fill: 'green', tone: 'green' },
  skipped: { glyph: 'debug-step-over', fill: 'grey', tone: 'grey' },
  missed: { glyph: 'clock-outline', fill: 'grey', tone: 'orange' },
  earlier: { glyph: 'history', fill: 'grey', tone: 'grey' },
} as const;

type Props = {
  date: string;
  meal: ShownMeal;
  onOpen: (sheet: OpenSheet) => void;
};

// Tighter than a ListRow, so that six meals leave room for water.
const useStyles = themedStyles(({ surfaces }) => ({
  row: { ...surfaces.hairline, ...layout.row, gap: 0, paddingRight: space.s },
  main: {
    ...layout.row,
    flex: 1,
    paddingLeft: space.l,
    paddingVertical: space.xs,
  },
  facts: { ...layout.wrap, columnGap: 6, rowGap: 2 },
  time: { fontWeight: '600' },
}));

function MealListRow({ date, meal, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const hintId = useId();
  const offerUndo = useUndoToast();
  const dispatch = useAppDispatch();
  const { timeAt, zone } = useFormats();
  const status = statusOf(meal, useAppSelector(selectNow));
  const today = useAppSelector(selectToday);
  const { id, label, source, note } = meal;
  const extra = source === 'extra';
  const tomorrow = localDate(Date.parse(meal.time), zone) > today;
  const clock = timeAt(meal.time);
  const time = tomorrow ? t('meals.row.tomorrow', { time: clock }) : clock;
  const facts = [label, time, t(`meals.status.${status}`)];
  if (extra) facts.push(t('meals.row.extra'));
  const marked = status === 'eaten' || status === 'skipped';
  const markedAt = marked && meal.markedAt && timeAt(meal.markedAt);
  const details = [markedAt && t('meals.mark.at', { time: markedAt }), note];
  const hint = details.filter(Boolean).join('. ');
  const unmark = async (): Promise<void> => {
    const receipts = await dispatch(markMeal({ date, mealId: id }, 'upcoming'));
    hapticSaved();
    // Only its mark kept a meal whose schedule no longer has it.
    const { meals } = dispatch((_, getState) => selectDay(getState(), date));
    if (!meals.some(other => other.id === id))
      offerUndo(t('meals.mark.gone', { meal: label }), receipts);
  };
  const mark = (as: 'eaten' | 'skipped'): Promise<void> =>
    dispatch(markMeal({ date, mealId: id }, as)).then(hapticSaved);
  const { glyph, fill, tone } = LOOKS[status];
  const controls = marked ? (
    <GlyphButton
      name={t(`meals.row.undo.${status}`, { meal: label })}
      glyph="undo"
      color={colors.text.muted}
      onPress={unmark}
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
    <View style={styles.row}>
      <Tappable
        aria-label={t('meals.row.changeTime', { facts: facts.join(', ') })}
        accessibilityHint={hint}
        aria-describedby={hint ? hintId : undefined}
        onPress={() => onOpen({ kind: 'meal', date, meal })}
        style={styles.main}
      >
        <GlyphCircle name={glyph} color={colors.fill[fill]} />
        <View id={hintId} style={layout.fill}>
          <ThemedText variant="name">{label}</ThemedText>
          <View style={styles.facts}>
            <ThemedText variant="label" tone="blue" style={styles.time}>
              {time}
            </ThemedText>
            <Tag
              label={
                markedAt
                  ? t(`meals.mark.tag.${status}`, { time: markedAt })
                  : t(`meals.status.${status}`)
              }
              tone={tone}
            />
            {extra && <Tag label={t('meals.row.extra')} />}
          </View>
          {Boolean(note) && <ThemedText variant="muted">{note}</ThemedText>}
        </View>
      </Tappable>
      {controls}
    </View>
  );
}

// A change to one meal works out all of its day anew.
export default memo(MealListRow, equal);
