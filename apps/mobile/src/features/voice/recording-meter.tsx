import { MAX_CLIP_DURATION_MS } from '@translator-scanner/contracts';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../ui/theme';
import type { Recording } from './use-turn-recorder';

const COUNTDOWN_INTERVAL_MS = 250;
const WARNING_SECONDS = 10;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;

function useRemainingSeconds(startTime: number): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000)),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startTime]);
  return Math.max(0, MAX_CLIP_DURATION_MS / 1000 - elapsedSeconds);
}

/** Shows the input level and the remaining time, and keeps the screen on. */
export function RecordingMeter({
  levelStore,
  startTime,
}: Required<Pick<Recording, 'levelStore' | 'startTime'>>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { levels } = useStore(levelStore);
  const remainingSeconds = useRemainingSeconds(startTime);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={[styles.meter, { backgroundColor: colors.surface }]}>
      <View
        accessible
        role="meter"
        aria-label={t('voice.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(Math.max(...levels) * 100)}
        style={styles.bars}
      >
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor: colors.danger, height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <AppText
        role="timer"
        variant="secondary"
        isBold
        color={remainingSeconds <= WARNING_SECONDS ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.countdown}
      >
        {t('voice.secondsLeft', { seconds: formatNumber(remainingSeconds) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: RADIUS.pill },
  countdown: { fontVariant: ['tabular-nums'] },
});
