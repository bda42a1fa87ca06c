import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { usePhotoCamera } from '../src/features/capture/use-photo-camera';

test('rejects a pending photo when the camera unmounts', async () => {
  const { result } = await renderHook(usePhotoCamera);
  const { cameraRef } = result.current.previewProps;
  await act(() => cameraRef({ takePictureAsync: () => new Promise(() => undefined) }));
  const outcome = result.current.takePhoto().catch(({ message }) => message);
  await act(() => cameraRef(null));
  expect(await outcome).toBe('The camera unmounted during takePhoto');
});
