import { appendFile, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatCsvFile, formatCsvRows } from '../../csv/formatCsv.ts';
import type { Queryable } from '../../db/pool.ts';
import { DIET_FILES } from './dietFiles.ts';
import { HEALTH_FILES } from './healthFiles.ts';
import { listParticipants, type Participant } from './participants.ts';
import { PARTICIPANTS_FILE } from './researchFile.ts';

const RESEARCH_FILES = [PARTICIPANTS_FILE, ...DIET_FILES, ...HEALTH_FILES];

async function writeDataDictionary(directory: string): Promise<void> {
  const rows = RESEARCH_FILES.flatMap(({ name, descriptions }) =>
    Object.entries(descriptions).map((column) => [name, ...column]),
  );
  const content = formatCsvFile(['file', 'column', 'description'], rows);
  await writeFile(path.join(directory, 'data_dictionary.csv'), content);
}

/** Holds one participant's rows in memory at a time. */
async function writeDataFiles(
  database: Queryable,
  participants: Participant[],
  directory: string,
): Promise<void> {
  for (const { name, descriptions, listRows } of RESEARCH_FILES) {
    const filePath = path.join(directory, name);
    await writeFile(filePath, formatCsvFile(Object.keys(descriptions), []));
    for (const participant of participants) {
      await appendFile(filePath, formatCsvRows(await listRows(database, participant)));
    }
  }
}

/** Writes a new directory under `parentDirectory`, which gets its final name once complete. */
export async function exportResearchData(
  database: Queryable,
  parentDirectory: string,
): Promise<{ directory: string; participantCount: number }> {
  const participants = await listParticipants(database);
  const timestamp = new Date().toISOString().replaceAll(/[-:.]/g, '');
  const directory = path.resolve(parentDirectory, `research-${timestamp}`);

  await mkdir(parentDirectory, { recursive: true });
  const partialDirectory = await mkdtemp(path.join(parentDirectory, '.partial-'));
  try {
    await writeDataDictionary(partialDirectory);
    await writeDataFiles(database, participants, partialDirectory);
    await rename(partialDirectory, directory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  return { directory, participantCount: participants.length };
}
