import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRangeStatus } from '../../../../domain/labs/rangeStatus.ts';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../design/tokens';
import { formatAnalyte, formatLabValue } from '../../../i18n/formatLab';
import { translate } from '../../../i18n/translate';
import type { LocalRecord } from '../../../storage/recordTypes';
import { RangeStatusBadge } from '../../labs/RangeStatusBadge';
import { AuthoredRow } from './AuthoredRow';

export function TimelineLabRow({ result }: { result: LocalRecord<'lab-results'> }): ReactElement {
  const navigation = useNavigation();

  return (
    <AuthoredRow
      record={result}
      icon="flask-outline"
      tone="teal"
      title={formatAnalyte(result.analyte)}
      details={[translate('timeline.labResult')]}
      trailing={
        <Row wrap justify="flex-end" style={styles.value}>
          <AppText variant="bodyStrong" align="right">
            {formatLabValue(result)}
          </AppText>
          <RangeStatusBadge status={getRangeStatus(result)} />
        </Row>
      }
      onPress={() => navigation.navigate('LabEditor', { labResultId: result.id })}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, rowGap: SPACING.xxs },
});
