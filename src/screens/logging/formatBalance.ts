import type { NutrientProgress } from '../../../domain/diary/nutrientProgress.ts';
import type { ProfileUnits } from '../../../domain/profiles/profile.ts';
import { joinAmountParts } from '../../i18n/formatNutrient';
import { listBalances } from '../../i18n/formatNutrientLimit';
import { translate } from '../../i18n/translate';

/** Returns "113 mg left" or "4 mg over (est.)"; null when the total is not compared with a limit. */
export function formatBalance(progress: NutrientProgress, units: ProfileUnits): string | null {
  const [balance] = listBalances(progress, units);
  if (!balance) return null;
  const amount = joinAmountParts(balance);
  return progress.total.hasEstimates ? translate('nutrition.estimatedAmount', { amount }) : amount;
}
