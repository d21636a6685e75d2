import { type Country, entryFor, type EntryKind } from '@daymark/core/places/country';
import { joinDetails } from '@daymark/core/wording/grammar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import type { Emblem } from '@/components/views/IconBadge';
import { RowGroup } from '@/components/views/RowGroup';
import { countryName } from '@/lib/countries';
import { infoWords } from '@/words/info';

import { PassportRow } from './PassportRow';
import { SourceLink } from './SourceLink';
import { Unknown } from './Unknown';
import { usePassport } from './usePassport';
import { Verdict } from './Verdict';

const words = infoWords.entry;

const EMBLEMS: Record<EntryKind, Emblem> = {
  'visa-free': { icon: CircleCheck, tone: 'rest' },
  eta: { icon: FileText, tone: 'meal' },
  'on-arrival': { icon: Stamp, tone: 'meal' },
  'e-visa': { icon: FileText, tone: 'meal' },
  visa: { icon: Stamp, tone: 'danger' },
  unknown: { icon: TriangleAlert, tone: 'meal' },
};

type Props = { countries: Country[] };

export function EntryRules({ countries }: Props): ReactNode {
  const passport = usePassport();
  return (
    <RowGroup>
      <PassportRow />
      {passport ? (
        countries.map((country) => (
          <EntryRule key={country.code} country={country} passport={passport} />
        ))
      ) : (
        <Text variant="caption" tone="secondary" className="p-3.5">
          {words.choose}
        </Text>
      )}
    </RowGroup>
  );
}

function EntryRule({ country, passport }: { country: Country; passport: string }): ReactNode {
  const { entry, days, note } = entryFor(country.entryPolicy, passport);
  const { source } = country.entryPolicy;
  return (
    <View className="gap-3 p-3.5">
      <Verdict
        emblem={EMBLEMS[entry]}
        title={words.kinds[entry]}
        detail={joinDetails(country.name, days !== null && words.upTo(days))}
      />
      {!!note && <Text variant="caption">{note}</Text>}
      {entry === 'unknown' && (
        <Unknown
          message={words.unknown}
          search={words.searchFor(country.name, countryName(passport))}
        />
      )}
      {source && passport !== country.code && <SourceLink source={source} />}
    </View>
  );
}
