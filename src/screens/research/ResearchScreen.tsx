import type { ReactElement } from 'react';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';
import { ConsentSwitch } from './ConsentSwitch';
import { ConsentText } from './ConsentText';

export function ResearchScreen(): ReactElement {
  const profile = useCurrentProfile();
  return (
    <ScreenLayout
      header={<StackHeader title={translate('research.title')} subtitle={profile.name} />}
    >
      <ScreenIntroduction
        icon="flask-outline"
        tone="blue"
        title={translate('research.headline')}
        message={translate('research.introduction')}
      />
      <ConsentSwitch profile={profile} />
      <ConsentText />
    </ScreenLayout>
  );
}
