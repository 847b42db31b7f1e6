import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { emulateSafeAreaInsets } from '../support/browser/phone.ts';
import { startPreviewServer } from '../support/browser/preview-server.ts';
import { startLiveServer, type LiveServer } from '../support/live/live-server.ts';
import { serializeSession } from '../support/live/serialize-session.ts';
import { MEAL_PHOTO_PATH } from '../support/server/test-client.ts';

type TestUser = Awaited<ReturnType<LiveServer['createUser']>>;

interface OpenOptions {
  path?: string;
  /** The signed-in user; by default a new one. `null` opens the app signed out. */
  user?: TestUser | null;
  /** With 'undetermined', the preview asks as iOS does. */
  cameraPermission?: 'granted' | 'denied' | 'undetermined';
}

interface TestFixtures {
  /** Opens the app as newly installed, and returns the user's API client. */
  openApp: (options?: OpenOptions) => Promise<TestUser>;
}

interface WorkerFixtures {
  server: LiveServer;
  previewUrl: string;
}

async function resetStorage(page: Page, items: Record<string, string>): Promise<void> {
  // Any file of the preview's origin gives access to its storage without starting the app.
  await page.goto('/preview.css');
  await page.evaluate((newItems) => {
    localStorage.clear();
    Object.assign(localStorage, newItems);
  }, items);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startLiveServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const previewServer = await startPreviewServer(server.url);
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  async page({ page, server }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await emulateSafeAreaInsets(page);
    await page.clock.setSystemTime(server.dependencies.clock.getCurrentTime());
    // A test may replace a server dependency; the next test gets the original.
    const originalDependencies = { ...server.dependencies };

    await provide(page);

    Object.assign(server.dependencies, originalDependencies);
    expect(uncaughtErrors).toEqual([]);
  },

  async openApp({ page, server }, provide) {
    await provide(async (options = {}) => {
      const { path = '/', user = await server.createUser(), cameraPermission = 'granted' } = options;
      await resetStorage(page, {
        ...(user && { [PREVIEW_STORAGE_KEYS.session]: serializeSession(user) }),
        ...(cameraPermission !== 'undetermined' && {
          [PREVIEW_STORAGE_KEYS.cameraPermission]: cameraPermission,
        }),
      });
      await page.goto(path);
      return user;
    });
  },
});

/** Presses `control`, which opens the camera or the library, and picks the photo at `photoPath`. */
export async function pickPhoto(control: Locator, photoPath = MEAL_PHOTO_PATH): Promise<void> {
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(photoPath);
}

export { expect };
