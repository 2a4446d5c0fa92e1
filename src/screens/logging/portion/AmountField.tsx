import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { stepAmount } from '../../../../domain/foods/measures.ts';
import { FieldError } from '../../../components/forms/FieldError';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { translate } from '../../../i18n/translate';
import { formatMeasure } from '../formatPortion';
import { LARGE_NUMBER_INPUT_PROPS } from '../largeNumberInput';
import type { PortionInput } from './usePortionInput';

type AmountFieldProps = { input: PortionInput; autoFocus: boolean };

export function AmountField({ input, autoFocus }: AmountFieldProps): ReactElement {
  const { measure, portion } = input;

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
          value={input.text}
          onChangeText={input.setText}
          suffix={measure.unit === 'serving' ? undefined : formatMeasure(measure)}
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
