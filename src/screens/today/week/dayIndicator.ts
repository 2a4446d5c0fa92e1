import { listIncompleteEntries } from '../../../../domain/diary/dailyTotals.ts';
import { assessDay } from '../../../../domain/diary/dayAssessment.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import {
  calculateNutrientProgress,
  calculateProgressFraction,
} from '../../../../domain/diary/nutrientProgress.ts';
import { getPrimaryNutrient, type ProfileFields } from '../../../../domain/profiles/profile.ts';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../design/colors';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { DAY_STATUS_ICONS } from '../day/dayStatusIcons';

/** `icon` repeats what `tone` says, so that no state depends on color alone. */
type DayIndicator = { description: string; fraction: number; tone: Tone; icon?: IconName };

export function getDayIndicator(day: DaySummary, profile: ProfileFields): DayIndicator {
  if (day.dayStatus) {
    const description = translate(`nutrition.dayStatuses.${day.dayStatus}`);
    return { description, fraction: 0, tone: 'neutral', icon: DAY_STATUS_ICONS[day.dayStatus] };
  }

  const assessment = assessDay(day, profile.trackedNutrients);
  if (assessment === null) {
    return { description: translate('today.week.nothingLogged'), fraction: 0, tone: 'neutral' };
  }
  if (assessment === 'over') {
    const description = translate('nutrition.assessments.over');
    return { description, fraction: 1, tone: 'overLimit', icon: 'alert-circle' };
  }

  const progress = calculateNutrientProgress(day, getPrimaryNutrient(profile));
  const fraction = calculateProgressFraction(progress);
  if (assessment === 'belowMinimum') {
    const description = translate('nutrition.assessments.belowMinimum');
    return { description, fraction, tone: 'blue', icon: 'arrow-down' };
  }

  const description = formatNutrientTotal(progress.total, progress.nutrient, profile.units);
  if (listIncompleteEntries(day.entries, profile.trackedNutrients).length > 0) {
    const incompleteDescription = `${description}, ${translate('nutrition.incomplete')}`;
    return {
      description: incompleteDescription,
      fraction,
      tone: 'neutral',
      icon: 'help-circle-outline',
    };
  }
  // Without a limit, a full neutral bar distinguishes a logged day from an empty one.
  return progress.limit
    ? { description, fraction, tone: 'accent' }
    : { description, fraction: 1, tone: 'neutral' };
}
