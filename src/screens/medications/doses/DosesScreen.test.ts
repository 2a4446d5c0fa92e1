import { fireEvent, screen } from '@testing-library/react-native';
import { buildMedication } from '../../../../domain/medications/testing/medicationFactories.ts';
import { buildRegistration } from '../../../../dev/testing/factories';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../../dev/testing/testPhone';

async function renderDoses(profile, params = { date: '2026-01-10' }) {
  const records = ['Isoleucine', 'Valine'].map((name) => ({
    collection: 'medications',
    fields: buildMedication({ name }),
  }));
  const { phone } = await createTestPhone({ profile, records });
  renderScreen(phone, 'Doses', { params });
  await screen.findByText(/^0 of 4/);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-01-12T12:00'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('records every dose of one time with one press', async () => {
  await renderDoses();

  pressButton(/^Mark all given: 8:30/);

  expect(await screen.findByText('2 of 4 given')).toBeTruthy();
});

it('makes every dose of that press due again on Undo', async () => {
  await renderDoses();
  pressButton(/^Mark all given: 8:30/);
  await screen.findByText('2 of 4 given');

  pressButton('Undo');

  expect(await screen.findByText('0 of 4 given')).toBeTruthy();
});

it('says "taken" to a patient who records their own dose', async () => {
  await renderDoses({ birthDate: buildRegistration().birthDate });

  pressButton(/^Mark taken: Valine, 8:30/);

  expect(await screen.findByText(/^100 mg · taken 8:30\sAM$/)).toBeTruthy();
});

it("opens yesterday's unrecorded doses from today's", async () => {
  await renderDoses({}, {});
  await screen.findByText('4 doses from yesterday aren’t recorded.');

  pressButton('See yesterday');

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeTruthy();
});
