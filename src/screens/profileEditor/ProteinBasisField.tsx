import type { ReactElement } from 'react';
import { PROTEIN_BASES } from '../../../domain/profiles/limitSet.ts';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Field } from '../../components/forms/Field';
import { Column } from '../../components/layout/Column';
import { translate } from '../../i18n/translate';
import { useProfileField } from './useProfileField';

export function ProteinBasisField(): ReactElement {
  const { value, setValue, error } = useProfileField('proteinBasis');
  const question = translate('limits.proteinBasis.question');
  return (
    <Field label={question} error={error}>
      <Column gap="xs" role="radiogroup" aria-label={question}>
        {PROTEIN_BASES.map((basis) => (
          <ChoiceCard
            key={basis}
            title={translate(`limits.proteinBasis.${basis}`)}
            description={translate(`limits.proteinBasis.${basis}Detail`)}
            isSelected={basis === value}
            onPress={() => setValue(basis)}
          />
        ))}
      </Column>
    </Field>
  );
}
