import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** `isDenied` is true from a refused request until the user grants the permission, for example in Settings. */
export function useMicrophonePermission(): { isDenied: boolean; requestPermission: () => Promise<boolean> } {
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getRecordingPermissionsAsync().then(({ granted }) => setIsDenied(!granted));
    });
    return () => subscription.remove();
  }, [isDenied]);
  return {
    isDenied,
    async requestPermission() {
      const isGranted =
        (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
      setIsDenied(!isGranted);
      return isGranted;
    },
  };
}
