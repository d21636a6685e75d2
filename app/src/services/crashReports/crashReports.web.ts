import type { CrashReports } from './types';

/** Crashlytics takes no reports from browsers. */
export const crashReports: CrashReports = { identify: () => undefined, record: () => undefined };
