import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from './theme';

/** A button without a look of its own that dims while pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} />
  );
}
