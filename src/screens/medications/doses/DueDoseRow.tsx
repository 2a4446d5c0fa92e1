import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DueDose } from '../../../../domain/medications/dayDoses.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { SPACING } from '../../../design/tokens';
import { formatLocalTime } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';
import { DoseStatusIcon } from './DoseStatusIcon';
import { useRecordDoses } from './useRecordDoses';

type DueDoseRowProps = { dose: DueDose; timeText?: string; canSkip: boolean };

export function DueDoseRow({ dose, timeText, canSkip }: DueDoseRowProps): ReactElement {
  const recordDose = useRecordDoses([dose]);
  const verb = useDoseVerbs().given;
  const fillStyle = useIsLargeTextLayout() && styles.fill;
  const labelParameters = { name: dose.medicationName, time: formatLocalTime(dose.scheduledTime) };

  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row gap="sm" style={styles.description}>
        <DoseStatusIcon status="unrecorded" />
        <Column style={styles.text}>
          <AppText variant="bodyStrong">{dose.medicationName}</AppText>
          <AppText variant="secondary">{joinDetails(timeText, dose.dose)}</AppText>
        </Column>
      </Row>
      <Row wrap justify="flex-end" style={[styles.buttons, fillStyle]}>
        {canSkip && (
          <Button
            variant="secondary"
            isCompact
            label={translate('medications.verbs.skipped.mark')}
            accessibilityLabel={translate('medications.verbs.skipped.markLabel', labelParameters)}
            onPress={() => recordDose('skipped')}
            style={fillStyle}
          />
        )}
        <Button
          isCompact
          label={translate(`medications.verbs.${verb}.mark`)}
          accessibilityLabel={translate(`medications.verbs.${verb}.markLabel`, labelParameters)}
          onPress={() => recordDose('given')}
          style={fillStyle}
        />
      </Row>
    </Row>
  );
}

// The description keeps its own width, so that the buttons wrap below a long name.
const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  description: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xxs },
  text: { flexShrink: 1 },
  buttons: { flexShrink: 1 },
  fill: { flexGrow: 1 },
});
