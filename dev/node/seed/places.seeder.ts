import path from 'node:path';
import { runServerCommand } from '../support/apiServer.ts';
import type { SeedContext } from './seedContext.ts';

/** Imports invented places in Boston, London and New York. Every name starts with "Sample". */
export async function seedRecords({
  serverEnvironment,
}: Pick<SeedContext, 'serverEnvironment'>): Promise<void> {
  await runServerCommand(['importPlaces'], {
    ...serverEnvironment,
    PLACE_DATA_DIRECTORY: path.join(__dirname, 'samplePlaces'),
  });
}
