import { toLocalDate } from '../dates/localDate.ts';
import type { DailyValue } from '../trends/dailyValues.ts';
import { sumValuesByDate } from './samples.ts';

const MILLISECONDS_PER_MINUTE = 60_000;
/** One source's samples belong to one session unless a longer gap separates them. */
const MAX_SESSION_GAP_MS = 60 * MILLISECONDS_PER_MINUTE;

type Interval = { startMs: number; endMs: number };

export type SleepSample = Interval & {
  /** Identifies the app or device that recorded the sample. */
  sourceId: string;
  /** `stage` is light, deep or REM sleep. `notAsleep` extends a session without counting. */
  kind: 'stage' | 'asleep' | 'notAsleep';
};

type SleepSession = Interval & { asleepMs: number; hasStages: boolean };

/** Returns runs of samples that overlap or lie at most `maxGapMs` apart, oldest first. */
function groupAdjacentSamples(
  samples: readonly SleepSample[],
  maxGapMs: number,
): (Interval & { samples: SleepSample[] })[] {
  const groups: ReturnType<typeof groupAdjacentSamples> = [];
  for (const sample of [...samples].sort((first, second) => first.startMs - second.startMs)) {
    const group = groups.at(-1);
    if (group && sample.startMs <= group.endMs + maxGapMs) {
      group.endMs = Math.max(group.endMs, sample.endMs);
      group.samples.push(sample);
    } else {
      groups.push({ startMs: sample.startMs, endMs: sample.endMs, samples: [sample] });
    }
  }
  return groups;
}

function sumAsleepMs(samples: readonly SleepSample[]): number {
  const asleepSamples = samples.filter(({ kind }) => kind !== 'notAsleep');
  return groupAdjacentSamples(asleepSamples, 0).reduce(
    (totalMs, { startMs, endMs }) => totalMs + endMs - startMs,
    0,
  );
}

function listSessions(allSamples: readonly SleepSample[]): SleepSession[] {
  return [...new Set(allSamples.map(({ sourceId }) => sourceId))]
    .map((sourceId) => allSamples.filter((sample) => sample.sourceId === sourceId))
    .flatMap((sourceSamples) => groupAdjacentSamples(sourceSamples, MAX_SESSION_GAP_MS))
    .map(({ samples, ...interval }) => ({
      ...interval,
      asleepMs: sumAsleepMs(samples),
      hasStages: samples.some(({ kind }) => kind === 'stage'),
    }))
    .filter(({ asleepMs }) => asleepMs > 0);
}

/**
 * Returns the minutes asleep per local date on which sessions end. Of overlapping sessions from
 * different sources, one is kept: the one with stages, then the longer.
 */
export function calculateDailySleepMinutes(samples: readonly SleepSample[]): DailyValue[] {
  const sessionsByPreference = listSessions(samples).sort(
    (first, second) =>
      Number(second.hasStages) - Number(first.hasStages) || second.asleepMs - first.asleepMs,
  );
  const keptSessions: SleepSession[] = [];
  for (const session of sessionsByPreference) {
    const hasOverlap = keptSessions.some(
      ({ startMs, endMs }) => startMs < session.endMs && session.startMs < endMs,
    );
    if (!hasOverlap) keptSessions.push(session);
  }
  return sumValuesByDate(
    keptSessions.map(({ endMs, asleepMs }) => ({
      date: toLocalDate(new Date(endMs)),
      value: asleepMs / MILLISECONDS_PER_MINUTE,
    })),
  );
}
