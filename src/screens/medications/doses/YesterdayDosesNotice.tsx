import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addDays } from '../../../../domain/dates/localDate.ts';
import { countDoses, countUnrecordedDoses } from '../../../../domain/medications/doseCounts.ts';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import { useToday } from '../../../services/diary/useToday';
import { useDayDoses } from '../../../services/medications/useDayDoses';
import { useHasCompletedFirstPull } from '../../../services/sync/useHasCompletedFirstPull';

/** After midnight, last night's dose could be recorded as tonight's, which cancels its reminder. */
export function YesterdayDosesNotice(): ReactElement | null {
  const navigation = useNavigation();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const date = addDays(useToday(), -1);
  const yesterdayDoses = useDayDoses(date).data;
  const count = yesterdayDoses ? countUnrecordedDoses(countDoses([yesterdayDoses])) : 0;

  if (!hasCompletedFirstPull || count === 0) return null;

  return (
    <Banner
      icon="moon-outline"
      message={translate('medications.doses.unrecordedYesterday', { count })}
      action={{
        label: translate('medications.doses.seeYesterday'),
        onPress: () => navigation.navigate('Doses', { date }),
      }}
    />
  );
}
