import type { Locator, Page } from '@playwright/test';
import { putRecord } from '../../dev/node/api/records.ts';
import type { ApiCaller } from '../../dev/node/api/sendRequest.ts';
import type { DailyActivity } from '../../domain/activity/dailyActivity.ts';
import { toInstant } from '../../domain/dates/localDate.ts';
import type { MoodSymptomEntry } from '../../domain/wellbeing/moodSymptomEntry.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';

export function putActivity(
  member: ApiCaller,
  profileId: string,
  daysAgo: number,
  overrides: Partial<DailyActivity>,
) {
  return putRecord(member, profileId, 'daily-activities', {
    date: getDateDaysAgo(daysAgo),
    source: 'appleHealth',
    steps: null,
    restingHr: null,
    sleepMinutes: null,
    ...overrides,
  });
}

export function putMoodEntry(
  member: ApiCaller,
  profileId: string,
  daysAgo: number,
  overrides: Partial<MoodSymptomEntry>,
) {
  const localDate = getDateDaysAgo(daysAgo);
  return putRecord(member, profileId, 'mood-symptom-entries', {
    localDate,
    at: toInstant(localDate, '09:00'),
    mood: null,
    symptoms: [],
    note: '',
    ...overrides,
  });
}

export async function openTrends(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Trends' }).click();
}

export function getTrendCard(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title, exact: true });
}

/** Touches the card's chart at `fraction` of its width. */
export async function touchChart(card: Locator, fraction: number): Promise<void> {
  const chart = card.getByRole('img', { name: /chart|plot/ }).locator('..');
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.click({ position: { x: width * fraction, y: 100 } });
}
