import type { ReactElement } from 'react';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { translate } from '../../i18n/translate';

export function TodayScreen(): ReactElement {
  return (
    <ScreenLayout header={<PageHeader title={translate('common.tabs.today')} />}>
      {null}
    </ScreenLayout>
  );
}
