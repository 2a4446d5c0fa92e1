import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../i18n/translate';
import { NearbyPane } from './nearby/NearbyPane';
import { usePlaceSearch } from './nearby/usePlaceSearch';
import { RecipesPane } from './recipes/RecipesPane';

const SECTIONS = ['nearby', 'recipes'] as const;

export function DiscoverScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('nearby');
  // Stored here so that the searched area persists while the recipes are shown.
  const placeSearch = usePlaceSearch();

  const sectionControl = (
    <SegmentedControl
      label={translate('discover.sections')}
      options={SECTIONS.map((value) => ({ value, label: translate(`discover.${value}.title`) }))}
      value={section}
      onChange={setSection}
    />
  );
  return section === 'nearby' ? (
    <NearbyPane search={placeSearch} sectionControl={sectionControl} />
  ) : (
    <RecipesPane sectionControl={sectionControl} />
  );
}
