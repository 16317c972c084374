import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { FROM_SAVING, listErrors } from './formErrors';

/**
 * react-hook-form checks again only the field that changed. This takes away the other errors that
 * a change has mended, and the whole form's. It adds none: a new row is not yet a wrong one.
 */
export default function useMendedErrors<Typed extends FieldValues, Valid>(
  { subscribe, getValues, clearErrors }: UseFormReturn<Typed, unknown, Valid>,
  schema: z.ZodType<Valid, Typed>,
): void {
  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, errors = {} }) {
        const before = last;
        last = JSON.stringify(values);
        const shown = listErrors(errors);
        if (last === before || shown.length === 0) return;
        const issues = schema.safeParse(values).error?.issues ?? [];
        // A list's own error is filed under the list's name or under its `root`.
        const standing = issues.flatMap(({ path }) => [
          path.join('.'),
          [...path, 'root'].join('.'),
        ]);
        const mended = shown
          .filter(
            ({ name, error }) =>
              name === 'root' ||
              (error.type !== FROM_SAVING && !standing.includes(name)),
          )
          .map(({ name }) => name as FieldPath<Typed>);
        if (mended.length > 0) clearErrors(mended);
      },
    });
  }, [subscribe, getValues, clearErrors, schema]);
}
