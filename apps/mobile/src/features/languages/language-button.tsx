import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../ui/app-text';
import { DISABLED_OPACITY, FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getLanguageName } from './language-names';
import { LanguagePicker, type LanguageChoice } from './language-picker';

interface LanguageButtonProps extends LanguageChoice {
  /** White text and no background, for a parent that draws a scrim. */
  isOnScrim?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the selected language and opens the picker. */
export function LanguageButton({ isOnScrim, isDisabled, style, ...choice }: LanguageButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const language = getLanguageName(choice.value);
  const color = isOnScrim ? FIXED_COLORS.white : colors.accent;
  return (
    <>
      <Touchable
        aria-label={t('languages.buttonLabel', { title: choice.title, language })}
        disabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.button,
          !isOnScrim && { backgroundColor: colors.surface },
          isDisabled && { opacity: DISABLED_OPACITY },
          style,
        ]}
      >
        <AppText
          isBold
          isCentered
          adjustsFontSizeToFit
          numberOfLines={/[ （]/.test(language) ? 2 : 1}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { color }]}
        >
          {language}
        </AppText>
        <ChevronDown size={16} color={color} style={styles.chevron} />
      </Touchable>
      {isPickerOpen && <LanguagePicker {...choice} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  chevron: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
