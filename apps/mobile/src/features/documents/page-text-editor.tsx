import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import type { Page } from '../../database/page-repository';
import { saveEditedText } from '../../database/page-text-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { getTextDirectionStyle } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { DiscardGuard } from '../../ui/discard-guard';
import { PlainTextInput } from '../../ui/text-field';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

/** Stores every change as it is typed, so there is nothing to save on leaving unless a write has failed. */
export function PageTextEditor({ page }: { page: Page }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string>();
  const [contentHeight, setContentHeight] = useState(0);
  const save = useStorageMutation(DOCUMENT_TABLES, saveEditedText, { hasInlineError: true });
  const text = draft ?? page.text;
  const saveText = (editedText: string): void => {
    setDraft(editedText);
    save.mutate({ id: page.id, text: editedText });
  };
  return (
    <>
      {save.isError && (
        <>
          <Banner
            tone="danger"
            message={t('documents.saveFailed')}
            actions={[{ label: t('common.save'), onPress: () => saveText(text) }]}
          />
          <DiscardGuard hasUnsavedChanges />
        </>
      )}
      <PlainTextInput
        multiline
        scrollEnabled={false}
        aria-label={t('documents.pageText', { number: page.index + 1 })}
        placeholder={t(page.ocrStatus === 'done' ? 'documents.blankPage' : 'documents.typeText')}
        value={text}
        onChangeText={saveText}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={[
          getTextDirectionStyle(page.detectedLang),
          { padding: 0, minHeight: Math.max(MIN_TOUCH_SIZE, contentHeight) },
        ]}
      />
    </>
  );
}
