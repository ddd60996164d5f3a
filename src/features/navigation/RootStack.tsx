import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteContainer } from './RouteContainer';

const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal', animation: 'none' };
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** A route without a line here is an ordinary pushed screen. */
export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={(props) => <RouteContainer {...props} />}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="new-project" options={SHEET_OPTIONS} />
      <Stack.Screen name="project/[projectId]/export-settings" options={SHEET_OPTIONS} />
      <Stack.Screen name="project/[projectId]/trim" options={{ gestureEnabled: false }} dangerouslySingular />
      <Stack.Screen name="project/[projectId]/player" options={FULL_SCREEN_OPTIONS} dangerouslySingular />
      <Stack.Screen
        name="project/[projectId]/export-player"
        options={FULL_SCREEN_OPTIONS}
        dangerouslySingular
      />
      <Stack.Screen name="paywall" options={FULL_SCREEN_OPTIONS} />
    </Stack>
  );
}
