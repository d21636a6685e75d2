import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const {
  DAYMARK_APP_ID: appId = 'app.daymark',
  DAYMARK_BUILD_NUMBER: buildNumber = '1',
  DAYMARK_ICON_DIRECTORY: iconDirectory = './assets/brand',
  DAYMARK_CAMERA_TEXT: cameraPermission = 'Daymark uses the camera to photograph your tickets.',
  DAYMARK_PHOTOS_TEXT: photosPermission = 'Daymark attaches the photos of tickets that you choose.',
} = process.env;

if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`DAYMARK_BUILD_NUMBER must be a positive integer, not "${buildNumber}".`);
}

/** Links to the server's /app/ pages, such as a sign-in e-mail's, open in the app. Both systems want https. */
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const [firebaseForIos, firebaseForAndroid] = [
  './GoogleService-Info.plist',
  './google-services.json',
].map((file) => (existsSync(join(__dirname, file)) ? file : undefined));
const hasFirebase = Boolean(firebaseForIos ?? firebaseForAndroid);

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
  icon: `${iconDirectory}/icon.png`,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: firebaseForIos,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseForAndroid,
    // expo-brightness adds this for the system's brightness. The app sets only its own window's.
    blockedPermissions: ['android.permission.WRITE_SETTINGS'],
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
      foregroundImage: `${iconDirectory}/adaptive-foreground.png`,
      monochromeImage: `${iconDirectory}/adaptive-monochrome.png`,
      backgroundColor: '#0a60db',
    },
  },
  web: { output: 'single', favicon: `${iconDirectory}/favicon.png` },
  extra: { hasFirebase },
  plugins: [
    ...(hasFirebase ? crashlyticsPlugins : []),
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: `${iconDirectory}/adaptive-monochrome.png`, color: '#0a60db' }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission,
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: `${iconDirectory}/splash.png`,
        imageWidth: 200,
        backgroundColor: '#efeff4',
        dark: { image: `${iconDirectory}/splash-dark.png`, backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
