import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppText } from '../../components/AppText';
import { SyncBadge } from '../../components/SyncBadge';
import { formatTimestamp } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { usePlatformServices } from '../../platform/PlatformServices';
import { combineQueries } from '../../services/data/localQuery';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { useToday } from '../../services/diary/useToday';
import { useMedications } from '../../services/medications/useDayDoses';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { QueryScreen } from '../shared/QueryScreen';
import { SyncBanner } from '../shared/SyncBanner';
import { buildEmergencyCardContent, formatEmergencyCardText } from './emergencyCardContent';
import { EmergencyCardView } from './EmergencyCardView';
import { EmptyEmergencyCard } from './EmptyEmergencyCard';

export function EmergencyCardScreen({
  navigation,
}: StackScreenProps<'EmergencyCard'>): ReactElement {
  const profile = useCurrentProfile();
  const today = useToday();
  const { sharing } = usePlatformServices();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const query = combineQueries({
    cards: useRecords('emergency-cards'),
    medications: useMedications(),
    diagnoses: useRecords('diagnoses'),
  });
  const title = translate('emergency.title');

  return (
    <QueryScreen title={title} query={query}>
      {({ cards: [card], medications, diagnoses }) => {
        const content = buildEmergencyCardContent(profile, { card, medications, diagnoses }, today);
        return (
          <ScreenLayout
            header={
              <StackHeader
                title={title}
                action={
                  <IconButton
                    icon="create-outline"
                    label={translate('emergency.edit')}
                    onPress={() => navigation.navigate('EmergencyCardEditor')}
                  />
                }
              />
            }
            footer={
              <Button
                variant="secondary"
                icon="share-outline"
                label={translate('emergency.share')}
                onPress={() => sharing.shareText(formatEmergencyCardText(content))}
              />
            }
          >
            {!hasCompletedFirstPull && <SyncBanner />}
            <EmergencyCardView content={content} />
            {card ? (
              <Row justify="center" wrap>
                <AppText variant="caption">
                  {translate('emergency.updated', { date: formatTimestamp(card.updatedAt) })}
                </AppText>
                <SyncBadge syncState={card.syncState} />
              </Row>
            ) : (
              <EmptyEmergencyCard />
            )}
          </ScreenLayout>
        );
      }}
    </QueryScreen>
  );
}
