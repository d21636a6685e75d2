name: Heraklion
aka: [Iraklio, Irakleio, Candia, Crete]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [35.3392, 25.1332]
categories: [city]
tagline: The door to Minoan Crete
expect: >-
  Crete's capital is a busy concrete port inside huge Venetian walls, and lives all year round.
  Knossos and the museum that holds its finds are the reason to stay, and the food is a second. The palace is hot and packed by mid-morning in summer.
highlights: [The throne room at Knossos, Bull-leapers in the museum, Raki and small plates by the harbour]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [15, 16, 17, 20, 24, 27, 29, 29, 27, 24, 20, 17]
  lowC: [9, 9, 10, 12, 16, 20, 22, 23, 20, 17, 14, 11]
  rainDays: [10, 9, 7, 3, 2, 1, 0, 0, 1, 5, 6, 10]
closingDays: Jan 1,Mar 25,May 1,Dec 25,Dec 26 off
transport: { mode: bus, kmh: 22, accessMinutes: 12, advice: "The walled centre is walkable. Bus 2 goes to Knossos; tickets cost less from kiosks and machines than from the driver." }
areas:
  - { name: Old Town, at: [35.3392, 25.1332], stay: true, about: "Pedestrian streets between the walls and the harbour." }
  - { name: Knossos, at: [35.2980, 25.1620], about: "An olive valley five kilometres inland." }
  - { name: Ammoudara, at: [35.3380, 25.0750], about: "The hotel strip west of town." }
  - { name: Gournes, at: [35.3325, 25.2825], about: "A former air base on the coast to the east." }
hubs:
  - { name: Heraklion Airport, is: airport, code: HER, at: [35.3370, 25.1740], by: bus, minutes: 20, how: "City buses run to Eleftherias Square. A replacement airport is being built at Kastelli, so check your ticket." }
  - { name: Heraklion port, is: port, at: [35.3430, 25.1480], by: walk, minutes: 20, how: "Follow the shore west past the bus station." }
dishes:
  - { name: dakos, for: snack, diets: [vegetarian], about: "Barley rusk with grated tomato, soft cheese and oil." }
  - { name: fried snails, for: meal, about: "Cooked face down with rosemary and vinegar." }
  - { name: raki, for: drink, about: "Clear grape spirit that arrives free with the bill." }
sights:
  - { name: Palace of Knossos, aka: [Knossos], is: ruins, area: Knossos, at: [35.2980, 25.1620], fame: 5, minutes: 135, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:30-17:00; Apr-Aug 08:00-20:00", best: morning, book: advised, effort: moderate,
      why: "The labyrinth of the Minotaur story", about: "The largest Bronze Age palace on Crete, partly rebuilt in concrete by Arthur Evans." }
  - { name: Heraklion Archaeological Museum, is: museum, area: Old Town, at: [35.3391, 25.1374], fame: 5, minutes: 135, tags: [history, art], setting: indoor, price: 2, hours: "Th-Tu 08:30-15:30; Apr-Oct 08:00-20:00; Apr-Oct We 13:00-20:00",
      why: "Snake goddesses and the Phaistos Disc", about: "Almost everything famous that the Minoans made is in this building." }
  - { name: Koules Fortress, is: castle, area: Old Town, at: [35.3446, 25.1369], fame: 4, minutes: 50, tags: [history, views], setting: mixed, price: 2, hours: "We-Mo 08:30-15:30", kids: great,
      why: "Venice's gun platform in the sea", about: "Thick vaults hold cannonballs and cargo from shipwrecks." }
  - { name: Lions Square, aka: [Morosini Fountain], is: square, area: Old Town, at: [35.3391, 25.1332], fame: 4, minutes: 40, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The town's meeting place until late", about: "Four stone lions have carried the fountain since 1628." }
  - { name: Agios Titos, is: church, area: Old Town, at: [35.3402, 25.1347], fame: 3, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-13:00,17:00-19:00",
      why: "A mosque turned church", about: "It keeps the skull of Crete's first bishop, returned by Venice in 1966." }
  - { name: Historical Museum of Crete, is: museum, area: Old Town, at: [35.3420, 25.1308], fame: 3, minutes: 80, tags: [history, art], setting: indoor, price: 1, hours: "Mo,We-Sa 10:00-15:30",
      why: "The island's only two El Grecos", about: "Crete after the ancients, with a big model of the Venetian town." }
  - { name: Natural History Museum of Crete, is: museum, area: Old Town, at: [35.3420, 25.1265], fame: 3, minutes: 80, tags: [science, animals], setting: indoor, price: 2, hours: "10:00-15:00", kids: great,
      why: "Sit through a simulated earthquake", about: "Live reptiles and a giant fossil elephant in an old power station." }
  - { name: 1866 Street market, is: market, area: Old Town, at: [35.3375, 25.1337], fame: 3, minutes: 30, tags: [food, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 08:30-14:30", best: morning,
      why: "Thyme honey and wheels of graviera", about: "A few butchers and grocers hold out among the souvenirs." }
  - { name: Martinengo Bastion, aka: [Tomb of Nikos Kazantzakis], is: viewpoint, area: Old Town, at: [35.3322, 25.1303], fame: 3, minutes: 40, tags: [views, history], setting: outdoor, price: 0, hours: "08:00-19:00", daylight: true, best: sunset, effort: moderate,
      why: "The grave of Zorba's author", about: "The highest point of walls that withstood a 21-year siege." }
  - { name: Cretaquarium, is: aquarium, area: Gournes, at: [35.3325, 25.2825], fame: 3, minutes: 90, tags: [animals], setting: indoor, price: 2, hours: "09:30-16:00; May-Sep 09:30-19:00", kids: great, everyDay: true,
      why: "Sharks and jellyfish of the Mediterranean", about: "Sixty tanks run by Greece's marine research centre." }
  - { name: Ammoudara Beach, is: beach, area: Ammoudara, at: [35.3385, 25.0750], fame: 2, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Long sands on a city bus route", about: "The north wind often brings waves, so heed the flags." }
eateries:
  - { name: Peskesi, area: Old Town, at: [35.3404, 25.1324], cuisine: [cretan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "13:00-24:00", book: advised, why: "Old recipes from its own farm" }
  - { name: Ippokampos, area: Old Town, at: [35.3428, 25.1338], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 13:00-22:30", why: "Fried squid facing the sea wall" }
  - { name: Kirkor, area: Old Town, at: [35.3390, 25.1329], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-15:00", why: "Cheese bougatsa with honey since 1922" }
  - { name: Erganos, area: Old Town, at: [35.3320, 25.1375], cuisine: [cretan], price: 2, serves: [lunch, dinner], hours: "13:00-23:00", why: "Mountain lamb just outside the walls" }
