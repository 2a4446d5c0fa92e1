import { fireEvent, screen } from '@testing-library/react-native';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { connectHealthStore } from '../../services/health/connectHealthStore';
import { buildProfileFields } from '../../../dev/testing/factories';
import { createPlatformFakes } from '../../../dev/testing/platformFakes';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

async function createDevicesPhone() {
  const testPhone = await createTestPhone({ profile: { name: 'Maya' } });
  testPhone.server.addRoute('GET /google-health', () => ({ isConfigured: false }));
  const { healthSource } = createPlatformFakes();
  const renderDevices = () =>
    renderScreen(testPhone.phone, 'Devices', { services: { healthSource } });
  return { ...testPhone, healthSource, renderDevices };
}

async function confirmOwnership() {
  fireEvent.press(await screen.findByRole('button', { name: 'Connect Apple Health' }));
  fireEvent.press(await screen.findByRole('radio', { name: /It’s Maya’s/ }));
}

it('imports a due link when the app opens', async () => {
  const { account, profileId, healthSource, renderDevices } = await createDevicesPhone();
  healthSource.readActivity.mockResolvedValueOnce({ status: 'deferred' });
  await connectHealthStore(account, healthSource, profileId);
  const steps = [{ date: toLocalDate(new Date()), value: 412 }];
  healthSource.readActivity.mockResolvedValue({ status: 'read', readings: { steps } });

  renderDevices();

  expect(await screen.findByText('412 steps')).toBeTruthy();
});

describe("a phone that is linked to a sibling's profile", () => {
  async function renderLinkedPhone() {
    const { account, healthSource, renderDevices } = await createDevicesPhone();
    const siblingId = await account.profiles.saveProfile(buildProfileFields({ name: 'Leo' }));
    await connectHealthStore(account, healthSource, siblingId);
    renderDevices();
    await screen.findByText(/connected to Leo’s profile/);
  }

  it('warns before the link moves', async () => {
    await renderLinkedPhone();

    await confirmOwnership();

    expect(await screen.findByText(/will stop syncing to Leo’s profile/)).toBeTruthy();
  });

  it('connects after the warning', async () => {
    await renderLinkedPhone();
    await confirmOwnership();

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText(/Last synced/)).toBeTruthy();
  });
});

it('shows a failed read with the next step', async () => {
  const { healthSource, renderDevices } = await createDevicesPhone();
  healthSource.readActivity.mockRejectedValue(new Error('read failure'));
  renderDevices();

  await confirmOwnership();
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/The last sync didn’t finish/)).toBeTruthy();
});
