import { getDocumentAsync } from 'expo-document-picker';
import { assertFileSize } from '../../domain/price-import/import-file-error';
import { readBytes, type FileStore } from '../../platform/file-store';

export interface ImportFile {
  /** Distinguishes two picks of one file name. */
  id: number;
  name: string;
  bytes: Uint8Array;
}

/** Returns undefined on cancellation. Every file type can be picked, because providers disagree on the type of a CSV file. */
export async function pickImportFile(fileStore: FileStore): Promise<ImportFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  try {
    const file = await fileStore.openTemporaryFile(asset.uri);
    assertFileSize(file.size);
    return { id: Date.now(), name: asset.name, bytes: await readBytes(file) };
  } finally {
    await fileStore.deleteTemporaryFile(asset.uri);
  }
}
