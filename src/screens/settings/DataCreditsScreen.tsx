import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { Row } from '../../components/layout/Row';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { translate } from '../../i18n/translate';

const CREDITS = [
  { name: 'usda', icon: 'nutrition-outline', tone: 'accent' },
  { name: 'bls', icon: 'leaf-outline', tone: 'teal' },
  { name: 'estimates', icon: 'calculator-outline', tone: 'violet' },
  { name: 'places', icon: 'map-outline', tone: 'blue' },
] as const;

export function DataCreditsScreen(): ReactElement {
  return (
    <ScreenLayout header={<StackHeader title={translate('settings.credits.title')} />}>
      {CREDITS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="sm">
            <IconBox icon={icon} tone={tone} />
            <AppText variant="header" role="heading" aria-level={2}>
              {translate(`settings.credits.${name}.title`)}
            </AppText>
          </Row>
          <AppText color="secondaryText" selectable>
            {translate(`settings.credits.${name}.text`)}
          </AppText>
        </Card>
      ))}
    </ScreenLayout>
  );
}
