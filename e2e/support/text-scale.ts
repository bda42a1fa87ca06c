import type { Page } from '@playwright/test';

/** Emulates the phone's text size setting while `action` runs. */
export async function runWithTextScale(page: Page, textScale: number, action: () => Promise<unknown>) {
  const restoreStyles = await page.evaluateHandle((scale) => {
    // react-native-web drops the font scaling props, so they are read from the element's React fiber.
    const getMaxScale = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    };
    const changes = [...document.querySelectorAll<HTMLElement>('[dir=auto], span')].flatMap((element) =>
      ['fontSize', 'lineHeight'].map((property) => ({
        style: element.style,
        property,
        inlineValue: element.style[property],
        scaledSize: parseFloat(getComputedStyle(element)[property]) * Math.min(scale, getMaxScale(element)),
      })),
    );
    for (const { style, property, scaledSize } of changes) if (scaledSize) style[property] = `${scaledSize}px`;
    return () => {
      for (const { style, property, inlineValue } of changes) style[property] = inlineValue;
    };
  }, textScale);
  await action();
  await restoreStyles.evaluate((restore) => restore());
}
