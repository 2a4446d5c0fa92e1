import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { RecipeIllustrationName } from '../../../../domain/recipes/recipe.ts';
import { BACKDROP_COLORS, type BackdropName } from '../../../design/illustrationColors';
import { useThemeName } from '../../../design/theme';
import { BakedApples } from './dishes/BakedApples';
import { Cookies } from './dishes/Cookies';
import { CoveredDish } from './dishes/CoveredDish';
import { Curry } from './dishes/Curry';
import { Fries } from './dishes/Fries';
import { FruitBowl } from './dishes/FruitBowl';
import { IcePops } from './dishes/IcePops';
import { Noodles } from './dishes/Noodles';
import { Pudding } from './dishes/Pudding';
import { Salad } from './dishes/Salad';
import { Skewers } from './dishes/Skewers';
import { Smoothie } from './dishes/Smoothie';
import { Soup } from './dishes/Soup';
import { SquashSpaghetti } from './dishes/SquashSpaghetti';
import { ZucchiniRibbons } from './dishes/ZucchiniRibbons';

/** Every dish is drawn on a canvas of 160 × 120, and stands on the line y = 105. */
const ILLUSTRATIONS: Record<RecipeIllustrationName, [ComponentType, BackdropName]> = {
  bakedApples: [BakedApples, 'green'],
  cookies: [Cookies, 'violet'],
  coveredDish: [CoveredDish, 'teal'],
  curry: [Curry, 'violet'],
  fries: [Fries, 'blue'],
  fruitBowl: [FruitBowl, 'blue'],
  icePops: [IcePops, 'teal'],
  noodles: [Noodles, 'rose'],
  pudding: [Pudding, 'rose'],
  salad: [Salad, 'green'],
  skewers: [Skewers, 'teal'],
  smoothie: [Smoothie, 'green'],
  soup: [Soup, 'teal'],
  squashSpaghetti: [SquashSpaghetti, 'blue'],
  zucchiniRibbons: [ZucchiniRibbons, 'violet'],
};

/** Fills its parent. */
export function RecipeIllustration({ name }: { name: RecipeIllustrationName }): ReactElement {
  const [Dish, backdropName] = ILLUSTRATIONS[name];
  const [pageColor, discColor] = BACKDROP_COLORS[useThemeName()][backdropName];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: pageColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={52} fill={discColor} />
        <Dish />
      </Svg>
    </View>
  );
}
