import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { sumNutrient, type NutrientSource } from '../../../domain/nutrition/nutrientTotal.ts';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useScaledWindowWidth } from '../../components/useScaledWindowWidth';
import { SPACING } from '../../design/tokens';
import {
  formatNutrientShortName,
  formatTotalParts,
  joinAmountParts,
} from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';

/** Of the window, at the default font size. Includes a share of the page and card padding. */
const MIN_WIDTH_PER_COLUMN = { short: 90, long: 125 };
const MAX_COLUMN_COUNT = 4;

type NutrientGridProps = {
  nutrients: readonly TrackedNutrientKey[];
  /** Null shows a dash for each nutrient. */
  source: NutrientSource | null;
};

export function NutrientGrid({ nutrients, source }: NutrientGridProps): ReactElement {
  const { units } = useCurrentProfile();
  const scaledWidth = useScaledWindowWidth();
  // An estimate adds "(est.)" to its label.
  const labelLength = Object.keys(source?.estimates ?? {}).length > 0 ? 'long' : 'short';
  const fittingCount = Math.floor(scaledWidth / MIN_WIDTH_PER_COLUMN[labelLength]);
  const columnCount = Math.max(Math.min(fittingCount, MAX_COLUMN_COUNT), 1);
  const cellWidth = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {nutrients.map((nutrient) => {
        const total = source && sumNutrient([source], nutrient);
        const name = formatNutrientShortName(nutrient);
        return (
          <Column key={nutrient} accessible style={[styles.cell, { width: cellWidth }]}>
            <AppText variant="caption">
              {total?.hasEstimates
                ? translate('nutrition.estimatedAmount', { amount: name })
                : name}
            </AppText>
            <AppText
              variant="secondaryStrong"
              color={total?.isIncomplete ? 'secondaryText' : 'text'}
            >
              {total ? joinAmountParts(formatTotalParts(total, nutrient, units)) : '–'}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0, rowGap: SPACING.sm },
  cell: { paddingRight: SPACING.xs },
});
