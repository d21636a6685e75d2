name: Yerevan
aka: [Erevan]
depth: short
country: AM
region: europe
timeZone: Asia/Yerevan
at: [40.1810, 44.5140]
categories: [city, hidden-gems]
tagline: Pink stone in sight of Ararat
expect: "Armenia's capital is older than Rome but was redrawn in the 1920s as a ring of parks and tuff-faced avenues. People sit out in cafés until late, and ancient monasteries are under an hour away. Summer is very hot and haze often hides Ararat. Governments advise against the border with Azerbaijan."
highlights: [Ararat from the top of the Cascade, Painted gospels at the Matenadaran, The rock-cut chapels of Geghard]
bestMonths: [5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [2, 6, 14, 20, 25, 31, 34, 34, 29, 21, 12, 4]
  lowC: [-7, -5, 1, 7, 11, 15, 19, 19, 13, 7, 1, -4]
  rainDays: [4, 5, 5, 7, 8, 5, 3, 2, 2, 5, 4, 4]
closingDays: Jan 1,Jan 2,Jan 6 off
transport: { mode: taxi, kmh: 20, accessMinutes: 6, advice: "The centre is half an hour across on foot. Use the GG or Yandex Go apps beyond it, and have the driver wait at Geghard.", links: [[Kentron, Garni, taxi, 50], [Kentron, Geghard, taxi, 65], [Kentron, Vagharshapat, taxi, 40], [Hrazdan gorge, Vagharshapat, taxi, 35], [Garni, Vagharshapat, taxi, 80], [Geghard, Vagharshapat, taxi, 95]] }
areas:
  - { name: Kentron, aka: [Centre], at: [40.1820, 44.5130], stay: true, about: "Everything inside the ring of boulevards." }
  - { name: Hrazdan gorge, at: [40.1810, 44.4930], about: "Memorial hill and distilleries to the west." }
  - { name: Garni, at: [40.1130, 44.7300], about: "A village above the Azat canyon." }
  - { name: Geghard, at: [40.1403, 44.8180], about: "The head of the valley." }
  - { name: Vagharshapat, at: [40.1618, 44.2909], about: "The seat of the Armenian church, beyond the airport." }
hubs:
  - { name: Zvartnots Airport, is: airport, code: EVN, at: [40.1520, 44.3980], by: taxi, minutes: 25, how: "App taxis meet the many flights that land at night." }
dishes:
  - { name: khorovats, for: meal, about: "Pork grilled over vine wood and wrapped in lavash." }
  - { name: zhingyalov hats, for: snack, diets: [vegetarian, vegan], about: "Flatbread packed with a dozen or more herbs." }
  - { name: gata, for: snack, diets: [vegetarian], about: "A round sweet bread with a buttery middle." }
sights:
  - { name: The Cascade, aka: [Yerevan Cascade], is: viewpoint, area: Kentron, at: [40.1910, 44.5155], fame: 5, minutes: 80, tags: [views, art], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, kids: great,
      why: "A giant stair set with sculpture", about: "Escalators inside save most of the climb until early evening." }
  - { name: Republic Square, is: square, area: Kentron, at: [40.1777, 44.5126], fame: 5, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Rose-coloured arcades under floodlights", about: "Its fountains play to music on most summer nights." }
  - { name: Armenian Genocide Memorial, aka: [Tsitsernakaberd], is: museum, area: Hrazdan gorge, at: [40.1858, 44.4905], fame: 5, minutes: 100, tags: [history], setting: mixed, price: 0, hours: "Tu-Su 11:00-16:00", kids: dull,
      why: "Twelve slabs leaning over a flame", about: "An underground museum documents the killings that began in 1915." }
  - { name: Matenadaran, is: museum, area: Kentron, at: [40.1920, 44.5211], fame: 4, minutes: 70, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00", kids: dull,
      why: "Manuscripts carried out of massacres", about: "The largest weighs 28 kilos and the smallest 19 grams." }
  - { name: History Museum of Armenia, is: museum, area: Kentron, at: [40.1787, 44.5142], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:00",
      why: "Bronze Age wagons from a lake bed", about: "Urartian bronzes are another strength of the national collection." }
  - { name: Geghard Monastery, aka: [Geghard], is: church, area: Geghard, at: [40.1404, 44.8185], fame: 4, minutes: 70, tags: [religion, history], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "Chapels hollowed out of the cliff", about: "A spring runs through one of the dark 13th-century chambers." }
  - { name: Temple of Garni, aka: [Garni Temple], is: ruins, area: Garni, at: [40.1124, 44.7302], fame: 4, minutes: 55, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-17:30",
      why: "Greek columns on a canyon rim", about: "It fell in 1679 and was pieced together three centuries later." }
  - { name: Symphony of Stones, is: nature, area: Garni, at: [40.1150, 44.7410], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great,
      why: "Basalt hanging like organ pipes", about: "A paved lane runs right beneath the columns." }
  - { name: Vernissage, aka: [Yerevan Vernissage], is: market, area: Kentron, at: [40.1760, 44.5180], fame: 3, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "10:00-17:30",
      why: "Rugs, duduks and backgammon sets", about: "The craft market is fullest at weekends." }
  - { name: GUM Market, is: market, area: Kentron, at: [40.1650, 44.5140], fame: 3, minutes: 40, tags: [food], setting: indoor, price: 0, hours: "09:00-17:00", best: morning,
      why: "Stuffed dried peaches and walnut strings", about: "Lavash is sold at the back in sheets as big as towels." }
  - { name: Sergei Parajanov Museum, is: gallery, area: Kentron, at: [40.1787, 44.5000], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "10:30-17:00",
      why: "Collages by a banned film-maker", about: "In prison he made medals from milk-bottle tops." }
  - { name: Ararat Brandy Museum, aka: [Yerevan Brandy Company], is: activity, area: Hrazdan gorge, at: [40.1762, 44.4965], fame: 3, minutes: 80, tags: [food, history], setting: indoor, price: 2, hours: "10:00-18:00", book: required, kids: no,
      why: "Barrel halls and a tasting", about: "Visiting presidents each have a cask set aside." }
  - { name: Blue Mosque, is: mosque, area: Kentron, at: [40.1781, 44.5056], fame: 3, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "10:00-13:00,15:00-18:00",
      why: "A garden left from Persian rule", about: "The tiled dome of 1766 hides behind flats on Mashtots Avenue." }
  - { name: Etchmiadzin Cathedral, aka: [Echmiadzin], is: church, area: Vagharshapat, at: [40.1618, 44.2909], fame: 4, minutes: 75, tags: [religion, history], setting: mixed, price: 0, hours: "09:00-18:00", everyDay: true, why: "The mother church of all Armenians", about: "Founded in the early fourth century, it reopened in 2024 with its murals cleaned." }
eateries:
  - { name: Lavash, area: Kentron, at: [40.1830, 44.5165], cuisine: [armenian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-23:30", book: advised,
      why: "Stuffed pumpkin on Tumanyan Street" }
  - { name: Sherep, area: Kentron, at: [40.1787, 44.5108], cuisine: [armenian], price: 3, serves: [breakfast, lunch, dinner], hours: "09:00-23:30",
      why: "An open kitchen off Republic Square" }
  - { name: Anteb, area: Kentron, at: [40.1835, 44.5105], cuisine: [armenian], price: 1, serves: [lunch, dinner], hours: "11:00-22:30",
      why: "Western Armenian kebabs and manti" }
  - { name: Mer Taghe, area: Kentron, at: [40.1828, 44.5170], cuisine: [armenian], price: 1, serves: [lunch, dinner], hours: "10:30-22:30", kids: great,
      why: "Paper-thin lahmajun with lemon" }
