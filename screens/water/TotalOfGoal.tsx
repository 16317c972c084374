import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { DayProgress } from '../../core/data/water/waterGoal';

type Props = { day: DayProgress; onBlue?: boolean };

const styles = StyleSheet.create({ goal: { fontWeight: '500' } });

/** "660 / 2000 ml", with the total leading. */
export default function TotalOfGoal({ day, onBlue }: Props): ReactNode {
  const formats = useFormats();
  return (
    <ThemedText
      variant="strong"
      tone={onBlue ? 'onColor' : 'muted'}
      style={styles.goal}
    >
      <ThemedText
        variant={onBlue ? 'figure' : 'header'}
        tone={onBlue ? 'onColor' : 'primary'}
      >
        {formats.volumeNumber(day.totalMl)}
      </ThemedText>
      {` / ${formats.volume(day.goalMl)}`}
    </ThemedText>
  );
}
