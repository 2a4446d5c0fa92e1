import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportResearchData } from '../../src/modules/research/researchExport.ts';
import type { TestProfile } from './profiles.ts';
import type { TestServer } from './testServer.ts';

/** Opts the profile in as of `consentDate`, and returns its participant id. */
export async function optInOnDate(server: TestServer, profile: TestProfile, consentDate: string) {
  await profile.owner.api.put(`${profile.path}/research-consent`).expect(200);
  const { rows } = await server.pool.query(
    `UPDATE research_consents SET consent_date = $2
     WHERE profile_id = $1 AND withdrawn_at IS NULL RETURNING participant_id`,
    [profile.id, consentDate],
  );
  return rows[0].participant_id as string;
}

/** Runs the export, and maps each file's name to its text. */
export async function readResearchExport(server: TestServer): Promise<Record<string, string>> {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'plumtally-research-'));
  const { directory } = await exportResearchData(server.pool, parentDirectory);
  const files: Record<string, string> = {};
  for (const name of await readdir(directory)) {
    files[name] = await readFile(path.join(directory, name), 'utf8');
  }
  await rm(parentDirectory, { recursive: true });
  return files;
}
