import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import Button from '../Button';
import type { SavingForm } from './useSavingForm';
import Notice from '../Notice';
import Sheet from '../Sheet';

type Props<Typed extends FieldValues, Valid> = {
  title: string;
  form: SavingForm<Typed, Valid>;
  onClose: () => void;
  children: ReactNode;
  /** Stands under Save. */
  footer?: ReactNode;
};

export default function FormSheet<Typed extends FieldValues, Valid>({
  title,
  form,
  onClose,
  children,
  footer,
}: Props<Typed, Valid>): ReactNode {
  const { submit, busy, problem, formState } = form;
  const { isDirty } = formState;
  return (
    <Sheet title={title} dirty={isDirty} onClose={onClose}>
      <FormProvider {...form}>{children}</FormProvider>
      <Notice tone="error" message={problem} />
      <Button label="Save" busy={busy} onPress={submit} />
      {footer}
    </Sheet>
  );
}
