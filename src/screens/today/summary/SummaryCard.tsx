import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateNutrientProgress,
  listDisplayedNutrients,
} from '../../../../domain/diary/nutrientProgress.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { SPACING } from '../../../design/tokens';
import { joinDetails } from '../../../i18n/joinDetails';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { DiaryDay } from '../../../services/diary/useDaySummaries';
import { ContributorsSheet } from './ContributorsSheet';
import { listGeneralTotals, listFootnotes } from './listFootnotes';
import { NutrientBar } from './NutrientBar';
import { NutrientRing } from './NutrientRing';
import { SummaryHeader } from './SummaryHeader';
import { SummaryNotices } from './SummaryNotices';
import { useSummaryLayout } from './useSummaryLayout';

export function SummaryCard({ day }: { day: DiaryDay }): ReactElement {
  const profile = useCurrentProfile();
  const [openNutrient, setOpenNutrient] = useState<TrackedNutrientKey | null>(null);
  const primaryProgress = calculateNutrientProgress(day, getPrimaryNutrient(profile));
  const nutrients = listDisplayedNutrients(day, profile.trackedNutrients);
  const progresses = nutrients.map((nutrient) => calculateNutrientProgress(day, nutrient));
  const { ringSize, besideRingCount, hasTotalsBesideRing } = useSummaryLayout(progresses);
  const generalTotals = listGeneralTotals(day, profile);
  const footnotes = [
    !hasTotalsBesideRing && joinDetails(...generalTotals),
    ...listFootnotes(day, profile),
  ].filter(Boolean);

  const bars = progresses.map((progress, index) => (
    <NutrientBar
      key={progress.nutrient}
      progress={progress}
      index={index}
      limitSet={day.limitSet}
      isCompact={index < besideRingCount}
      onPress={() => setOpenNutrient(progress.nutrient)}
    />
  ));

  return (
    <Card testID="summary-card">
      <SummaryHeader progress={primaryProgress} />
      <Column gap="xs">
        <View style={styles.ringRow}>
          <NutrientRing
            progress={primaryProgress}
            isInProgress={day.isInProgress}
            size={ringSize}
          />
          {besideRingCount > 0 && (
            <Column fill gap="xxs">
              {bars.slice(0, besideRingCount)}
              {hasTotalsBesideRing && generalTotals.length > 0 && (
                <AppText variant="caption">{generalTotals.join('\n')}</AppText>
              )}
            </Column>
          )}
        </View>
        {bars.slice(besideRingCount)}
      </Column>
      {footnotes.length > 0 && <AppText variant="caption">{footnotes.join('\n')}</AppText>}
      <SummaryNotices day={day} progresses={progresses} />
      {openNutrient && (
        <ContributorsSheet
          day={day}
          nutrient={openNutrient}
          onClose={() => setOpenNutrient(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ringRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
