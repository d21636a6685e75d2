import type { Secrets } from './types';

export const secrets: Secrets = {
  read: (name) => localStorage.getItem(name),
  write: (name, value) => localStorage.setItem(name, value),
};
