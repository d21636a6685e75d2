import { runTool } from '../commands';
import { DESTINATIONS_FILE } from '../paths';
import type { Step } from './step';

const WRITER = './scripts/build/writeAtlas.ts';

export const atlasStep: Step = {
  name: 'atlas',
  label: 'Guides and places',
  code: [WRITER],
  files: ['atlas', '!atlas/src/**/*.ts'],
  alsoWrites: [DESTINATIONS_FILE],
  // In a process of its own, so that this one is free to keep the build's lock fresh.
  build: (outDir) => runTool('tsx', [WRITER, outDir]),
};
