import type { ReactElement, ReactNode } from 'react';
import {
  calculateProgressFraction,
  isOverLimit,
  type NutrientProgress,
} from '../../../domain/diary/nutrientProgress.ts';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Row';
import { getProgressTone } from '../../components/nutrition/nutrientTone';
import { OverLimitBadge } from '../../components/nutrition/OverLimitBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { formatBalance } from './formatBalance';

type LimitPreviewProps = {
  currentProgress: NutrientProgress;
  /** The progress with the unsaved entry; null while the form has no valid amount. */
  nextProgress: NutrientProgress | null;
  index: number;
  action?: ReactNode;
};

/** Renders nothing when the day's total is not compared with a limit. */
export function LimitPreview(props: LimitPreviewProps): ReactElement | null {
  const { currentProgress, nextProgress, index, action } = props;
  const { units } = useCurrentProfile();
  const progress = nextProgress ?? currentProgress;
  if (!progress.status) return null;

  const currentFraction = calculateProgressFraction(currentProgress);
  const balance = formatBalance(progress, units);
  return (
    <>
      <ProgressBar
        fraction={currentFraction}
        previewFraction={calculateProgressFraction(progress) - currentFraction}
        tone={getProgressTone(progress, index)}
      />
      <Row wrap>
        {balance !== null && (
          <AppText variant="secondary">
            {nextProgress ? translate('logging.portion.afterThis', { balance }) : balance}
          </AppText>
        )}
        {isOverLimit(progress) && <OverLimitBadge />}
        {action}
      </Row>
    </>
  );
}
