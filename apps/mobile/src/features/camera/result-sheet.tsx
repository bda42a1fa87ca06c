import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { collectWarnings, joinTranslations, type FrameReading } from '../../domain/frame-reading';
import { countOrderItems } from '../../domain/menu-order';
import { formatNumber } from '../../i18n/formatting';
import { Button, ButtonRow } from '../../ui/button';
import { FixedBar } from '../../ui/fixed-bar';
import { Divider } from '../../ui/card';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from '../../ui/theme';
import { ResultActions } from '../translation/result-actions';
import { ResultWarnings } from '../translation/result-warnings';
import { BlockRow } from './block-row';
import { OrderCard } from './order-card';
import { ResultSheetHeader, type SheetDetent } from './result-sheet-header';
import type { MenuOrderState } from './use-menu-order';

/** The maximum height of the list, as a fraction of the window's. */
const LIST_HEIGHTS: Record<SheetDetent, number> = { minimized: 0, compact: 0.2, expanded: 1 };

export interface ResultSheetOptions {
  saveButton: ReactNode;
  isTranslating?: boolean;
  bottomInset?: number;
  onTouch?: () => void;
  onClose?: () => void;
}

/** Not modal, so the photo above it stays interactive. */
export function ResultSheet({
  reading,
  menu,
  saveButton,
  isTranslating = false,
  bottomInset,
  onTouch,
  onClose,
}: ResultSheetOptions & { reading: FrameReading; menu: MenuOrderState }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [detent, setDetent] = useState<SheetDetent>('compact');
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const maxHeight = LIST_HEIGHTS[detent] * useWindowDimensions().height;
  const { blocks, detected, target } = reading;
  return (
    <View
      role="region"
      aria-label={t('translation.result')}
      onStartShouldSetResponderCapture={() => {
        onTouch?.();
        return false;
      }}
      style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottomInset }]}
    >
      <ResultSheetHeader
        reading={reading}
        isTranslating={isTranslating}
        detent={detent}
        onDetentChange={setDetent}
        onClose={onClose}
      />
      <View style={styles.warnings}>
        <ResultWarnings warnings={collectWarnings(reading)} />
      </View>
      <FlatList
        data={blocks}
        tabIndex={0}
        style={[styles.list, { maxHeight }]}
        ItemSeparatorComponent={Divider}
        renderItem={({ item, index }) => (
          <BlockRow
            block={item}
            blockIndex={index}
            source={detected}
            target={target}
            isOnlyBlock={blocks.length === 1}
            isTranslating={isTranslating}
            quantity={menu.dishIndexes.has(index) ? (menu.order.get(index) ?? 0) : undefined}
            onQuantityChange={menu.addQuantity}
          />
        )}
      />
      <FixedBar style={[styles.footer, { borderColor: colors.border }]}>
        {menu.order.size > 0 ? (
          <ButtonRow>
            <Button
              icon={Utensils}
              label={t('camera.order.show', { quantity: formatNumber(countOrderItems(menu.order)) })}
              onPress={() => setIsOrderOpen(true)}
            />
            {saveButton}
          </ButtonRow>
        ) : (
          <View style={styles.actionRow}>
            <View style={styles.actions}>
              <ResultActions text={joinTranslations(reading)} language={target} />
            </View>
            {saveButton}
          </View>
        )}
      </FixedBar>
      {isOrderOpen && <OrderCard reading={reading} menu={menu} onClose={() => setIsOrderOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  warnings: { paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  list: { flexGrow: 0 },
  footer: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginStart: -SPACING.sm,
  },
  // Offsets the negative margins that fit `ResultActions` into a card.
  actions: { padding: SPACING.md, paddingTop: 0 },
});
