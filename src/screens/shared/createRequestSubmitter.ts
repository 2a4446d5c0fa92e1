import type { BaseSyntheticEvent } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { describeError } from './describeError';

/**
 * Returns a submit handler that stores a failed request's reason as the error of the field in
 * `fieldsByErrorCode`, or otherwise in `formState.errors.root`. The error's `type` is its code.
 */
export function createRequestSubmitter<Values extends FieldValues, Output>(
  {
    handleSubmit,
    setError,
  }: Pick<UseFormReturn<Values, unknown, Output>, 'handleSubmit' | 'setError'>,
  sendRequest: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ApiErrorCode, FieldPath<Values>>> = {},
): (event?: BaseSyntheticEvent) => Promise<unknown> {
  function storeError(error: unknown): void {
    const code = error instanceof ApiError ? error.code : undefined;
    const fieldName = (code && fieldsByErrorCode[code]) ?? 'root';
    setError(fieldName, { type: code, message: describeError(error) }, { shouldFocus: true });
  }

  return handleSubmit((values) => sendRequest(values).catch(storeError));
}
