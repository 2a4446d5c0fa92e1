import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import {
  buildEntryWrite,
  buildLimitWrite,
  NOW,
  PHE_LIMIT,
} from '../../../dev/testing/todayFixtures';

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('TodayScreen on a shared profile', () => {
  async function renderMemberPhone() {
    const testPhone = await createTestPhone({ records: [buildEntryWrite({ phe_mg: 59 })] });
    renderScreen(await addMemberPhone(testPhone));
    await screen.findByTestId('summary-card');
  }

  it('names the author of another member’s entry', async () => {
    await renderMemberPhone();

    expect(await screen.findByText(/by Alex/)).toBeOnTheScreen();
  });

  it('shows the time of the last sync', async () => {
    await renderMemberPhone();

    expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
  });
});

describe('TodayScreen after another member deletes the limits in force', () => {
  const NOTICE_TITLE = 'The daily limits from Mar 1 were deleted.';

  async function renderDeletion() {
    const raisedLimit = buildLimitWrite(
      { phe_mg: { min: null, max: 350 } },
      { effectiveFrom: '2026-03-01' },
    );
    const testPhone = await createTestPhone({ records: [PHE_LIMIT, raisedLimit] });
    const { account, profileId, recordIds } = testPhone;
    const memberPhone = await addMemberPhone(testPhone);
    renderScreen(memberPhone);
    await screen.findByText('0 / 350 mg');

    await act(async () => {
      await account.records.deleteRecords(profileId, 'limit-sets', [recordIds[1]]);
      await account.sync.syncNow();
      await memberPhone.account.sync.syncNow();
    });
  }

  it('announces the deletion', async () => {
    await renderDeletion();

    expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('applies the earlier limits', async () => {
    await renderDeletion();

    expect(await screen.findByText('0 / 300 mg')).toBeOnTheScreen();
  });

  it('removes the notice when it is dismissed', async () => {
    await renderDeletion();
    const notice = await screen.findByText(NOTICE_TITLE);

    fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });
});

describe('TodayScreen offline before the first pull', () => {
  async function renderUnsyncedPhone() {
    const { server, registration, profileId } = await createTestPhone({
      records: [PHE_LIMIT, buildEntryWrite({ phe_mg: 250 })],
    });
    const phone = createSimulatedPhone(server);
    await phone.client.signIn(registration);
    await phone.account.profiles.refreshProfiles();
    phone.setOnline(false);
    await phone.account.profiles.selectProfile(profileId);
    renderScreen(phone);
    await screen.findByText('Maya’s diary isn’t on this phone yet');
    return phone;
  }

  it('shows neither a total nor an empty day', async () => {
    await renderUnsyncedPhone();

    expect(screen.queryByTestId('summary-card')).toBeNull();
    expect(screen.queryByText('Nothing logged today')).toBeNull();
  });

  it('states the sync status once', async () => {
    await renderUnsyncedPhone();

    expect(screen.getAllByText(/You’re offline/)).toHaveLength(1);
  });

  it('shows the total after reconnecting', async () => {
    const phone = await renderUnsyncedPhone();

    act(() => phone.setOnline(true));

    expect(await screen.findByText('250 / 300 mg')).toBeOnTheScreen();
  });
});
