import { CrashScreen } from '../navigation/error-screens';

export { RootLayout as default } from '../navigation/root-layout';
export const ErrorBoundary = CrashScreen;
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
