import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { exportResearchData } from './researchExport.ts';

export function createResearchJobs({ config, pool, logger }: Dependencies): Job[] {
  const parentDirectory = config.RESEARCH_EXPORT_DIRECTORY;
  if (parentDirectory === undefined) return [];

  return [
    {
      name: 'exportResearchData',
      schedule: '40 3 * * 1',
      async run() {
        logger.info(await exportResearchData(pool, parentDirectory), 'Wrote the research export');
      },
    },
  ];
}
