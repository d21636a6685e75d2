import type { Country } from '@daymark/core/places/country';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Droplet from 'lucide-react-native/icons/droplet';
import Languages from 'lucide-react-native/icons/languages';
import Plug from 'lucide-react-native/icons/plug';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { spoken } from '@/words/grammar';
import { infoWords } from '@/words/info';

type Props = { country: Country };

export function PracticalNotes({ country }: Props): ReactNode {
  const { currency, electricity, languages, facts } = country;
  const words = infoWords.practical;
  const money = currency && `${currency.name} (${currency.symbol})`;
  return (
    <>
      <Remark
        icon={Wallet}
        label={words.money}
        text={withAdvice(money, facts && `${facts.money.cards} ${facts.money.cash}`)}
      />
      {electricity && (
        <Remark
          icon={Plug}
          label={words.plugs}
          text={words.electricity(electricity.plugs, electricity.volts)}
        />
      )}
      <Remark
        icon={Languages}
        label={words.language}
        text={withAdvice(spoken(...languages), facts && facts.english)}
      />
      <Remark icon={Droplet} label={words.water} text={facts?.health.water} />
      <Remark icon={Store} label={words.shops} text={facts?.customs.shopHours} />
      <Remark icon={CarTaxiFront} label={words.taxis} text={facts?.transport.taxis} />
    </>
  );
}

function withAdvice(fact: string | null, advice: string | null): string {
  return [fact, advice].filter(Boolean).join('. ');
}
