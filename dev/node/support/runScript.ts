export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line script, and reports a failure as its message and exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error) => {
    console.error(describeError(error));
    process.exit(1);
  });
}
