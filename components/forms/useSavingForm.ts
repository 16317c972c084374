import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from '../../core/data/sync/patch';
import { faultOf, unpackFault } from '../../core/models/faults';
import { faultText } from '../../utils/errorText';
import { showFailure } from '../toast';
import { FROM_SAVING, listErrors } from './formErrors';
import useMendedErrors from './useMendedErrors';

type Options<Typed extends FieldValues, Valid> = {
  schema: z.ZodType<Valid, Typed>;
  /** Read once, as the form opens. */
  initial: DefaultValues<Typed>;
  /**
   * `changes` has the values that differ from those that the form opened with. An edit saves only
   * these, since another device may have changed the rest meanwhile.
   * If it throws a fault whose field the form has, the fault shows there.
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

/** Checks with the schema, and puts its faults into the language in use. */
function wordingResolver<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
): Resolver<Typed, unknown, Valid> {
  return async (...given) => {
    const result = await zodResolver(schema)(...given);
    listErrors(result.errors).forEach(({ error }) => {
      const fault = unpackFault(error.message ?? '');
      if (fault) Object.assign(error, { message: faultText(fault) });
    });
    return result;
  };
}

/** A form that validates with a schema, saves once at a time, and keeps what was typed on failure. */
export default function useSavingForm<
  Typed extends FieldValues,
  Valid extends FieldValues,
>({ schema, initial, save }: Options<Typed, Valid>): SavingForm<Typed, Valid> {
  const [opened] = useState(initial);
  const form = useForm<Typed, unknown, Valid>({
    resolver: wordingResolver(schema),
    defaultValues: opened,
  });
  useMendedErrors(form, schema);
  const saving = useRef(false);

  const trySave = async (values: Valid): Promise<void> => {
    try {
      const before = await schema.safeParseAsync(opened);
      await save(values, changedFields(before.data, values));
    } catch (error) {
      const fault = faultOf(error);
      const shown = { type: FROM_SAVING, message: faultText(fault) };
      if (fault.field && fault.field in opened)
        form.setError(fault.field as FieldPath<Typed>, shown, {
          shouldFocus: true,
        });
      else form.setError('root', shown);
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
