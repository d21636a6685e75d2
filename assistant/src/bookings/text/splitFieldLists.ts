/** Three concatenated SMS segments. */
const MAX_MESSAGE_LENGTH = 480;
const MIN_LABELLED_FIELD_COUNT = 3;
/** Excludes the commas within a value: "May 14, 2027", "14 May, 08:00" and "Portland, OR". */
const FIELD_SEPARATOR = /;|,(?! \d+\b| [a-z]{2}(?:,|$))/i;
const LABELLED_FIELD = /^(?<label>\D+?)[ .#]*:\s*(?<value>.*)/;
/** These are cues only before a colon: "Sta" is also in the names of stations. */
const LABELS_BY_ABBREVIATION = new Map([
  ['doj', 'departure date'],
  ['dp', 'departure'],
  ['part', 'departure'],
  ['sta', 'arrival'],
  ['src', 'origin'],
  ['dst', 'destination'],
  ['dest', 'destination'],
  ['loc', 'locator'],
  ['res', 'reservation'],
  ['tkt', 'ticket'],
]);

/**
 * Splits SMS text such as "PNR:123,TRN:456,DOJ:14-05-27" into messages with one field on each line.
 * Returns an empty array for any other text.
 */
export function splitFieldLists(text: string): string[] {
  const lines = text.split('\n');
  const firstIndex = lines.findIndex(isFieldList);
  const firstLabel = lines[firstIndex]?.split(':')[0];
  if (!firstLabel) return [];

  const messages: string[][] = [[]];
  lines.forEach((line, index) => {
    // Messages from one sender all start with the same label.
    if (index > firstIndex && line.startsWith(`${firstLabel}:`)) messages.push([]);
    messages.at(-1)?.push(line);
  });
  if (messages.some((message) => message.join('\n').length > MAX_MESSAGE_LENGTH)) return [];
  return messages.map((message) => message.flatMap(splitFields).map(expandLabel).join('\n'));
}

function isFieldList(line: string): boolean {
  return (
    line.length <= MAX_MESSAGE_LENGTH &&
    splitFields(line).filter((field) => LABELLED_FIELD.test(field)).length >=
      MIN_LABELLED_FIELD_COUNT
  );
}

function splitFields(line: string): string[] {
  return line
    .split(FIELD_SEPARATOR)
    .map((field) => field.trim())
    .filter(Boolean);
}

function expandLabel(field: string): string {
  const { label, value } = LABELLED_FIELD.exec(field)?.groups ?? {};
  if (!label) return field;
  const expanded = label.replace(
    /\p{L}+/gu,
    (word) => LABELS_BY_ABBREVIATION.get(word.toLowerCase()) ?? word,
  );
  return `${label === label.toUpperCase() ? expanded.toUpperCase() : expanded}: ${value}`;
}
