import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  CONDITIONS,
  DEFAULT_TRACKED_NUTRIENTS,
  type Condition,
} from '../../../domain/profiles/conditions.ts';
import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import { AppText } from '../../components/AppText';
import { ChoiceCard } from '../../components/ChoiceCard';
import { FieldError } from '../../components/forms/FieldError';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Row } from '../../components/layout/Row';
import { useFlexibleWidth } from '../../components/layout/useFlexibleWidth';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { formatConditionName } from '../../i18n/formatProfile';
import { translate } from '../../i18n/translate';
import { useToday } from '../../services/diary/useToday';
import { OwnIdentityChip } from './OwnIdentityChip';
import type { ProfileFormValues } from './profileFormValues';
import { useProfileField } from './useProfileField';

export function IdentityFields({ profile }: { profile?: ProfileFields }): ReactElement {
  const today = useToday();
  const isLargeText = useIsLargeTextLayout();
  const nameWidth = useFlexibleWidth(130);
  const birthDateWidth = useFlexibleWidth(170);
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const condition = useProfileField('condition');

  function selectCondition(selectedCondition: Condition): void {
    if (selectedCondition === condition.value) return;
    const nutrients =
      selectedCondition === profile?.condition
        ? profile.trackedNutrients
        : DEFAULT_TRACKED_NUTRIENTS[selectedCondition];
    setValue('trackedNutrients', [...nutrients]);
    condition.setValue(selectedCondition);
  }

  return (
    <>
      {!profile && <OwnIdentityChip />}
      <Row align="flex-start" wrap>
        <FormTextField
          control={control}
          name="name"
          label={translate('profiles.editor.name')}
          autoCapitalize="words"
          style={nameWidth}
        />
        <FormDateField
          control={control}
          name="birthDate"
          label={translate('profiles.editor.birthDate')}
          maximumDate={today}
          isBirthDate
          style={birthDateWidth}
        />
      </Row>
      <SectionLabel label={translate('profiles.editor.condition')} />
      <Row
        role="radiogroup"
        aria-label={translate('profiles.editor.condition')}
        align="stretch"
        wrap
      >
        {CONDITIONS.map((option) => (
          <ChoiceCard
            key={option}
            title={formatConditionName(option)}
            description={translate(`profiles.conditions.${option}.nutrients`)}
            isSelected={option === condition.value}
            onPress={() => selectCondition(option)}
            style={[styles.condition, isLargeText && styles.fullWidth]}
          />
        ))}
      </Row>
      <FieldError message={condition.error} />
      {condition.value && (
        <AppText variant="secondary">
          {translate(`profiles.conditions.${condition.value}.description`)}
        </AppText>
      )}
      {profile && profile.condition !== condition.value && (
        <AppText variant="secondary">{translate('profiles.editor.conditionChange')}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  condition: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
});
