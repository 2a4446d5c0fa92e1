const ASPARTAME_PATTERN = /aspartam|nutrasweet|\be ?(951|962)\b|phenylketonurics/i;
const NEGATED_ASPARTAME_PATTERN = /\b(no|without|free (of|from)) aspartame|aspartame[- ]free/gi;
const NAMED_SWEETENER_PATTERN = /sucralose|acesulfame|saccharin|cyclamate|neotame|advantame/i;
const UNNAMED_SWEETENER_PATTERN =
  /(artificial|low.calorie) sweetener|artificially sweetened|sugar.?(free|less)|\bdiet(etic)?\b|carbonated.*low calorie/i;
const LOW_CALORIE_DRINK_PATTERN =
  /^(?=.*\b(beverages|drink|cola|lemonade|juice)\b).*\b(zero|light(?! syrup)|low carb|calorie.free|reduced (sugar|calorie))\b/i;

/** `text` is a food's name or ingredient list. E962 is a salt of aspartame. */
export function mentionsAspartame(text: string): boolean {
  return ASPARTAME_PATTERN.test(text.replace(NEGATED_ASPARTAME_PATTERN, ''));
}

/** True when `text` indicates an artificial sweetener, which can be or accompany aspartame. */
export function mentionsArtificialSweetener(text: string): boolean {
  return (
    mentionsAspartame(text) ||
    NAMED_SWEETENER_PATTERN.test(text) ||
    UNNAMED_SWEETENER_PATTERN.test(text) ||
    LOW_CALORIE_DRINK_PATTERN.test(text)
  );
}
