name: Minsk
aka: [Mensk]
depth: short
country: BY
region: europe
timeZone: Europe/Minsk
at: [53.9030, 27.5570]
categories: [city]
tagline: A Soviet showpiece, swept daily
expect: >-
  The UK, US and many EU governments advise against all travel to Belarus, citing arbitrary arrest and its part in the war on Ukraine.
  Phones may be searched, many foreign cards fail and land borders can close. Rebuilt after 1944, Minsk is a city of immense avenues and river parks with one small old quarter.
highlights: [Stalinist set pieces on Independence Avenue, Potato pancakes in the Upper Town, The view from a diamond-shaped library]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [-2, -1, 5, 13, 19, 22, 24, 24, 18, 10, 4, -1]
  lowC: [-7, -6, -3, 3, 8, 12, 14, 13, 8, 4, -1, -5]
  rainDays: [11, 9, 9, 7, 9, 10, 10, 8, 8, 9, 10, 11]
closingDays: Jan 1 off
transport: { mode: metro, kmh: 28, accessMinutes: 13, advice: "The metro runs under the main avenue, with tokens sold for cash. Carry your passport and do not photograph government buildings or police." }
areas:
  - { name: Centre, at: [53.9040, 27.5580], stay: true, about: "The old town and the post-war avenue on the Svislach." }
  - { name: Uskhod, at: [53.9240, 27.6300], about: "Parks and housing blocks at the avenue's far end." }
hubs:
  - { name: Minsk National Airport, is: airport, code: MSQ, at: [53.8890, 28.0330], by: bus, minutes: 70, how: "An express bus runs to the central bus station." }
  - { name: Minsk railway station, is: station, at: [53.8905, 27.5510], by: metro, minutes: 15, how: "An underpass joins it to Lenin Square metro station." }
dishes:
  - { name: draniki, for: meal, diets: [vegetarian], about: "Grated potato pancakes with soured cream." }
  - { name: machanka, for: meal, about: "Pork and sausage gravy mopped up with pancakes." }
  - { name: kvass, for: drink, about: "A barely alcoholic brew of rye bread." }
sights:
  - { name: Upper Town, aka: [Freedom Square], is: quarter, area: Centre, at: [53.9037, 27.5563], fame: 5, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "What remains of pre-Soviet Minsk", about: "Baroque monasteries surround a rebuilt white town hall." }
  - { name: Great Patriotic War Museum, is: museum, area: Centre, at: [53.9163, 27.5378], fame: 5, minutes: 120, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "The war that killed one in four", about: "Tanks and partisan camps, presented as the state wishes them seen." }
  - { name: Independence Square, is: square, area: Centre, at: [53.8955, 27.5475], fame: 4, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Lenin still at his rostrum", about: "The great avenue starts between Government House and a red-brick church." }
  - { name: Holy Spirit Cathedral, is: church, area: Centre, at: [53.9051, 27.5561], fame: 4, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "08:00-19:00",
      why: "An icon said to have floated from Kyiv", about: "The main Orthodox church was built for Catholic nuns in the 1600s." }
  - { name: Trinity Suburb and Island of Tears, aka: [Trinity Hill], is: quarter, area: Centre, at: [53.9085, 27.5560], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Tiled roofs in a bend of the river", about: "A footbridge leads to a chapel for the dead of the Afghan war." }
  - { name: National Art Museum, is: gallery, area: Centre, at: [53.8985, 27.5608], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "We-Su 11:00-19:00", kids: dull,
      why: "Radziwiłł portraits and village icons", about: "The country's largest collection includes much Russian realism." }
  - { name: National Library of Belarus, is: viewpoint, area: Uskhod, at: [53.9314, 27.6461], fame: 4, minutes: 45, tags: [views, architecture], setting: mixed, price: 1, hours: "12:00-22:00",
      why: "A roof deck on a giant glass gem", about: "A lift at the back rises to the 23rd floor." }
  - { name: Victory Square, is: landmark, area: Centre, at: [53.9086, 27.5750], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "An obelisk and eternal flame", about: "Reach it by the underpass, which has an amber-lit memorial hall." }
  - { name: Gorky Park, is: park, area: Centre, at: [53.9030, 27.5735], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A big wheel among old trees", about: "The children's park has a planetarium and summer rides." }
  - { name: Komarovsky Market, is: market, area: Centre, at: [53.9200, 27.5770], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 09:00-18:00", best: morning,
      why: "Berries and curd under a concrete shell", about: "The main food market has one enormous unsupported roof." }
  - { name: Central Botanical Garden, is: garden, area: Uskhod, at: [53.9180, 27.6080], fame: 2, minutes: 80, tags: [nature], setting: outdoor, price: 1, hours: "May-Oct Tu-Su 10:00-18:00",
      why: "Lilac walks and a swan lake", about: "Nearly a hundred hectares planted from 1932." }
eateries:
  - { name: Kamyanitsa, area: Centre, at: [53.9005, 27.5760], cuisine: [belarusian], price: 2, serves: [lunch, dinner], hours: "13:00-23:00", why: "Machanka with folk musicians" }
  - { name: Kuhmistr, area: Centre, at: [53.9005, 27.5655], cuisine: [belarusian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", why: "Manor-house recipes on Karl Marx Street" }
  - { name: Vasilki, area: Centre, at: [53.8985, 27.5555], cuisine: [belarusian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-23:00", why: "Draniki a dozen ways on the avenue" }
  - { name: Lido, area: Centre, at: [53.9165, 27.5850], cuisine: [belarusian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Self-service near the market" }
