import { AUTO_DETECT, UNDETERMINED_LANGUAGE } from '@translator-scanner/contracts';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Translation } from '../../database/translation-repository';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { Screen } from '../../ui/screen';
import { getLanguageName } from '../languages/language-names';
import { ResultCard } from './result-card';
import { openTranslateTab } from './translation-draft';
import { useLanguagePair } from './use-language-pair';
import { useStoredTranslation } from './use-stored-translation';

function getSourceLanguage({ sourceLang, detectedLang }: Translation): string {
  return detectedLang ?? (sourceLang === AUTO_DETECT ? UNDETERMINED_LANGUAGE : sourceLang);
}

export function TranslationDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { setSource, setTarget } = useLanguagePair();
  const query = useStoredTranslation(id);
  if (!query.data) return <RecordFallbackScreen title={t('translation.result')} query={query} />;

  const { sourceLang, targetLang, sourceText, resultText, warnings } = query.data;
  const sourceLanguage = getSourceLanguage(query.data);
  const editText = (): void => {
    setSource(sourceLang);
    setTarget(targetLang);
    openTranslateTab(sourceText);
  };
  return (
    <Screen
      title={t('translation.result')}
      footer={<Button variant="secondary" icon={Pencil} label={t('translation.edit')} onPress={editText} />}
    >
      <Card>
        <AppText variant="secondary" color="textSecondary" isBold>
          {getLanguageName(sourceLanguage)}
        </AppText>
        <AppText selectable language={sourceLanguage}>
          {sourceText}
        </AppText>
      </Card>
      <ResultCard
        sourceText={sourceText}
        resultText={resultText}
        target={targetLang}
        warnings={JSON.parse(warnings)}
        translationId={id}
      />
    </Screen>
  );
}
