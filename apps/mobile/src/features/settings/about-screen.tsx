import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { RADIUS, SPACING } from '../../ui/theme';

const MODEL_CREDITS = [
  ['Hy-MT3 1.8B', 'Tencent', 'Apache-2.0'],
  ['PP-OCRv6, PP-OCRv5', 'PaddlePaddle', 'Apache-2.0'],
  ['Tesseract', 'Tesseract OCR', 'Apache-2.0'],
  ['Parakeet Ultra', 'NVIDIA, Moondream', 'CC BY 4.0'],
  ['Qwen3-ASR 0.6B', 'Alibaba Qwen', 'Apache-2.0'],
  ['Whisper large-v3-turbo', 'OpenAI', 'MIT'],
  ['Silero VAD', 'Silero', 'MIT'],
  ['fastText lid.176', 'Meta', 'CC BY-SA 3.0'],
  ['ELD', 'Nito T.M.', 'Apache-2.0'],
  ['CLD3', 'Google', 'Apache-2.0'],
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <Image source={require('../../../assets/icon.png')} aria-hidden style={styles.icon} />
        <AppText variant="heading" isCentered>
          {t('settings.about.appName')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <RowGroup title={t('settings.about.privacySection')}>
        {(['text', 'device', 'providers'] as const).map((topic) => (
          <ListRow
            key={topic}
            title={t(`settings.about.privacy.${topic}.title`)}
            subtitle={t(`settings.about.privacy.${topic}.body`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.about.modelsSection')}>
        {MODEL_CREDITS.map(([model, publisher, license]) => (
          <ListRow key={model} title={model} subtitle={`${publisher} · ${license}`} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  icon: { width: 72, height: 72, borderRadius: RADIUS.card, marginBottom: SPACING.sm },
});
