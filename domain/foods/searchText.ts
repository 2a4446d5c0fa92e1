/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** Splits `text` into lowercase words without accents, apostrophes or punctuation. */
export function splitSearchWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalizedText.match(/\d+(?:\.\d+)?|\p{L}+/gu) ?? [];
}

/**
 * Returns the key that the singular and the plural of `word` share. It need not be a real word:
 * "berry" and "berries" give "berri".
 */
export function stemSearchWord(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/(lea|loa|hal|cal)ves$/, '$1f')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(.i|..o|ch|sh|ss|x)e$/, '$1')
    .replace(/([^aeiou])y$/, '$1i');
}

export type SearchWord = { text: string; stem: string };

export function listSearchWords(text: string): SearchWord[] {
  return splitSearchWords(text).map((word) => ({ text: word, stem: stemSearchWord(word) }));
}

/** True when each of `queryWords`, in any order, starts or inflects one of `words`. */
export function matchesSearchWords(
  words: readonly SearchWord[],
  queryWords: readonly SearchWord[],
): boolean {
  return queryWords.every(({ text, stem }) =>
    words.some((word) => word.text.startsWith(text) || word.stem === stem),
  );
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return matchesSearchWords(listSearchWords(text), listSearchWords(query));
}
