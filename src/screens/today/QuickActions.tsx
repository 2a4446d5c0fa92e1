import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { Row } from '../../components/layout/Row';
import { translate } from '../../i18n/translate';
import { QuickActionButton } from './QuickActionButton';

export function QuickActions({ date }: { date: LocalDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row align="stretch" wrap>
      <QuickActionButton
        label={translate('today.quickActions.food')}
        icon="add"
        tone="accent"
        onPress={() => navigation.navigate('FoodSearch', { date })}
      />
      <QuickActionButton
        label={translate('today.quickActions.mood')}
        icon="happy-outline"
        tone="violet"
        onPress={() => navigation.navigate('MoodEditor', { date })}
      />
      <QuickActionButton
        label={translate('today.quickActions.medication')}
        icon="medical-outline"
        tone="blue"
        onPress={() => navigation.navigate('Doses', { date })}
      />
    </Row>
  );
}
