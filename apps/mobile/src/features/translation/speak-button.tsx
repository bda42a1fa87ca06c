import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { speakText, stopSpeaking, useSpeechOutput } from './speech-output';

export function SpeakButton({ text, language }: { text: string; language: string }): ReactNode {
  const { t } = useTranslation();
  const isSpeaking = useSpeechOutput((state) => state.utterance?.text === text);
  // Speech must not outlast the only button that stops it.
  useEffect(
    () => () => {
      const { utterance } = useSpeechOutput.getState();
      if (utterance?.text === text && !utterance.isAutomatic) void stopSpeaking();
    },
    [text],
  );
  return isSpeaking ? (
    <IconButton icon={CircleStop} label={t('translation.stopSpeaking')} onPress={() => void stopSpeaking()} />
  ) : (
    <IconButton icon={Volume2} label={t('translation.speak')} onPress={() => void speakText(text, language)} />
  );
}
