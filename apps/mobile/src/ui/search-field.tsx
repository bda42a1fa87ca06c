import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { PlainTextInput } from './text-field';
import { MAX_LABEL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name, which would not fit as a placeholder at large text sizes. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Search size={20} color={colors.textSecondary} />
      <PlainTextInput
        aria-label={label}
        placeholder={t('common.search')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} color="textSecondary" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md, borderRadius: RADIUS.field },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
