import type { Dependencies } from '../dependencies.ts';
import { createGoogleHealthJobs } from '../modules/googleHealth/googleHealth.jobs.ts';
import { createPasswordResetJobs } from '../modules/passwordReset/passwordReset.jobs.ts';
import { createRecipeJobs } from '../modules/recipes/recipes.jobs.ts';
import { createResearchJobs } from '../modules/research/research.jobs.ts';
import type { Job } from './job.ts';
import { createPurgeJobs } from './purge.ts';

const JOB_FACTORIES: ((dependencies: Dependencies) => Job[])[] = [
  createPurgeJobs,
  createPasswordResetJobs,
  createResearchJobs,
  createGoogleHealthJobs,
  createRecipeJobs,
];

export function createJobs(dependencies: Dependencies): Job[] {
  return JOB_FACTORIES.flatMap((createModuleJobs) => createModuleJobs(dependencies));
}
