import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { runWithTextScale } from './text-scale.ts';

export const SMALL_VIEWPORT = { width: 320, height: 640 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const LARGE_TEXT_SCALE = 2;
const DARK_BACKGROUND_SELECTOR = '[style*="background-color: rgb(13, 17, 23)"]';

function waitForRender(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** The app can miss a media change that coincides with a render, so the change repeats until the theme applies. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const applyScheme = (scheme) => page.emulateMedia({ colorScheme: scheme }).then(() => waitForRender(page));
  await expect(async () => {
    await applyScheme(colorScheme);
    const renderedScheme = (await page.locator(DARK_BACKGROUND_SELECTOR).count()) > 0 ? 'dark' : 'light';
    if (renderedScheme !== colorScheme) await applyScheme(renderedScheme);
    expect(renderedScheme).toBe(colorScheme);
  }).toPass({ timeout: 30_000 });
}

async function findSeriousViolations(page: Page, runOnly?: string[]) {
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? '/* Already injected. */' : undefined;
  // The default mode opens a second page for each analysis, to support cross-origin frames.
  const builder = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'], runOnly });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Lists the text and controls that cross a side of the viewport, outside horizontal lists and zoomable images. */
export function findHorizontalOverflow(page: Page) {
  return page.evaluate(() => {
    const isPannable = (element) =>
      element !== null &&
      (element.role === 'img' || getComputedStyle(element).overflowX === 'auto' || isPannable(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, [tabindex="0"]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !isPannable(element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** Expects a page with the light theme and `SMALL_VIEWPORT`, and leaves it in that state. */
export async function checkScreen(page: Page, name: string) {
  await setColorScheme(page, 'dark');
  expect.soft(await findSeriousViolations(page, ['color-contrast']), `${name}: dark theme violations`).toEqual([]);
  await setColorScheme(page, 'light');
  expect.soft(await findSeriousViolations(page), `${name}: light theme violations`).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), `${name}: overflow`).toEqual([]);
  await runWithTextScale(page, LARGE_TEXT_SCALE, async () => {
    expect.soft(await findHorizontalOverflow(page), `${name}: overflow with large text`).toEqual([]);
  });
}

/** Leaves the page with the light theme and `SMALL_VIEWPORT`. */
export async function saveScreenshots(page: Page, name: string, outputDirectory: string) {
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    const saveVariant = (variant) =>
      page.screenshot({ path: join(outputDirectory, `${name}.${viewport.width}-${variant}.png`) });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await saveVariant(colorScheme);
    }
    await runWithTextScale(page, LARGE_TEXT_SCALE, () => waitForRender(page).then(() => saveVariant('large-text')));
  }
}
