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
import { Vocabulary, type VocabularyData } from '../understanding/model/vocabulary';
import { SHORTHAND } from '../understanding/text/shorthand';
import { isWord, tokenise } from '../understanding/text/tokens';
import { type Corpus, readCorpus, readMoodCorpus } from './examples';
import { readVectors } from './readVectors';
import { train } from './train';
import { trainMoodModel } from './trainMoodModel';

const MAX_RARE_WORD_RANK = 25_000;

/** Trains the Assistant on assistant/examples. The same examples always give the same model. */
export async function buildAssistant({ outDir }: { outDir: string }): Promise<void> {
  const corpus = readCorpus();
  const vocabulary = await readVectors(familiarWords(corpus), listMessageWords(corpus));
  const slots = new Map(corpus.slots).set('rare-word', listRareWords(vocabulary));
  const models = train({ ...corpus, slots }, new Vocabulary(vocabulary));
  const moodModel = trainMoodModel(readMoodCorpus(), vocabulary);
  const file: ModelFile = { intents: INTENTS, vocabulary, moodModel, ...models };
  await mkdir(outDir, { recursive: true });
  await writeFile(join(outDir, MODEL_FILE), serialize(file));
}

function familiarWords({ examples, slots }: Corpus): string[] {
  const texts = [
    ...examples.map(({ template }) => template),
    ...[...slots.values()].flat(),
    ...[LEXICON, WEEKDAYS, MONTHS, COUNTRIES, NATIONALITIES].flatMap((table) => [...table.keys()]),
    ...NUMBER_WORDS,
    ...CUE_WORDS,
    ...SHORTHAND.values(),
  ];
  const words = texts
    .flatMap((text) => tokenise(text.replace(/\{[\w-]+\}|@\w+/g, ' ')))
    .map(({ word }) => word);
  const useCounts = new Map<string, number>();
  for (const word of [...words.filter(isWord), ...SHORTHAND.keys()])
    useCounts.set(word, (useCounts.get(word) ?? 0) + 1);
  return [...useCounts].sort((a, b) => b[1] - a[1]).map(([word]) => word);
}

/** These get vectors but are not familiar, because the messages include names and typos. */
function listMessageWords({ messages }: Corpus): string[] {
  return messages.flatMap(({ template }) => tokenise(template)).map(({ word }) => word);
}

/** Words that no example uses. Mixed into samples, they teach the models to ignore irrelevant text. */
function listRareWords({ words, familiar }: VocabularyData): string[] {
  const excluded = new Set(familiar);
  return words.slice(0, MAX_RARE_WORD_RANK).filter((word) => !excluded.has(word));
}
