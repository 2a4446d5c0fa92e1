import type { Instant } from '../../../domain/dates/dateTypes.ts';
import { useLocalSetting } from '../../services/data/useLocalSetting';

type OwnChangeTimes = {
  /** The `changedAt` of the last revision that this phone added, by medication id. */
  changeTimes: Partial<Record<string, Instant>>;
  rememberChange: (medicationId: string, changedAt: Instant) => Promise<void>;
  forgetChange: (medicationId: string) => Promise<void>;
};

/** The last write wins on a whole medication, so only the phone that made a revision can detect its loss. */
export function useOwnChangeTimes(): OwnChangeTimes {
  const [changeTimes, saveChangeTimes] = useLocalSetting<OwnChangeTimes['changeTimes']>(
    'ownMedicationChangeTimes',
    {},
  );
  return {
    changeTimes,
    rememberChange: (id, changedAt) => saveChangeTimes({ ...changeTimes, [id]: changedAt }),
    forgetChange: (id) => saveChangeTimes({ ...changeTimes, [id]: undefined }),
  };
}
