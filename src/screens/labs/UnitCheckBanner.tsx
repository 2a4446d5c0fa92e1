import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { translate } from '../../i18n/translate';

export function UnitCheckBanner({ unit }: { unit: string }): ReactElement {
  return (
    <Banner
      icon="help-circle-outline"
      tone="violet"
      title={translate('labs.unitCheck.title')}
      message={translate('labs.unitCheck.message', { unit })}
    />
  );
}
