import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from '../share-service';

export const nativeShareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareStoredFile: async (path, mimeType) => shareAsync(new File(Paths.document, path).uri, { mimeType }),
};
