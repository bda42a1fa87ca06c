import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../i18n/formatting';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { MAX_CONTROL_FONT_SCALE, SPACING } from './theme';

interface StepperProps {
  /** Names the quantity in the accessible names of the two buttons. */
  label: string;
  value: number;
  min: number;
  max?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max = Infinity, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('prices.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText isBold isCentered aria-live="polite" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.value}>
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('prices.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: SPACING.xl, fontVariant: ['tabular-nums'] },
});
