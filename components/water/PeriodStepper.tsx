import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, text } from '../../styles/theme';
import GlyphButton from '../GlyphButton';
import Heading from '../Heading';

type Props = {
  label: string;
  /** What one step is, for the buttons' names: "day" gives "Previous day". */
  step: string;
  /** True where the next step would lie in the future. */
  atEnd: boolean;
  onStep: (direction: -1 | 1) => void;
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -space.s },
  label: {
    ...text.strong,
    flex: 1,
    textAlign: 'center',
    color: colors.onColor,
  },
});

/** The head of a blue card that steps through days, weeks or months. */
export default function PeriodStepper({
  label,
  step,
  atEnd,
  onStep,
}: Props): ReactNode {
  return (
    <View style={styles.stepper}>
      <GlyphButton
        name={`Previous ${step}`}
        glyph="chevron-left"
        color={colors.onColor}
        onPress={() => onStep(-1)}
      />
      <Heading aria-live="polite" style={styles.label}>
        {label}
      </Heading>
      <GlyphButton
        name={`Next ${step}`}
        glyph="chevron-right"
        color={colors.onColor}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
