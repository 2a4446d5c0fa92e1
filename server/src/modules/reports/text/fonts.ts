import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import { findFallbackFont } from './fallbackFonts.ts';

export type FontWeight = 'regular' | 'bold';

function openBaseFont(fileName: string): Font {
  const path = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fileName}`);
  return openSync(path) as Font;
}

/** The standard PDF fonts lack Greek, Cyrillic and letters such as Ł. */
export const BASE_FONTS: Record<FontWeight, Font> = {
  regular: openBaseFont('DejaVuSansCondensed.ttf'),
  bold: openBaseFont('DejaVuSansCondensed-Bold.ttf'),
};

const LATIN_1_PATTERN = /^[ -ÿ]*$/;
// DejaVu lacks some Urdu letters, and Arabic letters join only within one font.
const FALLBACK_SCRIPT_PATTERN = /\p{Script=Arabic}/u;

function listVisibleCodePoints(text: string): number[] {
  const visibleText = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return Array.from(visibleText, (character) => character.codePointAt(0) ?? 0);
}

export function isCoveredByBaseFont(text: string, weight: FontWeight): boolean {
  if (LATIN_1_PATTERN.test(text)) return true;
  return (
    !FALLBACK_SCRIPT_PATTERN.test(text) &&
    listVisibleCodePoints(text).every((code) => BASE_FONTS[weight].hasGlyphForCodePoint(code))
  );
}

/** Returns a font that has every code point of `grapheme`, or undefined if none has. */
export function findFont(grapheme: string, weight: FontWeight): Font | undefined {
  return isCoveredByBaseFont(grapheme, weight)
    ? BASE_FONTS[weight]
    : findFallbackFont(listVisibleCodePoints(grapheme));
}
