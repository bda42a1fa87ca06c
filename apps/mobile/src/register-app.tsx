import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { AppRoot } from './navigation/app-root';
import type { AppDependencies } from './platform/app-dependencies';
import { observeDeviceState } from './platform/network-state';
import { routeContext } from './route-context';

export function registerApp(
  dependencies: AppDependencies,
  RootWrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  observeDeviceState();
  registerRootComponent(() => (
    <RootWrapper>
      <AppRoot dependencies={dependencies}>
        <ExpoRoot context={routeContext} />
      </AppRoot>
    </RootWrapper>
  ));
}
