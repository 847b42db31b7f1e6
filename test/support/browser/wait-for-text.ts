import { expect, type Page } from '@playwright/test';

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
