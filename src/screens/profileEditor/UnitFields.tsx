import type { ReactElement } from 'react';
import { LAB_DISPLAY_UNITS, WEIGHT_UNITS } from '../../../domain/profiles/profile.ts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { translate } from '../../i18n/translate';
import { useProfileField } from './useProfileField';

export function UnitFields(): ReactElement {
  const weightUnit = useProfileField('weightUnit');
  const labUnit = useProfileField('labUnit');
  const estimatePolicy = useProfileField('estimatePolicy');

  return (
    <>
      <SectionLabel label={translate('limits.units.section')} />
      <Card>
        <Field label={translate('limits.units.weight')}>
          <SegmentedControl
            label={translate('limits.units.weight')}
            options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }))}
            value={weightUnit.value}
            onChange={weightUnit.setValue}
          />
        </Field>
        <Field label={translate('limits.units.lab')}>
          <SegmentedControl
            label={translate('limits.units.lab')}
            options={LAB_DISPLAY_UNITS.map((unit) => ({ value: unit, label: unit }))}
            value={labUnit.value}
            onChange={labUnit.setValue}
          />
        </Field>
        <AppText variant="caption">{translate('limits.units.hint')}</AppText>
      </Card>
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
