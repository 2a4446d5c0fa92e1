import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { stepAmount } from '../../../../domain/foods/measures.ts';
import { FieldError } from '../../../components/forms/FieldError';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { translate } from '../../../i18n/translate';
import { formatMeasure } from '../formatPortion';
import { LARGE_NUMBER_INPUT_PROPS } from '../largeNumberInput';
import type { PortionInput } from './usePortionInput';

type AmountFieldProps = { input: PortionInput; autoFocus: boolean };

export function AmountField({ input, autoFocus }: AmountFieldProps): ReactElement {
  const { measure, portion } = input;
  // With large text the unit would cover a long amount, and the control below names it too.
  const hasSuffix = !useIsLargeTextLayout() && measure.unit !== 'serving';

  function changeAmount(direction: 1 | -1): void {
    input.setAmount(stepAmount(portion ?? { ...measure, amount: 0 }, direction));
  }

  return (
    <>
      <Row gap="sm">
        <IconButton
          icon="remove"
          label={translate('logging.portion.decrease')}
          onPress={() => changeAmount(-1)}
        />
        <TextField
          {...LARGE_NUMBER_INPUT_PROPS}
          label={translate('logging.portion.amount')}
          isLabelHidden
          error={input.error}
          isErrorHidden
          value={input.text}
          onChangeText={input.setText}
          suffix={hasSuffix ? formatMeasure(measure) : undefined}
          autoFocus={autoFocus}
          style={styles.field}
        />
        <IconButton
          icon="add"
          label={translate('logging.portion.increase')}
          onPress={() => changeAmount(1)}
        />
      </Row>
      <FieldError message={input.error} />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
