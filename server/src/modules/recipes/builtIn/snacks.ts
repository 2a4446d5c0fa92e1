import type { RecipeDefinition } from './recipeDefinition.ts';

export const SNACKS: RecipeDefinition[] = [
  {
    slug: 'butternut-fries',
    title: 'Paprika butternut fries',
    description: 'A dusting of cornstarch gives these oven fries their crisp edges.',
    illustration: 'fries',
    servings: 4,
    totalMinutes: 40,
    ingredients: [
      ['butternutSquash', 500, 'Butternut squash, peeled and seeded'],
      ['cornstarch', 20, 'Cornstarch'],
      ['paprika', 2, 'Sweet paprika'],
      ['oliveOil', 28, 'Olive oil'],
      ['salt', 3, 'Salt'],
    ],
    steps: [
      'Heat the oven to 425°F (220°C) and line a large baking sheet.',
      'Cut the squash into finger-thick sticks and pat them dry.',
      'Toss them with the cornstarch and paprika, then with the oil. Spread them out so that none touch.',
      'Bake for 30 minutes, turning once. Sprinkle with the salt and divide evenly.',
    ],
  },
  {
    slug: 'watermelon-cucumber-salad',
    title: 'Watermelon and cucumber salad',
    description: 'Cold, crunchy and good in a lunch box on a hot day.',
    illustration: 'salad',
    servings: 4,
    totalMinutes: 10,
    ingredients: [
      ['watermelon', 400, 'Watermelon, without rind'],
      ['cucumber', 200, 'Cucumber'],
      ['limeJuice', 20, 'Lime juice'],
      ['oliveOil', 14, 'Olive oil'],
      ['mint', 3, 'Fresh mint leaves'],
      ['salt', 1, 'Salt'],
    ],
    steps: [
      'Cut the watermelon into cubes and the cucumber into thin slices.',
      'Whisk the lime juice, oil and salt in a large bowl.',
      'Add the watermelon, cucumber and torn mint, toss gently and divide evenly. Serve cold.',
    ],
  },
  {
    slug: 'mango-ice-pops',
    title: 'Mango ice pops',
    description:
      'Ten minutes of work and a night in the freezer, with a strawberry layer at the tip.',
    illustration: 'icePops',
    servings: 6,
    totalMinutes: 10,
    ingredients: [
      ['mango', 280, 'Ripe mango, peeled and pitted'],
      ['orangeJuice', 120, 'Orange juice'],
      ['limeJuice', 10, 'Lime juice'],
      ['strawberry', 90, 'Strawberries, hulled'],
      ['sugar', 20, 'Sugar'],
    ],
    steps: [
      'Blend the strawberries with the sugar and divide between ice pop molds, one for each serving.',
      'Blend the mango with both juices until smooth, and pour it gently on top.',
      'Add the sticks and freeze for at least 6 hours.',
      'Dip the molds in warm water for a few seconds to release the pops.',
    ],
  },
];
