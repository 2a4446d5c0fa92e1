import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecords } from '../../../services/data/useRecords';
import { useToday } from '../../../services/diary/useToday';
import { buildEmergencyCardContent } from '../../emergency/emergencyCardContent';
import { EmergencyCardView } from '../../emergency/EmergencyCardView';
import { EmptyEmergencyCard } from '../../emergency/EmptyEmergencyCard';
import { QueryView } from '../../shared/QueryView';

/** The part of the emergency card that the family typed. The full card adds the medical records. */
export function EmergencySection(): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const today = useToday();
  const cards = useRecords('emergency-cards');

  return (
    <QueryView query={cards}>
      {([card]) =>
        card ? (
          <>
            <SectionLabel
              label={translate('emergency.title')}
              trailing={
                <Button
                  variant="link"
                  label={translate('today.emergency.open')}
                  onPress={() => navigation.navigate('EmergencyCard')}
                />
              }
            />
            <EmergencyCardView
              content={buildEmergencyCardContent(
                profile,
                { card, medications: [], diagnoses: [] },
                today,
              )}
            />
          </>
        ) : (
          <EmptyEmergencyCard />
        )
      }
    </QueryView>
  );
}
