import { getWishFeatures, isWishLabel, NO_WISH_LABEL } from '../destinations/inferWishes';
import { THEMES } from '../destinations/themes/themes';
import type { LinearModel } from '../understanding/model/linear';
import { DIMENSIONS } from '../understanding/model/vocabulary';
import { phrases } from '../understanding/text/phrases';
import { isWord, tokenise } from '../understanding/text/tokens';
import type { MoodCorpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import type { MoodTrainingOptions } from './moodTraining';
import { shuffle, TemplateFiller } from './templates';

const EPOCH_COUNT = 4;
const FEATURE_DROPOUT = 0.3;
/** The fraction of samples that are padded with a clause that has no wish. */
const PADDING_RATE = 0.3;
const NOISE_SAMPLES_PER_EPOCH = 1600;
const MAX_NOISE_WORDS = 4;
const SLOT_OR_SPAN = /\{\w+\}|\[[^\]]*\]/g;
const CLASSIFIER = {
  bucketCount: 32_749,
  vectorLength: DIMENSIONS,
  sparseRate: 0.5,
  denseRate: 1,
};

type Sample = { label: string; words: string[] };

/** Trains on the example clauses, the themes' own phrases, and random words that imply no wish. */
export function trainWishClassifier(
  { clausesByWishLabel, wordLinesByWishLabel, scopeTemplates }: MoodCorpus,
  { vocabulary, noiseWords, random }: MoodTrainingOptions,
): LinearModel {
  const labels = [...clausesByWishLabel.keys()];
  const samples = [...clausesByWishLabel].flatMap(([label, clauses]) => {
    const words = wordLinesByWishLabel.get(label)?.flatMap((line) => line.split(' ')) ?? [];
    return listSamples(label, [...clauses, ...words]);
  });
  const filler = new TemplateFiller(new Map(), random);
  // What remains of a mood when its mentions are removed, such as "anywhere in except the".
  const drawFrame = (): string[] =>
    toWords(filler.fill(random.pick(scopeTemplates).replace(SLOT_OR_SPAN, ''))).filter(isWord);
  // Cubing the draw favours the commoner words.
  const drawNoise = (): string[] =>
    Array.from(
      { length: 1 + random.below(MAX_NOISE_WORDS) },
      () => noiseWords[Math.floor(random.next() ** 3 * noiseWords.length)] ?? '',
    );
  const drawNeutralWords = (): string[] => random.pick([drawFrame, drawNoise])();

  const trainer = new LinearTrainer({ ...CLASSIFIER, outputCount: labels.length });
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const noiseSamples = Array.from({ length: NOISE_SAMPLES_PER_EPOCH }, () => ({
      label: NO_WISH_LABEL,
      words: drawNeutralWords(),
    }));
    for (const { label, words } of shuffle([...samples, ...noiseSamples], random)) {
      const padding = random.chance(PADDING_RATE) ? drawNeutralWords() : [];
      const { hashes, vector } = getWishFeatures([...padding, ...words], vocabulary);
      trainer.learn(
        { hashes: hashes.filter(() => !random.chance(FEATURE_DROPOUT)), vector },
        labels.indexOf(label),
        1 - epoch / EPOCH_COUNT,
      );
    }
  }
  return trainer.toModel();
}

function listSamples(label: string, clauses: string[]): Sample[] {
  if (!isWishLabel(label))
    throw new Error(`The heading "${label}" in examples/moods/wishes is not a theme or constraint`);
  const { terms = '', cues = '' } = THEMES.get(label) ?? {};
  return [...clauses, ...phrases(terms), ...phrases(cues)].map((text) => ({
    label,
    words: toWords(text),
  }));
}

function toWords(text: string): string[] {
  return tokenise(text).map(({ word }) => word);
}
