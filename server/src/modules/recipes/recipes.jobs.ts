import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { createPartnerCache } from './partner/partnerCache.ts';

export function createRecipeJobs(dependencies: Dependencies): Job[] {
  const partnerCache = createPartnerCache(dependencies);
  return [
    {
      name: 'refreshRecipeFeed',
      schedule: '20 * * * *',
      run: async () => partnerCache?.refreshFeed(),
    },
  ];
}
