import { visitBackupScreens } from './screens/backup-screens.ts';
import { visitBarcodesScreens } from './screens/barcodes-screens.ts';
import { visitCameraScreens } from './screens/camera-screens.ts';
import { visitDocumentsScreens } from './screens/documents-screens.ts';
import { visitMoreScreens } from './screens/more-screens.ts';
import { visitTranslateScreens } from './screens/translate-screens.ts';
import { visitVoiceScreens } from './screens/voice-screens.ts';
import { test } from './support/app-test.ts';
import { checkScreen, saveScreenshots, SMALL_VIEWPORT } from './support/screen-review.ts';

const { SCREENSHOT_DIRECTORY } = process.env;
const SCREEN_VISITORS = {
  Translate: visitTranslateScreens,
  Voice: visitVoiceScreens,
  Camera: visitCameraScreens,
  Barcodes: visitBarcodesScreens,
  Documents: visitDocumentsScreens,
  More: visitMoreScreens,
  Backup: visitBackupScreens,
};

test.use({ viewport: SMALL_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });

for (const [feature, visitScreens] of Object.entries(SCREEN_VISITORS)) {
  test(`${feature} screens have no serious accessibility violation or overflow`, async ({ page, fakeMedia }) => {
    test.slow();
    await visitScreens({ page, fakeMedia }, async (name) => {
      await checkScreen(page, name);
      if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, name, SCREENSHOT_DIRECTORY);
    });
  });
}
