import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import {
  TRACKED_NUTRIENT_KEYS,
  type TrackedNutrientKey,
} from '../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { EmptyChart } from '../EmptyChart';
import { TrendCard } from '../TrendCard';
import { IntakeChart } from './IntakeChart';

type IntakeCardProps = { range: DateRange; days: readonly DaySummary[] };

export function IntakeCard({ range, days }: IntakeCardProps): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const [chosenNutrient, setChosenNutrient] = useState<TrackedNutrientKey | null>(null);
  const nutrient = chosenNutrient ?? getPrimaryNutrient(profile);
  const title = translate('trends.intake.title', { nutrient: formatNutrientName(nutrient) });
  const actions = [...new Set([...profile.trackedNutrients, ...TRACKED_NUTRIENT_KEYS])].map(
    (key) => ({
      label: formatNutrientName(key),
      isSelected: key === nutrient,
      onPress: () => setChosenNutrient(key),
    }),
  );

  return (
    <TrendCard
      icon="restaurant-outline"
      tone="accent"
      title={title}
      menu={{ title: translate('trends.intake.choose'), actions }}
    >
      {days.some(({ entries }) => entries.length > 0) ? (
        <IntakeChart
          title={title}
          range={range}
          days={days}
          nutrient={nutrient}
          units={profile.units}
        />
      ) : (
        <EmptyChart
          message={translate('trends.intake.empty')}
          actionLabel={translate('trends.intake.emptyAction')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      )}
    </TrendCard>
  );
}
