import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getRangeStatus } from '../../../../domain/labs/rangeStatus.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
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
        <Column gap="xxs" align="flex-end">
          <AppText variant="bodyStrong" align="right">
            {formatLabValue(result)}
          </AppText>
          <RangeStatusBadge status={getRangeStatus(result)} />
        </Column>
      }
      onPress={() => navigation.navigate('LabEditor', { labResultId: result.id })}
    />
  );
}
