import { MAX_TEXT_LENGTH, truncateText } from '@translator-scanner/contracts';
import { router } from 'expo-router';
import { create } from 'zustand';

/** The text in the Translate tab's input. */
export const useTranslationDraft = create(() => ({ text: '', isTruncated: false }));

export function setDraftText(input: string): void {
  // Surrounding whitespace does not count against the limit, and is kept while it fits so that typing works.
  const isWithinLimit = truncateText(input, MAX_TEXT_LENGTH) === input;
  const text = isWithinLimit ? input : truncateText(input.trim(), MAX_TEXT_LENGTH);
  useTranslationDraft.setState({ text, isTruncated: !isWithinLimit && text !== input.trim() });
}

/** Opens the Translate tab with `text` in its input. */
export function openTranslateTab(text: string): void {
  setDraftText(text);
  router.dismissTo('/');
}
