import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/forms/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  formatNutrientName,
  formatNutrientShortName,
  formatNutrientUnit,
} from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { LARGE_NUMBER_INPUT_PROPS } from '../largeNumberInput';
import type { QuickAddInput, QuickAddMode } from './useQuickAddInput';

type QuickAddAmountCardProps = { input: QuickAddInput; error?: string; autoFocus: boolean };

function formatMode(mode: QuickAddMode): string {
  return mode === 'unmeasured'
    ? translate('logging.quickAdd.unmeasured')
    : formatNutrientShortName(mode);
}

export function QuickAddAmountCard(props: QuickAddAmountCardProps): ReactElement {
  const { input, error, autoFocus } = props;
  const { units } = useCurrentProfile();
  const hasEstimates = input.canEstimate && input.isEstimated;
  const breastfeedName = translate('logging.quickAdd.breastfeed');

  return (
    <Card>
      <SegmentedControl
        label={translate('logging.quickAdd.mode')}
        options={input.modes.map((mode) => ({ value: mode, label: formatMode(mode) }))}
        value={input.mode}
        onChange={(mode) => input.setValues({ mode })}
      />
      {input.mode === 'unmeasured' ? (
        <>
          <AppText variant="secondary">{translate('logging.quickAdd.unmeasuredHint')}</AppText>
          <ChipRow wrap>
            <Chip
              label={breastfeedName}
              isSelected={input.name === breastfeedName}
              onPress={() =>
                input.setValues({ name: input.name === breastfeedName ? '' : breastfeedName })
              }
            />
          </ChipRow>
        </>
      ) : (
        <TextField
          {...LARGE_NUMBER_INPUT_PROPS}
          label={formatNutrientName(input.mode)}
          suffix={formatNutrientUnit(input.mode, units)}
          hint={hasEstimates ? undefined : translate('logging.quickAdd.othersUnknown')}
          error={error}
          value={input.text}
          onChangeText={(text) => input.setValues({ text })}
          autoFocus={autoFocus}
        />
      )}
      {input.canEstimate && (
        <SwitchRow
          title={translate('logging.estimate.switchTitle')}
          subtitle={translate('logging.quickAdd.estimateHint')}
          isOn={input.isEstimated}
          onChange={(isEstimated) => input.setValues({ isEstimated })}
        />
      )}
    </Card>
  );
}
