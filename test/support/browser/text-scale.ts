import type { Page } from '@playwright/test';
import { waitForStableLayout } from './wait-for-stable-layout.ts';

/** Runs in the page. Scales each text as a phone would, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(scale: number): void {
  // react-native-web drops the prop, so it is read from the component that rendered the element.
  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return scale;
  }

  const elements = [...document.querySelectorAll('body [dir]:not(:has(div)), body span, input, textarea')];
  for (const element of elements) element.removeAttribute('data-scaled-text');

  const rules = elements.map((element, elementIndex) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const textScale = Math.min(scale, getMaxScale(element));
    return `[data-scaled-text="${elementIndex}"] {
      font-size: ${parseFloat(fontSize) * textScale}px !important;
      line-height: ${parseFloat(lineHeight) * textScale}px !important;
    }`;
  });
  document.querySelector('#text-scale')?.remove();
  if (scale === 1) return;

  elements.forEach((element, elementIndex) => element.setAttribute('data-scaled-text', String(elementIndex)));
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}

/** Emulates the system's text size: the app's `fontScale`, and the size of the text on the current screen. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((rootScale) => {
    document.documentElement.style.fontSize = `${rootScale * 100}%`;
    visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
  await waitForStableLayout(page);
  await page.evaluate(scaleTextElements, scale);
}
