import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findCameraTranslation } from '../../database/camera-repository';
import { useStorageQuery } from '../../database/storage-queries';
import { IconButton } from '../../ui/icon-button';
import { getMirrorStyle } from '../../ui/layout-direction';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { navigateBack } from '../../ui/screen';
import { formatLanguagePair } from '../languages/language-names';
import { SaveButton } from '../translation/save-button';
import { FrameScreen } from './frame-screen';
import { ScrimLabel } from './scrim-label';

export function SavedResultScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStorageQuery(['translations'], ['cameraTranslation', id], (storage) =>
    findCameraTranslation(storage, id),
  );
  if (!query.data) return <RecordFallbackScreen title={t('translation.result')} query={query} />;

  const { reading, imageUri } = query.data;
  return (
    <FrameScreen
      header={
        <>
          <IconButton
            variant="scrim"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={navigateBack}
            style={getMirrorStyle()}
          />
          <View style={styles.title}>
            <ScrimLabel text={formatLanguagePair(reading.detected, reading.target)} />
          </View>
        </>
      }
      photo={imageUri ? { uri: imageUri, width: reading.width, height: reading.height } : undefined}
      reading={reading}
      saveButton={<SaveButton translationId={id} />}
      bottomInset={insets.bottom}
    />
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
