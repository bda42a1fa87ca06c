import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../database/use-setting';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ConversationLayout } from './conversation-layout';
import { ConversationOptionsSheet } from './conversation-options-sheet';
import { CorrectionSheet } from './correction-sheet';
import { DeleteTurnDialog } from './delete-turn-dialog';
import type { TurnDialog } from './turn-status';
import { useConversation } from './use-conversation';
import { useTurnActions } from './use-turn-actions';
import { useInterruptedTurnRecovery } from './use-turn-context';
import { useTurnRecorder, type RecordingNotice } from './use-turn-recorder';
import { FACE_TO_FACE_SETTING, MUTED_SETTING } from './voice-settings';

export function VoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useSetting(MUTED_SETTING);
  const [isFaceToFace, setIsFaceToFace] = useSetting(FACE_TO_FACE_SETTING);
  const [notice, setNotice] = useState<RecordingNotice>();
  const [dialog, setDialog] = useState<TurnDialog | { kind: 'options' }>();
  const conversation = useConversation();
  const actions = useTurnActions(setNotice);
  const recorder = useTurnRecorder({ conversation, submitTurn: actions.submitTurn, onNotice: setNotice });
  const controls = useMemo(() => ({ ...actions, openDialog: setDialog }), [actions]);
  useInterruptedTurnRecovery();

  const isRecording = recorder.recording !== undefined;
  const closeDialog = (): void => setDialog(undefined);
  return (
    <Screen
      title={t('voice.title')}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon={isMuted ? VolumeOff : Volume2}
            label={t(isMuted ? 'voice.unmute' : 'voice.mute')}
            color={isMuted ? 'textSecondary' : 'accent'}
            onPress={() => setIsMuted(!isMuted)}
          />
          <IconButton
            icon={isFaceToFace ? MessagesSquare : UsersRound}
            label={t(isFaceToFace ? 'voice.sideBySide' : 'voice.faceToFace')}
            isDisabled={isRecording}
            onPress={() => setIsFaceToFace(!isFaceToFace)}
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('voice.options')}
            isDisabled={isRecording}
            onPress={() => setDialog({ kind: 'options' })}
          />
        </>
      }
    >
      <ConversationLayout
        conversation={conversation}
        recorder={recorder}
        controls={controls}
        notice={notice}
        isFaceToFace={isFaceToFace}
      />
      {dialog?.kind === 'options' && <ConversationOptionsSheet conversation={conversation} onClose={closeDialog} />}
      {dialog?.kind === 'delete' && <DeleteTurnDialog turn={dialog.turn} onClose={closeDialog} />}
      {dialog?.kind === 'correct' && (
        <CorrectionSheet
          turn={dialog.turn}
          onSubmit={(transcript) => void actions.submitTurn(dialog.turn, { event: { type: 'corrected', transcript } })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
