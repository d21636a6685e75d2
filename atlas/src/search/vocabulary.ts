function setOf(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that ask for a kind of place, as in "somewhere nice". */
export const VAGUE_WORDS = setOf('anything anywhere place someplace something somewhere wherever');

/** What people type around the name of a place, or in its stead. */
const FILLER = setOf(`
  a about an and any around at by during for from i id im in into is it its lets me my near next
  of on or our some the this to us via we with
  care choose decide find mind pick recommend show suggest
  book explore exploring fly flying go going head heading like love plan planning see stay take
  travel traveling travelling visit visiting wanna want would
  anniversary birthday break flight flights getaway holiday holidays honeymoon hotel hotels
  itinerary road sightseeing things tour trip vacation vacay
  bachelor bachelorette boys business girls hen party stag ski skiing
  couple family friends husband kids children partner solo wife
  day days night nights week weekend weeks month year today tomorrow few long short quick
  one two three four five six seven eight nine ten
  january february march april may june july august september october november december
  spring summer autumn fall winter christmas easter
  area beach center centre city coast country downtown island islands mountains old region town
  airport east eastern north northern south southern west western
  beautiful cheap cold fun good hot quiet romantic sunny warm weather
  am are be but can could decided do dont dunno hello help here hey hi home idea idk just know lol
  maybe no none not nothing nowhere null ok okay perhaps please pls probably really should sure
  surprise tbc tbd test thanks there think thinking undecided undefined unknown what whatever where yes yet you
`);

/** Names of real places that, in the middle of a sentence, are more likely just words. */
export const EVERYDAY_NAMES = setOf(`
  bar best buy central deal delta enterprise gap hit independence liberty lion male man metro
  mission mobile most much nice normal orange paradise reading sale same sea split sun sunrise
  fjords highlands lakes time union university van
`);

/** What a stop's name has beside the name of its town. */
export const STOP_WORDS = setOf(`
  aeroport aeroporto aeropuerto airport flughafen international intl
  bahnhof centraal central centrale estacao estacion gare hauptbahnhof hbf railway station stazione
  shin ville train bus coach cruise ferry harbor harbour pier port terminal
`);

export function isFiller(word: string): boolean {
  return FILLER.has(word) || VAGUE_WORDS.has(word) || /^\d/.test(word);
}
