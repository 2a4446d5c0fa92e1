import { act, waitFor } from '@testing-library/react-native';

import { buildFoodEntry } from '../../../dev/testing/factories';
import { renderDataHook } from '../../../dev/testing/renderDataHook';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { useRecordPages } from './useRecordPages';

async function renderTwoOfThreePages() {
  const testPhone = await createTestPhone();
  const writes = Array(250).fill({ collection: 'food-entries', fields: buildFoodEntry() });
  await testPhone.account.records.saveRecords(testPhone.profileId, writes);
  const { result } = renderDataHook(testPhone.phone, () => useRecordPages(['food-entries']));
  await waitFor(() => expect(result.current.data?.items).toHaveLength(100));
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.data?.items).toHaveLength(200));
  return { ...testPhone, result };
}

it('loads pages until there are no more', async () => {
  const { result } = await renderTwoOfThreePages();

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.data.hasMore).toBe(false));
  expect(new Set(result.current.data.items.map(({ record }) => record.id)).size).toBe(250);
});

it('shows a new record and keeps the loaded pages', async () => {
  const { account, profileId, result } = await renderTwoOfThreePages();
  const entry = buildFoodEntry({ localDate: '2025-03-11' });

  await act(() => account.records.saveRecord(profileId, 'food-entries', entry));

  await waitFor(() => expect(result.current.data.items[0].date).toBe('2025-03-11'));
  expect(result.current.data.items).toHaveLength(200);
});
