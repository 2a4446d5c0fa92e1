import { useState, type ReactElement } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import {
  findReportRangeIssue,
  getPresetRange,
  REPORT_PRESETS,
} from '../../../domain/reports/reportRange.ts';
import { REPORT_SECTIONS, type ReportSection } from '../../../domain/reports/reportSections.ts';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Column';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDateRange } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useToday } from '../../services/diary/useToday';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { CreationFooter } from './CreationFooter';
import { CustomRangeFields } from './CustomRangeFields';
import { EarlierReports } from './EarlierReports';
import { SectionSwitches } from './SectionSwitches';
import { useReportCreation } from './useReportCreation';
import { useReports } from './useReports';

const PERIODS = [...REPORT_PRESETS, 'custom'] as const;
const DEFAULT_SECTIONS = REPORT_SECTIONS.filter((section) => section !== 'foodDiary');

function findDisabledReason(
  range: DateRange,
  sections: ReportSection[],
  isOnline: boolean,
): string | null {
  const rangeIssue = findReportRangeIssue(range);
  if (!isOnline) return translate('reports.offline');
  if (rangeIssue) return translate('reports.checkDates');
  return sections.length === 0 ? translate('reports.noSections') : null;
}

export function ReportsScreen(): ReactElement {
  const { name } = useCurrentProfile();
  const isOnline = useIsOnline();
  const today = useToday();
  const reports = useReports();
  const { createReport, ...creation } = useReportCreation(reports);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const [customRange, setCustomRange] = useState(() => getPresetRange('month', today));
  const [sections, setSections] = useState<ReportSection[]>(DEFAULT_SECTIONS);
  const range = period === 'custom' ? customRange : getPresetRange(period, today);
  const isRangeValid = findReportRangeIssue(range) === null;

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={translate('reports.title')}
          subtitle={isRangeValid ? formatDateRange(range) : undefined}
        />
      }
      onRefresh={reports.query.refetch}
      footer={
        <CreationFooter
          {...creation}
          disabledReason={findDisabledReason(range, sections, isOnline)}
          onCreate={() => createReport({ ...range, sections })}
        />
      }
    >
      <Column>
        <AppText variant="pageTitle" role="heading" aria-level={2}>
          {translate('reports.headline', { name })}
        </AppText>
        <AppText variant="secondary">{translate('reports.introduction')}</AppText>
      </Column>
      <SegmentedControl
        label={translate('reports.period.label')}
        options={PERIODS.map((value) => ({ value, label: translate(`reports.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'custom' && (
        <CustomRangeFields range={range} today={today} onChange={setCustomRange} />
      )}
      {isRangeValid && <SectionSwitches range={range} sections={sections} onChange={setSections} />}
      <SectionLabel label={translate('reports.earlier.title')} />
      <EarlierReports reports={reports} />
    </ScreenLayout>
  );
}
