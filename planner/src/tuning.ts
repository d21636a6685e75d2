/**
 * The numbers that shape a plan. Times of day are minutes since midnight. Worths and costs are in
 * minutes of travel: a sight worth 55 repays a detour of up to 55 minutes.
 */
import { toMinutes as at } from '@daymark/core/time/clock';

export const DAY = {
  startsAt: { relaxed: at('09:45'), balanced: at('09:00'), full: at('08:30') },
  /** A day that starts after this is given a slow morning, so that it never seems to begin late. */
  latestStart: at('10:30'),
  bedtime: { toddler: at('20:30'), child: at('21:30'), teenager: at('23:00'), adult: at('23:59') },
  /** Nothing belongs to a day after four the next morning. */
  endsAt: at('28:00'),
  smallHoursEnd: at('05:00'),
  sleepMinutes: 510,
  lastView: at('22:45'),
  leastMinutesOut: 60,
  wearyBedtime: at('20:30'),
  /** Where dinner starts after this, the morning starts later by half as much. */
  usualDinner: at('19:15'),
  lastEntryMinutes: 60,
  easyMorningMinutes: 150,
  maxLastMorningMinutes: 240,
  noon: at('12:00'),
  morningEnds: at('13:00'),
  midAfternoon: at('15:30'),
  /** Between these, public transport cannot be counted on. */
  lastRide: at('23:30'),
  firstRide: at('06:00'),
  eveningStarts: at('17:00'),
  latestSightseeing: at('19:30'),
  childrenStop: at('18:15'),
  lateMorning: at('11:00'),
  latestDusk: at('21:30'),
  /** A way this short is not counted against the hours of the day. */
  nearbyMinutes: 15,
  /** Walkers start earlier, and beach-goers later. */
  rhythmShift: { city: 0, beach: 30, nature: -30 },
};

/** Shares of the sight minutes in a whole day at the trip's pace. */
export const SHARE = {
  rhythm: { city: 1, beach: 0.85, nature: 1 },
  afterLongFlight: 0.65,
  freeHalfDay: 0.5,
  /** Of the free time on a day of travel. */
  partDay: 0.85,
  /** On a visit of so few nights, when the essential sights would not all fit. */
  shortVisitNights: 2,
  shortVisit: { relaxed: 1.14, balanced: 1.14, full: 1 },
  /** Of an even split, when there are too few sights to fill every day. */
  spread: 1.1,
  /** Multiplies that split on a short stay, so that a remote area fits in one day. */
  shortStaySlack: 1.25,
};

export const LONG_STAY = {
  nights: 7,
  freeHalfDayEvery: 5,
  leastSightMinutes: 150,
  /** With days to spare, even a minor sight repays a ride across town. */
  worthFactor: 2.5,
  /** A sight under way at one of these times earns a bonus, so that no day is left bare to save a ride. */
  heartsOfDay: [
    { time: at('10:30'), worth: 80 },
    { time: at('15:00'), worth: 30 },
  ],
  leastHeartMinutes: 40,
};

export const SPARSE_DAY = {
  minSightMinutes: 90,
  retries: [
    { maxFillRatio: 0.65, scoreFactor: 3, usesIdeas: false },
    { maxFillRatio: 0, scoreFactor: 6, usesIdeas: false },
    { maxFillRatio: 0, scoreFactor: 6, usesIdeas: true },
  ],
};

export const NIGHTS_OUT = {
  everyNthEvening: { relaxed: 3, balanced: 2, full: 2 },
  withChildren: 3,
};

export const WORTH = {
  /** Of an hour's visit, by fame from 1 to 5. */
  byFame: [18, 26, 38, 70, 180],
  /** A longer visit is worth more, though not in proportion. */
  lengthExponent: 0.7,
  /** So many of a guide's first sights are those that a visitor would regret missing. */
  essentials: 8,
  lesserEssential: 0.75,
  /** The very first come before the rest, when a trip is too short for them all. */
  byRank: [2, 1.5, 1.25, 1.1],
  /** A well-known quarter that contains an essential sight, so that the two are seen together. */
  surroundingQuarter: 1.6,
  interest: 2.7,
  children: { great: 2.4, fine: 0.8, dull: 0.35, no: 0 },
  teenagers: { great: 1.35, fine: 1, dull: 0.7, no: 0 },
  /** Zoos, aquariums and theme parks. */
  amusements: { toddler: 1.7, child: 1.7, teenager: 1.2, adult: 0.6 },
  /** By price band, from free to a splurge. */
  budget: { low: [1.3, 1.1, 0.75, 0.4, 0.1], medium: [1, 1, 1, 1, 0.8], high: [1, 1, 1, 1.4, 1.7] },
  lessWalking: { easy: 1.1, moderate: 0.5, hard: 0 },
  /** A hike where people come to walk, or a beach where they come to swim. */
  inRhythm: 1.6,
  coldBeach: 0.35,
  /** An hour at a lesser sight that is a treat for the children or for one of the interests. */
  treat: 200,
  daysForEachTreat: 2,
  seenInLastPlan: 0.45,
  idea: 30,
  ideaBesideSights: 6,
  pick: 250,
  /** What a one-hour pick gains when there are too many for all to be required. */
  crowdedPick: 1200,
  /** Multiplies `crowdedPick`, by fame from 1 to 5. */
  crowdedPickByFame: [1, 1, 1, 1.2, 2],
  crowdedOwnSight: 5,
  meal: 160,
};

export const COST = {
  offBestTime: { morning: 14, afternoon: 12, sunset: 65, sunsetQuarter: 25 },
  marketAfterMorning: 70,
  outdoorsInHeat: 90,
  outdoorsInDark: 40,
  earlyStart: 90,
  /** For each day that an essential sight is put off. */
  essentialDelay: 2,
  /** For a first day with none of the guide's `WORTH.byRank.length` top sights. */
  minorFirstDay: 40,
  /** The share of its worth that a highlight loses on a last morning, which may yet be cut short. */
  unsureShare: 0.35,
  /** The same for any non-essential sight, when the whole days are short of sights. */
  scarceUnsureShare: 0.4,
  sameDayAsLastPlan: 25,
  holidayDoor: 12,
  nearLastEntry: 25,
  meal: { usual: 12, childrenFactor: 4, beforeShow: 45, nearlyUsual: 90, stretched: 150 },
  /** Each idle minute. Time off is welcome late in the day, and a waste early in it. */
  waiting: { morning: 0.35, afternoon: 0.12, evening: 0.02 },
  /** Beyond its time, for leaving one part of town for another between two sights. */
  hop: { usual: 30, tiring: 40 },
  /** A hop that is longer than this costs more in proportion. */
  usualHopKm: 5,
  mostHops: 2.5,
  twoOfAKind: 6,
  kilometre: 4,
};

export const HEAT = { highC: 30, from: at('12:30'), to: at('16:00'), beachLeastC: 21 };

export const SUNSET = { stayAfter: 5 };

/** A visit longer than this has lunch in the middle of it. */
export const ALL_DAY = {
  minutes: 270,
  /** A visit at least this long is split too, if it fits neither before lunch nor after it. */
  minSplitMinutes: 210,
  /** How much earlier than usual a visit of at least `beforeLunch` may start, to end before lunch. */
  maxAdvanceMinutes: 60,
  beforeLunch: 180,
  /** For a visit that opens late, the part before lunch is shortened to end at `breaksAt`. */
  breaksAt: at('13:00'),
  minBeforeLunchRatio: 1 / 3,
  startsBy: at('11:00'),
  trimMinutes: 30,
};

export const MEALS = {
  minutes: { lunch: 60, dinner: 75 },
  bigGroupExtra: 15,
  quickMinutes: 45,
  /** Set aside for reaching a table, before it is known which. */
  detour: 15,
  findingATable: 5,
  /** The limits when travel or a picked show rules out the country's hours. */
  stretched: {
    lunch: { earliest: at('11:30'), latest: at('15:15') },
    dinner: { earliest: at('17:15'), latest: at('22:15') },
  },
  /** Counted from the country's earliest time. */
  ideal: { lunch: { after: 15, within: 60 }, dinner: { after: 30, within: 45 } },
  childrenDineBy: at('19:30'),
  leewayMinutes: 45,
};

export const DINING = {
  /** From the stop before or the stop after. */
  furthestMinutes: { lunch: 15, dinner: 20, snack: 10 },
  /** What a named place is worth, beside leaving them to find one. */
  namedPlace: { lunch: 32, dinner: 45, snack: 16 },
  /** By price band, from free to a splurge. */
  priceCost: {
    low: [0, 0, 10, Infinity, Infinity],
    medium: [3, 3, 0, 8, Infinity],
    high: [22, 22, 12, 0, 0],
  },
  /** Per minute from the previous stop. It breaks ties between eateries along the same route. */
  approachCost: 0.3,
  dearLunchCost: 10,
  cheapDinnerCost: 6,
  childCost: { great: -10, fine: 0, dull: 25, no: Infinity },
  dietBonus: 12,
  /** For sending people with no diet to a place that cooks for nothing else. */
  specialistCost: 22,
  lastPlanCost: 14,
  standingBonus: 60,
  /** With this long a wait, this far from the lodging, the party returns before dinner. */
  returnFirst: { minWaitMinutes: 150, minTravelMinutes: 40 },
};

export const PAUSES = {
  leastBreak: 30,
  breakMinutes: 25,
  maxCoffeeMinutes: 45,
  earliestBreak: at('14:45'),
  latestBreak: at('17:30'),
  /** A run of sights this long gets a break, though not too soon after its start. */
  longestRun: 170,
  leastRunBefore: 75,
  halfDay: 200,
  /** Of a sight that is suggested for free time. */
  leastSuitability: 0.8,
  latestLieIn: at('10:00'),
  leastFreeTime: 80,
  leastRest: 60,
  longestDetour: 45,
  /** Free time this long moves to an area where visitors stay, if one is within `longestDetour`. */
  longFreeMinutes: 140,
};

export const PRE_DINNER_WALK = {
  minGapMinutes: 135,
  /** The day's sight minutes, the walk included, as a ratio of its usual limit. */
  capacityRatio: 1.25,
  maxDayMinutes: 420,
  minDurationRatio: 0.6,
  /** Per minute. Travel is discounted because it replaces idle time. */
  detourCost: 0.6,
  /** Applies when a sight follows dinner, so that the evening does not cross town twice. */
  maxEveningDetourMinutes: 30,
  /** Per minute between the end of the walk and dinner. */
  earlyStartCost: 0.1,
};

/** Slack on every ride, and on every leg of a big group. */
export const SLACK = { ride: 3, bigGroup: 5 };

export const OUTINGS = {
  /** One for so many nights beyond the fewest that the town itself needs. */
  nightsForEach: 3,
  leastNightsInTown: { toddler: 5, child: 3, teenager: 3, adult: 3 },
  maxTownNights: 4,
  townNightsDiscount: { city: 0, beach: 1, nature: 2 },
  /** Replaces `leastNightsInTown` when a day trip is the main attraction. */
  headlineNightsInTown: 2,
  headlineHighlightCount: 2,
  leavesEarlier: 30,
  /** A long journey starts early enough to arrive by `arrivesBy`, but not before `earliestStart`. */
  arrivesBy: at('10:30'),
  earliestStart: at('06:30'),
  sightShare: 1.05,
  /** Longer than this each way wears out young children. */
  longestWithChildren: 100,
  leastSightMinutes: 100,
  /** Places closer together than this are the same place. */
  samePlaceKm: 10,
  townsBeyondKm: 20,
  townsWithinKm: 70,
  leastDaylight: 240,
  /** Each day trip in a guide is worth this share of the one before it. */
  rankDecay: 0.8,
  unguidedAppeal: 0.4,
  mostTowns: 6,
  backBeforeLastDinner: 45,
  backBy: at('20:00'),
  lateReturn: at('24:30'),
  /** In choosing its date, as shares of the outing's whole worth. */
  dayOffTarget: 0.04,
  crowds: 0.06,
  backToBack: 0.3,
  /** For each hour of essential sights that it would push off a day that stands. */
  displacedEssential: 0.1,
  townClosures: 0.5,
  leastOpenShare: 0.6,
};

export const TERMINALS = {
  arriveEarly: { flight: 120, train: 20, bus: 20, ferry: 45, cruise: 120 },
  /** For a long flight, and for a train or ferry that changes zone and so may cross a border. */
  arriveEarlier: { flight: 180, train: 75, bus: 30, ferry: 75, cruise: 120 },
  getOut: { flight: 40, train: 10, bus: 5, ferry: 20, cruise: 45 },
  passportControl: 25,
  leastInTown: 60,
  /** The way into town, where the terminal is not known. */
  transfer: { flight: 50, train: 20, bus: 20, ferry: 25, cruise: 30 },
  longFlightMinutes: 360,
  airportWithinKm: 90,
  stationWithinKm: 10,
  longestDayOutLeg: 240,
};

export const LODGING = {
  checkOutBy: at('11:00'),
  settleInMinutes: 20,
  bagsMinutes: 10,
  packingMinutes: 30,
  fromRoughArrival: 30,
  withinKm: 80,
};

export const SEARCH = {
  /** Milliseconds of a server core for each day, which the solver's own rate turns into steps. */
  millisecondsADay: 5,
  longTripMillisecondsADay: 7,
  /** Few choices need little search, however many days there are. */
  millisecondsASlot: 0.1,
  exchangePasses: 2,
  pointsAMinute: 10,
};

/** Moves between stops that are not booked yet. */
export const JOURNEYS = {
  afterBreakfast: at('09:30'),
  afterLunch: at('14:30'),
  longestAfterLunch: 240,
  tiringMinutes: 600,
};

/** The hours of a traveller's own sight are unknown, so it is kept to those that most places share. */
export const OWN_SIGHTS = {
  opens: at('10:00'),
  closes: at('18:00'),
  findingInArea: 5,
  findingInTown: 30,
};

/** The most of each kind of sight in one day. */
export const VARIETY = {
  visits: { relaxed: 4, balanced: 6, full: 8 },
  museums: 2,
  worship: 3,
  views: 2,
  greenery: 2,
  shopping: 2,
  exertions: 1,
  amusements: 1,
  leastHighlights: 2,
};

/** "Pick dates for me", counted in days on which one of the main sights is closed. */
export const DATES = {
  mainSights: 15,
  closure: 1,
  weekend: 3,
  holiday: 6,
  missedPick: 50,
  noticeDays: 2,
  shortNotice: 8,
};

/** Changing a plan that stands. The first few are what an item is worth beyond its usual worth. */
export const REPAIR = {
  inPlan: 60,
  withNotes: 400,
  held: 900,
  sameDay: 70,
  sameTime: 25,
  eveningShift: 90,
  leeway: 1.35,
  /** A day of travel that holds less than this share of what it could is filled up. */
  sparseShare: 0.6,
  /** How many other days are tried for the items that may lose their own. Each item adds at least one. */
  targetDayCount: 6,
  /** A day that closures leave with less than this ratio of its sight minutes gets new sights. */
  depletedRatio: 0.5,
  /** Most items keep their day and time in a repair, so it needs less search than a new plan. */
  searchEffort: 0.25,
};
