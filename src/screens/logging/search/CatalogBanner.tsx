import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import type { CatalogSearch } from '../../../services/foods/useCatalogSearch';

/** Says why the results hold only the profile's own foods. */
export function CatalogBanner({ catalog }: { catalog: CatalogSearch }): ReactElement | null {
  const { status, retry } = catalog;
  if (status !== 'offline' && status !== 'error') return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={translate(`logging.search.${status}Title`)}
      message={translate('logging.search.fallback')}
      action={status === 'error' ? { label: translate('common.retry'), onPress: retry } : undefined}
    />
  );
}
