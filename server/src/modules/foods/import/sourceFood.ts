import type { CatalogFood } from '../../../../../domain/foods/food.ts';
import type { Queryable } from '../../../db/pool.ts';

type RequiredField = 'id' | 'datasetId' | 'name' | 'per100g' | 'servings' | 'foodGroup';
type LabelField = 'brand' | 'barcode' | 'baseUnit' | 'servingG';

/** A food as its source table states it, before the import rules remove implausible values. */
export type SourceFood = Pick<CatalogFood, RequiredField> &
  Partial<Pick<CatalogFood, LabelField>> & {
    ingredients?: string;
    alternativeNames?: string;
    isCommon?: boolean;
    /** An ISO date. Of several foods with one id, the latest is kept. */
    publishedOn?: string;
  };

export type ReaderContext = {
  /** Returns the path of one of the dataset's `fileNames`. */
  getFilePath: (fileName: string) => string;
  /** The client of the import's transaction. */
  database: Queryable;
  reportProgress: (step: string, rowCount: number) => void;
};

export type DatasetReader = {
  fileNames: readonly string[];
  readFoods: (context: ReaderContext) => AsyncIterable<SourceFood>;
};
