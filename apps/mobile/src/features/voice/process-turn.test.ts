import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestTurnContext, recordTestTurn, TEST_AUDIO } from '../../../../../dev/testing/voice-fixtures';
import { ServiceError } from '../../api/service-error';
import { createHttpTranscriptionService } from '../../api/transcription-service';
import { createHttpTranslationService } from '../../api/translation-service';
import { deleteHistory } from '../../database/history-repository';
import { listRecentTranslations } from '../../database/translation-repository';
import { listVoiceTurns } from '../../database/voice-repository';
import { processTurn } from './process-turn';

const RETRY = { event: { type: 'retried' } };
let context, turn, backend, requestNames;

beforeEach(async () => {
  requestNames = [];
  backend = {
    upload: vi.fn(async () => ({ id: 'job' })),
    poll: vi.fn(async () => ({ id: 'job', status: 'completed', text: 'Hello' })),
    translate: vi.fn(async () => ({ detected: 'en', translation: 'Bonjour', warnings: ['number_mismatch'] })),
  };
  const sendRequest = (path, options) => {
    const name = { '/api/transcripts': 'upload', '/api/translate': 'translate' }[path] ?? 'poll';
    requestNames.push(name);
    return backend[name](options);
  };
  context = {
    ...(await createTestTurnContext()),
    transcriptionService: createHttpTranscriptionService(sendRequest),
    translationService: createHttpTranslationService(sendRequest),
  };
  turn = await recordTestTurn(context);
});
afterEach(() => void vi.useRealTimers());

async function readStoredTurn() {
  return (await listVoiceTurns(context.storage, turn.conversationId))[0];
}

async function executeSql(statement) {
  return (await context.storage.sqlDatabase.executeStatement(statement, [])).rows;
}

async function processWithFakeTimers() {
  vi.useFakeTimers();
  const [finalTurn] = await Promise.all([processTurn(context, turn), vi.runAllTimersAsync()]);
  return finalTurn;
}

test('stores each status, then the translation record', async () => {
  await executeSql('CREATE TABLE statuses (status TEXT)');
  await executeSql('CREATE TRIGGER log AFTER UPDATE ON voiceTurns BEGIN INSERT INTO statuses VALUES (new.status); END');
  await processTurn(context, turn);
  expect((await executeSql('SELECT * FROM statuses')).map(({ status }) => status)).toEqual([
    'transcribing',
    'translating',
    'done',
  ]);
  expect(await listRecentTranslations(context.storage, 5)).toMatchObject([
    {
      kind: 'voice',
      voiceTurnId: turn.id,
      sourceText: 'Hello',
      resultText: 'Bonjour',
      warnings: '["number_mismatch"]',
    },
  ]);
});

test.each([
  ['upload', 'unreachable', ['upload', 'poll', 'translate']],
  ['poll', 'timeout', ['poll', 'translate']],
  ['translate', 'busy', ['translate']],
])('resumes after the %s request fails with %s', async (requestName, error, expectedRequests) => {
  backend[requestName].mockRejectedValueOnce(new ServiceError(error));
  await processTurn(context, turn);
  const failedTurn = await readStoredTurn();
  expect(failedTurn).toMatchObject({ status: 'failed', error });
  requestNames = [];
  await processTurn(context, failedTurn, RETRY);
  expect(requestNames).toEqual(expectedRequests);
  expect(await backend.upload.mock.lastCall[0].body.get('audio').bytes()).toEqual(TEST_AUDIO);
  expect(await readStoredTurn()).toMatchObject({ status: 'done', translation: 'Bonjour', error: null });
});

test('uploads an expired job once per retry', async () => {
  backend.poll.mockRejectedValue(new ServiceError('notFound'));
  await processTurn(context, await processTurn(context, turn), RETRY);
  expect(requestNames).toEqual(['upload', 'poll', 'poll', 'upload', 'poll']);
});

test('polls once per second until the deadline, and keeps the job', async () => {
  backend.poll.mockResolvedValue({ id: 'job', status: 'processing' });
  expect(await processWithFakeTimers()).toMatchObject({ status: 'failed', error: 'timeout', jobId: 'job' });
  expect(backend.poll).toHaveBeenCalledTimes(180);
});

test('waits for a model that is loading', async () => {
  backend.upload.mockRejectedValueOnce(new ServiceError('modelLoading'));
  expect(await processWithFakeTimers()).toMatchObject({ status: 'done' });
});

test('ignores a second submission of an active turn', async () => {
  await Promise.all([processTurn(context, turn), processTurn(context, turn)]);
  expect(requestNames).toEqual(['upload', 'poll', 'translate']);
});

test('publishes a long translation in parts and completes all of it', async () => {
  const text = Array.from({ length: 40 }, (_, index) => `This is sentence number ${index} here.`).join(' ');
  backend.poll.mockResolvedValue({ id: 'job', status: 'completed', text });
  backend.translate.mockImplementation(async ({ body }) => ({ detected: 'en', translation: body.text.toUpperCase() }));
  context.onTransition = vi.fn();
  expect((await processTurn(context, turn)).translation).toBe(text.toUpperCase());
  expect(context.onTransition).toHaveBeenCalledWith(
    expect.objectContaining({ status: 'translating', translation: 'THIS IS SENTENCE NUMBER 0 HERE.' }),
  );
});

test('fails the turn when its translation record cannot be stored', async () => {
  await executeSql("CREATE TRIGGER reject BEFORE INSERT ON translations BEGIN SELECT raise(ABORT, 'full'); END");
  await processTurn(context, turn);
  expect(await readStoredTurn()).toMatchObject({ status: 'failed', error: 'deviceFailure', transcript: 'Hello' });
});

test('deletes a turn without speech', async () => {
  backend.poll.mockResolvedValue({ id: 'job', status: 'completed', text: '' });
  expect(await processTurn(context, turn)).toMatchObject({ error: 'noSpeech' });
  expect(backend.translate).not.toHaveBeenCalled();
  expect(await readStoredTurn()).toBeUndefined();
  expect(context.storage.files.size).toBe(0);
});

test('stores nothing for a turn that is deleted while it is processed', async () => {
  backend.translate.mockImplementation(async () => {
    await deleteHistory(context.storage, 'all');
    return { detected: 'en', translation: 'Bonjour' };
  });
  await processTurn(context, turn);
  expect(await readStoredTurn()).toBeUndefined();
  expect(await listRecentTranslations(context.storage, 5)).toEqual([]);
});
