import type { ReactElement, ReactNode } from 'react';
import type { ActivityProvider, DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SyncBadge } from '../../components/SyncBadge';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import type { Tone } from '../../design/colors';
import { translate } from '../../i18n/translate';
import type { LocalDeviceLink } from '../../services/health/healthStoreLink';
import { describeLastSync, formatProviderName } from './describeLink';

const PROVIDER_ICONS: Record<ActivityProvider, { icon: IconName; tone: Tone }> = {
  appleHealth: { icon: 'heart-outline', tone: 'violet' },
  healthConnect: { icon: 'fitness-outline', tone: 'blue' },
  googleHealth: { icon: 'watch-outline', tone: 'teal' },
};

const STATUS_TONES: Record<DeviceLink['status'], Tone> = {
  connected: 'accent',
  revoked: 'error',
  error: 'error',
};

type DeviceCardProps = {
  provider: ActivityProvider | null;
  link: LocalDeviceLink | null;
  /** Replaces the provider's description while there is no link. */
  description?: string;
  children: ReactNode;
};

export function DeviceCard({
  provider,
  link,
  description,
  children,
}: DeviceCardProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const name = formatProviderName(provider);
  const unlinkedSubtitle =
    description ?? (provider && translate(`devices.descriptions.${provider}`));

  return (
    <Card role="group" aria-label={name}>
      <Row gap="sm">
        {!isLargeText && (
          <IconBox icon="phone-portrait-outline" {...(provider && PROVIDER_ICONS[provider])} />
        )}
        <Column fill>
          <Row justify="space-between" wrap gap="xxs">
            <AppText variant="header">{name}</AppText>
            {link && (
              <Badge
                label={translate(`devices.statuses.${link.status}`)}
                tone={STATUS_TONES[link.status]}
              />
            )}
          </Row>
          <Row wrap>
            <AppText variant="secondary">
              {link ? describeLastSync(link) : unlinkedSubtitle}
            </AppText>
            {link && <SyncBadge syncState={link.syncState} />}
          </Row>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
