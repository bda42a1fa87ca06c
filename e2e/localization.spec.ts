import { getButton, getVisibleText, openTab, selectLanguage } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { findHorizontalOverflow, SMALL_VIEWPORT } from './support/screen-review.ts';

const getLeftEdge = async (locator) => (await locator.boundingBox()).x;

test.use({ viewport: SMALL_VIEWPORT });

test.describe('German', () => {
  test.use({ locale: 'de-DE' });

  test('messages, language names and numbers follow the device language', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab')).toHaveText(['Übersetzen', 'Kamera', 'Barcodes', 'Dokumente', 'Mehr']);
    await expect(getVisibleText(page, '0 / 5.000')).toBeVisible();
    await getButton(page, 'Zielsprache: Deutsch').click();
    for (const query of ['French', 'français', 'franzos']) {
      await page.getByRole('textbox', { name: 'Sprache suchen' }).fill(query);
      await expect(page.getByRole('dialog').getByRole('button').filter({ hasText: /\S/ })).toHaveText([/^Französisch/]);
    }
    await getButton(page, /^Französisch/).click();
    await page.getByRole('textbox', { name: 'Zu übersetzender Text' }).fill('Good morning');
    await getButton(page, 'Übersetzen').click();
    await expect(page.getByRole('region', { name: 'Übersetzung' })).toContainText('Bonjour');
    await expect(getVisibleText(page, 'Englisch erkannt')).toBeVisible();
    expect(await findHorizontalOverflow(page)).toEqual([]);
  });
});

test.describe('Arabic', () => {
  test.use({ locale: 'ar-AE' });

  test('the layout and arrows are mirrored, and French text stays left-to-right', async ({ page }) => {
    await page.goto('/');
    const tabs = page.getByRole('tab');
    expect(await getLeftEdge(tabs.first())).toBeGreaterThan(await getLeftEdge(tabs.last()));
    await expect(page.getByRole('heading', { name: 'الترجمة' })).toHaveCSS('text-align', 'right');
    await selectLanguage(page, 'الترجمة إلى', 'الفرنسية');
    await page.getByRole('textbox', { name: 'النص المراد ترجمته' }).fill('Good morning');
    await getButton(page, 'ترجمة').click();
    await expect(page.getByRole('region').getByText('Bonjour')).toHaveCSS('text-align', 'left');

    await getButton(page, 'السجل').click();
    await expect(getVisibleText(page, /^الإنجليزية ← الفرنسية/)).toBeVisible();
    await expect(getButton(page, 'رجوع')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
    expect(await getLeftEdge(getButton(page, 'رجوع'))).toBeGreaterThan(SMALL_VIEWPORT.width / 2);
    expect(await findHorizontalOverflow(page)).toEqual([]);
  });

  test('a translation covers its original text on the photo, unmirrored', async ({ page }) => {
    const createBlock = (text, left, top) => {
      // prettier-ignore
      const cornerPoints = [[left, top], [left + 200, top], [left + 200, top + 60], [left, top + 60]];
      const lines = [{ text, confidence: 1, cornerPoints }];
      return { text, translation: `${text} 1`, textColor: '#000000', backgroundColor: '#ffffff', lines };
    };
    const textBlocks = [createBlock('West', 40, 400), createBlock('East', 480, 600)];
    await page.route('**/api/read-image', (route) =>
      route.fulfill({ json: { detected: 'en', text: 'West\nEast', width: 720, height: 1280, textBlocks } }),
    );
    await page.goto('/');
    await openTab(page, 'الكاميرا');
    await getButton(page, 'التقاط صورة').click();
    const photo = page.getByRole('img', { name: 'الصورة وعليها الترجمة' });
    expect(await getLeftEdge(photo.getByText('West 1'))).toBeLessThan(await getLeftEdge(photo.getByText('East 1')));
  });
});
