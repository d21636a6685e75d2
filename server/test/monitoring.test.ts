import { describe, expect, it } from 'vitest';

import { describeDisabledFeatures } from '../src/disabledFeatures';
import { readSettings } from '../src/settings';
import { useTestServer } from './support/testServer';

const TOKEN = 'a-token-for-the-scraper';
const server = await useTestServer({ metricsToken: TOKEN });

const get = (url: string, token = '') =>
  server.send({ method: 'GET', url, headers: { authorization: `Bearer ${token}` } });

describe('GET /metrics', () => {
  it('rejects a wrong token', async () => {
    expect((await get('/metrics', 'wrong')).statusCode).toBe(401);
  });

  it('labels requests by route pattern, not by URL', async () => {
    await get('/trips/a-secret-id');
    const { body } = await get('/metrics', TOKEN);
    expect(body).toContain('_count{method="GET",route="/trips/:id",status="401"} 1');
    expect(body).not.toContain('a-secret-id');
  });

  it('reports the length of the generation queue', async () => {
    expect((await get('/metrics', TOKEN)).body).toContain('\ndaymark_generation_jobs 0');
  });
});

it('GET /health/live needs no session', async () => {
  expect((await get('/health/live')).statusCode).toBe(200);
});

it('the start-up notice lists only the features whose settings are missing', () => {
  const notice = describeDisabledFeatures(readSettings({ METRICS_TOKEN: TOKEN }));
  expect(notice).toContain('Hotel search: set HOTEL_SUPPLIER_URL');
  expect(notice).not.toContain('METRICS_TOKEN');
});
