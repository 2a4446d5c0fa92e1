import type { ReactElement } from 'react';
import type { Contributor } from '../../../../domain/diary/contributors.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFlexibleWidth } from '../../../components/layout/useFlexibleWidth';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type ContributorRowProps = { contributor: Contributor; nutrient: TrackedNutrientKey };

export function ContributorRow({ contributor, nutrient }: ContributorRowProps): ReactElement {
  const { units } = useCurrentProfile();
  const nameWidth = useFlexibleWidth(150);
  const { foodName, entryCount, total, fraction } = contributor;
  const name = joinDetails(
    splitFoodName(foodName).title,
    entryCount > 1 && translate('today.contributors.entryCount', { entryCount }),
  );

  return (
    <Column gap="xxs" role="listitem">
      <Row align="flex-end" wrap>
        <AppText style={nameWidth}>{name}</AppText>
        <AppText variant="bodyStrong">{formatNutrientTotal(total, nutrient, units)}</AppText>
      </Row>
      {fraction > 0 && <ProgressBar fraction={fraction} height={4} />}
    </Column>
  );
}
