// The test copy of the recognizer keeps its dictionary in ONNX metadata. This writes it in the format of the official
// `inference.yml` (JSON is valid YAML), so that tests run the production loader.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { TEST_MODEL_PATHS } from '../dev/server/testing/test-model-files.ts';

/** The protobuf encoding of the key "character" and the tag of its value. */
const ENTRY_PREFIX = '\x0a\x09character\x12';
const LENGTH_VARINT_BYTES = 3;

const model = readFileSync(TEST_MODEL_PATHS.textRecognizer);
const entry = model.subarray(model.lastIndexOf(ENTRY_PREFIX) + ENTRY_PREFIX.length);
const byteCount = entry.subarray(0, LENGTH_VARINT_BYTES).reduceRight((value, byte) => value * 128 + (byte & 127), 0);
const characters = entry.toString('utf8', LENGTH_VARINT_BYTES, LENGTH_VARINT_BYTES + byteCount).split('\n');
assert.equal(characters.length, 18_708);
writeFileSync(
  TEST_MODEL_PATHS.textRecognizerConfiguration,
  JSON.stringify({ PostProcess: { character_dict: characters } }),
);
