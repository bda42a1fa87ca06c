import { isRightToLeft } from '@translator-scanner/contracts';
import type { ViewStyle } from 'react-native';
import { i18n } from '../i18n';

/** Flips a directional icon in a right-to-left interface. */
export function getMirrorStyle(): ViewStyle | undefined {
  return isRightToLeft(i18n.language) ? { transform: [{ scaleX: -1 }] } : undefined;
}
