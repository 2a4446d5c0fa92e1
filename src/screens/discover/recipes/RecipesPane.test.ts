import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../../dev/testing/testPhone';
import { UNKNOWN_NUTRIENTS } from '../../../../domain/foods/nutrientAmounts.ts';
import { createPartnerRecipeSnapshot } from '../../../../domain/foods/snapshots.ts';

function buildRecipe(title, pheMg, overrides = {}) {
  const perServing = { ...UNKNOWN_NUTRIENTS, phe_mg: pheMg };
  return {
    id: title,
    title,
    description: null,
    category: null,
    servings: 4,
    totalMinutes: null,
    imageUrl: null,
    illustration: 'coveredDish',
    ingredients: [],
    steps: [],
    perServing,
    food: createPartnerRecipeSnapshot({ id: title, title, perServing }),
    ...overrides,
  };
}

async function renderRecipes(items, { isOnline = true } = {}) {
  const { server, phone } = await createTestPhone();
  const partner = { name: 'Test Kitchen', fetchedAt: '2025-03-25T12:00:00.000Z' };
  server.addRoute('GET /recipes', () => ({ items, partner }));
  phone.setOnline(isOnline);
  renderScreen(phone, 'Tabs', { params: { screen: 'Discover' } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Recipes' }));
}

it('credits the partner', async () => {
  await renderRecipes([buildRecipe('Soup', 38)]);

  expect(await screen.findByText('From Test Kitchen')).toBeOnTheScreen();
});

it('shows a missing amount as unknown', async () => {
  await renderRecipes([buildRecipe('Pears', null)]);

  expect(await screen.findByText('Phe unknown')).toBeOnTheScreen();
});

it('says why "Fits today" has no answer without a maximum', async () => {
  await renderRecipes([buildRecipe('Soup', 38)]);

  fireEvent.press(await screen.findByText('Fits today'));

  expect(await screen.findByText(/Set a daily maximum/)).toBeOnTheScreen();
});

it('scales the ingredients to the chosen servings', async () => {
  await renderRecipes([
    buildRecipe('Soup', 38, { ingredients: [{ text: 'Carrots', grams: 400 }] }),
  ]);
  fireEvent.press(await screen.findByText('Soup'));

  fireEvent.press(await screen.findByRole('button', { name: 'More servings' }));

  expect(await screen.findByText('500 g')).toBeOnTheScreen();
});

it('needs a connection', async () => {
  await renderRecipes([buildRecipe('Soup', 38)], { isOnline: false });

  expect(await screen.findByText('Connect to the internet to browse recipes.')).toBeOnTheScreen();
});
