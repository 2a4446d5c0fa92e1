import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useRecords } from '../../../services/data/useRecords';
import { QueryView } from '../../shared/QueryView';

const PLAN_PREVIEW_LINE_COUNT = 6;

export function EmergencyPreviewCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <QueryView query={useRecords('emergency-cards')}>
      {([card]) => (
        <Card>
          <SectionLabel label={translate('today.emergency.title')} />
          {!card && <AppText color="secondaryText">{translate('today.emergency.empty')}</AppText>}
          {card?.sickDayPlan ? (
            <AppText numberOfLines={PLAN_PREVIEW_LINE_COUNT}>{card.sickDayPlan}</AppText>
          ) : null}
          {card?.contacts.map((contact, index) => (
            <AppText key={index} variant="bodyStrong">
              {joinDetails(contact.name, contact.phone)}
            </AppText>
          ))}
          <Button
            variant="secondary"
            isCompact
            icon="medkit-outline"
            label={translate(card ? 'today.emergency.open' : 'today.emergency.create')}
            onPress={() => navigation.navigate('EmergencyCard')}
          />
        </Card>
      )}
    </QueryView>
  );
}
