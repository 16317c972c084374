import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from '../../core/data/sync/patch';
import errorText from '../../utils/errorText';
import { showFailure } from '../toast';

type Options<Typed extends FieldValues, Valid> = {
  schema: z.ZodType<Valid, Typed>;
  /** Read once, as the form opens. */
  initial: DefaultValues<Typed>;
  /**
   * `changes` has the values that differ from those that the form opened with. An edit saves only
   * these, since another device may have changed the rest meanwhile.
   * If it throws "name: message" and the form has a field of that name, the message shows there.
   */
  save: (values: Valid, changes: Partial<Valid>) => Promise<unknown>;
};

export type SavingForm<Typed extends FieldValues, Valid> = UseFormReturn<
  Typed,
  unknown,
  Valid
> & {
  submit: () => void;
  busy: boolean;
  /** Why the save failed, where no field is at fault. Show it in a Notice. */
  problem: string | undefined;
};

/** A form that validates with a schema, saves once at a time, and keeps what was typed on failure. */
export default function useSavingForm<
  Typed extends FieldValues,
  Valid extends FieldValues,
>({ schema, initial, save }: Options<Typed, Valid>): SavingForm<Typed, Valid> {
  const [opened] = useState(initial);
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: opened,
  });
  const saving = useRef(false);

  const trySave = async (values: Valid): Promise<void> => {
    try {
      const before = await schema.safeParseAsync(opened);
      await save(values, changedFields(before.data, values));
    } catch (error) {
      const [, name = '', message] =
        /^(\w+): (.+)$/s.exec(errorText(error)) ?? [];
      if (name in opened)
        form.setError(
          name as FieldPath<Typed>,
          { message },
          { shouldFocus: true },
        );
      else form.setError('root', { message: errorText(error) });
    }
  };

  const submit = (): void => {
    if (saving.current) return;
    saving.current = true;
    form
      .handleSubmit(trySave)()
      .catch(showFailure)
      .finally(() => {
        saving.current = false;
      });
  };

  const { isSubmitting, errors } = form.formState;
  return { ...form, submit, busy: isSubmitting, problem: errors.root?.message };
}
