import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import {
  getMedicationStatus,
  type MedicationStatus,
} from '../../../../domain/medications/medicationStatus.ts';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconBox } from '../../../components/IconBox';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SyncBadge } from '../../../components/SyncBadge';
import type { Tone } from '../../../design/colors';
import { translate } from '../../../i18n/translate';
import { formatPeriod, formatSchedule } from '../../../services/medications/formatSchedule';
import type { StoredMedication } from '../../../services/medications/useDayDoses';

type MedicationSummaryCardProps = { medication: StoredMedication; today: LocalDate };

const STATUS_TONES: Record<MedicationStatus, Tone> = {
  upcoming: 'blue',
  active: 'accent',
  stopped: 'neutral',
};

export function MedicationSummaryCard({
  medication,
  today,
}: MedicationSummaryCardProps): ReactElement {
  const status = getMedicationStatus(medication, today);

  return (
    <Card>
      <Row gap="sm" wrap>
        <IconBox icon="medical-outline" tone="blue" />
        <Column style={styles.name}>
          <AppText variant="title" role="heading" aria-level={2}>
            {medication.name}
          </AppText>
          <AppText variant="lead" color="text">
            {medication.dose}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <AppText variant="bodyStrong">{formatSchedule(medication)}</AppText>
      {medication.note ? <AppText>{medication.note}</AppText> : null}
      <Row wrap>
        <Badge tone={STATUS_TONES[status]} label={translate(`medications.status.${status}`)} />
        <SyncBadge syncState={medication.syncState} />
        <AppText variant="secondary">{formatPeriod(medication, today)}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
