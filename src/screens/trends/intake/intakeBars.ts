import { getDailyIntake, type DailyIntake } from '../../../../domain/diary/dailyIntake.ts';
import type { DayAssessment } from '../../../../domain/diary/dayAssessment.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { toDisplayAmount } from '../../../../domain/nutrition/exchanges.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { isTotalUnknown } from '../../../../domain/nutrition/nutrientTotal.ts';
import type { ProfileUnits } from '../../../../domain/profiles/profile.ts';
import type { LegendItem } from '../../../components/charts/ChartLegend';
import type { MarkerStyle } from '../../../components/charts/ChartMarkers';
import type { DailyBar } from '../../../components/charts/DailyBarChart';
import { SICK_DAY_MARKER } from '../../../components/charts/sickDayMarker';
import { formatDate } from '../../../i18n/formatDate';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { formatLimit, formatProteinBasis } from '../../../i18n/formatNutrientLimit';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';

const ASSESSMENT_STYLES: Record<DayAssessment, MarkerStyle> = {
  within: { shape: 'dot', tone: 'accent' },
  over: { shape: 'triangleUp', tone: 'overLimit' },
  belowMinimum: { shape: 'triangleDown', tone: 'violet' },
  undetermined: { shape: 'hollowSquare', tone: 'neutral' },
};

const NO_LIMIT_STYLE: MarkerStyle = { shape: 'dot', tone: 'blue' };

const MARKERS = {
  incomplete: { shape: 'ring', tone: 'neutral', label: translate('trends.intake.incomplete') },
  estimate: { shape: 'diamond', tone: 'blue', label: translate('trends.intake.estimated') },
  sick: SICK_DAY_MARKER,
  notFullyLogged: {
    shape: 'hollowDiamond',
    tone: 'neutral',
    label: translate('nutrition.dayStatuses.notFullyLogged'),
  },
} satisfies Record<string, LegendItem>;

type IntakeBar = DailyBar & { markers: LegendItem[]; assessment: DayAssessment | null };

function listMarkers({ total, dayStatus }: DailyIntake): LegendItem[] {
  return [
    ...(total?.isIncomplete ? [MARKERS.incomplete] : []),
    ...(total?.hasEstimates ? [MARKERS.estimate] : []),
    ...(dayStatus ? [MARKERS[dayStatus]] : []),
  ];
}

export function toIntakeBar(
  day: DaySummary,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): IntakeBar {
  const intake = getDailyIntake(day, nutrient);
  const { total, limit } = intake;
  const assessment = limit && intake.assessment;
  const markers = listMarkers(intake);
  const convertAmount = (amount: number | null): number | null =>
    amount === null ? null : toDisplayAmount(amount, nutrient, units);

  return {
    value: total && !isTotalUnknown(total) ? convertAmount(total.knownAmount) : null,
    limit: limit && { min: convertAmount(limit.min), max: convertAmount(limit.max) },
    ...(assessment ? ASSESSMENT_STYLES[assessment] : NO_LIMIT_STYLE),
    assessment,
    markers,
    title: total
      ? formatNutrientTotal(total, nutrient, units)
      : translate('trends.intake.nothingLogged'),
    detail: joinDetails(
      day.isInProgress
        ? translate('trends.intake.inProgress')
        : formatDate(day.date, 'shortWeekdayDayMonth'),
      assessment && translate(`nutrition.assessments.${assessment}`),
      formatLimit(limit, nutrient, units),
      formatProteinBasis(nutrient, day.limitSet),
      day.dayStatus && MARKERS[day.dayStatus].label,
    ),
  };
}

/** Returns the assessments that occur, each with its number of days. */
export function listAssessmentItems(bars: readonly IntakeBar[]): LegendItem[] {
  return (Object.keys(ASSESSMENT_STYLES) as DayAssessment[]).flatMap((assessment) => {
    const count = bars.filter((bar) => bar.assessment === assessment).length;
    const label = translate('trends.intake.dayCount', {
      count,
      assessment: translate(`nutrition.assessments.${assessment}`),
    });
    return count > 0 ? [{ ...ASSESSMENT_STYLES[assessment], label }] : [];
  });
}

export function listMarkerItems(bars: readonly IntakeBar[]): LegendItem[] {
  return Object.values(MARKERS).filter((marker) =>
    bars.some(({ markers }) => markers.includes(marker)),
  );
}
