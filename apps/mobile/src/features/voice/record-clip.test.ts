import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MicrophoneError, recordClip } from './record-clip';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startClip(startResult = Promise.resolve()) {
  const recorder = {
    startRecording: vi.fn(() => startResult),
    stopRecording: vi.fn(async () => ({ fileUri: 'file:/files/clip.wav', durationMs: 1000 })),
  };
  const stopController = new AbortController();
  const callbacks = { onStart: vi.fn(), onLevel: vi.fn(), onLimitReached: vi.fn() };
  const clip = recordClip(recorder, { fileName: 'clip.wav', stopSignal: stopController.signal, ...callbacks });
  await vi.advanceTimersByTimeAsync(0);
  const [config] = recorder.startRecording.mock.lastCall;
  const emitAudio = (durationMs, amplitude = 0) => {
    config.onAudioStream({ data: new Float32Array(durationMs * 16).fill(amplitude) });
    return vi.advanceTimersByTimeAsync(durationMs);
  };
  return { ...recorder, ...callbacks, clip, config, stopController, emitAudio };
}

test('keeps the audio that was still buffered at the release', async () => {
  const { clip, stopController, stopRecording, emitAudio } = await startClip();
  await emitAudio(1000);
  stopController.abort();
  await emitAudio(40);
  expect(stopRecording).not.toHaveBeenCalled();
  await emitAudio(40);
  expect(await clip).toEqual({ fileUri: 'file:///files/clip.wav', durationMs: 1000 });
});

test('stops after the release when no more audio arrives', async () => {
  const { stopController, stopRecording, onLimitReached } = await startClip();
  stopController.abort();
  await vi.advanceTimersByTimeAsync(300);
  expect(stopRecording).toHaveBeenCalledOnce();
  await vi.runAllTimersAsync();
  expect(onLimitReached).not.toHaveBeenCalled();
});

test('stops a recorder that finishes starting after the release', async () => {
  const start = Promise.withResolvers();
  const { clip, stopController, stopRecording, onStart } = await startClip(start.promise);
  stopController.abort();
  await vi.advanceTimersByTimeAsync(1000);
  expect(stopRecording).not.toHaveBeenCalled();
  start.resolve();
  await clip;
  expect(stopRecording).toHaveBeenCalledOnce();
  expect(onStart).not.toHaveBeenCalled();
});

test('stops at 60 seconds', async () => {
  const { stopRecording, onLimitReached } = await startClip();
  await vi.advanceTimersByTimeAsync(59_999);
  expect(stopRecording).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(stopRecording).toHaveBeenCalledOnce();
  expect(onLimitReached).toHaveBeenCalledOnce();
});

test('returns the clip when a call pauses the recorder', async () => {
  const { clip, config, stopRecording, emitAudio } = await startClip();
  config.onRecordingInterrupted({ reason: 'deviceConnected', isPaused: false });
  await emitAudio(40);
  expect(stopRecording).not.toHaveBeenCalled();
  config.onRecordingInterrupted({ reason: 'audioFocusLoss', isPaused: true });
  expect(await clip).toMatchObject({ durationMs: 1000 });
});

test('reports levels from 0 to 1', async () => {
  const { emitAudio, onLevel } = await startClip();
  for (const amplitude of [0, 0.02, 1]) await emitAudio(80, amplitude);
  expect(onLevel.mock.calls.flat()).toEqual([0, expect.closeTo(0.49), 1]);
});

test('rejects when the recorder cannot start', async () => {
  const start = Promise.withResolvers();
  const { clip } = await startClip(start.promise);
  start.reject(new Error('AUDIO_FOCUS_ERROR'));
  await expect(clip).rejects.toThrow(MicrophoneError);
});
