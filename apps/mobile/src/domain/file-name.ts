import { truncateText } from '@translator-scanner/contracts';

/** 60 code points are at most 240 bytes, within the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name that Android, iOS and Windows accept. Letters of every script are kept. */
export function createFileName(title: string, extension: string): string {
  const sanitizedTitle = title.normalize('NFC').replace(/[\\/:*?"<>|%#\p{Cc}\u202A-\u202E\u2066-\u2069\s]+/gu, ' ');
  const baseName = truncateText(sanitizedTitle.trim(), MAX_BASE_NAME_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1_');
  return `${baseName || 'export'}.${extension}`;
}
