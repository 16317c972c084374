import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import useFormats from '../../context/useFormats';
import type { DayProgress } from '../../core/data/water/waterGoal';
import { colors, text } from '../../styles/theme';

type Props = { day: DayProgress; onBlue?: boolean };

const styles = StyleSheet.create({
  goal: { ...text.strong, fontWeight: '500', color: colors.text.muted },
  leading: { ...text.figure, color: colors.onColor },
  onBlue: { color: colors.onColor },
});

/** "660 / 2000 ml", with the total leading. */
export default function TotalOfGoal({ day, onBlue }: Props): ReactNode {
  const formats = useFormats();
  return (
    <Text style={[styles.goal, onBlue && styles.onBlue]}>
      <Text style={onBlue ? styles.leading : text.header}>
        {formats.volumeNumber(day.totalMl)}
      </Text>
      {` / ${formats.volume(day.goalMl)}`}
    </Text>
  );
}
