import type { ReactElement } from 'react';
import { buildLabSeries } from '../../../../domain/labs/labSeries.ts';
import { areUnitsEqual, getUnitSymbol } from '../../../../domain/labs/labUnits.ts';
import { getRangeStatus } from '../../../../domain/labs/rangeStatus.ts';
import { findUnitWarning } from '../../../../domain/labs/unitCheck.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Statistic } from '../../../components/charts/Statistic';
import { Divider } from '../../../components/Divider';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Row } from '../../../components/layout/Row';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatDate } from '../../../i18n/formatDate';
import {
  formatAnalyte,
  formatLabNumber,
  formatLabValue,
  formatTargetRange,
} from '../../../i18n/formatLab';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useAuthorName } from '../../../services/data/useAuthorName';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { LocalRecord } from '../../../storage/recordTypes';
import { RangeStatusBadge } from '../RangeStatusBadge';
import { UnitCheckBanner } from '../UnitCheckBanner';
import { useSickDates } from '../useSickDates';

/** Shows the result as typed, and its equivalent when the profile displays another unit. */
export function LabResultCard({ result }: { result: LocalRecord<'lab-results'> }): ReactElement {
  const profile = useCurrentProfile();
  const authorName = useAuthorName()(result.authorUserId);
  const sickDates = useSickDates({ from: result.takenAt, to: result.takenAt });
  const status = getRangeStatus(result);
  const unit = getUnitSymbol(result.unit);
  const unitWarning = findUnitWarning(result);

  function formatEquivalent(): string | null {
    const [series] = buildLabSeries([result], profile);
    const point = series?.points[0];
    if (!series || !point || areUnitsEqual(series.unit, unit)) return null;
    return translate('labs.result.equivalent', {
      value: formatLabValue({ ...result, value: point.value, unit: series.unit }),
    });
  }

  return (
    <>
      <PageHeader
        title={formatAnalyte(result.analyte)}
        subtitle={joinDetails(
          translate('labs.result.takenOn', { date: formatDate(result.takenAt, 'dayMonthYear') }),
          result.specimen && translate(`labs.specimens.${result.specimen}`),
          sickDates.has(result.takenAt) && translate('labs.sickDay'),
          authorName && translate('records.addedBy', { name: authorName }),
        )}
      />
      <Card>
        <Row justify="space-between" wrap>
          <Statistic number={formatLabNumber(result.value, result.comparator)} description={unit} />
          <Row wrap>
            <SyncBadge syncState={result.syncState} />
            <RangeStatusBadge status={status} />
          </Row>
        </Row>
        <AppText variant="secondary">
          {joinDetails(formatTargetRange(result), formatEquivalent())}
        </AppText>
        {status === 'undetermined' && (
          <AppText variant="secondary">{translate('labs.result.undetermined')}</AppText>
        )}
        {unitWarning && <UnitCheckBanner result={result} warning={unitWarning} />}
        {result.note !== '' && (
          <>
            <Divider />
            <AppText>{result.note}</AppText>
          </>
        )}
      </Card>
    </>
  );
}
