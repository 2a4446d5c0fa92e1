import { splitSearchWords } from '../../../../../domain/foods/searchText.ts';

const WORD_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Group 1 is the area of a full postcode in the UK, Canada, the US (ZIP+4) or the Netherlands. */
const POSTCODE_AREA_PATTERNS = [
  /^([A-Z]{1,2}\d[A-Z\d]?)\d[A-Z]{2}$/,
  /^([A-Z]\d[A-Z])\d[A-Z]\d$/,
  /^(\d{5})\d{4}$/,
  /^(\d{4})[A-Z]{2}$/,
];

/** Group 1 is the district of a central London subdistrict: "SW1" of "SW1A". */
const LONDON_SUBDISTRICT_PATTERN = /^((?:EC?|NW?|SE|SW|WC?)\d)[A-Z]$/;
const SUBDISTRICT_LETTERS = [...'ABCDEFGHJKMNPRSTUVWXY'];

/** Returns a key that ignores case, accents, spacing, punctuation and "St." for "Saint". */
export function toCityKey(name: string): string {
  const [firstWord = '', ...otherWords] = splitSearchWords(name);
  const isPrefix = otherWords.length > 0 && WORD_BY_ABBREVIATION.has(firstWord);
  return [isPrefix ? WORD_BY_ABBREVIATION.get(firstWord) : firstWord, ...otherWords].join('');
}

/** Reduces a postcode that names one street to its area: "sw1a 1aa" gives "SW1A". */
export function toPostcodeKey(postcode: string): string {
  const compactCode = postcode.toUpperCase().replace(/[^A-Z\d]/g, '');
  const areas = POSTCODE_AREA_PATTERNS.flatMap((pattern) => pattern.exec(compactCode)?.[1] ?? []);
  return areas[0] ?? compactCode;
}

/** Returns the keys that share the district of `postcodeKey`; none unless it is a subdistrict. */
export function listSiblingPostcodeKeys(postcodeKey: string): string[] {
  const district = LONDON_SUBDISTRICT_PATTERN.exec(postcodeKey)?.[1];
  return district ? SUBDISTRICT_LETTERS.map((letter) => district + letter) : [];
}

/** Returns the spelling for keyboards without umlauts: "Münster" gives "Muenster". */
export function expandUmlauts(name: string): string {
  return name.replace(/[äöü]/gi, '$&e');
}

/** Reverses that spelling, apart from the diacritic, which keys ignore: "Muenchen" gives "Munchen". */
export function contractUmlauts(name: string): string {
  return name.replace(/([aou])e/gi, '$1');
}
