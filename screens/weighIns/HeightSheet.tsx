import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import useUndoToast from '../../context/useUndoToast';
import { heightFormSchema, heightText } from '../../core/data/units/height';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import errorText from '../../utils/errorText';
import useWeightNotation from './useWeightNotation';

type Props = { onClose: () => void };

const NO_HEIGHT = { cm: '', feet: '', inches: '' };

export default function HeightSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const { unit, separators } = useWeightNotation();
  const [openedCm] = useState(useAppSelector(selectSettings).heightCm);
  const inFeet = unit === 'lb';
  const form = useSavingForm({
    schema: heightFormSchema(inFeet, separators),
    initial: openedCm ? heightText(openedCm, separators) : NO_HEIGHT,
    async save({ heightCm }, changes) {
      if (changes.heightCm) await dispatch(editSettings(() => ({ heightCm })));
      onClose();
    },
  });

  const remove = (): Promise<void> =>
    dispatch(editSettings(() => ({ heightCm: null }))).then(
      receipts => {
        onClose();
        offerUndo(t('weight.height.removed'), receipts);
      },
      error => form.setError('root', { message: errorText(error) }),
    );

  const box = {
    control: form.control,
    inputMode: 'decimal',
    autoComplete: 'off',
    selectTextOnFocus: true,
    onSubmitEditing: form.submit,
  } as const;
  return (
    <FormSheet
      title={t('weight.height.title')}
      form={form}
      footer={
        openedCm !== null && (
          <Button
            kind="dangerLink"
            label={t('weight.height.remove')}
            onPress={remove}
          />
        )
      }
      onClose={onClose}
    >
      {inFeet ? (
        <>
          <TextField
            {...box}
            autoFocus
            name="feet"
            inputMode="numeric"
            label={t('weight.height.feet')}
          />
          <TextField
            {...box}
            name="inches"
            label={t('weight.height.inches')}
            hint={t('weight.height.hint')}
          />
        </>
      ) : (
        <TextField
          {...box}
          autoFocus
          name="cm"
          label={t('weight.height.title')}
          unit="cm"
          hint={t('weight.height.hint')}
        />
      )}
    </FormSheet>
  );
}
