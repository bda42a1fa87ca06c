import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ChunkedTranslation, type TranslationInput, type TranslationProgress } from '../../api/chunked-translation';
import { useDependencies } from '../../platform/app-dependencies';

export interface ChunkedTranslationState {
  input: TranslationInput | undefined;
  progress: TranslationProgress | undefined;
  status: 'idle' | 'pending' | 'error' | 'success';
  /** A `cancelled` ServiceError after `stopTranslation`. */
  error: Error | null;
  startTranslation: (input: TranslationInput) => void;
  /** Continues after an error or a stop. */
  resumeTranslation: () => void;
  stopTranslation: () => void;
  resetTranslation: () => void;
}

export function useChunkedTranslation(
  onComplete?: (result: TranslationProgress, input: TranslationInput) => void,
): ChunkedTranslationState {
  const { translationService } = useDependencies();
  const [progress, setProgress] = useState<TranslationProgress>();
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, reset, variables, status, error } = useMutation({
    mutationFn: ({ translation, signal }: { translation: ChunkedTranslation; signal: AbortSignal }) =>
      translation.translateRemainingText(signal, (update) => {
        if (!signal.aborted) setProgress(update);
      }),
    onSuccess: (result, { translation }) => onComplete?.(result, translation.input),
    meta: { hasInlineError: true },
  });
  const stopTranslation = (): void => abortControllerRef.current?.abort();
  const runTranslation = (translation: ChunkedTranslation): void => {
    stopTranslation();
    abortControllerRef.current = new AbortController();
    mutate({ translation, signal: abortControllerRef.current.signal });
  };

  return {
    input: variables?.translation.input,
    progress,
    status,
    error,
    stopTranslation,
    startTranslation(input) {
      setProgress(undefined);
      runTranslation(new ChunkedTranslation(translationService, input));
    },
    resumeTranslation() {
      if (variables) runTranslation(variables.translation);
    },
    resetTranslation() {
      stopTranslation();
      setProgress(undefined);
      reset();
    },
  };
}
