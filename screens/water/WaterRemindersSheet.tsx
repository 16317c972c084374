import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet';
import TimeField from '../../components/forms/TimeField';
import ToggleLine from '../../components/forms/ToggleLine';
import useSavingForm from '../../components/forms/useSavingForm';
import ThemedText from '../../components/ThemedText';
import { showFailure } from '../../components/toast';
import useFormats from '../../context/useFormats';
import schema from '../../core/data/water/reminderForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowRemindersOnce } from '../../store/reminders/commands';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';

type Props = { onClose: () => void };

export default function WaterRemindersSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { waterReminders, wakingFrom, wakingUntil } =
    useAppSelector(selectSettings);
  const form = useSavingForm({
    schema,
    initial: { waterReminders, wakingFrom, wakingUntil },
    async save(_, changes) {
      await dispatch(editSettings(() => changes));
      onClose();
      if (changes.waterReminders)
        dispatch(allowRemindersOnce()).catch(showFailure);
    },
  });
  const { field } = useController({
    control: form.control,
    name: 'waterReminders',
  });
  return (
    <FormSheet title={t('water.reminders.title')} form={form} onClose={onClose}>
      <ToggleLine
        label={t('water.reminders.on')}
        value={field.value}
        onChange={field.onChange}
      />
      <TimeField
        name="wakingFrom"
        label={t('water.reminders.from')}
        formats={formats}
      />
      <TimeField
        name="wakingUntil"
        label={t('water.reminders.until')}
        formats={formats}
      />
      <ThemedText variant="muted">{t('water.reminders.hint')}</ThemedText>
    </FormSheet>
  );
}
