import * as userFormats from '@/storage/formats';
import { openStore, type StoreFormat } from '@/storage/store';
import * as tripExtras from '@/storage/tripExtras';

import fixture from '../fixtures/storage-0.1.0.json';
import { phone } from '../phone';

const { forgetTripExtras, ...deviceFormats } = tripExtras;
const formats: StoreFormat<unknown>[] = Object.values({ ...userFormats, ...deviceFormats });

describe('records that release 0.1.0 stored', () => {
  it.each(Object.entries(fixture))('all open in %s', (storeId, records) => {
    const [owner, formatName] = storeId.split('.');
    const format = formats.find(({ name }) => name === formatName)!;
    phone.disk.set(storeId, new Map(Object.entries(records)));

    expect(openStore(format, owner!).readAll()).toHaveLength(Object.keys(records).length);
  });
});
