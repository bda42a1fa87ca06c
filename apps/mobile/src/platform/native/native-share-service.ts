import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from '../share-service';
import { deleteIfPresent, writeBytes } from './native-file-store';

const EXPORT_DIRECTORY = 'exports';

/** Call this at startup: the receiving app may read an export after the share sheet has closed. */
export async function deleteExportedFiles(): Promise<void> {
  deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY));
}

export const nativeShareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content }) {
    // `File` leaves the square brackets of a path segment unescaped, and Android rejects such a URI.
    const file = new File(`${Paths.join(Paths.cache, EXPORT_DIRECTORY)}/${encodeURIComponent(fileName)}`);
    await writeBytes(file, content);
    await shareAsync(file.uri, { mimeType });
  },
  shareStoredFile: async (path, mimeType) => shareAsync(new File(Paths.document, path).uri, { mimeType }),
};
