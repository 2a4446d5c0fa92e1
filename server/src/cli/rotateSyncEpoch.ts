import { revokeRestoredCredentials, rotateSyncEpoch } from '../modules/sync/epoch.repository.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand((config) =>
  withDependencies(config, async ({ pool }) => {
    await rotateSyncEpoch(pool);
    await revokeRestoredCredentials(pool);
    console.log('Rotated the sync epoch. Ended all sessions, invites and research consents.');
  }),
);
