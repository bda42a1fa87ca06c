import { useRef } from 'react';
import { useDependencies } from '../../platform/app-dependencies';
import { runAndDeleteTemporaryFile } from '../../platform/file-store';
import { pickImages } from '../capture/pick-images';
import { prepareImage, type PreparedImage } from '../capture/prepare-image';
import type { PhotoCamera } from '../capture/use-photo-camera';
import type { CaptureTrigger } from './camera-session';

const FRAME_OPTIONS = { maxLongEdge: 1600, quality: 0.7 };

/** Returns a function that takes or picks a frame. Its result is undefined when the picker is cancelled. */
export function useFrameSource({
  takePhoto,
}: PhotoCamera): (trigger: CaptureTrigger) => Promise<PreparedImage | undefined> {
  const { fileStore } = useDependencies();
  const pendingPhotoRef = useRef<Promise<PreparedImage>>(undefined);
  const prepareFrame = (uri: string): Promise<PreparedImage> =>
    runAndDeleteTemporaryFile(fileStore, uri, () => prepareImage(fileStore, uri, FRAME_OPTIONS));
  return async (trigger) => {
    if (trigger === 'gallery') {
      const [uri] = await pickImages(1);
      return uri ? prepareFrame(uri) : undefined;
    }
    // A shutter press during an automatic capture shares its photo, because the camera takes one at a time.
    pendingPhotoRef.current ??= takePhoto({ isSilent: trigger === 'auto' })
      .then(prepareFrame)
      .finally(() => (pendingPhotoRef.current = undefined));
    return pendingPhotoRef.current;
  };
}
