name: Genoa
aka: [Genova, Gênes, Genua]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [44.4080, 8.9325]
categories: [city]
tagline: Palaces, dark alleys and pesto
expect: >-
  Genoa is a working port stacked up a mountainside, with bankers' palaces beside alleys that never see the sun.
  It is scruffier and cheaper than the Riviera on either side, and a flyover cuts across the waterfront. Keep to the busy lanes at night, especially around Via di Prè.
highlights: [Warm focaccia in the alleys, Van Dycks on Via Garibaldi, A public lift to the Castelletto terrace]
bestMonths: [4, 5, 6, 9]
nights: [2, 3]
climate:
  highC: [12, 12, 15, 18, 21, 25, 28, 28, 25, 21, 16, 13]
  lowC: [6, 6, 8, 11, 15, 18, 21, 21, 18, 14, 10, 7]
  rainDays: [7, 5, 6, 8, 6, 4, 3, 4, 6, 8, 9, 7]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 10, advice: "Walk the old town. AMT tickets, sold by app and at tobacconists, cover buses, the short metro, funiculars and public lifts.", links: [[Old Town, Nervi, train, 40]] }
areas:
  - { name: Old Town, aka: [Centro Storico], at: [44.4090, 8.9315], stay: true, about: "Medieval alleys between the harbour and the palace streets." }
  - { name: Porto Antico, at: [44.4105, 8.9265], about: "The old docks, reworked by Renzo Piano in 1992." }
  - { name: Albaro, at: [44.3920, 8.9700], about: "Villas and lidos along the Corso Italia promenade." }
  - { name: Nervi, at: [44.3820, 9.0400], about: "A former winter resort at the city's eastern end." }
hubs:
  - { name: Genoa Airport, is: airport, code: GOA, at: [44.4150, 8.8500], by: bus, minutes: 35, how: "The Volabus runs to Principe and Brignole stations." }
  - { name: Genova Piazza Principe, is: station, at: [44.4175, 8.9215], by: metro, minutes: 15, how: "Take the metro to San Giorgio or De Ferrari, or walk down Via Balbi." }
dishes:
  - { name: trofie al pesto, for: meal, about: "Twists of pasta with pounded basil, often with potato and green beans." }
  - { name: focaccia, for: snack, diets: [vegetarian], about: "Thin, oily and salty, and dipped in cappuccino at breakfast." }
  - { name: farinata, for: snack, diets: [vegetarian, vegan], about: "Chickpea batter baked in a copper pan and sold by weight." }
sights:
  - { name: Aquarium of Genoa, aka: [Acquario di Genova], is: aquarium, area: Porto Antico, at: [44.4102, 8.9266], fame: 5, minutes: 150, tags: [animals, science], setting: indoor, price: 3, hours: "10:00-19:00", kids: great, book: advised, everyDay: true,
      why: "Italy's largest aquarium", about: "Manatees, penguins and sharks on a pier in the old harbour." }
  - { name: Strada Nuova Museums, aka: [Palazzo Rosso, Via Garibaldi], is: palace, area: Old Town, at: [44.4113, 8.9322], fame: 5, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:30",
      why: "Three palaces and Paganini's violin", about: "Van Dyck and Caravaggio hang in the bankers' mansions of Via Garibaldi." }
  - { name: The caruggi, is: quarter, area: Old Town, at: [44.4095, 8.9305], fame: 5, minutes: 75, tags: [history, local-life, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Alleys of fry shops and shrines", about: "Lanes an arm-span wide run between tall houses from Piazza Banchi to San Matteo." }
  - { name: Genoa Cathedral, aka: [San Lorenzo], is: church, area: Old Town, at: [44.4078, 8.9313], fame: 4, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:30-12:00,15:00-18:30",
      why: "Black and white stripes, sad lions", about: "A Gothic front hides a nave that a British shell hit in 1941 without exploding." }
  - { name: Piazza De Ferrari, is: square, area: Old Town, at: [44.4072, 8.9340], fame: 4, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The big fountain by the Doge's Palace", about: "The opera house and old exchange mark where the medieval town meets the modern one." }
  - { name: Spianata Castelletto, is: viewpoint, area: Old Town, at: [44.4130, 8.9332], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Slate roofs down to the cranes", about: "A terrace reached by an art nouveau lift from Piazza Portello." }
  - { name: Boccadasse, is: quarter, area: Albaro, at: [44.3901, 8.9733], fame: 4, minutes: 60, tags: [views, beach, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A fishing cove swallowed by the city", about: "Pastel houses and ice-cream shops around a scrap of pebble beach." }
  - { name: Royal Palace, aka: [Palazzo Reale], is: palace, area: Old Town, at: [44.4150, 8.9262], fame: 4, minutes: 70, tags: [art, history], setting: indoor, price: 2, hours: "Tu 13:30-19:00; We-Sa 09:00-19:00",
      why: "A hall of mirrors above the port", about: "The Savoys' Genoese residence has a pebble-mosaic garden and a broad terrace." }
  - { name: Galata Maritime Museum, aka: [Galata Museo del Mare], is: museum, area: Porto Antico, at: [44.4141, 8.9232], fame: 3, minutes: 120, tags: [history, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Board a galley and a submarine", about: "Seafaring from Columbus to the emigrant liners, in the old arsenal." }
  - { name: Mercato Orientale, is: market, area: Old Town, at: [44.4057, 8.9415], fame: 3, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:30-13:00", best: morning,
      why: "Basil by the bunch in an old cloister", about: "The main produce market since 1899, with a food court in the middle." }
  - { name: Nervi promenade, aka: [Passeggiata Anita Garibaldi], is: nature, area: Nervi, at: [44.3812, 9.0400], fame: 3, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Two kilometres along the rocks", about: "A brick path between the sea and a string of villa parks." }
  - { name: Staglieno Cemetery, is: landmark, area: Old Town, at: [44.4285, 8.9490], fame: 2, minutes: 90, tags: [art, history], setting: outdoor, price: 0, hours: "07:30-16:30", effort: moderate, kids: dull,
      why: "Merchants mourned in lifelike marble", about: "Dusty galleries of 19th-century tomb sculpture climb a wooded hillside." }
eateries:
  - { name: Antica Sa' Pesta, area: Old Town, at: [44.4070, 8.9303], cuisine: [ligurian], price: 1, serves: [lunch], diets: [vegetarian], hours: "Tu-Sa 12:00-14:00", why: "Farinata and vegetable pies from the fire" }
  - { name: Il Genovese, area: Old Town, at: [44.4064, 8.9425], cuisine: [ligurian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-14:30,19:15-22:00", book: advised, why: "Pesto from a family of specialists" }
  - { name: Trattoria Rosmarino, area: Old Town, at: [44.4079, 8.9337], cuisine: [ligurian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-22:30", book: advised, why: "Anchovies and pansoti off the main square" }
  - { name: Eataly Genova, area: Porto Antico, at: [44.4081, 8.9275], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00", kids: great, why: "Pizza with a harbour view, Sundays too" }
