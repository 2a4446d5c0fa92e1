import type { ReactElement } from 'react';
import type { LocalTime } from '../../../../domain/dates/dateTypes.ts';
import type { DueDose } from '../../../../domain/medications/dayDoses.ts';
import { Button } from '../../../components/Button';
import { formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';
import { useRecordDoses } from './useRecordDoses';

type MarkAllButtonProps = { time: LocalTime; doses: readonly DueDose[] };

export function MarkAllButton({ time, doses }: MarkAllButtonProps): ReactElement {
  const recordDoses = useRecordDoses(doses);
  const verb = useDoseVerbs().given;

  return (
    <Button
      variant="link"
      icon="checkmark-done"
      label={translate(`medications.verbs.${verb}.markAll`)}
      accessibilityLabel={translate(`medications.verbs.${verb}.markAllLabel`, {
        time: formatLocalTime(time),
      })}
      onPress={() => recordDoses('given')}
    />
  );
}
