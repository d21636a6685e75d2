import type { NetworkFault } from '../../hotels/sandboxServer';
import { createRandom } from '../../hotels/seededRandom';

const NETWORK_FAULT_PROBABILITY = 0.09;
const NETWORK_FAULTS: NetworkFault[] = ['error', 'stall', 'lost-reply'];
const CRASH_PROBABILITY = 0.01;

export type FaultSchedule = {
  pickFault: () => NetworkFault | undefined;
  shouldCrash: (crashPoint: string) => boolean;
  /** Everything that has been injected so far. */
  networkFaults: NetworkFault[];
  crashes: string[];
};

/** Every crash point crashes the first time it is reached, and at random after that. */
export function createFaultSchedule(seed: string): FaultSchedule {
  const random = createRandom(seed);
  const networkFaults: NetworkFault[] = [];
  const crashes: string[] = [];
  return {
    networkFaults,
    crashes,
    pickFault() {
      if (!random.chance(NETWORK_FAULT_PROBABILITY)) return undefined;
      const fault = random.pick(NETWORK_FAULTS);
      networkFaults.push(fault);
      return fault;
    },
    shouldCrash(crashPoint) {
      const isCrash = !crashes.includes(crashPoint) || random.chance(CRASH_PROBABILITY);
      if (isCrash) crashes.push(crashPoint);
      return isCrash;
    },
  };
}
