import type { ReactElement } from 'react';
import type { LimitSet } from '../../../domain/profiles/limitSet.ts';
import { Banner } from '../../components/Banner';
import { DateField } from '../../components/forms/DateField';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useProfileField } from './useProfileField';

/** `limitSets` is oldest first. */
export function EffectiveDateField({ limitSets }: { limitSets: LimitSet[] }): ReactElement {
  const { value, setValue } = useProfileField('effectiveFrom');
  const nextLimitSet = limitSets.find(({ effectiveFrom }) => effectiveFrom > value);

  return (
    <>
      <DateField
        label={translate('limits.effectiveFrom')}
        hint={translate('limits.effectiveFromHint')}
        value={value}
        onChange={setValue}
      />
      {nextLimitSet && (
        <Banner
          message={translate('limits.laterChange', {
            date: formatDate(nextLimitSet.effectiveFrom),
          })}
        />
      )}
    </>
  );
}
