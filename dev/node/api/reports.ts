import { randomUUID } from 'node:crypto';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { ReportSection } from '../../../domain/reports/reportSections.ts';
import { sendRequest, type ApiCaller } from './sendRequest.ts';

export async function createReport(
  member: ApiCaller,
  profileId: string,
  selection: DateRange & { sections: readonly ReportSection[] },
): Promise<{ id: string }> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const path = `/profiles/${profileId}/reports/${randomUUID()}`;
  return sendRequest(member, 'PUT', path, { ...selection, timeZone });
}

export async function countReports(member: ApiCaller, profileId: string): Promise<number> {
  const path = `/profiles/${profileId}/reports`;
  return (await sendRequest<{ items: unknown[] }>(member, 'GET', path)).items.length;
}
