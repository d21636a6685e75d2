export type Secrets = {
  read: (name: string) => string | null;
  write: (name: string, value: string) => void;
};
