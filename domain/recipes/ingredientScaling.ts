import { parseNumberInput } from '../numbers/parseNumberInput.ts';
import type { IngredientLine } from './recipe.ts';

const LEADING_QUANTITY_PATTERN = /^([\d¼-¾⅐-⅞][\d¼-¾⅐-⅞.,/ ]*)(\p{L}[^\d¼-¾⅐-⅞]*)$/u;

export type ScaledIngredient =
  | { kind: 'weight'; text: string; grams: number }
  /** `text` is what follows the quantity in a partner's line. */
  | { kind: 'quantity'; text: string; quantity: number }
  /** The line is unchanged, and the reader has to multiply it by `factor`. */
  | { kind: 'verbatim'; text: string; factor: number };

/** A partner's line is rewritten only when it starts with its one and only number. */
export function scaleIngredient({ text, grams }: IngredientLine, factor: number): ScaledIngredient {
  if (grams !== null) return { kind: 'weight', text, grams: grams * factor };

  const [, quantityText = '', remainingText = ''] = LEADING_QUANTITY_PATTERN.exec(text) ?? [];
  const quantity = parseNumberInput(quantityText);
  if (factor === 1 || quantity.status !== 'valid') return { kind: 'verbatim', text, factor };
  return { kind: 'quantity', text: remainingText, quantity: quantity.value * factor };
}
