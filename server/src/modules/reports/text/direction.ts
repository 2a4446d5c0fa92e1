export type Direction = 'ltr' | 'rtl';

const LEFT_TO_RIGHT_MARK = '\u200e';

export function hasRightToLeftText(text: string): boolean {
  return /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text);
}

/** The first letter or left-to-right mark of `paragraph` sets its direction. */
export function getDirection(paragraph: string): Direction {
  return hasRightToLeftText(/[\p{L}\u200e]/u.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Keeps right-to-left `text` from reordering the numbers and words that are joined to it. */
export function isolateDirection(text: string): string {
  return hasRightToLeftText(text) ? `${LEFT_TO_RIGHT_MARK}${text}${LEFT_TO_RIGHT_MARK}` : text;
}
