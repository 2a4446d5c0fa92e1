import type { ReactElement, ReactNode } from 'react';
import { MEALS } from '../../../domain/diary/foodEntry.ts';
import { DateTimeRow } from '../../components/forms/DateTimeRow';
import { Column } from '../../components/layout/Column';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatMealName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import type { EntryTimingInput } from './useEntryTiming';

type EntryTimingFieldsProps = {
  timing: EntryTimingInput;
  /** Rows that continue the list after the time. */
  children?: ReactNode;
};

export function EntryTimingFields({ timing, children }: EntryTimingFieldsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label={translate('logging.meal')}
        options={MEALS.map((meal) => ({ value: meal, label: formatMealName(meal) }))}
        value={timing.value.meal}
        onChange={timing.setMeal}
      />
      <Column>
        <DateTimeRow value={timing.dateTime} onChange={timing.setDateTime} error={timing.error} />
        {children}
      </Column>
    </>
  );
}
