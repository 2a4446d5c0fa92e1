import type { FoodGroup } from '../../../../../domain/foods/food.ts';

/** The first pattern that matches selects the group. */
type GroupRules = readonly (readonly [RegExp, FoodGroup])[];

const CORN_PATTERN =
  /\b(corn(?! (syrup|oil|salad))|maize|(pop|sweet)corn|corn(meal|starch|flakes|bread|nuts)|polenta|grits|hominy|masa|(tortilla|nacho) chips|taco shells)\b/i;
const INFANT_FORMULA_PATTERN = /\b(infant|child|toddler|baby) formula\b/i;
const SOY_PATTERN = /\b(soya?|prosobee|isomil)\b/i;

/** Matched against the USDA food group code, such as 0900. */
const USDA_RULES: GroupRules = [
  [/^01/, 'dairy'],
  [/^(05|07|10|13|15|17)/, 'meat'],
  [/^(08|18|20)/, 'grains'],
  [/^09/, 'fruit'],
  [/^11/, 'vegetables'],
  [/^12/, 'nuts'],
  [/^16/, 'legumes'],
];

/** Matched against the BLS code. */
const BLS_RULES: GroupRules = [
  [/^(M|E1)/, 'dairy'],
  [/^[BCDE]/, 'grains'],
  [/^(F|H5)/, 'fruit'],
  [/^(G7|H(0|11|6|7|8))/, 'legumes'],
  [/^[GK]/, 'vegetables'],
  [/^H[1-4]/, 'nuts'],
  [/^[TUVW]/, 'meat'],
];

/** Matched against the Branded Foods category, such as "Canned Fruit". */
const BRANDED_RULES: GroupRules = [
  [
    /sauce|soup|dinner|meal(s|$)|sandwich|snack|substitute|plant based|vegetarian|additive/i,
    'other',
  ],
  [/nut & seed/i, 'nuts'],
  [/cheese|yogurt|milk|cream|^eggs/i, 'dairy'],
  [/meat|poultry|sausage|salami|fish|seafood|tuna/i, 'meat'],
  [/bread|cereal|pasta|noodle|rice|flour|cookie|cracker|cake|pastr|dough|grain/i, 'grains'],
  [/beans|lentil/i, 'legumes'],
  [/^(canned|frozen) fruit/i, 'fruit'],
  [/^(canned |frozen )?vegetables|^tomatoes|potatoes/i, 'vegetables'],
];

/** `foodText` is the name or main ingredient, which can override the source's category. */
function selectFoodGroup(rules: GroupRules, category: string, foodText: string): FoodGroup {
  if (INFANT_FORMULA_PATTERN.test(foodText))
    return SOY_PATTERN.test(foodText) ? 'legumes' : 'dairy';

  const group = rules.find(([pattern]) => pattern.test(category))?.[1] ?? 'other';
  const canBeCorn = group === 'grains' || group === 'vegetables' || group === 'other';
  return canBeCorn && CORN_PATTERN.test(foodText) ? 'corn' : group;
}

export function getUsdaFoodGroup(groupCode: string, name: string): FoodGroup {
  return selectFoodGroup(USDA_RULES, groupCode.padStart(4, '0'), name);
}

export function getBlsFoodGroup(blsCode: string, name: string): FoodGroup {
  return selectFoodGroup(BLS_RULES, blsCode, name);
}

export function getBrandedFoodGroup(
  category: string,
  name: string,
  ingredients: string,
): FoodGroup {
  const [firstIngredient] = ingredients.split(',', 1);
  return selectFoodGroup(BRANDED_RULES, category, `${name}; ${firstIngredient}`);
}
