import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isServiceError } from '../../api/service-error';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { getLanguageName } from '../languages/language-names';
import { useRecentLanguages } from '../languages/language-settings';
import { useLanguageSupport } from '../languages/use-language-support';
import { EngineStatusBanner } from '../server/engine-status-banner';
import { useServerHealth } from '../server/server-queries';
import { ServiceErrorBanner } from '../server/service-error-banner';
import { LanguagePairBar } from './language-pair-bar';
import { RecentTranslations } from './recent-translations';
import { ResultCard } from './result-card';
import { SourceTextCard } from './source-text-card';
import { TranslateFooter } from './translate-footer';
import { setDraftText, useTranslationDraft } from './translation-draft';
import { useLanguagePair } from './use-language-pair';
import { useTypedTranslation } from './use-typed-translation';

/** Returns the reason that this pair cannot be translated, if there is one. */
function useLanguagePairHint(source: string, target: string): string | undefined {
  const { t } = useTranslation();
  const isSourceSupported = useLanguageSupport('supportsSource');
  const isTargetSupported = useLanguageSupport('supportsTarget');
  const { data: health } = useServerHealth();
  if (health?.engines.translation.state === 'failed') return t('errors.engineUnavailable');
  if (source === target) return t('languages.sameLanguage');
  if (!isSourceSupported(source)) return t('translation.unsupportedSource', { language: getLanguageName(source) });
  if (!isTargetSupported(target)) return t('translation.unsupportedTarget', { language: getLanguageName(target) });
  return undefined;
}

export function TranslateScreen(): ReactNode {
  const { t } = useTranslation();
  const text = useTranslationDraft((draft) => draft.text.trim());
  const { source, target } = useLanguagePair();
  const [preferredLanguages] = useRecentLanguages();
  const hint = useLanguagePairHint(source, target);
  const translation = useTypedTranslation();
  const { input, progress, status, error } = translation;

  const isCurrent = input?.text === text && input.source === source && input.target === target;
  const isTranslating = isCurrent && status === 'pending';
  const detectedLanguage = findLanguage(progress?.detected ?? '')?.code;

  const submitText = (): void => {
    Keyboard.dismiss();
    if (isCurrent && error) translation.resumeTranslation();
    else translation.startTranslation({ text, source, target, preferredLanguages });
  };
  const replaceText = (nextText: string): void => {
    setDraftText(nextText);
    translation.resetTranslation();
  };

  return (
    <Screen
      isTab
      title={t('tabs.translate')}
      headerActions={<IconButton icon={History} label={t('history.title')} onPress={() => router.push('/history')} />}
      toolbar={
        <LanguagePairBar
          lastDetectedLanguage={detectedLanguage}
          onSwap={() => replaceText(isCurrent && status === 'success' && progress ? progress.translation : text)}
        />
      }
      footer={
        <TranslateFooter
          isDisabled={text === '' || hint !== undefined}
          isTranslating={isTranslating}
          completedFraction={progress?.completedFraction}
          onTranslate={submitText}
          onStop={translation.stopTranslation}
        />
      }
    >
      {hint ? <Banner tone="warning" message={hint} /> : null}
      <SourceTextCard
        detectedLanguage={isCurrent && source === AUTO_DETECT ? detectedLanguage : undefined}
        onClear={() => replaceText('')}
      />
      {isCurrent &&
        error &&
        (isServiceError(error, 'cancelled') ? (
          <Banner
            message={t('translation.stopped')}
            actions={[{ label: t('translation.resume'), onPress: translation.resumeTranslation }]}
          />
        ) : (
          <ServiceErrorBanner error={error} onRetry={translation.resumeTranslation} />
        ))}
      {isCurrent && progress && (
        <ResultCard
          sourceText={text}
          resultText={progress.translation}
          target={target}
          warnings={progress.warnings}
          translationId={translation.translationId}
        />
      )}
      <EngineStatusBanner engineName="translation" isRequestPending={isTranslating} />
      <RecentTranslations />
    </Screen>
  );
}
