import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameLanguages } from '../../domain/frame-reading';
import { getMirrorStyle } from '../../ui/layout-direction';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { LanguageButton } from '../languages/language-button';

interface LanguagePillProps {
  languages: FrameLanguages;
  onChange: (languages: FrameLanguages) => void;
}

export function LanguagePill({ languages, onChange }: LanguagePillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <LanguageButton
        isOnScrim
        title={t('languages.source')}
        capability="supportsOcr"
        value={languages.source}
        onChange={(source) => onChange({ ...languages, source })}
      />
      <View style={getMirrorStyle()}>
        <ArrowRight size={18} color={FIXED_COLORS.white} />
      </View>
      <LanguageButton
        isOnScrim
        title={t('languages.target')}
        capability="supportsTarget"
        value={languages.target}
        onChange={(target) => onChange({ ...languages, target })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
