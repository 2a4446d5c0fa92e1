import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { ReportSection } from '../../../domain/reports/reportSections.ts';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useAccount } from '../../services/session/useAccount';
import { describeError } from '../shared/describeError';
import type { Reports } from './useReports';

export const CREATION_STEPS = ['syncing', 'building', 'downloading'] as const;

type CreationStep = (typeof CREATION_STEPS)[number];
type ReportSelection = DateRange & { sections: ReportSection[] };

export type ReportCreation = {
  /** Null while no report is being created. */
  step: CreationStep | null;
  errorMessage: string | null;
  createReport: (selection: ReportSelection) => Promise<void>;
};

function getPhoneTimeZone(): { timeZone: string; utcOffsetMinutes: number } {
  return {
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  };
}

function confirmUnsentChanges(count: number): Promise<boolean> {
  return requestConfirmation({
    title: translate('reports.unsent.title', { count }),
    message: translate('reports.unsent.message'),
    confirmLabel: translate('reports.unsent.confirm'),
  });
}

export function useReportCreation({ saveReport, shareReport }: Reports): ReportCreation {
  const account = useAccount();
  const navigation = useNavigation();
  const { createUuid } = usePlatformServices();
  const profileId = useCurrentProfile().id;
  const [step, setStep] = useState<CreationStep | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Kept until the report is shared, so that a retry after a lost response stores no second one.
  const reportIdRef = useRef<string | null>(null);

  async function countUnsentChanges(): Promise<number> {
    await account.sync.syncNow();
    const counts = account.state.getState().unsentCounts[profileId];
    return counts ? counts.pendingCount + counts.failedCount : 0;
  }

  async function runSteps(selection: ReportSelection): Promise<void> {
    setStep('syncing');
    const unsentCount = await countUnsentChanges();
    if (!navigation.isFocused()) return;
    if (unsentCount > 0 && !(await confirmUnsentChanges(unsentCount))) return;

    setStep('building');
    // A replay could return a report that was built while changes were unsent.
    const reportId = reportIdRef.current ?? createUuid();
    reportIdRef.current = unsentCount === 0 ? reportId : null;
    const report = await saveReport(reportId, { ...selection, ...getPhoneTimeZone() });
    if (!navigation.isFocused()) return;

    setStep('downloading');
    await shareReport(report);
    reportIdRef.current = null;
  }

  function createReport(selection: ReportSelection): Promise<void> {
    setErrorMessage(null);
    return runSteps(selection)
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => setStep(null));
  }

  return { step, errorMessage, createReport };
}
