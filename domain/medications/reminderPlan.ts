import type { Instant, LocalDate, LocalTime } from '../dates/dateTypes.ts';
import {
  addDays,
  compareDates,
  countDaysBetween,
  listDates,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../dates/localDate.ts';
import { getDoseKey, listDueDoses } from './dayDoses.ts';
import type { DoseEntry } from './doseEntry.ts';
import { listTimesOnDate } from './doseTiming.ts';
import { MEDICATION_LIMITS, type IdentifiedMedication } from './medication.ts';

/** iOS keeps an app's 64 nearest pending notifications and discards the others. */
const MAX_PENDING_REMINDER_COUNT = 64;

/** Blood-sample reminders per profile that dose reminders cannot displace. */
const RESERVED_SAMPLE_REMINDER_COUNT = 4;

export type SampleSchedule = { firstDate: LocalDate; intervalDays: number; time: LocalTime };

export type ProfileReminderSource = {
  profileId: string;
  /** Only the medications whose reminders are enabled on this phone. */
  medications: readonly IdentifiedMedication[];
  /** Must include every entry from yesterday on. */
  doseEntries: readonly DoseEntry[];
  sampleSchedule: SampleSchedule | null;
};

export type ReminderTarget = {
  kind: 'dose' | 'bloodSample';
  profileId: string;
  date: LocalDate;
  time: LocalTime;
};

export type PlannedReminder = ReminderTarget & {
  fireAt: Instant;
  /** True when the next reminder of this kind and profile did not fit in the plan. */
  isLast: boolean;
};

export type ReminderPlan = {
  /** Nearest first. */
  upcoming: PlannedReminder[];
  /** Reminders since yesterday whose notifications may stay displayed. */
  overdue: ReminderTarget[];
};

/** The medications that are due at one time share a reminder, until each of them is recorded. */
function listDoseTimes(source: ProfileReminderSource, date: LocalDate): LocalTime[] {
  const recordedKeys = source.doseEntries.map(getDoseKey);
  const times = source.medications
    .flatMap((medication) => listDueDoses(medication, date))
    .filter((dose) => !recordedKeys.includes(getDoseKey(dose)))
    .map((dose) => dose.scheduledTime);
  return [...new Set(times)];
}

function listSampleTimes({ sampleSchedule }: ProfileReminderSource, date: LocalDate): LocalTime[] {
  if (!sampleSchedule) return [];
  const { time, ...interval } = sampleSchedule;
  return listTimesOnDate({ kind: 'interval', times: [time], ...interval }, date);
}

/** Lists a profile's reminders of one kind from yesterday, until more are upcoming than can fit. */
function listReminders(
  source: ProfileReminderSource,
  kind: ReminderTarget['kind'],
  now: Date,
): PlannedReminder[] {
  const { profileId } = source;
  const listTimes = kind === 'dose' ? listDoseTimes : listSampleTimes;
  const today = toLocalDate(now);
  const range = { from: addDays(today, -1), to: addDays(today, MEDICATION_LIMITS.intervalDays) };

  const reminders: PlannedReminder[] = [];
  let laterDayReminderCount = 0;
  for (const date of listDates(range)) {
    const times = listTimes(source, date);
    for (const time of times) {
      reminders.push({ kind, profileId, date, time, fireAt: toInstant(date, time), isLast: false });
    }
    if (date > today) laterDayReminderCount += times.length;
    if (laterDayReminderCount > MAX_PENDING_REMINDER_COUNT) break;
  }
  return reminders.sort(compareByFireTime);
}

function compareByFireTime(first: PlannedReminder, second: PlannedReminder): number {
  return compareDates(first.fireAt, second.fireAt);
}

function selectReminders(series: readonly PlannedReminder[][]): PlannedReminder[] {
  const reserved = series.flatMap((reminders) =>
    reminders.filter(({ kind }) => kind === 'bloodSample').slice(0, RESERVED_SAMPLE_REMINDER_COUNT),
  );
  const candidates = new Set([...reserved, ...series.flat().sort(compareByFireTime)]);
  const selected = new Set([...candidates].slice(0, MAX_PENDING_REMINDER_COUNT));

  return series.flatMap((reminders) =>
    reminders.flatMap((reminder, index) => {
      if (!selected.has(reminder)) return [];
      const nextReminder = reminders[index + 1];
      return { ...reminder, isLast: nextReminder !== undefined && !selected.has(nextReminder) };
    }),
  );
}

/**
 * Plans one-time notifications, in the runtime's time zone, for all of an account's profiles. A
 * repeating trigger could not omit a dose that was given early, or end on a stop date.
 */
export function planReminders(sources: readonly ProfileReminderSource[], now: Date): ReminderPlan {
  const series = sources.flatMap((source) => [
    listReminders(source, 'dose', now),
    listReminders(source, 'bloodSample', now),
  ]);
  const isUpcoming = ({ fireAt }: PlannedReminder): boolean => Date.parse(fireAt) > now.getTime();

  const upcoming = selectReminders(series.map((reminders) => reminders.filter(isUpcoming)));
  return {
    upcoming: upcoming.sort(compareByFireTime),
    overdue: series.flat().filter((reminder) => !isUpcoming(reminder)),
  };
}

/** Returns the date of the first blood-sample reminder after `now`. */
export function getNextSampleDate(
  { firstDate, intervalDays, time }: SampleSchedule,
  now: Date,
): LocalDate {
  const earliestDate = addDays(toLocalDate(now), time > toLocalTime(now) ? 0 : 1);
  const elapsedDayCount = Math.max(0, countDaysBetween(firstDate, earliestDate));
  return addDays(firstDate, Math.ceil(elapsedDayCount / intervalDays) * intervalDays);
}
