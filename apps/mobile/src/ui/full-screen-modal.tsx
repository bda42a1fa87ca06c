import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from './header-bar';
import { IconButton } from './icon-button';
import { useColors } from './theme';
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
        <HeaderBar
          title={title}
          navigationButton={<IconButton icon={X} label={t('common.close')} color="text" onPress={onClose} />}
          actions={headerActions}
        />
        {children}
      </View>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
