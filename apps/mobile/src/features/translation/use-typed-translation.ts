import { findLanguage } from '@translator-scanner/contracts';
import { useStorageMutation } from '../../database/storage-queries';
import { recordTypedTranslation } from '../../database/translation-repository';
import { useChunkedTranslation, type ChunkedTranslationState } from './use-chunked-translation';

/** Runs a translation and records it when it completes. `translationId` is the id of that record. */
export function useTypedTranslation(): ChunkedTranslationState & { translationId?: string } {
  const recordMutation = useStorageMutation(['translations'], recordTypedTranslation);
  const translation = useChunkedTranslation((result, input) =>
    recordMutation.mutate({
      sourceLang: input.source,
      detectedLang: findLanguage(result.detected)?.code,
      targetLang: input.target,
      sourceText: input.text,
      resultText: result.translation,
      warnings: JSON.stringify(result.warnings),
    }),
  );
  return { ...translation, translationId: translation.status === 'success' ? recordMutation.data?.id : undefined };
}
