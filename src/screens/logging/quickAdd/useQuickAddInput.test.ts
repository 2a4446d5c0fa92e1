import { act, renderHook } from '@testing-library/react-native';
import { createQuickAddContent } from '../../../../domain/foods/createEntry.ts';
import { buildProfileFields } from '../../../../dev/testing/factories';
import { useQuickAddInput } from './useQuickAddInput';

const cake = createQuickAddContent({
  foodName: 'Cake',
  nutrient: 'protein_g',
  amount: 1.5,
  estimatedAminoAcids: ['phe_mg'],
});

function readContentAfterChange(entry, change, initialName = '') {
  const profile = buildProfileFields();
  const { result } = renderHook(() => useQuickAddInput(entry, profile, initialName));
  act(() => result.current.setValues(change));
  return result.current.content;
}

describe('useQuickAddInput', () => {
  it('estimates an edited amount of protein again', () => {
    expect(readContentAfterChange(cake, { text: '2' }).nutrients.phe_mg).toBe(100);
  });

  it('keeps the amounts of an entry that is only renamed', () => {
    expect(readContentAfterChange(cake, { name: 'Pie' })).toEqual({ ...cake, foodName: 'Pie' });
  });

  it('names a new entry after the search text', () => {
    expect(readContentAfterChange(null, { text: '20' }, 'crackers').foodName).toBe('crackers');
  });
});
