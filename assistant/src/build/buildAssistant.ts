import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serialize } from 'node:v8';

import { COUNTRIES, NATIONALITIES } from '../understanding/entities/countries';
import { MONTHS, WEEKDAYS } from '../understanding/entities/dates';
import { LEXICON } from '../understanding/entities/lexicon';
import { NUMBER_WORDS } from '../understanding/entities/numbers';
import { INTENTS } from '../understanding/intents';
import { CUE_WORDS } from '../understanding/model/cues';
import { MODEL_FILE, type ModelFile } from '../understanding/model/model';
import { Vocabulary } from '../understanding/model/vocabulary';
import { SHORTHAND } from '../understanding/text/shorthand';
import { isWord, tokenise } from '../understanding/text/tokens';
import { type Corpus, readCorpus } from './examples';
import { readVectors } from './readVectors';
import { tally, train } from './train';

export type BuildReport = { examples: number; heldOutAccuracy: number };

/** Trains the Assistant on assistant/examples. The same examples always give the same model. */
export async function buildAssistant({ outDir }: { outDir: string }): Promise<BuildReport> {
  const corpus = readCorpus();
  const vocabulary = await readVectors(familiarWords(corpus));
  const { classifier, tagger, heldOutAccuracy } = train(corpus, new Vocabulary(vocabulary));
  const file: ModelFile = { intents: INTENTS, vocabulary, classifier, tagger };
  await mkdir(outDir, { recursive: true });
  await writeFile(join(outDir, MODEL_FILE), serialize(file));
  return { examples: corpus.examples.length, heldOutAccuracy };
}

function familiarWords({ examples, slots }: Corpus): string[] {
  const texts = [
    ...examples.map(({ template }) => template),
    ...[...slots.values()].flat(),
    ...[LEXICON, WEEKDAYS, MONTHS, COUNTRIES, NATIONALITIES].flatMap((table) => [...table.keys()]),
    ...NUMBER_WORDS,
    ...CUE_WORDS,
  ];
  const words = texts
    .flatMap((text) => tokenise(text.replace(/\{[\w-]+\}|@\w+/g, ' ')))
    .map(({ word }) => word);
  return [...tally([...words.filter(isWord), ...SHORTHAND.keys()])]
    .sort((a, b) => b[1] - a[1])
    .map(([word]) => word);
}
