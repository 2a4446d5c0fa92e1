import type { CatalogDataset } from '../../../../../domain/foods/food.ts';
import { blsReader } from './blsReader.ts';
import { brandedReader } from './brandedReader.ts';
import type { DatasetReader } from './sourceFood.ts';
import { sr28Reader } from './sr28Reader.ts';
import { srLegacyReader } from './srLegacyReader.ts';

type DatasetDefinition = {
  title: string;
  reader: DatasetReader;
  /** The subdirectory of `FOOD_DATA_DIRECTORY`. The built-in catalog has none. */
  directoryName?: string;
  archive?: {
    urlVariable: 'SR_LEGACY_ARCHIVE_URL' | 'BLS_ARCHIVE_URL';
    /** A download with fewer foods is not the publisher's table. */
    minFoodCount: number;
  };
};

export const DATASETS: Record<CatalogDataset, DatasetDefinition> = {
  usdaSr28: { title: 'Built-in foods (USDA SR28)', reader: sr28Reader },
  usdaSrLegacy: {
    title: 'USDA SR Legacy',
    reader: srLegacyReader,
    directoryName: 'sr-legacy',
    archive: { urlVariable: 'SR_LEGACY_ARCHIVE_URL', minFoodCount: 7000 },
  },
  bls: {
    title: 'BLS',
    reader: blsReader,
    directoryName: 'bls',
    archive: { urlVariable: 'BLS_ARCHIVE_URL', minFoodCount: 7000 },
  },
  usdaBranded: { title: 'USDA Branded Foods', reader: brandedReader, directoryName: 'branded' },
};
