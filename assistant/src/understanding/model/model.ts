import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize } from 'node:v8';

import type { MoodModel } from '../../destinations/moodModel';
import { type Intent, INTENTS } from '../intents';
import { softmax } from './algebra';
import { clauseFeatures, type Input, termFeatures, trimmed } from './features';
import { type LinearModel, scoreLinear } from './linear';
import { Vocabulary, type VocabularyData } from './vocabulary';

export const MODEL_FILE = 'understanding.bin';

/** Divides the scores. Training samples are easier than real messages, so raw scores are overconfident. */
const TEMPERATURE = 1.45;

export type LinearModels = Record<
  'classifier' | 'tagger' | 'splitter' | 'distractorTagger',
  LinearModel
>;

/** What the build writes, in V8's own format, which loads typed arrays unparsed. */
export type ModelFile = LinearModels & {
  intents: Intent[];
  vocabulary: VocabularyData;
  moodModel: MoodModel;
};

export type Model = LinearModels & { vocabulary: Vocabulary };

export type Guess = { intent: Intent; chance: number };

export function loadModel(dir: string): Model & { moodModel: MoodModel } {
  const { intents, vocabulary, ...models }: ModelFile = deserialize(
    readFileSync(join(dir, MODEL_FILE)),
  );
  if (intents.join() !== INTENTS.join())
    throw new Error(`The Assistant's model in ${dir} is out of date: build it again`);
  return { vocabulary: new Vocabulary(vocabulary), ...models };
}

/** Every intent, the likeliest first. */
export function classify(classifier: LinearModel, inputs: readonly Input[]): Guess[] {
  const chances = softmax(
    scoreLinear(classifier, clauseFeatures(trimmed(inputs))).map((score) => score / TEMPERATURE),
  );
  return INTENTS.map((intent, i) => ({ intent, chance: chances[i] ?? 0 })).sort(
    (a, b) => b.chance - a.chance,
  );
}

/** The same guesses in the light of further evidence. */
export function reweigh(guesses: Guess[], weightOf: (intent: Intent) => number): Guess[] {
  const weighed = guesses.map(({ intent, chance }) => ({
    intent,
    chance: chance * weightOf(intent),
  }));
  const total = weighed.reduce((sum, { chance }) => sum + chance, 0);
  return weighed
    .map(({ intent, chance }) => ({ intent, chance: chance / total }))
    .sort((a, b) => b.chance - a.chance);
}

/** The run of terms most like a title, a dish or a note, if its log-odds exceed `minScore`. */
export function findPhrase(
  tagger: LinearModel,
  inputs: readonly Input[],
  minScore: number,
): [from: number, to: number] | undefined {
  let best: { range?: [number, number]; total: number } = { total: minScore };
  let run = { from: 0, total: 0 };
  inputs.forEach((_, at) => {
    const [outside = 0, inside = 0] = scoreLinear(tagger, termFeatures(inputs, at));
    if (run.total <= 0) run = { from: at, total: 0 };
    run.total += inside - outside;
    if (run.total > best.total) best = { range: [run.from, at + 1], total: run.total };
  });
  return best.range;
}
