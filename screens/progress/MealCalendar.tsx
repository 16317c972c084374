import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { inSlices } from '../../core/data/lists';
import type { MealFigures } from '../../core/data/progress/mealFigures';
import { datesBetween, weekdayOf } from '../../core/data/time/calendar';
import {
  rangeAround,
  type DateRange,
} from '../../core/data/water/waterHistory';
import { layout, space, TOUCH_TARGET } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import CalendarDay from './CalendarDay';
import OutcomeMark from './OutcomeMark';
import { outcomesToList } from './progressWords';

type Props = {
  range: DateRange;
  today: string;
  /** Undefined while the days are read. The calendar keeps its size meanwhile. */
  figures: MealFigures | undefined;
  onOpen: (date: string) => void;
};

const useStyles = themedStyles(({ surfaces }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: space.xs },
  legend: {
    ...layout.wrap,
    ...surfaces.hairline,
    columnGap: space.l,
    marginTop: space.s,
    padding: space.l,
  },
  key: { ...layout.row, gap: space.xs, maxWidth: '100%' },
  count: { flexShrink: 1 },
}));

export default function MealCalendar({
  range: { from, to },
  today,
  figures,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const weekOf = (date: string): DateRange =>
    rangeAround(date, 'week', formats.locale.firstWeekday);
  const weeks = inSlices(datesBetween(weekOf(from).from, weekOf(to).to), 7);
  // On the narrowest phones, seven thumb-sized days need some of the page's margin.
  const spare = useWindowDimensions().width - 2 * space.l - 7 * TOUCH_TARGET;

  return (
    <View style={{ marginHorizontal: Math.min(0, spare / 2) }}>
      <Card flush title={t('progress.meals')}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(date => (
            <ThemedText key={date} variant="small" style={styles.weekday}>
              {formats.weekdayLetter(weekdayOf(date))}
            </ThemedText>
          ))}
        </View>
        <View role="group" aria-label={t('progress.calendar')}>
          {weeks.map(dates => (
            <View key={dates[0]} style={styles.week}>
              {dates.map(date =>
                date < from || date > to ? (
                  <View key={date} style={layout.fill} />
                ) : (
                  <CalendarDay
                    key={date}
                    date={date}
                    meals={figures?.days.find(day => day.date === date)?.meals}
                    isToday={date === today}
                    tall={weeks.length === 1}
                    onOpen={onOpen}
                  />
                ),
              )}
            </View>
          ))}
        </View>
        <View style={styles.legend}>
          {figures &&
            outcomesToList(figures.tally).map(outcome => (
              <View key={outcome} style={styles.key}>
                <OutcomeMark outcome={outcome} size={14} />
                <ThemedText variant="label" style={styles.count}>
                  {t(`progress.counts.${outcome}`, {
                    count: figures.tally[outcome],
                  })}
                </ThemedText>
              </View>
            ))}
        </View>
      </Card>
    </View>
  );
}
