import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { translate } from '../../../i18n/translate';

type ReminderSwitchProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  subtitle?: string;
};

export function ReminderSwitch({
  subtitle = translate('reminders.toggleHint'),
  ...switchProps
}: ReminderSwitchProps): ReactElement {
  return (
    <ListCard>
      <SwitchRow
        icon="notifications-outline"
        tone="violet"
        title={translate('reminders.toggle')}
        subtitle={subtitle}
        {...switchProps}
      />
    </ListCard>
  );
}
