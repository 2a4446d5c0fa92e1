import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { translate } from '../../i18n/translate';
import { buildFoodEntry } from '../../../dev/testing/factories';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';

const NOW = new Date('2025-03-10T15:00:00');
const PENDING_BADGE = /^pending$/i;

function saveEntry({ account }, profileId) {
  const entry = buildFoodEntry({ localDate: toLocalDate(NOW) });
  return account.records.saveRecord(profileId, 'food-entries', entry);
}

/** Relaunches the app with an unsent entry, against a server with `switches` set. */
async function launchWithUnsentEntry(switches) {
  const { server, phone, profileId } = await createTestPhone();
  await saveEntry(phone, profileId);
  server.setSwitches(switches);
  await phone.restart();
  renderScreen(phone);
  await screen.findByText('Bananas, raw');
  return server;
}

// Only the date is fixed: fake timers would let the queries below run into the next poll.
const TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
];

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: TIMER_APIS }));
afterEach(() => jest.useRealTimers());

it('shows an entry as pending without waiting for a slow server', async () => {
  await launchWithUnsentEntry({ slow: true });

  expect(screen.getByText(PENDING_BADGE)).toBeOnTheScreen();
});

it('shows the entry as synced once a slow server answers', async () => {
  const server = await launchWithUnsentEntry({ slow: true });

  server.setSwitches({ slow: false });

  await waitFor(() => expect(screen.queryByText(PENDING_BADGE)).toBeNull());
  expect(screen.getByText('Bananas, raw')).toBeOnTheScreen();
});

it('shows an inline error when the server fails', async () => {
  await launchWithUnsentEntry({ refuse: 500 });

  expect(await screen.findByText(translate('sync.banner.errors.server'))).toBeOnTheScreen();
});

it('keeps the entry pending when the server fails', async () => {
  await launchWithUnsentEntry({ refuse: 500 });
  await screen.findByText(translate('sync.banner.errors.server'));

  expect(screen.getByText(PENDING_BADGE)).toBeOnTheScreen();
});

it("shows another member's entry on return to the foreground", async () => {
  const testPhone = await createTestPhone();
  const memberPhone = await addMemberPhone(testPhone);
  renderScreen(testPhone.phone);
  await screen.findByText('Nothing logged today');
  await act(async () => {
    await saveEntry(memberPhone, testPhone.profileId);
    await memberPhone.account.sync.syncNow();
  });

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  expect(await screen.findByText('Bananas, raw')).toBeOnTheScreen();
});
