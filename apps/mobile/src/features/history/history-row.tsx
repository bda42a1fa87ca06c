import { truncateText } from '@translator-scanner/contracts';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../database/history-repository';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { formatLanguagePair } from '../languages/language-names';
import { getRecordRoute } from '../translation/record-route';
import { TranslationPreview } from '../translation/translation-preview';

const KIND_ICONS = { text: Languages, camera: Camera, voice: Mic, conversation: MessagesSquare, scan: ScanBarcode };
const MAX_LABEL_LENGTH = 40;

export const HistoryRow = memo(function HistoryRow({
  entry,
  onDelete,
}: {
  entry: HistoryEntry;
  onDelete: (entry: HistoryEntry) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { sourceLang, targetLang } = entry;
  const sourceText = entry.sourceText || t('history.untranscribed');
  return (
    <ListRow
      icon={KIND_ICONS[entry.kind]}
      onPress={() => router.push(getRecordRoute(entry))}
      accessory={
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('history.deleteEntry', { text: truncateText(sourceText, MAX_LABEL_LENGTH) })}
          onPress={() => onDelete(entry)}
        />
      }
    >
      <TranslationPreview
        record={{ ...entry, sourceText }}
        caption={sourceLang && targetLang ? formatLanguagePair(sourceLang, targetLang) : t('history.scan')}
      />
    </ListRow>
  );
});
