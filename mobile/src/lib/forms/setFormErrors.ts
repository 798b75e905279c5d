import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { toRequestError } from '@/lib/api/errors';

/**
 * Shows a failed request in `form`: each field error on its field, and anything else as
 * `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { fieldErrors, message } = toRequestError(error);
  if (fieldErrors.length === 0) form.setError('root', { message });

  for (const fieldError of fieldErrors) {
    const isFormField = get(form.getValues(), fieldError.field) !== undefined;
    const name = isFormField ? (fieldError.field as Path<Values>) : 'root';
    form.setError(name, { message: fieldError.message });
  }
}
