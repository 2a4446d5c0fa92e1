import { act, renderHook } from '@testing-library/react-native';
import * as v from 'valibot';
import { useSchemaForm } from './useSchemaForm';

const rangeSchema = v.pipe(
  v.object({ low: v.number(), high: v.number() }),
  v.forward(
    v.check(({ low, high }) => low <= high, 'unordered'),
    ['high'],
  ),
);

function renderRangeForm(low: number) {
  return renderHook(() => {
    const form = useSchemaForm(rangeSchema, { low, high: 360 });
    return { form, errors: form.formState.errors };
  });
}

describe('useSchemaForm', () => {
  it('clears an error when a change of another field resolves it', async () => {
    const { result } = await renderRangeForm(400);
    await act(() => result.current.form.handleSubmit(jest.fn())());
    expect(result.current.errors.high?.message).toBe('unordered');

    await act(async () => result.current.form.setValue('low', 120));

    expect(result.current.errors).toEqual({});
  });

  it('reports no error before the first submission', async () => {
    const { result } = await renderRangeForm(120);

    await act(async () => result.current.form.setValue('low', 400));

    expect(result.current.errors).toEqual({});
  });
});
