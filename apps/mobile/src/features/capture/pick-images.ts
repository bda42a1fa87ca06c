import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system photo picker, which needs no permission. Returns temporary URIs, or none on cancellation. */
export async function pickImages(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
