import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import Chip from '../Chip';

type Props = { field: string; names: string[] };

/** Fills a text field of the surrounding form, and shows while that is empty. */
export default function SuggestedNames({ field, names }: Props): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  if (useWatch({ name: field })) return null;
  return (
    <View
      role="group"
      aria-label={t('meals.editor.suggestions')}
      style={layout.wrap}
    >
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          name={t('meals.editor.useName', { name })}
          onPress={() => setValue(field, name, { shouldDirty: true })}
        />
      ))}
    </View>
  );
}
