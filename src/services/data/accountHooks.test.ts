import { act } from '@testing-library/react-native';

import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { buildProfileFields } from '../../../dev/testing/factories';
import { renderDataHook } from '../../../dev/testing/renderDataHook';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import { useAuthorName } from './useAuthorName';
import { useCurrentProfile } from './useCurrentProfile';
import { useLocalSetting } from './useLocalSetting';
import { useProfiles } from './useProfiles';

describe('useProfiles', () => {
  async function renderOnSecondPhone() {
    const { server, registration } = await createTestPhone();
    const phone = createSimulatedPhone(server);
    await phone.client.signIn(registration);
    return { phone, ...renderDataHook(phone, useProfiles) };
  }

  it('is loading before the first list arrives', async () => {
    const { result } = await renderOnSecondPhone();

    expect(result.current.status).toBe('loading');
  });

  it('is ready with the first list', async () => {
    const { phone, result } = await renderOnSecondPhone();

    await act(() => phone.account.sync.syncNow());

    expect(result.current).toMatchObject({ status: 'ready', profiles: [{ name: 'Maya' }] });
  });

  it('reports an error when the first list cannot be fetched', async () => {
    const { phone, result } = await renderOnSecondPhone();
    phone.setOnline(false);

    await act(() => phone.account.sync.syncNow());

    expect(result.current.status).toBe('error');
  });
});

describe('useCurrentProfile', () => {
  it('shows an unsent edit as soon as the save resolves', async () => {
    const { phone, account, profileId } = await createTestPhone();
    const { result } = renderDataHook(phone, useCurrentProfile);

    await act(() => account.profiles.saveProfile(buildProfileFields({ name: 'Mia' }), profileId));

    expect(result.current).toMatchObject({ name: 'Mia', role: 'owner', syncState: 'pending' });
  });

  it('keeps its value in a screen that is still mounted after sign-out', async () => {
    const { phone } = await createTestPhone();
    const { result } = renderDataHook(phone, useCurrentProfile);

    await act(() => phone.client.signOut());

    expect(result.current.name).toBe('Maya');
  });
});

it('names other authors, but not the signed-in user', async () => {
  const testPhone = await createTestPhone();
  const caregiverPhone = await addMemberPhone(testPhone);

  const getAuthorName = renderDataHook(caregiverPhone, useAuthorName).result.current;

  const userIds = [testPhone.account.userId, caregiverPhone.account.userId, null];
  expect(userIds.map(getAuthorName)).toEqual(['Alex', null, null]);
});

it('keeps a local setting across a restart', async () => {
  const { phone } = await createTestPhone();
  const useSetting = () => useLocalSetting('notice.isVisible', true);
  const [, saveValue] = renderDataHook(phone, useSetting).result.current;

  await act(() => saveValue(false));
  await phone.restart();

  expect(renderDataHook(phone, useSetting).result.current[0]).toBe(false);
});
