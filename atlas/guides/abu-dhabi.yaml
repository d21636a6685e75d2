name: Abu Dhabi
depth: short
country: AE
region: middle-east
timeZone: Asia/Dubai
at: [24.4800, 54.3520]
categories: [city, beach]
tagline: A white mosque and an island of museums
expect: "The Emirati capital is slower and greener than Dubai, with its sights scattered over islands half an hour apart. From May to September it is too hot to be outside by day. Dress modestly away from the beach. Several governments advise against non-essential travel because of conflict in the Gulf, so check current advice."
highlights: [The Grand Mosque at dusk, Dappled light under the Louvre's dome, Boardwalks through the mangroves]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 4]
climate:
  highC: [24, 26, 30, 35, 40, 41, 42, 43, 41, 37, 31, 26]
  lowC: [14, 15, 18, 21, 25, 27, 30, 30, 27, 24, 20, 16]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 0, 0, 0, 1]
transport: { mode: taxi, kmh: 40, accessMinutes: 7, advice: "Silver taxis are metered and reasonable. Buses need a Hafilat card and are slow between islands." }
areas:
  - { name: Corniche, at: [24.4720, 54.3350], stay: true, about: "The city centre and its palaces." }
  - { name: Saadiyat and Mina, at: [24.5310, 54.3990], stay: true, about: "Museums and dunes beyond the old port." }
  - { name: Grand Mosque district, at: [24.4125, 54.4750], about: "The landward end of the main island." }
  - { name: Yas Island, at: [24.4870, 54.6040], stay: true, about: "Theme parks round a racing circuit." }
  - { name: Jubail Island, at: [24.5450, 54.4850], about: "Tidal creeks between Saadiyat and Yas." }
hubs:
  - { name: Zayed International Airport, is: airport, code: AUH, at: [24.4440, 54.6440], by: taxi, minutes: 40, how: "Metered cabs queue outside Terminal A." }
dishes:
  - { name: machboos, for: meal, diets: [halal], about: "Rice and meat scented with dried lime." }
  - { name: luqaimat, for: snack, diets: [vegetarian], about: "Fried dough balls in date syrup." }
  - { name: gahwa, for: drink, diets: [vegan, vegetarian], about: "Pale cardamom coffee; shake the cup to stop refills." }
sights:
  - { name: Sheikh Zayed Grand Mosque, is: mosque, area: Grand Mosque district, at: [24.4125, 54.4750], fame: 5, minutes: 120, tags: [architecture, religion], setting: mixed, price: 0, hours: "09:00-21:30; Fr 09:00-11:30,15:00-21:30", best: sunset, book: advised,
      why: "82 domes and a flowered marble court", about: "Entry is by a long tunnel from the visitor centre.", tip: "Women must cover hair, wrists and ankles, and nothing is lent." }
  - { name: Louvre Abu Dhabi, is: gallery, area: Saadiyat and Mina, at: [24.5337, 54.3983], fame: 5, minutes: 160, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:30",
      why: "World art under a perforated dome", about: "Objects from distant cultures are paired by date and theme." }
  - { name: Qasr Al Watan, is: palace, area: Corniche, at: [24.4625, 54.3058], fame: 4, minutes: 110, tags: [architecture], setting: indoor, price: 2, hours: "11:00-17:30",
      why: "Where heads of state are received", about: "The mosaic halls close at short notice for official visits." }
  - { name: Qasr Al Hosn, is: castle, area: Corniche, at: [24.4823, 54.3547], fame: 4, minutes: 80, tags: [history], setting: mixed, price: 1, hours: "09:00-19:00; Fr 14:00-19:00",
      why: "The coral fort that came first", about: "It began as a watchtower over the island's water." }
  - { name: Ferrari World, is: theme-park, area: Yas Island, at: [24.4838, 54.6070], fame: 4, minutes: 270, tags: [adventure], setting: indoor, price: 4, hours: "12:00-19:00", kids: great,
      why: "A coaster that reaches 240 km/h", about: "The big rides have height limits of 130 to 140 centimetres." }
  - { name: Warner Bros. World, is: theme-park, area: Yas Island, at: [24.4908, 54.5993], fame: 3, minutes: 270, tags: [adventure], setting: indoor, price: 4, hours: "12:00-19:00", kids: great,
      why: "Gotham and Bedrock, air-conditioned", about: "Of the island's parks it suits young children best." }
  - { name: Corniche Beach, is: beach, area: Corniche, at: [24.4745, 54.3370], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "08:00-19:00", kids: great,
      why: "Flat water below the towers", about: "Roped swimming areas have lifeguards and showers." }
  - { name: Jubail Mangrove Park, is: nature, area: Jubail Island, at: [24.5453, 54.4855], fame: 3, minutes: 70, tags: [nature, animals], setting: outdoor, price: 1, hours: "08:00-18:00",
      why: "Herons and crabs from a boardwalk", about: "The channels are at their best near high tide." }
  - { name: Observation Deck at 300, aka: [Etihad Towers], is: viewpoint, area: Corniche, at: [24.4587, 54.3220], fame: 3, minutes: 50, tags: [views], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Tea on the 74th floor", about: "Part of the ticket price goes towards the café bill." }
  - { name: Abrahamic Family House, is: landmark, area: Saadiyat and Mina, at: [24.5310, 54.4060], fame: 3, minutes: 60, tags: [religion, architecture], setting: mixed, price: 0, hours: "Tu-Su 10:00-17:00", book: advised,
      why: "Mosque, church and synagogue as equals", about: "Three cubes of the same size stand on one garden plinth." }
  - { name: Mina date market, is: market, area: Saadiyat and Mina, at: [24.5160, 54.3770], fame: 2, minutes: 35, tags: [food], setting: mixed, price: 0, hours: "08:00-20:00; Fr 14:30-20:00", best: morning,
      why: "Taste a dozen kinds before buying", about: "A row of dealers trades near the fishing dhows." }
  - { name: The Founder's Memorial, is: landmark, area: Corniche, at: [24.4630, 54.3225], fame: 2, minutes: 30, tags: [art, history], setting: outdoor, price: 0, hours: "09:00-22:00", best: evening,
      why: "A portrait made of hanging shapes", about: "Sheikh Zayed's face emerges once the lights come on." }
  - { name: Zayed National Museum, is: museum, area: Saadiyat and Mina, at: [24.5330, 54.4090], fame: 4, minutes: 130, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-18:00", book: advised, why: "The Emirates under five steel wings", about: "It opened in 2025 with an 8,000-year-old pearl and a rebuilt Bronze Age boat." }
eateries:
  - { name: Lebanese Flower, area: Corniche, at: [24.4700, 54.3500], cuisine: [lebanese], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "09:00-24:00; Fr 14:00-24:00",
      why: "Khalidiya's mixed grill of choice" }
  - { name: Fouquet's, area: Saadiyat and Mina, at: [24.5335, 54.3980], cuisine: [french], price: 4, serves: [lunch, dinner], hours: "Tu-Su 12:00-22:30", book: advised,
      why: "A Paris brasserie inside the Louvre" }
  - { name: Li Beirut, area: Corniche, at: [24.4580, 54.3222], cuisine: [lebanese], price: 4, serves: [dinner], diets: [halal, vegetarian], hours: "18:00-23:00",
      why: "Terrace meze at Etihad Towers" }
  - { name: Cipriani Yas Island, area: Yas Island, at: [24.4655, 54.6085], cuisine: [italian], price: 4, serves: [dinner], hours: "18:00-24:00", book: advised,
      why: "Carpaccio over the marina" }
