import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components/ask';
import FormSheet from '../../components/forms/FormSheet';
import PickerField from '../../components/forms/PickerField';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import GlyphButton from '../../components/GlyphButton';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import type { EditReceipt } from '../../core/data/sync/edits';
import {
  slipAgainst,
  weighInFormSchema,
  weightText,
  type NotedReading,
} from '../../core/data/weighIns/weighInForm';
import errorText from '../../utils/errorText';
import type { WeighIn } from '../../core/models/weighIn';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectRecord } from '../../store/records/selectors';
import { selectReadings } from '../../store/weighIns/selectors';
import { deleteWeighIn, saveWeighIn } from '../../store/weighIns/commands';
import useTheme from '../../styles/useTheme';
import { hapticSaved } from '../../utils/haptics';
import useWeightNotation from './useWeightNotation';
import WeightField from './WeightField';
import { withNote } from './weighInWords';

type Props = {
  /** The entry to edit. Without it the form adds one. */
  date?: string;
  onClose: () => void;
};

export default function WeighInSheet({ date, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const notation = useWeightNotation();
  const today = useAppSelector(selectToday);
  // The log is read when it is needed, so that a save does not draw the form again as it closes.
  const { getState } = useAppStore();
  const loggedOn = (id: string): WeighIn | undefined =>
    selectRecord(getState(), { type: 'weighIn', id });
  const [editing] = useState(() => (date ? loggedOn(date) : undefined));
  const schema = useMemo(
    () => weighInFormSchema(notation, today, editing),
    [notation, today, editing],
  );
  const vouchedKg = useRef<number>(undefined);

  const isMeant = async (reading: NotedReading): Promise<boolean> => {
    const near = slipAgainst(selectReadings(getState()), reading, editing);
    if (!near || reading.weightKg === vouchedKg.current) return true;
    const meant = await ask({
      title: t('weighIns.slip.title', {
        weight: formats.weight(reading.weightKg),
      }),
      message: t('weighIns.slip.message', {
        weight: formats.weight(near.weightKg),
        date: formats.longDate(near.date),
      }),
      yes: t('weighIns.slip.yes'),
      no: t('weighIns.slip.no'),
    });
    if (meant) vouchedKg.current = reading.weightKg;
    return meant;
  };

  const mayTakeDate = async (reading: NotedReading): Promise<boolean> => {
    const logged = loggedOn(reading.date);
    if (!logged || logged.date === editing?.date) return true;
    return ask({
      title: t('weighIns.replace.title', {
        date: formats.longDate(logged.date),
      }),
      message: t('weighIns.replace.message', {
        before: withNote(logged, formats, t),
        after: withNote(reading, formats, t),
      }),
      yes: t('weighIns.replace.yes'),
    });
  };

  const finish = (message: string, receipts: EditReceipt[]): void => {
    onClose();
    offerUndo(message, receipts);
  };

  const form = useSavingForm({
    schema,
    initial: {
      weightKg: weightText(
        (editing ?? selectReadings(getState()).at(-1))?.weightKg,
        notation,
      ),
      date: editing?.date ?? today,
      note: editing?.note ?? '',
    },
    async save(reading) {
      if (!(await isMeant(reading)) || !(await mayTakeDate(reading))) return;
      const receipts = await dispatch(saveWeighIn(reading, editing));
      hapticSaved();
      finish(t('weighIns.form.saved'), receipts);
    },
  });
  const { control, submit } = form;
  const day = useController({ control, name: 'date' });

  const remove = (id: string): Promise<void> =>
    dispatch(deleteWeighIn(id, editing)).then(
      receipts => finish(t('weighIns.form.deleted'), receipts),
      error => form.setError('root', { message: errorText(error) }),
    );

  return (
    <FormSheet
      title={
        editing ? t('weighIns.form.editTitle') : t('weighIns.form.newTitle')
      }
      form={form}
      onClose={onClose}
      action={
        editing && (
          <GlyphButton
            name={t('weighIns.form.delete')}
            glyph="trash-can-outline"
            color={colors.text.red}
            onPress={() => remove(editing.date)}
          />
        )
      }
    >
      <WeightField
        control={control}
        name="weightKg"
        label={t('weighIns.form.weight')}
        notation={notation}
        onSubmitEditing={submit}
      />
      <PickerField
        mode="date"
        label={t('weighIns.form.date')}
        value={day.field.value}
        onChange={day.field.onChange}
        error={day.fieldState.error?.message}
        maxDate={editing && editing.date > today ? editing.date : today}
        formats={formats}
      />
      <TextField
        control={control}
        name="note"
        label={t('weighIns.form.note')}
        placeholder={t('weighIns.form.optional')}
        // An imported note may have line breaks, which a one-line field would drop.
        multiline={editing?.note.includes('\n')}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
