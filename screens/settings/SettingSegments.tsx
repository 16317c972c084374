import type { ReactNode } from 'react';
import Field from '../../components/forms/Field';
import Segments from '../../components/Segments';
import type { Settings } from '../../core/models/settings';
import { editSettings } from '../../store/settings/commands';
import { useAppDispatch } from '../../store/hooks';

type Setting = 'weightUnit' | 'volumeUnit' | 'reminderSound';

type Props<Name extends Setting> = {
  setting: Name;
  label: string;
  options: { value: NonNullable<Settings[Name]>; label: string }[];
  value: NonNullable<Settings[Name]>;
};

/** A setting with a few values, saved as soon as one is picked. */
export default function SettingSegments<Name extends Setting>({
  setting,
  label,
  options,
  value,
}: Props<Name>): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Field label={label}>
      <Segments
        name={label}
        options={options}
        value={value}
        onChange={picked =>
          dispatch(editSettings(() => ({ [setting]: picked })))
        }
      />
    </Field>
  );
}
