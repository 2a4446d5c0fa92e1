import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(splitSearchWords(words).map(stemSearchWord));
}

export const STOP_WORDS = createStemSet('a an and or of the to for by as n');

/** The words after one of these describe what accompanies the food. */
export const PREPOSITIONS = createStemSet('with without in from on made');

/** The words after one of these name what the food lacks. */
export const NEGATIONS = createStemSet('without no not non');

/** Forms, containers and shops, which people add to a query without meaning a different food. */
export const OPTIONAL_QUERY_WORDS = createStemSet(`
  fresh plain organic natural regular homemade ripe raw cooked boiled steamed sliced chopped diced
  grated slice piece fillet small medium large red yellow chunk mini with in on
  cup glass bowl pouch tub jar bottle carton box bag pack packet
  tesco asda sainsburys morrisons waitrose aldi lidl walmart costco kirkland kroger`);

/** Single out the standard product among its variants. */
export const STANDARD_WORDS = createStemSet(
  'plain regular original whole ripe all purpose enriched',
);

/** Describe the ordinary form of a food. */
export const NEUTRAL_WORDS = createStemSet(`
  fresh common type variety commercial commercially prepared
  species class year round average mature fluid milkfat added vitamin d pasteurised
  drained solid includes flesh broiler fryer only separable trimmed grade composite retail cut tap
  table generic ready serve heat moist domesticated kernel granulated salted infusion brewed
  unheated unfortified seedless equal volume popped preserves`);

/** Distinguish equally ordinary variants of a food. */
export const VARIANT_WORDS = createStemSet(`
  white red green yellow brown black sweet summer winter long grain wheat skin peel peeled unpeeled
  salt lean fat meat reduced lowfat nonfat skim skimmed semi unenriched unsweetened unsalted smooth
  style seed ground sliced chopped bottled drinking cooking fortified min max matter atlantic home
  recipe mixed firm bleached light water strained junior toddler air`);

/** After a food's name, one of these makes it another food: "Lemon peel", "Beet greens". */
export const PART_WORDS = new Set(
  splitSearchWords('peel skin skins seed seeds leaves greens fat salt water wheat'),
);

export const OUTER_PART_WORDS = createStemSet('skin peel');

/** The kinds that most households buy. They decide the order for a wide query such as "cheese". */
export const EVERYDAY_WORDS = createStemSet(`
  apple orange strawberry grape tomato potato vegetable olive canola sunflower vanilla chocolate
  butter cheddar mozzarella parmesan swiss cheese chicken beef pork breast cod salmon tuna almond
  cashew kidney pinto wheat corn oat rice iceberg romaine cantaloupe butternut cola sponge poultry`);

export const COOKING_WORDS = createStemSet(`
  cooked boiled baked roasted steamed grilled broiled braised stewed poached simmered microwaved`);

export const PRESERVATION_WORDS = createStemSet(`
  canned frozen deep dried dry fried smoked sweetened toasted unprepared uncooked pickled`);

/** Mark a form, a part or a market that few people mean unless they type it. */
export const UNCOMMON_WORDS = createStemSet(`
  powder powdered dehydrated concentrate condensed evaporated imitation substitute alternative
  meatless mix dough instant purchased industrial candied sprouted babyfood
  restaurant school alaska native navajo apache hopi shoshone imported zealand australian giblet
  liver heart gizzard brain tongue feet neck back tail stomach lung spleen mechanically dietary`);

/** These words stop mattering once a name says "prepared with" water or milk. */
export const PREPARATION_WORDS = createStemSet('powder concentrate condensed mix dry frozen milk');

/** Notes in parentheses, and fixed USDA phrases that say nothing about how plain a food is. */
export const NOTE_PATTERN =
  /\([^)]*\)|\d+ grams protein.*|calcium sulfate.*|dry heat|salad or cooking|canned or bottled|ready.to.(bake or -fry|drink|serve|heat|feed)/gi;

/** A segment in capitals before the one that names the food: "KELLOGG, KELLOGG'S Corn Flakes". */
export const MANUFACTURER_PATTERN = /^\s*(Mc)?[A-Z][A-Z'&.\s-]{2,},/;

/** A segment of a name that leaves only a trimming of the food: "Chicken, skin only". */
export const TRIMMING_PATTERN =
  /^\s*(skin|skin only|(separable |external |seam )?fat( only)?)\s*$/i;

/** USDA starts many names with a category that people do not say: "Nuts, almonds". */
export const IMPLIED_CATEGORY_PATTERN =
  /^(nuts|seeds|fish|crustaceans|mollusks|spices|melons|beverages(?!, carbonated)|snacks|sweeteners?|desserts|game meat|pork, cured),/i;

/** A category that can change the meaning of the word after it: "Cheese, cream". */
export const DEFINING_CATEGORY_PATTERN =
  /^(squash(, (summer|winter))?|cheese|(alcoholic|carbonated) beverages?|beverages, carbonated|cereals( ready-to-eat)?|candies|fast foods?|salad dressing|leavening agents),/i;

/** A category whose last word says what the food is: a salad dressing is not a salad. */
export const COMPOUND_CATEGORY_PATTERN = /^salad dressing/i;
