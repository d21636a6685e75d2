import type { ApiClient } from '@daymark/core/api/endpoints';
import { entryFor } from '@daymark/core/places/country';

import { sampleCountry } from './sampleInfo';

export const fakeCountries: Partial<ApiClient> = {
  getCountry: async ({ params, query }) => {
    const country = sampleCountry(params.code);
    return { ...country, ...entryFor(country.entryPolicy, query.passport ?? '') };
  },
};
