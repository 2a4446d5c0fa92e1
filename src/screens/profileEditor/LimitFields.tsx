import { useState, type ReactElement } from 'react';
import {
  TRACKED_NUTRIENT_KEYS,
  type TrackedNutrientKey,
} from '../../../domain/nutrition/nutrients.ts';
import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { NutrientLimitCard } from './NutrientLimitCard';
import { describeNutrient, formatNutrientTitle } from './nutrientText';
import { useProfileField } from './useProfileField';

// Formula is the nutrient that families add most often.
const OFFERED_NUTRIENTS = [
  ...new Set<TrackedNutrientKey>([
    'protein_equivalent_g',
    'protein_g',
    'total_protein_g',
    ...TRACKED_NUTRIENT_KEYS,
  ]),
];

export function LimitFields(): ReactElement | null {
  const { value: trackedNutrients, setValue: setTrackedNutrients } =
    useProfileField('trackedNutrients');
  const [isAdding, setIsAdding] = useState(false);
  if (trackedNutrients.length === 0) return null;

  const untrackedNutrients = OFFERED_NUTRIENTS.filter(
    (nutrient) => !trackedNutrients.includes(nutrient),
  );

  function listMenuActions(nutrient: TrackedNutrientKey): SheetAction[] {
    const otherNutrients = trackedNutrients.filter((other) => other !== nutrient);
    if (otherNutrients.length === 0) return [];
    const makePrimary: SheetAction = {
      icon: 'star-outline',
      label: translate('limits.makePrimary'),
      description: translate('limits.makePrimaryDetail'),
      onPress: () => setTrackedNutrients([nutrient, ...otherNutrients]),
    };
    const stopTracking: SheetAction = {
      icon: 'remove-circle-outline',
      label: translate('limits.stopTracking'),
      description: translate('limits.stopTrackingDetail'),
      isDestructive: true,
      onPress: () => setTrackedNutrients(otherNutrients),
    };
    return nutrient === trackedNutrients[0] ? [stopTracking] : [makePrimary, stopTracking];
  }

  return (
    <>
      <SectionLabel label={translate('limits.section')} />
      <AppText variant="secondary">{translate('limits.optionalHint')}</AppText>
      {trackedNutrients.map((nutrient, index) => (
        <NutrientLimitCard
          key={nutrient}
          nutrient={nutrient}
          hasPrimaryBadge={index === 0 && trackedNutrients.length > 1}
          menuActions={listMenuActions(nutrient)}
        />
      ))}
      {untrackedNutrients.length > 0 && (
        <AddButton label={translate('limits.addNutrient')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <ActionSheet
          title={translate('limits.addNutrientTitle')}
          onClose={() => setIsAdding(false)}
          actions={untrackedNutrients.map((nutrient) => ({
            label: formatNutrientTitle(nutrient),
            description: describeNutrient(nutrient),
            onPress: () => setTrackedNutrients([...trackedNutrients, nutrient]),
          }))}
        />
      )}
    </>
  );
}
