import type { ExpoConfig } from 'expo/config';

const appId = process.env.DAYMARK_APP_ID ?? 'app.daymark';

const config: ExpoConfig = {
  name: 'Daymark',
  slug: 'daymark',
  description: 'A trip planner whose days can really be done',
  version: '0.1.0',
  scheme: 'daymark',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: '#0a60db',
    },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 200,
        backgroundColor: '#efeff4',
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
