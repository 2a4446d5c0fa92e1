import type { ReactElement } from 'react';
import type { FoodFilter } from '../../../../domain/foods/searchResults.ts';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { translate } from '../../../i18n/translate';

const FILTER_ICONS: Record<FoodFilter, IconName> = {
  all: 'restaurant-outline',
  recent: 'time-outline',
  favorites: 'star-outline',
  own: 'create-outline',
};

type NoFoodsStateProps = {
  query: string;
  filter: FoodFilter;
  isCatalogAvailable: boolean;
  onShowAll: () => void;
};

export function NoFoodsState(props: NoFoodsStateProps): ReactElement {
  const { query, filter, isCatalogAvailable, onShowAll } = props;
  if (query === '') {
    return (
      <EmptyState
        icon={FILTER_ICONS[filter]}
        title={translate(`logging.search.empty.${filter}.title`)}
        message={translate(`logging.search.empty.${filter}.message`)}
      />
    );
  }
  const cause = isCatalogAvailable ? 'noMatch' : 'noLocalMatch';
  const showAllAction = { label: translate('logging.search.showAll'), onPress: onShowAll };
  return (
    <EmptyState
      icon="search-outline"
      title={translate(`logging.search.${cause}Title`, { query })}
      message={translate(`logging.search.${cause}Message`)}
      action={filter === 'all' ? undefined : showAllAction}
    />
  );
}
