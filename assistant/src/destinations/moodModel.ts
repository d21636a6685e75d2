import type { LinearModel } from '../understanding/model/linear';

/** What the build learns from assistant/examples/moods. */
export type MoodModel = {
  /** Its outputs are SCOPES. */
  scopeTagger: LinearModel;
  /** Its outputs are `wishLabels`. */
  wishClassifier: LinearModel;
  wishLabels: string[];
  /** The words of the examples, which are never repaired as typos. */
  knownWords: Set<string>;
};
