import type { RecipeDefinition } from './recipeDefinition.ts';

export const BREAKFASTS: RecipeDefinition[] = [
  {
    slug: 'strawberry-peach-smoothie',
    title: 'Strawberry and peach smoothie',
    description:
      'Thick, pink and ready before the school bus. Frozen fruit makes it creamy without milk.',
    illustration: 'smoothie',
    servings: 2,
    totalMinutes: 5,
    ingredients: [
      ['strawberry', 150, 'Strawberries, hulled and frozen'],
      ['peach', 130, 'Ripe peach, pitted'],
      ['orangeJuice', 180, 'Orange juice'],
      ['coconutMilk', 20, 'Canned coconut milk'],
      ['mapleSyrup', 10, 'Maple syrup'],
    ],
    steps: [
      'Pour the orange juice, coconut milk and maple syrup into a blender.',
      'Add the peach and the frozen strawberries.',
      'Blend for about a minute, until smooth. Add a splash of water if it is too thick for a straw.',
      'Divide evenly between glasses and drink while cold.',
    ],
  },
  {
    slug: 'blueberry-tapioca',
    title: 'Blueberry tapioca pots',
    description:
      'A soft, vanilla-scented pudding under warm berries. Make it the night before for a quick morning.',
    illustration: 'pudding',
    servings: 4,
    totalMinutes: 50,
    ingredients: [
      ['tapioca', 70, 'Small tapioca pearls, dry'],
      ['water', 520, 'Water'],
      ['coconutMilk', 100, 'Canned coconut milk'],
      ['mapleSyrup', 45, 'Maple syrup'],
      ['vanilla', 4, 'Vanilla extract'],
      ['blueberry', 160, 'Blueberries'],
      ['lemonJuice', 5, 'Lemon juice'],
    ],
    steps: [
      'Soak the tapioca in the water, in a saucepan, for 30 minutes.',
      'Stir in the coconut milk and two thirds of the syrup. Simmer gently for 12 to 15 minutes, stirring often, until the pearls are clear. Add the vanilla.',
      'In a small pan, cook the blueberries with the lemon juice and the rest of the syrup for 5 minutes, until they burst.',
      'Divide the pudding evenly between pots and spoon the berries on top. Eat warm, or chill for up to 2 days.',
    ],
  },
  {
    slug: 'sunrise-fruit-bowl',
    title: 'Sunrise fruit bowl with lime and mint',
    description: 'Four colors of fruit in a sweet lime dressing that children can mix themselves.',
    illustration: 'fruitBowl',
    servings: 4,
    totalMinutes: 15,
    ingredients: [
      ['cantaloupe', 240, 'Cantaloupe, peeled and seeded'],
      ['pineapple', 160, 'Pineapple, peeled and cored'],
      ['strawberry', 140, 'Strawberries, hulled'],
      ['blueberry', 80, 'Blueberries'],
      ['limeJuice', 20, 'Lime juice'],
      ['mapleSyrup', 20, 'Maple syrup'],
      ['mint', 3, 'Fresh mint leaves'],
    ],
    steps: [
      'Cut the cantaloupe and pineapple into bite-size cubes and halve the strawberries.',
      'Chop the mint finely and stir it into the lime juice and maple syrup.',
      'Toss all the fruit with the dressing and leave it for 5 minutes.',
      'Divide evenly between bowls.',
    ],
  },
];
