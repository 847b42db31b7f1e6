import { readFile } from 'node:fs/promises';
import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';
import type { Browser, Page } from '@playwright/test';
import { completeOnboarding, waitForMail } from '../support/browser/account.ts';
import { getButton } from '../support/browser/get-button.ts';
import { serializeSession } from '../support/live/serialize-session.ts';
import { generateEmail, TEST_PASSWORD } from '../support/server/accounts.ts';
import { linkClient, listClients } from '../support/server/coaching.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

const EMPTY_TODAY_TEXT = 'Nothing logged yet — start with one photo.';

async function submitSignUp(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(generateEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
}

async function enterCodeOnWelcome(page: Page, code: string): Promise<void> {
  await getButton(page, 'I have a code from my coach').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('to connect with Dana')).toBeVisible();
}

async function openSecondPhone(browser: Browser, server, user): Promise<Page> {
  const page = await browser.newPage();
  await page.clock.setSystemTime(server.dependencies.clock.getCurrentTime());
  await page.addInitScript(
    ([key, session]) => localStorage.setItem(key, session),
    [PREVIEW_STORAGE_KEYS.session, serializeSession(user)],
  );
  return page;
}

test("acceptance 6: a new user with a new coach's code lands on Today and has the human thread", async ({
  page,
  openApp,
}) => {
  await openApp({ user: null });
  await getButton(page, /Create an account/).click();
  await page.getByRole('switch', { name: 'I’m a health coach' }).check();
  await submitSignUp(page);
  await completeOnboarding(page, 'Dana');
  await page.getByRole('tab', { name: 'Clients' }).click();
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create code').click();
  const code = await page.getByText(/^[A-Z0-9]{6}$/).innerText();

  await openApp({ user: null });
  await enterCodeOnWelcome(page, code.toLowerCase());
  await getButton(page, /Create an account/).click();
  await expect(page.getByRole('heading', { name: 'Start your journal' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'I’m a health coach' })).toBeHidden();
  await submitSignUp(page);
  await getButton(page, 'Agree and connect').click();
  await completeOnboarding(page, 'Maya');

  await expect(page.getByText(EMPTY_TODAY_TEXT)).toBeVisible();
  await page.getByRole('tab', { name: 'Coach' }).click();
  await expect(page.getByText('Say hello to Dana')).toBeVisible();
  await expect(page.getByText('AI coach')).toBeHidden();
});

test('a mailed sign-in link carries the code to another phone', async ({ page, server, openApp }) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana' });
  const { code } = await coach.callEndpoint('createInvite');
  const { email } = await server.createUser({ productId: null });
  await openApp({ user: null });
  await enterCodeOnWelcome(page, code);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'E-mail me a sign-in link').click();

  const { token } = await waitForMail(server, email);
  await openApp({ user: null, path: `/sign-in?token=${token}` });
  await getButton(page, 'Agree and connect').click();

  await expect(page.getByText(EMPTY_TODAY_TEXT)).toBeVisible();
});

test('a code entered on the Paywall leads to Today', async ({ page, server, openApp }) => {
  const coach = await server.createUser({ isCoach: true });
  const { code } = await coach.callEndpoint('createInvite');
  await openApp({ user: await server.createUser({ productId: null }) });

  await getButton(page, 'More options').click();
  await page.getByRole('menuitem', { name: 'I have a code from my coach' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Agree and connect').click();

  await expect(page.getByText(EMPTY_TODAY_TEXT)).toBeVisible();
});

test('a coach comments, the client replies, and after the link ends the client can still read and export', async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana' });
  const client = await server.createUser({ productId: null, displayName: 'Maya' });
  await linkClient(coach, client);
  const coachPage = await openSecondPhone(browser, server, coach);
  await openApp({ user: client });

  await test.step('the client logs a meal', async () => {
    await getButton(page, 'Add entry').click();
    await pickPhoto(getButton(page, 'Meal photo'));
    await getButton(page, 'Save').click();
    await expect.poll(() => listClients(coach)).toMatchObject([{ newEntryCount: 1 }]);
    await page.getByRole('tab', { name: 'Coach' }).click();
  });

  await test.step('the coach comments', async () => {
    await coachPage.goto('/coach');
    await getButton(coachPage, /Maya/).click();
    await getButton(coachPage, /^Add a comment on/).click();
    await coachPage.getByRole('textbox', { name: 'Comment' }).fill('So much colour');
    await getButton(coachPage, 'Send').click();
    await getButton(coachPage, /^Messages/).click();
  });

  await test.step('the client replies in the open thread', async () => {
    await expect(page.getByLabel('Dana: So much colour')).toBeVisible();
    await page.getByRole('textbox', { name: 'Message' }).fill('It was lovely');
    await getButton(page, 'Send').click();
    await expect(coachPage.getByText('It was lovely')).toBeVisible();
  });

  await test.step('the coach ends the link', async () => {
    await getButton(coachPage, 'Open journal').click();
    await getButton(coachPage, 'More options').click();
    await coachPage.getByRole('menuitem', { name: 'End coaching' }).click();
    await coachPage.getByRole('alertdialog').getByRole('button', { name: 'End coaching' }).click();
    await expect(coachPage.getByText('No clients yet')).toBeVisible();
  });

  await test.step('the client reads and exports from the Paywall', async () => {
    await expect(getButton(page, 'Start 7-day free trial')).toBeVisible();
    await getButton(page, 'Read my journal').click();
    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('So much colour');
    await getButton(page, 'Back').click();
    await getButton(page, 'Export').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Export JSON').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain('It was lovely');
  });
  await coachPage.close();
});
