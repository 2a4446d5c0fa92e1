import type { ReactElement, ReactNode } from 'react';
import { calculateNutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import { useIsOnline } from '../../../services/sync/useIsOnline';
import { formatBalance } from '../../logging/formatBalance';
import { useComparableDay } from '../../logging/useComparableDay';
import { RequestState } from '../RequestState';
import { RecipeBrowser } from './RecipeBrowser';
import { RecipesSkeleton } from './RecipesSkeleton';
import { useRecipes } from './useRecipes';

export function RecipesPane({ sectionControl }: { sectionControl: ReactNode }): ReactElement {
  const profile = useCurrentProfile();
  const isOnline = useIsOnline();
  const day = useComparableDay(useToday());
  const query = useRecipes();
  const list = isOnline ? query.data : undefined;

  const nutrient = getPrimaryNutrient(profile);
  const balance = day && formatBalance(calculateNutrientProgress(day, nutrient), profile.units);
  const subtitle = balance
    ? translate('discover.recipes.balance', { nutrient: formatNutrientName(nutrient), balance })
    : translate('discover.recipes.subtitle');

  return (
    <ScreenLayout
      isScrollable={!list}
      header={
        <>
          <PageHeader title={translate('common.tabs.discover')} subtitle={subtitle} />
          {sectionControl}
        </>
      }
    >
      {list ? (
        <RecipeBrowser list={list} day={day} onRetry={() => query.refetch()} />
      ) : (
        <RequestState query={query} section="recipes" skeleton={<RecipesSkeleton />} />
      )}
    </ScreenLayout>
  );
}
