import type { RecipeDefinition } from './recipeDefinition.ts';

export const DESSERTS: RecipeDefinition[] = [
  {
    slug: 'baked-cinnamon-apples',
    title: 'Baked cinnamon apples',
    description:
      'Soft apples in their own buttery caramel. They make the whole kitchen smell of fall.',
    illustration: 'bakedApples',
    servings: 4,
    totalMinutes: 45,
    ingredients: [
      ['apple', 600, 'Apples, cored, one for each serving'],
      ['butter', 28, 'Unsalted butter, soft'],
      ['brownSugar', 40, 'Brown sugar'],
      ['cinnamon', 2, 'Ground cinnamon'],
      ['orangeJuice', 80, 'Orange juice'],
    ],
    steps: [
      'Heat the oven to 375°F (190°C).',
      'Score the skin once around the middle of each apple, and stand them in a small baking dish.',
      'Mash the butter, sugar and cinnamon together and press it into the centers. Pour the juice around them.',
      'Bake for 35 to 40 minutes, until a knife slides in easily. Cool a little, then spoon the syrup over.',
    ],
  },
  {
    slug: 'vanilla-melting-cookies',
    title: 'Vanilla melting cookies',
    description: 'Pale, crumbly cookies with no flour or egg. One serving is three cookies.',
    illustration: 'cookies',
    servings: 8,
    totalMinutes: 35,
    ingredients: [
      ['cornstarch', 200, 'Cornstarch'],
      ['butter', 80, 'Unsalted butter, soft'],
      ['sugar', 70, 'Sugar'],
      ['coconutMilk', 50, 'Canned coconut milk'],
      ['vanilla', 4, 'Vanilla extract'],
      ['salt', 1, 'Salt'],
    ],
    steps: [
      'Heat the oven to 350°F (180°C) and line a baking sheet.',
      'Beat the butter, sugar, vanilla and salt until pale, then beat in the coconut milk.',
      'Work in the cornstarch to make a soft dough. If it cracks, add water a teaspoon at a time.',
      'Roll three equal balls for each serving, and flatten them lightly with a fork.',
      'Bake for 14 to 16 minutes, until golden underneath. Let them cool on the sheet, as they are fragile while warm.',
    ],
  },
];
