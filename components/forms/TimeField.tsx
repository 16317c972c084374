import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Formats } from '../../utils/formats';
import PickerField from './PickerField';

type Props = { name: string; label: string; hint?: string; formats: Formats };

/** A clock time of the surrounding form. */
function TimeField({ name, ...rest }: Props): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <PickerField
      mode="time"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export default memo(TimeField);
