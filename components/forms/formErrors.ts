import type { FieldError } from 'react-hook-form';

/** Marks an error that came from saving, which the schema cannot judge. */
export const FROM_SAVING = 'saving';

/** Every error in react-hook-form's tree of them, with its path. */
export function listErrors(
  errors: object,
  path: string[] = [],
): { name: string; error: FieldError }[] {
  const own =
    'message' in errors && typeof errors.message === 'string'
      ? [{ name: path.join('.'), error: errors as FieldError }]
      : [];
  const below = Object.entries(errors).flatMap(
    ([step, child]: [string, unknown]) =>
      step !== 'ref' && typeof child === 'object' && child
        ? listErrors(child, [...path, step])
        : [],
  );
  return [...own, ...below];
}
