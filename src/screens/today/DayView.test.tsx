import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildEntryWrite, NOW, PHE_LIMIT, renderToday } from '../../../dev/testing/todayFixtures';

const BREAKFAST = buildEntryWrite({ phe_mg: 50 }, { meal: 'breakfast' });
const PREVIOUS_LUNCH = buildEntryWrite(
  { phe_mg: 90 },
  { localDate: '2026-03-09', loggedAt: new Date('2026-03-09T12:00:00').toISOString() },
);
const SICK_DAY = {
  collection: 'day-statuses',
  fields: { localDate: '2026-03-10', status: 'sick' },
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('DayView', () => {
  it('shows no total for a past day without entries', async () => {
    await renderToday([PHE_LIMIT]);

    fireEvent.press(await screen.findByRole('radio', { name: /March 9/ }));

    expect(await screen.findByText('Nothing logged on this day')).toBeOnTheScreen();
    expect(screen.queryByTestId('summary-card')).toBeNull();
  });

  it('includes protein equivalent in the total of a meal with formula', async () => {
    const formula = buildEntryWrite({ phe_mg: 0, protein_equivalent_g: 15 }, { meal: 'formula' });

    await renderToday([formula, formula]);

    const meal = within(await screen.findByLabelText('Formula'));
    expect(meal.getByText('0 mg · 30 g PE')).toBeOnTheScreen();
  });

  it('copies yesterday’s lunch at lunchtime', async () => {
    await renderToday([PHE_LIMIT, PREVIOUS_LUNCH, BREAKFAST]);

    await pressButton(/Copy yesterday’s lunch/);

    expect(await screen.findByText('140 / 300 mg')).toBeOnTheScreen();
  });

  it('removes a copy with Undo', async () => {
    await renderToday([PHE_LIMIT, PREVIOUS_LUNCH, BREAKFAST]);
    await pressButton(/Copy yesterday’s lunch/);
    await screen.findByText('140 / 300 mg');

    await pressButton('Undo');

    expect(await screen.findByText('50 / 300 mg')).toBeOnTheScreen();
  });

  it('opens the editor of an empty emergency card from a sick day', async () => {
    await renderToday([SICK_DAY]);

    await pressButton('Fill in the card');

    expect(await screen.findByLabelText('Sick-day plan from the clinic')).toBeOnTheScreen();
  });

  it('compares with the limit again once the sick day mark is removed', async () => {
    await renderToday([PHE_LIMIT, BREAKFAST, SICK_DAY]);

    await pressButton('Remove this mark');

    expect(await screen.findByText('50 / 300 mg')).toBeOnTheScreen();
  });
});
