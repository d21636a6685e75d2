const COMPASS_POINT = '(north|south|east|west){1,2}(ern)?';
const AREA_MODIFIER = `(old|new|historic|ancient|walled|upper|lower|city|town|central|national|${COMPASS_POINT})`;
const AREA_NOUN = `(centre|town|city|quarter|medina|harbour|port|market|park|valley|coast|bank|side|end|waterfront|riverside|seafront|${COMPASS_POINT})`;

/** A name with no proper noun in it: "Centre", "Old Town", "Upper East Side". */
const GENERIC_AREA_PATTERN = new RegExp(`^(${AREA_MODIFIER} )*${AREA_NOUN}$`, 'i');
/** A name that ends in a noun that takes an article: "Latin Quarter", "Sacsayhuamán hills". */
const COMMON_NOUN_AREA_PATTERN =
  /^(?!The ).+ ([Qq]uarter|[Dd]istrict|[Cc]oast|Peninsula|Islands|Strip|bank|road|valley|(foot)?hills|basins|parks|passes|peaks)$/;
const LINEAR_AREA_PATTERN = /\b(coast|bank|road|strip|side|waterfront|riverside|seafront)$/i;

export function lengthInWords(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

/** A name such as teamLab keeps its own spelling. */
export function capitalise(text: string): string {
  if (/^\p{Ll}+\p{Lu}/u.test(text)) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A name as it reads inside a sentence: "Lunch in the City". */
export function midSentence(name: string): string {
  return name.replace(/^(The|An?) /, (article) => article.toLowerCase());
}

export function isGenericAreaName(name: string): boolean {
  return GENERIC_AREA_PATTERN.test(name);
}

/** Returns an area's name as it reads inside a sentence: "Alfama", but "the historic centre". */
export function formatAreaName(name: string): string {
  if (isGenericAreaName(name)) {
    const isTitleCase = / \p{Lu}/u.test(name);
    return `the ${isTitleCase ? name : name.toLowerCase()}`;
  }
  return COMMON_NOUN_AREA_PATTERN.test(name) ? `the ${name}` : midSentence(name);
}

export function inArea(name: string): string {
  return `${LINEAR_AREA_PATTERN.test(name) ? 'on' : 'in'} ${formatAreaName(name)}`;
}
