import { assertFileSize } from '../../domain/price-import/import-file-error';
import { runAndDeleteTemporaryFile, type FileStore } from '../../platform/file-store';
import { runAndClose } from '../../platform/run-and-close';
import { pickDocument } from '../capture/pick-document';

export interface ImportFile {
  /** Distinguishes two picks of one file name. */
  id: number;
  name: string;
  bytes: Uint8Array;
}

/** Returns undefined on cancellation. */
export async function pickImportFile(fileStore: FileStore): Promise<ImportFile | undefined> {
  const asset = await pickDocument();
  if (!asset) return undefined;
  return runAndDeleteTemporaryFile(fileStore, asset.uri, () =>
    runAndClose(fileStore.openTemporaryReader(asset.uri), async (reader) => {
      assertFileSize(reader.size);
      return { id: Date.now(), name: asset.name, bytes: await reader.readRange(0, reader.size) };
    }),
  );
}
