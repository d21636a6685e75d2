name: Malé
aka: [Male, Maldives, Hulhumalé]
depth: short
country: MV
region: asia
timeZone: Indian/Maldives
at: [4.1770, 73.5130]
categories: [city, beach]
tagline: The Maldives without the resort
expect: "The capital covers its island to the sea wall with towers and scooters, and a day is enough to see it. Beaches are a bridge or a short ferry away. No alcohol is sold, swimwear must be modest, and shops pause for prayers, on Friday mornings and by day in Ramadan."
highlights: [Tuna landed at the fish market, Carved coral at the Old Friday Mosque, The ferry to Villingili]
bestMonths: [1, 2, 3, 4]
nights: [1, 2]
climate:
  highC: [30, 31, 32, 32, 31, 31, 31, 30, 30, 30, 30, 30]
  lowC: [26, 26, 27, 27, 27, 26, 26, 26, 25, 25, 25, 25]
  rainDays: [5, 3, 5, 8, 14, 12, 12, 12, 15, 15, 13, 12]
transport: { mode: taxi, kmh: 20, accessMinutes: 8, advice: "Malé takes under half an hour to cross on foot. Buses and taxis use the bridge to the airport and Hulhumalé, and ferries leave the south-west harbour for Villingili.", links: [[Malé island, Villingili, ferry, 35], [Hulhumalé, Villingili, ferry, 60], [Malé island, Hulhumalé, taxi, 30]] }
areas:
  - { name: Malé island, at: [4.1755, 73.5095], stay: true, about: "The crowded original town." }
  - { name: Hulhumalé, at: [4.2140, 73.5420], stay: true, about: "A reclaimed island with beachfront guesthouses." }
  - { name: Villingili, aka: [Villimalé], at: [4.1733, 73.4853], about: "A shady island suburb with almost no traffic." }
hubs:
  - { name: Velana Airport, is: airport, code: MLE, at: [4.1900, 73.5290], by: taxi, minutes: 20, how: "Cross the bridge by taxi, or take the ferry from the quay outside." }
dishes:
  - { name: mas huni, for: meal, about: "Tuna, coconut and onion, scooped up with flatbread at breakfast." }
  - { name: garudhiya, for: meal, about: "Clear tuna broth with rice, lime and chilli." }
  - { name: hedhikaa, for: snack, about: "Small fried teatime bites, mostly filled with fish." }
sights:
  - { name: Old Friday Mosque, aka: [Hukuru Miskiy, Malé Friday Mosque], is: mosque, area: Malé island, at: [4.1779, 73.5124], fame: 5, minutes: 30, tags: [history, art, religion], setting: outdoor, price: 0, hours: "Sa-Th 09:00-11:30,13:30-17:30",
      why: "Coral blocks carved like lace", about: "The walls and tombstones date from 1658; non-Muslims need permission to go inside." }
  - { name: Malé Fish Market, is: market, area: Malé island, at: [4.1797, 73.5100], fame: 5, minutes: 30, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-18:00; Fr 14:30-18:00",
      why: "Yellowfin filleted in seconds", about: "The catch is carried across the road straight from the boats." }
  - { name: Local Market, is: market, area: Malé island, at: [4.1802, 73.5088], fame: 3, minutes: 30, tags: [food, local-life], setting: indoor, price: 0, hours: "08:00-20:00; Fr 14:30-20:00", best: morning,
      why: "Bananas and screwpine from the atolls", about: "Stalls also sell smoked tuna and coconut sweets rolled in leaves." }
  - { name: Grand Friday Mosque, aka: [Islamic Centre], is: mosque, area: Malé island, at: [4.1781, 73.5106], fame: 4, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "Sa-Th 09:00-11:30,13:30-15:00",
      why: "The gold dome seen from the boats", about: "Its prayer hall of 1984 holds five thousand." }
  - { name: National Museum, is: museum, area: Malé island, at: [4.1772, 73.5097], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Su-Th 10:00-16:00",
      why: "Sultans' thrones and lacquer boxes", about: "A few coral carvings recall the islands' Buddhist past." }
  - { name: Sultan Park, is: park, area: Malé island, at: [4.1770, 73.5107], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 1, hours: "09:00-18:00; Fr 16:00-18:00", kids: great,
      why: "Banyans where the palace stood", about: "It is the only real patch of shade in the centre." }
  - { name: Republic Square, aka: [Jumhooree Maidhaan], is: square, area: Malé island, at: [4.1789, 73.5107], fame: 3, minutes: 20, tags: [local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Pigeons under an enormous flag", about: "Resort launches come and go beside the presidential jetty." }
  - { name: Villingili beach, is: beach, area: Villingili, at: [4.1718, 73.4858], fame: 4, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Reef fish ten minutes from town", about: "Local families swim here in T-shirts; currents run fast beyond the reef edge." }
  - { name: Hulhumalé Beach, is: beach, area: Hulhumalé, at: [4.2140, 73.5455], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A shallow lagoon under the seaplanes", about: "Kiosks on the beach road sell snorkelling and sandbank trips." }
  - { name: Rasfannu, is: viewpoint, area: Malé island, at: [4.1745, 73.5015], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sundown behind the anchored ships", about: "A small made beach closes the western end of the main street." }
  - { name: Artificial Beach, is: quarter, area: Malé island, at: [4.1748, 73.5182], fame: 3, minutes: 45, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Fresh coconuts and the lit bridge", about: "The east shore fills with strollers and footballers once it cools." }
eateries:
  - { name: Seagull Café House, area: Malé island, at: [4.1775, 73.5092], cuisine: [cafe, international], price: 2, serves: [lunch, dinner], hours: "09:00-22:30; Fr 16:00-22:30", kids: great,
      why: "Grilled fish and gelato round a tree" }
  - { name: Symphony, area: Malé island, at: [4.1745, 73.5110], cuisine: [indian, international], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "11:30-23:00; Fr 14:00-23:00",
      why: "An old standby off Majeedhee Magu" }
  - { name: Shell Beans, area: Malé island, at: [4.1787, 73.5135], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [halal], hours: "08:00-22:00; Fr 15:00-22:00",
      why: "Sandwiches on the north waterfront" }
