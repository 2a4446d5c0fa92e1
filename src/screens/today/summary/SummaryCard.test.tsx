import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildEntryWrite,
  buildLimitWrite,
  NOW,
  PHE_LIMIT,
  renderToday,
} from '../../../../dev/testing/todayFixtures';

const INCOMPLETE_DAY = [
  PHE_LIMIT,
  buildEntryWrite({ phe_mg: 100 }),
  buildEntryWrite({}, { foodName: 'Papaya' }),
];

async function renderSummary(records, profile = {}) {
  await renderToday(records, profile);
  return within(await screen.findByTestId('summary-card'));
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('SummaryCard', () => {
  it('shows the total with a link to the limits when none is set', async () => {
    const summary = await renderSummary([buildEntryWrite({ phe_mg: 59 })]);

    expect(summary.getByLabelText('59 mg so far')).toBeOnTheScreen();
    expect(summary.getByRole('button', { name: 'Set a limit' })).toBeOnTheScreen();
  });

  it('shows an incomplete total as a bound', async () => {
    const summary = await renderSummary(INCOMPLETE_DAY);

    expect(summary.getByText('at least 100 / 300 mg')).toBeOnTheScreen();
    expect(summary.getByLabelText('at most 200 mg left')).toBeOnTheScreen();
  });

  it('names the foods that lack values in Review', async () => {
    const summary = await renderSummary(INCOMPLETE_DAY);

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
  });

  it.each([
    ['phe_mg', 1],
    ['protein_g', 0],
  ])('for %s shows %i notes about medications', async (nutrient, expectedCount) => {
    const summary = await renderSummary([], { trackedNutrients: [nutrient] });

    expect(summary.queryAllByText(/Medications are not included/)).toHaveLength(expectedCount);
  });

  it('shows nonzero uncounted amounts apart from the bar', async () => {
    const summary = await renderSummary(
      [
        PHE_LIMIT,
        buildEntryWrite({ phe_mg: 100 }),
        buildEntryWrite({ phe_mg: 8 }, { isCounted: false }),
      ],
      { trackedNutrients: ['phe_mg', 'protein_equivalent_g'] },
    );

    expect(summary.getByText('100 / 300 mg')).toBeOnTheScreen();
    expect(summary.getByText(/Not counted: Phe 8 mg/)).not.toHaveTextContent(/Formula/);
  });

  it('lists the largest contributors when a bar is pressed', async () => {
    const summary = await renderSummary([
      PHE_LIMIT,
      buildEntryWrite({ phe_mg: 20 }, { foodName: 'Apple' }),
      buildEntryWrite({ phe_mg: 90 }, { foodName: 'Potato' }),
    ]);

    fireEvent.press(summary.getByRole('button', { name: /^Phenylalanine/ }));

    const foodNames = summary.getAllByText(/^(Apple|Potato)$/).map((text) => text.props.children);
    expect(foodNames).toEqual(['Potato', 'Apple']);
  });
});
