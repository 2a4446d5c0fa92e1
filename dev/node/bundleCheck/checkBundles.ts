import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from './runExpoCommand.ts';

const PLATFORMS = ['ios', 'android'] as const;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server)\//;

type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles> };

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function formatTotalSize(filePaths: string[]): Promise<string> {
  const fileStats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  return `${(fileStats.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

async function checkBundle(
  outputDirectory: string,
  platform: string,
  files: PlatformFiles,
): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, files.bundle);
  const assetPaths = files.assets.map((asset) => path.join(outputDirectory, asset.path));
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(
    `${platform}: ${await formatTotalSize([bundlePath])} of JavaScript in ${sources.length} modules, ` +
      `${await formatTotalSize(assetPaths)} of assets`,
  );
  // Guards against a change of the path format, which would make the pattern match nothing.
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    return [`The ${platform} source map lists no module under src/`];
  }
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

/** Exports both phone bundles, prints their sizes, and returns one line per problem. */
export async function checkBundles(): Promise<string[]> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'plumtally-export-'));
  const outputDirectory = path.join(temporaryDirectory, 'output');
  // Metro caches inlined variables under TMPDIR, where a real build must not find this URL.
  const environment = {
    TMPDIR: temporaryDirectory,
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  };
  try {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // The Hermes compiler is not published for Linux on Arm.
    await runExpoCommand(
      [
        'export',
        ...platformArguments,
        '--no-bytecode',
        '--source-maps',
        '--output-dir',
        outputDirectory,
      ],
      environment,
    );
    const { fileMetadata } = await readJson<ExportMetadata>(
      path.join(outputDirectory, 'metadata.json'),
    );
    const problems: string[] = [];
    for (const platform of PLATFORMS) {
      problems.push(...(await checkBundle(outputDirectory, platform, fileMetadata[platform])));
    }
    return problems;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
