import type { Country } from '@daymark/core/places/country';
import type { ComponentType, ReactNode } from 'react';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';

type Props = { countries: Country[]; Notes: ComponentType<{ country: Country }> };

/** A card of notes for each country, named where there are several. */
export function CountryCards({ countries, Notes }: Props): ReactNode {
  return countries.map((country) => (
    <Card key={country.code} className="gap-3">
      {countries.length > 1 && (
        <Text variant="overline" tone="secondary">
          {country.name}
        </Text>
      )}
      <Notes country={country} />
    </Card>
  ));
}
