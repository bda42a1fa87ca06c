import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { MAX_CONTROL_FONT_SCALE, SPACING, useColors } from './theme';
import { ToastHost } from './toast';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** Covers the whole app while it is mounted. */
export function FullScreenModal({ title, onClose, headerActions, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View
        style={[styles.fill, { backgroundColor: colors.surface, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} color="text" onPress={onClose} />
          <AppText
            role="heading"
            isBold
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
        {children}
      </View>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
