import { useState, type ReactElement } from 'react';
import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { formatLocalTime, formatRelativeDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { Icon } from '../Icon';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useFlexibleWidth } from '../layout/useFlexibleWidth';
import { ListRow } from '../ListRow';
import { DateField } from './DateField';
import { FieldError } from './FieldError';
import { TimeField } from './TimeField';

export type LocalDateTime = { date: LocalDate; time: LocalTime };

type DateTimeRowProps = {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  error?: string;
  isInitiallyExpanded?: boolean;
};

/** Shows when something happened on one line, which expands into a date and a time field. */
export function DateTimeRow({
  value,
  onChange,
  error,
  isInitiallyExpanded = false,
}: DateTimeRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const dateStyle = useFlexibleWidth(160);
  const timeStyle = useFlexibleWidth(135);

  if (!isExpanded && !error) {
    return (
      <ListRow
        leading={<Icon name="time-outline" color="secondaryText" />}
        title={`${formatRelativeDate(value.date)}, ${formatLocalTime(value.time)}`}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Column gap="xs">
      <Row align="flex-start" wrap>
        <DateField
          label={translate('common.date')}
          value={value.date}
          maximumDate={toLocalDate(new Date())}
          onChange={(date) => onChange({ ...value, date })}
          style={dateStyle}
        />
        <TimeField
          label={translate('common.time')}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          style={timeStyle}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
