import { randomUUID } from 'node:crypto';

import { BINARY_MIME } from '@daymark/core/api/binary';
import { everyDay, everyItem } from '@daymark/core/plan/day';
import { MAX_ACTIVE_LINKS_PER_USER } from '@daymark/core/sharing/shareLink';
import { planTrip } from '@daymark/planner/planTrip';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { shareLinks } from '../src/features/shares/tables';
import { stays } from '../src/features/stays/tables';
import { TRAIN, type Traveller, type TripFields } from './support/client';
import { atlas, PUBLIC_URL, useTestServer } from './support/testServer';

const server = await useTestServer({
  planner: { threads: 1, plan: async ({ brief }) => planTrip(atlas, brief), close: async () => {} },
});

const ONE_NIGHT = { startDate: '2031-05-08', endDate: '2031-05-09' };

const fetchLink = ({ token }: { token: string }, accept = 'text/html', userAgent = 'Firefox') =>
  server.app.http.inject({ url: `/shared/${token}`, headers: { accept, 'user-agent': userAgent } });

const downloadFile = ({ accessToken }: Traveller, url: string) =>
  server.app.http.inject({ url, headers: { authorization: `Bearer ${accessToken}` } });

async function createSharedTrip(fields: TripFields = ONE_NIGHT) {
  const owner = await server.login('free', {
    email: `${randomUUID()}@example.com`,
    passport: 'IN',
  });
  const trip = await owner.build(fields);
  const link = await owner.createShareLink({ body: { targetType: 'trip', targetId: trip.id } });
  return { owner, trip, link, params: { id: trip.id } };
}

/** A shared trip that holds every kind of private data, and the strings that would reveal it. */
async function createTripWithSecrets() {
  const { owner, trip, link, params } = await createSharedTrip({ ...ONE_NIGHT, diets: ['halal'] });
  const tripId = trip.id;
  const flight = await owner.addBooking({
    body: { ...TRAIN, type: 'flight', reference: 'QX7K2M', tripId },
  });
  const stay = await owner.addStay({
    body: { tripId, hotelName: 'Casa do Rio', checkIn: trip.startDate, checkOut: trip.endDate },
  });
  const payment = {
    providerReservationId: 'RSV-55120',
    paymentId: 'pay_90817',
    totalPrice: '412.57',
  };
  await server.db.update(stays).set(payment).where(eq(stays.id, stay.id));

  const attachmentId = randomUUID();
  const upload = await server.app.http.inject({
    method: 'POST',
    url: '/attachments',
    query: { id: attachmentId, bookingId: flight.id, name: 'my-ticket.png' },
    headers: { authorization: `Bearer ${owner.accessToken}`, 'content-type': BINARY_MIME },
    body: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .png()
      .toBuffer(),
  });
  expect(upload.statusCode).toBe(200);

  const flightItem = everyItem(await owner.read(trip)).find(({ bookingId }) => bookingId)!;
  await owner.reviseItem({
    params: { id: flightItem.id },
    body: { title: 'Flight QX7K2M', notes: 'Seat 14C' },
  });
  const sight = everyItem(await owner.read(trip)).find(({ kind }) => kind === 'sight')!;
  await owner.reviseItem({ params: { id: sight.id }, body: { notes: 'Door code 7741' } });
  await owner.sendMessage({ params, body: { text: 'a surprise party' } });

  const secrets = [
    ...['QX7K2M', 'Seat 14C', 'Door code 7741', 'a surprise party', 'my-ticket.png', attachmentId],
    ...Object.values(payment),
    owner.user.email!,
    owner.user.id,
  ];
  return { owner, trip, flight, stay, link, secrets };
}

describe('a share link', () => {
  it.each(['text/html', 'application/json'])(
    'F12: shows the itinerary and no private data as %s',
    async (accept) => {
      const { link, secrets } = await createTripWithSecrets();
      const { statusCode, body } = await fetchLink(link, accept);
      expect(statusCode).toBe(200);
      expect(body).toContain('Lisbon → Porto');
      expect(body).toContain('Casa do Rio');
      expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);
      expect(body).not.toMatch(/\bpassport|\bvisa\b/i);
    },
  );

  it('shows a stay without its reservation, payment or price', async () => {
    const { owner, stay } = await createTripWithSecrets();
    const link = await owner.createShareLink({ body: { targetType: 'stay', targetId: stay.id } });
    expect((await fetchLink(link, 'application/json')).json().stay).toEqual({
      hotelName: 'Casa do Rio',
      checkIn: '2031-05-08',
      checkOut: '2031-05-09',
      status: 'confirmed',
      rooms: [],
      hotel: null,
    });
  });

  it("cannot be created for another user's stay", async () => {
    const { stay } = await createTripWithSecrets();
    const otherUser = await server.login('free');
    await expect(
      otherUser.createShareLink({ body: { targetType: 'stay', targetId: stay.id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it("shows the trip's current title, escaped", async () => {
    const { owner, link, params } = await createSharedTrip();
    await owner.updateTrip({ params, body: { title: '"><b>Ours</b>' } });
    const { body } = await fetchLink(link);
    expect(body).toContain('&#34;&#62;&#60;b&#62;Ours');
    expect(body).not.toContain('<b>Ours');
  });

  it('returns 410 and leaves the list once revoked', async () => {
    const { owner, link } = await createSharedTrip();
    expect(await owner.listShareLinks({})).toEqual({ links: [link] });
    await owner.revokeShareLink({ params: { id: link.id } });

    expect(await owner.listShareLinks({})).toEqual({ links: [] });
    for (const accept of ['text/html', 'application/json']) {
      const { statusCode, body } = await fetchLink(link, accept);
      expect(statusCode).toBe(410);
      expect(body).toContain('Link no longer available');
    }
  });

  it('is deleted with its trip', async () => {
    const { owner, link, params } = await createSharedTrip();
    await owner.deleteTrip({ params });
    expect(await owner.listShareLinks({})).toEqual({ links: [] });
    expect((await fetchLink(link)).statusCode).toBe(404);
  });

  it.each(['unknown', '%00'])('returns a 404 page for the token %s', async (token) => {
    const { statusCode, body } = await fetchLink({ token });
    expect(statusCode).toBe(404);
    expect(body).toContain('Link no longer available');
  });

  it('is refused once the user has the maximum number of active links', async () => {
    const { owner, trip } = await createSharedTrip();
    const body = { targetType: 'trip', targetId: trip.id } as const;
    const createRow = () => ({ ...body, ownerId: owner.user.id, token: randomUUID(), title: '' });
    await server.db
      .insert(shareLinks)
      .values(Array.from({ length: MAX_ACTIVE_LINKS_PER_USER - 1 }, createRow));
    await expect(owner.createShareLink({ body })).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('the shared page', () => {
  it('shows an edit made after it was first viewed', async () => {
    const { owner, trip, link } = await createSharedTrip();
    await fetchLink(link);
    await owner.reviseItem({ params: trip.days[0]!.items[0]!, body: { title: 'Custard tarts' } });
    expect((await fetchLink(link)).body).toContain('Custard tarts');
  });

  it('shows a stay that was renamed after it was first viewed', async () => {
    const stay = { hotelName: 'Casa do Rio', checkIn: '2031-05-08', checkOut: '2031-05-09' };
    const { owner, trip, link } = await createSharedTrip({ ...ONE_NIGHT, stays: [stay] });
    await fetchLink(link);
    await owner.reviseStay({ params: trip.stays[0]!, body: { hotelName: 'Casa do Mar' } });
    expect((await fetchLink(link)).body).toContain('<h3>Casa do Mar</h3>');
  });

  it('omits a booking that was deleted after it was first viewed', async () => {
    const { owner, trip, link } = await createSharedTrip({ ...ONE_NIGHT, bookings: [TRAIN] });
    expect((await fetchLink(link)).body).toContain('Lisbon → Porto');
    await owner.deleteBooking({ params: trip.bookings[0]! });
    expect((await fetchLink(link)).body).not.toContain('Lisbon → Porto');
  });

  it("uses each visitor's own clock format", async () => {
    const { link } = await createSharedTrip();
    await fetchLink(link);
    const headers = { accept: 'text/html', 'accept-language': 'en-US' };
    const { body } = await server.app.http.inject({ url: `/shared/${link.token}`, headers });
    expect(body).toContain('<small>AM</small>');
  });

  it.each([
    ['curl/8.5.0', 'application/json'],
    ['WhatsApp/2.23.20.0', 'text/html'],
    ['facebookexternalhit/1.1', 'text/html'],
  ])('answers %s, which accepts any type, with %s', async (userAgent, expectedType) => {
    const { headers } = await fetchLink({ token: 'unknown' }, '*/*', userAgent);
    expect(headers['content-type']).toContain(expectedType);
  });

  it('is not indexed or cached, and has no script', async () => {
    const { headers, body } = await fetchLink((await createSharedTrip()).link);
    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
    expect(body).not.toContain('<script');
  });

  it('names a JPEG preview image', async () => {
    const { body } = await fetchLink((await createSharedTrip()).link);
    const imageUrl = /property="og:image" content="(.+?)"/.exec(body)![1]!;
    expect(new URL(imageUrl).origin).toBe(PUBLIC_URL);
    const { rawPayload } = await server.app.http.inject(new URL(imageUrl).pathname);
    expect(await sharp(rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });
});

describe('copying a shared trip', () => {
  it("keeps the sights and drops the owner's bookings, notes and diet", async () => {
    const { owner, trip, link, secrets } = await createTripWithSecrets();
    const recipient = await server.login('free');
    const copy = await recipient.copySharedTrip({ body: { token: link.token } });

    const listSightIds = (plan: typeof copy) =>
      everyItem(plan).flatMap(({ sightId }) => sightId ?? []);
    expect(listSightIds(copy)).toEqual(
      expect.arrayContaining(listSightIds(await owner.read(trip))),
    );
    expect(copy).toMatchObject({ bookings: [], stays: [], preferences: { diets: [] } });
    expect(secrets.filter((secret) => JSON.stringify(copy).includes(secret))).toEqual([]);
  });

  it('uses no quota', async () => {
    const { link } = await createSharedTrip();
    const recipient = await server.login('free');
    await recipient.copySharedTrip({ body: { token: link.token } });
    expect(await recipient.plansUsed()).toBe(0);
  });

  it('creates one trip when the request is repeated', async () => {
    const { link } = await createSharedTrip();
    const recipient = await server.login('free');
    const body = { token: link.token, tripId: randomUUID() };
    await recipient.copySharedTrip({ body });
    await recipient.copySharedTrip({ body });
    expect((await recipient.listTrips({})).trips).toHaveLength(1);
  });

  it('returns 410 for a revoked link', async () => {
    const { owner, link } = await createSharedTrip();
    await owner.revokeShareLink({ params: { id: link.id } });
    await expect(owner.copySharedTrip({ body: { token: link.token } })).rejects.toMatchObject({
      status: 410,
    });
  });
});

describe('the calendar export', () => {
  async function readEvent(owner: Traveller, tripId: string, uid: string) {
    const { body } = await downloadFile(owner, `/trips/${tripId}/calendar.ics`);
    const event = body.split('BEGIN:VEVENT').find((text) => text.includes(`UID:${uid}`))!;
    return event.replaceAll('\r\n ', '').split('\r\n');
  }

  it("F13: writes an item's local times in UTC", async () => {
    const { owner, trip } = await createSharedTrip({
      placeId: 'kyoto',
      startDate: '2027-10-05',
      endDate: '2027-10-05',
    });
    const { id } = trip.days[0]!.items[0]!;
    await owner.reviseItem({ params: { id }, body: { startTime: '09:30', endTime: '11:00' } });
    expect(await readEvent(owner, trip.id, id)).toEqual(
      expect.arrayContaining(['DTSTART:20271005T003000Z', 'DTEND:20271005T020000Z']),
    );
  });

  it('follows a change of UTC offset during the night before', async () => {
    const { owner, trip } = await createSharedTrip({
      placeId: 'paris',
      startDate: '2027-10-31',
      endDate: '2027-10-31',
    });
    const { id } = trip.days[0]!.items[0]!;
    await owner.reviseItem({ params: { id }, body: { startTime: '09:30', endTime: '11:00' } });
    expect(await readEvent(owner, trip.id, id)).toContain('DTSTART:20271031T083000Z');
  });

  it('F13: writes a flight between two zones in UTC', async () => {
    const flight = {
      type: 'flight',
      fromName: 'Osaka',
      departAt: '2027-10-08T10:00:00+09:00',
      departTz: 'Asia/Tokyo',
      toName: 'Taipei',
      arriveAt: '2027-10-08T12:05:00+08:00',
      arriveTz: 'Asia/Taipei',
    } as const;
    const { owner, trip } = await createSharedTrip({
      placeId: 'kyoto',
      startDate: '2027-10-07',
      endDate: '2027-10-08',
      bookings: [flight],
    });
    expect(await readEvent(owner, trip.id, trip.bookings[0]!.id)).toEqual(
      expect.arrayContaining(['DTSTART:20271008T010000Z', 'DTEND:20271008T040500Z']),
    );
  });

  it("uses the previous stop's zone for the morning before a journey", async () => {
    const { owner, trip } = await createSharedTrip({
      endDate: '2031-05-08',
      laterStops: [{ placeId: 'paris', nights: 1 }],
    });
    const { id } = everyDay(trip)[1]!.items.find(({ role }) => role === 'check-out')!;
    await owner.reviseItem({ params: { id }, body: { startTime: '06:00', endTime: null } });
    expect(await readEvent(owner, trip.id, id)).toContain('DTSTART:20310507T050000Z');
  });

  it("writes a stay as an all-day event under its hotel's name", async () => {
    const stay = { hotelName: 'Casa do Rio', checkIn: '2031-05-08', checkOut: '2031-05-09' };
    const { owner, trip } = await createSharedTrip({ ...ONE_NIGHT, stays: [stay] });
    expect(await readEvent(owner, trip.id, trip.stays[0]!.id)).toEqual(
      expect.arrayContaining([
        'SUMMARY:Casa do Rio',
        'DTSTART;VALUE=DATE:20310508',
        'DTEND;VALUE=DATE:20310509',
      ]),
    );
  });

  it("includes a stay's confirmation number", async () => {
    const { owner, trip, stay } = await createTripWithSecrets();
    expect(await readEvent(owner, trip.id, stay.id)).toContain(
      'DESCRIPTION:Confirmation number RSV-55120',
    );
  });

  it("includes the notes of a booking's plan item", async () => {
    const { owner, trip, flight } = await createTripWithSecrets();
    expect(await readEvent(owner, trip.id, flight.id)).toContainEqual(
      expect.stringMatching(/^DESCRIPTION:.*Seat 14C$/),
    );
  });

  it('folds every line to at most 75 octets', async () => {
    const { owner, trip } = await createSharedTrip();
    await owner.reviseItem({ params: trip.days[0]!.items[0]!, body: { notes: 'x'.repeat(300) } });
    const { body } = await downloadFile(owner, `/trips/${trip.id}/calendar.ics`);
    expect(body.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  it('writes no control character of a pasted title', async () => {
    const { owner, params } = await createSharedTrip();
    await owner.updateTrip({ params, body: { title: 'Sun\vse\u0007a' } });
    const { body } = await downloadFile(owner, `/trips/${params.id}/calendar.ics`);
    expect(body).toContain(String.raw`X-WR-CALNAME;VALUE=TEXT:Sun\nsea`);
  });

  it('F14: keeps a non-Latin title, encoded in the download header', async () => {
    const { owner, params } = await createSharedTrip();
    await owner.updateTrip({ params, body: { title: '京都の旅' } });
    const { statusCode, headers, body } = await downloadFile(
      owner,
      `/trips/${params.id}/calendar.ics`,
    );
    expect(statusCode).toBe(200);
    expect(headers['content-disposition']).toContain(
      "filename*=UTF-8''%E4%BA%AC%E9%83%BD%E3%81%AE%E6%97%85.ics",
    );
    expect(body).toContain('X-WR-CALNAME;VALUE=TEXT:京都の旅\r\n');
  });

  it('escapes separators and line breaks in the title', async () => {
    const { owner, params } = await createSharedTrip();
    await owner.updateTrip({ params, body: { title: 'Sun, sea;\r\nsand' } });
    const { body } = await downloadFile(owner, `/trips/${params.id}/calendar.ics`);
    expect(body).toContain(String.raw`X-WR-CALNAME;VALUE=TEXT:Sun\, sea\;\nsand`);
  });
});

describe('the printable plan', () => {
  it("includes the owner's notes and references", async () => {
    const { owner, trip } = await createTripWithSecrets();
    const { body } = await downloadFile(owner, `/trips/${trip.id}/plan.html`);
    expect(body).toContain('Reference QX7K2M');
    expect(body).toContain('Confirmation number RSV-55120');
    expect(body).toContain('Door code 7741');
  });

  it('returns 404 to another user', async () => {
    const { trip } = await createSharedTrip();
    const { statusCode } = await downloadFile(
      await server.login('free'),
      `/trips/${trip.id}/plan.html`,
    );
    expect(statusCode).toBe(404);
  });
});
