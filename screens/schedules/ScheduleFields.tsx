import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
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
import { TYPE_WORDS } from './scheduleWords';

const TYPES = scheduleSchema.shape.type.options.map(value => ({
  value,
  label: TYPE_WORDS[value].label,
}));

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
  const formats = useFormats();
  const { control } = useFormContext<ScheduleForm>();
  const { field: type } = useController({ control, name: 'type' });
  const enabled = useController({ control, name: 'enabled' });
  const prompt = useController({ control, name: 'firstMealReminder.enabled' });
  return (
    <>
      <Card>
        <TextField name="name" label="Name" placeholder="Such as Work week" />
        <Field label="Type" hint={TYPE_WORDS[type.value].hint}>
          <Segments
            name="Type"
            options={TYPES}
            value={type.value}
            onChange={type.onChange}
          />
        </Field>
        {type.value === 'date' ? <DateCalendar /> : <WeekdayPicker />}
      </Card>
      <Card>
        <View>
          {switchRow('Schedule is on', enabled.field)}
          {switchRow('First-meal reminder', prompt.field)}
        </View>
        {prompt.field.value && (
          <TimeField
            name="firstMealReminder.time"
            label="Remind me at"
            hint={
              type.value === 'hourly'
                ? 'It asks you to start your day.'
                : 'It asks you to eat your first meal.'
            }
            formats={formats}
          />
        )}
      </Card>
    </>
  );
}
