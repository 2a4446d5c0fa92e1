import { subYears } from 'date-fns';
import { toLocalDate } from '../../domain/dates/localDate.ts';
import { pickDate } from '../support/pickers.ts';

export function getBirthDate(ageYears) {
  return toLocalDate(subYears(new Date(), ageYears));
}

export async function fillRegistration(page, { email, ageYears }) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('plum-orchard-ladder');
  await pickDate(page, 'Your date of birth', getBirthDate(ageYears));
}

export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function fillNewProfile(page, { condition = 'PKU', ageYears = 8 } = {}) {
  await page.getByRole('button', { name: 'Add profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await pickDate(page, 'Birth date', getBirthDate(ageYears));
  await page.getByRole('radio', { name: condition }).click();
}

export async function openProfileRow(page, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name }).click();
}
