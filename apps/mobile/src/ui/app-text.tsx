import { findLanguage, isRightToLeft } from '@translator-scanner/contracts';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { IS_LAYOUT_RTL } from './layout-direction';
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
  if (!language || !findLanguage(language)) return { textAlign: 'start' };
  const isRtl = isRightToLeft(language);
  return { textAlign: isRtl === IS_LAYOUT_RTL ? 'start' : 'end', writingDirection: isRtl ? 'rtl' : 'ltr' };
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
