import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Field from '../../components/forms/Field';
import TextField from '../../components/forms/TextField';
import Toggle from '../../components/forms/Toggle';
import DateCalendar from './DateCalendar';
import TimeField from '../../components/forms/TimeField';
import WeekdayPicker from './WeekdayPicker';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { ScheduleForm } from '../../core/data/meals/mealForms';
import { scheduleSchema } from '../../core/models/meals';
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

/** The fields of the surrounding form that are not about one meal. */
export default function ScheduleFields(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control } = useFormContext<ScheduleForm>();
  const { field: type } = useController({ control, name: 'type' });
  const enabled = useController({ control, name: 'enabled' });
  const prompt = useController({ control, name: 'firstMealReminder.enabled' });
  return (
    <>
      <Card>
        <TextField
          name="name"
          label={t('meals.editor.name')}
          placeholder={t('meals.editor.nameExample')}
        />
        <Field
          label={t('meals.editor.type')}
          hint={t(`meals.types.${type.value}.hint`)}
        >
          <Segments
            name={t('meals.editor.type')}
            options={scheduleSchema.shape.type.options.map(value => ({
              value,
              label: t(`meals.types.${value}.label`),
            }))}
            value={type.value}
            onChange={type.onChange}
          />
        </Field>
        {type.value === 'date' ? <DateCalendar /> : <WeekdayPicker />}
      </Card>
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
              type.value === 'hourly'
                ? t('meals.editor.promptToStart')
                : t('meals.editor.promptToEat')
            }
            formats={formats}
          />
        )}
      </Card>
    </>
  );
}
