import type { Country } from '@daymark/core/places/country';
import { everyDay } from '@daymark/core/plan/day';

import { homeCountryOf } from '../../../info/home';
import { sayCountry, sayCurrency } from '../../../wording/countries';
import { lines, type Part, sentences } from '../../../wording/sentences';
import type { Link, Said } from '../answer';
import { webSearchLink } from '../links';
import { sayCosts } from '../plan/costs';
import { fromFacts, type Question } from './question';
import { tippingFacet } from './sharedFacets';

const CURRENCIES =
  'dollar*, pound*, sterling, euro, euros, yen, yens, peso*, rupee*, franc, francs, yuan, usd, gbp, eur, jpy, cad, aud';
const CARDS =
  'card, cards, contactless, amex, american express, mastercard, visa, apple pay, google pay, credit, debit';
const ENTRY = 'entrance, entry, admission';
const RATES = 'rate, rates, forex, convert*, conversion, worth, equal*';
const SPENDING = 'take, accept*, use*, pay, bring, carry, need';
const CASH = 'cash*, atm*, withdraw*, coins';

export function money(question: Question): Said {
  const { mentions, countries, situation } = question;
  const tipping = tippingFacet(question);
  if (tipping) return tipping;
  if (mentions('vat, tax, taxes')) {
    return fromFacts(question, 'taxes', (facts) => [
      facts.money.taxes ?? 'I have no notes on taxes there',
    ]);
  }
  if (mentions('fee, fees, surcharge*, charge*, commission, transaction*') && !mentions(ENTRY)) {
    return {
      text: "That depends on your bank, so check your card's terms: many add up to 3% abroad, and some add nothing. If a till or cash machine offers to charge you in your own currency, refuse, because its rate is worse.",
    };
  }
  const isSum =
    /\d/.test(question.text) || mentions('how many, how much is, to the, against, in, per, vs');
  if (mentions(RATES) || (mentions(CURRENCIES) && isSum && !mentions(SPENDING))) {
    return {
      text: sentences(
        "I can't see exchange rates, so check today's below or in your bank's app",
        ...countries.map(sayMoneyOf),
      ),
      links: mentions(CURRENCIES)
        ? [webSearchLink("Today's rate", question.text)]
        : rateLinks(question),
    };
  }
  if (mentions(CARDS) || mentions(CASH)) {
    return fromFacts(question, 'cards and cash', ({ money: { cards, cash } }, country) => [
      ...(mentions(CARDS) ? [cards, cash] : [cash, cards]),
      sayMoneyOf(country),
    ]);
  }
  if (
    mentions(`${ENTRY}, expensive, budget*, spending, pricey, afford*, how much`) &&
    !question.placeId &&
    !question.country
  ) {
    return { text: sayCosts(situation, everyDay(situation.trip), 'for the whole trip') };
  }
  const wantsToChange = mentions(`${CURRENCIES}, change, exchange*`);
  return {
    text: lines(
      ...countries.map((country) =>
        sentences(
          sayMoneyOf(country),
          wantsToChange &&
            country.facts &&
            "Plan on paying in that. There's no need to change much beforehand, as a bank's cash machine there usually beats an exchange desk",
          !wantsToChange && country.facts?.money.cards,
        ),
      ),
    ),
  };
}

function sayMoneyOf(country: Country): Part {
  const { currency } = country;
  if (!currency) return `${sayCountry(country)} has no currency of its own`;
  const signs = [...new Set([currency.symbol, currency.code])].join(', ');
  return `The money in ${sayCountry(country)} is the ${sayCurrency(currency)} (${signs})`;
}

function rateLinks({ situation, countries }: Question): Link[] {
  const home = homeCountryOf(situation.atlas, situation.traveller)?.currency?.code;
  const codes = new Set(countries.flatMap(({ currency }) => currency?.code ?? []));
  return [...codes].map((code) =>
    webSearchLink(
      `Today's ${code} rate`,
      home && home !== code ? `${home} to ${code}` : `${code} exchange rate`,
    ),
  );
}
