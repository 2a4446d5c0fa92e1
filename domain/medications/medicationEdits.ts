import type { Instant, LocalDate } from '../dates/dateTypes.ts';
import { addDays } from '../dates/localDate.ts';
import type { DoseEntry } from './doseEntry.ts';
import { areTimingsEqual, listTimesOnDate } from './doseTiming.ts';
import {
  MEDICATION_LIMITS,
  type DoseTiming,
  type Medication,
  type MedicationRevision,
} from './medication.ts';
import { findRevisionOnDate, getMedicationStatus } from './medicationStatus.ts';

export type MedicationDraft = Omit<Medication, 'revisions'> & { timing: DoseTiming };

export type EditContext = {
  today: LocalDate;
  now: Instant;
  userId: string;
  /** Defers a new dose or timing, so that today keeps its doses. A stop is never deferred. */
  startsTomorrow?: boolean;
};

function createRevision(
  { dose, timing, active }: MedicationDraft,
  { today, now, userId, startsTomorrow = false }: EditContext,
): MedicationRevision {
  const effectiveFrom = startsTomorrow && active ? addDays(today, 1) : today;
  return { effectiveFrom, dose, timing, active, changedAt: now, changedByUserId: userId };
}

/** Makes `active` and `stopDate` agree: a stopped medication has a `stopDate` of today or earlier. */
function normalizeDraft(draft: MedicationDraft, today: LocalDate): MedicationDraft {
  if (draft.stopDate !== null && draft.stopDate < today) return { ...draft, active: false };
  return draft.active ? draft : { ...draft, stopDate: today };
}

/** A restart clears `stopDate`, so the inactive days that followed it need their own revision. */
function listPauseRevisions(
  medication: Medication,
  restart: MedicationRevision,
): MedicationRevision[] {
  if (medication.stopDate === null) return [];

  const effectiveFrom = addDays(medication.stopDate, 1);
  const revision = findRevisionOnDate(medication, effectiveFrom);
  if (revision?.active === false) return [];
  return [{ ...(revision ?? restart), effectiveFrom, active: false, changedByUserId: null }];
}

type Regimen = Pick<MedicationRevision, 'dose' | 'timing' | 'active'>;

export function hasRegimenChanged({ revisions }: Medication, regimen: Regimen): boolean {
  const latest = revisions.at(-1);
  return (
    latest?.active !== regimen.active ||
    latest.dose !== regimen.dose ||
    !areTimingsEqual(latest.timing, regimen.timing)
  );
}

function listNewRevisions(
  medication: Medication,
  draft: MedicationDraft,
  context: EditContext,
): MedicationRevision[] {
  const revision = createRevision(draft, context);
  const wasStopped = getMedicationStatus(medication, context.today) === 'stopped';
  if (wasStopped && draft.active) return [...listPauseRevisions(medication, revision), revision];

  // A course that ended on its planned `stopDate` is still flagged active; an edit is not a stop.
  const hasEnded = wasStopped && draft.stopDate !== null && draft.stopDate < context.today;
  const active = hasEnded ? (medication.revisions.at(-1)?.active ?? false) : draft.active;
  return hasRegimenChanged(medication, { ...draft, active }) ? [revision] : [];
}

/**
 * Returns the medication to save; `medication` is undefined for a new one. Revisions are only
 * appended, so a change of dose, timing or `active` leaves earlier days as they were.
 */
export function applyMedicationDraft(
  medication: Medication | undefined,
  rawDraft: MedicationDraft,
  context: EditContext,
): Medication {
  const draft = normalizeDraft(rawDraft, context.today);
  const revisions = medication
    ? [...medication.revisions, ...listNewRevisions(medication, draft, context)]
    : [createRevision(draft, context)];

  const { timing, ...fields } = draft;
  return { ...fields, revisions };
}

/** The last revision is reserved, so that an active medication can always be stopped. */
export function exceedsRevisionLimit({ revisions, active }: Medication): boolean {
  return revisions.length + (active ? 1 : 0) > MEDICATION_LIMITS.revisionCount;
}

/**
 * True when a change that starts today would list a dose that was already given as due again, at
 * its new time. `todayEntries` may include other medications.
 */
export function wouldRepeatGivenDose(
  medicationId: string,
  timing: DoseTiming,
  todayEntries: readonly DoseEntry[],
): boolean {
  return todayEntries
    .filter((entry) => entry.medicationId === medicationId && entry.status === 'given')
    .some(({ localDate, scheduledTime }) => {
      const times = listTimesOnDate(timing, localDate);
      return times.length > 0 && !times.some((time) => time === scheduledTime);
    });
}

/** A medication without revisions has no structured timing, and is treated as taken as needed. */
export function getMedicationTiming(medication: Medication): DoseTiming {
  return medication.revisions.at(-1)?.timing ?? { kind: 'asNeeded' };
}

/** Stops or restarts `medication` from today, with its dose and timing unchanged. */
export function setMedicationActive(
  medication: Medication,
  active: boolean,
  context: EditContext,
): Medication {
  const { name, dose, schedule, startDate, note } = medication;
  const timing = getMedicationTiming(medication);
  // `startDate` must not follow the `stopDate` that a stop sets.
  const hasStarted = startDate === null || startDate <= context.today;
  const dates = { startDate: hasStarted ? startDate : context.today, stopDate: null };
  return applyMedicationDraft(
    medication,
    { name, dose, schedule, note, timing, active, ...dates },
    context,
  );
}
