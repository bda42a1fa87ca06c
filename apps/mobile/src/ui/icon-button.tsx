import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. A toggle names the action that a press performs. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `scrim` is for controls over a camera preview or a photo. */
  variant?: 'plain' | 'scrim';
  isActive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'accent',
  variant = 'plain',
  isActive,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const isOnScrim = variant === 'scrim';
  const foreground = isOnScrim ? FIXED_COLORS[isActive ? 'black' : 'white'] : colors[color];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isOnScrim && { backgroundColor: FIXED_COLORS[isActive ? 'white' : 'scrim'] },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      <Icon size={22} color={foreground} fill={isActive && !isOnScrim ? foreground : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
