import {
  MAX_ATTACHMENT_MB,
  MAX_ATTACHMENTS_PER_BOOKING,
} from '@daymark/core/attachments/attachment';

export const ticketWords = {
  title: 'Ticket',
  heading: 'Tickets',
  hint: 'Photos and PDFs that open with no signal',
  defaultPhotoName: 'Ticket photo.jpg',
  sources: {
    camera: 'Take photo',
    photos: 'Choose photo',
    documents: 'Choose file',
  },
  adding: 'Saving your ticket',
  open: (name: string) => `Open ticket ${name}`,
  remove: (name: string) => `Remove ${name}`,
  removed: (name: string) => `Removed ${name}`,
  count: (count: number) => (count === 1 ? 'Ticket' : `${count} tickets`),
  position: (index: number, count: number) => `Ticket ${index + 1} of ${count}`,
  previous: 'Previous ticket',
  next: 'Next ticket',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  status: {
    saved: 'Saved offline',
    uploadPending: 'On this device, not backed up yet',
    uploadRefused: (reason: string) => `Only on this device. ${reason}`,
    downloadPending: 'Not on this device yet',
  },
  notOnDevice: 'It downloads by itself as soon as you have a connection.',
  pdfReady: {
    title: 'Your ticket is a PDF',
    message: 'It is saved on this device, and opens with no signal.',
    action: 'Open PDF',
  },
  noViewer: 'No app on this device could open that. Install a PDF viewer and try again.',
  damaged: { title: "This ticket can't be shown", message: 'Remove it and attach it again.' },
  allowAccess: 'Allow photo access in Settings',
  openSettings: 'Open Settings',
  tooLarge: (name: string) =>
    `${name} is too large. A ticket can be up to ${MAX_ATTACHMENT_MB} MB.`,
  tooMany: `A booking holds up to ${MAX_ATTACHMENTS_PER_BOOKING} tickets. Remove one first.`,
  unreadable: (name: string) =>
    `${name} couldn't be read on this device. Use a JPEG, a PNG or a PDF, or take a screenshot of it.`,
  notPicked: "That couldn't be attached. Try again.",
  notBackedUp: (name: string, reason: string) => `${name} is only on this device. ${reason}`,
};
