import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import type { PressHandler } from '../../components/usePressHandler';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { formatProviderName } from './describeLink';

type LinkActionsProps = {
  link: DeviceLink;
  /** Omitted where this phone cannot sync the link. */
  onSync?: PressHandler;
  onDisconnect: () => Promise<void>;
};

export function LinkActions({ link, onSync, onDisconnect }: LinkActionsProps): ReactElement {
  const { name } = useCurrentProfile();
  const provider = formatProviderName(link.provider);

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('devices.disconnect.title', { provider }),
      message: translate('devices.disconnect.message', { name }),
      confirmLabel: translate('devices.disconnect.action'),
      isDestructive: true,
    });
    if (isConfirmed) await onDisconnect();
  }

  return (
    <Row wrap>
      {onSync && (
        <Button
          isCompact
          icon="sync-outline"
          label={translate('devices.syncNow')}
          accessibilityLabel={translate('devices.syncProvider', { provider })}
          onPress={onSync}
          style={styles.button}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        label={translate('devices.disconnect.action')}
        accessibilityLabel={translate('devices.disconnect.actionLabel', { provider })}
        onPress={confirmDisconnect}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
