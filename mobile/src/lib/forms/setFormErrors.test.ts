import { createApiError, createTimeoutError } from '@dev/api/errors';
import { createFormControl } from 'react-hook-form';

import { setFormErrors } from './setFormErrors';

function getFormErrors(error: unknown) {
  const form = createFormControl({ defaultValues: { stops: [{ date: '' }] } });
  const setError = jest.fn();
  setFormErrors({ getValues: form.getValues, setError }, error);
  return Object.fromEntries(setError.mock.calls);
}

function createFieldError(field: string) {
  return createApiError(400, { fieldErrors: [{ field, message: 'Not valid' }] });
}

test('sets a nested field error on its field', () => {
  expect(getFormErrors(createFieldError('stops.0.date'))).toEqual({
    'stops.0.date': { message: 'Not valid' },
  });
});

test('sets an error of a field that the form lacks on the root', () => {
  expect(getFormErrors(createFieldError('capacity'))).toEqual({ root: { message: 'Not valid' } });
});

test('sets an error without a field on the root', () => {
  expect(getFormErrors(createTimeoutError())).toEqual({
    root: { message: expect.stringContaining('too long') },
  });
});
