import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSetting } from '../../database/use-setting';
import { ChipGroup } from '../../ui/chip-group';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { ShortcutRow } from '../../ui/shortcut-row';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../../ui/theme';
import { CameraPermissionGate } from '../capture/camera-permission-gate';
import { BarcodeScanner } from './barcode-scanner';
import { BasketSummary } from './basket-summary';
import { ManualEntrySheet } from './manual-entry-sheet';
import { SCAN_MODE_SETTING, SCAN_MODES } from './scan-mode';
import { ScanResultView } from './scan-result-view';
import { useScanHandler, type ScanResult } from './use-scan-handler';

/** On a lower window, the basket replaces the shortcuts, so that the scanning frame stays usable. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 700;

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [mode, setMode] = useSetting(SCAN_MODE_SETTING);
  const [result, setResult] = useState<ScanResult>();
  const [isTyping, setIsTyping] = useState(false);
  const isBasketMode = mode === 'basket';
  const hasShortcuts = useWindowDimensions().height >= MIN_FULL_PANEL_WINDOW_HEIGHT || !isBasketMode;
  // The basket stops scanning only for a code without a price, which would otherwise be missing from the total unnoticed.
  const handleScan = useScanHandler(isBasketMode, (nextResult) =>
    setResult(isBasketMode && nextResult.item ? undefined : nextResult),
  );
  const closeSheet = (): void => {
    setResult(undefined);
    setIsTyping(false);
  };
  const typeAction = { label: t('barcodes.typeCode'), icon: Keyboard, onPress: () => setIsTyping(true) };
  const modeSelector = (
    <ChipGroup
      label={t('barcodes.mode')}
      options={SCAN_MODES.map((value) => ({ value, label: t(`barcodes.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
  const resultView = result && <ScanResultView result={result} onNavigate={closeSheet} />;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.fill}>
        <CameraPermissionGate
          explanation={t('barcodes.permission')}
          alternativeAction={typeAction}
          renderFallback={(view) => (
            <Screen isTab title={t('tabs.barcodes')} toolbar={modeSelector} isScrollable={false}>
              {view}
            </Screen>
          )}
        >
          <BarcodeScanner
            header={modeSelector}
            typeAction={typeAction}
            isPaused={isTyping || result !== undefined}
            onScan={handleScan}
          />
        </CameraPermissionGate>
      </View>
      <View style={styles.panel}>
        {isBasketMode && <BasketSummary />}
        {hasShortcuts && (
          <ShortcutRow
            actions={[
              { label: t('prices.title'), icon: Tags, onPress: () => router.push('/prices') },
              { label: t('barcodes.generate.title'), icon: QrCode, onPress: () => router.push('/codes/new') },
              { label: t('barcodes.myCodes.title'), icon: LayoutGrid, onPress: () => router.push('/codes') },
            ]}
          />
        )}
      </View>
      {isTyping && (
        <ManualEntrySheet onScan={(scan) => void handleScan(scan)} onClose={closeSheet}>
          {resultView ?? (isBasketMode && <BasketSummary onNavigate={closeSheet} />)}
        </ManualEntrySheet>
      )}
      {!isTyping && resultView && (
        <Sheet title={t('barcodes.result')} onClose={closeSheet}>
          {resultView}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.md, gap: SPACING.sm },
});
