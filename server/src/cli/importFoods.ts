import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CATALOG_DATASETS, type CatalogDataset } from '../../../domain/foods/food.ts';
import { importCatalog } from '../modules/foods/import/importCatalog.ts';
import { OperatorError } from './OperatorError.ts';
import { runCommand, withDependencies } from './runCommand.ts';

function parseDatasets(text: string): CatalogDataset[] {
  const result = z
    .array(z.string().trim().pipe(z.enum(CATALOG_DATASETS)))
    .safeParse(text.split(','));
  if (result.success) return result.data;
  throw new OperatorError(
    `--datasets must list ${CATALOG_DATASETS.join(', ')}; received "${text}"`,
  );
}

await runCommand(async (config) => {
  const { values } = parseArgs({
    options: { datasets: { type: 'string' }, force: { type: 'boolean' } },
  });
  const datasets = values.datasets === undefined ? undefined : parseDatasets(values.datasets);
  await withDependencies(config, (dependencies) =>
    importCatalog(dependencies, { datasets, isForced: values.force, writeLine: console.log }),
  );
});
