import { z } from 'zod';

import { openStore } from '@/storage/store';

import { phone } from '../phone';

const format = { name: 'notes', schema: z.object({ text: z.string() }) };

describe('A store', () => {
  it("keeps each user's records apart", () => {
    openStore(format, 'ana').write('a', { text: 'mine' });
    expect(openStore(format, 'ana').readAll()).toEqual([{ text: 'mine' }]);
    expect(openStore(format, 'ben').readAll()).toEqual([]);
  });

  it('loses only the damaged records', () => {
    const store = openStore(format, 'ana');
    store.write('good', { text: 'fine' });
    phone.disk
      .get('ana.notes')!
      .set('cut', '{"version":1,"val')
      .set('wrong', '{"version":1,"value":{"text":7}}');
    expect(store.readAll()).toEqual([{ text: 'fine' }]);
  });

  it('migrates an older format, and neither reads nor overwrites a newer one', () => {
    const older = openStore(format, 'ana');
    const newer = openStore(
      { name: 'notes', schema: z.array(format.schema), migrations: [(note) => [note]] },
      'ana',
    );
    older.write('a', { text: 'one' });
    expect(newer.read('a')).toEqual([{ text: 'one' }]);

    newer.write('a', []);
    expect(older.read('a')).toBeUndefined();
    expect(older.write('a', { text: 'two' })).toBe(false);
    expect(newer.read('a')).toEqual([]);
  });
});
