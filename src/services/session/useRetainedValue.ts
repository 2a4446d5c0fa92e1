import { useState } from 'react';

/**
 * Returns `value`, or its last non-null value: a screen can render once more between a sign-out or
 * the loss of its profile and its own removal. Throws if `value` is null on the first render.
 */
export function useRetainedValue<Value>(value: Value | null, name: string): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);

  const result = value ?? retainedValue;
  if (result === null) throw new Error(`${name} must not be null when this component mounts`);
  return result;
}
