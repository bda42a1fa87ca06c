import { CameraView, type CameraViewProps } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { FIXED_COLORS, SPACING } from '../../ui/theme';

/** Fills its parent. The camera is mounted only while the screen is focused, because only one preview can run. */
export function CameraPreview({ cameraRef, ...props }: CameraViewProps & { cameraRef?: Ref<CameraView> }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // On Android a closing camera view unbinds every camera, so the next one mounts in a later commit.
  const isCameraMounted = useDeferredValue(isFocused, false) && isFocused;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.container}>
      {isFocused && <StatusBar style="light" />}
      {isCameraMounted && !hasFailed && (
        <CameraView
          ref={cameraRef}
          facing="back"
          style={StyleSheet.absoluteFill}
          onMountError={() => setHasFailed(true)}
          {...props}
        />
      )}
      {hasFailed && (
        <View style={styles.failure}>
          <Banner
            tone="danger"
            message={t('capture.cameraFailed')}
            actions={[{ label: t('common.retry'), onPress: () => setHasFailed(false) }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: FIXED_COLORS.black },
  failure: { padding: SPACING.xl },
});
