import type { ReactElement } from 'react';
import type { Symptom } from '../../../domain/wellbeing/moodSymptomEntry.ts';
import { SEVERITY_LEVELS } from '../../../domain/wellbeing/scales.ts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Column';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatSeverity, formatSymptomName } from '../../i18n/formatMood';
import { translate } from '../../i18n/translate';

type SeverityCardProps = { value: readonly Symptom[]; onChange: (symptoms: Symptom[]) => void };

export function SeverityCard({ value, onChange }: SeverityCardProps): ReactElement {
  const options = SEVERITY_LEVELS.map((level) => ({ value: level, label: formatSeverity(level) }));

  function setSeverity(code: string, severity: number): void {
    onChange(value.map((symptom) => (symptom.code === code ? { code, severity } : symptom)));
  }

  return (
    <Card>
      {value.map(({ code, severity }) => (
        <Column key={code} gap="xs">
          <AppText variant="bodyStrong">{formatSymptomName(code)}</AppText>
          <SegmentedControl
            label={translate('mood.severityOf', { symptom: formatSymptomName(code) })}
            options={options}
            value={severity}
            onChange={(level) => setSeverity(code, level)}
          />
        </Column>
      ))}
    </Card>
  );
}
