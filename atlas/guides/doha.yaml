name: Doha
aka: [Qatar]
depth: short
country: QA
region: middle-east
timeZone: Asia/Qatar
at: [25.2875, 51.5320]
categories: [city]
tagline: Falcons and famous architects
expect: "Gas wealth has given a pearling town two great museums, a rebuilt souq and a skyline across the bay. Life starts after sunset, Friday mornings are shut, and alcohol is confined to hotels. Summer heat is dangerous. Several governments advise against non-essential travel because of conflict in the Gulf, so check current advice."
highlights: [Souq Waqif after dark, I. M. Pei's Museum of Islamic Art, A dhow across the bay]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [22, 24, 27, 33, 39, 42, 42, 41, 39, 35, 30, 25]
  lowC: [14, 15, 18, 22, 27, 29, 31, 31, 29, 25, 21, 16]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 0, 0, 1, 2]
transport: { mode: metro, kmh: 32, accessMinutes: 15, advice: "The driverless metro reaches most sights on a very cheap day pass, but may start late on Fridays. Uber and Karwa taxis fill the gaps." }
areas:
  - { name: Old Doha, aka: [Msheireb], at: [25.2885, 51.5350], stay: true, about: "The souq and museums on the south shore." }
  - { name: Katara and The Pearl, at: [25.3660, 51.5360], stay: true, about: "New waterfronts north of the towers." }
  - { name: Education City, at: [25.3150, 51.4350], about: "A campus on the western edge." }
hubs:
  - { name: Hamad International Airport, is: airport, code: DOH, at: [25.2609, 51.6138], by: metro, minutes: 35, how: "The red line goes to Msheireb; a taxi takes half as long." }
dishes:
  - { name: majboos, for: meal, diets: [halal], about: "Spiced rice under slow-cooked lamb or chicken." }
  - { name: balaleet, for: meal, diets: [vegetarian], about: "Sweet saffron vermicelli topped with an omelette." }
  - { name: karak, for: drink, diets: [vegetarian], about: "Strong tea boiled with evaporated milk." }
sights:
  - { name: Museum of Islamic Art, is: museum, area: Old Doha, at: [25.2950, 51.5392], fame: 5, minutes: 130, tags: [art, architecture], setting: indoor, price: 2, hours: "Sa-Tu,Th 09:00-19:00; Fr 13:30-19:00",
      why: "Astrolabes and emeralds on an island", about: "Pei's stacked limestone blocks hold work from Spain to Indonesia." }
  - { name: Souq Waqif, is: market, area: Old Doha, at: [25.2875, 51.5330], fame: 5, minutes: 100, tags: [shopping, local-life], setting: mixed, price: 0, hours: "09:00-12:00,16:00-22:30; Fr 16:00-22:30", best: evening, kids: great,
      why: "Incense, spices and barrow porters", about: "The market was rebuilt in mud render on its original plan." }
  - { name: National Museum of Qatar, is: museum, area: Old Doha, at: [25.2868, 51.5494], fame: 5, minutes: 140, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Mo 09:00-19:00; Fr 13:30-19:00", kids: great,
      why: "A desert rose the size of a street", about: "Films of pearl divers and sandstorms play across its tilted walls." }
  - { name: Katara Cultural Village, is: quarter, area: Katara and The Pearl, at: [25.3600, 51.5260], fame: 4, minutes: 90, tags: [art, architecture], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Pigeon towers and a tiled mosque", about: "Small galleries surround a marble amphitheatre by the beach." }
  - { name: Corniche dhow ride, is: boat, area: Old Doha, at: [25.2920, 51.5345], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 2, hours: "15:00-22:00", best: sunset, kids: great,
      why: "West Bay's towers from a wooden deck", about: "Agree the fare and duration before casting off." }
  - { name: Qanat Quartier, aka: [The Pearl], is: quarter, area: Katara and The Pearl, at: [25.3765, 51.5420], fame: 3, minutes: 60, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A pastel Venice on reclaimed land", about: "Its canals even have a copy of the Rialto." }
  - { name: Falcon Souq, is: market, area: Old Doha, at: [25.2885, 51.5307], fame: 4, minutes: 35, tags: [animals, local-life], setting: indoor, price: 0, hours: "Sa-Th 09:00-12:00,16:00-20:00", best: morning,
      why: "Hooded birds with their own hospital", about: "Perches are fullest in the winter hunting season." }
  - { name: Msheireb Museums, is: museum, area: Old Doha, at: [25.2875, 51.5275], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 0, hours: "Mo-Th,Sa 09:00-17:00; Fr 15:00-21:00",
      why: "A frank account of slavery in the Gulf", about: "Other houses in the group cover oil workers and family life." }
  - { name: MIA Park, is: park, area: Old Doha, at: [25.2965, 51.5440], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-23:00", kids: great,
      why: "Lawns curving out to a steel tower", about: "Richard Serra's sculpture stands at the tip of the pier." }
  - { name: Qatar National Library, is: landmark, area: Education City, at: [25.3180, 51.4415], fame: 3, minutes: 50, tags: [architecture], setting: indoor, price: 0, hours: "08:00-20:00; Fr 16:00-20:00",
      why: "One huge room terraced with books", about: "Old maps and manuscripts lie in a sunken marble trench." }
  - { name: Mathaf, aka: [Arab Museum of Modern Art], is: gallery, area: Education City, at: [25.3105, 51.4197], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:00-19:00; Fr 13:30-19:00",
      why: "Baghdad and Cairo modernists", about: "A converted school shows one sheikh's collection." }
  - { name: Mina District, is: quarter, area: Old Doha, at: [25.3040, 51.5530], fame: 3, minutes: 50, tags: [views, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Sherbet-coloured lanes on the old docks", about: "The fish market has a stained-glass ceiling." }
eateries:
  - { name: Shay Al Shomous, area: Old Doha, at: [25.2880, 51.5318], cuisine: [qatari], price: 1, serves: [breakfast, lunch], diets: [halal], hours: "Sa-Th 08:00-14:00",
      why: "A Qatari woman's breakfast kitchen" }
  - { name: Parisa, area: Old Doha, at: [25.2870, 51.5335], cuisine: [persian], price: 3, serves: [lunch, dinner], diets: [halal], hours: "13:00-22:30", book: advised,
      why: "Kebabs in a hall of mirror mosaic" }
  - { name: Damasca One, area: Old Doha, at: [25.2865, 51.5328], cuisine: [syrian], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "13:00-23:30",
      why: "Syrian meze on the souq's main street" }
  - { name: Chapati & Karak, area: Katara and The Pearl, at: [25.3595, 51.5265], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "13:00-23:00",
      why: "Rolled flatbread and tea by the sea" }
