import type { ComponentProps, ReactNode } from 'react';
import Button from '../Button';
import Notice from '../Notice';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  form: { submit: () => void; busy: boolean; problem?: string };
};

/** Submits a form, under the reason why its last save failed. */
export default function SaveButton({ form, ...button }: Props): ReactNode {
  return (
    <>
      <Notice tone="error" message={form.problem} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
