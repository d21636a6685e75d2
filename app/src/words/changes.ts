import { formatCount } from '@daymark/core/wording/grammar';

export const changeWords = {
  added: 'Added',
  removed: 'Removed',
  movedTo: (when: string) => `Moves to ${when}`,
  movedFrom: (when: string) => `From ${when}`,
  was: (before: string) => `Was ${before}`,
  wasTitled: (title: string) => `Was “${title}”`,
  insteadOf: (now: string, before: string) => `${now} instead of ${before}`,
  note: (text: string) => `Note: ${text}`,
  noteRemoved: 'Note removed',
  otherDay: 'Another day',
  showRetimed: (count: number) => `Show ${formatCount(count, 'time change')}`,
  moreDays: (days: number) => `Show ${formatCount(days, 'more day')}`,
};
