import { beforeEach, expect, test, vi } from 'vitest';
import {
  createTestTurnContext,
  recordTestTurn,
  TEST_AUDIO,
  TEST_DIRECTION,
} from '../../../../../dev/testing/voice-fixtures';
import { processTurn } from './process-turn';
import { recordTurn, recoverInterruptedTurns } from './record-turn';

let context;
beforeEach(async () => void (context = await createTestTurnContext()));

function readRows(table) {
  return context.storage.database.selectFrom(table).selectAll().execute();
}

function startEndlessRecording(content) {
  return new Promise((resolve) => {
    recordTurn(context, TEST_DIRECTION, (fileName) => {
      context.storage.files.set(fileName, content);
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function restartApp() {
  context.activeTurns = new Map();
  await recoverInterruptedTurns(context);
}

test('creates the conversation with its first turn, and keeps only the stored copy of the audio', async () => {
  const turn = await recordTestTurn(context);
  expect(await readRows('voiceTurns')).toEqual([{ ...turn, status: 'uploading' }]);
  expect(await readRows('conversations')).toMatchObject([{ id: turn.conversationId, langA: 'fr', langB: 'en' }]);
  expect([...context.storage.files]).toEqual([[turn.audioPath, TEST_AUDIO]]);
});

test('keeps the temporary file until its upload has ended', async () => {
  const { files } = context.storage;
  const upload = Promise.withResolvers();
  files.set('clip.wav', TEST_AUDIO);
  const turn = await recordTurn(
    context,
    TEST_DIRECTION,
    async () => ({ fileUri: 'clip.wav', durationMs: 500 }),
    () => upload.promise,
  );
  expect(await readRows('voiceTurns')).toEqual([turn]);
  expect(files.has('clip.wav')).toBe(true);
  upload.resolve();
  await expect.poll(() => [...files.keys()]).toEqual([turn.audioPath]);
});

test('discards a clip under 0.5 seconds with its empty conversation', async () => {
  expect(await recordTestTurn(context, { durationMs: 499 })).toBeUndefined();
  expect(await readRows('conversations')).toEqual([]);
  expect(context.storage.files.size).toBe(0);
});

test('keeps the earlier turns when a clip is discarded', async () => {
  const turn = await recordTestTurn(context);
  await recordTestTurn(context, { durationMs: 499, conversationId: turn.conversationId });
  expect(await readRows('voiceTurns')).toEqual([turn]);
});

test('starts a new conversation when the given one has been deleted', async () => {
  const turn = await recordTestTurn(context, { conversationId: 'deleted' });
  expect(await readRows('conversations')).toMatchObject([{ id: turn.conversationId }]);
});

test('leaves no row or file when the audio cannot be stored', async () => {
  const { fileStore } = context.storage;
  const { writeFile } = fileStore;
  vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(writeFile).mockRejectedValue(new Error('ENOSPC'));
  await expect(recordTestTurn(context)).rejects.toThrow('ENOSPC');
  expect(await readRows('conversations')).toEqual([]);
  expect(context.storage.files.size).toBe(0);
});

test('recovers the partial audio of a recording after a crash', async () => {
  await startEndlessRecording(TEST_AUDIO);
  await restartApp();
  const [turn] = await readRows('voiceTurns');
  expect(turn).toMatchObject({ status: 'failed', error: 'interrupted' });
  expect([...context.storage.files]).toEqual([[turn.audioPath, TEST_AUDIO]]);
  expect(await processTurn(context, turn, { event: { type: 'retried' } })).toMatchObject({ status: 'done' });
});

test('reports a crashed recording that has too little audio as lost', async () => {
  await startEndlessRecording(new Uint8Array(44));
  await restartApp();
  expect(await readRows('voiceTurns')).toMatchObject([{ status: 'failed', error: 'recordingLost', audioPath: null }]);
  expect(context.storage.files.size).toBe(0);
});

test('recovery skips a turn that is still recording', async () => {
  await startEndlessRecording(TEST_AUDIO);
  await recoverInterruptedTurns(context);
  expect(await readRows('voiceTurns')).toMatchObject([{ status: 'recording', audioPath: null }]);
});
