import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ProfileFood } from '../../../../domain/foods/foodLibrary.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { hasKnownWeight } from '../../../../domain/foods/snapshots.ts';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatFoodDetail } from '../formatFoodDetail';
import { formatPortion } from '../formatPortion';
import { FoodAmounts } from './FoodAmounts';

const MIN_TWO_COLUMN_WIDTH = 280;

type FoodRowProps = { profileFood: ProfileFood; onPress: () => void; action?: ReactNode };

export function FoodRow({ profileFood, onPress, action }: FoodRowProps): ReactElement {
  const { food, lastPortion, isFavorite, isCounted } = profileFood;
  const { foodDetails } = food;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const tracksPhe = useCurrentProfile().trackedNutrients.includes('phe_mg');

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
          {isNarrow && <FoodAmounts food={food} align="left" />}
          {isFavorite && (
            <Badge label={translate('logging.search.favorite')} tone="accent" icon="star" />
          )}
          {!isCounted && <Badge label={translate('nutrition.notCounted')} />}
          {tracksPhe && foodDetails.hasAspartame && (
            <Badge label={translate('logging.search.aspartame')} tone="error" icon="warning" />
          )}
        </>
      }
      trailing={!isNarrow && <FoodAmounts food={food} align="right" />}
      action={action}
      onPress={onPress}
    />
  );
}
