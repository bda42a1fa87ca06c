import { isRightToLeft } from '@translator-scanner/contracts';
import { I18nManager, type ViewStyle } from 'react-native';
import { i18n } from '../i18n';

/** Android also mirrors the layout for a right-to-left device language that has no catalog. */
export const IS_LAYOUT_RTL = I18nManager.isRTL || isRightToLeft(i18n.language);

/** Flips a directional icon in a right-to-left layout. */
export function getMirrorStyle(): ViewStyle | undefined {
  return IS_LAYOUT_RTL ? { transform: [{ scaleX: -1 }] } : undefined;
}
