import type { BaseSyntheticEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError } from './describeError';

/** Returns a submit handler that stores a failed request's reason in `formState.errors.root`. */
export function createRequestSubmitter<Values extends FieldValues, Output>(
  {
    handleSubmit,
    setError,
  }: Pick<UseFormReturn<Values, unknown, Output>, 'handleSubmit' | 'setError'>,
  sendRequest: (values: Output) => Promise<unknown>,
): (event?: BaseSyntheticEvent) => Promise<unknown> {
  return handleSubmit((values) =>
    sendRequest(values).catch((error) => setError('root', { message: describeError(error) })),
  );
}
