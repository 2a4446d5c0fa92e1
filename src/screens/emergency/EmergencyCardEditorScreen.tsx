import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { useRecords } from '../../services/data/useRecords';
import { QueryScreen } from '../shared/QueryScreen';
import { EmergencyCardForm } from './EmergencyCardForm';

export function EmergencyCardEditorScreen(): ReactElement {
  const query = useRecords('emergency-cards');
  return (
    <QueryScreen title={translate('emergency.edit')} query={query} needsCompleteProfile>
      {([card]) => <EmergencyCardForm card={card} />}
    </QueryScreen>
  );
}
