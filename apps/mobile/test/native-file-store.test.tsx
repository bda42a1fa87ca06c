import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { FILE_STORE_CONTRACT } from '../../../dev/testing/file-store-contract';
import { nativeFileStore } from '../src/platform/native/native-file-store';

// jest-expo runs expo-file-system's JavaScript over that package's in-memory mock of its native module.
test.each(Object.entries(FILE_STORE_CONTRACT))('%s', (_name, runCase) => runCase(nativeFileStore));

test('does not delete the original of a document picked on Android', async () => {
  jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(true);
  const deleteFile = jest.spyOn(File.prototype, 'delete').mockReturnValue();
  await nativeFileStore.deleteTemporaryFile('content://com.android.providers.downloads.documents/document/7');
  expect(deleteFile).not.toHaveBeenCalled();
  await nativeFileStore.deleteTemporaryFile('file:///tmp/Inbox/backup.zip');
  expect(deleteFile).toHaveBeenCalledTimes(1);
  jest.restoreAllMocks();
});
