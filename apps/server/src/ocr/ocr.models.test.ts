import { defineLayoutTests } from '../../../../dev/server/ocr/layout-test-cases.ts';
import { setUpOcrTestClient } from '../../../../dev/server/ocr/ocr-test-client.ts';
import { defineScriptTests } from '../../../../dev/server/ocr/script-test-cases.ts';
import { loadOcrEngine } from './load-ocr-engine.ts';

const client = setUpOcrTestClient(loadOcrEngine);

defineLayoutTests(client);
defineScriptTests(client);
