import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** An IATA airline code has two characters, at most one of them a digit. The flight's digits follow. */
const AIRLINE_CODE_PATTERN = /^([a-z][a-z\d]|\d[a-z])[\s\p{Pd}]*\d/iu;

/** Looks up the airline that `flightNumber` starts with. Undefined until it is known. */
export function useAirlineName(flightNumber: string): string | undefined {
  const api = useApi();
  const code = AIRLINE_CODE_PATTERN.exec(flightNumber.normalize('NFKC').trim())?.[1]?.toUpperCase();
  const { data } = useQuery({
    queryKey: ['airline', code],
    queryFn: code ? () => api.findAirline({ params: { code } }) : skipToken,
    staleTime: Infinity,
  });
  return data?.name ?? undefined;
}
