import type { Random } from './random';
import type { Worth } from './schedule';

/** As a share of a typical visit's score. */
const START_TEMPERATURE = 0.2;
/** The share of worse solutions to accept at the start of a search, and at its end. */
const START_ACCEPTANCE = 0.18;
const END_ACCEPTANCE = 0.002;
/** How far one decision moves the temperature. */
const RESPONSIVENESS = 0.07;

/**
 * Annealing with a thermostat: the temperature follows a falling rate of acceptance, so it suits
 * scores of any size. It avoids `Math.exp` and `Math.log`, which may round differently by machine.
 */
export class Acceptance {
  private temperature: number;

  constructor(
    typicalScore: number,
    private readonly random: Random,
  ) {
    this.temperature = START_TEMPERATURE * Math.max(1, typicalScore);
  }

  /** Whether to move to the candidate, when the search's `progress` is from 0 to 1. */
  accepts(candidate: Worth, current: Worth, progress: number): boolean {
    if (candidate.requiredCount !== current.requiredCount) {
      return candidate.requiredCount > current.requiredCount;
    }
    const loss = current.net - candidate.net;
    if (loss <= 0) return true;
    // Nearly exponential, with a longer tail.
    const tolerance = 1 / Math.sqrt(1 - this.random.next()) - 1;
    const isAccepted = loss < this.temperature * tolerance;
    const remaining = 1 - progress;
    const target = END_ACCEPTANCE + (START_ACCEPTANCE - END_ACCEPTANCE) * remaining * remaining;
    this.temperature *= 1 + RESPONSIVENESS * (target - Number(isAccepted));
    return isAccepted;
  }
}
