import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStorageMutation } from '../../database/storage-queries';
import { useSetting } from '../../database/use-setting';
import { listVoiceTurns, type VoiceTurn } from '../../database/voice-repository';
import { i18n } from '../../i18n';
import { SectionTitle } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useShareText } from '../../ui/text-actions';
import { SPACING } from '../../ui/theme';
import { getLanguageName } from '../languages/language-names';
import type { Conversation } from './use-conversation';
import { TALK_MODE_SETTING, TALK_MODES } from './voice-settings';

function formatLine(language: string, text: string): string {
  return text && i18n.t('voice.sharedLine', { language: getLanguageName(language), text });
}

function formatTurn({ sourceLang, targetLang, transcript, translation }: VoiceTurn): string {
  return `${formatLine(sourceLang, transcript)}\n${formatLine(targetLang, translation)}`.trim();
}

export function ConversationOptionsSheet({
  conversation,
  onClose,
}: {
  conversation: Conversation;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const [talkMode, setTalkMode] = useSetting(TALK_MODE_SETTING);
  const { id = '', turns } = conversation;
  // The sheet stays open, because iOS dismisses a share sheet together with the modal that presents it.
  const shareMutation = useStorageMutation([], async (storage) =>
    shareText((await listVoiceTurns(storage, id)).map(formatTurn).filter(Boolean).reverse().join('\n\n')),
  );
  return (
    <Sheet title={t('voice.options')} onClose={onClose}>
      {turns.length > 0 && (
        <View style={styles.rows}>
          <ListRow
            icon={Share2}
            title={t('voice.share')}
            isDisabled={!turns.some(({ transcript }) => transcript)}
            onPress={shareMutation.mutate}
          />
          <ListRow
            icon={MessageSquarePlus}
            title={t('voice.newConversation')}
            subtitle={t('voice.newConversationHint')}
            onPress={() => {
              conversation.openConversation(undefined);
              onClose();
            }}
          />
        </View>
      )}
      <View style={styles.section}>
        <SectionTitle>{t('voice.talkMode')}</SectionTitle>
        <ChipGroup
          label={t('voice.talkMode')}
          options={TALK_MODES.map((value) => ({ value, label: t(`voice.captions.${value}`) }))}
          value={talkMode}
          onChange={setTalkMode}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg }, section: { gap: SPACING.xs } });
