import type { ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useStorageQuery } from '../database/storage-queries';

/** Shows the image at `path` in the file store. */
export function StoredImage({ path, ...props }: Omit<ImageProps, 'source'> & { path: string }): ReactNode {
  const { data: uri } = useStorageQuery([], ['fileUri', path], ({ fileStore }) => fileStore.getFileUri(path));
  return <Image resizeMethod="resize" {...props} source={uri ? { uri } : undefined} />;
}
