import { roundHalfUp } from '../../../domain/numbers/rounding.ts';
import { MAX_LIMIT_BOUND, type Limit } from '../../../domain/profiles/limitSet.ts';
import { readNumberField } from '../../components/forms/fieldSchemas';
import { formatNumberInput } from '../../i18n/formatNumber';

export type BoundName = keyof Limit;

/** `amount` is in the stored unit. It is kept apart from `text` so that a unit change cannot round it. */
type BoundInput = { text: string; amount: number | null };

/** One nutrient's fields in the profile form. */
export type LimitInput = Record<BoundName, BoundInput> & {
  usesExchanges: boolean;
  exchangeSizeText: string;
};

const DISPLAY_DECIMAL_PLACES = 2;
const STORED_DECIMAL_PLACES = 6;

/** Returns null while the bounds are typed in the stored unit. */
export function readExchangeSizeMg({ usesExchanges, exchangeSizeText }: LimitInput): number | null {
  const { value } = readNumberField(exchangeSizeText);
  return usesExchanges && value !== null && value > 0 && value <= MAX_LIMIT_BOUND ? value : null;
}

export function isExchangeSizeMissing(input: LimitInput): boolean {
  return input.usesExchanges && readExchangeSizeMg(input) === null;
}

function createBoundInput(amount: number | null, exchangeSizeMg: number | null): BoundInput {
  if (amount === null || exchangeSizeMg === null) {
    return { amount, text: formatNumberInput(amount) };
  }
  return {
    amount,
    text: formatNumberInput(roundHalfUp(amount / exchangeSizeMg, DISPLAY_DECIMAL_PLACES)),
  };
}

export function createLimitInput(
  limit: Limit | undefined,
  exchangeSizeMg: number | null,
): LimitInput {
  return {
    min: createBoundInput(limit?.min ?? null, exchangeSizeMg),
    max: createBoundInput(limit?.max ?? null, exchangeSizeMg),
    usesExchanges: exchangeSizeMg !== null,
    exchangeSizeText: formatNumberInput(exchangeSizeMg),
  };
}

export function changeBoundText(input: LimitInput, boundName: BoundName, text: string): LimitInput {
  const { value } = readNumberField(text);
  const amount =
    value === null
      ? null
      : roundHalfUp(value * (readExchangeSizeMg(input) ?? 1), STORED_DECIMAL_PLACES);
  return { ...input, [boundName]: { text, amount } };
}

/** Rewrites the bounds' text in the new unit. Their amounts stay the same. */
export function changeUnit(
  input: LimitInput,
  unit: Partial<Pick<LimitInput, 'usesExchanges' | 'exchangeSizeText'>>,
): LimitInput {
  const changedInput = { ...input, ...unit };
  const exchangeSizeMg = readExchangeSizeMg(changedInput);

  function convertBound(bound: BoundInput): BoundInput {
    return bound.amount === null ? bound : createBoundInput(bound.amount, exchangeSizeMg);
  }

  return { ...changedInput, min: convertBound(input.min), max: convertBound(input.max) };
}

/** Returns undefined when neither bound is set. */
export function readLimit({ min, max }: LimitInput): Limit | undefined {
  return min.amount === null && max.amount === null
    ? undefined
    : { min: min.amount, max: max.amount };
}
