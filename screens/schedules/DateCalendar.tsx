import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import Field from '../../components/forms/Field';
import useFormats from '../../context/useFormats';
import { dayNumber, shiftDate } from '../../core/data/time/calendar';
import { weekFrom } from '../../core/data/meals/schedules';
import { selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import { layout, radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import GlyphButton from '../../components/GlyphButton';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { dateWords } from './scheduleWords';

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; startingDay?: boolean; endingDay?: boolean };
  onPress?: (date?: DateData) => void;
};

const useStyles = themedStyles(({ colors }) => ({
  // Seven days need the card's whole width.
  frame: { marginHorizontal: -space.l },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  head: { ...layout.row, justifyContent: 'space-between' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 0,
  },
  first: {
    borderTopLeftRadius: radius.round,
    borderBottomLeftRadius: radius.round,
  },
  last: {
    borderTopRightRadius: radius.round,
    borderBottomRightRadius: radius.round,
  },
  chosen: { backgroundColor: colors.fill.blue },
  chosenLabel: { color: colors.text.onColor, fontWeight: '700' },
}));

// The library reads its theme only once, so it paints nothing and the card shows through.
const THEME = { weekVerticalMargin: 1, calendarBackground: 'transparent' };
function NoHeader(): null {
  return null;
}
const monthOf = (date: string): string => `${date.slice(0, 7)}-01`;

/** Marks the days of a range that can show in a month, however long the range is. */
function marksIn(
  month: string,
  first: string,
  last: string,
): Record<string, NonNullable<DayProps['marking']>> {
  return Object.fromEntries(
    Array.from({ length: 31 }, (_, day) => shiftDate(month, day))
      .filter(date => first <= date && date <= last)
      .map(date => [
        date,
        {
          selected: true,
          startingDay: date === first,
          endingDay: date === last,
        },
      ]),
  );
}

function DayButton({ date, state, marking, onPress }: DayProps): ReactNode {
  const styles = useStyles();
  const { longDate } = useFormats();
  const chosen = Boolean(marking?.selected);
  return (
    <Tappable
      role="checkbox"
      aria-label={date && longDate(date.dateString)}
      aria-checked={chosen}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        chosen && styles.chosen,
        marking?.startingDay && styles.first,
        marking?.endingDay && styles.last,
      ]}
    >
      <ThemedText variant="name" style={chosen && styles.chosenLabel}>
        {date?.day}
      </ThemedText>
    </Tappable>
  );
}

/**
 * One tap chooses a date, and a second on a later day makes it a range. The library's own arrows
 * have no names and its days are smaller than a thumb, so both are ours.
 */
export default function DateCalendar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ name: 'date' });
  const { field: lastField } = useController({ name: 'lastDate' });
  const first: string = field.value;
  const last: string = lastField.value || first;
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(monthOf(first > today ? first : today));
  // The first day of a range that has begun cannot be tapped again, so a tap moves its end.
  const [awaitsLast, setAwaitsLast] = useState(first < today && today <= last);
  const choose = (date: string): void => {
    const ends = awaitsLast && date >= first;
    if (!ends) field.onChange(date);
    lastField.onChange(ends && date > first ? date : '');
    setAwaitsLast(!ends);
  };
  const chosen =
    first &&
    t('meals.editor.chosenDates', {
      dates: dateWords(first, last, formats, t),
      count: dayNumber(last) - dayNumber(first) + 1,
    });
  const { firstWeekday } = formats.locale;
  return (
    <Field
      label={t('meals.editor.date')}
      error={fieldState.error?.message}
      hint={
        awaitsLast
          ? t('meals.editor.tapLast')
          : chosen || t('meals.editor.tapFirst')
      }
    >
      <View style={styles.frame}>
        <View style={styles.head}>
          <GlyphButton
            name={t('meals.editor.previousMonth')}
            glyph="chevron-left"
            repeats
            disabled={month <= today}
            onPress={() => setMonth(monthOf(shiftDate(month, -1)))}
          />
          <ThemedText variant="strong">{formats.month(month)}</ThemedText>
          <GlyphButton
            name={t('meals.editor.nextMonth')}
            glyph="chevron-right"
            repeats
            onPress={() => setMonth(monthOf(shiftDate(month, 31)))}
          />
        </View>
        <View aria-hidden style={styles.week}>
          {weekFrom(firstWeekday).map(weekday => (
            <ThemedText key={weekday} variant="small" style={styles.weekday}>
              {formats.weekdayLetter(weekday)}
            </ThemedText>
          ))}
        </View>
        <View role="group" aria-label={t('meals.editor.date')}>
          <Calendar
            initialDate={month}
            minDate={today}
            firstDay={firstWeekday}
            hideExtraDays
            markedDates={marksIn(month, first, last)}
            onDayPress={({ dateString }) => choose(dateString)}
            customHeader={NoHeader}
            dayComponent={DayButton}
            theme={THEME}
            style={styles.calendar}
          />
        </View>
      </View>
    </Field>
  );
}
