import type { ComponentProps, ReactNode } from 'react';
import { mayDiscard } from '../../components/forms/discarding';
import Sheet from '../../components/Sheet';

type Props = ComponentProps<typeof Sheet> & { dirty: boolean };

/** A sheet that asks before closing over something typed. */
export default function FormSheet({
  dirty,
  onClose,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet
      {...sheet}
      onClose={async () => (await mayDiscard(dirty)) && onClose()}
    />
  );
}
