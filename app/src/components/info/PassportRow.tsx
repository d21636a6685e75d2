import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { LinkRow } from '@/components/views/Row';
import { countryName } from '@/lib/countries';
import { commonWords } from '@/words/common';
import { infoWords } from '@/words/info';

import { CountrySearch } from './CountrySearch';
import { useChoosePassport, usePassport } from './usePassport';

export function PassportRow(): ReactNode {
  const passport = usePassport();
  const choose = useChoosePassport();
  const [isOpen, setIsOpen] = useState(false);
  const label = infoWords.entry.passport;

  function handleChoose(code: string): void {
    setIsOpen(false);
    choose(code);
  }

  return (
    <>
      <LinkRow
        label={label}
        icon={BookUser}
        value={passport ? countryName(passport) : commonWords.choose}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isTall onClose={() => setIsOpen(false)}>
          <CountrySearch chosen={passport} onChoose={handleChoose} />
        </Sheet>
      )}
    </>
  );
}
