import { describe, expect, it } from 'vitest';

import { useHotelServer } from './support';

const { server, bookStay } = await useHotelServer();

const fetchLink = (path: string, accept = 'text/html') =>
  server.app.http.inject({ url: `/shared/${path}`, headers: { accept } });

async function shareHotel(targetId: string) {
  const member = await server.login('free');
  return member.createShareLink({ body: { targetType: 'hotel', targetId } });
}

describe("a hotel's link", () => {
  it('shows the hotel, labelled as a sandbox hotel', async () => {
    const { statusCode, body } = await fetchLink((await shareHotel('lisbon~1')).token);
    expect(statusCode).toBe(200);
    expect(body).toContain('About the hotel');
    expect(body).toContain('Sandbox');
  });

  it('has a JPEG preview image', async () => {
    const { headers } = await fetchLink(`${(await shareHotel('lisbon~1')).token}/preview.jpg`);
    expect(headers['content-type']).toBe('image/jpeg');
  });

  it('cannot be created for an unknown hotel', async () => {
    await expect(shareHotel('unknown')).rejects.toMatchObject({ status: 404 });
  });
});

describe("a paid stay's link", () => {
  it.each(['text/html', 'application/json'])(
    'F12: hides the guest, price and ids in %s',
    async (accept) => {
      const member = await server.login('free');
      const { stay } = await bookStay(member);
      const link = await member.createShareLink({
        body: { targetType: 'stay', targetId: stay.id },
      });
      const { body } = await fetchLink(link.token, accept);

      const { lastName, email, phone } = stay.guest;
      const secrets = [
        lastName,
        email,
        phone,
        stay.totalPrice!,
        stay.paymentId!,
        stay.providerReservationId!,
      ];
      expect(body).toContain(stay.rooms[0]!.beds);
      expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);
    },
  );
});
