import { usableLight } from '@daymark/core/plan/conflicts';
import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { MINUTES_A_DAY, type Span, toMinutes } from '@daymark/core/time/clock';
import { weekdayOf } from '@daymark/core/time/dates';

import { inTurn } from '../collections';
import { positionOf } from '../draft';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { sunsetOf } from '../setting/sun';
import { DAY, WORTH } from '../tuning';
import {
  AFTERNOONS,
  AWAY,
  EXTRAS,
  formatIdeaTitle,
  type Idea,
  MORNINGS,
  QUIET_DAY,
  RURAL_AFTERNOONS,
  RURAL_MORNINGS,
  SKIES,
} from '../wording/ideas';
import type { Candidate } from './candidate';
import { plainActivity, visitWindows } from './windows';

const MORNING: Span = [toMinutes('09:30'), toMinutes('13:00')];
const AFTERNOON: Span = [toMinutes('12:30'), toMinutes('18:30')];
const TEATIME: Span = [DAY.midAfternoon, AFTERNOON[1]];
const ANY_TIME: Span = [0, DAY.endsAt];
const EMPTY_SPAN: Span = [0, 0];
const AFTER_DINNER: Span = [toMinutes('20:30'), DAY.endsAt];
const LATE_EVENING: Span = [toMinutes('21:45'), DAY.endsAt];
const SUNDAY = 7;
const POLAR_TWILIGHT_MINUTES = 90;
const SUNSET_MARGIN_MINUTES = 75;

/**
 * For a place with no guide: kinds of things to do, different each day, that name nothing unknown.
 * In a repair, `plannedItems` are the items that the trip already has.
 */
export function ideaCandidates(
  setting: Setting,
  stretches: Stretch[],
  plannedItems: PlanItem[],
): Candidate[] {
  return stretches
    .filter(({ sightMinutes, hours }) => sightMinutes > 0 && hours[0] < DAY.eveningStarts)
    .flatMap((stretch, dayIndex) => {
      const ideaIndex = getIdeaIndex(setting, stretch, dayIndex);
      const candidates = listIdeas(stretch, ideaIndex, plannedItems).flatMap(([idea, hours]) =>
        idea ? toCandidate(setting, stretch, idea, hours) : [],
      );
      // QUIET_DAY can replace two of a day's ideas.
      return [...new Map(candidates.map((each) => [each.entry.title, each])).values()];
    });
}

/** The span in which `daylight` allows `idea`. It is empty for a sky that the date does not have. */
export function getIdeaHours(idea: Idea, { daylight }: Pick<Day, 'daylight'>): Span {
  const [sunrise, sunset] = daylight;
  if (idea === SKIES.midnightSun) return sunset - sunrise >= MINUTES_A_DAY ? ANY_TIME : EMPTY_SPAN;
  if (idea === SKIES.polarNight || idea === SKIES.aurora)
    return sunrise === sunset ? ANY_TIME : EMPTY_SPAN;
  if (!SKIES.sunsets.includes(idea))
    return idea.needsDaylight ? usableLight({ daylight }) : ANY_TIME;
  return sunsetOf(daylight) === undefined
    ? EMPTY_SPAN
    : [sunset - SUNSET_MARGIN_MINUTES, sunset + SUNSET_MARGIN_MINUTES];
}

/** Index 0 is the orientation walk, which suits only the first day in a place with no guide. */
function getIdeaIndex({ variation }: Setting, { locale }: Stretch, dayIndex: number): number {
  const index = locale.guide ? dayIndex + 1 : dayIndex;
  return index === 0 ? 0 : index + (variation % MORNINGS.length);
}

function listIdeas(
  stretch: Stretch,
  ideaIndex: number,
  plannedItems: PlanItem[],
): [Idea | undefined, Span][] {
  const { ground, locale, daylight, hours } = stretch;
  const daytime: Span = [MORNING[0], AFTERNOON[1]];
  if (ground !== locale.town) {
    return [
      [AWAY.centre, hours[0] < DAY.lateMorning ? MORNING : daytime],
      [AWAY.bestKnown, AFTERNOON],
    ];
  }
  const [sunrise, sunset] = daylight;
  const isLitAt = (time: number): boolean => sunrise <= time && time <= sunset;
  const fitting = (ideas: Idea[], time: number): Idea[] =>
    ideas.filter(({ needsDaylight }) => !needsDaylight || isLitAt(time));
  const isRural = (locale.guide?.rhythm ?? 'city') !== 'city';
  const mornings = fitting(isRural ? RURAL_MORNINGS : MORNINGS, DAY.latestStart);
  const afternoons = fitting(isRural ? RURAL_AFTERNOONS : AFTERNOONS, DAY.midAfternoon);
  const selectIdea = (ideas: Idea[], index: number): Idea | undefined =>
    inTurn(sortByUseCount(ideas, plannedItems, ground.name), index);
  const extra = isRural ? undefined : selectIdea(EXTRAS, (ideaIndex - 1) / 2);
  return [
    [selectIdea(mornings, ideaIndex), hours[0] < DAY.lateMorning ? MORNING : daytime],
    [selectIdea(afternoons, ideaIndex), AFTERNOON],
    ideaIndex % 2 === 0 ? skyIdea(daylight, ideaIndex / 2) : [extra, TEATIME],
  ];
}

/** The ideas that `plannedItems` use least in `townName` come first. Ties keep their order. */
function sortByUseCount(ideas: Idea[], plannedItems: PlanItem[], townName: string): Idea[] {
  const countUses = (idea: Idea): number =>
    plannedItems.filter(
      ({ title, placeName }) => placeName === townName && title === formatIdeaTitle(idea, townName),
    ).length;
  return [...ideas].sort((left, right) => countUses(left) - countUses(right));
}

function skyIdea(daylight: Span, turn: number): [Idea | undefined, Span] {
  if (sunsetOf(daylight) !== undefined) return [inTurn(SKIES.sunsets, turn), ANY_TIME];
  const [sunrise, sunset] = daylight;
  if (sunrise === sunset && turn % 2 === 1) return [SKIES.aurora, AFTER_DINNER];
  return sunrise === sunset
    ? [SKIES.polarNight, [sunrise - POLAR_TWILIGHT_MINUTES, sunset + POLAR_TWILIGHT_MINUTES]]
    : [SKIES.midnightSun, LATE_EVENING];
}

function toCandidate(setting: Setting, stretch: Stretch, usual: Idea, hours: Span): Candidate {
  const { ground, locale, day } = stretch;
  const isDayOff = day.holiday !== null || weekdayOf(day.date) === SUNDAY;
  const idea = usual.needsShops && isDayOff ? QUIET_DAY : usual;
  const { minutes, bestTime, needsDaylight = false } = idea;
  const activity = { ...plainActivity(minutes, hours), bestTime, needsDaylight };
  const worthAnHour =
    ground.sights.length > 0 && !locale.guide ? WORTH.ideaBesideSights : WORTH.idea;
  const wanted = { activity, worth: worthAnHour * (minutes / 60), isPicked: false };
  const windows = visitWindows(setting, stretch, wanted, minutes);
  return {
    entry: {
      kind: 'sight',
      title: formatIdeaTitle(idea, ground.name),
      placeName: ground.name,
      hint: idea.hint,
      ...positionOf(ground === locale.town ? undefined : ground.centre),
    },
    minutes,
    leadMinutes: DAY.nearbyMinutes,
    need: 'optional',
    windowsIn: (other) => (other === stretch ? windows : []),
  };
}
