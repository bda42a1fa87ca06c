import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { addToBasket } from '../../database/basket-repository';
import { findPriceItemByCode, type PriceItem } from '../../database/price-item-repository';
import { insertScanEvent } from '../../database/scan-event-repository';
import { useStorage, useStorageMutation } from '../../database/storage-queries';
import { identifyProductCode } from '../../domain/barcodes/product-code';
import type { Scan } from '../../domain/barcodes/scan';
import { getErrorMessage } from '../../i18n/error-message';
import { showToast } from '../../ui/toast';

export interface ScanResult {
  scan: Scan;
  item: PriceItem | null;
}

/** Returns a function that looks up a scan and logs it. `onResult` is called before the writes, which wait for the disk. */
export function useScanHandler(
  isBasketMode: boolean,
  onResult: (result: ScanResult) => void,
): (scan: Scan) => Promise<void> {
  const appStorage = useStorage();
  const { mutate: recordScan } = useStorageMutation(
    ['scanEvents', 'basketLines'],
    async (storage, { scan, item }: ScanResult) => {
      if (item && isBasketMode) await addToBasket(storage, item.id);
      await insertScanEvent(storage, scan, item?.id ?? null);
    },
  );
  return async (scan) => {
    try {
      const item = await findPriceItemByCode(appStorage, identifyProductCode(scan.code, scan.format));
      onResult({ scan, item });
      recordScan({ scan, item });
      notificationAsync(item ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning).catch(
        () => undefined,
      );
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  };
}
