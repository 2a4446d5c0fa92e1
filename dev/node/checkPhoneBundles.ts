import { checkBundles } from './bundleCheck/checkBundles.ts';
import { checkPermissions } from './bundleCheck/checkPermissions.ts';
import { runScript } from './support/runScript.ts';

runScript(async () => {
  const problems = [...(await checkPermissions()), ...(await checkBundles())];
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
