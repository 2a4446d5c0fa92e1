import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../i18n/translate';
import type { MedicationFormControl } from './medicationFormSchema';
import type { ChangeStart } from './useChangeStart';

type ChangeStartCardProps = { control: MedicationFormControl; changeStart: ChangeStart };

const OPTIONS = [
  { value: 'today', label: translate('common.today') },
  { value: 'tomorrow', label: translate('medications.editor.tomorrow') },
] as const;

export function ChangeStartCard({ control, changeStart }: ChangeStartCardProps): ReactElement {
  const { field } = useController({ control, name: 'changeStart' });
  const label = translate('medications.editor.changeStart');

  return (
    <Card>
      <SectionLabel label={label} />
      <SegmentedControl
        label={label}
        options={OPTIONS}
        value={changeStart.value}
        onChange={field.onChange}
      />
      {changeStart.repeatsGivenDose && (
        <Banner tone="violet" message={translate('medications.editor.changeRecordedHint')} />
      )}
      <AppText variant="caption">{translate('medications.editor.changeHint')}</AppText>
    </Card>
  );
}
