import { isRightToLeft } from '@translator-scanner/contracts';
import { i18n } from '@translator-scanner/mobile/src/i18n';
import { createElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

export const LOCALE_ATTRIBUTES = { lang: i18n.language, dir: isRightToLeft(i18n.language) ? 'rtl' : 'ltr' };

/** react-native-web resolves `start` and `end` styles from the nearest view that has a `dir` prop. */
export function LocaleRoot({ children }: PropsWithChildren): ReactNode {
  return createElement(View, { ...LOCALE_ATTRIBUTES, style: { flex: 1 } }, children);
}
