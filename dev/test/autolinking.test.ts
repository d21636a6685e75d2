import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { ROOT } from '../../scripts/paths';

const APP_DIRECTORY = join(ROOT, 'app');
const hasFirebaseFiles = ['GoogleService-Info.plist', 'google-services.json'].some((name) =>
  existsSync(join(APP_DIRECTORY, name)),
);

function listLinkedPackages(platform: string) {
  const output = execFileSync(
    join(ROOT, 'node_modules/.bin/expo-modules-autolinking'),
    ['react-native-config', '--json', '--platform', platform],
    { cwd: APP_DIRECTORY, encoding: 'utf8' },
  );
  return Object.keys(JSON.parse(output).dependencies);
}

test('an iOS build links Firebase only if its files exist', () => {
  const firebasePackages = listLinkedPackages('ios').filter((name) => name.includes('firebase'));
  expect(firebasePackages).toHaveLength(hasFirebaseFiles ? 2 : 0);
});
