import { getBoxHeight, getBoxWidth } from '@translator-scanner/contracts';
import { expect, test } from 'vitest';
import { computeCharacterErrorRate } from '../../../bench/ocr/ocr-metrics.ts';
import type { OcrTestClient } from './ocr-test-client.ts';
import { renderTextImage, stackLines } from './render-text-image.ts';

const AUTOMATIC_SIGNS = {
  French: 'Crème brûlée à la fraise',
  Polish: 'Wyjście główne zamknięte',
  Turkish: 'Çıkış kapısı sağda',
  Vietnamese: 'Phở bò và bánh cuốn Hà Nội',
  'upper-case Vietnamese': 'LỐI THOÁT HIỂM',
  Russian: 'Выход в город закрыт',
  'upper-case Russian': 'АПТЕКА',
  'Russian with one distinctive letter': 'БАНК',
  'Russian that looks like Latin': 'РЕСТОРАН',
  'Latin that looks like Russian': 'TAKE ME HOME',
  Ukrainian: 'Вхід до їдальні зачинено',
  Greek: 'Η έξοδος είναι κλειστή',
  'upper-case Greek': 'ΦΑΡΜΑΚΕΙΟ',
  'Arabic with digits': 'الغرفة رقم 25 في الطابق الثاني',
  Hebrew: 'ברוכים הבאים לירושלים',
  Hindi: 'रेलवे स्टेशन यहाँ है',
  Bengali: 'আমাদের দোকান খোলা আছে',
  Tamil: 'பேருந்து நிலையம்',
  Thai: 'ห้องน้ำอยู่ทางขวา',
  'simplified Chinese': '洗手间在这里',
  'traditional Chinese': '歡迎光臨本餐廳',
  Japanese: 'お手洗いはこちら',
  Korean: '지하철 타는 곳',
  'Hindi and English on one line': 'रेलवे स्टेशन Railway Station',
};

const SIGNS_BY_SOURCE = {
  am: 'እንኳን ደህና መጡ',
  bo: 'བོད་ཀྱི་སྐད་ཡིག',
  gu: 'આપનું સ્વાગત છે',
  hy: 'Բարի գալուստ',
  ka: 'მუზეუმი ღიაა',
  kn: 'ಬಸ್ಸು ನಿಲ್ದಾಣ',
  lo: 'ຮ້ານອາຫານລາວ',
  ml: 'കേരളം സ്വാഗതം',
  my: 'မြန်မာစာ',
  or: 'ଓଡିଶା ସରକାର',
  pa: 'ਪੰਜਾਬ ਸਰਕਾਰ',
  si: 'සාදරයෙන් පිළිගනිමු',
  te: 'తెలుగు భాష',
};

/** Defines the tests that need the PP-OCR detector and recognizer. */
export function defineScriptTests({ readSign, readImage, readBlockTexts }: OcrTestClient): void {
  test.each(Object.entries(AUTOMATIC_SIGNS))('reads %s without a source', async (_name, text) => {
    expect(await readSign(text)).toBe(text);
  });

  test.each(Object.entries(SIGNS_BY_SOURCE))('reads the source %s', async (source, text) => {
    expect(computeCharacterErrorRate(text, await readSign(text, source))).toBeLessThan(30);
  });

  test.each([AUTOMATIC_SIGNS.Russian, AUTOMATIC_SIGNS.Vietnamese])('reads "%s" upside down', async (text) => {
    const sign = await renderTextImage([{ text, x: 40, y: 90 }], { height: 160 });
    expect(await readBlockTexts(sign.rotate(180))).toEqual([text]);
  });

  test('reads every column of vertical Japanese from right to left, and reports upright boxes', async () => {
    const columns = ['本日は午後五時に', '閉店いたしますの', 'でご了承ください'];
    const items = columns.flatMap((column, index) => stackLines([...column], { x: 200 - index * 56, y: 60 }, 34));
    const { text, textBlocks } = await readImage(await renderTextImage(items, { width: 320, height: 352 }));
    expect(text).toBe(columns.join(''));
    const boxes = textBlocks[0]!.lines.map(({ cornerPoints }) => cornerPoints);
    expect(boxes.map((box) => getBoxHeight(box) > getBoxWidth(box))).toEqual([true, true, true]);
  });

  test('does not take a rotated Japanese line for vertical writing', async () => {
    const sign = await renderTextImage([{ text: '本日は午後五時に閉店', x: 40, y: 90 }], { width: 416, height: 160 });
    const { text, cornerPoints } = (await readImage(sign.rotate(90))).textBlocks[0]!.lines[0]!;
    expect(text).toBe('本日は午後五時に閉店');
    expect(getBoxWidth(cornerPoints)).toBeGreaterThan(getBoxHeight(cornerPoints));
  });

  test('keeps each price on its row in a right-to-left menu', async () => {
    const menu = await renderTextImage(
      [
        ...stackLines(['מרק עגבניות', 'סלט ירקות גדול'], { x: 600, y: 70, anchor: 'end' }, 60),
        ...stackLines(['28', '42'], { x: 40, y: 70 }, 60),
      ],
      { height: 192 },
    );
    expect(await readBlockTexts(menu)).toEqual(['מרק עגבניות 28', 'סלט ירקות גדול 42']);
  });

  test('drops dot leaders, and keeps a description apart from its dish', async () => {
    const menu = await renderTextImage(
      [
        ...stackLines(
          ['Vitello tonnato ................ € 12,00', 'Risotto ai funghi . . . . . . . . 14,50'],
          { x: 30, y: 70, fontSize: 36 },
          110,
        ),
        { text: 'con capperi di Pantelleria', x: 30, y: 110, fontSize: 26 },
      ],
      { height: 224 },
    );
    const { textBlocks } = await readImage(menu);
    expect(textBlocks.map(({ lines }) => lines.map(({ text }) => text.replace('€ ', '€')))).toEqual([
      ['Vitello tonnato', '€12,00'],
      ['con capperi di Pantelleria'],
      ['Risotto ai funghi', '14,50'],
    ]);
  });

  test('finds small print beside a large heading in a full-size frame', async () => {
    const items = [
      { text: 'Tickets', x: 200, y: 400, fontSize: 200 },
      { text: 'No refunds after departure', x: 1100, y: 1000, fontSize: 16 },
    ];
    expect(await readBlockTexts(await renderTextImage(items, { width: 1600, height: 1200 }))).toEqual(
      items.map(({ text }) => text),
    );
  });
}
