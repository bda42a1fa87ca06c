import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteExportedFiles, nativeShareService } from '../src/platform/native/native-share-service';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file under a URI that java.net.URI accepts, and deletes it on the next start', async () => {
  const content = Uint8Array.of(1, 2, 3);
  await nativeShareService.shareFile({ fileName: 'Übersicht [draft].pdf', mimeType: 'application/pdf', content });
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/exports\/%C3%9Cbersicht%20%5Bdraft%5D\.pdf$/);
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);

  await deleteExportedFiles();
  expect(new File(uri).exists).toBe(false);
});
