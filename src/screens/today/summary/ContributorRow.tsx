import type { ReactElement } from 'react';
import type { Contributor } from '../../../../domain/diary/contributors.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type ContributorRowProps = { contributor: Contributor; nutrient: TrackedNutrientKey };

export function ContributorRow({ contributor, nutrient }: ContributorRowProps): ReactElement {
  const { units } = useCurrentProfile();
  const { foodName, entryCount, total, fraction } = contributor;
  const name = joinDetails(
    foodName,
    entryCount > 1 && translate('today.contributors.entryCount', { entryCount }),
  );

  return (
    <Column gap="xxs" role="listitem">
      <Row align="flex-end" gap="sm">
        <Column fill>
          <AppText>{name}</AppText>
        </Column>
        <AppText variant="bodyStrong" align="right">
          {formatNutrientTotal(total, nutrient, units)}
        </AppText>
      </Row>
      {fraction > 0 && <ProgressBar fraction={fraction} height={4} />}
    </Column>
  );
}
