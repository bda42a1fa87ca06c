import { copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { launchChromium } from '../../dev/scripts/chromium.ts';
import { getFakeMediaArguments, writeCameraFixture } from '../../dev/scripts/fake-media.ts';

const BLANK_FRAME = Buffer.from('<svg width="720" height="1280"><rect width="720" height="1280" fill="#889"/></svg>');

/** Chromium reads a fixture each time the app opens the device, so set it before that. */
interface FakeMedia {
  paths: { cameraPath: string; microphonePath: string };
  setCameraImage(image: Uint8Array): Promise<void>;
  setMicrophoneFile(wavPath: string): Promise<void>;
}

export const test = baseTest.extend<{ consoleErrors: string[] }, { fakeMedia: FakeMedia }>({
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
  fakeMedia: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `${browserName}-media-`));
      const paths = { cameraPath: join(directory, 'camera.y4m'), microphonePath: join(directory, 'microphone.wav') };
      const setCameraImage = async (image) => {
        await writeCameraFixture(`${paths.cameraPath}.partial`, image);
        await rename(`${paths.cameraPath}.partial`, paths.cameraPath);
      };
      await setCameraImage(BLANK_FRAME);
      await provide({ paths, setCameraImage, setMicrophoneFile: (wavPath) => copyFile(wavPath, paths.microphonePath) });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  browser: async ({ fakeMedia }, provide) => {
    const browser = await launchChromium(getFakeMediaArguments(fakeMedia.paths));
    await provide(browser);
    await browser.close();
  },
  /** Any entry left in this array fails the test. Chromium's own reports of failed requests are not collected. */
  consoleErrors: [
    async ({ page }, provide) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          errors.push(message.text());
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
