import { groupBy } from '@daymark/core/groupBy';
import { sightLoad } from '@daymark/core/trips/capacity';

import { pickIdsOf, picksIn } from '../choosing/picks';
import { sumOf } from '../collections';
import type { Frame, Stretch } from '../frames/frame';
import { isWholeDay } from '../frames/stretches';
import { type Ground, isSamePlace, type Locale, type Outing } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { OUTINGS, SHARE } from '../tuning';
import { countOutings } from './countOutings';
import { groundsOf, type OutingDays } from './outingDays';
import { bestDay, rankOutings } from './weighOutings';

/** Day trips for the picks that need one, and then as many more as the length of each stay invites. */
export function chooseOutings(setting: Setting, frames: Frame[]): OutingDays {
  const chosen = outingsForPicks(setting, frames, pickIdsOf(setting.brief), new Map());
  if (!setting.brief.preferences.dayTrips) return chosen;
  for (const [locale, days] of townDays(frames)) {
    const taken = days.filter(({ day }) => chosen.has(day.id)).length;
    const ranked = rankOutings(setting, locale);
    const nightCount = days.filter(({ room }) => room).length;
    const count =
      Math.min(
        ranked.length,
        countOutings(setting.party, locale, nightCount, ranked),
        spareDays(setting, locale, days),
      ) - taken;
    // The first day is for the town itself.
    const free = days
      .slice(1)
      .filter(
        (each) =>
          isFree(frames, each) &&
          each.canStayOut &&
          !each.isWeary &&
          each.daylight[1] - each.daylight[0] >= OUTINGS.leastDaylight,
      );
    let made = 0;
    for (const outing of ranked) {
      if (made >= count || isVisited(setting, frames, chosen, outing)) continue;
      const target = free[Math.floor((free.length * (made + 0.5)) / count)]?.dayIndex ?? 0;
      const day = bestDay(setting, outing, free, chosen, target)?.day;
      if (!day) continue;
      chosen.set(day.id, outing);
      made += 1;
    }
  }
  return chosen;
}

/** Adds to the day trips that stand one for each place in which something is picked. */
export function outingsForPicks(
  setting: Setting,
  frames: Frame[],
  pickIds: string[],
  standing: OutingDays,
): OutingDays {
  const chosen = new Map(standing);
  for (const [locale, days] of townDays(frames)) {
    const free = days.filter((each) => isFree(frames, each));
    const target = free[Math.floor(free.length / 2)]?.dayIndex ?? 0;
    const countPicks = (ground: Ground): number => picksIn(setting, ground).length;
    const wanted = locale.outings
      .filter((outing) => picksIn(setting, outing).some(({ id }) => pickIds.includes(id)))
      .sort((one, other) => countPicks(other) - countPicks(one));
    for (const outing of wanted) {
      const taken = days.filter(({ day }) => chosen.has(day.id)).length;
      const isPlanned = groundsOf(frames, chosen).some(({ id }) => id === outing.id);
      const crowdsTown =
        taken >= spareDays(setting, locale, days) && countPicks(outing) < countPicks(locale.town);
      const day =
        isPlanned || crowdsTown ? undefined : bestDay(setting, outing, free, chosen, target)?.day;
      if (day) chosen.set(day.id, outing);
    }
  }
  return chosen;
}

function townDays(frames: Frame[]): Map<Locale, Stretch[]> {
  const stretches = frames
    .flatMap((frame) => frame.stretches)
    .filter(
      ({ ground, locale, sightMinutes }) =>
        ground === locale.town && sightMinutes >= OUTINGS.leastSightMinutes,
    );
  return groupBy(stretches, ({ locale }) => locale);
}

function isFree(frames: Frame[], stretch: Stretch): boolean {
  const isAlone = frames.some(
    ({ stretches }) => stretches.length === 1 && stretches[0] === stretch,
  );
  return (
    isAlone &&
    isWholeDay(stretch) &&
    !stretch.day.items.some(({ origin }) => origin === 'traveller')
  );
}

/** The whole days that the picks in town do not need. */
function spareDays(setting: Setting, { town }: Locale, days: Stretch[]): number {
  const fullDay = Math.max(...days.map(({ sightMinutes }) => sightMinutes));
  const needed = sumOf(picksIn(setting, town), (pick) => sightLoad(pick, fullDay)) / SHARE.spread;
  return Math.floor((sumOf(days, ({ sightMinutes }) => sightMinutes) - needed) / fullDay);
}

/** One guide's day trip may be another's, or a stop of the trip. */
function isVisited(
  { stops }: Setting,
  frames: Frame[],
  chosen: OutingDays,
  outing: Outing,
): boolean {
  const home = stops.find(({ locale }) => locale.outings.includes(outing))?.locale.town;
  return groundsOf(frames, chosen).some(
    (ground) => ground !== home && isSamePlace(ground.centre, outing.centre),
  );
}
