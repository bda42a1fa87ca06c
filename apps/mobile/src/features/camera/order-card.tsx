import { isRightToLeft } from '@translator-scanner/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FrameReading } from '../../domain/frame-reading';
import { removePrice, splitMenuRow } from '../../domain/overlay/menu-row';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { FullScreenModal } from '../../ui/full-screen-modal';
import { IconButton } from '../../ui/icon-button';
import { IS_LAYOUT_RTL } from '../../ui/layout-direction';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../ui/theme';
import { SpeakButton } from '../translation/speak-button';
import type { MenuOrderState } from './use-menu-order';

interface OrderCardProps {
  reading: FrameReading;
  menu: MenuOrderState;
  onClose: () => void;
}

/** Shows the order to a waiter in the menu's own wording. Quantities keep Western digits, whatever the device's locale. */
export function OrderCard({ reading: { blocks, detected, target }, menu, onClose }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const [isFlipped, setIsFlipped] = useState(false);
  const items = blocks.flatMap((block, blockIndex) => {
    const quantity = menu.order.get(blockIndex);
    const { label, price } = splitMenuRow(block);
    return quantity ? [{ blockIndex, quantity, label, translation: removePrice(block.translation ?? '', price) }] : [];
  });
  const flexDirection = isRightToLeft(detected) === IS_LAYOUT_RTL ? 'row' : 'row-reverse';
  const clearOrder = (): void => {
    menu.clearOrder();
    onClose();
  };
  return (
    <FullScreenModal
      title={t('camera.order.title')}
      onClose={onClose}
      headerActions={
        <>
          <IconButton icon={RotateCw} label={t('translation.flip')} onPress={() => setIsFlipped(!isFlipped)} />
          <SpeakButton
            text={items.map(({ quantity, label }) => `${quantity} ${label}`).join(',\n')}
            language={detected}
          />
        </>
      }
    >
      <ScrollView tabIndex={0} style={isFlipped && styles.flipped} contentContainerStyle={styles.content}>
        {items.map(({ blockIndex, quantity, label, translation }) => (
          <View key={blockIndex} style={[styles.item, { flexDirection }]}>
            <AppText
              variant="title"
              color="accent"
              language={detected}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.large}
            >
              {`${quantity} ×`}
            </AppText>
            <View style={styles.dish}>
              <AppText
                variant="title"
                language={detected}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.large}
              >
                {label}
              </AppText>
              <AppText color="textSecondary" language={target}>
                {translation}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <Button variant="plain" label={t('camera.order.clear')} onPress={clearOrder} style={styles.clearButton} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  flipped: { transform: [{ rotate: '180deg' }] },
  item: { gap: SPACING.md },
  dish: { flex: 1, gap: SPACING.xs },
  large: { fontSize: 32, lineHeight: 42 },
  clearButton: { margin: SPACING.md },
});
