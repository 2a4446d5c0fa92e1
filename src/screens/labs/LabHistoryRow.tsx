import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LabPoint } from '../../../domain/labs/labSeries.ts';
import { areUnitsEqual } from '../../../domain/labs/labUnits.ts';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/SyncBadge';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { formatDate } from '../../i18n/formatDate';
import { formatLabValue } from '../../i18n/formatLab';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import type { LocalRecord } from '../../storage/recordTypes';
import { RangeStatusBadge } from './RangeStatusBadge';

type LabHistoryRowProps = {
  point: LabPoint<LocalRecord<'lab-results'>>;
  unit: string;
  isSickDay: boolean;
};

export function LabHistoryRow({ point, unit, isSickDay }: LabHistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const isStacked = useIsLargeTextLayout();
  const { result, value, status } = point;

  return (
    <ListRow
      title={formatDate(result.takenAt)}
      subtitle={joinDetails(
        result.specimen && translate(`labs.specimens.${result.specimen}`),
        isSickDay && translate('labs.sickDay'),
        !areUnitsEqual(result.unit, unit) &&
          translate('labs.enteredAs', { value: formatLabValue(result) }),
      )}
      badges={<SyncBadge syncState={result.syncState} />}
      trailing={
        <Row wrap justify={isStacked ? 'flex-start' : 'flex-end'}>
          {status !== 'inRange' && <RangeStatusBadge status={status} />}
          <AppText variant="bodyStrong" align={isStacked ? 'left' : 'right'}>
            {formatLabValue({ ...result, value, unit })}
          </AppText>
        </Row>
      }
      onPress={() => navigation.navigate('LabResult', { labResultId: result.id })}
    />
  );
}
