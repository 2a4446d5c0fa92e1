import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';

const CREDIT_NAMES = ['usda', 'bls', 'estimates', 'places'] as const;

export function DataCreditsScreen(): ReactElement {
  return (
    <ScreenLayout header={<StackHeader title={translate('settings.credits.title')} />}>
      {CREDIT_NAMES.map((name) => (
        <Card key={name}>
          <SectionLabel label={translate(`settings.credits.${name}.title`)} />
          <AppText selectable>{translate(`settings.credits.${name}.text`)}</AppText>
        </Card>
      ))}
    </ScreenLayout>
  );
}
