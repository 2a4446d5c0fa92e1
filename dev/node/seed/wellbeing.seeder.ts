import type { DailyActivity } from '../../../domain/activity/dailyActivity.ts';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays, listDates, toInstant } from '../../../domain/dates/localDate.ts';
import type { MoodSymptomEntry } from '../../../domain/wellbeing/moodSymptomEntry.ts';
import {
  getSeededFraction,
  HISTORY_DAY_COUNT,
  SICK_DAYS_AGO,
  type SeedContext,
} from './seedContext.ts';

const MOOD_HISTORY_DAY_COUNT = 75;
const MISSING_ACTIVITY_FRACTION = 0.06;
const MISSING_MOOD_FRACTION = 0.15;

const SICK_DAY_ENTRY = {
  mood: 1,
  symptoms: [
    { code: 'fever', severity: 2 },
    { code: 'tiredness', severity: 3 },
  ],
  note: 'Stayed home from school.',
};

function getSleepFraction(date: LocalDate): number {
  return getSeededFraction(`sleep/${date}`);
}

function createActivity(date: LocalDate, isSick: boolean): DailyActivity {
  return {
    date,
    source: 'appleHealth',
    sleepMinutes: Math.round(490 + 140 * getSleepFraction(date)),
    steps: isSick ? 1240 : Math.round(5500 + 6500 * getSeededFraction(`steps/${date}`)),
    restingHr: isSick ? 96 : Math.round(76 + 7 * getSeededFraction(`heartRate/${date}`)),
  };
}

/** Mood follows sleep in part, so that the correlation card has an association to show. */
function createMoodEntry(date: LocalDate, isSick: boolean): MoodSymptomEntry {
  const timing = { localDate: date, at: toInstant(date, '18:45') };
  if (isSick) return { ...timing, ...SICK_DAY_ENTRY };

  const mood = Math.round(
    1.7 + 2.2 * getSleepFraction(date) + 1.4 * getSeededFraction(`mood/${date}`),
  );
  return {
    ...timing,
    mood,
    symptoms: mood <= 2 ? [{ code: 'headache', severity: 1 }] : [],
    note: '',
  };
}

export async function seedRecords({ profiles, today, putRecords }: SeedContext): Promise<void> {
  const sickDate = addDays(today, -SICK_DAYS_AGO);

  function listPastDates(dayCount: number, missingFraction: number): LocalDate[] {
    return listDates({ from: addDays(today, -dayCount), to: addDays(today, -1) }).filter(
      (date) => date === sickDate || getSeededFraction(`${dayCount}/${date}`) >= missingFraction,
    );
  }

  await putRecords(
    profiles.PKU,
    'daily-activities',
    listPastDates(HISTORY_DAY_COUNT, MISSING_ACTIVITY_FRACTION).map((date) => ({
      key: date,
      fields: createActivity(date, date === sickDate),
    })),
  );
  await putRecords(
    profiles.PKU,
    'mood-symptom-entries',
    listPastDates(MOOD_HISTORY_DAY_COUNT, MISSING_MOOD_FRACTION).map((date) => ({
      key: date,
      fields: createMoodEntry(date, date === sickDate),
    })),
  );
}
