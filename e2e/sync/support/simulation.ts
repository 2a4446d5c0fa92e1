import { randomUUID } from 'node:crypto';
import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone.ts';
import type { ApiUser } from '../../../dev/node/api/users.ts';
import { buildFoodEntry } from '../../../dev/testing/factories.ts';
import { dropResponse } from './faultInjection.ts';
import {
  SHARED_TARGET_COUNT,
  type Interruption,
  type SimulationStep,
  type WriteStep,
} from './simulationSteps.ts';

/** `fields` is null for a deletion. */
type Write = { phoneIndex: number; id: string; fields: object | null };

/** Runs one phone per user on `profileId`, and logs what users write and what the server gets. */
export async function startSimulation(users: ApiUser[], profileId: string) {
  const sharedEntryIds = Array.from({ length: SHARED_TARGET_COUNT }, () => randomUUID());
  const userWrites: Write[] = [];
  /** Keyed by idempotency key, in order of first arrival. */
  const arrivedWrites = new Map<string, Write>();
  let interruption: Interruption | null = null;
  let requestCount = 0;

  function sendToServer(phoneIndex: number, url: string, init: RequestInit) {
    const key = new Headers(init.headers).get('Idempotency-Key');
    if (key && !arrivedWrites.has(key)) {
      const fields = JSON.parse(String(init.body ?? null));
      arrivedWrites.set(key, { phoneIndex, id: url.slice(url.lastIndexOf('/') + 1), fields });
    }
    return fetch(url, init);
  }

  async function fetchWithInterruption(phoneIndex: number, url: string, init: RequestInit) {
    const sendRequest = () => sendToServer(phoneIndex, url, init);
    if (interruption?.requestIndex !== requestCount++) return sendRequest();

    const { event } = interruption;
    if (event === 'dropRequest') throw new TypeError('Network request failed');
    if (event === 'dropResponse') return dropResponse(sendRequest);
    const response = await sendRequest();
    await (event === 'restart' ? phones[phoneIndex].restart() : runWrite(event));
    return response;
  }

  const phones = users.map(({ apiUrl }, phoneIndex) =>
    createSimulatedPhone({
      apiUrl,
      fetch: (url, init) => fetchWithInterruption(phoneIndex, url, init),
    }),
  );
  await Promise.all(
    users.map(({ email, password }, index) => phones[index].client.signIn({ email, password })),
  );

  async function runWrite({ kind, phoneIndex, targetIndex }: WriteStep) {
    const { records } = phones[phoneIndex].account;
    const uniqueAmount = userWrites.length + 1;
    const sharedEntryId = sharedEntryIds[targetIndex];

    if (kind === 'deleteEntry') {
      await records.deleteRecords(profileId, 'food-entries', [sharedEntryId]);
      userWrites.push({ phoneIndex, id: sharedEntryId, fields: null });
    } else if (kind === 'saveLimitSet') {
      const limits = { phe_mg: { min: null, max: uniqueAmount } };
      const fields = { effectiveFrom: `2025-03-0${targetIndex + 1}`, limits, proteinBasis: null };
      const id = await records.saveRecord(profileId, 'limit-sets', fields);
      userWrites.push({ phoneIndex, id, fields });
    } else {
      const fields = buildFoodEntry({ grams: uniqueAmount });
      const entryId = kind === 'createEntry' ? undefined : sharedEntryId;
      const id = await records.saveRecord(profileId, 'food-entries', fields, entryId);
      userWrites.push({ phoneIndex, id, fields });
    }
  }

  async function runStep(step: SimulationStep) {
    const phone = phones[step.phoneIndex];
    if ('targetIndex' in step) return runWrite(step);
    if (step.kind === 'restart') return phone.restart();
    if (step.kind !== 'sync') return phone.setOnline(step.kind === 'reconnect');

    [interruption, requestCount] = [step.interruption, 0];
    await phone.account.sync.syncNow();
    interruption = null;
  }

  return { phones, userWrites, arrivedWrites, runStep };
}
