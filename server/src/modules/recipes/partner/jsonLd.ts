export type JsonLdNode = Record<string, unknown>;

const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&quot;': '"',
  '&#39;': "'",
  '&#039;': "'",
  '&nbsp;': ' ',
};

export function isNode(value: unknown): value is JsonLdNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** In JSON-LD, every property can hold one value or an array of them. */
export function listValues(value: unknown): unknown[] {
  return [value ?? []].flat();
}

/** Returns the nodes of `@type` Recipe in an array, a `@graph` or an `ItemList`. */
export function listRecipeNodes(value: unknown): JsonLdNode[] {
  return listValues(value)
    .filter(isNode)
    .flatMap((node): JsonLdNode[] =>
      listValues(node['@type']).includes('Recipe')
        ? [node]
        : listRecipeNodes(node['@graph'] ?? node.itemListElement ?? node.item),
    );
}

/** Returns one line of plain text that PostgreSQL can store, or '' for any other type of value. */
export function readText(value: unknown, maxLength = Infinity): string {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value)
    .replace(/&(amp|quot|#0?39|nbsp);/g, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .toWellFormed();
}

/** Flattens multi-line text, `HowToStep` and `HowToSection` values to their lines. */
export function readLines(value: unknown): string[] {
  return listValues(value).flatMap((element) => {
    if (isNode(element)) return readLines(element.itemListElement ?? element.text ?? element.name);
    if (typeof element !== 'string') return [];
    return element
      .split('\n')
      .map((line) => readText(line))
      .filter(Boolean);
  });
}
