import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isPartnerRecipe } from '../../../../domain/recipes/recipe.ts';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import { RequestState } from '../RequestState';
import { formatRecipeFacts } from './formatRecipe';
import { IngredientsCard } from './IngredientsCard';
import { RecipePicture } from './RecipePicture';
import { ServingCard } from './ServingCard';
import { StepsCard } from './StepsCard';
import { useRecipes } from './useRecipes';

/** A recipe that has loaded stays readable offline, so that cooking is not interrupted. */
export function RecipeScreen({ route, navigation }: StackScreenProps<'Recipe'>): ReactElement {
  const today = useToday();
  const profile = useCurrentProfile();
  const query = useRecipes();
  const recipe = query.data?.items.find(({ id }) => id === route.params.recipeId);
  const header = <StackHeader title={translate('discover.recipe.title')} subtitle={profile.name} />;

  if (!recipe) {
    return (
      <ScreenLayout header={header}>
        {query.data ? (
          <EmptyState
            icon="restaurant-outline"
            title={translate('discover.recipe.missingTitle')}
            message={translate('discover.recipe.missingMessage')}
          />
        ) : (
          <RequestState query={query} section="recipes" />
        )}
      </ScreenLayout>
    );
  }

  const partner = query.data?.partner;
  const notice =
    partner && isPartnerRecipe(recipe)
      ? translate('discover.recipe.partnerNotice', { name: partner.name })
      : translate('discover.recipe.ownNotice');

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={translate('discover.recipe.log')}
          icon="add"
          onPress={() => navigation.navigate('Portion', { date: today, food: recipe.food })}
        />
      }
    >
      <Card style={styles.picture}>
        <RecipePicture recipe={recipe} aspectRatio={16 / 10} />
      </Card>
      <PageHeader title={recipe.title} subtitle={formatRecipeFacts(recipe)} />
      {recipe.description !== null && <AppText>{recipe.description}</AppText>}
      <ServingCard recipe={recipe} />
      <Banner message={notice} />
      {recipe.ingredients.length > 0 && <IngredientsCard recipe={recipe} />}
      {recipe.steps.length > 0 && <StepsCard steps={recipe.steps} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  picture: { padding: 0, overflow: 'hidden' },
});
