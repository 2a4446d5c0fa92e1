import { useState } from 'react';
import type { FoodDetails } from '../../../../domain/foods/food.ts';
import { isSameMeasure, proposeAmount } from '../../../../domain/foods/measures.ts';
import type { Measure, Portion } from '../../../../domain/foods/portion.ts';
import { formatAmountInput } from '../formatPortion';
import { readPortion } from './readPortion';

export type PortionInput = {
  text: string;
  measure: Measure;
  /** Null while `text` is not a valid amount. */
  portion: Portion | null;
  error: string | undefined;
  isDirty: boolean;
  setText: (text: string) => void;
  setMeasure: (measure: Measure) => void;
  setAmount: (amount: number) => void;
  /** Returns `portion`, and from then on reports an unfinished amount as an error too. */
  submitPortion: () => Portion | null;
};

/** Text on the way to a valid amount, such as "0." or "1/". */
const UNFINISHED_TEXT_PATTERN = /^0*[.,]?0*$|\/$|^\d+ \d+$/;

export function usePortionInput(proposedPortion: Portion, details: FoodDetails): PortionInput {
  const [initialPortion] = useState(proposedPortion);
  const [measure, setMeasure] = useState<Measure>(initialPortion);
  const [typedText, setText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // A unit change keeps a typed number and recalculates a proposed one.
  const text =
    typedText ??
    formatAmountInput({ ...measure, amount: proposeAmount(initialPortion, measure, details) });
  const { portion, error } = readPortion(text, measure, details);

  return {
    text,
    measure,
    portion,
    error: isSubmitted || !UNFINISHED_TEXT_PATTERN.test(text) ? error : undefined,
    isDirty: typedText !== null || !isSameMeasure(measure, initialPortion),
    setText,
    setMeasure,
    setAmount: (amount) => setText(formatAmountInput({ ...measure, amount })),
    submitPortion: () => {
      setIsSubmitted(true);
      return portion;
    },
  };
}
