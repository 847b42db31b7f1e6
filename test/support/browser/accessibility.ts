import type { Page } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  rules: {
    // These concern keyboard scrolling and the nesting of HTML roles, which a phone does not have.
    'scrollable-region-focusable': { enabled: false },
    'aria-required-children': { enabled: false },
    'aria-required-parent': { enabled: false },
    // A covered screen is hidden natively on a phone, but only marked `aria-hidden` in the preview.
    'aria-hidden-focus': { enabled: false },
    // An experimental rule that rejects every label which summarises a card instead of repeating its text.
    'label-content-name-mismatch': { enabled: false },
  },
};

/** Returns one line for each element that violates a WCAG A or AA rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(
      ({ html, any }) => `${id}: ${any[0]?.message ?? help}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}
