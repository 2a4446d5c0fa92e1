import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  calculateProgressFraction,
  isOverLimit,
  type NutrientProgress,
} from '../../../../domain/diary/nutrientProgress.ts';
import type { LimitSet } from '../../../../domain/profiles/limitSet.ts';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/layout/Row';
import { getProgressTone } from '../../../components/nutrition/nutrientTone';
import { OverLimitBadge } from '../../../components/nutrition/OverLimitBadge';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../design/tokens';
import {
  formatNutrientName,
  formatNutrientShortName,
  joinAmountParts,
} from '../../../i18n/formatNutrient';
import {
  formatProgress,
  formatProteinBasis,
  listBalances,
} from '../../../i18n/formatNutrientLimit';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type NutrientBarProps = {
  progress: NutrientProgress;
  /** The position among the displayed nutrients; 0 is the primary nutrient. */
  index: number;
  limitSet: LimitSet | null;
  /** Omits the remaining amount from the caption, for the narrow column beside the ring. */
  isCompact: boolean;
  onPress: () => void;
};

export function NutrientBar({
  progress,
  index,
  limitSet,
  isCompact,
  onPress,
}: NutrientBarProps): ReactElement {
  const { units } = useCurrentProfile();
  const { nutrient } = progress;
  const tone = getProgressTone(progress, index);
  const progressText = formatProgress(progress, units);
  const proteinBasis = formatProteinBasis(nutrient, limitSet);
  const balances = listBalances(progress, units);
  // The card's header and ring already show the primary nutrient's badge and first balance.
  const isPrimary = index === 0;
  const captionBalances = balances
    .slice(isPrimary ? 1 : 0)
    .filter(({ kind }) => !isCompact || kind !== 'remaining');
  const caption = joinDetails(proteinBasis, ...captionBalances.map(joinAmountParts));
  const label = joinDetails(
    `${formatNutrientName(nutrient)} ${progressText}`,
    isOverLimit(progress) && translate('nutrition.assessments.over'),
    proteinBasis,
    ...balances.map(joinAmountParts),
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={translate('today.summary.showFoods')}
      onPress={onPress}
      style={styles.button}
    >
      <Row justify="space-between" wrap style={styles.line}>
        <AppText variant="secondary">{formatNutrientShortName(nutrient)}</AppText>
        <AppText variant="secondaryStrong" color={tone}>
          {progressText}
        </AppText>
      </Row>
      {progress.status && (
        <ProgressBar fraction={calculateProgressFraction(progress)} tone={tone} />
      )}
      {caption ? (
        <Row justify="space-between" wrap style={styles.line}>
          <AppText variant="caption">{caption}</AppText>
          {!isPrimary && isOverLimit(progress) && <OverLimitBadge />}
        </Row>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xxs,
  },
  line: { rowGap: 0, columnGap: SPACING.xxs },
});
