import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { findReportRangeIssue } from '../../../domain/reports/reportRange.ts';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { translate } from '../../i18n/translate';

type CustomRangeFieldsProps = {
  range: DateRange;
  today: LocalDate;
  onChange: (range: DateRange) => void;
};

export function CustomRangeFields({
  range,
  today,
  onChange,
}: CustomRangeFieldsProps): ReactElement {
  const issue = findReportRangeIssue(range);
  return (
    <Card>
      <DateField
        label={translate('reports.period.from')}
        value={range.from}
        maximumDate={today}
        error={issue ? translate(`reports.period.${issue}`) : undefined}
        onChange={(from) => onChange({ ...range, from })}
      />
      <DateField
        label={translate('reports.period.to')}
        value={range.to}
        maximumDate={today}
        onChange={(to) => onChange({ ...range, to })}
      />
    </Card>
  );
}
