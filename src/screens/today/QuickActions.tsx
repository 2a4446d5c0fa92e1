import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { countDoses } from '../../../domain/medications/doseCounts.ts';
import { Row } from '../../components/layout/Row';
import { translate } from '../../i18n/translate';
import { useDayDoses } from '../../services/medications/useDayDoses';
import { useDoseVerbs } from '../../services/medications/useDoseVerbs';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { QuickActionButton } from './QuickActionButton';

export function QuickActions({ date }: { date: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const verb = useDoseVerbs().given;
  const dayDoses = useDayDoses(date).data;
  const { givenCount, dueCount } = countDoses(dayDoses && hasCompletedFirstPull ? [dayDoses] : []);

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
        detail={
          dueCount > 0
            ? translate(`medications.verbs.${verb}.progress`, { givenCount, dueCount })
            : null
        }
        icon="medical-outline"
        tone="blue"
        onPress={() => navigation.navigate('Doses', { date })}
      />
    </Row>
  );
}
