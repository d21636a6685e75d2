import type { Electricity } from '@daymark/core/places/country';

/** The sockets that each plug goes into, where that is more than its own. */
const SOCKETS_FOR: Record<string, string> = { A: 'AB', C: 'CEFHJKLNO', E: 'EF', F: 'EF' };

/** These have no earth. Where other kinds exist too, those are what is on most walls. */
const UNEARTHED = ['A', 'C'];

const LEAST_HIGH_VOLTS = 200;

const SHAPES: Record<string, string> = {
  A: 'two flat pins',
  C: 'two round pins',
  D: 'three round pins',
  G: 'three rectangular pins',
  I: 'slanted flat pins',
  M: 'three large round pins',
};

/** Whether plugs from home go into every socket there, some of them or none. */
export function plugFit(home: Electricity, there: Electricity): 'all' | 'some' | 'none' {
  const fits = (plug: string, socket: string): boolean =>
    (SOCKETS_FOR[plug] ?? plug).includes(socket);
  if (!home.plugs.some((plug) => there.plugs.some((socket) => fits(plug, socket)))) return 'none';
  const earthed = there.plugs.filter((socket) => !UNEARTHED.includes(socket));
  const sockets = earthed.length > 0 ? earthed : there.plugs;
  const isSameSystem = home.plugs.join() === there.plugs.join();
  return isSameSystem || home.plugs.every((plug) => sockets.every((socket) => fits(plug, socket)))
    ? 'all'
    : 'some';
}

/** How the mains there compare with those at home, if they differ enough to matter. */
export function voltageGap(home: Electricity, there: Electricity): 'higher' | 'lower' | undefined {
  const isHigh = (volts: number): boolean => volts >= LEAST_HIGH_VOLTS;
  if (there.volts.some(isHigh) && !home.volts.every(isHigh)) return 'higher';
  return home.volts.some(isHigh) && !there.volts.every(isHigh) ? 'lower' : undefined;
}

/** What the plugs look like, for people who do not know the letters. */
export function plugShapes({ plugs }: Electricity): string[] {
  return plugs.flatMap((plug) => SHAPES[plug] ?? []);
}
