name: Marseille
aka: [Marseilles, Marsella, Marsiglia]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [43.2951, 5.3745]
categories: [city]
tagline: An unruly port beside white cliffs
expect: "France's oldest city is sunny, graffiti-covered and as North African as it is Provençal, with wild limestone inlets at the end of the bus lines. Watch your pockets round the station and Noailles. The mistral cancels boats, and fire risk can close the Calanques from June to September."
highlights: [The view from Notre-Dame de la Garde, A swim in a calanque, Bouillabaisse in a tiny harbour]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [12, 13, 16, 19, 24, 28, 31, 30, 26, 21, 16, 12]
  lowC: [4, 4, 7, 9, 13, 17, 20, 20, 16, 13, 8, 4]
  rainDays: [5, 4, 4, 6, 4, 3, 1, 3, 5, 6, 7, 5]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "Bank cards work on the metro, trams and buses. Bus 60 climbs to the basilica, 83 follows the coast and B1 goes to Luminy for the Calanques.", links: [[Luminy, Vieux-Port, bus, 55]] }
areas:
  - { name: Vieux-Port, at: [43.2951, 5.3720], stay: true, about: "The harbour and the old quarters on either side." }
  - { name: Endoume, at: [43.2845, 5.3590], about: "Village-like slopes between the basilica and the coast road." }
  - { name: Prado, at: [43.2680, 5.3930], about: "Broad avenues in the southern districts." }
  - { name: Luminy, at: [43.2300, 5.4370], about: "A campus at the gate of the national park." }
hubs:
  - { name: Marseille Provence Airport, is: airport, code: MRS, at: [43.4410, 5.2220], by: bus, minutes: 50, how: "Shuttle coaches run to Saint-Charles every 10 to 20 minutes." }
  - { name: Marseille Saint-Charles, is: station, at: [43.3027, 5.3806], by: metro, minutes: 15, how: "Metro line 1 is two stops from the Vieux-Port." }
dishes:
  - { name: bouillabaisse, for: meal, about: "Saffron broth followed by the rockfish cooked in it, and never cheap if real." }
  - { name: panisses, for: snack, diets: [vegetarian, vegan], about: "Fried discs of chickpea paste." }
  - { name: pastis, for: drink, about: "Aniseed spirit clouded with five parts of water." }
sights:
  - { name: Old Port, aka: [Vieux-Port, Old Port of Marseille], is: quarter, area: Vieux-Port, at: [43.2951, 5.3740], fame: 5, minutes: 50, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Where the Greeks landed in 600 BC", about: "A few fishermen sell their catch each morning next to a mirrored canopy." }
  - { name: Notre-Dame de la Garde, is: church, area: Endoume, at: [43.2840, 5.3712], fame: 5, minutes: 65, tags: [views, religion], setting: mixed, price: 0, hours: "07:00-18:00", effort: moderate,
      why: "Model ships under a golden Virgin", about: "The sailors' basilica crowns the highest rock in the centre." }
  - { name: Calanque de Sugiton, aka: [Calanques], is: hike, area: Luminy, at: [43.2295, 5.4365], fame: 5, minutes: 210, tags: [nature, beach, views], setting: outdoor, price: 0, hours: "24/7", effort: hard, book: advised,
      why: "A turquoise inlet reached on foot", about: "A stony track drops for an hour through pines, with no water on the way.", tip: "Summer visits need a free reservation, and the fire warning must be checked the evening before." }
  - { name: Mucem, aka: [Fort Saint-Jean], is: museum, area: Vieux-Port, at: [43.2967, 5.3610], fame: 4, minutes: 120, tags: [architecture, history], setting: mixed, price: 2, hours: "We-Mo 10:00-18:00",
      why: "Concrete lace joined to an old fort", about: "The museum of Mediterranean cultures has free ramps, roof and footbridges." }
  - { name: Le Panier, aka: [Vieille Charité], is: quarter, area: Vieux-Port, at: [43.2995, 5.3675], fame: 4, minutes: 70, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Painted alleys in the oldest quarter", about: "Steps lead up past soap shops to a pink baroque almshouse." }
  - { name: Château d'If boat trip, is: boat, area: Vieux-Port, at: [43.2942, 5.3738], fame: 4, minutes: 160, tags: [history, views], setting: outdoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Monte Cristo's island prison", about: "Ferries take twenty minutes and cannot land in strong wind." }
  - { name: Marseille Cathedral, aka: [La Major], is: church, area: Vieux-Port, at: [43.2995, 5.3648], fame: 3, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "10:00-17:30",
      why: "A huge striped pile by the docks", about: "It was built in Byzantine style to impress passengers arriving by sea." }
  - { name: Cosquer Méditerranée, is: museum, area: Vieux-Port, at: [43.2977, 5.3617], fame: 3, minutes: 110, tags: [history, science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great, book: advised,
      why: "A drowned painted cave, copied", about: "Slow cars glide past Ice Age horses, auks and handprints." }
  - { name: Vallon des Auffes, is: viewpoint, area: Endoume, at: [43.2853, 5.3508], fame: 3, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A fishing cove under the coast road", about: "Cabins and small boats hide behind a three-arched bridge." }
  - { name: Noailles market, aka: [Marché des Capucins], is: market, area: Vieux-Port, at: [43.2960, 5.3800], fame: 3, minutes: 45, tags: [food, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-19:00", best: morning,
      why: "Mint, spices and flatbread", about: "Crowded Maghrebi food streets surround the old hardware shop Maison Empereur." }
  - { name: Cours Julien, is: nightlife, area: Vieux-Port, at: [43.2935, 5.3832], fame: 3, minutes: 70, tags: [nightlife, art], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Terraces amid wall-to-wall graffiti", about: "The former wholesale market is now the student night-out." }
  - { name: Palais Longchamp, is: landmark, area: Vieux-Port, at: [43.3043, 5.3945], fame: 3, minutes: 40, tags: [architecture], setting: outdoor, price: 0, hours: "08:00-17:30",
      why: "A palace built to celebrate tap water", about: "Stone bulls and a cascade mark the arrival of the Durance canal." }
  - { name: Cité Radieuse, aka: [Unité d'Habitation], is: landmark, area: Prado, at: [43.2613, 5.3963], fame: 2, minutes: 45, tags: [architecture], setting: mixed, price: 0, hours: "09:00-18:00", kids: dull,
      why: "Le Corbusier's vertical village", about: "Sign in to see the indoor street and the sculptural roof of 1952." }
eateries:
  - { name: Chez Fonfon, area: Endoume, at: [43.2856, 5.3512], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-14:00,19:00-22:00", book: required,
      why: "Bouillabaisse in the cove since 1952" }
  - { name: Chez Étienne, area: Vieux-Port, at: [43.2998, 5.3697], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-14:00,19:30-22:30",
      why: "Anchovy pizza and garlicky squid" }
  - { name: Chez Yassine, area: Vieux-Port, at: [43.2955, 5.3793], cuisine: [tunisian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "Tu-Su 11:30-21:00",
      why: "Leblebi and brik for a few euros" }
  - { name: La Boîte à Sardine, area: Vieux-Port, at: [43.2995, 5.3862], cuisine: [seafood], price: 3, serves: [lunch], hours: "Tu-Sa 12:00-14:30", book: advised,
      why: "Whatever the boats brought in" }
  - { name: Four des Navettes, area: Vieux-Port, at: [43.2906, 5.3665], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 08:00-19:00",
      why: "Orange-flower biscuits since 1781" }
