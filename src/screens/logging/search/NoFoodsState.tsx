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

type NoFoodsStateProps = { query: string; filter: FoodFilter; onShowAll: () => void };

export function NoFoodsState({ query, filter, onShowAll }: NoFoodsStateProps): ReactElement {
  if (query === '') {
    return (
      <EmptyState
        icon={FILTER_ICONS[filter]}
        title={translate(`logging.search.empty.${filter}.title`)}
        message={translate(`logging.search.empty.${filter}.message`)}
      />
    );
  }
  const showAllAction = { label: translate('logging.search.showAll'), onPress: onShowAll };
  return (
    <EmptyState
      icon="search-outline"
      title={translate('logging.search.noMatchTitle', { query })}
      message={translate('logging.search.noMatchMessage')}
      action={filter === 'all' ? undefined : showAllAction}
    />
  );
}
