import type { ReactElement } from 'react';
import type { ActivityProvider } from '../../../domain/activity/deviceLink.ts';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import { formatProviderName } from './describeLink';

/** Undoes an import of the wrong person's data. Renders nothing without imported days. */
export function RemoveDaysButton({ source }: { source: ActivityProvider }): ReactElement | null {
  const { name } = useCurrentProfile();
  const { deleteRecords } = useRecordWriter();
  const activities = useRecords('daily-activities').data ?? [];
  const ids = activities.filter((activity) => activity.source === source).map(({ id }) => id);
  if (ids.length === 0) return null;

  async function removeDays(): Promise<void> {
    const provider = formatProviderName(source);
    const isConfirmed = await requestConfirmation({
      title: translate('devices.removeDays.title', { provider }),
      message: translate('devices.removeDays.message', { name, provider }),
      confirmLabel: translate('devices.removeDays.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRecords('daily-activities', ids);
  }

  return (
    <Button
      variant="dangerLink"
      label={translate('devices.removeDays.action', { count: ids.length })}
      onPress={removeDays}
    />
  );
}
