import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { DayProgress } from '../../core/data/water/waterGoal';
import { colors, text } from '../../styles/theme';
import type { Formats } from '../../utils/formats';

type Props = { day: DayProgress; formats: Formats; onBlue?: boolean };

const styles = StyleSheet.create({
  goal: { ...text.strong, fontWeight: '500', color: colors.text.muted },
  total: { ...text.header },
  leading: { ...text.figure, color: colors.onColor },
  onBlue: { color: colors.onColor },
});

/** "660 / 2000 ml", with the total leading. */
export default function TotalOfGoal({
  day,
  formats,
  onBlue,
}: Props): ReactNode {
  return (
    <Text style={[styles.goal, onBlue && styles.onBlue]}>
      <Text style={onBlue ? styles.leading : styles.total}>
        {formats.volumeNumber(day.totalMl)}
      </Text>
      {` / ${formats.volume(day.goalMl)}`}
    </Text>
  );
}
