import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { Logo } from '@/features/common/Logo';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import { fontAssets } from '@/theme/fontAssets';
import { launchApp } from '@/workflows/launch';

import { DataRecoveryScreen } from './DataRecoveryScreen';

/** The logo's size on the native splash screen, in points. */
const SPLASH_LOGO_SIZE = 109;

void SplashScreen.preventAutoHideAsync();

/** Starts the app, and renders `children` once the fonts and the stored data have loaded. */
export function LaunchGate({ children }: { children: ReactElement }): ReactElement {
  const runtime = useRuntime();
  const launchStatus = useAppState((state) => state.launchStatus);
  // After a font error the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const hasFailed = launchStatus === 'unreadable' || launchStatus === 'newer-version';
  const isSettled = (areFontsLoaded || fontError !== null) && (hasFailed || launchStatus === 'ready');

  useEffect(() => {
    void launchApp(runtime);
  }, [runtime]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Opening Takemix"
        className="flex-1 items-center justify-center bg-background"
      >
        <Logo size={SPLASH_LOGO_SIZE} />
      </View>
    );
  }
  if (hasFailed) {
    return (
      <OverlayHost>
        <DataRecoveryScreen cause={launchStatus} />
      </OverlayHost>
    );
  }
  return children;
}
