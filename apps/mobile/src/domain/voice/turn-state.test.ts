import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { reduceTurn } from './turn-state';

const NEW_TURN = { status: 'recording', audioPath: null, jobId: null, transcript: '', translation: '', error: null };
const SUCCESS_EVENTS = [
  { type: 'recorded', audioPath: 'voice/a.wav' },
  { type: 'uploaded', jobId: 'job' },
  { type: 'transcribed', transcript: ' Hello ' },
  { type: 'translated', translation: 'Ciao' },
];
const FAILURE = { type: 'failed', error: 'busy' };
const RETRY = { type: 'retried' };

function applyEvents(successCount, ...events) {
  return [...SUCCESS_EVENTS.slice(0, successCount), ...events].reduce(reduceTurn, NEW_TURN);
}

test('passes through the statuses in order', () => {
  expect([0, 1, 2, 3, 4].map((count) => applyEvents(count).status)).toEqual([
    'recording',
    'uploading',
    'transcribing',
    'translating',
    'done',
  ]);
  expect(applyEvents(4)).toMatchObject({ transcript: 'Hello', translation: 'Ciao', jobId: null });
});

test.each([1, 2, 3])('a retry after %i successful steps restores the state before the failure', (count) => {
  expect(applyEvents(count, FAILURE)).toMatchObject({ status: 'failed', error: 'busy' });
  expect(applyEvents(count, FAILURE, RETRY)).toEqual(applyEvents(count));
});

test('a failed or expired job is uploaded again', () => {
  expect(applyEvents(2, { type: 'jobFailed' }, RETRY)).toEqual(applyEvents(1));
  expect(applyEvents(2, { type: 'jobExpired' })).toEqual(applyEvents(1));
});

test('a turn without audio cannot be retried', () => {
  expect(applyEvents(0, FAILURE, RETRY).status).toBe('failed');
});

test('a correction discards the translation, unless it is blank', () => {
  expect(applyEvents(4, { type: 'corrected', transcript: 'Hi' })).toEqual({ ...applyEvents(3), transcript: 'Hi' });
  expect(applyEvents(4, { type: 'corrected', transcript: ' ' })).toEqual(applyEvents(4));
});

test('every reachable status has the data that its step needs', () => {
  const event = fc.constantFrom(
    ...SUCCESS_EVENTS,
    FAILURE,
    RETRY,
    { type: 'jobExpired' },
    { type: 'jobFailed' },
    { type: 'transcribed', transcript: ' ' },
    { type: 'partlyTranslated', translation: 'Ci' },
    { type: 'corrected', transcript: 'Hi' },
  );
  const requiredFields = {
    recording: 'status',
    uploading: 'audioPath',
    transcribing: 'jobId',
    translating: 'transcript',
    done: 'translation',
    failed: 'error',
  };
  const property = fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
    const turn = applyEvents(0, ...events);
    expect(turn[requiredFields[turn.status]]).toBeTruthy();
    expect(turn.error !== null).toBe(turn.status === 'failed');
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
