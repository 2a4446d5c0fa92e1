import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { OfflineState } from '../../../components/OfflineState';
import { SectionLabel } from '../../../components/SectionLabel';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { RecipeCard } from './RecipeCard';
import { EMPTY_RECIPE_FILTER, filterRecipes } from './recipeFilter';
import { RecipeFilterBar } from './RecipeFilterBar';
import { buildRecipeListItems, type RecipeListItem } from './recipeListItems';
import type { RecipeList } from './useRecipes';

type RecipeBrowserProps = { list: RecipeList; day: DaySummary | null; onRetry: () => unknown };

export function RecipeBrowser({ list, day, onRetry }: RecipeBrowserProps): ReactElement {
  const { trackedNutrients } = useCurrentProfile();
  const [filter, setFilter] = useState(EMPTY_RECIPE_FILTER);
  const columnCount = useIsLargeTextLayout() ? 1 : 2;
  const { recipes, fitNotice } = filterRecipes(list.items, filter, { day, trackedNutrients });

  function renderItem({ item }: { item: RecipeListItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.kind === 'heading' && <SectionLabel label={item.label} detail={item.detail} />}
        {item.kind === 'partnerUnavailable' && (
          <OfflineState
            message={translate('discover.recipes.partnerUnavailable', { name: item.name })}
            onRetry={onRetry}
          />
        )}
        {item.kind === 'row' && (
          <Row gap="sm" align="stretch">
            {Array.from({ length: columnCount }, (_, index) => (
              <Column key={index} fill>
                {item.recipes[index] && <RecipeCard recipe={item.recipes[index]} />}
              </Column>
            ))}
          </Row>
        )}
      </View>
    );
  }

  const header = (
    <Column gap="xs" style={styles.item}>
      <RecipeFilterBar filter={filter} onChange={setFilter} />
      {recipes.length > 0 && filter.mustFitToday && (
        <AppText variant="secondary">{translate('discover.recipes.fitFilter.active')}</AppText>
      )}
      {recipes.length === 0 && (
        <EmptyState
          icon="restaurant-outline"
          title={translate(
            fitNotice ? 'discover.recipes.fitFilter.unavailable' : 'discover.recipes.empty.title',
          )}
          message={fitNotice ?? translate('discover.recipes.empty.message')}
          action={{
            label: translate('discover.recipes.empty.action'),
            onPress: () => setFilter(EMPTY_RECIPE_FILTER),
          }}
        />
      )}
    </Column>
  );

  return (
    <View style={styles.list}>
      <FlashList
        data={buildRecipeListItems(recipes, list.partner, columnCount)}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the page, so that the chips can scroll to its edges.
  list: { flex: 1, marginHorizontal: -SPACING.md },
  item: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
