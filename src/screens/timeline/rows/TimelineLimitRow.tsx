import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getLimitChange } from '../../../../domain/diary/limitChanges.ts';
import type { LimitSet } from '../../../../domain/profiles/limitSet.ts';
import { requestConfirmation } from '../../../components/overlays/confirmationStore';
import { describeChangedLimits, describeLimitChange } from '../../../i18n/describeLimitChange';
import { formatDate } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import type { LocalRecord } from '../../../storage/recordTypes';
import { AuthoredRow } from './AuthoredRow';

type TimelineLimitRowProps = {
  limitSet: LocalRecord<'limit-sets'>;
  /** All of the profile's, oldest first. */
  limitSets: readonly LimitSet[];
};

export function TimelineLimitRow({ limitSet, limitSets }: TimelineLimitRowProps): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const today = useToday();
  const change = getLimitChange(limitSet, limitSets);
  const replacement = limitSets.find(
    ({ effectiveFrom }) => effectiveFrom > limitSet.effectiveFrom && effectiveFrom <= today,
  );

  /** The editor holds the current limits, which must not be mistaken for a replaced set. */
  async function openEditor(): Promise<void> {
    const isConfirmed =
      !replacement ||
      (await requestConfirmation({
        title: translate('timeline.replacedLimits.title', {
          date: formatDate(replacement.effectiveFrom),
        }),
        message: translate('timeline.replacedLimits.message', {
          limits: describeLimitChange(getLimitChange(limitSet, []), profile),
        }),
        confirmLabel: translate('timeline.replacedLimits.confirm'),
      }));
    if (isConfirmed) navigation.navigate('LimitsAndUnits');
  }

  return (
    <AuthoredRow
      // The current limits are those of the last editor, who may not have created the record.
      record={{ ...limitSet, authorUserId: limitSet.updatedByUserId }}
      icon="options-outline"
      tone="neutral"
      title={translate(change.previousLimitSet ? 'timeline.limitsChanged' : 'timeline.limitsSet')}
      details={[describeChangedLimits(change, profile)]}
      onPress={openEditor}
    />
  );
}
