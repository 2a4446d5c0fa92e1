import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DueDose } from '../../../../domain/medications/dayDoses.ts';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout/Row';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../design/tokens';
import { formatLocalTime } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { DoseStatusIcon } from './DoseStatusIcon';
import { useRecordDose } from './useRecordDose';

type DueDoseRowProps = { dose: DueDose; timeText?: string; canSkip: boolean };

export function DueDoseRow({ dose, timeText, canSkip }: DueDoseRowProps): ReactElement {
  const recordDose = useRecordDose(dose);
  const labelParameters = { name: dose.medicationName, time: formatLocalTime(dose.scheduledTime) };

  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <View style={styles.description}>
        <ListRow
          leading={<DoseStatusIcon status="unrecorded" />}
          title={dose.medicationName}
          subtitle={joinDetails(timeText, dose.dose)}
        />
      </View>
      <Row wrap justify="flex-end" style={styles.buttons}>
        {canSkip && (
          <Button
            variant="secondary"
            isCompact
            label={translate('medications.doses.skip')}
            accessibilityLabel={translate('medications.doses.skipLabel', labelParameters)}
            onPress={() => recordDose('skipped')}
          />
        )}
        <Button
          isCompact
          label={translate('medications.doses.markGiven')}
          accessibilityLabel={translate('medications.doses.markGivenLabel', labelParameters)}
          onPress={() => recordDose('given')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  description: { flexGrow: 1, flexBasis: 135 },
  buttons: { flexShrink: 1, paddingVertical: SPACING.xs },
});
