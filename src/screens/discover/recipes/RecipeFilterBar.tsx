import type { ReactElement } from 'react';
import { RECIPE_CATEGORIES } from '../../../../domain/recipes/recipe.ts';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { translate } from '../../../i18n/translate';
import type { RecipeFilter } from './recipeFilter';

type RecipeFilterBarProps = { filter: RecipeFilter; onChange: (filter: RecipeFilter) => void };

export function RecipeFilterBar({ filter, onChange }: RecipeFilterBarProps): ReactElement {
  return (
    <>
      <SearchField
        label={translate('discover.recipes.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <Chip
          label={translate('discover.recipes.fitsToday')}
          isSelected={filter.mustFitToday}
          onPress={() => onChange({ ...filter, mustFitToday: !filter.mustFitToday })}
        />
        {RECIPE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={translate(`discover.recipes.categories.${category}`)}
            isSelected={category === filter.category}
            onPress={() =>
              onChange({ ...filter, category: category === filter.category ? null : category })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
