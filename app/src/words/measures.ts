import { formatCount } from '@daymark/core/wording/grammar';
import { Info } from 'luxon';

import { preventLineBreaks } from './grammar';

const language = { locale: 'en-US' };

export const measureWords = {
  months: {
    long: Info.months('long', language),
    short: Info.months('short', language),
    narrow: Info.months('narrow', language),
  },
  weekdays: {
    long: Info.weekdays('long', language),
    short: Info.weekdays('short', language),
    narrow: Info.weekdays('narrow', language),
  },
  allYear: 'All year',
  timeParts: { hour: 'Hour', minute: 'Minute', period: 'AM or PM' },
  am: 'AM',
  pm: 'PM',
  duration: (hours: number, minutes: number) => {
    if (hours === 0) return preventLineBreaks(`${minutes} min`);
    if (minutes === 0) return preventLineBreaks(`${hours} h`);
    return preventLineBreaks(`${hours} h ${String(minutes).padStart(2, '0')}`);
  },
  nights: (nights: number) =>
    nights === 0 ? 'One day' : preventLineBreaks(formatCount(nights, 'night')),
  daysAway: (days: number) => {
    if (days === 0) return 'Today';
    if (Math.abs(days) === 1) return days > 0 ? 'Tomorrow' : 'Yesterday';
    return days > 0 ? `${days} days away` : `${-days} days ago`;
  },
  calendar: {
    month: 'Month',
    selected: 'selected',
    previous: 'Previous month',
    next: 'Next month',
    pickFirst: 'Tap your first day',
    pickLast: 'Now tap your last day',
  },
};
