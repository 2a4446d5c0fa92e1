import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toLocalDate } from '../../../../domain/dates/localDate.ts';
import { buildCustomFood, buildNutrients } from '../../../../domain/foods/testing/foodFactories.ts';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../../dev/testing/testPhone';

function buildSearchResponse(name) {
  const food = {
    id: name,
    name,
    brand: null,
    per100g: buildNutrients({ phe_mg: 10 }),
    servingG: null,
    baseUnit: 'g',
    servings: [],
    dataset: 'usdaSrLegacy',
    foodGroup: 'fruit',
    hasAspartame: false,
  };
  return { items: [food] };
}

async function openSearch(records = []) {
  const { phone, server } = await createTestPhone({ records });
  renderScreen(phone, 'FoodSearch', { params: { date: toLocalDate(new Date()), meal: 'dinner' } });
  return { server, searchField: await screen.findByLabelText('Search foods') };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T18:30'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('FoodSearchScreen', () => {
  it('shows only the results of the last search when an earlier one answers later', async () => {
    const { server, searchField } = await openSearch();
    const responders = {};
    server.addRoute(
      'GET /foods',
      ({ query }) => new Promise((resolve) => (responders[query.get('q')] = resolve)),
    );
    for (const query of ['pea', 'pear']) {
      fireEvent.changeText(searchField, query);
      await waitFor(() => expect(responders[query]).toBeDefined());
    }

    responders.pear(buildSearchResponse('Pears, raw'));
    await screen.findByText('Pears, raw');
    await act(async () => responders.pea(buildSearchResponse('Peas, green')));

    expect(screen.queryByText('Peas, green')).toBeNull();
    expect(screen.getByText('Pears, raw')).toBeOnTheScreen();
  });

  it('keeps its meal after a medical formula is added', async () => {
    const fields = buildCustomFood({ protein_equivalent_g: 8 }, { name: 'Berry formula' });
    await openSearch([{ collection: 'custom-foods', fields }]);

    fireEvent.press(await screen.findByText('Berry formula'));
    fireEvent.press(await screen.findByRole('button', { name: 'Add & next' }));
    await screen.findByText(/1 added/);

    expect(screen.getByText('Add to dinner')).toBeOnTheScreen();
  });

  describe('when the server fails', () => {
    async function searchWithFailingServer(query) {
      const fields = buildCustomFood({}, { name: 'Pear bar' });
      const { server, searchField } = await openSearch([{ collection: 'custom-foods', fields }]);
      server.addRoute('GET /foods', () => buildSearchResponse('Pears, raw'));
      server.setSwitches({ refuse: 500 });
      fireEvent.changeText(searchField, query);
      await screen.findByText(/The food database didn’t answer/);
      return server;
    }

    it('lists the own foods that match', async () => {
      await searchWithFailingServer('pear');

      expect(screen.getByText('Pear bar')).toBeOnTheScreen();
    });

    it('does not claim that the catalog has no match', async () => {
      await searchWithFailingServer('plum');

      expect(screen.getByText('“plum” isn’t on this phone')).toBeOnTheScreen();
    });

    it('lists the catalog’s foods after a retry', async () => {
      const server = await searchWithFailingServer('pear');

      server.setSwitches({ refuse: false });
      fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

      expect(await screen.findByText('Pears, raw')).toBeOnTheScreen();
    });
  });
});
