import type { Environment } from '../support/childProcess.ts';
import { loadModules } from '../support/loadModules.ts';

/** A loopback stand-in for an outside service, and the server settings that point at it. */
export type RunningDouble = { environment: Environment; stop: () => Promise<void> };

export type DoubleContext = {
  /** The address at which the app reaches the API, for redirects and links. */
  apiUrl: string;
  /** Shows a line, such as a sent mail, in the terminal of `npm run dev`. Silent in tests. */
  printLine: (line: string) => void;
};

type DoubleModule = { startDouble: (context: DoubleContext) => Promise<RunningDouble> };

/** Calls `startDouble` of every `*.double.ts` file in this directory. */
export async function startDoubles(context: DoubleContext): Promise<RunningDouble> {
  const doubles = await Promise.all(
    loadModules<DoubleModule>(__dirname, '.double.ts').map(({ exports }) =>
      exports.startDouble(context),
    ),
  );
  return {
    environment: Object.assign({}, ...doubles.map((double) => double.environment)),
    async stop() {
      await Promise.all(doubles.map((double) => double.stop()));
    },
  };
}
