import type { TripInfo } from '@daymark/core/trips/info';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { CountryCards } from '@/components/info/CountryCards';
import { CustomsNotes } from '@/components/info/CustomsNotes';
import { EntryRules } from '@/components/info/EntryRules';
import { PackingList } from '@/components/info/PackingList';
import { PhraseCard } from '@/components/info/PhraseCard';
import { PracticalNotes } from '@/components/info/PracticalNotes';
import { SafetyCard } from '@/components/info/SafetyCard';
import { type Section, SectionedPage } from '@/components/info/SectionedPage';
import { WeatherCard } from '@/components/info/WeatherCard';
import { EmptyState } from '@/components/views/EmptyState';
import { infoWords } from '@/words/info';

import type { TripTabProps } from './TripTabs';

export function InfoTab({ trip: { info } }: TripTabProps): ReactNode {
  if (!info) return <EmptyState {...infoWords.missing} icon={Info} />;
  return <SectionedPage sections={sectionsOf(info)} footnote={infoWords.modelWritten} />;
}

function sectionsOf(info: TripInfo): Section[] {
  const { stops, countries } = info;
  const titles = infoWords.sections;
  const phrasebooks = new Map(
    countries.flatMap(({ phrasebook }) => (phrasebook ? [[phrasebook.language, phrasebook]] : [])),
  );
  const phrases = [...phrasebooks].map(([language, phrasebook]) => (
    <PhraseCard key={language} phrasebook={phrasebook} />
  ));
  return [
    {
      title: titles.weather,
      content: stops.map((stop) => <WeatherCard key={stop.startDate} stop={stop} />),
    },
    { title: titles.entry, content: <EntryRules countries={countries} /> },
    { title: titles.packing, content: <PackingList info={info} /> },
    {
      title: titles.safety,
      content: countries.map((country) => <SafetyCard key={country.code} country={country} />),
    },
    { title: titles.customs, content: <CountryCards countries={countries} Notes={CustomsNotes} /> },
    {
      title: titles.practical,
      content: <CountryCards countries={countries} Notes={PracticalNotes} />,
    },
    ...(phrases.length > 0 ? [{ title: titles.phrases, content: phrases }] : []),
  ];
}
