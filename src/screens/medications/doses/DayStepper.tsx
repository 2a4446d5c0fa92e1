import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { formatDate, formatRelativeDate } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';

type DayStepperProps = { date: LocalDate; today: LocalDate; onChange: (date: LocalDate) => void };

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Column>
        <AppText variant="pageTitle" role="heading" aria-level={2}>
          {formatRelativeDate(date, 'weekday')}
        </AppText>
        <AppText variant="secondary">{formatDate(date, 'dayMonthYear')}</AppText>
      </Column>
      <Row>
        <IconButton
          icon="arrow-back"
          label={translate('medications.doses.previousDay')}
          onPress={() => onChange(addDays(date, -1))}
        />
        <IconButton
          icon="arrow-forward"
          label={translate('medications.doses.nextDay')}
          isDisabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
    </Row>
  );
}
