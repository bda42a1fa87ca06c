import { getButton, getVisibleText, selectLanguage } from '../support/app-actions.ts';
import { stubModelDownload, submitText, translateText } from '../support/translate-actions.ts';

const LONG_TEXT = 'The museum is closed today, but the gardens stay open until sunset. '.repeat(80);

export async function visitTranslateScreens({ page }, reviewScreen) {
  const stubTranslation = (translation, warnings?) =>
    page.route('**/api/translate', (route) => route.fulfill({ json: { detected: 'en', translation, warnings } }), {
      times: 1,
    });
  await page.route('**/api/translate', () => undefined);
  await page.goto('/');
  await getVisibleText(page, 'Say it in any language').waitFor();
  await reviewScreen('translate-empty');
  await getButton(page, /^Translate from/).click();
  await reviewScreen('translate-language-picker');
  await page.getByRole('textbox', { name: 'Search languages' }).fill('Klingon');
  await reviewScreen('translate-language-no-matches');
  await getButton(page, 'Close').click();

  await selectLanguage(page, 'Translate to', 'French');
  await stubTranslation('Où se trouve la gare ?');
  await translateText(page, 'Where is the train station?');
  await reviewScreen('translate-result');
  await getButton(page, 'Show full screen').click();
  await reviewScreen('translate-full-screen');
  await getButton(page, 'Close').click();
  await getButton(page, 'Clear text').click();
  await selectLanguage(page, 'Translate to', 'Arabic');
  await stubTranslation('أريد تذكرتين لقطار الساعة 3، من فضلك.', ['number_mismatch']);
  await translateText(page, 'I would like 2 tickets for the 3 pm train, please.');
  await reviewScreen('translate-right-to-left');
  await getButton(page, 'Clear text').click();
  await reviewScreen('translate-recent');

  await selectLanguage(page, 'Translate to', 'German');
  await stubTranslation('Das Museum ist heute geschlossen, aber die Gärten bleiben bis Sonnenuntergang geöffnet.');
  await submitText(page, LONG_TEXT);
  await getVisibleText(page, /^Das Museum/).waitFor();
  await reviewScreen('translate-long-text');
  await getButton(page, 'Stop').click();
  await getButton(page, 'Clear text').click();

  await page.route('**/api/translate', (route) => route.abort());
  await submitText(page, 'Good morning');
  await getButton(page, 'Retry').waitFor();
  await reviewScreen('translate-unreachable');
  await getButton(page, 'Clear text').click();
  await page.context().setOffline(true);
  await getButton(page, 'Needs internet').waitFor();
  await reviewScreen('translate-offline');
  await page.context().setOffline(false);

  await stubModelDownload(page);
  await page.reload();
  await page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await reviewScreen('translate-downloading');
}
