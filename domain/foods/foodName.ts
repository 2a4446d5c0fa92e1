const SEGMENT_SEPARATOR_PATTERN = /, (?![^(]*\))/;

/** USDA categories and a program note that add nothing to the rest of a name. */
const REDUNDANT_TEXT_PATTERN = /^(Beverages|Snacks), | \(Includes foods for USDA[^)]*\)/g;

/** Without its category, the soda "Beverages, carbonated, orange" would read as the fruit. */
const SODA_PATTERN = /^carbonated, ([^,]+)$/;

/** Other categories and formula manufacturers, which precede the segments that name the food. */
const CATEGORY_SEGMENT_PATTERN =
  /^(carbonated|Cereals ready-to-eat|ABBOTT NUTRITION|MEAD JOHNSON|PBM PRODUCTS)$/;

/** The second segment of these names is a subcategory, as in "Babyfood, fruit, pears". */
const SUBCATEGORY_PATTERN = /^(Babyfood|Squash, (summer|winter)),/;

/** A segment that the next one repeats: "KELLOGG, KELLOGG'S Corn Flakes". */
const REPEATED_SEGMENT_PATTERN = /(^|, )([^,]+), (?=\2\b)/i;

/** A parenthesis this long explains the food, and does not tell it from another. */
const LONG_NOTE_PATTERN = / \([^)]{25,}\)/g;

// In order of precedence. Preparation can change the amino acids per 100 g several times over.
const PREPARATION_PATTERNS = [
  /\b((un|pre)?cooked|boiled)\b/i,
  /\braw\b/i,
  /\b(baked|fried|roasted|steamed|grilled|dry|dried|dehydrated|canned|(un)?prepared)\b/i,
  /\b(powder|concentrate|ready.to.feed)\b/i,
];

export function mentionsPreparation(text: string): boolean {
  return PREPARATION_PATTERNS.some((pattern) => pattern.test(text));
}

function findPreparationIndex(segments: string[]): number | undefined {
  return PREPARATION_PATTERNS.map((pattern) =>
    segments.findIndex((segment) => pattern.test(segment)),
  ).find((index) => index !== -1);
}

function listNameIndexes(segments: string[]): number[] {
  const segmentCount = SUBCATEGORY_PATTERN.test(segments.join(', ')) ? 3 : 2;
  const indexes = segments.flatMap((segment, index) =>
    CATEGORY_SEGMENT_PATTERN.test(segment) && index < segments.length - 1 ? [] : index,
  );
  return indexes.slice(0, segmentCount);
}

/** Splits a catalog name for display. The title keeps the segment that says raw or cooked. */
export function splitFoodName(name: string): { title: string; detail: string } {
  const segments = name
    .replace(REDUNDANT_TEXT_PATTERN, '')
    .replace(SODA_PATTERN, '$1, carbonated')
    .replace(REPEATED_SEGMENT_PATTERN, '$1')
    .split(SEGMENT_SEPARATOR_PATTERN);
  const titleIndexes = [...listNameIndexes(segments), findPreparationIndex(segments)];
  const fullTitle = segments.filter((_, index) => titleIndexes.includes(index)).join(', ');
  const note = fullTitle.match(LONG_NOTE_PATTERN)?.find((text) => !mentionsPreparation(text)) ?? '';
  const title = fullTitle.replace(note, '');
  const details = segments.filter((_, index) => !titleIndexes.includes(index));
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    detail: [note.trim().slice(1, -1), ...details].filter(Boolean).join(', '),
  };
}
