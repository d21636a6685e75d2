import { getLocales } from 'expo-localization';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { Tappable } from '@/components/buttons/Tappable';
import { SearchBox } from '@/components/form/SearchBox';
import { SheetList } from '@/components/sheets/SheetList';
import { EmptyState } from '@/components/views/EmptyState';
import { Icon } from '@/components/views/Icon';
import { Row } from '@/components/views/Row';
import { searchCountries } from '@/lib/countries';
import { infoWords } from '@/words/info';

type Props = { chosen: string | null; onChoose: (code: string) => void };

export function CountrySearch({ chosen, onChoose }: Props): ReactNode {
  const [text, setText] = useState('');
  const countries = searchCountries(text, chosen ?? getLocales()[0].regionCode);
  return (
    <>
      <SearchBox
        label={infoWords.entry.search}
        value={text}
        autoFocus
        onChange={setText}
        onSubmit={() => text.trim() && countries[0] && onChoose(countries[0].id)}
      />
      <SheetList
        items={countries}
        header={
          countries.length === 0 && <EmptyState {...infoWords.entry.noMatch} icon={SearchX} />
        }
        renderRow={({ id, name }) => (
          <Tappable label={name} onPress={() => onChoose(id)}>
            <Row label={name} accessory={id === chosen && <Icon icon={Check} tone="accent" />} />
          </Tappable>
        )}
      />
    </>
  );
}
