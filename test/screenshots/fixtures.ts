import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fillDemo } from '@food-journal/demo/fill-demo.ts';
import { startSession } from '@food-journal/server/features/auth/sessions.ts';
import { findUserByEmail } from '@food-journal/server/features/auth/users.ts';
import type { Page } from '@playwright/test';
import { test as base, expect } from '../e2e/fixtures.ts';
import { listAccessibilityViolations } from '../support/browser/accessibility.ts';
import { NARROW_PHONE_VIEWPORT, PHONE_VIEWPORT } from '../support/browser/phone.ts';
import { setTextScale } from '../support/browser/text-scale.ts';
import { waitForStableLayout } from '../support/browser/wait-for-stable-layout.ts';
import type { LiveServer } from '../support/live/live-server.ts';

const OUTPUT_DIRECTORY = 'screenshots';
const SYSTEM_BARS_CSS = readFileSync(new URL('system-bars.css', import.meta.url), 'utf8');

interface CaptureOptions {
  /** Also captures the state at 320 pt width, and at that width with 200% text. */
  hasVariants?: boolean;
}

interface TestFixtures {
  /** Writes screenshots/<spec name>/<name>-{light,dark}.png and checks the accessibility of both. */
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
  /** Opens the app as the demo account with `email`, and returns its API client. */
  openDemo: (email: string, path?: string) => Promise<ReturnType<LiveServer['createClient']>>;
}

async function writeScreenshot(page: Page, filePath: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: filePath, animations: 'disabled', style: SYSTEM_BARS_CSS });
}

function readInlineBackground(page: Page): Promise<string> {
  return page.evaluate(() => document.body.style.backgroundColor);
}

async function switchColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  const previousBackground = await readInlineBackground(page);
  await page.emulateMedia({ colorScheme });
  // The app sets the inline background once it has rendered the theme. Web pages and mail have no app root.
  if ((await page.locator('#root').count()) === 0) return;
  await expect.poll(() => readInlineBackground(page)).not.toBe(previousBackground);
}

async function captureThemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    await writeScreenshot(page, `${pathPrefix}-${colorScheme}.png`);
    expect.soft(await listAccessibilityViolations(page), `${pathPrefix}-${colorScheme}`).toEqual([]);
  }
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  await page.setViewportSize(NARROW_PHONE_VIEWPORT);
  await writeScreenshot(page, `${pathPrefix}-narrow.png`);
  await setTextScale(page, 2);
  await writeScreenshot(page, `${pathPrefix}-large-text.png`);
  await setTextScale(page, 1);
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitForStableLayout(page);
}

export const test = base.extend<TestFixtures, { demoServer: LiveServer }>({
  demoServer: [
    async ({ server }, provide) => {
      await fillDemo(server.dependencies, process.env.DEMO_PHOTO_DIRECTORY);
      await provide(server);
    },
    { scope: 'worker' },
  ],

  async openDemo({ demoServer, openApp }, provide) {
    await provide(async (email, initialPath) => {
      const { id } = await findUserByEmail(demoServer.dependencies.database, email);
      const user = demoServer.createClient(await startSession(demoServer.dependencies, id));
      return openApp({ user: { ...user, email }, path: initialPath });
    });
  },

  async captureScreen({ page }, provide, testInfo) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.ts'));
    await provide(async (name, { hasVariants = false } = {}) => {
      await captureThemes(page, path.join(directory, name));
      if (hasVariants) await captureVariants(page, path.join(directory, name));
    });
  },
});

export { expect, pickPhoto } from '../e2e/fixtures.ts';
