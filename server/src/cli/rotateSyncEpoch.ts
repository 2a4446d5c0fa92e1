import { rotateSyncEpoch } from '../modules/sync/epoch.repository.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand((config) =>
  withDependencies(config, async ({ pool }) => {
    await rotateSyncEpoch(pool);
    console.log('Rotated the sync epoch and withdrew every research consent.');
  }),
);
