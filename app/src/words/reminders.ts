import { joinDetails } from '@daymark/core/wording/grammar';

export const reminderWords = {
  heading: 'Notifications',
  label: 'Morning reminders',
  detail: (time: string) => `${time} local time, each trip day`,
  browserLimit: 'A browser shows them only while Daymark is open.',
  next: 'Next reminder',
  denied: 'Notifications are off, so your morning reminders can’t reach you.',
  allowInBrowser: 'Allow them in this site’s settings in your browser.',
  unsupported: 'This browser can’t show reminders. The Daymark app for your phone can.',
  allow: 'Allow',
  openSettings: 'Open Settings',
  title: (tripTitle: string, dayNumber: number | undefined) =>
    joinDetails(tripTitle, dayNumber ? `Day ${dayNumber}` : 'Departure day'),
  firstItem: (title: string, time: string) => `First up at ${time}: ${title}`,
  emptyDay: 'Nothing is planned. The day is yours.',
};
