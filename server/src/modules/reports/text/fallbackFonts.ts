import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

/** `@fontsource-variable` packages, in order of preference. */
const FAMILIES = [
  'noto-emoji',
  'noto-sans-arabic',
  'noto-sans-devanagari',
  'noto-sans-bengali',
  'noto-sans-tamil',
  'noto-sans-telugu',
  'noto-sans-kannada',
  'noto-sans-sinhala',
  'noto-sans-thai',
  'noto-sans-khmer',
  'noto-sans-ethiopic',
  'noto-sans-sc',
  'noto-sans-tc',
  'noto-sans-jp',
  'noto-sans-kr',
];

// Bold text uses it too: pdfkit takes two weights of one variable font for the same font.
const FONT_WEIGHT = 450;

/** One file of a family. It is opened when text first has a code point in its ranges. */
type FontSubset = { path: string; ranges: { first: number; last: number }[]; font?: Font };

const require = createRequire(import.meta.url);
let subsets: FontSubset[] | undefined;
const subsetsByCodePoint = new Map<number, FontSubset[]>();

/** Parses a CSS `unicode-range` value, such as "U+0303,U+0E01-0E5B". */
function parseUnicodeRanges(text: string): FontSubset['ranges'] {
  return Array.from(text.matchAll(/U\+(\w+)(?:-(\w+))?/g), ([, first = '', last = first]) => ({
    first: parseInt(first, 16),
    last: parseInt(last, 16),
  }));
}

function listSubsets(family: string): FontSubset[] {
  const packageName = `@fontsource-variable/${family}`;
  const rangesByName = require(`${packageName}/unicode.json`) as Record<string, string>;
  return Object.entries(rangesByName).map(([name, ranges]) => ({
    path: `${packageName}/files/${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: parseUnicodeRanges(ranges),
  }));
}

function openSubset(subset: FontSubset): Font {
  subset.font ??= (openSync(require.resolve(subset.path)) as Font).getVariation({
    wght: FONT_WEIGHT,
  });
  return subset.font;
}

function listCandidateSubsets(codePoint: number): FontSubset[] {
  subsets ??= FAMILIES.flatMap(listSubsets);
  const candidates =
    subsetsByCodePoint.get(codePoint) ??
    subsets.filter(({ ranges }) =>
      ranges.some(({ first, last }) => first <= codePoint && codePoint <= last),
    );
  subsetsByCodePoint.set(codePoint, candidates);
  return candidates;
}

export function findFallbackFont(codePoints: number[]): Font | undefined {
  return listCandidateSubsets(Math.max(...codePoints)).find((subset) =>
    codePoints.every((codePoint) => openSubset(subset).hasGlyphForCodePoint(codePoint)),
  )?.font;
}
