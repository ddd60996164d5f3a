import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { createPreview } from './browser/createPreview';

// Lazy, because expo-media-library and the local modules throw on import outside a phone.
const PhoneApp = lazy(() => import('./PhoneApp'));

if (Platform.OS === 'web') {
  void createPreview().then((preview) => registerRootComponent(() => preview));
} else {
  registerRootComponent(() => <PhoneApp />);
}
