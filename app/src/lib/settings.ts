import { timeZoneSchema } from '@daymark/core/time/zones';
import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';

const MONDAY = 1;
const SUNDAY = 7;

export const settingsSchema = z.object({
  clock: z.enum(['12', '24']),
  units: z.enum(['metric', 'imperial']),
  dateOrder: z.enum(['day-first', 'month-first']),
  /** 1 for Monday to 7 for Sunday. */
  firstWeekday: z.int().min(MONDAY).max(SUNDAY),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readPhoneSettings(): Settings {
  const [{ languageTag, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const locale = usableLocale(languageTag);
  const sample = new Date(2000, 10, 23).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'numeric',
  });
  const isMonthFirst = sample.indexOf('11') < sample.indexOf('23');
  // A browser tells only its language, so the clock and the week follow from that.
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  const usualFirstWeekday = isMonthFirst ? SUNDAY : MONDAY;
  return {
    clock: (uses24hourClock ?? !hour12) ? '24' : '12',
    units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    dateOrder: isMonthFirst ? 'month-first' : 'day-first',
    // The phone counts from 1 for Sunday.
    firstWeekday: firstWeekday ? firstWeekday - 1 || SUNDAY : usualFirstWeekday,
  };
}

export function getPhoneLocale(): string | undefined {
  return usableLocale(getLocales()[0].languageTag);
}

export function phoneTimeZone(): string {
  return timeZoneSchema.catch('UTC').parse(getCalendars()[0].timeZone);
}

/** Some systems report tags such as "en-US@posix", which Intl throws on. */
function usableLocale(tag: string): string | undefined {
  try {
    return Intl.getCanonicalLocales(tag)[0];
  } catch {
    return undefined;
  }
}
