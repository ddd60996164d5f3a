import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.takemix.mobile';
const BACKGROUND_COLOR = '#0A0C11';

const config: ExpoConfig = {
  name: 'Takemix',
  slug: 'takemix',
  scheme: 'takemix',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: BACKGROUND_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
