import type { ReactNode } from 'react';
import Field from '../../components/forms/Field';
import Segments from '../../components/Segments';
import type { Settings } from '../../core/models/settings';
import { editSettings } from '../../store/settings/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';

type Setting = 'weightUnit' | 'volumeUnit' | 'reminderSound';

type Props = { setting: Setting; label: string };

const VALUE_LABELS: {
  [Name in Setting]: Record<NonNullable<Settings[Name]>, string>;
} = {
  weightUnit: { kg: 'kg', lb: 'lb' },
  volumeUnit: { ml: 'ml', oz: 'oz' },
  reminderSound: { default: 'Default', chime: 'Chime', silent: 'Silent' },
};

/** A setting with a few values, saved as soon as one is picked. */
export default function SettingSegments({ setting, label }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const options = Object.entries(VALUE_LABELS[setting]).map(
    ([value, words]) => ({ value, label: words }),
  );
  return (
    <Field label={label}>
      <Segments
        name={label}
        options={options}
        value={settings[setting]}
        onChange={picked =>
          dispatch(editSettings(() => ({ [setting]: picked })))
        }
      />
    </Field>
  );
}
