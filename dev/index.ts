import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import zxingReaderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { BrowserBarcodeDetector } from './browser/browser-barcode-detector';

Object.assign(globalThis, { BarcodeDetector: BrowserBarcodeDetector });
// Without `locateFile`, the barcode reader loads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingReaderUrl } });

// Skia reads the CanvasKit global when it is first imported, so the app is imported afterwards.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle, and the chunk fails to load
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => require('./browser/start-app'));
