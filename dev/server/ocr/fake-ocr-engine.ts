import { LANGUAGES, type TextLine } from '@translator-scanner/contracts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';

const LINE: TextLine = {
  text: 'Good morning',
  confidence: 1,
  cornerPoints: [
    [100, 100],
    [500, 100],
    [500, 160],
    [100, 160],
  ],
};

/** Reports one fixed line for every image. */
export function createFakeOcrEngine(overrides: Partial<OcrEngine> = {}): OcrEngine {
  return {
    languages: new Set(LANGUAGES.map(({ code }) => code)),
    readImage: async () => ({
      width: 1280,
      height: 720,
      textBlocks: [{ text: LINE.text, textColor: '#000000', backgroundColor: '#ffffff', lines: [LINE] }],
    }),
    close: () => Promise.resolve(),
    ...overrides,
  };
}
