name: Corfu
aka: [Kerkyra, Corfu Town, Korfu]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [39.6243, 19.9225]
categories: [beach]
rhythm: beach
tagline: Olive woods and a Venetian town
expect: >-
  Corfu is greener than the Aegean islands, and its capital was shaped by Venice, France and Britain, down to a cricket pitch.
  The best coves are on the west and north-east coasts, along slow, winding roads. August is crowded, and winter is very wet with little open outside town.
highlights: [Evening under the arches of the Liston, The coves of Paleokastritsa, The town from the Old Fortress]
bestMonths: [5, 6, 9]
nights: [4, 7]
climate:
  highC: [14, 14, 16, 19, 24, 28, 31, 32, 28, 23, 19, 15]
  lowC: [5, 6, 7, 10, 14, 17, 19, 20, 17, 14, 10, 7]
  rainDays: [11, 11, 9, 7, 5, 2, 1, 2, 5, 9, 12, 14]
closingDays: Jan 1,Mar 25,May 1,Dec 25,Dec 26 off
transport: { mode: car, kmh: 28, accessMinutes: 10, advice: "Blue buses serve the suburbs and green ones the rest of the island, all from Corfu Town. A small hired car is best for the coasts.", links: [[Corfu Town, Paleokastritsa, car, 45], [Corfu Town, North Coast, car, 65], [Paleokastritsa, North Coast, car, 60]] }
areas:
  - { name: Corfu Town, at: [39.6243, 19.9225], stay: true, about: "Tall shuttered houses between two fortresses." }
  - { name: Paleokastritsa, at: [39.6740, 19.7050], stay: true, about: "Cliffs and cold, clear bays on the west coast." }
  - { name: North Coast, at: [39.7800, 19.8300], about: "Resorts and old villages around Mount Pantokrator." }
hubs:
  - { name: Corfu Airport, is: airport, code: CFU, at: [39.6075, 19.9145], by: bus, minutes: 20, how: "Blue bus 15 runs to San Rocco Square and the port." }
  - { name: Corfu port, is: port, at: [39.6280, 19.9050], by: taxi, minutes: 10, how: "Boats from Igoumenitsa and Albania dock a 25-minute walk west of the old town." }
dishes:
  - { name: pastitsada, for: meal, about: "Cockerel in a cinnamon-spiced red sauce on thick pasta." }
  - { name: sofrito, for: meal, about: "Thin veal in garlic, parsley and wine vinegar." }
  - { name: tsitsibira, for: drink, diets: [vegetarian, vegan], about: "Ginger beer, left behind by the British." }
sights:
  - { name: Old Town lanes, aka: [Campiello], is: quarter, area: Corfu Town, at: [39.6262, 19.9218], fame: 5, minutes: 75, tags: [architecture, local-life, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Washing strung between Venetian houses", about: "Stepped alleys open on tiny squares with carved wellheads." }
  - { name: Paleokastritsa bays, aka: [Palaiokastritsa], is: beach, area: Paleokastritsa, at: [39.6728, 19.7015], fame: 5, minutes: 150, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Turquoise coves under wooded cliffs", about: "Small boats run to sea caves and hidden beaches in summer." }
  - { name: Old Fortress, is: castle, area: Corfu Town, at: [39.6232, 19.9270], fame: 5, minutes: 80, tags: [history, views], setting: outdoor, price: 2, hours: "08:30-15:30; Apr-Oct 08:00-18:30", effort: moderate, kids: great,
      why: "The rock the Ottomans never took", about: "Cross the sea moat and climb through tunnels to the lighthouse." }
  - { name: Liston and Spianada, aka: [Spianada], is: square, area: Corfu Town, at: [39.6241, 19.9238], fame: 4, minutes: 50, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A Paris arcade facing a cricket pitch", about: "The whole town strolls here once the lanterns are lit." }
  - { name: St Spyridon Church, is: church, area: Corfu Town, at: [39.6252, 19.9227], fame: 4, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "08:00-20:00",
      why: "The island's saint in a silver casket", about: "Its red-domed belfry is the tallest thing in the old town." }
  - { name: Kanoni and Vlacherna, aka: [Vlacherna Monastery], is: viewpoint, area: Corfu Town, at: [39.5905, 19.9180], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset, kids: great,
      why: "A chapel on the water, jets overhead", about: "A terrace looks down on Mouse Island and the end of the runway." }
  - { name: Museum of Asian Art, aka: [Palace of St Michael and St George], is: museum, area: Corfu Town, at: [39.6262, 19.9243], fame: 3, minutes: 70, tags: [art, history], setting: indoor, price: 2, hours: "We-Su 08:30-15:30", kids: dull,
      why: "Japanese prints in a British palace", about: "Diplomats' collections fill the High Commissioner's residence." }
  - { name: Paleokastritsa Monastery, is: church, area: Paleokastritsa, at: [39.6700, 19.6990], fame: 3, minutes: 35, tags: [religion, views], setting: mixed, price: 0, hours: "Apr-Oct 08:00-13:00,15:00-19:00",
      why: "Cats and geraniums on a headland", about: "A small yellow cloister with icons and an old olive press." }
  - { name: Mon Repos estate, aka: [Mon Repos], is: park, area: Corfu Town, at: [39.6065, 19.9235], fame: 3, minutes: 70, tags: [nature, history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Woods where Prince Philip was born", about: "Shaded paths pass a villa and the stumps of a Doric temple." }
  - { name: Archaeological Museum of Corfu, is: museum, area: Corfu Town, at: [39.6190, 19.9220], fame: 3, minutes: 55, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30",
      why: "A Gorgon three metres tall", about: "She glared from the temple of Artemis in about 580 BC." }
  - { name: Canal d'Amour, is: nature, area: North Coast, at: [39.7972, 19.6985], fame: 3, minutes: 70, tags: [nature, beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Swim between layered sandstone banks", about: "The sea has cut narrow inlets at Sidari, and their edges crumble." }
  - { name: Old Perithia, is: quarter, area: North Coast, at: [39.7645, 19.8755], fame: 3, minutes: 75, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "A half-deserted mountain village", about: "Stone houses built out of pirates' sight, with a few summer tavernas." }
eateries:
  - { name: Rex, area: Corfu Town, at: [39.6243, 19.9233], cuisine: [greek], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Corfiot classics since 1932" }
  - { name: The Venetian Well, area: Corfu Town, at: [39.6266, 19.9215], cuisine: [mediterranean], price: 4, serves: [dinner], hours: "Apr-Oct Mo-Sa 19:00-23:00", book: required, why: "Candlelit tables in a hidden square" }
  - { name: Rouvas, area: Corfu Town, at: [39.6235, 19.9190], cuisine: [greek], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 11:00-17:00", why: "Choose from the day's pots" }
  - { name: The White House, area: North Coast, at: [39.7410, 19.9365], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "May-Oct 15 12:00-22:30", book: advised, why: "Lawrence Durrell's home on Kalami bay" }
