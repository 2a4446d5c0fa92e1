import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import type { FoodLibrary } from '../../../../domain/foods/foodLibrary.ts';
import { createProfileFood, type ProfileFood } from '../../../../domain/foods/profileFood.ts';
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
  isListed?: (food: FoodSnapshot) => boolean;
  renderRow: (profileFood: ProfileFood) => ReactElement;
  renderFooter?: (filter: FoodFilter) => ReactNode;
};

/** Each keystroke mounts the list again, so it renders few rows beyond the visible ones. */
const DRAW_DISTANCE = 100;

function getFoodId({ foodId }: FoodSnapshot): string {
  return foodId;
}

/** A search field over the profile's foods and the catalog, with filters and a virtualized list. */
export function FoodBrowser(props: FoodBrowserProps): ReactElement {
  const { library, query, onChangeQuery, isListed = () => true, renderRow, renderFooter } = props;
  const [filter, setFilter] = useState<FoodFilter>('all');
  const catalog = useCatalogSearch(query);
  const searchKey = `${filter}/${query}`;
  const matches = listSearchResults({ query, filter, library, catalogFoods: catalog.foods });
  const results = useStableOrder(matches.filter(isListed), getFoodId, searchKey);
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
        key={searchKey}
        data={results}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getFoodId}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            {renderRow(createProfileFood(item, library))}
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
                isCatalogAvailable={catalog.status !== 'offline' && catalog.status !== 'error'}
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
