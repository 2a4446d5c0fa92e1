import { act, waitFor } from '@testing-library/react-native';

import { buildFoodEntry, buildProfileFields } from '../../../dev/testing/factories';
import { renderDataHook } from '../../../dev/testing/renderDataHook';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import { useRecords } from './useRecords';

const ENTRY_WRITE = { collection: 'food-entries', fields: buildFoodEntry() };

async function renderDayWithEntry() {
  const testPhone = await createTestPhone({ records: [ENTRY_WRITE] });
  const renderedQueries = [];
  function useDay(date) {
    const query = useRecords('food-entries', { from: date, to: date });
    renderedQueries.push(query);
    return query;
  }
  const hook = renderDataHook(testPhone.phone, useDay, '2025-03-10');
  await waitFor(() => expect(hook.result.current.data).toHaveLength(1));
  renderedQueries.length = 0;
  return { ...testPhone, ...hook, renderedQueries };
}

it('shows a local write', async () => {
  const { account, profileId, result } = await renderDayWithEntry();

  await act(() => account.records.saveRecords(profileId, [ENTRY_WRITE]));

  await waitFor(() => expect(result.current.data).toHaveLength(2));
});

it('shows a pulled record', async () => {
  const { result, ...testPhone } = await renderDayWithEntry();
  const caregiver = (await addMemberPhone(testPhone)).account;
  await caregiver.records.saveRecords(testPhone.profileId, [ENTRY_WRITE]);
  await caregiver.sync.syncNow();

  await act(() => testPhone.account.sync.syncNow());

  await waitFor(() => expect(result.current.data).toHaveLength(2));
});

it('does not render again after a sync without changes', async () => {
  const { account, renderedQueries } = await renderDayWithEntry();

  await act(() => account.sync.syncNow());

  expect(renderedQueries).toEqual([]);
});

it("never renders the previous day's rows for the next day", async () => {
  const { result, rerender, renderedQueries } = await renderDayWithEntry();

  rerender('2025-03-11');

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(renderedQueries.flatMap(({ data }) => data ?? [])).toEqual([]);
});

it("never renders the previous profile's rows for the next profile", async () => {
  const { account, result, renderedQueries } = await renderDayWithEntry();
  const otherProfileId = await act(() => account.profiles.saveProfile(buildProfileFields()));

  await act(() => account.profiles.selectProfile(otherProfileId));

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(renderedQueries.flatMap(({ data }) => data ?? [])).toEqual([]);
});

async function renderFailingRead() {
  const { phone } = await createTestPhone({ records: [ENTRY_WRITE] });
  phone.databaseDriver.failingStatements = /^SELECT/;
  const { result } = renderDataHook(phone, () => useRecords('food-entries'));
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return { phone, result };
}

it('reports a failed read as an error, not as an empty day', async () => {
  const { result } = await renderFailingRead();

  expect(result.current).toMatchObject({ status: 'error', data: undefined });
});

it('reads again when a failed read is retried', async () => {
  const { phone, result } = await renderFailingRead();

  phone.databaseDriver.failingStatements = null;
  act(() => result.current.retry());

  await waitFor(() => expect(result.current.data).toHaveLength(1));
});
