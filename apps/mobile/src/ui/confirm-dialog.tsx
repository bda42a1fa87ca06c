import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Button, ButtonRow } from './button';
import { Card } from './card';
import { FIXED_COLORS, RADIUS, SPACING } from './theme';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** Confirms a destructive action. It is open while it is mounted. Over a sheet, render it inside that sheet, as iOS requires. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isDismissing, setIsDismissing] = useState(false);
  const confirmAction = (): void => {
    onClose();
    onConfirm();
  };
  // iOS leaves a sheet on screen when it unmounts together with its dialog, so the dialog is dismissed first.
  const handleConfirmPress = Platform.OS === 'ios' ? () => setIsDismissing(true) : confirmAction;
  return (
    <Modal
      visible={!isDismissing}
      onDismiss={isDismissing ? confirmAction : undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container} alwaysBounceVertical={false}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <Button variant="danger" label={confirmLabel} onPress={handleConfirmPress} />
          </ButtonRow>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { width: '100%', maxWidth: 380, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  message: { marginBottom: SPACING.md },
});
