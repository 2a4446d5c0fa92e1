import type { ReactElement, ReactNode } from 'react';
import type { ProfileFood } from '../../../../domain/foods/profileFood.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { getListedAmounts, hasKnownWeight } from '../../../../domain/foods/snapshots.ts';
import { getExchangeSizeMg } from '../../../../domain/nutrition/exchanges.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useScaledWindowWidth } from '../../../components/useScaledWindowWidth';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatFoodDetail } from '../formatFoodDetail';
import { formatPortion } from '../formatPortion';
import { FoodAmounts } from './FoodAmounts';

const MIN_TWO_COLUMN_WIDTH = 340;

type FoodRowProps = { profileFood: ProfileFood; onPress: () => void; action?: ReactNode };

export function FoodRow({ profileFood, onPress, action }: FoodRowProps): ReactElement {
  const { food, lastPortion, isFavorite, isCounted } = profileFood;
  const { foodDetails } = food;
  const scaledWidth = useScaledWindowWidth();
  const profile = useCurrentProfile();
  // An amount in exchanges includes their size, which leaves too little width for the name.
  const usesExchanges = getExchangeSizeMg(getPrimaryNutrient(profile), profile.units) !== null;
  const isStacked = usesExchanges || scaledWidth < MIN_TWO_COLUMN_WIDTH;
  const source = { ...food, nutrients: getListedAmounts(food) };
  const tracksPhe = profile.trackedNutrients.includes('phe_mg');

  return (
    <ListRow
      title={splitFoodName(food.foodName).title}
      subtitle={joinDetails(
        formatFoodDetail(food),
        foodDetails.baseUnit === 'ml' && translate('logging.search.per100ml'),
        !hasKnownWeight(foodDetails) && translate('logging.search.perServing'),
        lastPortion && translate('logging.search.lastTime', { amount: formatPortion(lastPortion) }),
      )}
      badges={
        <>
          {isStacked && <FoodAmounts source={source} isInline />}
          {isFavorite && (
            <Badge label={translate('logging.search.favorite')} tone="accent" icon="star" />
          )}
          {!isCounted && <Badge label={translate('nutrition.notCounted')} />}
          {tracksPhe && foodDetails.hasAspartame && (
            <Badge label={translate('logging.search.aspartame')} tone="error" icon="warning" />
          )}
        </>
      }
      trailing={!isStacked && <FoodAmounts source={source} />}
      action={action}
      onPress={onPress}
    />
  );
}
