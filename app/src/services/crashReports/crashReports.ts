import type * as Firebase from '@react-native-firebase/crashlytics';

import { hasFirebase } from './hasFirebase';
import type { CrashReports } from './types';

export const crashReports: CrashReports = {
  identify: (userId = '') =>
    void callCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), userId)),
  record: (error) =>
    void callCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error)),
};

async function callCrashlytics(call: (firebase: typeof Firebase) => unknown): Promise<void> {
  // The package throws on load if it is not linked, and Metro treats that as fatal even inside `try`.
  if (!hasFirebase) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it in every build
    await call(require('@react-native-firebase/crashlytics'));
  } catch {
    // Reports are dropped when Crashlytics is unavailable.
  }
}
