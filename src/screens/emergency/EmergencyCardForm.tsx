import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import {
  EMERGENCY_CARD_LIMITS,
  type EmergencyCard,
} from '../../../domain/profiles/emergencyCard.ts';
import { AddButton } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { IconButton } from '../../components/IconButton';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import { emergencyCardSchema } from './emergencyCardSchema';

const EMPTY_CONTACT = { name: '', phone: '' };

export function EmergencyCardForm({ card }: { card?: EmergencyCard }): ReactElement {
  const profile = useCurrentProfile();
  const { saveRecord } = useRecordWriter();
  const { control, formState, handleSubmit } = useSchemaForm(emergencyCardSchema, {
    conditionDetails: card?.conditionDetails ?? '',
    sickDayPlan: card?.sickDayPlan ?? '',
    contacts: card?.contacts ?? [EMPTY_CONTACT],
  });
  const contacts = useFieldArray({ control, name: 'contacts' });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveCard(editedCard: EmergencyCard): Promise<void> {
    await saveRecord('emergency-cards', editedCard);
    playSaveHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('emergency.edit')}
      subtitle={profile.name}
      fieldErrors={formState.errors}
      onSubmit={handleSubmit(saveCard)}
    >
      <FormTextField
        control={control}
        name="conditionDetails"
        multiline
        label={translate('emergency.editor.conditionDetails')}
        hint={translate('emergency.editor.conditionDetailsHint', { name: profile.name })}
      />
      <FormTextField
        control={control}
        name="sickDayPlan"
        multiline
        label={translate('emergency.sickDayPlan')}
        hint={translate('emergency.editor.sickDayPlanHint')}
        inputStyle={{ minHeight: 160 }}
      />
      {contacts.fields.map(({ id }, index) => {
        const position = { number: index + 1 };
        return (
          <Card key={id}>
            <SectionLabel
              label={translate('emergency.editor.contact', position)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  color="secondaryText"
                  label={translate('emergency.editor.removeContact', position)}
                  onPress={() => contacts.remove(index)}
                />
              }
            />
            <FormTextField
              control={control}
              name={`contacts.${index}.name`}
              label={translate('emergency.editor.contactName')}
              aria-label={translate('emergency.editor.contactNameLabel', position)}
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name={`contacts.${index}.phone`}
              label={translate('emergency.editor.contactPhone')}
              aria-label={translate('emergency.editor.contactPhoneLabel', position)}
              inputMode="tel"
            />
          </Card>
        );
      })}
      {contacts.fields.length < EMERGENCY_CARD_LIMITS.contactCount && (
        <AddButton
          label={translate('emergency.editor.addContact')}
          onPress={() => contacts.append(EMPTY_CONTACT)}
        />
      )}
    </FormScreen>
  );
}
