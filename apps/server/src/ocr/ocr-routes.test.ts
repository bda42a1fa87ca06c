import { MAX_IMAGE_BYTES } from '@translator-scanner/contracts';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeOcrEngine } from '../../../../dev/server/ocr/fake-ocr-engine.ts';
import { createTestServer } from '../../../../dev/server/testing/create-test-server.ts';
import { createFakeTranslationEngine } from '../../../../dev/server/translation/fake-translation-engine.ts';

const createImage = (width = 8, height = 8) => sharp({ create: { width, height, channels: 3, background: '#ffffff' } });
const encodeBase64 = async (image) => (await image.toBuffer()).toString('base64');
const JPEG_BASE64 = await encodeBase64(createImage().jpeg());

async function postImage(fields, { blockTexts = ['Good morning'], loaders = {} } = {}) {
  const textBlocks = blockTexts.map((text) => ({ text, textColor: '#000000', backgroundColor: '#ffffff', lines: [] }));
  const readImage = vi.fn(async () => ({ width: 8, height: 8, textBlocks }));
  const server = await createTestServer({
    loaders: { ocr: async () => createFakeOcrEngine({ readImage }), ...loaders },
  });
  onTestFinished(() => server.close());
  const payload = { mimeType: 'image/jpeg', data: JPEG_BASE64, ...fields };
  const response = await server.inject({ method: 'POST', url: '/api/read-image', payload });
  return { status: response.statusCode, body: response.json(), readImage };
}

test.each([
  ['empty data', { data: '' }, 400, 'invalid_request'],
  ['invalid base64', { data: `${JPEG_BASE64.slice(0, 40)}!${JPEG_BASE64.slice(40)}` }, 400, 'invalid_image'],
  ['a data URL', { data: `data:image/jpeg;base64,${JPEG_BASE64}` }, 400, 'invalid_image'],
  ['a text file', { data: btoa('not an image') }, 400, 'invalid_image'],
  [
    'SVG that is labelled as JPEG',
    { data: btoa('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>') },
    400,
    'invalid_image',
  ],
  ['a corrupt header', { data: JPEG_BASE64.slice(0, 20) }, 400, 'invalid_image'],
  ['another media type', { mimeType: 'image/gif' }, 415, 'unsupported_media_type'],
  ['too many bytes', { data: Buffer.alloc(MAX_IMAGE_BYTES + 1).toString('base64') }, 413, 'payload_too_large'],
  ['an oversized body', { data: 'A'.repeat(2 * MAX_IMAGE_BYTES) }, 413, 'payload_too_large'],
  ['too many pixels', { data: await encodeBase64(createImage(5001, 5000).jpeg()) }, 413, 'payload_too_large'],
  ['an unknown source', { source: 'xx' }, 422, 'unsupported_language'],
])('rejects %s before inference', async (_name, fields, expectedStatus, expectedCode) => {
  const { status, body, readImage } = await postImage(fields);
  expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
  expect(readImage).not.toHaveBeenCalled();
});

test('accepts base64 with line breaks, and treats the source "auto" as none', async () => {
  const { body, readImage } = await postImage({ data: JPEG_BASE64.replace(/.{76}/g, '$&\r\n'), source: 'auto' });
  expect(body).toMatchObject({ detected: 'en', text: 'Good morning' });
  expect(readImage.mock.calls[0][0].source).toBeUndefined();
});

test('translates short text block by block', async () => {
  const { body } = await postImage({ target: 'fr' }, { blockTexts: ['Exit', 'Keep left'] });
  expect(body).toMatchObject({
    text: 'Exit\nKeep left',
    translation: '(fr) Exit\n(fr) Keep left',
    textBlocks: [{ translation: '(fr) Exit' }, { translation: '(fr) Keep left' }],
  });
});

test.each([
  ['there is no target', {}, {}],
  ['the text is long', { target: 'fr' }, { blockTexts: ['Good morning. '.repeat(20)] }],
  ['the target is unsupported', { target: 'xx' }, {}],
  [
    'the translation engine has failed',
    { target: 'fr' },
    { loaders: { translation: () => Promise.reject(new Error('Load failure')) } },
  ],
])('returns the text without a translation when %s', async (_name, fields, options) => {
  const { body } = await postImage(fields, options);
  expect(body.text).toContain('Good morning');
  expect(body).not.toHaveProperty('translation');
});

test('keeps the other translations when one block is untranslatable', async () => {
  const translateSegment = async ({ text }) => ({ text: text === 'Exit' ? 'Sortie' : '', isTruncated: false });
  const loaders = { translation: async () => createFakeTranslationEngine({ translateSegment }) };
  const { body } = await postImage({ target: 'fr' }, { blockTexts: ['Exit', 'Keep left'], loaders });
  expect(body.textBlocks.map(({ translation }) => translation)).toEqual(['Sortie', undefined]);
  expect(body).not.toHaveProperty('translation');
});
