import type { Page } from '@playwright/test';

/** Resolves when the page has rendered pending changes, `onLayout` results included, and loaded its images. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredStableFrameCount = 4;
    const maxFrameCount = 60;
    let previousHtml = '';
    let stableFrameCount = 0;
    // A skeleton or spinner animates without end, hence the maximum.
    for (
      let frameIndex = 0;
      frameIndex < maxFrameCount && stableFrameCount < requiredStableFrameCount;
      frameIndex++
    ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.body.innerHTML === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = document.body.innerHTML;
    }
  });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}
