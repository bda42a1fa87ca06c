import { describe, expect, test } from 'vitest';
import { defineLayoutTests } from '../../../../dev/server/ocr/layout-test-cases.ts';
import { TEST_OCR_MANIFEST } from '../../../../dev/server/ocr/load-test-ocr-engine.ts';
import { setUpOcrTestClient } from '../../../../dev/server/ocr/ocr-test-client.ts';
import { postImage } from '../../../../dev/server/ocr/read-image-client.ts';
import { renderTextImage } from '../../../../dev/server/ocr/render-text-image.ts';
import { defineScriptTests } from '../../../../dev/server/ocr/script-test-cases.ts';
import { HAS_TEST_MODELS } from '../../../../dev/server/testing/test-model-files.ts';
import { loadOcrEngine } from './load-ocr-engine.ts';

describe.skipIf(!HAS_TEST_MODELS)('the OCR engine on PP-OCRv6', () => {
  // This recognizer cannot read Cyrillic, so the Russian cases pass only if its known-answer check rejects it.
  const scriptRecognizers = [{ script: 'Cyrl', ...TEST_OCR_MANIFEST.recognizer }];
  const client = setUpOcrTestClient((context) => loadOcrEngine(context, { ...TEST_OCR_MANIFEST, scriptRecognizers }));
  const renderSign = () => renderTextImage([{ text: 'Good morning', x: 30, y: 60 }], { width: 288, height: 96 });

  defineLayoutTests(client);
  defineScriptTests(client);

  test.each([
    ['WebP', 'image/webp', (image) => image.webp()],
    ['16-bit grayscale PNG', 'image/png', (image) => image.toColourspace('grey16').png()],
    ['translucent PNG', 'image/png', (image) => image.ensureAlpha(0.8).png()],
    ['CMYK JPEG', 'image/jpeg', (image) => image.toColourspace('cmyk').jpeg()],
    ['PNG that is labelled as JPEG', 'image/jpeg', (image) => image.png({ palette: true })],
  ])('reads a %s', async (_name, mimeType, encodeImage) => {
    const file = await encodeImage(await renderSign()).toBuffer();
    expect((await postImage(client.getServerUrl(), file, { mimeType })).text).toBe('Good morning');
  });

  test('rejects a truncated file', async () => {
    const file = await (await renderSign()).jpeg().toBuffer();
    await expect(postImage(client.getServerUrl(), file.subarray(0, -500))).rejects.toThrow(/400.*invalid_image/);
  });

  test('reports the languages that it has no recognizer for', async () => {
    const languages = await (await fetch(`${client.getServerUrl()}/api/languages`)).json();
    const unsupportedCodes = languages.filter(({ supportsOcr }) => !supportsOcr).map(({ code }) => code);
    expect(unsupportedCodes).toEqual(['ba', 'ckb', 'kk-Arab', 'km', 'mn-Mong', 'tt']);
  });
});
