import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { ImportFileError } from './import-file-error';

// prettier-ignore
export const TEXT_ENCODINGS = [
  'utf-8', 'windows-1252', 'windows-1250', 'windows-1251', 'windows-1253', 'windows-1254', 'windows-1255',
  'windows-1256', 'windows-1257', 'windows-1258', 'windows-874', 'gb18030', 'big5', 'shift_jis', 'euc-kr', 'macintosh',
  'utf-16le',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  let text: string;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportFileError('invalidEncoding', { cause });
  }
  // Windows code pages decode their unassigned bytes as C1 controls. NUL is UTF-16 read as another encoding.
  if (text.includes('\0') || (encoding.startsWith('windows') && /[\u0080-\u009F]/.test(text))) {
    throw new ImportFileError('invalidEncoding');
  }
  return text;
}

/** Returns a few non-ASCII words of the file as `encoding` reads them, by which a user recognizes the right encoding. */
export function decodeSampleWords(bytes: Uint8Array, encoding: TextEncoding): string {
  const words = legacyHookDecode(bytes.subarray(0, 32_768), encoding).split(/[\s,;"|]+/);
  return [...new Set(words.filter((word) => /[^ -~]/.test(word)))].slice(0, 6).join(' ').slice(0, 60);
}
