import { describe, expect, test, vi } from 'vitest';
import { FAKE_SERVICES } from '../../../../../dev/fakes/fake-services';
import { createMenuRow } from '../../../../../dev/testing/text-blocks';
import { ServiceError } from '../../api/service-error';
import { collectWarnings, createUnpositionedBlock } from '../../domain/frame-reading';
import { CameraSession } from './camera-session';

const IMAGE = { bytes: new Uint8Array(), base64: 'AAAA', width: 900, height: 1600 };
const LANGUAGES = { source: 'auto', target: 'en' };

function createResponse(...blocks) {
  const textBlocks = blocks.map((block) => (typeof block === 'string' ? createUnpositionedBlock(block) : block));
  return { detected: 'de', text: textBlocks.map(({ text }) => text).join('\n'), textBlocks };
}

/** `errorKinds` maps a text to the failure of its translation. */
function createSession(...blocks) {
  const errorKinds = new Map();
  const service = {
    readImage: vi.fn(async () => createResponse(...blocks)),
    translate: vi.fn(async (text, _source, target) => {
      if (errorKinds.has(text)) throw new ServiceError(errorKinds.get(text));
      return { detected: 'de', translation: `${target}:${text}` };
    }),
  };
  const session = new CameraSession(service);
  const getState = session.store.getState;
  return {
    service,
    session,
    errorKinds,
    getState,
    captureFrame: (trigger = 'shutter') => session.captureFrame(trigger, async () => IMAGE, LANGUAGES),
    listTranslations: () => getState().reading.blocks.map(({ translation }) => translation),
    /** Runs `action` while the next read is in flight, and answers that read with `text`. */
    interruptNextRead: (action, text) =>
      service.readImage.mockImplementationOnce(async () => {
        await action();
        return createResponse(text);
      }),
  };
}

describe('shutter', () => {
  test('translates a reply that has only detected and text', async () => {
    const session = new CameraSession(FAKE_SERVICES.translationService);
    await session.captureFrame('shutter', async () => IMAGE, LANGUAGES);
    expect(session.store.getState()).toMatchObject({
      phase: 'idle',
      view: 'frozen',
      reading: { detected: 'en', width: 900, height: 1600, blocks: [{ text: 'Good morning', translation: 'Bonjour' }] },
    });
  });

  test('sends only untranslated blocks, with the detected language and without a price in Western digits', async () => {
    const { service, captureFrame, listTranslations } = createSession(
      createUnpositionedBlock('Karte', 'Menu'),
      createMenuRow('Suppe', '4,50'),
      createMenuRow('そば', '八百円'),
    );
    await captureFrame();
    expect(listTranslations()).toEqual(['Menu', 'en:Suppe 4,50', 'en:そば 八百円']);
    expect(service.translate.mock.calls).toMatchObject(
      ['Suppe', 'そば 八百円'].map((text) => [text, 'auto', 'en', { detected: 'de' }]),
    );
  });

  test('keeps the other blocks when one fails, and retries only that one', async () => {
    const { service, session, errorKinds, getState, captureFrame, listTranslations } = createSession(...'abcde');
    errorKinds.set('a', 'busy');
    await captureFrame();
    expect(listTranslations()).toEqual([undefined, 'en:b', 'en:c', 'en:d', 'en:e']);
    expect(getState().error.kind).toBe('busy');

    errorKinds.clear();
    await session.retranslateFrame(LANGUAGES);
    expect([listTranslations()[0], getState().error]).toEqual(['en:a', undefined]);
    expect(service.translate).toHaveBeenCalledTimes(6);
  });

  test('warns about a refused block, and fails only when every block is refused', async () => {
    const { errorKinds, getState, captureFrame } = createSession('a', 'b');
    errorKinds.set('a', 'refused');
    await captureFrame();
    expect([collectWarnings(getState().reading), getState().error]).toEqual([['untranslated_passage'], undefined]);
    errorKinds.set('b', 'refused');
    await captureFrame();
    expect(getState().error.kind).toBe('refused');
  });

  test('stops sending blocks to a server that keeps failing', async () => {
    const { service, getState, captureFrame } = createSession(...'abcdefghijklmnop');
    service.translate.mockRejectedValue(new ServiceError('timeout'));
    await captureFrame();
    expect(getState().error.kind).toBe('timeout');
    expect(service.translate.mock.calls.length).toBeLessThanOrEqual(5);
  });

  test('reads the image again for a new source but not for a new target', async () => {
    const { service, session, captureFrame, listTranslations } = createSession('a');
    await captureFrame();
    await session.retranslateFrame({ source: 'auto', target: 'fr' });
    expect(listTranslations()).toEqual(['fr:a']);
    await session.retranslateFrame({ source: 'ka', target: 'fr' });
    expect(service.readImage.mock.calls.map((call) => call[3].source)).toEqual([undefined, 'ka']);
  });

  test('aborts the request and drops its reply after a reset', async () => {
    const { service, session, getState, captureFrame, interruptNextRead } = createSession();
    interruptNextRead(() => session.resetSession(), 'stale');
    await captureFrame();
    expect(service.readImage.mock.calls[0][3].signal.aborted).toBe(true);
    expect(getState()).toEqual({ phase: 'idle', view: 'preview' });
  });
});

describe('auto mode', () => {
  test('translates unchanged text once', async () => {
    const { service, getState, captureFrame, listTranslations } = createSession('a');
    await captureFrame('auto');
    await captureFrame('auto');
    expect([getState().view, listTranslations()]).toEqual(['auto', ['en:a']]);
    expect(service.translate).toHaveBeenCalledTimes(1);
  });

  test('does not cover the preview with a frame that the device has moved away from', async () => {
    const { session, getState, captureFrame, listTranslations, interruptNextRead } = createSession();
    interruptNextRead(() => session.reportMovement(), 'a');
    await captureFrame('auto');
    expect([getState().view, listTranslations()]).toEqual(['preview', ['en:a']]);
  });

  test('does not replace a frozen result with a reply in flight', async () => {
    const { session, getState, captureFrame, listTranslations, interruptNextRead } = createSession('a');
    await captureFrame('auto');
    interruptNextRead(() => session.freezeFrame(), 'stale');
    await captureFrame('auto');
    expect([getState().view, getState().phase, listTranslations()]).toEqual(['frozen', 'idle', ['en:a']]);
  });

  test('interrupts a translation only for a new scene, and resumes it when its result is frozen', async () => {
    const { service, session, getState, captureFrame, listTranslations, interruptNextRead } = createSession('a');
    service.translate.mockReturnValueOnce(new Promise(() => {}));
    void captureFrame('auto');
    await expect.poll(() => getState().phase).toBe('translating');
    expect(session.isReadyForCapture()).toBe(false);
    session.reportMovement();
    expect(session.isReadyForCapture()).toBe(true);

    interruptNextRead(() => session.freezeFrame(), 'stale');
    await captureFrame('auto');
    await expect.poll(listTranslations).toEqual(['en:a']);
  });

  test('drops a reply for the previous target', async () => {
    const { session, getState, captureFrame, interruptNextRead } = createSession();
    interruptNextRead(() => session.retranslateFrame({ source: 'auto', target: 'fr' }), 'stale');
    await captureFrame('auto');
    expect(getState().reading).toBeUndefined();
  });
});
