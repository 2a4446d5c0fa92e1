import type { ReactElement } from 'react';
import { mayContainAspartame } from '../../../../domain/foods/estimates.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

export function AspartameWarning({ food }: { food: FoodSnapshot }): ReactElement | null {
  const { trackedNutrients } = useCurrentProfile();
  if (!trackedNutrients.includes('phe_mg') || !mayContainAspartame(food)) return null;

  const titleKey = food.foodDetails.hasAspartame ? 'aspartameTitle' : 'sweetenerTitle';
  return (
    <Banner
      tone="error"
      icon="warning-outline"
      title={translate(`logging.portion.${titleKey}`)}
      message={translate('logging.portion.aspartameMessage')}
    />
  );
}
