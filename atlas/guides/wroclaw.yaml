name: Wrocław
aka: [Wroclaw, Breslau]
depth: short
country: PL
region: europe
timeZone: Europe/Warsaw
at: [51.1100, 17.0320]
categories: [city]
tagline: River islands and bronze dwarfs
expect: >-
  German Breslau until 1945, Wrocław spreads over the arms of the Oder around one of Europe's largest market squares.
  Students keep it lively and cheap, and hundreds of ankle-high dwarfs keep children walking. Winter air can be smoggy.
highlights: [The lamplighter on Cathedral Island, Counting dwarfs around the square, A battle painted in the round]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [3, 5, 9, 16, 20, 24, 26, 26, 20, 14, 8, 4]
  lowC: [-3, -2, 0, 4, 9, 12, 14, 14, 9, 5, 2, -2]
  rainDays: [8, 7, 8, 6, 9, 9, 10, 8, 7, 7, 7, 8]
closingDays: Jan 1,Nov 1,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 16, accessMinutes: 9, advice: "The centre is walkable. On trams, tap a bank card at the terminal; no paper ticket is issued." }
areas:
  - { name: Old Town, at: [51.1100, 17.0330], stay: true, about: "The market square and university, inside the moat." }
  - { name: Cathedral Island, at: [51.1145, 17.0460], about: "The bishops' quiet quarter across the river." }
  - { name: Szczytniki, at: [51.1070, 17.0770], about: "Parkland and exhibition grounds to the east." }
hubs:
  - { name: Wrocław Airport, is: airport, code: WRO, at: [51.1095, 16.8805], by: bus, minutes: 45, how: "Bus 106 runs to the centre on an ordinary ticket." }
  - { name: Wrocław Główny, is: station, at: [51.0985, 17.0367], by: tram, minutes: 15, how: "Take a tram north, or walk 20 minutes by Świdnicka Street." }
dishes:
  - { name: Silesian dumplings, for: meal, about: "Dimpled potato dumplings with a beef roll and red cabbage." }
  - { name: bigos, for: meal, about: "Sauerkraut stewed for days with sausage and mushrooms." }
  - { name: makowiec, for: snack, diets: [vegetarian], about: "A yeast roll black with poppy seed." }
sights:
  - { name: Market Square, aka: [Rynek], is: square, area: Old Town, at: [51.1098, 17.0318], fame: 5, minutes: 70, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A Gothic town hall and the first dwarfs", about: "Coloured gables surround a block of lanes, with flower stalls on Salt Square next door." }
  - { name: Ostrów Tumski, is: quarter, area: Cathedral Island, at: [51.1146, 17.0440], fame: 5, minutes: 70, tags: [history, religion], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Gas lamps lit by hand at dusk", about: "An iron bridge leads to the twin-spired cathedral where the city began." }
  - { name: Racławice Panorama, is: gallery, area: Old Town, at: [51.1101, 17.0444], fame: 4, minutes: 45, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 09:00-16:00; Apr-Oct 09:00-18:00", book: advised,
      why: "A canvas 114 metres round", about: "Kościuszko's peasants defeat the Russians, with real earth blending into paint." }
  - { name: Wrocław Zoo, aka: [Afrykarium], is: zoo, area: Szczytniki, at: [51.1055, 17.0745], fame: 4, minutes: 210, tags: [animals], setting: mixed, price: 2, hours: "09:00-16:00; Apr-Sep 09:00-18:00", kids: great, everyDay: true,
      why: "Hippos and manatees seen underwater", about: "Poland's oldest zoo includes a large aquarium of African waters." }
  - { name: Aula Leopoldina, aka: [University of Wrocław Museum], is: museum, area: Old Town, at: [51.1140, 17.0335], fame: 4, minutes: 55, tags: [architecture, art, views], setting: indoor, price: 1, hours: "Th-Tu 10:00-16:00", effort: moderate,
      why: "A baroque hall for graduations", about: "The ticket includes the terrace of the Mathematical Tower." }
  - { name: Centennial Hall grounds, aka: [Centennial Hall, Hala Stulecia], is: landmark, area: Szczytniki, at: [51.1070, 17.0772], fame: 4, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A pioneering concrete dome of 1913", about: "Its pergola curves round a fountain that plays to music from May to October." }
  - { name: Hydropolis, is: museum, area: Old Town, at: [51.1043, 17.0567], fame: 3, minutes: 90, tags: [science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great, book: advised,
      why: "All about water, in an old reservoir", about: "Dark halls hold deep-sea models and a replica of the bathyscaphe Trieste." }
  - { name: Market Hall, aka: [Hala Targowa], is: market, area: Old Town, at: [51.1126, 17.0398], fame: 3, minutes: 30, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 08:00-18:00", best: morning,
      why: "Fruit and sausage under concrete arches", about: "A working market of 1908 with a nave like a church." }
  - { name: National Museum, is: gallery, area: Old Town, at: [51.1110, 17.0477], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:30-16:00", kids: dull,
      why: "Silesian carving behind walls of ivy", about: "Medieval altars and ducal tombs, with Polish paintings brought from Lviv." }
  - { name: Botanical Garden, is: garden, area: Cathedral Island, at: [51.1165, 17.0470], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "Apr-Oct 09:00-18:00",
      why: "Ponds below the cathedral spires", about: "The university laid it out in 1811 on a filled-in arm of the river." }
  - { name: Neon courtyard, aka: [Neon Side], is: nightlife, area: Old Town, at: [51.1103, 17.0243], fame: 2, minutes: 45, tags: [nightlife, art], setting: outdoor, price: 0, hours: "19:00-24:00", best: evening,
      why: "Rescued communist-era signs, lit up", about: "A yard of bars at Ruska 46, near the White Stork Synagogue." }
eateries:
  - { name: Konspira, area: Old Town, at: [51.1092, 17.0283], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "13:00-22:00", kids: great, why: "Huge plates and a hidden 1980s room" }
  - { name: Pierogarnia Stary Młyn, area: Old Town, at: [51.1090, 17.0328], cuisine: [polish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Pierogi baked in the oven" }
  - { name: Vega, area: Old Town, at: [51.1100, 17.0322], cuisine: [vegan], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "11:00-19:00", why: "Meat-free on the square since 1987" }
  - { name: Bar Miś, area: Old Town, at: [51.1127, 17.0345], cuisine: [polish], price: 1, serves: [lunch], hours: "Mo-Fr 08:00-17:00", why: "The students' milk bar" }
