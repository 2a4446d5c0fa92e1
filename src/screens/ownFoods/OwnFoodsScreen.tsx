import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import type { FoodLibrary } from '../../../domain/foods/foodLibrary.ts';
import { createProfileFood } from '../../../domain/foods/profileFood.ts';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCardItem } from '../../components/ListCardItem';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useFoodLibrary } from '../../services/foods/useFoodLibrary';
import { FoodListLabel } from '../logging/search/FoodListLabel';
import { FoodRow } from '../logging/search/FoodRow';
import { QueryView } from '../shared/QueryView';
import { NewOwnFoodSheet } from './NewOwnFoodSheet';
import { openOwnFoodEditor } from './openOwnFoodEditor';

export function OwnFoodsScreen({ navigation }: StackScreenProps<'OwnFoods'>): ReactElement {
  const profile = useCurrentProfile();
  const libraryQuery = useFoodLibrary();
  const [isAdding, setIsAdding] = useState(false);

  function renderFoods(library: FoodLibrary): ReactElement {
    const foods = [...library.savedFoods.ownFoodsById.values()];
    if (foods.length === 0) {
      return (
        <EmptyState
          icon="create-outline"
          title={translate('ownFoods.emptyTitle')}
          message={translate('ownFoods.emptyMessage', { name: profile.name })}
        />
      );
    }
    return (
      <>
        <FoodListLabel />
        <FlashList
          data={foods}
          keyExtractor={({ foodId }) => foodId}
          contentContainerStyle={{ paddingBottom: SPACING.sm }}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === foods.length - 1}>
              <FoodRow
                profileFood={createProfileFood(item, library)}
                onPress={() => openOwnFoodEditor(navigation, item)}
              />
            </ListCardItem>
          )}
        />
      </>
    );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={<StackHeader title={translate('ownFoods.title')} subtitle={profile.name} />}
      footer={
        <Button icon="add" label={translate('ownFoods.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryView query={libraryQuery}>{renderFoods}</QueryView>
      {isAdding && <NewOwnFoodSheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
