import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/**
 * A form for a `schema` with rules that span fields. After the first submission, a change
 * revalidates every field; `useForm` alone would keep the stale errors of the unchanged ones.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: GenericSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
