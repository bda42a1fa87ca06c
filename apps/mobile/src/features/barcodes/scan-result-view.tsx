import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { identifyProductCode } from '../../domain/barcodes/product-code';
import { isWebUrl } from '../../domain/barcodes/scan';
import { AppText } from '../../ui/app-text';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { openNewPriceItem } from '../prices/new-item-draft';
import { formatPrice } from '../prices/price-formatting';
import { CodeValue } from './code-value';
import type { ScanResult } from './use-scan-handler';

/** `onNavigate` is called before another screen opens. */
export function ScanResultView({
  result: { scan, item },
  onNavigate,
}: {
  result: ScanResult;
  onNavigate?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const openItem = (): void => {
    onNavigate?.();
    if (item) router.push(`/prices/${item.id}`);
    else openNewPriceItem(identifyProductCode(scan.code, scan.format));
  };
  // Android matches a scheme in lower case only, and compact QR codes use upper case.
  const openLink = (): void =>
    void openURL(scan.code.replace(/^\w+/, (scheme) => scheme.toLowerCase())).catch(() =>
      showToast(t('barcodes.linkFailed')),
    );
  return (
    <>
      <Card aria-live="polite" color={item ? 'accentSurface' : 'surfaceMuted'} style={styles.priceCard}>
        <AppText variant="heading" isCentered>
          {item?.name ?? t('barcodes.noPrice')}
        </AppText>
        {item && (
          <AppText variant="price" isCentered maxFontSizeMultiplier={1.3}>
            {formatPrice(item)}
          </AppText>
        )}
        {item?.note ? (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {item.note}
          </AppText>
        ) : null}
      </Card>
      <CodeValue code={scan.code} format={scan.format} />
      <ButtonRow>
        {isWebUrl(scan.code) && (
          <Button variant="secondary" icon={ExternalLink} label={t('barcodes.openLink')} onPress={openLink} />
        )}
        <Button
          variant={item ? 'secondary' : 'primary'}
          icon={item ? Pencil : Plus}
          label={t(item ? 'prices.editItem' : 'barcodes.addPrice')}
          onPress={openItem}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ priceCard: { paddingVertical: SPACING.xl } });
