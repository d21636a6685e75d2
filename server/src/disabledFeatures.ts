import type { Settings } from './settings';

const ENABLING_SETTINGS: Record<string, keyof Settings> = {
  'E-mail sign-in': 'SMTP_URL',
  'Sign in with Apple': 'APPLE_CLIENT_ID',
  'Sign in with Google': 'GOOGLE_CLIENT_ID',
  'App Store purchases': 'APP_STORE_ROOT_FILE',
  'Google Play purchases': 'PLAY_ACCOUNT_FILE',
  'Hotel search': 'HOTEL_SUPPLIER_URL',
  'Hotel checkout': 'HYPERSWITCH_URL',
  'Links that open on other devices': 'PUBLIC_URL',
  'Prometheus metrics': 'METRICS_TOKEN',
};

/** Returns a start-up notice with one line for each feature whose setting is missing, or '' if there is none. */
export function describeDisabledFeatures(settings: Settings): string {
  const lines = Object.entries(ENABLING_SETTINGS)
    .filter(([, settingName]) => !settings[settingName])
    .map(([feature, settingName]) => `  ${feature}: set ${settingName}\n`);
  return lines.length > 0
    ? `These features await settings (see docs/deployment.md):\n${lines.join('')}`
    : '';
}
