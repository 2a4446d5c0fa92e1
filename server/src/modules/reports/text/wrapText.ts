import { LineBreaker } from 'linebreak';
import { splitGraphemes } from './textRuns.ts';

function splitAtBreakOpportunities(text: string): string[] {
  const breaker = new LineBreaker(text);
  const words: string[] = [];
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push(text.slice(start, next.position));
    start = next.position;
  }
  return words;
}

/**
 * pdfkit's own wrapper measures with one font. A word that is wider than a line is broken between
 * graphemes.
 */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const segments = splitAtBreakOpportunities(text).flatMap((word) =>
    measureWidth(word.trimEnd()) <= maxWidth ? word : splitGraphemes(word),
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureWidth(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }
  return [...lines, line];
}
