import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import GlyphButton from '../GlyphButton';
import Heading from '../Heading';

type Props = {
  label: string;
  step: 'day' | 'week' | 'month';
  /** True where the next step would lie in the future. */
  atEnd: boolean;
  onStep: (direction: -1 | 1) => void;
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -space.s },
  label: { flex: 1, textAlign: 'center' },
});

/** The head of a blue card that steps through days, weeks or months. */
export default function PeriodStepper({
  label,
  step,
  atEnd,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.stepper}>
      <GlyphButton
        name={t(`water.previous.${step}`)}
        glyph="chevron-left"
        repeats
        color={colors.text.onColor}
        onPress={() => onStep(-1)}
      />
      <Heading
        aria-live="polite"
        variant="strong"
        tone="onColor"
        style={styles.label}
      >
        {label}
      </Heading>
      <GlyphButton
        name={t(`water.next.${step}`)}
        glyph="chevron-right"
        repeats
        color={colors.text.onColor}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
