import { expect, it } from 'vitest';
import { joinDetails } from '../../src/modules/reports/format/formatValues.ts';
import { getDirection } from '../../src/modules/reports/text/direction.ts';
import { listTextRuns } from '../../src/modules/reports/text/textRuns.ts';
import { createProfile } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { readReportText } from './reportRequests.ts';

const server = await startTestServer();
const owner = await createUser(server);

const DIAGNOSES_ONLY = { sections: ['diagnoses'] };

async function printName(name: string) {
  return readReportText(await createProfile(owner, { name }), DIAGNOSES_ONLY);
}

async function printNote(note: string) {
  const profile = await createProfile(owner);
  await createRecord(profile, 'diagnoses', { note });
  return readReportText(profile, DIAGNOSES_ONLY);
}

function listRunTexts(text: string) {
  return listTextRuns(text, 'regular', getDirection(text)).map((run) => run.text);
}

it.each([
  'Łucja Żółć',
  'Ελένη Παππά',
  'Дарья Ёлкина',
  '王小明',
  '山田さくら',
  '김민준',
  'נועה',
  'محمد',
  'कमल',
  'สมชาย',
  'Banana 🍌',
  '(a) \\ <b>%{name}</b>',
])('prints the name %s intact', async (name) => {
  expect(await printName(name)).toContain(name);
});

it.each([
  ['Urdu', 'ہے'],
  ['Bengali', 'সৌম্য'],
  ['Tamil', 'கொடு'],
  ['Telugu', 'శ్రీ'],
  ['Kannada', 'ಲಕ್ಷ್ಮಿ'],
  ['Sinhala', 'ලංකා'],
  ['Khmer', 'ខ្មែរ'],
  ['Ethiopic', 'ሰላም'],
  ['emoji sequence', '👍🏽'],
])('draws a word in %s with one font', (_, word) => {
  expect(listRunTexts(word)).toEqual([word]);
});

it('replaces each character that no font has', async () => {
  expect(await printNote('before ᚠᚢ after')).toContain('before \ufffd\ufffd after');
});

it('explains the replacement character in the footer', async () => {
  expect(await printNote('ᚠ')).toContain('a character that this report cannot print');
});

it('omits that explanation when every character prints', async () => {
  expect(await printNote('王')).not.toContain('cannot print');
});

it('orders right-to-left words from the right, without reversing a number', () => {
  expect(listRunTexts('خذ ١٢٠ مل').join('|')).toBe('مل| |١|٢|٠| |خذ');
});

it('mirrors parentheses in right-to-left text', () => {
  expect(listRunTexts('חלב (קר)').join('|')).toBe('(|קר|)| |חלב');
});

it('keeps an amount in order after a right-to-left food name', () => {
  expect(listRunTexts(joinDetails('חלב', '120 g')).join('')).toBe('חלב · 120 g');
});

it('wraps a long note without losing a word', async () => {
  const words = Array.from({ length: 100 }, (_, index) => `w${index}`);

  expect(await printNote(words.join('\n'))).toContain(words.join(' '));
});

it.each([['W'], ['苯丙酮尿症']])(
  'wraps a note of only %s without losing a character',
  async (word) => {
    const note = word.repeat(100);

    expect((await printNote(note)).replaceAll(' ', '')).toContain(note);
  },
);
