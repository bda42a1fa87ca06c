import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPageContents } from '../../database/document-content-repository';
import { DOCUMENT_TABLES, findDocument, type ScannedDocument } from '../../database/document-repository';
import { useStorageQuery } from '../../database/storage-queries';
import { useSetting } from '../../database/use-setting';
import {
  getTranslatedText,
  joinPageTexts,
  splitIntoParagraphs,
  type PageWithParagraphs,
} from '../../domain/pages/page-content';
import { useIsOnline } from '../../platform/network-state';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ProgressBar } from '../../ui/progress-bar';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { copyText } from '../../ui/text-actions';
import { LanguageButton } from '../languages/language-button';
import { getLanguageName } from '../languages/language-names';
import { listedLanguageSchema, useDefaultTarget } from '../languages/language-settings';
import { EngineStatusBanner } from '../server/engine-status-banner';
import { ServiceErrorBanner } from '../server/service-error-banner';
import { ResultWarnings } from '../translation/result-warnings';
import { createTranslationFile } from './document-files';
import { ExportButtons } from './export-buttons';
import { TranslatedPageCard } from './translated-page-card';
import { useDocumentTranslation } from './use-document-translation';
import { useFileExport } from './use-file-export';

interface TranslationSource {
  document: ScannedDocument;
  sourcePages: PageWithParagraphs[];
}

function DocumentTranslationView({ document, sourcePages }: TranslationSource): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [defaultTarget] = useDefaultTarget();
  const [target, setTarget] = useSetting({
    key: 'documentTarget',
    schema: listedLanguageSchema,
    defaultValue: defaultTarget,
  });
  const { pages, warnings, completedFraction, isTranslating, error, startTranslation, cancelTranslation } =
    useDocumentTranslation(document.id, sourcePages, target);
  const language = getLanguageName(target);
  const fileExport = useFileExport({
    title: t('documentExport.translatedTitle', { title: document.title, language }),
    getPages: () => pages,
    createFile: (format, source, pdfPrinter) => createTranslationFile(format, source, pdfPrinter, target),
  });

  const isComplete = completedFraction === 1;
  const isSameLanguage = pages.every((page) => page.paragraphs.length === 0 || page.detectedLang === target);
  const progressLabel = t('documentExport.translationProgress', { percent: Math.floor(100 * completedFraction) });
  const startLabel = t(completedFraction > 0 ? 'documentExport.continueTranslating' : 'documents.translate');
  const changeTarget = (code: string): void => {
    cancelTranslation();
    setTarget(code);
  };
  const translationFooter = isTranslating ? (
    <>
      <AppText variant="secondary" color="textSecondary">
        {progressLabel}
      </AppText>
      <ProgressBar fraction={completedFraction} label={progressLabel} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelTranslation} />
    </>
  ) : (
    <Button label={isOnline ? startLabel : t('errors.offline')} isDisabled={!isOnline} onPress={startTranslation} />
  );
  return (
    <Screen
      title={t('documentExport.translationTitle')}
      headerActions={
        isComplete && (
          <IconButton
            icon={Copy}
            label={t('documents.copyAll')}
            onPress={() => copyText(joinPageTexts(pages.map(getTranslatedText)))}
          />
        )
      }
      toolbar={
        <LanguageButton
          title={t('documentExport.translateTo')}
          capability="supportsTarget"
          value={target}
          onChange={changeTarget}
        />
      }
      footer={
        <>
          {error && <ServiceErrorBanner error={error} onRetry={startTranslation} />}
          {isComplete ? <ExportButtons fileExport={fileExport} hasText /> : translationFooter}
        </>
      }
    >
      <EngineStatusBanner engineName="translation" isRequestPending={isTranslating} />
      {document.status !== 'ready' && <Banner tone="warning" message={t('documentExport.unreadPages')} />}
      {isSameLanguage && <Banner message={t('documentExport.sameLanguage')} />}
      <ResultWarnings warnings={warnings} />
      {completedFraction === 0 && (
        <StateView icon={Languages} title={document.title} message={t('documentExport.translationHint')} />
      )}
      {pages.map((page, index) => (
        <TranslatedPageCard key={page.id} pageNumber={index + 1} text={getTranslatedText(page)} language={target} />
      ))}
    </Screen>
  );
}

export function DocumentTranslationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStorageQuery(DOCUMENT_TABLES, ['translationSource', id], async (storage) => {
    const [document, pages] = await Promise.all([findDocument(storage, id), listPageContents(storage, id)]);
    return (
      document && { document, sourcePages: pages.map((page) => ({ ...page, paragraphs: splitIntoParagraphs(page) })) }
    );
  });
  if (!query.data) return <RecordFallbackScreen title={t('documentExport.translationTitle')} query={query} />;
  return <DocumentTranslationView {...query.data} />;
}
