import { useMemo } from 'react';
import { buildLabSeries, type LabSeries } from '../../../domain/labs/labSeries.ts';
import { mapQuery, type LocalQuery } from '../../services/data/localQuery';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import type { LocalRecord } from '../../storage/recordTypes';

/** Returns all of the active profile's lab results as chart series. */
export function useLabSeries(): LocalQuery<LabSeries<LocalRecord<'lab-results'>>[]> {
  const profile = useCurrentProfile();
  const resultsQuery = useRecords('lab-results');
  return useMemo(
    () => mapQuery(resultsQuery, (results) => buildLabSeries(results, profile)),
    [resultsQuery, profile],
  );
}
