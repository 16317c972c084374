import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import GlyphButton from '../GlyphButton';
import Heading from '../Heading';

type Props = {
  label: string;
  /** Without it the arrows speak of periods. */
  step?: 'day' | 'week' | 'month';
  /** True where there is nothing earlier to show. */
  atStart?: boolean;
  /** True where the next step would lie in the future. */
  atEnd: boolean;
  /** On a plain card, not a blue one. */
  plain?: boolean;
  onStep: (direction: -1 | 1) => void;
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -space.s },
  label: { flex: 1, textAlign: 'center' },
});

/** The head of a card that steps through days, weeks or longer periods. */
export default function PeriodStepper({
  label,
  step,
  atStart,
  atEnd,
  plain,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = plain ? colors.text.blue : colors.text.onColor;
  return (
    <View style={styles.stepper}>
      <GlyphButton
        name={step ? t(`water.previous.${step}`) : t('weight.period.previous')}
        glyph="chevron-left"
        repeats
        color={color}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Heading
        aria-live="polite"
        variant="strong"
        tone={plain ? 'primary' : 'onColor'}
        style={styles.label}
      >
        {label}
      </Heading>
      <GlyphButton
        name={step ? t(`water.next.${step}`) : t('weight.period.next')}
        glyph="chevron-right"
        repeats
        color={color}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
