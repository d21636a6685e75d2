/** Neither function throws. A report that cannot be made is dropped. */
export type CrashReports = {
  /** Also begins the reporting of crashes. */
  identify: (userId: string | undefined) => void;
  record: (error: Error) => void;
};
