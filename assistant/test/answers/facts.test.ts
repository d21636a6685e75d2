import { describe, expect, it } from 'vitest';

import type { Situation } from '../../src/situation';
import type { CallOf } from '../../src/tools/answers/answerCall';
import { ask, at, paris, tokyo, tour, unguided } from './situations';

type Fact = CallOf<'fact'>;

const fact = (
  situation: Situation,
  topic: Fact['topic'],
  question: string,
  more: Partial<Fact> = {},
) => ask(situation, { tool: 'fact', topic, question, ...more });

describe('fact', () => {
  it("answers an LGBT question from the country's facts", () => {
    const { text } = fact(paris, 'safety', 'is it safe for a gay couple', { country: 'MA' });
    expect(text).toMatch(/same-sex/i);
  });

  it.each<[string, Fact['topic'], Situation, RegExp]>([
    ['what will it be like', 'weather', paris, /^Paris in May .*20°C.*averages, not a forecast/],
    ['rain tomorrow?', 'weather', paris, /^I can't see a forecast.*one day in 3/],
    ['how hot is August', 'weather', tour, /^Paris in August .*77°F.*\nRome in August/],
    ['when is sunset', 'weather', paris, /sets at 21:\d\d/],
    ['what should I take', 'packing', tour, /Comfortable shoes.*pushchair/s],
    ['do I need a brolly', 'packing', paris, /^I'd take a small umbrella/],
    ['number for the police', 'safety', tokyo, /^In an emergency, ring 110/],
    ['we need an ambulance', 'health', tokyo, /^In an emergency, ring 119/],
    ['any travel alerts', 'safety', paris, /^In August 2026 .* level 2 of 4/],
    ['what about strikes', 'safety', paris, /^Strikes/],
    ['I lost my passport', 'visa', paris, /^Contact your embassy/],
    ['is the water safe', 'safety', paris, /^Tap water is safe/],
    ['can we drink from the taps', 'health', paris, /^Tap water is safe/],
    ['who do I call if she faints', 'safety', tokyo, /^In an emergency/],
    ['can I bring my meds', 'health', tokyo, /^Japan bans some medicines/],
    ['do I tip the cabbie', 'customs', tokyo, /^Do not tip taxi drivers/],
    ['which currency', 'money', tokyo, /^The money in Japan is the Japanese yen/],
    ['20 dollars in yen', 'money', tokyo, /^I can't see exchange rates/],
    ['are tattoos a problem', 'customs', tokyo, /^Shoes come off.*tattoos\.$/],
    ['what time do people eat', 'customs', paris, /dinner from 19:15/],
    [
      'what time is it there',
      'time-zone',
      tokyo,
      /^It's 19:00 on Thursday in Tokyo, 9 hours ahead of London.*will be 8 hours/,
    ],
    ['what time is it there', 'time-zone', tour, /Paris and Rome, 6 hours.*\n.*London, 5 hours/],
    ['how big can my bag be', 'luggage', tour, /^I don't have airlines' bag rules.*Air France/],
    ['where can we leave our cases', 'luggage', paris, /^Most hotels will hold bags/],
    ['getting in from Orly airport', 'getting-around', paris, /^Orly Airport is about 45 minutes/],
    ['when is the last metro', 'getting-around', paris, /^I don't have timetables.*after midnight/],
    ['when we land, how do we get into town', 'getting-around', paris, /^Charles de Gaulle/],
    ['is the euro used in France', 'money', paris, /^The money in France/],
    ['are entrance fees high', 'money', paris, /^Tickets for the whole trip/],
    ['can I leave a power bank in my case', 'luggage', paris, /go in the cabin/],
    ['I have a nut allergy', 'health', paris, /tell the staff.*allergique/],
    ['is it safe to swim', 'safety', paris, /^I have no notes on that/],
    ['what is 9pm at home over there', 'time-zone', tokyo, /21:00 in London is 05:00 in Tokyo/],
    ['book me a cab', 'getting-around', paris, /^I can't book/],
    ['is my flight delayed', 'booking-status', tour, /^I can't see live delays.*AF11/s],
    ['is my train on time', 'booking-status', tour, /^You have no train saved/],
  ])('leads with what was asked: %s', (question, topic, situation, expected) => {
    expect(fact(situation, topic, question)).toMatchObject({
      topic,
      text: expect.stringMatching(expected),
    });
  });

  it.each([
    ['How do I say THANK YOU very much?', /arigato/],
    ["what's 'where is the bathroom' in Japanese", /toire/],
    ['french for hello', /Bonjour/],
    ['how do I ask for the bill', /okaikei/],
    ['how do you say yes and no', /hai.*\n.*iie/],
    ['what does sumimasen mean', /means “Excuse me”/],
    ['do they speak English', /few people speak it/],
    ['teach me some phrases', /^A little Japanese/],
    ['how do I say I hate beer', /^That isn't in my short Japanese phrasebook/],
    ['how do I say I am not allergic', /^That isn't in my short Japanese phrasebook/],
  ])('translates only what the phrasebook says: %s', (question, expected) => {
    expect(fact(tokyo, 'phrases', question).text).toMatch(expected);
  });

  it.each([
    ['GB', paris, /^You'll need an adapter.*type C or E.*suits your appliances/],
    ['DE', paris, /^You need no adapter/],
    ['US', paris, /230 V, higher than in the United States.*burn out/],
    ['US', tokyo, /^Two-pin plugs .* fit, but three-pin/],
    ['IT', paris, /won't always fit/],
  ])('compares plugs from %s', (fromCountry, situation, expected) => {
    expect(fact(situation, 'plugs', 'will my plugs fit', { fromCountry }).text).toMatch(expected);
  });

  it('asks for a passport, unless it is known or could not help', () => {
    expect(fact(paris, 'visa', 'visa?').needs).toBe('passport');
    expect(fact(tour, 'visa', 'visa?').needs).toBeUndefined();
    expect(fact(unguided, 'visa', 'visa?').needs).toBeUndefined();
  });

  it('gives each entry rule once, with its date and official link', () => {
    const { text, links } = fact(tour, 'visa', 'visa?');
    expect(text).toMatch(
      /no visa to visit France and Italy for up to 90 days.*February 2026.*\n.*UK ETA/,
    );
    expect(links!.map(({ label }) => label)).toEqual(['European Commission', 'GOV.UK']);
    expect(fact(tour, 'visa', 'visa?', { fromCountry: 'IN' }).text).not.toContain('no visa');
  });

  it("answers for today's country during a tour, and for any country named", () => {
    expect(fact(at(tour, '2027-05-16T10:00Z'), 'safety', 'ambulance').text).toMatch(
      /^United Kingdom: .*999[^\n]*$/,
    );
    expect(fact(paris, 'money', 'do I tip', { country: 'US' }).text).toMatch(
      /^United States: Tip 18/,
    );
  });

  it.each(['weather', 'visa', 'safety', 'health', 'phrases', 'customs', 'getting-around'] as const)(
    'says where to look when it has nothing on %s',
    (topic) => {
      const { text, links } = fact(unguided, topic, 'tell me');
      expect(text).toMatch(/^I have no /);
      expect(links!.length).toBeGreaterThan(0);
    },
  );
});

describe('chat', () => {
  it('tells small talk from what is out of scope', () => {
    expect(ask(paris, { tool: 'chat', is: 'greeting' })).toMatchObject({
      topic: 'small-talk',
      text: expect.stringContaining('Paris'),
    });
    expect(ask(paris, { tool: 'chat', is: 'out-of-scope' }).topic).toBe('other');
  });
});
