import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { translate } from '../../i18n/translate';
import type { LostProfile } from '../../storage/accountSnapshot';
import { confirmDiscard } from './confirmDiscard';

type LostProfileBannerProps = { profile: LostProfile; onDismiss: () => Promise<void> };

export function LostProfileBanner({ profile, onDismiss }: LostProfileBannerProps): ReactElement {
  const { name, unsentCount } = profile;
  const title = translate('sync.banner.lostProfile', { name });

  async function discardIfConfirmed(): Promise<void> {
    if (await confirmDiscard(unsentCount)) await onDismiss();
  }

  return unsentCount === 0 ? (
    <Banner
      title={title}
      message={translate('sync.status.lostProfileErased')}
      action={{ label: translate('common.dismiss'), onPress: onDismiss }}
    />
  ) : (
    <Banner
      title={title}
      message={translate('sync.status.lostProfileUnsent', { count: unsentCount })}
      action={{ label: translate('sync.status.discard'), onPress: discardIfConfirmed }}
    />
  );
}
