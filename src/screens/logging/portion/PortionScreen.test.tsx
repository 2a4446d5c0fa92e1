import { fireEvent, screen } from '@testing-library/react-native';
import { toLocalDate } from '../../../../domain/dates/localDate.ts';
import { buildSnapshot } from '../../../../domain/foods/testing/foodFactories.ts';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../../dev/testing/testPhone';

async function openPortion(food, profile = {}) {
  const { phone, profileId } = await createTestPhone({ profile });
  const params = { date: toLocalDate(new Date()), meal: 'lunch', food };
  renderScreen(phone, 'Portion', { params });
  return { phone, profileId, amountField: await screen.findByLabelText('Amount') };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T12:30'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('PortionScreen', () => {
  it('keeps the amount after it reports a failed save', async () => {
    const { phone, amountField } = await openPortion(buildSnapshot({ phe_mg: 76 }));
    phone.databaseDriver.failingStatements = /INSERT INTO outbox/;
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    fireEvent.changeText(amountField, '120');
    fireEvent.press(screen.getByRole('button', { name: 'Add to lunch' }));

    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(amountField).toHaveDisplayValue('120');
  });

  it('offers an estimate without asking again once the policy is per food', async () => {
    await openPortion(buildSnapshot({ protein_g: 2 }), { estimatePolicy: 'perFood' });

    expect(screen.getByRole('switch', { name: /Estimate from protein/ })).not.toBeChecked();
    expect(screen.queryByText('Always estimate')).toBeNull();
  });

  it('saves an accepted estimate with its factor', async () => {
    const food = buildSnapshot({ protein_g: 2 }, { foodGroup: 'fruit' });
    const { phone, profileId } = await openPortion(food);

    fireEvent.press(screen.getByRole('button', { name: 'Only this food' }));
    await screen.findByRole('switch', { name: /Estimate from protein/, checked: true });
    fireEvent.press(screen.getByRole('button', { name: 'Add to lunch' }));
    await screen.findByText(/^Added Potatoes/);

    expect(await phone.account.records.listRecords(profileId, 'food-entries')).toMatchObject([
      { nutrients: { phe_mg: 62 }, estimates: { phe_mg: { factor: 31 } } },
    ]);
  });

  it('warns about aspartame in place of an estimate', async () => {
    await openPortion(buildSnapshot({ protein_g: 0 }, { hasAspartame: true }));

    expect(screen.getByText('Contains aspartame.')).toBeOnTheScreen();
    expect(screen.queryByText('Always estimate')).toBeNull();
  });

  it('does not warn about aspartame on a profile that does not track phenylalanine', async () => {
    const profile = { condition: 'UCD', trackedNutrients: ['protein_g'] };

    await openPortion(buildSnapshot({}, { hasAspartame: true }), profile);

    expect(screen.queryByText(/aspartame/i)).toBeNull();
  });
});
