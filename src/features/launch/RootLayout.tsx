import { DarkTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/Toast';
import { ExportEndNotifier } from '@/features/exporting/ExportEndNotifier';
import { RootStack } from '@/features/navigation/RootStack';
import { colors } from '@/theme/colors';

import { LaunchGate } from './LaunchGate';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <ToastProvider>
            <StatusBar style="light" />
            <ExportEndNotifier />
            <LaunchGate>
              <RootStack />
            </LaunchGate>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
