import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { unwrapResponse } from '../../api/unwrapResponse';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useApiClient } from '../../services/session/useApiClient';

const SECTIONS = [
  { name: 'purpose', icon: 'flask-outline', tone: 'blue' },
  { name: 'data', icon: 'stats-chart-outline', tone: 'teal' },
  { name: 'excluded', icon: 'eye-off-outline', tone: 'accent' },
  { name: 'risks', icon: 'shield-outline', tone: 'violet' },
  { name: 'recipients', icon: 'people-outline', tone: 'blue' },
  { name: 'withdrawal', icon: 'arrow-undo-outline', tone: 'teal' },
] as const;

export function ConsentText(): ReactElement {
  const api = useApiClient();
  const operator = useQuery({
    queryKey: ['operator'],
    queryFn: () => unwrapResponse(api.GET('/operator')),
  }).data;

  return (
    <>
      <SectionLabel label={translate('research.consentText')} />
      <ListCard>
        {SECTIONS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={translate(`research.sections.${name}.title`)}
            subtitle={translate(`research.sections.${name}.text`)}
          />
        ))}
        <ListRow
          icon="mail-outline"
          tone="neutral"
          title={translate('research.contact')}
          subtitle={
            operator
              ? translate('research.contactDetails', operator)
              : translate('research.contactUnavailable')
          }
        />
      </ListCard>
    </>
  );
}
