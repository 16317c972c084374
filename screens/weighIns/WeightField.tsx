import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import TextField, {
  type TextFieldProps,
} from '../../components/forms/TextField';
import GlyphButton from '../../components/GlyphButton';
import useFormats from '../../context/useFormats';
import {
  joinStoneText,
  splitStoneText,
  type TypedStones,
} from '../../core/data/units/stoneText';
import {
  stepWeight,
  type WeightNotation,
} from '../../core/data/weighIns/weighInForm';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import { hapticTick } from '../../utils/haptics';
import StonesInput from './StonesInput';

type Props<Values extends FieldValues> = Pick<
  TextFieldProps<Values>,
  'control' | 'name' | 'label' | 'hint' | 'onSubmitEditing'
> & { notation: WeightNotation };

const useStyles = themedStyles(({ colors, text }) => ({
  figure: { ...text.figure, textAlign: 'center', paddingHorizontal: 0 },
  // Two figures in large text leave them no room in the box.
  steppers: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: -space.l,
  },
  stepper: {
    margin: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.tint.blue,
  },
}));

/** A large figure, selected for typing over, between steppers of a tenth. Stones get a second box. */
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
  const box = {
    selectTextOnFocus: true,
    inputMode: 'decimal',
    autoComplete: 'off',
    maxFontSizeMultiplier: 1.5,
    style: styles.figure,
    onSubmitEditing: input.onSubmitEditing,
  } satisfies TextInputProps;
  if (!notation.inStones)
    return (
      <TextField
        {...input}
        {...box}
        label={`${input.label} (${notation.unit})`}
        autoFocus
        before={stepper(-1)}
        after={stepper(1)}
      />
    );

  const typed = splitStoneText(field.value);
  const type = (part: Partial<TypedStones>): void =>
    field.onChange(joinStoneText({ ...typed, ...part }));
  return (
    <View>
      <TextField
        {...input}
        {...box}
        aria-label={t('weight.boxes.pounds', { label: input.label })}
        unit={notation.unit}
        // From one weigh-in to the next, it is mostly the pounds that change.
        autoFocus={typed.stones !== ''}
        value={typed.pounds}
        onChangeText={pounds => type({ pounds })}
        before={
          <StonesInput
            {...box}
            label={input.label}
            autoFocus={typed.stones === ''}
            value={typed.stones}
            onChangeText={stones => type({ stones })}
          />
        }
      />
      <View style={styles.steppers}>
        {stepper(-1)}
        {stepper(1)}
      </View>
    </View>
  );
}
