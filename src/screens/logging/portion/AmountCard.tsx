import type { ReactElement } from 'react';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { isSameMeasure, listMeasures } from '../../../../domain/foods/measures.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../i18n/translate';
import {
  formatAmountInput,
  formatMeasure,
  formatPortion,
  formatPortionWithWeight,
  shortenMeasureName,
} from '../formatPortion';
import { AmountField } from './AmountField';
import type { PortionInput } from './usePortionInput';

/** A phone's number pad has no key for a fraction. */
const SERVING_FRACTIONS = [1 / 4, 1 / 3, 1 / 2, 3 / 4];

type AmountCardProps = { food: FoodSnapshot; input: PortionInput; autoFocus: boolean };

/** Shortens each name, unless that would make two of them equal. */
function shortenUniqueNames(names: string[]): string[] {
  return names.map((name) => {
    const shortName = shortenMeasureName(name);
    const isUnique = names.filter((other) => shortenMeasureName(other) === shortName).length === 1;
    return isUnique ? shortName : name;
  });
}

export function AmountCard({ food, input, autoFocus }: AmountCardProps): ReactElement {
  const { measure, portion } = input;
  const measures = listMeasures(food.foodDetails);
  const names = shortenUniqueNames(measures.map((option) => formatMeasure(option)));
  const description = portion && formatPortionWithWeight(portion, food);
  const hasDescription =
    portion && (measure.unit === 'serving' || description !== formatPortion(portion));

  return (
    <Card>
      <AmountField input={input} autoFocus={autoFocus} />
      {measures.length > 1 && (
        <SegmentedControl
          label={translate('logging.portion.unit')}
          options={names.map((label, index) => ({ value: index, label }))}
          value={measures.findIndex((option) => isSameMeasure(option, measure))}
          onChange={(index) => input.setMeasure(measures[index] ?? measure)}
        />
      )}
      {measure.unit === 'serving' && (
        <Row justify="center" wrap>
          {SERVING_FRACTIONS.map((amount) => (
            <Chip
              key={amount}
              label={formatAmountInput({ ...measure, amount })}
              onPress={() => input.setAmount(amount)}
            />
          ))}
        </Row>
      )}
      {hasDescription && (
        <AppText variant="secondary" align="center">
          {description}
        </AppText>
      )}
    </Card>
  );
}
