import { useState, type ReactElement, type ReactNode } from 'react';
import { createPortionContent } from '../../../../domain/foods/createEntry.ts';
import type { ProfileFood } from '../../../../domain/foods/profileFood.ts';
import { getDefaultPortion } from '../../../../domain/foods/measures.ts';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { usePreferenceUpdate } from '../../../services/foods/usePreferenceUpdate';
import { EntryFormScreen } from '../EntryFormScreen';
import { getEditedEntry, type EntrySource } from '../entrySource';
import { EntryTimingFields } from '../EntryTimingFields';
import { useComparableDay } from '../useComparableDay';
import { useEntryTiming } from '../useEntryTiming';
import { AmountCard } from './AmountCard';
import { AspartameWarning } from './AspartameWarning';
import { CookedWeightWarning } from './CookedWeightWarning';
import { EstimateOffer } from './EstimateOffer';
import { FoodHeading } from './FoodHeading';
import { NutrientCard } from './NutrientCard';
import { useEstimateChoice } from './useEstimateChoice';
import { usePortionInput } from './usePortionInput';

type PortionFormProps = {
  source: EntrySource;
  /** Proposes the initial values of the form. */
  profileFood: ProfileFood;
  /** Rows after the form's own. */
  children?: ReactNode;
};

export function PortionForm({ source, profileFood, children }: PortionFormProps): ReactElement {
  const profile = useCurrentProfile();
  const updatePreference = usePreferenceUpdate(profileFood.food);
  const { isFavorite } = profileFood;
  const editedEntry = getEditedEntry(source);
  const estimateChoice = useEstimateChoice(profileFood.food);
  const { food } = estimateChoice;
  const input = usePortionInput(
    profileFood.lastPortion ?? getDefaultPortion(food.foodDetails, profile.units.weight),
    food.foodDetails,
  );
  const timing = useEntryTiming(source);
  const [isCounted, setIsCounted] = useState(profileFood.isCounted);
  const day = useComparableDay(timing.dateTime.date, editedEntry?.id);
  const isCountingChanged = isCounted !== profileFood.isCounted;
  const content = input.portion && createPortionContent(food, input.portion, isCounted);

  async function submitPortion(): Promise<void> {
    const isValid = input.submitPortion() !== null && timing.error === undefined;
    if (isValid && isCountingChanged) await updatePreference({ isCounted });
  }

  return (
    <EntryFormScreen
      title={translate('logging.portion.title')}
      headerAction={
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'accent' : 'text'}
          label={translate(`logging.portion.${isFavorite ? 'removeFavorite' : 'addFavorite'}`)}
          onPress={() => updatePreference({ isFavorite: !isFavorite })}
        />
      }
      source={source}
      timing={timing}
      isDirty={input.isDirty || estimateChoice.isDirty || isCountingChanged}
      content={content}
      onSubmit={submitPortion}
    >
      <FoodHeading food={food} />
      <AspartameWarning food={food} />
      <AmountCard food={food} input={input} autoFocus={!editedEntry} />
      <CookedWeightWarning food={food} measure={input.measure} />
      <NutrientCard
        food={food}
        input={input}
        draftEntry={content && { ...content, ...timing.value }}
        day={day}
      >
        <EstimateOffer food={food} onChange={estimateChoice.setIsEstimated} />
      </NutrientCard>
      <EntryTimingFields timing={timing}>
        <SwitchRow
          title={translate('logging.portion.notCounted')}
          subtitle={translate('logging.portion.notCountedHint', { name: profile.name })}
          isOn={!isCounted}
          onChange={(isOn) => setIsCounted(!isOn)}
        />
        {children}
      </EntryTimingFields>
      <AppText variant="caption">{translate(`logging.sources.${food.foodDetails.origin}`)}</AppText>
    </EntryFormScreen>
  );
}
