import { expect, test } from 'vitest';
import { defineLayoutTests } from './layout-test-cases.ts';
import { loadSmallOcrEngine } from './load-small-ocr-engine.ts';
import { setUpOcrTestClient } from './ocr-test-client.ts';

const client = setUpOcrTestClient(loadSmallOcrEngine);

defineLayoutTests(client);

test.each(['The museum is closed today', 'Выход в город закрыт'])('reads the light-on-dark sign "%s"', async (text) => {
  expect(await client.readSign(text)).toBe(text);
});

test('rejects a source that Tesseract has no data for', async () => {
  await expect(client.readSign('お手洗いはこちら', 'ja')).rejects.toThrow(/422.*unsupported_language/);
});
