import {
  aggregateGroupByPeriod,
  readRecords,
  SleepStageType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { selectLastDailyValues } from '../../../domain/activity/samples.ts';
import { calculateDailySleepMinutes, type SleepSample } from '../../../domain/activity/sleep.ts';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { DailyValue } from '../../../domain/trends/dailyValues.ts';
import { getQueryWindow, getSleepQueryWindow, type QueryWindow } from './queryWindow';

const ASLEEP_KINDS: Partial<Record<number, SleepSample['kind']>> = {
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'stage',
  [SleepStageType.DEEP]: 'stage',
  [SleepStageType.REM]: 'stage',
};

function toTimeRangeFilter(queryWindow: QueryWindow): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: queryWindow.startDate.toISOString(),
    endTime: queryWindow.endDate.toISOString(),
  };
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  queryWindow: QueryWindow,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = toTimeRangeFilter(queryWindow);
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

export async function readSteps(range: DateRange): Promise<DailyValue[]> {
  const days = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: toTimeRangeFilter(getQueryWindow(range)),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // The library reports a day without data as 0. `startTime` is a local time without an offset.
  return days
    .filter(({ result }) => result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0)
    .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), value: result.COUNT_TOTAL }));
}

export async function readRestingHeartRates(range: DateRange): Promise<DailyValue[]> {
  const records = await readAllRecords('RestingHeartRate', getQueryWindow(range));
  return selectLastDailyValues(
    records.map(({ time, beatsPerMinute }) => ({
      timeMs: Date.parse(time),
      value: beatsPerMinute,
    })),
  );
}

function listSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  const sourceId = session.metadata?.dataOrigin ?? '';
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);

  function createSample(
    { startTime, endTime }: { startTime: string; endTime: string },
    kind: SleepSample['kind'],
  ): SleepSample {
    return { sourceId, kind, startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
  }

  return [
    createSample(session, stages.length === 0 ? 'asleep' : 'notAsleep'),
    ...stages.map((interval) =>
      createSample(interval, ASLEEP_KINDS[interval.stage] ?? 'notAsleep'),
    ),
  ];
}

export async function readSleepMinutes(range: DateRange): Promise<DailyValue[]> {
  const sessions = await readAllRecords('SleepSession', getSleepQueryWindow(range));
  return calculateDailySleepMinutes(sessions.flatMap(listSleepSamples));
}
