import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds; debug builds need it for Metro.
 * Billing does not need it, because the Play Store app makes the requests.
 */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withAndroidFile(config, { path: 'app/src/release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

export default withoutReleaseInternet;
