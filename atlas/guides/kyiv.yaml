name: Kyiv
aka: [Kiev, Kyjiw]
depth: short
country: UA
region: europe
timeZone: Europe/Kyiv
at: [50.4501, 30.5234]
categories: [city]
tagline: Golden domes above the Dnipro
expect: >-
  Ukraine is under Russian attack, and most governments advise against travel to Kyiv, which is struck by missiles and drones.
  Civil flights are suspended, a night curfew applies and power and heating can fail. If you must go, install the air-alert app, shelter whenever it sounds and confirm every opening time, since sights close during alerts.
highlights: [Eleventh-century mosaics in St Sophia, The bell tower of the Lavra, Borshch with garlic rolls]
bestMonths: [5, 6, 9]
nights: [2, 4]
climate:
  highC: [-1, 1, 6, 15, 21, 25, 26, 26, 20, 13, 5, 0]
  lowC: [-6, -5, -1, 6, 11, 15, 17, 16, 11, 5, 0, -4]
  rainDays: [8, 8, 8, 7, 8, 9, 8, 6, 7, 7, 8, 9]
closingDays: Jan 1 off
transport: { mode: metro, kmh: 26, accessMinutes: 15, advice: "The metro takes bank cards and doubles as the air-raid shelter. Be indoors before curfew, and never photograph soldiers, checkpoints or fresh damage." }
areas:
  - { name: Upper Town, at: [50.4515, 30.5170], stay: true, about: "The ancient hilltop and Khreshchatyk below it." }
  - { name: Podil, at: [50.4640, 30.5180], about: "The old river port, now cafés and small theatres." }
  - { name: Pechersk, at: [50.4340, 30.5570], about: "Monasteries and memorials along the bluff." }
hubs:
  - { name: Kyiv-Pasazhyrskyi station, is: station, at: [50.4405, 30.4890], by: metro, minutes: 22, how: "Sleepers from Poland arrive beside Vokzalna metro station." }
dishes:
  - { name: borshch, for: meal, about: "Beetroot soup with soured cream and garlic rolls." }
  - { name: varenyky, for: meal, about: "Dumplings of potato, cabbage or sour cherries." }
  - { name: Kyiv cake, for: snack, diets: [vegetarian], about: "Nut meringue layered with buttercream." }
sights:
  - { name: St Sophia Cathedral, is: church, area: Upper Town, at: [50.4529, 30.5143], fame: 5, minutes: 90, tags: [art, history, religion], setting: mixed, price: 1, hours: "10:00-17:00",
      why: "A praying Virgin a thousand years old", about: "Baroque domes cover the mosaics and frescoes of Kyivan Rus." }
  - { name: Kyiv Pechersk Lavra, aka: [Monastery of the Caves], is: church, area: Pechersk, at: [50.4347, 30.5572], fame: 5, minutes: 135, tags: [religion, history, architecture], setting: mixed, price: 1, hours: "09:00-17:00", effort: moderate,
      why: "A walled town of gilded churches", about: "Monks first dug cells into this hillside in 1051.", tip: "Access to the caves and to individual churches varies in wartime." }
  - { name: Independence Square, aka: [Maidan Nezalezhnosti], is: square, area: Upper Town, at: [50.4501, 30.5240], fame: 5, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "06:00-23:00",
      why: "A lawn of flags for the fallen", about: "The revolutions of 2004 and 2014 were made here." }
  - { name: St Michael's Golden-Domed Monastery, is: church, area: Upper Town, at: [50.4556, 30.5227], fame: 4, minutes: 40, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Sky-blue walls that sheltered protesters", about: "Razed under Stalin and rebuilt, it carries a long wall of soldiers' portraits." }
  - { name: Andriivskyi Descent, aka: [Andriyivskyy Uzviz], is: quarter, area: Podil, at: [50.4595, 30.5170], fame: 4, minutes: 60, tags: [architecture, art], setting: outdoor, price: 0, hours: "06:00-23:00", effort: moderate, daylight: true,
      why: "Cobbles winding down from St Andrew's", about: "Picture sellers line the old road between the upper town and the port." }
  - { name: War Museum and Mother Ukraine, aka: [Motherland Monument], is: museum, area: Pechersk, at: [50.4266, 30.5630], fame: 4, minutes: 100, tags: [history], setting: mixed, price: 1, hours: "10:00-17:00", kids: dull,
      why: "Two wars beneath a steel giant", about: "A trident replaced the Soviet emblem on her shield in 2023." }
  - { name: Golden Gate, aka: [Zoloti Vorota], is: landmark, area: Upper Town, at: [50.4488, 30.5133], fame: 3, minutes: 30, tags: [history], setting: mixed, price: 1, hours: "We-Su 10:00-17:00", kids: great,
      why: "Yaroslav's gate inside a replica", about: "A timber and brick shell of 1982 protects the medieval masonry." }
  - { name: Volodymyr Hill, is: viewpoint, area: Upper Town, at: [50.4563, 30.5263], fame: 4, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset,
      why: "The Dnipro and its wooded islands", about: "Park terraces lead to a footbridge high above the embankment." }
  - { name: St Volodymyr's Cathedral, is: church, area: Upper Town, at: [50.4449, 30.5087], fame: 3, minutes: 30, tags: [art, religion], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Vasnetsov's wide-eyed saints", about: "A yellow church with dark, glittering murals from the 1890s." }
  - { name: Landscape Alley, aka: [Peizazhna Aleia], is: park, area: Upper Town, at: [50.4563, 30.5120], fame: 2, minutes: 35, tags: [art, views], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great,
      why: "Mosaic cats and an Alice playground", about: "Artists filled the path along the old ramparts to keep developers off it." }
  - { name: Hryshko Botanical Garden, is: garden, area: Pechersk, at: [50.4150, 30.5570], fame: 2, minutes: 90, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate,
      why: "A hillside of lilac in May", about: "The paths look down on the domes of Vydubychi monastery." }
eateries:
  - { name: Kanapa, area: Podil, at: [50.4605, 30.5160], cuisine: [ukrainian], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", why: "Borshch served in a cabbage" }
  - { name: Puzata Hata Podil, area: Podil, at: [50.4625, 30.5200], cuisine: [ukrainian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-21:00", why: "Varenyky from the canteen line" }
  - { name: Musafir, area: Upper Town, at: [50.4448, 30.5190], cuisine: [crimean-tatar], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", why: "Chebureky from a family exiled from Crimea" }
  - { name: Kyivska Perepichka, area: Upper Town, at: [50.4450, 30.5200], cuisine: [street-food], price: 1, serves: [snack], hours: "09:00-20:00", why: "A sausage in fried dough, from a window" }
