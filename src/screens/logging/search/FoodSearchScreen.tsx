import { useState, type ReactElement } from 'react';
import type { ProfileFood } from '../../../../domain/foods/profileFood.ts';
import type { FoodFilter } from '../../../../domain/foods/searchResults.ts';
import { Button } from '../../../components/Button';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import { QueryView } from '../../shared/QueryView';
import { getCurrentMeal } from '../getCurrentMeal';
import { AddFoodButton } from './AddFoodButton';
import { FoodBrowser } from './FoodBrowser';
import { FoodRow } from './FoodRow';
import { ManualEntryButtons } from './ManualEntryButtons';
import { SearchHeader } from './SearchHeader';
import { SearchSessionSummary } from './SearchSessionSummary';
import { useSearchSession } from './useSearchSession';

export function FoodSearchScreen(props: StackScreenProps<'FoodSearch'>): ReactElement {
  const { route, navigation } = props;
  const [initialMeal] = useState(getCurrentMeal);
  const { date, meal = initialMeal, lastEntryId } = route.params;
  const target = { date, meal };
  const libraryQuery = useFoodLibrary();
  const searchSession = useSearchSession(date, lastEntryId);
  const [search, setSearch] = useState({ text: '', lastEntryId });
  const query = search.lastEntryId === lastEntryId ? search.text : '';
  const hasAddedFoods = searchSession.entries.length > 0;
  // With large text the buttons stack, and would leave the list no room above the keyboard.
  const areButtonsPinned = !useIsLargeTextLayout() && !hasAddedFoods;
  const manualEntryButtons = <ManualEntryButtons target={target} query={query} />;

  function renderRow(profileFood: ProfileFood): ReactElement {
    const openPortion = () => navigation.navigate('Portion', { ...target, food: profileFood.food });
    return (
      <FoodRow
        profileFood={profileFood}
        onPress={openPortion}
        action={
          <AddFoodButton {...{ profileFood, target, searchSession }} onChooseAmount={openPortion} />
        }
      />
    );
  }

  function renderListFooter(filter: FoodFilter): ReactElement {
    return (
      <>
        {!areButtonsPinned && manualEntryButtons}
        {filter === 'own' && (
          <Button
            variant="link"
            label={translate('logging.search.manageOwnFoods')}
            onPress={() => navigation.navigate('OwnFoods')}
          />
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <SearchHeader {...target} onChangeMeal={(next) => navigation.setParams({ meal: next })} />
      }
      footer={
        hasAddedFoods ? (
          <SearchSessionSummary
            date={date}
            entries={searchSession.entries}
            onDone={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        ) : (
          areButtonsPinned && manualEntryButtons
        )
      }
    >
      <QueryView query={libraryQuery}>
        {(library) => (
          <FoodBrowser
            key={lastEntryId}
            library={library}
            query={query}
            onChangeQuery={(text) => setSearch({ text, lastEntryId })}
            renderRow={renderRow}
            renderFooter={renderListFooter}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
