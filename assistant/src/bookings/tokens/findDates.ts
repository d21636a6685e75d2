import { ENGLISH } from '../words/english';
import { GERMAN } from '../words/german';
import { entriesOf, type Language } from '../words/language';
import type { Groups, Sheet } from './sheet';
import type { WrittenDate } from './token';

const START = String.raw`(?<![a-z\d]|\d[:.,/])`;
const DAY = String.raw`(?<day>[0-3]?\d)(?:st|nd|rd|th|er|°|o(?= ))?`;
/** Keeps the hour of "14 May 06:25" from being read as a year or a day. */
const NOT_A_TIME = String.raw`(?!\d|[:.h]\d| ?[ap]\.? ?m\b| ?(?:h|uhr|hrs)\b)`;
const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)(?!\d)`;
const ANY_YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d)(?!\d|:\d)`;

/** Takes the dates from a sheet, the least mistakable forms first. */
export function findDates(sheet: Sheet, languages: Language[], thisYear: number): void {
  const months = numbered(languages.map((language) => language.months));
  const weekdays = numbered(languages.map((language) => language.weekdays));
  const weekday = String.raw`(?<weekday>${anyOf(weekdays)})\.?,?[ \t]?(?:[-·] |the |den |der )?`;
  const month = String.raw`(?<month>${anyOf(months)})(?![a-z])`;
  const dayMonth = String.raw`${DAY}\.?(?:[ \t/-]| de | of | / )?${month}`;
  const monthDay = String.raw`(?<month>${anyOf(numbered([ENGLISH.months]))})\.?[ /-]?(?:the )?${DAY}`;
  const nearYears = [-1, 0, 1].map((offset) => (thisYear + offset) % 100).join('|');

  const take = (form: string, isOrderOpen = false): void =>
    sheet.take(new RegExp(`${START}(?:${weekday})?${form}`, 'g'), (groups) => {
      const date = {
        ...readDate(groups, months),
        weekday: weekdays.get(groups.weekday ?? ''),
        isOrderOpen,
      };
      return isPossible(date) ? { date } : undefined;
    });

  take(String.raw`${FULL_YEAR}[-/.年](?<month>\d\d?)[-/.月](?<day>\d\d?)(?!\d)(?:t(?=\d)|日)?`);
  take(String.raw`(?<day>\d\d?)\.(?<month>\d\d?)\.${ANY_YEAR}`);
  take(String.raw`(?<day>\d\d?)\. (?<month>\d\d?)\. ${FULL_YEAR}`);
  take(String.raw`(?<day>\d\d?)(?<mark>[/.-])(?<month>\d\d?)\k<mark>${ANY_YEAR}`, true);
  take(String.raw`${monthDay}(?:,\s?|[ /-])${FULL_YEAR}`);
  take(String.raw`${dayMonth}(?:[/-]| / )?${ANY_YEAR}`);
  take(String.raw`${dayMonth}\.?,?[ \t]'?(?<year>(?:20)?(?:${nearYears}))${NOT_A_TIME}(?![a-z])`);
  // After "15MAY", 2035 is a time.
  take(String.raw`${DAY}${month}`);
  take(String.raw`${dayMonth}(?:\.?,?\s(?:del? )?${FULL_YEAR})?`);
  take(String.raw`${monthDay}${NOT_A_TIME}(?![a-z])`);
  take(String.raw`${DAY}(?:\sde)?\s${month}(?:\s(?:de\s)?${FULL_YEAR})?`);
  take(String.raw`${month}\n${DAY},\s${FULL_YEAR}`);
  take(
    String.raw`(?<=[a-z]{2}\.?,? )(?!24/7|1/[12]\b|2/2)(?<day>\d\d?)/(?<month>\d\d?)(?![\d/a-z])`,
    true,
  );
  take(String.raw`(?<day>\d\d)/(?<month>\d\d)(?![\d/a-z])`, true);
  take(String.raw`(?<day>\d\d?)\.(?<month>\d\d?)\.(?=\t| \d\d?:)`);
  take(String.raw`(?<day>\d\d)\.(?<month>\d\d)(?=,?[ \t]\d\d?:\d\d)`);
  if (languages.includes(GERMAN)) take(String.raw`(?<!um )(?<day>\d\d?)\.(?<month>\d\d?)\.(?!\d)`);
}

function readDate({ day, month = '', year }: Groups, months: Map<string, number>): WrittenDate {
  return {
    day: Number(day),
    month: months.get(month) ?? Number(month),
    year: year === undefined ? undefined : Number(year.padStart(4, '20')),
  };
}

function isPossible({ day, month, isOrderOpen }: WrittenDate): boolean {
  const [asMonth, asDay] = isOrderOpen
    ? [Math.min(day, month), Math.max(day, month)]
    : [month, day];
  return asMonth >= 1 && asMonth <= 12 && asDay >= 1 && asDay <= 31;
}

function numbered(lists: string[]): Map<string, number> {
  return new Map(
    lists.flatMap((list) =>
      entriesOf(list).flatMap((entry, index) =>
        entry.split(' ').map((name) => [name, index + 1] as const),
      ),
    ),
  );
}

function anyOf(names: Map<string, number>): string {
  return [...names.keys()].sort((one, other) => other.length - one.length).join('|');
}
