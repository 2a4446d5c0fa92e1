import { OperatorError } from '../../../cli/OperatorError.ts';

/** SR28 and SR Legacy share NDB numbers, so a food keeps its id when SR Legacy replaces it. */
export function createUsdaFoodId(ndbNumber: string): string {
  if (/^\d+$/.test(ndbNumber)) return `usda-${ndbNumber.padStart(5, '0')}`;
  throw new OperatorError(`NDB_number must be an integer, received "${ndbNumber}"`);
}
