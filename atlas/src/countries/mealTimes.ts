import { type Span, toMinutes } from '@daymark/core/time/clock';

import type { MealTimes } from '../atlas';

type Habit = [lunch: string, dinner: string, countries: string];

const USUAL_HABIT: Habit = ['12:00-14:00', '18:30-20:30', ''];

/** Model-written: the earliest and latest times at which people sit down in restaurants. */
const HABITS: Habit[] = [
  ['11:30-13:00', '17:30-19:30', 'CN KP MN TW'],
  ['11:30-13:30', '17:30-20:00', 'AX FI FO GL NO SJ'],
  ['11:30-13:30', '18:00-20:00', 'DK JP KH KR LA MM PH SE TL VN'],
  ['11:30-13:30', '18:00-20:30', 'AS CA FM GU IS MH MP PR PW TH US VI'],
  ['12:00-13:30', '18:00-20:00', 'AU CK CR FJ HN KI NF NI NL NR NU NZ PG SB SV TO TV VU WS'],
  ['12:00-13:30', '18:00-20:30', 'AT CZ DE EE LT LV SK'],
  ['12:00-13:30', '18:30-20:30', 'BE CH LI LU NC PF'],
  ['12:00-13:45', '19:15-21:00', 'BL FR GF GP MC MF MQ PM RE YT'],
  ['12:00-14:00', '19:00-21:00', 'AO BO CO CV DO EC GW HK MO MZ PA ST VE'],
  ['12:00-14:00', '19:30-21:30', 'BR PY'],
  ['12:30-14:00', '19:30-21:15', 'IT MT PT SM VA'],
  ['12:30-14:30', '19:00-21:00', 'AL BG CU GI HR IL LK MD MV RO TJ TM TR UZ'],
  ['12:30-14:30', '19:30-21:30', 'BF BJ CG CI CM DJ DZ EH GA GN MA ML MR NE PE SN TD TG TN'],
  ['13:00-14:30', '18:30-20:30', 'BY KG KZ PL RU UA'],
  ['13:00-14:30', '19:30-21:30', 'AE AM AZ BA BD GE IN ME MK RS XK'],
  ['13:00-14:30', '20:00-21:30', 'CL'],
  ['13:00-14:30', '20:30-22:00', 'AR UY'],
  ['13:00-15:00', '20:00-22:00', 'BH CY EG GR IQ IR JO KW LB LY OM PK PS QA SA SD SY YE'],
  ['13:30-15:00', '19:30-21:30', 'MX'],
  ['13:30-15:00', '20:30-22:00', 'AD ES'],
];

export function mealTimesIn(country: string): MealTimes {
  const [lunch, dinner] =
    HABITS.find(([, , countries]) => countries.split(' ').includes(country)) ?? USUAL_HABIT;
  return { lunch: toSpan(lunch), dinner: toSpan(dinner) };
}

function toSpan(range: string): Span {
  const [from = '', to = ''] = range.split('-');
  return [toMinutes(from), toMinutes(to)];
}
