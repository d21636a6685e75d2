import type { TransportType } from '@daymark/core/bookings/transport';
import type { Terminal } from '@daymark/core/places/terminal';
import { joinDetails } from '@daymark/core/wording/grammar';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { SearchBox } from '@/components/form/SearchBox';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetList } from '@/components/sheets/SheetList';
import { Footnote } from '@/components/text/Footnote';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { useDebounced } from '@/hooks/useDebounced';
import type { LegEndValues } from '@/lib/bookingForm';
import { useApi } from '@/providers/ServicesProvider';
import { bookingFormWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';

import { BOOKING_ICONS } from './bookingIcons';

const DEBOUNCE_MS = 120;

const TERMINAL_ICONS: Record<Terminal['kind'], LucideIcon> = {
  airport: BOOKING_ICONS.flight,
  station: BOOKING_ICONS.train,
  coach: BOOKING_ICONS.bus,
  port: BOOKING_ICONS.ferry,
  town: MapPin,
};

type Selection = Pick<LegEndValues, 'name' | 'code' | 'timeZone'>;

type SearchProps = { type: TransportType; onSelect: (selection: Selection) => void };

type Props = SearchProps & { title: string; onClose: () => void };

export function TerminalSearchSheet({ title, type, onSelect, onClose }: Props): ReactNode {
  function handleSelect(selection: Selection): void {
    onClose();
    onSelect(selection);
  }

  return (
    <Sheet title={title} isTall onClose={onClose}>
      <TerminalSearch type={type} onSelect={handleSelect} />
    </Sheet>
  );
}

function TerminalSearch({ type, onSelect }: SearchProps): ReactNode {
  const words = bookingFormWords.search;
  const api = useApi();
  const [text, setText] = useState('');
  const name = text.trim();
  const query = useDebounced(name, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['terminals', type, query],
    queryFn: query ? () => api.searchTerminals({ query: { q: query, type } }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const terminals = name && data ? data.terminals : [];

  function handleSubmit(): void {
    const [first] = terminals;
    if (first && query === name && !isFetching) onSelect(toSelection(first));
  }

  return (
    <>
      <SearchBox
        label={words.label[type]}
        value={text}
        autoFocus
        onChange={setText}
        onSubmit={handleSubmit}
      />
      <SheetList
        items={terminals.map((terminal, index) => ({ ...terminal, id: String(index) }))}
        header={
          <ConnectionNotice
            offlineAdvice={words.offlineAdvice}
            error={error}
            onRetry={() => void refetch()}
          />
        }
        renderRow={(terminal) => (
          <ResultRow
            title={terminal.name}
            detail={describeTerminal(terminal)}
            emblem={{ icon: TERMINAL_ICONS[terminal.kind], tone: 'travel' }}
            onPress={() => onSelect(toSelection(terminal))}
          />
        )}
        footer={
          name ? (
            <RowGroup>
              <ResultRow
                title={words.useTyped(name)}
                detail={words.useTypedDetail}
                emblem={{ icon: Pencil, tone: 'accent' }}
                onPress={() => onSelect({ name, code: '', timeZone: null })}
              />
            </RowGroup>
          ) : (
            <Footnote>{words.hint}</Footnote>
          )
        }
      />
    </>
  );
}

function describeTerminal({ kind, code, townName, countryName }: Terminal): string {
  return joinDetails(code, spoken(kind !== 'town' && townName, countryName));
}

/** An airport is identified by its code, so it takes the shorter name of its town, as on a ticket. */
function toSelection({ kind, name, code, townName, timeZone }: Terminal): Selection {
  return {
    name: kind === 'airport' && code && townName ? townName : name,
    code: code ?? '',
    timeZone,
  };
}
