const SEGMENT_SEPARATOR_PATTERN = /, (?![^(]*\))/;

/** USDA categories and a program note that add nothing to the rest of a name. */
const REDUNDANT_TEXT_PATTERN = /^(Beverages|Snacks), | \(Includes foods for USDA[^)]*\)/g;

/** Other categories and formula manufacturers, which precede the segments that name the food. */
const CATEGORY_SEGMENT_PATTERN =
  /^(carbonated|Cereals ready-to-eat|ABBOTT NUTRITION|MEAD JOHNSON|PBM PRODUCTS)$/;

// In order of precedence. Preparation can change the amino acids per 100 g several times over.
const PREPARATION_PATTERNS = [
  /\b((un|pre)?cooked|boiled)\b/i,
  /\braw\b/i,
  /\b(baked|fried|roasted|steamed|grilled|dry|dried|dehydrated|canned|(un)?prepared)\b/i,
  /\b(powder|concentrate|ready.to.feed)\b/i,
];

function findPreparationIndex(segments: string[]): number | undefined {
  return PREPARATION_PATTERNS.map((pattern) =>
    segments.findIndex((segment) => pattern.test(segment)),
  ).find((index) => index !== -1);
}

function listNameIndexes(segments: string[]): number[] {
  // The second segment of a baby food is a subcategory, as in "Babyfood, fruit, pears".
  const segmentCount = segments[0] === 'Babyfood' ? 3 : 2;
  const indexes = segments.flatMap((segment, index) =>
    CATEGORY_SEGMENT_PATTERN.test(segment) && index < segments.length - 1 ? [] : index,
  );
  return indexes.slice(0, segmentCount);
}

/** Splits a catalog name for display. The title keeps the segment that says raw or cooked. */
export function splitFoodName(name: string): { title: string; detail: string } {
  const segments = name.replace(REDUNDANT_TEXT_PATTERN, '').split(SEGMENT_SEPARATOR_PATTERN);
  const titleIndexes = [...listNameIndexes(segments), findPreparationIndex(segments)];
  const title = segments.filter((_, index) => titleIndexes.includes(index)).join(', ');
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    detail: segments.filter((_, index) => !titleIndexes.includes(index)).join(', '),
  };
}
