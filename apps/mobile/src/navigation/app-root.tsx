import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DependenciesContext, type AppDependencies } from '../platform/app-dependencies';
import { useColors } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { createQueryClient } from './query-client';
import { StorageProvider } from './storage-provider';

export function AppRoot({ dependencies, children }: { dependencies: AppDependencies; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={queryClient}>
            <StorageProvider>{children}</StorageProvider>
          </QueryClientProvider>
        </DependenciesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
