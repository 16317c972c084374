import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { tallyOf } from '../../core/data/meals/outcomes';
import type { DayOutcomes } from '../../core/data/progress/mealFigures';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import OutcomeMark from './OutcomeMark';
import { tallyWords } from './progressWords';

type Props = {
  date: string;
  /** Undefined for a day to come, which cannot be opened. */
  meals: DayOutcomes['meals'] | undefined;
  isToday: boolean;
  /** A week has room for larger marks, one under another. */
  tall: boolean;
  onOpen: (date: string) => void;
};

const MARK = { small: 10, large: 18 };

const useStyles = themedStyles(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.s,
  },
  today: { backgroundColor: colors.tint.blue },
  column: { gap: space.xs },
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: 3 * MARK.small + 2,
  },
}));

export default function CalendarDay({
  date,
  meals,
  isToday,
  tall,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const dayOfMonth = Number(date.slice(8));
  if (!meals)
    return (
      <View aria-hidden style={styles.day}>
        <ThemedText variant="muted">{dayOfMonth}</ThemedText>
      </View>
    );
  return (
    <Tappable
      aria-label={`${formats.weekdayAndDay(date)}: ${tallyWords(tallyOf(meals), t)}`}
      style={[styles.day, isToday && styles.today]}
      onPress={() => onOpen(date)}
    >
      <ThemedText variant="label" tone={isToday ? 'blue' : 'primary'}>
        {dayOfMonth}
      </ThemedText>
      <View style={tall ? styles.column : styles.rows}>
        {meals.map(({ outcome, meal }, at) => (
          <OutcomeMark
            key={meal?.id ?? at}
            outcome={outcome}
            size={tall ? MARK.large : MARK.small}
          />
        ))}
      </View>
    </Tappable>
  );
}
