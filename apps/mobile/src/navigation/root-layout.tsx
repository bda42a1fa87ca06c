import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { ReadingQueue } from '../features/documents/reading-queue';
import { useInterruptedTurnRecovery } from '../features/voice/use-turn-context';
import { useColors } from '../ui/theme';

// On iOS 26 a swipe from anywhere closes a screen by default, which would interrupt hold-to-talk and photo panning.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactNode {
  const { accent, background, surface, text, border } = useColors();
  useInterruptedTurnRecovery();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, primary: accent, card: surface, background, text, border },
    }),
    [accent, background, surface, text, border],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ReadingQueue />
    </ThemeProvider>
  );
}
