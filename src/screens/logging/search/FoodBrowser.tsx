import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  listLibraryFoods,
  type FoodLibrary,
  type ProfileFood,
} from '../../../../domain/foods/foodLibrary.ts';
import {
  FOOD_FILTERS,
  listSearchResults,
  type FoodFilter,
} from '../../../../domain/foods/searchResults.ts';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { ListCardItem } from '../../../components/ListCardItem';
import { SkeletonCard } from '../../../components/SkeletonCard';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { useCatalogSearch } from '../../../services/foods/useCatalogSearch';
import { useStableOrder } from '../useStableOrder';
import { CatalogBanner } from './CatalogBanner';
import { FoodListLabel } from './FoodListLabel';
import { NoFoodsState } from './NoFoodsState';

type FoodBrowserProps = {
  library: FoodLibrary;
  query: string;
  onChangeQuery: (query: string) => void;
  isListed?: (profileFood: ProfileFood) => boolean;
  renderRow: (profileFood: ProfileFood) => ReactElement;
  renderFooter?: (filter: FoodFilter) => ReactNode;
};

/** A search field over the profile's foods and the catalog, with filters and a virtualized list. */
export function FoodBrowser(props: FoodBrowserProps): ReactElement {
  const { library, query, onChangeQuery, isListed = () => true, renderRow, renderFooter } = props;
  const [filter, setFilter] = useState<FoodFilter>('all');
  const catalog = useCatalogSearch(query);
  const libraryFoods = useStableOrder(useMemo(() => listLibraryFoods(library), [library]));
  const results = listSearchResults({
    query,
    filter,
    library,
    libraryFoods,
    catalogFoods: catalog.foods,
  }).filter(isListed);
  const isLoading = catalog.status === 'loading' && filter === 'all';

  return (
    <>
      <Column gap="xs">
        <SearchField
          label={translate('logging.search.label')}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
        />
        <ChipRow>
          {FOOD_FILTERS.map((option) => (
            <Chip
              key={option}
              label={translate(`logging.search.filters.${option}`)}
              selectionRole="radio"
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </Column>
      <FlashList
        // A new search starts at its first result.
        key={`${filter}/${query}`}
        data={results}
        keyExtractor={({ food }) => food.foodId}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            {renderRow(item)}
          </ListCardItem>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={results.length > 0 && styles.header}>
            <CatalogBanner catalog={catalog} />
            {results.length > 0 && <FoodListLabel />}
          </Column>
        }
        ListFooterComponent={
          <Column gap="sm" style={styles.footer}>
            {isLoading && <SkeletonCard />}
            {!isLoading && results.length === 0 && (
              <NoFoodsState
                query={query.trim()}
                filter={filter}
                onShowAll={() => setFilter('all')}
              />
            )}
            {renderFooter?.(filter)}
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  footer: { paddingVertical: SPACING.sm },
});
