name: The Hague
aka: [Den Haag, "'s-Gravenhage", La Haye, Scheveningen]
depth: short
country: NL
region: europe
timeZone: Europe/Amsterdam
at: [52.0790, 4.3110]
categories: [city, beach]
tagline: Vermeer, law courts and North Sea sand
expect: "The Dutch seat of government is leafy and composed, with first-rate small museums and the country's best Indonesian food. A tram reaches the beach in a quarter of an hour. The Binnenhof parliament buildings are behind hoardings for a long renovation, and Mondays are slow."
highlights: [Girl with a Pearl Earring, A rijsttafel of twenty dishes, Herring by the harbour at Scheveningen]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 7, 10, 14, 17, 20, 22, 22, 19, 15, 10, 7]
  lowC: [2, 1, 3, 5, 9, 12, 14, 14, 11, 8, 5, 2]
  rainDays: [12, 10, 10, 9, 9, 9, 10, 10, 12, 13, 14, 14]
closingDays: Jan 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Tap a bank card on boarding and on leaving. Trams 1 and 9 run to the sea." }
areas:
  - { name: Centre, at: [52.0810, 4.3100], stay: true, about: "Palaces and lime avenues round the court pond." }
  - { name: Statenkwartier, at: [52.0930, 4.2870], about: "Embassies and woods between town and coast." }
  - { name: Scheveningen, at: [52.1110, 4.2790], stay: true, about: "A brash resort attached to a fishing port." }
  - { name: Wassenaar, at: [52.1190, 4.3460], about: "Estates at the edge of the dunes." }
hubs:
  - { name: Den Haag Centraal, is: station, at: [52.0808, 4.3245], by: walk, minutes: 14, how: "Walk west between the ministry towers to the Plein." }
  - { name: Amsterdam Schiphol Airport, is: airport, code: AMS, at: [52.3090, 4.7620], by: train, minutes: 50, how: "Frequent direct trains take about half an hour." }
dishes:
  - { name: rijsttafel, for: meal, about: "A colonial-era spread of small Indonesian dishes round rice." }
  - { name: new herring, for: snack, about: "Lightly salted and eaten with raw onion, best from mid-June." }
  - { name: Haagse hopjes, for: snack, diets: [vegetarian], about: "Hard coffee caramels named after a baron." }
sights:
  - { name: Mauritshuis, is: gallery, area: Centre, at: [52.0804, 4.3143], fame: 5, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00; Mo 13:00-18:00", book: advised,
      why: "Vermeer's girl and Fabritius's finch", about: "Two floors of a small palace hold hardly anything but masterpieces." }
  - { name: Scheveningen beach, is: beach, area: Scheveningen, at: [52.1140, 4.2800], fame: 5, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Wide sand below the domed Kurhaus", about: "Dozens of beach cafés are put up each spring and taken down in autumn." }
  - { name: Hofvijver, is: square, area: Centre, at: [52.0805, 4.3118], fame: 4, minutes: 25, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Parliament across its pond", about: "The little octagonal tower at the corner is the prime minister's traditional office." }
  - { name: Peace Palace visitor centre, aka: [Peace Palace, Vredespaleis], is: museum, area: Centre, at: [52.0866, 4.2970], fame: 4, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "We-Su 12:00-16:00",
      why: "Home of the world court", about: "An exhibition at the gate explains the building, which itself opens only for occasional tours." }
  - { name: Kunstmuseum Den Haag, is: gallery, area: Statenkwartier, at: [52.0897, 4.2807], fame: 4, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "More Mondrians than anywhere", about: "Berlage's yellow-brick galleries trace him from trees to Victory Boogie Woogie." }
  - { name: Madurodam, is: theme-park, area: Statenkwartier, at: [52.0995, 4.2975], fame: 4, minutes: 140, tags: [architecture], setting: outdoor, price: 3, hours: "11:00-17:00; Apr-Oct 10:00-18:00", kids: great, everyDay: true,
      why: "The Netherlands at knee height", about: "Children work the locks and cranes of a country built at 1:25." }
  - { name: Escher in the Palace, aka: [Escher Museum], is: gallery, area: Centre, at: [52.0834, 4.3143], fame: 4, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00", kids: great,
      why: "Impossible stairs in a queen's house", about: "The prints hang in Queen Emma's winter palace on Lange Voorhout." }
  - { name: Panorama Mesdag, is: gallery, area: Centre, at: [52.0850, 4.3032], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Stand on a dune in 1881", about: "A circular canvas 120 metres round merges with real sand." }
  - { name: Prison Gate Museum, aka: [Gevangenpoort], is: museum, area: Centre, at: [52.0797, 4.3103], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "Tu-Fr 10:00-17:00; Sa,Su 12:00-17:00",
      why: "Cells for rich and poor", about: "Cornelis de Witt was held here before a mob killed him and his brother." }
  - { name: Museum Voorlinden, is: gallery, area: Wassenaar, at: [52.1187, 4.3460], fame: 3, minutes: 120, tags: [art, nature], setting: mixed, price: 2, hours: "11:00-17:00", book: advised,
      why: "Walk on the bottom of a swimming pool", about: "Playful large works sit in a pavilion among meadows and dunes." }
  - { name: The Hague Market, aka: [Haagse Markt], is: market, area: Centre, at: [52.0640, 4.2960], fame: 2, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo,We,Fr,Sa 09:00-17:00", best: morning,
      why: "Five hundred stalls from everywhere", about: "Fried fish, Surinamese snacks and cloth are sold at low prices." }
  - { name: Noordeinde Palace garden, aka: [Paleistuin], is: garden, area: Centre, at: [52.0812, 4.3040], fame: 2, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "A lawn behind the king's office", about: "The gate is on Prinsessewal, beside the royal stables." }
eateries:
  - { name: Simonis aan de Haven, area: Scheveningen, at: [52.1020, 4.2655], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:00-19:30", kids: great,
      why: "Kibbeling by the fish auction" }
  - { name: Dudok Den Haag, area: Centre, at: [52.0785, 4.3122], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-18:00",
      why: "Where journalists wait for politicians" }
  - { name: "'t Goude Hooft", area: Centre, at: [52.0778, 4.3092], cuisine: [dutch], price: 3, serves: [lunch, dinner], hours: "10:00-22:00",
      why: "The oldest inn in town" }
  - { name: Haringkraam Buitenhof, area: Centre, at: [52.0790, 4.3112], cuisine: [seafood], price: 1, serves: [snack], hours: "Tu-Sa 11:00-17:00",
      why: "Herring, if the gulls let you" }
