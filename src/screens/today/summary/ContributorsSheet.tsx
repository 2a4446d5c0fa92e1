import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listContributors } from '../../../../domain/diary/contributors.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { calculateNutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatNutrientName, joinAmountParts } from '../../../i18n/formatNutrient';
import {
  formatProgress,
  formatProteinBasis,
  listBalances,
} from '../../../i18n/formatNutrientLimit';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { ContributorRow } from './ContributorRow';

type ContributorsSheetProps = {
  day: DaySummary;
  nutrient: TrackedNutrientKey;
  onClose: () => void;
};

export function ContributorsSheet({
  day,
  nutrient,
  onClose,
}: ContributorsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useCurrentProfile();
  const progress = calculateNutrientProgress(day, nutrient);
  const contributors = listContributors(day.entries, progress.comparedNutrient);
  const subtitle = joinDetails(
    formatProgress(progress, units),
    formatProteinBasis(nutrient, day.limitSet),
    ...listBalances(progress, units).map(joinAmountParts),
  );

  function openLimits(): void {
    onClose();
    navigation.navigate('LimitsAndUnits');
  }

  return (
    <Sheet title={formatNutrientName(nutrient)} subtitle={subtitle} onClose={onClose}>
      <Card>
        <SectionLabel label={translate('today.contributors.title')} />
        {contributors.length === 0 ? (
          <AppText color="secondaryText">{translate('today.contributors.none')}</AppText>
        ) : (
          <Column gap="md" role="list">
            {contributors.map((contributor) => (
              <ContributorRow key={contributor.key} contributor={contributor} nutrient={nutrient} />
            ))}
          </Column>
        )}
      </Card>
      <Button
        variant="link"
        label={translate(
          progress.limit ? 'today.contributors.changeLimit' : 'today.summary.setLimit',
        )}
        onPress={openLimits}
      />
    </Sheet>
  );
}
