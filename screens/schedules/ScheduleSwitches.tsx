import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Toggle from '../../components/forms/Toggle';
import TimeField from '../../components/forms/TimeField';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { ScheduleForm } from '../../core/data/meals/mealForms';
import { layout } from '../../styles/theme';

function switchRow(
  label: string,
  { value, onChange }: { value: boolean; onChange: (on: boolean) => void },
): ReactNode {
  return (
    <View style={layout.row}>
      <ThemedText variant="name" style={layout.fill}>
        {label}
      </ThemedText>
      <Toggle name={label} value={value} onChange={onChange} />
    </View>
  );
}

/** Whether the surrounding form's schedule is on, and its first-meal reminder. */
export default function ScheduleSwitches(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control } = useFormContext<ScheduleForm>();
  const type = useWatch({ control, name: 'type' });
  const enabled = useController({ control, name: 'enabled' });
  const prompt = useController({ control, name: 'firstMealReminder.enabled' });
  return (
    <Card>
      <View>
        {switchRow(t('meals.editor.isOn'), enabled.field)}
        {switchRow(t('meals.editor.prompt'), prompt.field)}
      </View>
      {prompt.field.value && (
        <TimeField
          name="firstMealReminder.time"
          label={t('meals.editor.promptTime')}
          hint={
            type === 'hourly'
              ? t('meals.editor.promptToStart')
              : t('meals.editor.promptToEat')
          }
          formats={formats}
        />
      )}
    </Card>
  );
}
