import type { Instant } from '../dates/dateTypes.ts';
import { areTimingsEqual } from './doseTiming.ts';
import type { Medication, MedicationRevision } from './medication.ts';

export type MedicationChange = {
  kind: 'added' | 'changed' | 'stopped' | 'restarted';
  revisionIndex: number;
  revision: MedicationRevision;
  /** The dose that this revision replaced, or null if the dose did not change. */
  previousDose: string | null;
  hasNewTiming: boolean;
};

function classifyChange(
  revision: MedicationRevision,
  previous: MedicationRevision | undefined,
): MedicationChange['kind'] {
  if (!previous) return 'added';
  if (revision.active === previous.active) return 'changed';
  return revision.active ? 'restarted' : 'stopped';
}

/** Returns the revisions that changed the dose, the timing or the active flag, latest first. */
export function listMedicationChanges({ revisions }: Medication): MedicationChange[] {
  return revisions
    .map((revision, revisionIndex) => {
      const previous = revisions[revisionIndex - 1];
      return {
        kind: classifyChange(revision, previous),
        revisionIndex,
        revision,
        previousDose: previous && previous.dose !== revision.dose ? previous.dose : null,
        hasNewTiming: previous !== undefined && !areTimingsEqual(previous.timing, revision.timing),
      };
    })
    .filter((change) => change.kind !== 'changed' || change.previousDose || change.hasNewTiming)
    .reverse();
}

export function hasRevisionAt({ revisions }: Medication, changedAt: Instant): boolean {
  return revisions.some((revision) => revision.changedAt === changedAt);
}
