import { parseMail } from '@food-journal/dev-server/smtp-server.ts';
import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../server/accounts.ts';
import { getButton } from './get-button.ts';

/** Returns the `code`, `link` and `token` of the latest mail to `email`, once one has arrived over SMTP. */
export async function waitForMail(server, email: string) {
  const findMail = () => server.mails.findLast((mail) => mail.to === email);
  await expect.poll(findMail).toBeDefined();
  return parseMail(findMail());
}

/** Navigates from Welcome to the first onboarding step. */
export async function signUpInBrowser(page: Page, email: string): Promise<void> {
  await getButton(page, /Create an account/).click();
  await expect(page.getByRole('heading', { name: 'Start your journal' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
}

export async function completeOnboarding(page: Page, name: string): Promise<void> {
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Better sleep' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'See the whole picture' })).toBeVisible();
  await getButton(page, 'Continue').click();
}
