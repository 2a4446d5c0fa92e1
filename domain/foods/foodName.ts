const TITLE_SEGMENT_COUNT = 2;
const SEGMENT_SEPARATOR_PATTERN = /, (?![^(]*\))/;

// In order of precedence. Preparation can change the amino acids per 100 g several times over.
const PREPARATION_PATTERNS = [
  /\b(raw|(un|pre)?cooked|boiled)\b/i,
  /\b(baked|fried|roasted|steamed|grilled|dry|dried|dehydrated|canned|(un)?prepared)\b/i,
];

function findPreparationIndex(segments: string[]): number | undefined {
  return PREPARATION_PATTERNS.map((pattern) =>
    segments.findIndex((segment) => pattern.test(segment)),
  ).find((index) => index !== -1);
}

/** Splits a catalog name for display. The title keeps the segment that says raw or cooked. */
export function splitFoodName(name: string): { title: string; detail: string } {
  const segments = name.split(SEGMENT_SEPARATOR_PATTERN);
  const preparationIndex = findPreparationIndex(segments);
  const isInTitle = (index: number) => index < TITLE_SEGMENT_COUNT || index === preparationIndex;
  return {
    title: segments.filter((_, index) => isInTitle(index)).join(', '),
    detail: segments.filter((_, index) => !isInTitle(index)).join(', '),
  };
}
