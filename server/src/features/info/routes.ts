import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';
import { entryFor } from '@daymark/core/places/country';

import { fieldError, notFound } from '../../http/apiError';
import type { Router } from '../../http/router';

export function countryRoutes(route: Router, atlas: Pick<Atlas, 'findCountry'>): void {
  route(endpoints.getCountry, ({ params, query: { passport = '' } }) => {
    const country = atlas.findCountry(params.code);
    if (!country) throw notFound('country');
    if (passport && !atlas.findCountry(passport))
      throw fieldError('passport', 'No country has that code');
    return { ...country, ...entryFor(country.entryPolicy, passport) };
  });
}
