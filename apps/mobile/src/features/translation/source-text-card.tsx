import { countCodePoints, MAX_TEXT_LENGTH } from '@translator-scanner/contracts';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { PlainTextInput } from '../../ui/text-field';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { getLanguageName } from '../languages/language-names';
import { setDraftText, useTranslationDraft } from './translation-draft';

const MAX_LARGE_TEXT_LENGTH = 60;

export function SourceTextCard({
  detectedLanguage,
  onClear,
}: {
  detectedLanguage?: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { text, isTruncated } = useTranslationDraft();
  const limit = formatNumber(MAX_TEXT_LENGTH);
  const pasteText = (): void => {
    getStringAsync().then(
      (clipboardText) => (clipboardText ? setDraftText(clipboardText) : showToast(t('translation.clipboardEmpty'))),
      () => showToast(t('errors.clipboardFailed')),
    );
  };
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.inputRow}>
          <PlainTextInput
            multiline
            aria-label={t('translation.inputLabel')}
            placeholder={t('translation.placeholder')}
            value={text}
            onChangeText={setDraftText}
            style={[styles.input, text.length > MAX_LARGE_TEXT_LENGTH ? styles.longInput : TYPOGRAPHY.translation]}
          />
          {text !== '' && (
            <IconButton
              icon={X}
              label={t('translation.clear')}
              color="textSecondary"
              onPress={onClear}
              style={styles.clearButton}
            />
          )}
        </View>
        <View style={styles.footer}>
          {text === '' ? (
            <Button variant="plain" icon={ClipboardPaste} label={t('translation.paste')} onPress={pasteText} />
          ) : (
            <AppText variant="caption" color="textSecondary" style={styles.caption}>
              {detectedLanguage && t('translation.detected', { language: getLanguageName(detectedLanguage) })}
            </AppText>
          )}
          <AppText variant="caption" color={isTruncated ? 'warning' : 'textSecondary'} style={styles.caption}>
            {t('common.characterCount', { length: formatNumber(countCodePoints(text)), limit })}
          </AppText>
        </View>
      </Card>
      {isTruncated && <Banner tone="warning" message={t('translation.truncated', { limit })} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  inputRow: { flexDirection: 'row' },
  input: { flex: 1, minHeight: 112, maxHeight: 232, padding: SPACING.lg, paddingBottom: 0 },
  longInput: { minHeight: 160, paddingEnd: 0 },
  clearButton: { margin: SPACING.xs },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  caption: { marginHorizontal: SPACING.md, fontVariant: ['tabular-nums'] },
});
