import { splitFoodName } from './foodName.ts';

describe('splitFoodName', () => {
  it.each([
    ['Honey', 'Honey', ''],
    ['Apples, raw, with skin', 'Apples, raw', 'with skin'],
    ['Potatoes, boiled, cooked in skin, flesh', 'Potatoes, boiled', 'cooked in skin, flesh'],
    ['Rice, white, long-grain, regular, raw', 'Rice, white, raw', 'long-grain, regular'],
    ['Beef, dry-aged, lean, cooked', 'Beef, dry-aged, cooked', 'lean'],
    ['Pasta, gluten-free, corn, dry', 'Pasta, gluten-free, dry', 'corn'],
    ['Mixed fruit (peach, pear), sliced, sweet', 'Mixed fruit (peach, pear), sliced', 'sweet'],
    ['Jam, strawberry, reduced sugar', 'Jam, strawberry', 'reduced sugar'],
    ['Beverages, carbonated, cola, regular', 'Cola, regular', 'carbonated'],
    ['Beverages, carbonated, orange', 'Orange, carbonated', ''],
    ['Snacks, potato chips, plain, salted', 'Potato chips, plain', 'salted'],
    ['Apples, raw, without skin, cooked', 'Apples, raw, cooked', 'without skin'],
    ["Pears, raw (Includes foods for USDA's Food Distribution Program)", 'Pears, raw', ''],
    ['Snacks', 'Snacks', ''],
    [
      'Squash, summer, zucchini, includes skin, raw',
      'Squash, summer, zucchini, raw',
      'includes skin',
    ],
    [
      "Cereals ready-to-eat, KELLOGG, KELLOGG'S Corn Flakes",
      "KELLOGG'S Corn Flakes",
      'Cereals ready-to-eat',
    ],
    [
      'Grapes, red (European type, such as Thompson), raw',
      'Grapes, red, raw',
      'European type, such as Thompson',
    ],
    ['Pasta (weighed dry, before it is cooked)', 'Pasta (weighed dry, before it is cooked)', ''],
    ['Babyfood, fruit, pears, junior', 'Babyfood, fruit, pears', 'junior'],
    [
      'Infant formula, MEAD JOHNSON, ENFAMIL, with iron, powder',
      'Infant formula, ENFAMIL, powder',
      'MEAD JOHNSON, with iron',
    ],
  ])('splits %p', (name, title, detail) => {
    expect(splitFoodName(name)).toEqual({ title, detail });
  });
});
