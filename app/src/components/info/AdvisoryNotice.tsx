import { MIN_UNSAFE_ADVISORY_SCORE } from '@daymark/core/places/country';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useApi } from '@/providers/ServicesProvider';

import { AdvisoryVerdict } from './AdvisoryVerdict';
import { SourceLink } from './SourceLink';

type Props = { countryCode: string };

/** Renders nothing unless the country's advisory is against travel. */
export function AdvisoryNotice({ countryCode }: Props): ReactNode {
  const api = useApi();
  const { data: country } = useQuery({
    queryKey: ['country', countryCode],
    queryFn: () => api.getCountry({ params: { code: countryCode }, query: {} }),
  });
  const advisory = country?.facts?.advisory;
  if (!advisory || advisory.score < MIN_UNSAFE_ADVISORY_SCORE) return null;

  return (
    <View role="alert">
      <Card className="gap-3">
        <AdvisoryVerdict countryName={country.name} score={advisory.score} />
        {!!advisory.reason && <Text variant="caption">{advisory.reason}</Text>}
        <SourceLink source={advisory.source} />
      </Card>
    </View>
  );
}
