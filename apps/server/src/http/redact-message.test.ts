import { expect, test } from 'vitest';
import { redactMessage } from './redact-message.ts';

test.each([
  ['Load model from /srv/my models/det.onnx failed: bad file', 'Load model from det.onnx failed: bad file'],
  ["EACCES, open 'C:\\Users\\Jo O'Brien\\model.gguf'", "EACCES, open 'model.gguf'"],
  ['Cannot import file:///home/jo/worker.ts', 'Cannot import worker.ts'],
  ['Cannot fetch https://jo:secret@hub.example.com/a/b', 'Cannot fetch https://hub.example.com/a/b'],
  ['Download of owner/model/model.gguf failed: HTTP 403', 'Download of owner/model/model.gguf failed: HTTP 403'],
])('redacts %s', (message, expected) => {
  expect(redactMessage(message)).toBe(expected);
});
