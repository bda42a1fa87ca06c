import type { VoiceTurn } from '@translator-scanner/mobile/src/database/voice-repository';
import { recordTurn } from '@translator-scanner/mobile/src/features/voice/record-turn';
import type { TurnContext } from '@translator-scanner/mobile/src/features/voice/turn-context';
import { FAKE_SERVICES } from '../fakes/fake-services';
import { createTestStorage } from './test-storage';

export const TEST_DIRECTION = { side: 'B', sourceLang: 'en', targetLang: 'fr' } as const;
export const TEST_AUDIO = new Uint8Array(16_044).fill(7);

export async function createTestTurnContext(): Promise<TurnContext> {
  return {
    transcriptionService: { ...FAKE_SERVICES.transcriptionService },
    translationService: { ...FAKE_SERVICES.translationService },
    storage: await createTestStorage(),
    activeTurns: new Map(),
    onTransition: () => undefined,
    onRowsChanged: () => undefined,
  };
}

export function recordTestTurn(
  context: TurnContext,
  { durationMs = 500, conversationId }: { durationMs?: number; conversationId?: string } = {},
): Promise<VoiceTurn | undefined> {
  return recordTurn(context, { ...TEST_DIRECTION, conversationId }, async (fileName) => {
    await context.storage.fileStore.writeFile(fileName, TEST_AUDIO);
    return { fileUri: fileName, durationMs };
  });
}
