import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { insertParagraphTranslation, listParagraphTranslations } from '../../database/document-content-repository';
import { invalidateTables, useStorage, useStorageQuery } from '../../database/storage-queries';
import type { PageWithParagraphs } from '../../domain/pages/page-content';
import { useDependencies } from '../../platform/app-dependencies';
import { attachTranslations, translateDocument, type DocumentTranslation } from './translate-document';

const TABLES = ['paragraphTranslations'] as const;

interface DocumentTranslationState extends DocumentTranslation {
  isTranslating: boolean;
  error: Error | null;
  /** Continues with the first paragraph that has no stored translation. */
  startTranslation: () => void;
  cancelTranslation: () => void;
}

export function useDocumentTranslation(
  documentId: string,
  sourcePages: PageWithParagraphs[],
  target: string,
): DocumentTranslationState {
  const { translationService } = useDependencies();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const listRows = (): ReturnType<typeof listParagraphTranslations> =>
    listParagraphTranslations(storage, documentId, target);
  const { data: rows } = useStorageQuery([...TABLES, 'pages'], ['paragraphTranslations', documentId, target], listRows);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (abortController: AbortController) =>
      translateDocument(translationService, {
        pages: attachTranslations(sourcePages, await listRows()).pages,
        target,
        signal: abortController.signal,
        async saveTranslation(row) {
          await insertParagraphTranslation(storage, row);
          await invalidateTables(queryClient, TABLES);
        },
      }),
    onError: (_error, abortController) => abortController.abort(),
    meta: { hasInlineError: true },
  });
  return {
    ...useMemo(() => attachTranslations(sourcePages, rows ?? []), [sourcePages, rows]),
    isTranslating: isPending,
    error,
    startTranslation: () => mutate((abortControllerRef.current = new AbortController())),
    cancelTranslation() {
      abortControllerRef.current?.abort();
      reset();
    },
  };
}
