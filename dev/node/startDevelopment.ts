import { startDoubles } from './doubles/startDoubles.ts';
import { readDevelopmentSettings } from './launcher/developmentSettings.ts';
import { formatSummary } from './launcher/formatSummary.ts';
import { seedDemoData } from './seed/seedDemoData.ts';
import {
  assertServerPackagesInstalled,
  RAISED_RATE_LIMITS,
  startApiServer,
} from './support/apiServer.ts';
import type { Environment } from './support/childProcess.ts';
import { startMetroServer } from './support/metroServer.ts';
import { describeError, runScript } from './support/runScript.ts';

/** The caller's own variables win, so that a real service can replace a double. */
function omitSetVariables(defaults: Environment): Environment {
  return Object.fromEntries(Object.entries(defaults).filter(([name]) => !process.env[name]));
}

async function main(): Promise<void> {
  // Exiting ends every child process: see `startNodeProcess`.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  assertServerPackagesInstalled();
  const settings = await readDevelopmentSettings();
  const doubles = await startDoubles({ apiUrl: settings.apiUrl, printLine: console.log });
  const serverEnvironment = {
    ...omitSetVariables({ LOG_LEVEL: 'warn', ...RAISED_RATE_LIMITS, ...doubles.environment }),
    HOST: settings.listenHost,
    PORT: String(settings.apiPort),
  };

  console.log('Starting the API');
  const api = await startApiServer(serverEnvironment, {
    nodeArguments: ['--import', 'tsx', 'src/cli/startDevelopment.ts'],
    inheritsOutput: true,
  });

  console.log('Seeding the demo data and starting Metro');
  const [metro] = await Promise.all([
    startMetroServer({
      port: settings.metroPort,
      expoArguments: settings.isLoopbackOnly ? ['--localhost'] : [],
      environment: {
        EXPO_PUBLIC_API_URL: settings.apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: settings.appHost,
      },
      inheritsOutput: true,
    }),
    // A deleted demo profile or a changed demo password must not keep the app from starting.
    seedDemoData(api.url, serverEnvironment).catch((error) =>
      console.error(`The demo data is incomplete: ${describeError(error)}`),
    ),
  ]);
  console.log(formatSummary(settings));

  throw new Error(
    await Promise.race([
      api.exitCode.then((exitCode) => `The API exited with ${exitCode}`),
      metro.exitCode.then((exitCode) => `Metro exited with ${exitCode}`),
    ]),
  );
}

runScript(main);
