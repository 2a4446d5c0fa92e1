import { useController, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { ProfileFormValues } from './profileFormValues';

type ProfileField<Value> = { value: Value; setValue: (value: Value) => void; error?: string };

/** Reads and writes one field of the surrounding profile form. */
export function useProfileField<Name extends FieldPath<ProfileFormValues>>(
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const { field, fieldState } = useController<ProfileFormValues, Name>({ name });
  return { value: field.value, setValue: field.onChange, error: fieldState.error?.message };
}
