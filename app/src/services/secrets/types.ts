export type Secrets = {
  read: (name: string) => string | null;
  write: (name: string, value: string) => void;
  /** Hears of writes by another browser tab. Gives the function that stops it. */
  watch: (onChange: () => void) => () => void;
};
