import type { ReactElement } from 'react';
import { toDialString } from '../../../domain/profiles/dialString.ts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Column';
import { PageHeader } from '../../components/layout/PageHeader';
import { Row } from '../../components/layout/Row';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { getTintColor } from '../../design/colors';
import { useColors } from '../../design/theme';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import type { EmergencyCardContent } from './emergencyCardContent';

export function EmergencyCardView({ content }: { content: EmergencyCardContent }): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const { links } = usePlatformServices();

  return (
    <>
      <Card style={{ borderColor: getTintColor(colors, 'error', 0.5) }}>
        <Row gap="sm">
          {!isNarrow && <IconBox icon="medkit-outline" tone="error" />}
          <Column fill>
            <PageHeader title={content.name} subtitle={content.summary} />
          </Column>
        </Row>
        {content.conditionDetails ? (
          <AppText variant="lead" color="text" selectable>
            {content.conditionDetails}
          </AppText>
        ) : null}
      </Card>
      {content.contacts.length > 0 && (
        <ListCard>
          {content.contacts.map(({ name, phone }, index) => {
            const dialString = toDialString(phone);
            return (
              <ListRow
                key={index}
                title={name}
                subtitle={phone}
                action={
                  dialString && (
                    <IconButton
                      icon="call"
                      variant="filled"
                      label={translate('emergency.call', { name })}
                      onPress={() => links.openUrl(`tel:${dialString}`)}
                    />
                  )
                }
              />
            );
          })}
        </ListCard>
      )}
      {content.sections.map(({ title, items }) => (
        <Card key={title}>
          <SectionLabel label={title} />
          {items.map(({ text, detail }, index) => (
            <Column key={index}>
              <AppText variant={detail ? 'header' : 'lead'} color="text" selectable>
                {text}
              </AppText>
              {detail ? (
                <AppText variant="lead" color="text" selectable>
                  {detail}
                </AppText>
              ) : null}
            </Column>
          ))}
        </Card>
      ))}
    </>
  );
}
