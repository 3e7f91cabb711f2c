import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.socialcareshift.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const ORANGE = '#f97316';

// Only a development build can have such an address: see native/releaseGuard.js.
const hasPlainGateway = process.env.EXPO_PUBLIC_GATEWAY_URL?.startsWith('http://') ?? false;

const config: ExpoConfig = {
  name: 'Social Care Shift',
  slug: 'social-care-shift',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The app holds portrait itself. Were it declared here, Signature could not turn.
  orientation: 'default',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: hasPlainGateway,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ORANGE,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    // An app that is built with the iOS 27 SDK does not start without it.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    // Its backup rules also keep the records out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#fef7ed',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
  ],
};

export default config;
