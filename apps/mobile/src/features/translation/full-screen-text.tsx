import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../ui/app-text';
import { FullScreenModal } from '../../ui/full-screen-modal';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { getLanguageName } from '../languages/language-names';
import { SpeakButton } from './speak-button';

const MIN_FONT_SIZE = 30;
const MAX_FONT_SIZE = 88;
/** Average advance of a bold letter, in font sizes. */
const LETTER_WIDTH = 0.62;

/** Returns the largest size at which `text` fills about half the screen and its longest word stays on one line. */
function computeFontSize(text: string, width: number, height: number): number {
  const longestWordLength = Math.max(
    1,
    ...(text.match(/[^\s\u0E00-\u0FFF\u3000-\u9FFF]+/g) ?? []).map((word) => word.length),
  );
  const fittingSize = Math.min(
    Math.sqrt((width * height) / (2 * text.length)),
    width / (longestWordLength * LETTER_WIDTH),
  );
  return Math.round(Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingSize)));
}

export function FullScreenText({
  text,
  language,
  onClose,
}: {
  text: string;
  language: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isFlipped, setIsFlipped] = useState(false);
  const fontSize = computeFontSize(text, width - 2 * SPACING.xl, height);
  return (
    <FullScreenModal
      title={getLanguageName(language)}
      onClose={onClose}
      headerActions={
        <>
          <IconButton icon={RotateCw} label={t('translation.flip')} onPress={() => setIsFlipped(!isFlipped)} />
          <SpeakButton text={text} language={language} />
        </>
      }
    >
      <ScrollView tabIndex={0} style={isFlipped && styles.flipped} contentContainerStyle={styles.content}>
        <AppText isBold language={language} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
          {text}
        </AppText>
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  flipped: { transform: [{ rotate: '180deg' }] },
});
