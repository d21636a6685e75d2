import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { buildAtlas } from '../../src/build/buildAtlas';
import { shippedGuideFiles } from '../../src/guides/shippedGuideFiles';
import { sampleGuide, writeGuide } from './sampleGuide';

declare module 'vitest' {
  interface ProvidedContext {
    atlasDir: string;
  }
}

/** Builds the whole world once, with a fixed set of guides so that a new guide changes no test. */
export default async function buildTestAtlas(project: TestProject) {
  const outDir = mkdtempSync(join(tmpdir(), 'daymark-atlas-'));
  const samples = {
    bali: sampleGuide({
      name: 'Bali',
      country: 'ID',
      timeZone: 'Asia/Makassar',
      at: [-8.5, 115.26],
    }),
    'silver-coast': sampleGuide({
      name: 'Silver Coast',
      aka: ['Costa de Prata'],
      at: [39.4, -9.2],
    }),
    valladolid: sampleGuide({
      name: 'Valladolid',
      country: 'MX',
      timeZone: 'America/Merida',
      at: [20.69, -88.2],
    }),
  };
  const guideFiles = [
    ...shippedGuideFiles().filter((path) => ['lisbon.yaml', 'paris.yaml'].includes(basename(path))),
    ...Object.entries(samples).map(([id, written]) => writeGuide(outDir, id, written)),
  ];
  await buildAtlas({ outDir, destinationsFile: join(outDir, 'destinations.json'), guideFiles });
  project.provide('atlasDir', outDir);
  return () => rmSync(outDir, { recursive: true });
}
