import type { ReactElement } from 'react';
import {
  LAB_DISPLAY_UNITS,
  WEIGHT_UNITS,
  type ProfileUnits,
} from '../../../domain/profiles/profile.ts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../i18n/translate';

type UnitChoicesProps = {
  weightUnit: ProfileUnits['weight'];
  labUnit: ProfileUnits['lab'];
  onChangeWeightUnit: (unit: ProfileUnits['weight']) => unknown;
  onChangeLabUnit: (unit: ProfileUnits['lab']) => unknown;
};

export function UnitChoices({
  weightUnit,
  labUnit,
  onChangeWeightUnit,
  onChangeLabUnit,
}: UnitChoicesProps): ReactElement {
  return (
    <Card>
      <Field label={translate('limits.units.weight')}>
        <SegmentedControl
          label={translate('limits.units.weight')}
          options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }))}
          value={weightUnit}
          onChange={onChangeWeightUnit}
        />
      </Field>
      <Field label={translate('limits.units.lab')}>
        <SegmentedControl
          label={translate('limits.units.lab')}
          options={LAB_DISPLAY_UNITS.map((unit) => ({ value: unit, label: unit }))}
          value={labUnit}
          onChange={onChangeLabUnit}
        />
      </Field>
      <AppText variant="caption">{translate('limits.units.hint')}</AppText>
    </Card>
  );
}
