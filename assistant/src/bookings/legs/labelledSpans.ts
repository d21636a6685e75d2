import type { TransportType } from '@daymark/core/bookings/transport';

import { between } from '../nearness';
import { typeMeant } from '../tokens/findServices';
import { isFree, isTime, means, type Token } from '../tokens/token';
import { VEHICLE_NOUNS } from '../words/operators';

const MAX_LABEL_DISTANCE_WORDS = 40;
const TIMES_PER_LEG = 2;

/** An inclusive range of token positions (`at`), from a leg's first time to its last. */
export type LabelledSpan = { type: TransportType; start: number; end: number };

type Label = { type: TransportType; at: number; sentence: number };

/**
 * In an itinerary of mixed transport, assigns each label such as "Train" to its own leg's times.
 * Proximity alone would let a neighbouring flight's number and airport codes outweigh it.
 */
export function findLabelledSpans(tokens: Token[]): LabelledSpan[] {
  const labels = findLabels(tokens);
  const types = new Set(labels.map(({ type }) => type));
  // A cruise is one leg with any number of times.
  if (types.size < 2 || types.has('cruise')) return [];

  const times = tokens.filter(
    (token) => isTime(token) && token.role !== 'aside' && token.role !== 'unlikely',
  );
  const labelledSentences = new Set(labels.map(({ sentence }) => sentence));
  const areLabelsTrailing = (times[0]?.sentence ?? 0) < (labels[0]?.sentence ?? 0);

  return labels.flatMap(({ type, at, sentence }, index) => {
    const nearbyTimes = between(
      times,
      Math.max(labels[index - 1]?.at ?? 0, at - MAX_LABEL_DISTANCE_WORDS),
      Math.min(labels[index + 1]?.at ?? Infinity, at + MAX_LABEL_DISTANCE_WORDS),
    ).filter((time) => time.sentence === sentence || !labelledSentences.has(time.sentence));
    const [first, last = first] = areLabelsTrailing
      ? nearbyTimes.filter((time) => time.sentence <= sentence).slice(-TIMES_PER_LEG)
      : nearbyTimes.filter((time) => time.sentence >= sentence);
    return first && last ? { type, start: first.at, end: last.at } : [];
  });
}

function findLabels(tokens: Token[]): Label[] {
  const scheduledSentences = new Set(
    tokens.filter(({ date, time }) => date ?? time).map(({ sentence }) => sentence),
  );
  const labels: Label[] = [];
  tokens.forEach((token, index) => {
    if (token.isInProse && !scheduledSentences.has(token.sentence)) return;
    const type = getLabelType(token, tokens[index - 1], tokens[index + 1]);
    if (type) labels.push({ type, at: token.at, sentence: token.sentence });
  });
  // A sentence that names several types, such as a site's menu, labels nothing.
  const ambiguousSentences = new Set(
    labels.flatMap(({ type, sentence }, index) =>
      labels[index - 1]?.sentence === sentence && labels[index - 1]?.type !== type ? sentence : [],
    ),
  );
  return labels.filter(({ sentence }) => !ambiguousSentences.has(sentence));
}

function getLabelType(token: Token, previous?: Token, next?: Token): TransportType | undefined {
  if (token.service) return token.service.isSure ? token.service.type : undefined;
  // "Harpers Ferry" and "Bus Station" are stops.
  const isInName =
    (previous && token.lead === ' ' && isFree(previous)) ||
    (next?.lead === ' ' && means(next, 'stop'));
  if (isInName) return undefined;
  return (
    token.carrier?.type ?? (VEHICLE_NOUNS.has(token.key) ? typeMeant(token.meanings) : undefined)
  );
}
