import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageQuery } from '../../database/storage-queries';
import { listRecentTranslations } from '../../database/translation-repository';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { StateView } from '../../ui/state-view';
import { formatLanguagePair } from '../languages/language-names';
import { getRecordRoute } from './record-route';
import { TranslationPreview } from './translation-preview';

const RECENT_TRANSLATION_COUNT = 5;

export const RecentTranslations = memo(function RecentTranslations(): ReactNode {
  const { t } = useTranslation();
  const { data: translations } = useStorageQuery(['translations'], ['recentTranslations'], (storage) =>
    listRecentTranslations(storage, RECENT_TRANSLATION_COUNT),
  );
  if (!translations) return null;
  if (translations.length === 0)
    return <StateView icon={Languages} title={t('translation.introTitle')} message={t('translation.intro')} />;
  return (
    <RowGroup title={t('translation.recent')}>
      {translations.map((record) => (
        <ListRow key={record.id} hasChevron onPress={() => router.push(getRecordRoute(record))}>
          <TranslationPreview
            record={record}
            caption={formatLanguagePair(record.detectedLang ?? record.sourceLang, record.targetLang)}
          />
        </ListRow>
      ))}
    </RowGroup>
  );
});
