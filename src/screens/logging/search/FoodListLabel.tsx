import type { ReactElement } from 'react';
import { getSecondaryNutrient } from '../../../../domain/foods/displayedNutrients.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatNutrientShortName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

/** Names the two amounts of each `FoodRow` below it. */
export function FoodListLabel(): ReactElement {
  const nutrient = getPrimaryNutrient(useCurrentProfile());
  const names = [nutrient, getSecondaryNutrient(nutrient)].map(formatNutrientShortName);
  return (
    <SectionLabel label={translate('logging.search.per100g')} detail={joinDetails(...names)} />
  );
}
