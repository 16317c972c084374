import type { CSSProperties, ReactNode } from 'react';
import { colors, layout, space, text } from '../../styles/theme';
import Field from './Field';
import type { PickerFieldProps } from './PickerField';

const style: CSSProperties = {
  minHeight: layout.input.minHeight,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.m}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: layout.input.borderRadius,
  background: colors.card,
  color: colors.text.primary,
  font: `${text.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};

export default function PickerField({
  mode,
  value,
  onChange,
  maxDate,
  ...words
}: PickerFieldProps): ReactNode {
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
        style={style}
      />
    </Field>
  );
}
