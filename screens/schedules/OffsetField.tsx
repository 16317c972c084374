import type { ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '../../components/forms/Field';
import TextField from '../../components/forms/TextField';
import { layout } from '../../styles/theme';

type Props = { name: string; place: number };

/** The hours and minutes after the first meal, which are right or wrong together. */
export default function OffsetField({ name, place }: Props): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState();
  return (
    <Field
      label={t('meals.editor.offset')}
      error={get(errors, `${name}.message`)}
    >
      <View style={layout.tiles}>
        {(['hours', 'minutes'] as const).map(part => (
          <View key={part} style={layout.fill}>
            <TextField
              name={`${name}.${part}`}
              label={t(`meals.editor.offsetParts.${part}.label`)}
              aria-label={t(`meals.editor.offsetParts.${part}.name`, { place })}
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
