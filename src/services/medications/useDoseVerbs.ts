import { useIsPatient } from '../data/useIsPatient';

export type DoseVerbs = { given: 'given' | 'taken'; skipped: 'skipped' };

/** Maps a dose status to its group in `medications.verbs`: a patient takes what a caregiver gives. */
export function useDoseVerbs(): DoseVerbs {
  return { given: useIsPatient() ? 'taken' : 'given', skipped: 'skipped' };
}
