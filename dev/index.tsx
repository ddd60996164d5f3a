import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type * as PreviewModule from './browser/createPreview';

// Lazy, because expo-media-library and the local modules throw on import outside a phone.
const PhoneApp = lazy(() => import('./PhoneApp'));

if (Platform.OS === 'web') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A phone must not evaluate react-dom.
  const { createPreview } = require('./browser/createPreview') as typeof PreviewModule;
  void createPreview().then((preview) => registerRootComponent(() => preview));
} else {
  registerRootComponent(() => (
    <Suspense>
      <PhoneApp />
    </Suspense>
  ));
}
