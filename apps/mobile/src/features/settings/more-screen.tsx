import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { getLanguageName } from '../languages/language-names';
import { LanguagePicker } from '../languages/language-picker';
import { useDefaultTarget } from '../languages/language-settings';
import { useLanguagePair } from '../translation/use-language-pair';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const [defaultTarget, setDefaultTarget] = useDefaultTarget();
  const { setTarget } = useLanguagePair();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeDefaultTarget = (code: string): void => {
    setDefaultTarget(code);
    setTarget(code);
  };
  return (
    <Screen isTab title={t('tabs.more')}>
      <RowGroup title={t('settings.recordsSection')}>
        <ListRow
          hasChevron
          icon={History}
          title={t('history.title')}
          subtitle={t('settings.historyHint')}
          onPress={() => router.push('/history')}
        />
        <ListRow
          hasChevron
          icon={Archive}
          title={t('settings.backup')}
          subtitle={t('settings.backupHint')}
          onPress={() => router.push('/backup')}
        />
      </RowGroup>
      <RowGroup title={t('settings.settingsSection')}>
        <ListRow
          hasChevron
          icon={Globe}
          title={t('settings.defaultTarget')}
          subtitle={getLanguageName(defaultTarget)}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow hasChevron icon={Server} title={t('server.title')} onPress={() => router.push('/server')} />
      </RowGroup>
      <RowGroup title={t('settings.appSection')}>
        <ListRow
          hasChevron
          icon={MessageSquareHeart}
          title={t('settings.feedback.title')}
          onPress={() => router.push('/feedback')}
        />
        <ListRow hasChevron icon={Info} title={t('settings.about.title')} onPress={() => router.push('/about')} />
      </RowGroup>
      {isPickerOpen && (
        <LanguagePicker
          title={t('settings.defaultTarget')}
          capability="supportsTarget"
          value={defaultTarget}
          onChange={changeDefaultTarget}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
