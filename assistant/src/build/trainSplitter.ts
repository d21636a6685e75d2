import type { Random } from '@daymark/planner/solver/random';

import { listSplitCandidates } from '../understanding/clauses/splitRequests';
import { type Intent, isEdit } from '../understanding/intents';
import type { Input } from '../understanding/model/features';
import type { Features, LinearModel } from '../understanding/model/linear';
import { phrases } from '../understanding/text/phrases';
import type { Corpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import type { Sample, Sampler } from './sampler';
import { shuffle } from './templates';

/** The terms of each request of one message. */
type Requests = Input[][];
type SplitSample = { candidates: Features[]; label: number };

const EPOCH_COUNT = 4;
const FEATURE_DROPOUT = 0.3;
const JOINED_MESSAGE_COUNT = 3000;
const DRAWS_PER_COMPOUND = 24;
/** The fraction of requests to which courtesies and reasons are added. */
const EMBELLISHED_RATE = 0.2;
const SPLITTER = {
  outputCount: 1,
  bucketCount: 524_287,
  vectorLength: 0,
  sparseRate: 0.25,
  denseRate: 0,
};
const JOINER =
  '(and|and|and|, and|, and|,|,|.|.|;|. also|and also|, then|and then|. oh and|, plus|+|, but|. and|)';
const ITEM_SYMBOLS = phrases('@item, @meal, @nth');
const ITEM_INTENTS: Intent[] = [
  'remove',
  'swap',
  'move',
  'earlier',
  'later',
  'longer',
  'shorter',
  'length',
  'keep',
];
/** These run over commas and conjunctions, so their end cannot be told. */
const OPEN_ENDED_INTENTS: Intent[] = ['note', 'closed', 'plan-around'];

/** Trains the model that divides a message into requests. Pairs of single requests supply most of the boundaries. */
export function trainSplitter(
  { examples, compounds }: Corpus,
  sampler: Sampler,
  classifier: LinearModel,
  random: Random,
): LinearModel {
  const singles = [
    ...sampler.messages,
    ...examples.map(({ intent, template }) => ({ intent, terms: sampler.parse(template) })),
  ];
  const joinable = singles.filter(isSelfContained);
  const drawTerms = ({ terms, intent }: Sample): Input[] =>
    random.chance(EMBELLISHED_RATE) ? sampler.embellish(terms, intent) : terms;
  const messages: Requests[] = [
    ...singles.map((sample) => [drawTerms(sample)]),
    ...Array.from({ length: JOINED_MESSAGE_COUNT }, () => [
      drawTerms(random.pick(joinable)),
      [...sampler.parse(JOINER), ...random.pick(joinable).terms],
    ]),
    ...compounds.flatMap((template) =>
      Array.from({ length: DRAWS_PER_COMPOUND }, () =>
        template.split('//').map((request) => sampler.parse(request)),
      ),
    ),
  ];
  const samples = messages.flatMap((requests) => toSplitSample(requests, classifier) ?? []);

  const trainer = new LinearTrainer(SPLITTER);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { candidates, label } of shuffle(samples, random)) {
      const thinned = candidates.map(({ hashes, vector }) => ({
        hashes: hashes.filter(() => !random.chance(FEATURE_DROPOUT)),
        vector,
      }));
      trainer.learnChoice(thinned, label, 1 - epoch / EPOCH_COUNT);
    }
  }
  return trainer.toModel();
}

/** Whether a request names its own subject, and so means the same next to any other. */
function isSelfContained({ intent, terms }: Sample): boolean {
  const symbols = terms.map(({ symbol }) => symbol);
  if (ITEM_INTENTS.includes(intent)) return ITEM_SYMBOLS.some((symbol) => symbols.includes(symbol));
  return isEdit(intent) && !OPEN_ENDED_INTENTS.includes(intent) && symbols.includes('@day');
}

/** The label is the first true boundary. Later ones are left out, because they are not wrong either. */
function toSplitSample(requests: Requests, classifier: LinearModel): SplitSample | undefined {
  const offsets = requests.slice(1).map((_, index) => requests.slice(0, index + 1).flat().length);
  const candidates = listSplitCandidates(classifier, requests.flat())
    .map(({ separator: [from, to], features }) => ({
      features,
      boundaryIndex: offsets.findIndex((offset) => from <= offset && offset <= to),
    }))
    .filter(({ boundaryIndex }) => boundaryIndex <= 0);
  const label =
    offsets.length === 0
      ? candidates.length
      : candidates.findIndex(({ boundaryIndex }) => boundaryIndex === 0);
  return candidates.length > 0 && label >= 0
    ? { candidates: candidates.map(({ features }) => features), label }
    : undefined;
}
