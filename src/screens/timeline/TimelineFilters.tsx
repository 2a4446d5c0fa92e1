import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { translate } from '../../i18n/translate';
import { TIMELINE_COLLECTIONS, type TimelineCollection } from './timelineItems';

type TimelineFiltersProps = {
  /** Empty shows every collection. */
  filters: TimelineCollection[];
  onChange: (filters: TimelineCollection[]) => void;
};

export function TimelineFilters({ filters, onChange }: TimelineFiltersProps): ReactElement {
  function toggleFilter(collection: TimelineCollection): void {
    const otherFilters = filters.filter((filter) => filter !== collection);
    onChange(filters.includes(collection) ? otherFilters : [...filters, collection]);
  }

  return (
    <ChipRow>
      <Chip
        label={translate('timeline.all')}
        isSelected={filters.length === 0}
        onPress={() => onChange([])}
      />
      {TIMELINE_COLLECTIONS.map((collection) => (
        <Chip
          key={collection}
          label={translate(`timeline.filters.${collection}`)}
          isSelected={filters.includes(collection)}
          onPress={() => toggleFilter(collection)}
        />
      ))}
    </ChipRow>
  );
}
