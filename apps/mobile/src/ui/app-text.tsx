import { findLanguage, isRightToLeft } from '@translator-scanner/contracts';
import type { ReactNode } from 'react';
import { I18nManager, Text, type TextProps, type TextStyle } from 'react-native';
import { i18n } from '../i18n';
import { TYPOGRAPHY, useColors, type ColorName } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** The language of user content, which sets its direction. Defaults to the interface language. */
  language?: string | null;
}

export function getTextDirectionStyle(language?: string | null): TextStyle {
  const contentLanguage = language ? findLanguage(language)?.code : undefined;
  const isRtl = isRightToLeft(contentLanguage ?? i18n.language);
  // In a right-to-left layout, React Native swaps "left" and "right".
  const textAlign = isRtl === Boolean(I18nManager.isRTL) ? 'left' : 'right';
  return contentLanguage ? { textAlign, writingDirection: isRtl ? 'rtl' : 'ltr' } : { textAlign };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  language,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        getTextDirectionStyle(language),
        isBold && { fontWeight: '600' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
