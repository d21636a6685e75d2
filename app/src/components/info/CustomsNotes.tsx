import type { Country } from '@daymark/core/places/country';
import Coins from 'lucide-react-native/icons/coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { infoWords } from '@/words/info';

import { Unknown } from './Unknown';

type Props = { country: Country };

export function CustomsNotes({ country: { name, facts } }: Props): ReactNode {
  const words = infoWords.customs;
  if (!facts) return <Unknown message={words.none(name)} search={words.search(name)} />;
  const { customs, tipping } = facts;
  return (
    <>
      <Remark icon={Handshake} label={words.greeting} text={customs.greeting} />
      <Remark icon={Utensils} label={words.dining} text={customs.dining} />
      <Remark icon={Coins} label={words.tipping} text={`${tipping.restaurants} ${tipping.taxis}`} />
      <Remark icon={Shirt} label={words.dress} text={customs.dress} />
      <Remark icon={Users} label={words.manners} text={customs.manners.join(' ')} />
    </>
  );
}
