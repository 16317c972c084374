import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import useFormats from '../../context/useFormats';
import { WEEKDAY_NAMES, weekFrom } from '../../core/data/meals/schedules';
import { colors, layout, radius, text } from '../../styles/theme';
import Tappable from '../../components/Tappable';

type Props = { value: number[]; onChange: (weekdays: number[]) => void };

/** The narrowest screen on which seven thumb-sized days fit in a row. */
const ONE_ROW_WIDTH = 390;

const styles = StyleSheet.create({
  days: { ...layout.wrap, gap: 3 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fourToARow: { flexGrow: 0, minWidth: '24%' },
  chosen: { backgroundColor: colors.fill.blue, borderColor: colors.fill.blue },
  chosenLabel: { color: colors.onColor, fontWeight: '700' },
});

export default function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const { firstWeekday } = useFormats().locale;
  const narrow = useWindowDimensions().width < ONE_ROW_WIDTH;
  return (
    <View role="group" aria-label="Days" style={styles.days}>
      {weekFrom(firstWeekday).map(day => {
        const chosen = value.includes(day);
        return (
          <Tappable
            key={day}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[day]}
            aria-checked={chosen}
            onPress={() =>
              onChange(
                chosen ? value.filter(other => other !== day) : [...value, day],
              )
            }
            style={[
              styles.day,
              narrow && styles.fourToARow,
              chosen && styles.chosen,
            ]}
          >
            <Text style={[text.label, chosen && styles.chosenLabel]}>
              {WEEKDAY_NAMES[day]?.slice(0, 3)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
