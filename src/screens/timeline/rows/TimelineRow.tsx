import type { ReactElement } from 'react';
import type { TimelineRecord } from '../timelineItems';
import { TimelineDoseRow } from './TimelineDoseRow';
import { TimelineFoodRow } from './TimelineFoodRow';
import { TimelineLabRow } from './TimelineLabRow';
import { TimelineLimitRow } from './TimelineLimitRow';
import { TimelineMoodRow } from './TimelineMoodRow';

export function TimelineRow({ entry }: { entry: TimelineRecord }): ReactElement {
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
      return <TimelineLimitRow limitSet={entry.record} />;
  }
}
