import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { sumNutrient, type NutrientSource } from '../../../domain/nutrition/nutrientTotal.ts';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../design/tokens';
import { formatNutrientShortName, formatNutrientTotal } from '../../i18n/formatNutrient';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';

const MIN_FOUR_COLUMN_WIDTH = 375;

type NutrientGridProps = {
  nutrients: readonly TrackedNutrientKey[];
  /** Null shows a dash for each nutrient. */
  source: NutrientSource | null;
};

export function NutrientGrid({ nutrients, source }: NutrientGridProps): ReactElement {
  const { units } = useCurrentProfile();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '25%' : '33.3%';

  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {nutrients.map((nutrient) => {
        const total = source && sumNutrient([source], nutrient);
        return (
          <Column key={nutrient} accessible style={[styles.cell, { minWidth }]}>
            <AppText variant="caption">{formatNutrientShortName(nutrient)}</AppText>
            <AppText
              variant="secondaryStrong"
              color={total?.isIncomplete ? 'secondaryText' : 'text'}
            >
              {total ? formatNutrientTotal(total, nutrient, units) : '–'}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, rowGap: SPACING.sm },
  cell: { paddingRight: SPACING.xxs },
});
