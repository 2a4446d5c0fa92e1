import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import type { Font } from 'fontkit';
import { hasRightToLeftText, type Direction } from './direction.ts';
import { BASE_FONTS, findFont, isCoveredByBaseFont, type FontWeight } from './fonts.ts';

/** Replaces each character that no font has. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** Text that one pdfkit call can draw. */
export type TextRun = { text: string; font: Font };

type IndexedRun = TextRun & { index: number; isWord: boolean; level: number };

// bidi-js is CommonJS, but its types declare a default export.
const createBidi = createRequire(import.meta.url)('bidi-js') as () => Bidi;
const bidi = createBidi();
const GRAPHEME_SEGMENTER = new Intl.Segmenter();
const INVISIBLE_PATTERN = /^\p{Default_Ignorable_Code_Point}+$/u;

export function splitGraphemes(text: string): string[] {
  return Array.from(GRAPHEME_SEGMENTER.segment(text), ({ segment }) => segment);
}

/**
 * fontkit reverses any string that holds a right-to-left script, digits included. So only letters
 * share a run, and every other grapheme is a run of its own.
 */
function listLogicalRuns(line: string, weight: FontWeight, levels: Uint8Array): IndexedRun[] {
  const runs: IndexedRun[] = [];
  for (const { segment, index } of GRAPHEME_SEGMENTER.segment(line)) {
    if (INVISIBLE_PATTERN.test(segment)) continue;
    const level = levels[index] ?? 0;
    const text = (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    const font = findFont(text, weight);
    const run: IndexedRun = font
      ? { text, font, index, level, isWord: /^[\p{L}\p{M}]/u.test(text) }
      : { text: REPLACEMENT_CHARACTER, font: BASE_FONTS[weight], index, level, isWord: false };

    const previous = runs.at(-1);
    if (previous?.isWord && run.isWord && previous.font === font && previous.level === level) {
      previous.text += text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

/** Splits `line` by font and direction, and returns the runs from left to right. */
export function listTextRuns(line: string, weight: FontWeight, direction: Direction): TextRun[] {
  if (line === '') return [];
  const isLeftToRight = direction === 'ltr' && !hasRightToLeftText(line);
  if (isLeftToRight && isCoveredByBaseFont(line, weight)) {
    return [{ text: line, font: BASE_FONTS[weight] }];
  }

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs = listLogicalRuns(line, weight, embedding.levels);
  const runsByIndex = new Map(runs.map((run) => [run.index, run]));
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => runsByIndex.get(index) ?? []);
}
