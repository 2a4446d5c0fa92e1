import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getLimitChange } from '../../../../domain/diary/limitChanges.ts';
import { describeLimitChange } from '../../../i18n/describeLimitChange';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecords } from '../../../services/data/useRecords';
import type { LocalRecord } from '../../../storage/recordTypes';
import { AuthoredRow } from './AuthoredRow';

type TimelineLimitRowProps = { limitSet: LocalRecord<'limit-sets'> };

export function TimelineLimitRow({ limitSet }: TimelineLimitRowProps): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const change = getLimitChange(limitSet, useRecords('limit-sets').data ?? []);

  return (
    <AuthoredRow
      // The current limits are those of the last editor, who may not have created the record.
      record={{ authorUserId: limitSet.updatedByUserId, syncState: limitSet.syncState }}
      icon="options-outline"
      tone="neutral"
      title={describeLimitChange(change, profile)}
      details={[
        translate(change.previousLimitSet ? 'timeline.limitsChanged' : 'timeline.limitsSet'),
      ]}
      onPress={() => navigation.navigate('LimitsAndUnits')}
    />
  );
}
