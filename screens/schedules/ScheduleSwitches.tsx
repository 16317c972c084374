import { memo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import TimeField from '../../components/forms/TimeField';
import ToggleLine from '../../components/forms/ToggleLine';
import useFormats from '../../context/useFormats';
import type { ScheduleForm } from '../../core/data/meals/mealForms';
import { PROMPT } from './ScheduleType';

/** Whether the surrounding form's schedule is on, and its first-meal reminder. */
function ScheduleSwitches(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const type = useWatch<ScheduleForm, 'type'>({ name: 'type' });
  const enabled = useController<ScheduleForm, 'enabled'>({ name: 'enabled' });
  const prompt = useController<ScheduleForm, typeof PROMPT>({ name: PROMPT });
  return (
    <Card>
      <View>
        <ToggleLine
          label={t('meals.editor.isOn')}
          value={enabled.field.value}
          onChange={enabled.field.onChange}
        />
        <ToggleLine
          label={t('meals.editor.prompt')}
          value={prompt.field.value}
          onChange={on => {
            prompt.field.onChange(on);
            // Once touched, it no longer follows the schedule's type.
            prompt.field.onBlur();
          }}
        />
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

export default memo(ScheduleSwitches);
