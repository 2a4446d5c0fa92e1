import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { suggestMedicationNames } from '../../../../domain/medications/medicationSuggestions.ts';
import type { Condition } from '../../../../domain/profiles/conditions.ts';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import { translate } from '../../../i18n/translate';
import { useMedications } from '../../../services/medications/useDayDoses';
import type { MedicationFormControl } from './medicationFormSchema';

type NameFieldProps = { control: MedicationFormControl; condition: Condition };

export function NameField({ control, condition }: NameFieldProps): ReactElement {
  const { field } = useController({ control, name: 'name' });
  const addedNames = useMedications().data?.map(({ name }) => name) ?? [];
  const suggestions = suggestMedicationNames(condition, field.value, addedNames);

  return (
    <Column gap="xxs">
      <FormTextField
        control={control}
        name="name"
        label={translate('medications.editor.name')}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow wrap>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
