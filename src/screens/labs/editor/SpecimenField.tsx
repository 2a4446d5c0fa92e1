import type { ReactElement } from 'react';
import { SPECIMENS, type Specimen } from '../../../../domain/labs/labResult.ts';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/forms/Field';
import { translate } from '../../../i18n/translate';

type SpecimenFieldProps = { value: Specimen | null; onChange: (value: Specimen | null) => void };

export function SpecimenField({ value, onChange }: SpecimenFieldProps): ReactElement {
  return (
    <Field label={translate('labs.editor.specimen')}>
      <ChipRow wrap>
        {SPECIMENS.map((specimen) => (
          <Chip
            key={specimen}
            label={translate(`labs.specimens.${specimen}`)}
            isSelected={specimen === value}
            onPress={() => onChange(specimen === value ? null : specimen)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
