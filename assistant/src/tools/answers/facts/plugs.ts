import type { Country, Electricity } from '@daymark/core/places/country';

import { homeCountryOf } from '../../../info/home';
import { plugFit, plugShapes, voltageGap } from '../../../info/plugFit';
import { sayCountry } from '../../../wording/countries';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import type { Question } from './question';

const GAPS = {
  higher:
    'Phone and laptop chargers cope, but a hair dryer or anything else not marked 100–240 V can burn out',
  lower:
    'Phone and laptop chargers cope, but anything that heats up will be weak unless it is marked 100–240 V',
};

export function plugs({
  situation: { atlas, traveller },
  countries,
  fromCountry,
  mentions,
}: Question): Said {
  const home = fromCountry ? atlas.findCountry(fromCountry) : homeCountryOf(atlas, traveller);
  const leadsWithVolts = mentions(
    'volt*, transformer*, dryer*, hairdryer*, straightener*, curl*, kettle*, shaver*, cpap',
  );
  const supplies = new Set(countries.map(({ electricity }) => electricity?.volts.join()));
  const answers = countries.map((country) => {
    const { electricity } = country;
    if (!electricity)
      return {
        sockets: `I don't know which sockets are used in ${sayCountry(country)}`,
        volts: [],
      };
    return {
      fit: sayFit(electricity, home, country),
      sockets: saySockets(electricity, country),
      volts: sayVolts(
        electricity,
        home,
        leadsWithVolts || supplies.size > 1 ? ` in ${sayCountry(country)}` : '',
      ),
    };
  });
  // Where the countries agree, each thing is said once.
  const isOneVerdict = new Set(answers.map(({ fit }) => fit)).size === 1;
  const sockets = answers.flatMap(({ fit, sockets: kinds }) =>
    isOneVerdict ? [fit, kinds] : sentences(kinds, fit),
  );
  const volts = answers.flatMap((answer) => answer.volts);
  return {
    text: sentences(...new Set(leadsWithVolts ? [...volts, ...sockets] : [...sockets, ...volts])),
  };
}

function saySockets(electricity: Electricity, country: Country): string {
  const shapes = plugShapes(electricity);
  return `Sockets in ${sayCountry(country)} are type ${sayList(electricity.plugs, 'or')}${shapes.length > 0 ? `, and take ${sayList(shapes, 'or')}` : ''}`;
}

function sayFit(there: Electricity, home: Country | undefined, country: Country): Part {
  if (!home?.electricity) return undefined;
  const yours = `plugs from ${sayCountry(home)}`;
  switch (plugFit(home.electricity, there)) {
    case 'none':
      return `You'll need an adapter, as ${yours} won't fit`;
    case 'some':
      return `Take an adapter, as ${yours} won't always fit`;
    case 'all':
      return home.code !== country.code && home.electricity.plugs.includes('B')
        ? `Two-pin ${yours} fit, but three-pin ones need an adapter where a socket has only two holes`
        : `You need no adapter for ${yours}`;
  }
}

function sayVolts(there: Electricity, home: Country | undefined, where: string): Part[] {
  const mains = `The mains${where} are ${sayList(there.volts.map(String), 'or')} V`;
  if (!home?.electricity)
    return [mains, 'Anything marked 100–240 V, as phone chargers are, needs at most an adapter'];
  const gap = voltageGap(home.electricity, there);
  return gap
    ? [
        `${mains}, ${there.volts.length > 1 ? 'in places ' : ''}${gap} than in ${sayCountry(home)}`,
        GAPS[gap],
      ]
    : [`${mains}, which suits your appliances`];
}
