import { expect, test } from 'vitest';

import { getExportFileName } from '../src/sharing/exportFileName';

test.each(['[', ']', '^', '|', '/', '#'])(
  'replaces %s, which a file URI cannot hold',
  (character) => {
    expect(getExportFileName(`Rome${character}draft`, 'ics')).toBe('Rome draft.ics');
  },
);
