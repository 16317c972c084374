import type { ComponentProps, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type Button from '../Button';
import Sheet from '../Sheet';
import { showFailure } from '../toast';
import { mayDiscard, useUnsaved } from './discarding';
import SaveButton from './SaveButton';
import type { SavingForm } from './useSavingForm';

type Props<Typed extends FieldValues, Valid> = ComponentProps<typeof Sheet> & {
  form: SavingForm<Typed, Valid>;
  saveButton?: Pick<ComponentProps<typeof Button>, 'label' | 'kind'>;
  /** Stands under the save button. */
  footer?: ReactNode;
};

/** Every form in a sheet: it saves, says why a save failed, and asks before typed text is lost. */
export default function FormSheet<Typed extends FieldValues, Valid>({
  form,
  saveButton,
  footer,
  onClose,
  children,
  ...sheet
}: Props<Typed, Valid>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = form.formState;
  useUnsaved(isDirty);
  const close = (): void => {
    // A save that is on its way cannot be discarded, and its answer must be seen.
    if (form.busy) return;
    mayDiscard(isDirty)
      .then(mayClose => mayClose && onClose())
      .catch(showFailure);
  };
  return (
    <Sheet {...sheet} onClose={close}>
      <FormProvider {...form}>{children}</FormProvider>
      <SaveButton form={form} label={t('common.save')} {...saveButton} />
      {footer}
    </Sheet>
  );
}
