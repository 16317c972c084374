import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { radius, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import Field from './Field';
import Input from './Input';
import useAutoFocus from './useAutoFocus';
import ThemedText from '../ThemedText';

export type TextFieldProps<Values extends FieldValues> = Omit<
  TextInputProps,
  'onBlur' | 'onFocus'
> & {
  /** To move the focus here at once. The form's `setFocus` waits for a timer, and keys do not. */
  ref?: Ref<TextInput | null>;
  /** Without it, the field belongs to the surrounding form. */
  control?: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shown after the text, and read as part of the label. */
  unit?: string;
  /** Controls inside the box, before and after the text. */
  before?: ReactNode;
  after?: ReactNode;
};

const useStyles = themedStyles(({ colors, surfaces, text }) => ({
  box: { ...surfaces.input, flexDirection: 'row', alignItems: 'center' },
  focused: {
    borderColor: colors.text.blue,
    outlineColor: colors.text.blue,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  refused: { borderColor: colors.text.red, outlineColor: colors.text.red },
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    ...text.body,
    color: colors.text.primary,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: space.m,
    borderRadius: radius.m,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { paddingRight: space.m },
}));

/** A text input bound to one field of a form. What was typed stays as typed. */
export default function TextField<Values extends FieldValues>({
  ref,
  control,
  name,
  label,
  hint,
  unit,
  before,
  after,
  style,
  autoFocus,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const {
    field: { ref: formRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const focus = useAutoFocus(autoFocus);
  // The form needs the input too, to focus a field that it refuses.
  useImperativeHandle(formRef, () => focus.ref.current, [focus.ref]);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => focus.ref.current,
    [focus.ref],
  );
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View
        style={[styles.box, focused && styles.focused, error && styles.refused]}
      >
        {before}
        <Input
          {...focus}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error?.message ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.text.muted}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          style={[styles.input, style]}
          {...input}
        />
        {unit !== undefined && (
          <ThemedText aria-hidden tone="muted" style={styles.unit}>
            {unit}
          </ThemedText>
        )}
        {after}
      </View>
    </Field>
  );
}
