import { isRoomReadyAt } from '@daymark/core/bookings/stay';
import type { Span } from '@daymark/core/time/clock';

import type { Entry } from '../draft';
import { lodgingFor } from '../setting/lodging';
import type { Setting } from '../setting/setting';
import {
  dated,
  type DatedDraft,
  dayIndexOf,
  midnightOf,
  timeOfDay,
  type TripTime,
} from '../travel/tripClock';
import { DAY, LODGING } from '../tuning';
import { bagsEntry, checkInEntry, checkOutEntry, wayHomeEntry } from '../wording/travel';
import type { Spell } from './spells';

type Untimed = { dayIndex: number; entry: Entry };

export type Errands = {
  fixed: DatedDraft[];
  opening: Untimed[];
  closing: Untimed[];
  /** What they leave of the spell. */
  free: [TripTime, TripTime];
};

/** The first and last nights slept in a spell. The first is the greater when there are none. */
export function nightsOf({ dates }: Setting, { from, until, arrival, departure }: Spell): Span {
  const lastNight = dates.length - 2;
  return [
    Math.max(0, arrival?.arrivalDay ?? dayIndexOf(from) - 1),
    Math.min(lastNight, departure ? departure.departureDay - 1 : dayIndexOf(until)),
  ];
}

/** Checking in and out, and the bags in between. */
export function errandsOf(setting: Setting, spell: Spell): Errands {
  const errands: Errands = { fixed: [], opening: [], closing: [], free: [spell.from, spell.until] };
  const [firstNight, lastNight] = nightsOf(setting, spell);
  if (firstNight > lastNight || spell.from >= spell.until) return errands;
  addCheckIn(setting, spell, firstNight, errands);
  for (let night = firstNight + 1; night <= lastNight; night += 1) {
    if (midnightOf(night) + DAY.smallHoursEnd >= spell.from)
      addChangeOfHotel(setting, spell, night, errands);
  }
  addCheckOut(setting, spell, lastNight, errands);
  return errands;
}

function addCheckIn(setting: Setting, spell: Spell, night: number, errands: Errands): void {
  const lodging = lodgingFor(setting, spell.locale, night);
  if (spell.arrival?.arrivesAt === spell.from) {
    const isRoomReady = isRoomReadyAt(timeOfDay(spell.from));
    const entry = checkInEntry(lodging, isRoomReady);
    errands.fixed.push(dated(entry, [spell.from, spell.from], spell.arrival.arrivalDay));
    errands.free[0] += isRoomReady ? LODGING.settleInMinutes : LODGING.bagsMinutes;
  } else if (spell.from === -Infinity && lodging.stay?.checkIn === setting.brief.startDate) {
    errands.opening.push({ dayIndex: 0, entry: checkInEntry(lodging, false) });
  }
}

function addChangeOfHotel(setting: Setting, spell: Spell, night: number, errands: Errands): void {
  const old = lodgingFor(setting, spell.locale, night - 1);
  const next = lodgingFor(setting, spell.locale, night);
  if (old.name === next.name) return;
  if (old.stay) errands.opening.push({ dayIndex: night, entry: checkOutEntry(old, false) });
  if (next.stay) errands.opening.push({ dayIndex: night, entry: checkInEntry(next, false) });
}

function addCheckOut(setting: Setting, spell: Spell, night: number, errands: Errands): void {
  const lodging = lodgingFor(setting, spell.locale, night);
  const dayIndex = night + 1;
  if (spell.until === Infinity) {
    errands.opening.push({ dayIndex, entry: checkOutEntry(lodging, true) });
    errands.closing.push({ dayIndex, entry: wayHomeEntry(lodging) });
  } else if (spell.departure) {
    const time = spell.until - LODGING.bagsMinutes;
    const leavesBags = time - midnightOf(dayIndex) > LODGING.checkOutBy;
    if (leavesBags) errands.opening.push({ dayIndex, entry: checkOutEntry(lodging, true) });
    const entry = leavesBags ? bagsEntry(lodging) : checkOutEntry(lodging, false);
    errands.fixed.push(dated(entry, [time, time]));
    errands.free[1] = time;
  }
}
