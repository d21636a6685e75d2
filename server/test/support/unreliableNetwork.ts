import { ApiError } from '@/services/api/problem';

export const OUTCOMES = ['deliver', 'drop', 'duplicate', 'delay-past-timeout'] as const;

type Outcome = (typeof OUTCOMES)[number];

type Packet = { deliver: () => Promise<void>; timeOut: () => void };

/** Holds every request and response until the test decides what happens to it, in any order. */
export function createUnreliableNetwork() {
  const packets: Packet[] = [];

  function send<Reply>(handleRequest: () => Promise<Reply>) {
    return new Promise<Reply>((resolve, reject) => {
      const timeOut = () => reject(new ApiError({ kind: 'timeout' }));
      const deliver = async () => {
        const reply = await handleRequest();
        packets.push({ deliver: async () => resolve(reply), timeOut });
      };
      packets.push({ deliver, timeOut });
    });
  }

  async function processPacket(index: number, outcome: Outcome) {
    const [packet] = packets.splice(index % packets.length, 1);
    if (!packet) return;
    if (outcome === 'deliver' || outcome === 'duplicate') await packet.deliver();
    else packet.timeOut();
    if (outcome === 'duplicate' || outcome === 'delay-past-timeout') packets.push(packet);
    // Lets the sender's promise callbacks run.
    await new Promise(setImmediate);
  }

  return { send, processPacket, countPackets: () => packets.length };
}
