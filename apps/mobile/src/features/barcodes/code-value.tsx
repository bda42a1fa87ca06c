import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORMAT_NAMES } from '../../domain/barcodes/barcode-format';
import type { Scan } from '../../domain/barcodes/scan';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { copyText } from '../../ui/text-actions';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../ui/theme';

/** The format and text of a code, with a Copy button. */
export function CodeValue({ code, format }: Scan): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary" isBold>
          {FORMAT_NAMES[format]}
        </AppText>
        <AppText selectable maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {code}
        </AppText>
      </View>
      <IconButton icon={Copy} label={t('common.copy')} onPress={() => copyText(code)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingStart: SPACING.xs },
  text: { flex: 1, justifyContent: 'center' },
});
