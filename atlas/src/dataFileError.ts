/** What is wrong with a data file, one line a fault. */
export class DataFileError extends Error {
  constructor(faults: string[]) {
    super(faults.join('\n'));
  }
}
