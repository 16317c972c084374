import type { CSSProperties, ReactNode } from 'react';
import { space } from '../../styles/theme';
import type { Theme } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import Field from './Field';
import type { PickerFieldProps } from './PickerField';

const styleIn = ({ scheme, colors, surfaces, text }: Theme): CSSProperties => ({
  minHeight: surfaces.input.minHeight,
  colorScheme: scheme,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.m}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: surfaces.input.borderRadius,
  background: colors.card,
  color: colors.text.primary,
  font: `${text.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
});

export default function PickerField({
  mode,
  value,
  onChange,
  maxDate,
  ...words
}: PickerFieldProps): ReactNode {
  const theme = useTheme();
  return (
    <Field {...words}>
      <input
        type={mode}
        required
        aria-label={words.label}
        aria-invalid={Boolean(words.error)}
        value={value}
        max={maxDate}
        onChange={event => onChange(event.target.value)}
        style={styleIn(theme)}
      />
    </Field>
  );
}
