import type * as Firebase from '@react-native-firebase/crashlytics';

import type { CrashReports } from './types';

export const crashReports: CrashReports = {
  identify: (userId = '') =>
    void quietly(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), userId)),
  record: (error) =>
    void quietly(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error)),
};

async function quietly(report: (firebase: typeof Firebase) => unknown): Promise<void> {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw in a build without Firebase
    await report(require('@react-native-firebase/crashlytics'));
  } catch {
    // There is nowhere to report this to.
  }
}
