import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { unwrapResponse } from '../../../api/unwrapResponse';
import { useApiClient } from '../../../services/session/useApiClient';
import { RecipeIllustration } from '../illustrations/RecipeIllustration';

type RecipePictureProps = { recipe: Recipe; aspectRatio?: number };

/** Shows the partner's photograph once it has loaded, and otherwise the recipe's illustration. */
export function RecipePicture({ recipe, aspectRatio = 4 / 3 }: RecipePictureProps): ReactElement {
  const api = useApiClient();
  const { data: image } = useQuery({
    queryKey: ['recipeImage', recipe.id],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/recipes/{recipeId}/image', { params: { path: { recipeId: recipe.id } }, signal }),
      ),
    enabled: recipe.imageUrl !== null,
    staleTime: Infinity,
  });

  return (
    <View aria-hidden style={{ aspectRatio }}>
      <RecipeIllustration name={recipe.illustration} />
      {image && <Image source={{ uri: image.dataUri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
