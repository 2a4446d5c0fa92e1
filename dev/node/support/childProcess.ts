import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 100;
const MAX_OUTPUT_LENGTH = 100_000;

export type Environment = Record<string, string>;

type ProcessOptions = {
  directory: string;
  /** Added to this process's environment. */
  environment?: Environment;
  /** Writes to this process's terminal; otherwise the output is kept for `getOutput`. */
  inheritsOutput?: boolean;
};

export type ChildProcess = {
  pid: number | undefined;
  /** Resolves to null when a signal ended the process. */
  exitCode: Promise<number | null>;
  getOutput: () => string;
  /** Resolves once `url` answers with a 2xx status, and rejects if the process exits first. */
  waitUntilReady: (url: string) => Promise<void>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
};

async function isUrlReady(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Node.js directly: a wrapper such as npm would not pass SIGKILL on to it. */
export function startNodeProcess(nodeArguments: string[], options: ProcessOptions): ChildProcess {
  const outputMode = options.inheritsOutput ? 'inherit' : 'pipe';
  const child = spawn(process.execPath, nodeArguments, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', outputMode, outputMode],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (output = `${output}${chunk}`.slice(-MAX_OUTPUT_LENGTH)));
  }
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  void exitCode.then(() => process.off('exit', killChild));

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    async waitUntilReady(url) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isUrlReady(url))) {
        const exitStatus = child.exitCode ?? child.signalCode;
        if (exitStatus !== null) {
          await exitCode;
          throw new Error(`The process for ${url} exited with ${exitStatus}\n${output}`.trim());
        }
        if (Date.now() > deadline) {
          throw new Error(`${url} was not ready within ${START_TIMEOUT_MS} ms\n${output}`.trim());
        }
        await delay(POLL_INTERVAL_MS);
      }
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitCode;
    },
  };
}

/** Runs Node.js to completion and returns its output. Rejects unless the exit code is 0. */
export async function runNodeProcess(
  nodeArguments: string[],
  options: ProcessOptions,
): Promise<string> {
  const child = startNodeProcess(nodeArguments, options);
  const exitCode = await child.exitCode;
  if (exitCode !== 0) {
    const command = `node ${nodeArguments.join(' ')}`;
    throw new Error(`${command} exited with ${exitCode}\n${child.getOutput()}`.trim());
  }
  return child.getOutput();
}
