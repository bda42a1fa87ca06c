import { isRightToLeft } from '@translator-scanner/contracts';
import { i18n } from '@translator-scanner/mobile/src/i18n';
import { createElement, type ReactNode } from 'react';
import { AppRegistry, View } from 'react-native';

const LOCALE_ATTRIBUTES = { lang: i18n.language, dir: isRightToLeft(i18n.language) ? 'rtl' : 'ltr' };

/** react-native-web resolves `start` and `end` styles from the nearest view that has a `dir` prop. */
function LocaleRoot({ children }: { children?: ReactNode }): ReactNode {
  return createElement(View, { ...LOCALE_ATTRIBUTES, style: { flex: 1 } }, children);
}

/** Sets the page's language and layout direction, as a phone's operating system does for the app. */
export function registerLocaleRoot(): void {
  Object.assign(document.documentElement, LOCALE_ATTRIBUTES);
  AppRegistry.setWrapperComponentProvider(() => LocaleRoot);
}
