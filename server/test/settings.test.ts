import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';

test('no setting is needed, and a blank one is unset', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: '.data',
    DATABASE_URL: undefined,
    CORS_ORIGINS: [],
  });
});

test('origins are a list', () => {
  const { CORS_ORIGINS } = readSettings({ CORS_ORIGINS: 'https://a.test, http://b.test:81,' });
  expect(CORS_ORIGINS).toEqual(['https://a.test', 'http://b.test:81']);
});

test.each([
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['PLANNER_THREADS', '1.5', 'must be a whole number from 1 to 64'],
  ['DATABASE_URL', 'mysql://me:hunter2@db', 'must begin with postgres://'],
  ['CORS_ORIGINS', '*', 'must list origins such as https://example.com'],
  ['LOG_LEVEL', 'loud', 'must be one of debug, info, warn, error, silent'],
])('%s=%s is refused by name', (name, value, fault) => {
  expect(() => readSettings({ [name]: value })).toThrow(`The setting ${name} ${fault}.`);
});
