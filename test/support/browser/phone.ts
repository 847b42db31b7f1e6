import type { Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const NARROW_PHONE_VIEWPORT = { width: 320, height: 693 };

export async function emulateSafeAreaInsets(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}
