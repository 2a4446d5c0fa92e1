import type { ReactElement } from 'react';
import { LAB_COMPARATORS } from '../../../../domain/labs/labResult.ts';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { translate } from '../../../i18n/translate';
import { splitValueText } from './labForm';

type ComparatorChipsProps = { valueText: string; onChange: (valueText: string) => void };

const LABEL_KEYS = { '<': 'labs.editor.lessThan', '>': 'labs.editor.greaterThan' } as const;

/** Toggles the value's "<" or ">" prefix, which the decimal keypad lacks. */
export function ComparatorChips({ valueText, onChange }: ComparatorChipsProps): ReactElement {
  const { comparator, numberText } = splitValueText(valueText);

  return (
    <ChipRow wrap>
      {LAB_COMPARATORS.map((symbol) => (
        <Chip
          key={symbol}
          label={translate(LABEL_KEYS[symbol])}
          isSelected={symbol === comparator}
          onPress={() => onChange(symbol === comparator ? numberText : `${symbol}${numberText}`)}
        />
      ))}
    </ChipRow>
  );
}
