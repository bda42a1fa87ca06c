import type { BarcodeScanningResult } from 'expo-camera';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { identifyProductCode } from '../../domain/barcodes/product-code';
import { DuplicateReadFilter, isInsideFrame, normalizeCameraRead, type Scan } from '../../domain/barcodes/scan';

interface CameraReadOptions {
  frame: LayoutRectangle | undefined;
  isPaused: boolean;
  onScan: (scan: Scan) => Promise<void>;
}

/** Returns an `onBarcodeScanned` handler. It is stable, because the browser camera keeps the first one it receives. */
export function useCameraReads(options: CameraReadOptions): (read: BarcodeScanningResult) => void {
  const latestOptions = useRef(options);
  const isLookupPending = useRef(false);
  const [duplicateFilter] = useState(() => new DuplicateReadFilter());
  useLayoutEffect(() => {
    latestOptions.current = options;
  });
  return useCallback(
    (read) => {
      const { frame, isPaused, onScan } = latestOptions.current;
      const scan = normalizeCameraRead(read);
      if (!scan || !frame || !isInsideFrame(read.cornerPoints, frame)) return;
      // The key makes the EAN-13 and the Digital Link on one package a single read.
      const { codeKey } = identifyProductCode(scan.code, scan.format);
      if (!duplicateFilter.acceptRead(codeKey, performance.now(), isPaused || isLookupPending.current)) return;
      isLookupPending.current = true;
      void onScan(scan).finally(() => (isLookupPending.current = false));
    },
    [duplicateFilter],
  );
}
