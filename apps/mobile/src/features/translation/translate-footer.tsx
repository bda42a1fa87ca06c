import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../platform/network-state';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ProgressBar } from '../../ui/progress-bar';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

interface TranslateFooterProps {
  isDisabled: boolean;
  isTranslating: boolean;
  completedFraction?: number;
  onTranslate: () => void;
  onStop: () => void;
}

export function TranslateFooter({
  isDisabled,
  isTranslating,
  completedFraction = 1,
  onTranslate,
  onStop,
}: TranslateFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sideButtonStyle = [styles.sideButton, { backgroundColor: useColors().accentSurface }];
  return (
    <>
      {isTranslating && completedFraction < 1 && (
        <ProgressBar fraction={completedFraction} label={t('translation.translating')} />
      )}
      <View style={styles.row}>
        <Button
          label={t(!isOnline ? 'errors.offline' : isTranslating ? 'translation.translating' : 'translation.translate')}
          icon={isOnline ? undefined : WifiOff}
          isDisabled={isDisabled || !isOnline}
          isLoading={isTranslating}
          onPress={onTranslate}
          style={styles.mainButton}
        />
        {isTranslating ? (
          <IconButton icon={CircleStop} label={t('translation.stop')} onPress={onStop} style={sideButtonStyle} />
        ) : (
          <IconButton
            icon={Mic}
            label={t('translation.voice')}
            onPress={() => router.push('/voice')}
            style={sideButtonStyle}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1 },
  sideButton: { width: 64, height: 52, borderRadius: RADIUS.field },
});
