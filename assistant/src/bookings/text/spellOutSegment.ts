const TIME = String.raw`\d{3,4}[apnm]?`;
const SEGMENT = new RegExp(
  [
    String.raw`^(?:\d{1,2}\s?\.?\s)?(?<airline>[a-z\d]{2})\s?(?<digits>\d{1,4})\s?[a-z]?`,
    String.raw`(?<date>\d\d?[a-z]{3}(?:\d\d)?)(?:\s[a-z\d]{1,2})?`,
    String.raw`(?<from>[a-z]{3})\s?(?<to>[a-z]{3})(?:\s[a-z]{2}\d{1,2})?(?:\s\d{4}\s[a-z\d]{1,2}(?=\s\d{4}\s\d{4})|\s[a-z\d]{1,2})?`,
    String.raw`(?<depart>${TIME})`,
    String.raw`#?(?<arrive>${TIME})(?![a-z\d])(?:\+\d)?(?<rest>.*)`,
  ].join(String.raw`\s`),
  'i',
);

/** Rewrites a line of an agent's booking system, such as "2 SQ 335 W 27DEC 1 CDGSIN HK1 1045 0635". */
export function spellOutSegment(line: string): string {
  const {
    airline,
    digits,
    date,
    from,
    to,
    depart,
    arrive,
    rest = '',
  } = SEGMENT.exec(line)?.groups ?? {};
  if (!depart || !arrive) return line;
  const locator = /\/(?:[a-z\d]{4}\s)?([a-z\d]{6})\b/i.exec(rest)?.[1];
  const spelt = `flight ${airline}${digits}\t${date}\t(${from}) ${withColon(depart)} - (${to}) ${withColon(arrive)}${locator ? `\tpnr: ${locator}` : ''}`;
  return line === line.toLowerCase() ? spelt : spelt.toUpperCase();
}

/** N is noon and M is midnight. */
function withColon(time: string): string {
  return time
    .replace(/(\d\d\D?)$/, ':$1')
    .replace(/n$/i, 'p')
    .replace(/m$/i, 'a');
}
