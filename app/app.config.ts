import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const appId = process.env.DAYMARK_APP_ID ?? 'app.daymark';

/** Links to the server's /app/ pages, such as a sign-in e-mail's, open in the app. Both systems want https. */
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const [firebaseForIos, firebaseForAndroid] = [
  './GoogleService-Info.plist',
  './google-services.json',
].map((file) => (existsSync(join(__dirname, file)) ? file : undefined));

/** These fail without Firebase's files. */
const crashlyticsPlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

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
    googleServicesFile: firebaseForIos,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseForAndroid,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/app/', '/shared/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: '#0a60db',
    },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    ...(firebaseForIos || firebaseForAndroid ? crashlyticsPlugins : []),
    'expo-localization',
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/brand/adaptive-monochrome.png', color: '#0a60db' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Daymark uses the camera to photograph your tickets.',
        photosPermission: 'Daymark attaches the photos of tickets that you choose.',
        microphonePermission: false,
      },
    ],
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
