import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TextField, {
  type TextFieldProps,
} from '../../components/forms/TextField';
import GlyphButton from '../../components/GlyphButton';
import useFormats from '../../context/useFormats';
import {
  stepWeight,
  type WeightNotation,
} from '../../core/data/weighIns/weighInForm';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import { hapticTick } from '../../utils/haptics';

type Props<Values extends FieldValues> = Pick<
  TextFieldProps<Values>,
  'control' | 'name' | 'label' | 'hint' | 'onSubmitEditing'
> & { notation: WeightNotation };

const useStyles = themedStyles(({ colors, text }) => ({
  figure: { ...text.figure, textAlign: 'center', paddingHorizontal: 0 },
  stepper: {
    margin: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.tint.blue,
  },
}));

/** A large figure, selected for typing over, between steppers of a tenth. */
export default function WeightField<Values extends FieldValues>({
  notation,
  ...input
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control: input.control, name: input.name });
  const step = { amount: useFormats().number(0.1, 1), unit: notation.unit };
  const stepper = (direction: 1 | -1): ReactNode => (
    <View style={styles.stepper}>
      <GlyphButton
        name={
          direction > 0
            ? t('weighIns.form.more', step)
            : t('weighIns.form.less', step)
        }
        glyph={direction > 0 ? 'plus' : 'minus'}
        repeats
        onPress={() => {
          hapticTick();
          field.onChange(stepWeight(field.value, direction, notation));
        }}
      />
    </View>
  );
  return (
    <TextField
      {...input}
      label={`${input.label} (${notation.unit})`}
      autoFocus
      selectTextOnFocus
      inputMode="decimal"
      autoComplete="off"
      maxFontSizeMultiplier={1.5}
      style={styles.figure}
      before={stepper(-1)}
      after={stepper(1)}
    />
  );
}
