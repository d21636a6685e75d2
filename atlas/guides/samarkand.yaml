name: Samarkand
aka: [Samarqand]
depth: short
country: UZ
region: asia
timeZone: Asia/Samarkand
at: [39.6530, 66.9740]
categories: [city]
tagline: Timur's capital in blue tile
expect: "Timur brought craftsmen from every land he conquered to build here on a giant scale. The monuments are heavily restored and stand apart in a modern city, with walls screening off the old neighbourhoods. There is little shade in summer, and fast trains sell out weeks ahead."
highlights: [The Registan lit at night, The avenue of tombs at Shah-i-Zinda, Hot bread at Siab Bazaar]
bestMonths: [4, 5, 9, 10]
nights: [2, 3]
climate:
  highC: [7, 10, 15, 21, 27, 32, 34, 33, 28, 22, 14, 9]
  lowC: [-1, 0, 5, 10, 14, 18, 19, 18, 13, 8, 3, 0]
  rainDays: [7, 8, 9, 8, 5, 1, 0, 0, 1, 3, 6, 7]
transport: { mode: taxi, kmh: 24, accessMinutes: 6, advice: "The main monuments lie along one walk of about three kilometres. Use Yandex Go for the observatory and the Russian town." }
areas:
  - { name: Old town, at: [39.6560, 66.9780], stay: true, about: "Family guesthouses between the great monuments." }
  - { name: Afrasiyab, at: [39.6710, 66.9970], about: "Bare mounds of the city that Genghis Khan destroyed." }
  - { name: Russian town, at: [39.6500, 66.9560], stay: true, about: "Plane trees, restaurants and the university." }
  - { name: Konigil, at: [39.6660, 67.0330], about: "A mill village on the Siab stream." }
hubs:
  - { name: Samarkand station, is: station, at: [39.6855, 66.9290], by: taxi, minutes: 20, how: "Afrosiyob trains from Tashkent take a little over two hours." }
  - { name: Samarkand Airport, is: airport, code: SKD, at: [39.6970, 66.9900], by: taxi, minutes: 20, how: "An app taxi costs a fraction of the kerbside price." }
dishes:
  - { name: Samarkand plov, for: meal, diets: [halal], about: "Rice, carrot and beef served in layers, never stirred." }
  - { name: non, for: snack, diets: [vegetarian], about: "A dense, glossy wheel of bread that keeps for weeks." }
  - { name: shashlik, for: meal, diets: [halal], about: "Lamb and tail fat on skewers, with vinegared onion." }
sights:
  - { name: Registan, is: square, area: Old town, at: [39.6547, 66.9757], fame: 5, minutes: 130, tags: [architecture, history], setting: mixed, price: 1, hours: "08:00-19:00",
      why: "Three tiled colleges face to face", about: "Go inside Tilya-Kori for a flat gold ceiling painted to look like a dome." }
  - { name: Shah-i-Zinda, is: landmark, area: Old town, at: [39.6622, 66.9880], fame: 5, minutes: 80, tags: [art, religion], setting: outdoor, price: 1, hours: "08:00-18:00", best: morning, effort: moderate,
      why: "A narrow street of turquoise tombs", about: "Timur's kinswomen lie near the shrine of a cousin of the Prophet." }
  - { name: Gur-e-Amir, is: landmark, area: Old town, at: [39.6485, 66.9692], fame: 5, minutes: 50, tags: [history, architecture], setting: indoor, price: 1, hours: "09:00-18:00",
      why: "Timur under a slab of dark jade", about: "A ribbed blue dome covers a chamber of onyx and gilding." }
  - { name: Bibi-Khanym Mosque, is: mosque, area: Old town, at: [39.6607, 66.9798], fame: 4, minutes: 45, tags: [architecture, history], setting: outdoor, price: 1, hours: "09:00-18:00",
      why: "Built too big to stay up", about: "Plunder from Delhi paid for a portal that began shedding bricks at once." }
  - { name: Siab Bazaar, aka: [Siyob Bazaar], is: market, area: Old town, at: [39.6620, 66.9800], fame: 4, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 07:00-17:00", best: morning,
      why: "Halva, melons and salted apricot stones", about: "Sellers press samples on everyone who passes." }
  - { name: Ulugh Beg Observatory, is: museum, area: Afrasiyab, at: [39.6748, 67.0056], fame: 4, minutes: 45, tags: [science, history], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "A king's giant arc for measuring stars", about: "The buried part of his instrument was found in 1908." }
  - { name: Afrasiab Museum, is: museum, area: Afrasiyab, at: [39.6693, 66.9932], fame: 3, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Envoys on a seventh-century mural", about: "The Sogdian painting shows visitors from as far off as Korea." }
  - { name: Hazrat Khizr Mosque, is: viewpoint, area: Old town, at: [39.6635, 66.9833], fame: 3, minutes: 30, tags: [views, religion], setting: mixed, price: 0, hours: "08:00-18:00", best: sunset,
      why: "A painted porch above the domes", about: "The first president is buried on its terrace." }
  - { name: Tomb of Daniel, aka: [Khoja Doniyor], is: landmark, area: Afrasiyab, at: [39.6734, 66.9945], fame: 2, minutes: 35, tags: [religion, nature], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "An 18-metre grave by a spring", about: "The prophet's remains are said to keep growing." }
  - { name: Meros paper mill, is: activity, area: Konigil, at: [39.6660, 67.0330], fame: 3, minutes: 60, tags: [art, nature], setting: mixed, price: 1, hours: "09:00-17:00", kids: great,
      why: "Mulberry bark pounded by a water wheel", about: "Each sheet is polished with a shell in a workshop under willows." }
  - { name: Central Park, aka: [Alisher Navoi Park], is: park, area: Russian town, at: [39.6530, 66.9570], fame: 1, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Shade, ice cream and small rides", about: "Tsarist planners planted it behind the boulevard." }
  - { name: Registan by night, is: viewpoint, area: Old town, at: [39.6537, 66.9762], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "19:00-22:30; Apr-Aug 20:30-22:30", best: evening, kids: great,
      why: "The portals under floodlights", about: "The public steps on the south side need no ticket." }
eateries:
  - { name: Platan, area: Russian town, at: [39.6510, 66.9510], cuisine: [uzbek, european], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00",
      why: "Salads and lamb on Pushkin Street" }
  - { name: Bibikhanum Teahouse, area: Old town, at: [39.6597, 66.9800], cuisine: [uzbek], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "10:00-21:30",
      why: "Day beds in the mosque's shadow" }
  - { name: Samarkand Restaurant, area: Russian town, at: [39.6560, 66.9440], cuisine: [uzbek], price: 2, serves: [lunch, dinner], hours: "11:00-23:00",
      why: "Kebabs, with dancing between courses" }
  - { name: Labi G'or, area: Old town, at: [39.6525, 66.9755], cuisine: [uzbek], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-22:00",
      why: "An old teahouse on Registan Street" }
