import { z } from 'zod';

import { sharedContentSchema } from '../sharing/sharedContent';
import { shareLinkSchema, shareTargetSchema } from '../sharing/shareLink';
import { tripDetailSchema } from '../trips/trip';
import { fileReplySchema } from './binary';
import { emptySchema, type Endpoints, idParamsSchema } from './endpoint';

const tokenParamsSchema = z.object({ token: z.string() });

export const sharingEndpoints = {
  createShareLink: {
    summary: 'Create a read-only link to a trip, a hotel or a stay',
    method: 'POST',
    path: '/shares',
    access: 'member',
    rate: 'costly',
    body: shareTargetSchema,
    reply: shareLinkSchema,
  },
  listShareLinks: {
    summary: "The caller's links that are not revoked, newest first",
    method: 'GET',
    path: '/shares',
    access: 'member',
    reply: z.object({ links: z.array(shareLinkSchema) }),
  },
  revokeShareLink: {
    summary: 'Revoke a link',
    method: 'DELETE',
    path: '/shares/:id',
    access: 'member',
    params: idParamsSchema,
    reply: emptySchema,
  },
  getSharedContent: {
    summary: 'What a link shows: JSON, or a page if Accept prefers text/html. 410 once revoked',
    method: 'GET',
    path: '/shared/:token',
    access: 'public',
    params: tokenParamsSchema,
    reply: sharedContentSchema,
  },
  copySharedTrip: {
    summary: "Copy a shared trip's plan to the caller's trips. It uses no plan from the quota",
    method: 'POST',
    path: '/trips/copy',
    access: 'member',
    rate: 'costly',
    body: tokenParamsSchema.extend({
      /** The id of the copy. Generating it on the client makes the request idempotent. */
      tripId: z.uuid().toLowerCase().optional(),
    }),
    reply: tripDetailSchema,
  },
  exportCalendar: {
    summary: "A trip's plan, transport and stays as an iCalendar file",
    method: 'GET',
    path: '/trips/:id/calendar.ics',
    access: 'guest',
    params: idParamsSchema,
    reply: fileReplySchema,
  },
  exportPrintablePlan: {
    summary: 'A self-contained HTML file of a trip for printing, with its notes and references',
    method: 'GET',
    path: '/trips/:id/plan.html',
    access: 'guest',
    params: idParamsSchema,
    query: z.object({
      clock: z.enum(['12', '24']).default('24'),
      dateOrder: z.enum(['day-first', 'month-first']).default('day-first'),
    }),
    reply: fileReplySchema,
  },
} as const satisfies Endpoints;
