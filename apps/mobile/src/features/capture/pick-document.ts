import { getDocumentAsync } from 'expo-document-picker';

/** Returns a temporary URI, or undefined on cancellation. Any file can be picked, because providers disagree on MIME types. */
export async function pickDocument(): Promise<{ uri: string; name: string } | undefined> {
  // Android would make the copy on its main thread, and iOS returns a copy in any case.
  return (await getDocumentAsync({ copyToCacheDirectory: false, base64: false })).assets?.[0];
}
