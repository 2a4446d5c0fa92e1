import type { ReactElement } from 'react';
import type { LimitSet } from '../../../../domain/profiles/limitSet.ts';
import type { TimelineRecord } from '../timelineItems';
import { TimelineDoseRow } from './TimelineDoseRow';
import { TimelineFoodRow } from './TimelineFoodRow';
import { TimelineLabRow } from './TimelineLabRow';
import { TimelineLimitRow } from './TimelineLimitRow';
import { TimelineMoodRow } from './TimelineMoodRow';

type TimelineRowProps = { entry: TimelineRecord; limitSets: readonly LimitSet[] };

export function TimelineRow({ entry, limitSets }: TimelineRowProps): ReactElement {
  switch (entry.collection) {
    case 'food-entries':
      return <TimelineFoodRow entry={entry.record} />;
    case 'mood-symptom-entries':
      return <TimelineMoodRow entry={entry.record} />;
    case 'dose-entries':
      return <TimelineDoseRow entry={entry.record} />;
    case 'lab-results':
      return <TimelineLabRow result={entry.record} />;
    case 'limit-sets':
      return <TimelineLimitRow limitSet={entry.record} limitSets={limitSets} />;
  }
}
