name: Brisbane
aka: [Meanjin]
depth: short
country: AU
region: oceania
timeZone: Australia/Brisbane
at: [-27.4700, 153.0250]
categories: [city]
tagline: Subtropical life on a looping river
expect: >-
  Queensland's capital lives outdoors along its brown river, with free galleries, a swimming lagoon and almost free ferries.
  Winters are dry and sunny, summers sticky with storms. People rise and dine early, and building for the 2032 Olympics is under way in several districts.
highlights: [A swim facing the skyline, Koalas at Lone Pine, Drinks under the Story Bridge]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [30, 30, 29, 27, 25, 22, 22, 24, 26, 27, 28, 30]
  lowC: [22, 21, 20, 17, 14, 12, 10, 11, 14, 16, 19, 21]
  rainDays: [8, 10, 10, 7, 6, 6, 4, 4, 4, 7, 8, 9]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 21, accessMinutes: 11, advice: "Translink buses, trains and ferries charge a flat 50 cents. Tap on and off with a bank card." }
areas:
  - { name: City, at: [-27.4690, 153.0270], stay: true, about: "Towers and sandstone inside a river bend." }
  - { name: South Bank, at: [-27.4760, 153.0200], stay: true, about: "Museums and gardens on the Expo 88 site." }
  - { name: New Farm, at: [-27.4650, 153.0420], about: "Timber houses and restaurants downstream." }
  - { name: Mount Coot-tha, at: [-27.4800, 152.9680], about: "The bush ridge to the west." }
  - { name: Fig Tree Pocket, at: [-27.5330, 152.9690], about: "A leafy suburb well upriver." }
hubs:
  - { name: Brisbane Airport, is: airport, code: BNE, at: [-27.3850, 153.1200], by: train, minutes: 35, how: "The Airtrain serves both terminals at a premium fare." }
  - { name: Roma Street station, is: station, at: [-27.4655, 153.0190], by: walk, minutes: 12, how: "Long-distance trains and coaches stop at the edge of the centre." }
dishes:
  - { name: Moreton Bay bugs, for: meal, about: "Flat slipper lobsters, split and grilled with butter." }
  - { name: barramundi, for: meal, about: "A mild northern fish cooked with crisp skin." }
  - { name: a lamington, for: snack, about: "Sponge in chocolate and coconut, named after a Queensland governor." }
sights:
  - { name: South Bank Parklands, aka: [Streets Beach], is: park, area: South Bank, at: [-27.4785, 153.0230], fame: 5, minutes: 110, tags: [beach, nature], setting: outdoor, price: 0, hours: "06:00-24:00", kids: great, everyDay: true,
      why: "A free lagoon with sand and lifeguards", about: "A bougainvillea arbour runs the length of the riverside gardens." }
  - { name: Lone Pine Koala Sanctuary, is: zoo, area: Fig Tree Pocket, at: [-27.5332, 152.9688], fame: 5, minutes: 170, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "A hundred koalas and a platypus", about: "You can hand-feed kangaroos, though koala holding has ended." }
  - { name: Gallery of Modern Art, aka: [QAGOMA, Queensland Art Gallery], is: gallery, area: South Bank, at: [-27.4707, 153.0172], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; Dec 26 off", kids: great,
      why: "New art from Australia and the Pacific", about: "Two neighbouring buildings, with a good children's centre." }
  - { name: CityCat ferry, is: boat, area: South Bank, at: [-27.4750, 153.0220], fame: 4, minutes: 80, tags: [views], setting: mixed, price: 1, hours: "07:00-22:00", kids: great,
      why: "A river cruise for loose change", about: "Ride downstream past the cliffs to New Farm and back." }
  - { name: Howard Smith Wharves, aka: [Story Bridge], is: nightlife, area: New Farm, at: [-27.4622, 153.0355], fame: 4, minutes: 75, tags: [nightlife, views], setting: outdoor, price: 0, hours: "11:00-23:00", best: evening,
      why: "A brewery lawn beneath the lit bridge", about: "Depression-era sheds at the foot of a cliff." }
  - { name: Mount Coot-tha Lookout, is: viewpoint, area: Mount Coot-tha, at: [-27.4850, 152.9592], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The river winding out to Moreton Bay", about: "Bus 471 climbs to it during the day." }
  - { name: Brisbane Botanic Gardens, is: garden, area: Mount Coot-tha, at: [-27.4760, 152.9770], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Rainforest paths with water dragons", about: "It has a Japanese garden and a bonsai house." }
  - { name: Kangaroo Point Cliffs, is: viewpoint, area: City, at: [-27.4780, 153.0342], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Picnics above the rock climbers", about: "Convicts quarried the stone for the first town here." }
  - { name: City Hall and Museum of Brisbane, aka: [Brisbane City Hall], is: museum, area: City, at: [-27.4688, 153.0236], fame: 3, minutes: 65, tags: [history, views], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1,Dec 26 off",
      why: "A hand-worked lift up the clock tower", about: "Reserve the free ride at the museum desk." }
  - { name: Queensland Museum, is: museum, area: South Bank, at: [-27.4730, 153.0182], fame: 3, minutes: 90, tags: [science, animals], setting: indoor, price: 0, hours: "09:30-16:00; Dec 26 off", kids: great,
      why: "Outback dinosaurs and deadly snakes", about: "It owns the only surviving German tank of the First World War." }
  - { name: New Farm Park, is: park, area: New Farm, at: [-27.4695, 153.0515], fame: 3, minutes: 65, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A playground built into fig trees", about: "Jacarandas flower in October beside the Powerhouse arts centre." }
  - { name: West End Markets, is: market, area: South Bank, at: [-27.4780, 153.0055], fame: 2, minutes: 70, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 06:00-14:00", best: morning,
      why: "Saturday mangoes and buskers", about: "Stalls circle the rugby ground in Davies Park." }
eateries:
  - { name: Julius Pizzeria, area: South Bank, at: [-27.4742, 153.0168], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-21:30", why: "Wood-fired pizza on Fish Lane" }
  - { name: Felons Brewing Co, area: New Farm, at: [-27.4623, 153.0362], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00", why: "Fish and chips at the river's edge" }
  - { name: Pancake Manor, area: City, at: [-27.4722, 153.0260], cuisine: [diner], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00", kids: great, why: "Pancakes in a former church" }
  - { name: Agnes, area: New Farm, at: [-27.4590, 153.0305], cuisine: [australian], price: 4, serves: [dinner], hours: "Tu-Su 17:30-22:00", book: required, why: "Everything cooked over wood" }
