import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { groupEntriesByMeal } from '../../../domain/diary/meals.ts';
import type { DiaryDay } from '../../services/diary/useDaySummaries';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { UsualFoodChips } from '../logging/UsualFoodChips';
import { DayOptionsCard } from './day/DayOptionsCard';
import { DayStatusBanner } from './day/DayStatusBanner';
import { EmergencySection } from './day/EmergencySection';
import { EmptyDay } from './day/EmptyDay';
import { RepeatMealCard } from './day/RepeatMealCard';
import { FirstSyncCard } from './FirstSyncCard';
import { MealCard } from './meals/MealCard';
import { QuickActions } from './QuickActions';
import { SummaryCard } from './summary/SummaryCard';

type DayViewProps = { day: DiaryDay; onSelectDate: (date: LocalDate) => void };

export function DayView({ day, onSelectDate }: DayViewProps): ReactElement {
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const hasEntries = day.entries.length > 0;
  // A past day without entries is a gap in the diary, not a total of zero.
  const hasTotals = hasEntries || day.isInProgress;

  return (
    <>
      {day.dayStatus && <DayStatusBanner date={day.date} dayStatus={day.dayStatus} />}
      {hasCompletedFirstPull ? hasTotals && <SummaryCard day={day} /> : <FirstSyncCard />}
      <QuickActions date={day.date} />
      <UsualFoodChips date={day.date} />
      {day.dayStatus === 'sick' && <EmergencySection />}
      {hasCompletedFirstPull &&
        (hasEntries ? <RepeatMealCard day={day} /> : <EmptyDay day={day} />)}
      {groupEntriesByMeal(day.entries).map((group) => (
        <MealCard key={group.meal} date={day.date} group={group} onCopied={onSelectDate} />
      ))}
      <DayOptionsCard day={day} onCopied={onSelectDate} />
    </>
  );
}
