import { resolveServerPath } from '../config/serverPaths.ts';
import { exportResearchData } from '../modules/research/researchExport.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand((config) =>
  withDependencies(config, async ({ pool }) => {
    const parentDirectory =
      process.argv[2] ?? config.RESEARCH_EXPORT_DIRECTORY ?? resolveServerPath('.cache/research');
    const { directory, participantCount } = await exportResearchData(pool, parentDirectory);
    console.log(`Exported ${participantCount} participants to ${directory}`);
  }),
);
