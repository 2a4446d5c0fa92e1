import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { buildEntry, buildLimitSet } from '../../../domain/diary/testing/diaryFactories.ts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';

const NOW = new Date('2026-03-10T15:00:00');
const PHE_LIMIT = buildLimitWrite({ phe_mg: { min: null, max: 300 } });

function buildLimitWrite(limits, overrides = {}) {
  return { collection: 'limit-sets', fields: buildLimitSet(limits, overrides) };
}

function buildEntryWrite(amounts, overrides = {}) {
  const timing = { localDate: toLocalDate(NOW), loggedAt: NOW.toISOString() };
  return { collection: 'food-entries', fields: buildEntry(amounts, { ...timing, ...overrides }) };
}

async function renderSummary(records, profile = {}) {
  renderScreen((await createTestPhone({ profile, records })).phone);
  return within(await screen.findByTestId('summary-card'));
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('TodayScreen', () => {
  it('shows the total and invites a limit when none is set', async () => {
    const summary = await renderSummary([buildEntryWrite({ phe_mg: 59 })]);

    expect(summary.getByLabelText('59 mg so far')).toBeOnTheScreen();
    expect(summary.getByRole('button', { name: 'Set a limit' })).toBeOnTheScreen();
  });

  it('bounds an incomplete total, and names the foods that lack values in Review', async () => {
    const summary = await renderSummary([
      PHE_LIMIT,
      buildEntryWrite({ phe_mg: 100 }),
      buildEntryWrite({}, { foodName: 'Papaya' }),
    ]);
    expect(summary.getByText('at least 100 / 300 mg')).toBeOnTheScreen();
    expect(summary.getByLabelText('at most 200 mg left')).toBeOnTheScreen();

    fireEvent.press(summary.getByRole('button', { name: 'Review' }));

    expect(screen.getByRole('button', { name: /Unknown: Phenylalanine/ })).toHaveTextContent(
      /Papaya/,
    );
  });

  it('gives formula its own row, apart from a food-only protein limit', async () => {
    const summary = await renderSummary(
      [
        buildLimitWrite(
          { protein_g: { min: null, max: 6 }, protein_equivalent_g: { min: 30, max: null } },
          { proteinBasis: 'foodOnly' },
        ),
        buildEntryWrite({ protein_g: 4 }),
        buildEntryWrite({ protein_g: 0, protein_equivalent_g: 20 }),
      ],
      { condition: 'UCD', trackedNutrients: ['protein_g'] },
    );

    expect(summary.getByLabelText('Protein 4 / 6 g · food only · 2 g left')).toBeOnTheScreen();
    expect(summary.getByText('10 g PE to reach')).toBeOnTheScreen();
    expect(summary.queryByText(/Medications are not included/)).toBeNull();
  });

  it('shows uncounted amounts apart from the bar', async () => {
    const summary = await renderSummary([
      PHE_LIMIT,
      buildEntryWrite({ phe_mg: 100 }),
      buildEntryWrite({ phe_mg: 8 }, { isCounted: false }),
    ]);

    expect(summary.getByText('100 / 300 mg')).toBeOnTheScreen();
    expect(summary.getByText(/Not counted: Phe 8 mg/)).toBeOnTheScreen();
    expect(summary.getByText(/Medications are not included/)).toBeOnTheScreen();
  });

  it('lists the largest contributors when a bar is pressed', async () => {
    const summary = await renderSummary([
      PHE_LIMIT,
      buildEntryWrite({ phe_mg: 20 }, { foodName: 'Apple' }),
      buildEntryWrite({ phe_mg: 90 }, { foodName: 'Potato' }),
    ]);

    fireEvent.press(summary.getByRole('button', { name: /^Phenylalanine/ }));

    expect(summary.getAllByText(/^(Apple|Potato)$/).map((text) => text.props.children)).toEqual([
      'Potato',
      'Apple',
    ]);
  });

  it('shows no total for a past day without entries', async () => {
    await renderSummary([PHE_LIMIT]);

    fireEvent.press(screen.getByRole('radio', { name: /March 9/ }));

    expect(await screen.findByText('Nothing logged on this day')).toBeOnTheScreen();
    expect(screen.queryByTestId('summary-card')).toBeNull();
  });

  it('names the author of another member’s entry, and the time of the last sync', async () => {
    const testPhone = await createTestPhone({ records: [buildEntryWrite({ phe_mg: 59 })] });

    renderScreen(await addMemberPhone(testPhone));

    expect(await screen.findByText(/by Alex/)).toBeOnTheScreen();
    expect(screen.getByText(/^Synced/)).toBeOnTheScreen();
  });

  it('announces that another member deleted the limits in force, until dismissed', async () => {
    const raisedLimit = buildLimitWrite(
      { phe_mg: { min: null, max: 350 } },
      { effectiveFrom: '2026-03-01' },
    );
    const testPhone = await createTestPhone({ records: [PHE_LIMIT, raisedLimit] });
    const { account, profileId, recordIds } = testPhone;
    const memberPhone = await addMemberPhone(testPhone);
    renderScreen(memberPhone);
    await screen.findByText('0 / 350 mg');

    await account.records.deleteRecords(profileId, 'limit-sets', [recordIds[1]]);
    await account.sync.syncNow();
    await act(() => memberPhone.account.sync.syncNow());

    const notice = await screen.findByText('The daily limits from Mar 1 were deleted.');
    expect(screen.getByText('0 / 300 mg')).toBeOnTheScreen();
    fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);
    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });

  it('shows neither a total nor an empty day until the first pull completes', async () => {
    const { server, registration, profileId } = await createTestPhone({
      records: [PHE_LIMIT, buildEntryWrite({ phe_mg: 250 })],
    });
    const phone = createSimulatedPhone(server);
    await phone.client.signIn(registration);
    await phone.account.profiles.refreshProfiles();
    phone.setOnline(false);
    await phone.account.profiles.selectProfile(profileId);

    renderScreen(phone);

    expect(await screen.findByText('Maya’s diary isn’t on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('summary-card')).toBeNull();
    expect(screen.queryByText('Nothing logged today')).toBeNull();

    act(() => phone.setOnline(true));
    expect(await screen.findByText('250 / 300 mg')).toBeOnTheScreen();
  });
});
