import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { translate } from '../../i18n/translate';
import { UnitChoices } from '../settings/UnitChoices';
import { useProfileField } from './useProfileField';

export function UnitFields(): ReactElement {
  const weightUnit = useProfileField('weightUnit');
  const labUnit = useProfileField('labUnit');
  const estimatePolicy = useProfileField('estimatePolicy');

  return (
    <>
      <SectionLabel label={translate('limits.units.section')} />
      <UnitChoices
        weightUnit={weightUnit.value}
        labUnit={labUnit.value}
        onChangeWeightUnit={weightUnit.setValue}
        onChangeLabUnit={labUnit.setValue}
      />
      {estimatePolicy.value !== 'unset' && (
        <ListCard>
          <SwitchRow
            title={translate('limits.estimates.title')}
            subtitle={translate('limits.estimates.detail')}
            isOn={estimatePolicy.value === 'always'}
            onChange={(isOn) => estimatePolicy.setValue(isOn ? 'always' : 'perFood')}
          />
        </ListCard>
      )}
    </>
  );
}
