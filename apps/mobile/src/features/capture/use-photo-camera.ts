import type { CameraView } from 'expo-camera';
import { useCallback, useMemo, useRef, useState } from 'react';

export interface PhotoCamera {
  /** Spread these on a `CameraPreview`. */
  previewProps: { cameraRef: (camera: CameraView | null) => void; onCameraReady: () => void };
  isReady: boolean;
  /** Returns a temporary URI for `prepareImage`. iOS rejects a call while another is pending. */
  takePhoto: (options?: { isSilent?: boolean }) => Promise<string>;
}

export function usePhotoCamera(): PhotoCamera {
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const rejectPhotoRef = useRef<(error: Error) => void>(undefined);
  const previewProps = useMemo<PhotoCamera['previewProps']>(
    () => ({
      cameraRef(instance) {
        setCamera(instance);
        if (instance) return;
        setHasStarted(false);
        // Android never settles a photo whose view unmounts while it is being saved.
        rejectPhotoRef.current?.(new Error('The camera unmounted during takePhoto'));
      },
      onCameraReady: () => setHasStarted(true),
    }),
    [],
  );
  const takePhoto = useCallback<PhotoCamera['takePhoto']>(
    async ({ isSilent } = {}) => {
      if (!camera) throw new Error('takePhoto requires a mounted camera');
      // `skipProcessing` saves Android a full-size decode and encode, and leaves the orientation in EXIF.
      const photo = camera.takePictureAsync({
        imageType: 'jpg',
        quality: 0.95,
        skipProcessing: true,
        shutterSound: !isSilent,
      });
      return new Promise((resolve, reject) => {
        rejectPhotoRef.current = reject;
        photo.then(({ uri }) => resolve(uri)).catch(reject);
      });
    },
    [camera],
  );
  return { previewProps, isReady: hasStarted && camera !== null, takePhoto };
}
