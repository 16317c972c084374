import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import FormSheet from '../../components/forms/FormSheet';
import PickerField from '../../components/forms/PickerField';
import TimeField from '../../components/forms/TimeField';
import useSavingForm from '../../components/forms/useSavingForm';
import useFormats from '../../context/useFormats';
import {
  PAUSE_SPANS,
  pauseFormSchema,
  usualPauseEnds,
} from '../../core/data/reminders/pause';
import { selectNow } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pauseReminders } from '../../store/reminders/pause';
import { layout } from '../../styles/theme';

type Props = { onClose: () => void };

export default function PauseSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const ends = usualPauseEnds(useAppSelector(selectNow), formats.zone);
  const form = useSavingForm({
    schema: pauseFormSchema,
    initial: ends.today,
    async save(end) {
      await dispatch(pauseReminders(end));
      onClose();
    },
  });
  const { control } = form;
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const time = useWatch({ control, name: 'time' });
  return (
    <FormSheet
      title={t('reminding.pause.title')}
      form={form}
      saveButton={{ label: t('reminding.pause.save') }}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        aria-label={t('reminding.pause.title')}
        style={layout.wrap}
      >
        {PAUSE_SPANS.map(span => (
          <Chip
            key={span}
            exclusive
            label={t(`reminding.pause.spans.${span}`)}
            chosen={ends[span].date === date.value && ends[span].time === time}
            onPress={() => form.reset(ends[span])}
          />
        ))}
      </View>
      <PickerField
        mode="date"
        label={t('reminding.pause.date')}
        value={date.value}
        onChange={date.onChange}
        error={fieldState.error?.message}
        formats={formats}
      />
      <TimeField
        name="time"
        label={t('reminding.pause.time')}
        hint={t('reminding.pause.hint')}
        formats={formats}
      />
    </FormSheet>
  );
}
