import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { translate } from '../../i18n/translate';
import { CREATION_STEPS, type ReportCreation } from './useReportCreation';

type CreationFooterProps = Omit<ReportCreation, 'createReport'> & {
  /** Why no report can be created now, or null if one can. */
  disabledReason: string | null;
  onCreate: () => Promise<void>;
};

export function CreationFooter({
  step,
  errorMessage,
  disabledReason,
  onCreate,
}: CreationFooterProps): ReactElement {
  const status = step ? translate(`reports.steps.${step}`) : disabledReason;
  return (
    <>
      {errorMessage && !disabledReason ? <Banner tone="error" message={errorMessage} /> : null}
      {status ? (
        <AppText variant="secondary" align="center" aria-live="polite">
          {status}
        </AppText>
      ) : null}
      {step && (
        <ProgressBar fraction={(CREATION_STEPS.indexOf(step) + 1) / (CREATION_STEPS.length + 1)} />
      )}
      <Button
        label={translate('reports.create')}
        isDisabled={disabledReason !== null}
        onPress={onCreate}
      />
    </>
  );
}
