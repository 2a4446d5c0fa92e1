import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(splitSearchWords(words).map(stemSearchWord));
}

export const STOP_WORDS = createStemSet('a an and or of the to for by as n');

/** The words after one of these describe what accompanies the food. */
export const PREPOSITIONS = createStemSet('with without in from on made');

/** People add these to a query without meaning a different food. */
export const OPTIONAL_QUERY_WORDS = createStemSet(`
  fresh plain organic natural regular homemade ripe raw cooked boiled steamed sliced slice chopped
  diced grated piece small medium large cup glass bowl with in on`);

/** Describe the ordinary form of a food. */
export const NEUTRAL_WORDS = createStemSet(`
  fresh whole plain regular common all type variety commercial commercially prepared species class
  year round average ripe mature fluid milkfat added vitamin d enriched pasteurised drained solid
  includes flesh broiler fryer only separable trimmed grade composite retail cut tap table generic
  ready serve eat heat moist domesticated kernel granulated salted infusion brewed unheated`);

/** Distinguish equally ordinary variants of a food. */
export const VARIANT_WORDS = createStemSet(`
  white red green yellow brown black sweet summer winter long grain wheat skin peel peeled unpeeled
  salt lean fat meat reduced lowfat nonfat skim skimmed semi unenriched unsweetened unsalted smooth
  style seed ground sliced chopped bottled drinking cooking fortified min max matter atlantic`);

export const COOKING_WORDS = createStemSet(`
  cooked boiled baked roasted steamed grilled broiled braised stewed poached simmered microwaved`);

export const PRESERVATION_WORDS = createStemSet(`
  canned frozen deep dried dry fried smoked sweetened toasted unprepared uncooked pickled`);

/** Mark a form, a part or a market that few people mean unless they type it. */
export const UNCOMMON_WORDS = createStemSet(`
  powder powdered dehydrated concentrate condensed evaporated imitation substitute alternative
  meatless mix dough instant industrial candied sprouted leaves babyfood infant toddler junior
  strained restaurant school alaska native navajo apache hopi shoshone indian imported zealand
  australian giblet liver heart kidney gizzard brain tongue feet neck back tail stomach lung spleen
  mechanically overripe`);

export const RAW_STEM = 'raw';

/** USDA starts many names with one of these categories, and names the food after it. */
export const CATEGORY_PATTERN =
  /^(nuts|seeds|fish|crustaceans|mollusks|spices|melons|squash(, (summer|winter))?|cheese|(alcoholic |carbonated )?beverages?(, carbonated)?|cereals( ready-to-eat)?|candies|snacks|sweeteners?|desserts|game meat|leavening agents|fast foods?|salad dressing),/i;
