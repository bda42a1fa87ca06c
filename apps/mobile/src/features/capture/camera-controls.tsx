import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { DISABLED_OPACITY, FIXED_COLORS, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ShutterButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ShutterButton({ label, onPress, isBusy, isDisabled }: ShutterButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && { opacity: DISABLED_OPACITY }]}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator aria-hidden color={FIXED_COLORS.black} />}</View>
    </Touchable>
  );
}

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="scrim"
      icon={Flashlight}
      label={t(isOn ? 'capture.torchOff' : 'capture.torchOn')}
      isActive={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.scrim,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
