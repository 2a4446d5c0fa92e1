import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ESTIMATE_FACTORS } from '../../../../domain/foods/estimateFactors.ts';
import { hasAppliedEstimates, listOfferedEstimates } from '../../../../domain/foods/estimates.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import type { EstimatePolicy } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatNutrientName, formatNutrientShortName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useProfileActions } from '../../../services/data/useProfileActions';

type EstimateOfferProps = { food: FoodSnapshot; onChange: (isEstimated: boolean) => void };

/** Returns "leucine, isoleucine or valine". */
function joinAlternatives(names: string[]): string {
  const [others, last = ''] = [names.slice(0, -1).join(', '), names.at(-1)];
  return others === '' ? last : translate('logging.estimate.alternatives', { others, last });
}

/** Asks for the profile's estimate policy once, and afterwards is a switch for this food. */
export function EstimateOffer({ food, onChange }: EstimateOfferProps): ReactElement | null {
  const profile = useCurrentProfile();
  const { saveProfile } = useProfileActions();
  const aminoAcids = listOfferedEstimates(food, profile.trackedNutrients);
  if (aminoAcids.length === 0) return null;

  async function savePolicy(estimatePolicy: EstimatePolicy): Promise<void> {
    await saveProfile({ ...profile, estimatePolicy }, profile.id);
    onChange(true);
  }

  if (profile.estimatePolicy === 'unset' && !hasAppliedEstimates(food)) {
    const nutrients = joinAlternatives(aminoAcids.map(formatNutrientName)).toLowerCase();
    return (
      <Column gap="xs">
        <AppText variant="bodyStrong">
          {translate('logging.estimate.askTitle', { nutrients })}
        </AppText>
        <AppText variant="secondary">
          {translate('logging.estimate.askMessage', { name: profile.name })}
        </AppText>
        <Row wrap>
          {(['always', 'perFood'] as const).map((policy) => (
            <Button
              key={policy}
              variant="secondary"
              isCompact
              label={translate(`logging.estimate.policies.${policy}`)}
              onPress={() => savePolicy(policy)}
              style={styles.button}
            />
          ))}
        </Row>
      </Column>
    );
  }

  const factors = aminoAcids.map((aminoAcid) =>
    translate('logging.estimate.factor', {
      nutrient: formatNutrientShortName(aminoAcid),
      factor: ESTIMATE_FACTORS[food.foodDetails.foodGroup][aminoAcid],
    }),
  );
  const noteKey = food.per100g.protein_g === 0 ? 'upperBound' : 'caution';
  return (
    <SwitchRow
      title={translate('logging.estimate.switchTitle')}
      subtitle={translate(`logging.estimate.${noteKey}`, { factors: joinDetails(...factors) })}
      isOn={hasAppliedEstimates(food)}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
