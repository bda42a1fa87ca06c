import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { copyText, useShareText } from '../../ui/text-actions';
import { SPACING } from '../../ui/theme';
import { FullScreenText } from './full-screen-text';
import { SpeakButton } from './speak-button';

/** Speak, full screen, Copy and Share for a translated text, followed by `children`. */
export function ResultActions({
  text,
  language,
  children,
}: {
  text: string;
  language: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <View style={styles.row}>
      <SpeakButton text={text} language={language} />
      <IconButton icon={Maximize2} label={t('translation.fullScreen')} onPress={() => setIsFullScreen(true)} />
      <View style={styles.spacer} />
      <IconButton icon={Copy} label={t('common.copy')} onPress={() => copyText(text)} />
      <IconButton icon={Share2} label={t('common.share')} onPress={() => shareText(text)} />
      {children}
      {isFullScreen && <FullScreenText text={text} language={language} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginBottom: -SPACING.md },
  spacer: { flex: 1 },
});
