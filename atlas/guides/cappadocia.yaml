name: Cappadocia
aka: [Kapadokya, Göreme]
depth: short
country: TR
region: europe
timeZone: Europe/Istanbul
at: [38.6431, 34.8289]
categories: [adventure]
rhythm: nature
tagline: Balloons over hollowed-out rock
expect: "Soft volcanic stone has weathered into cones, and people have dug churches, homes and whole towns into it. The valleys between are made for walking. Balloons fly at dawn and are often cancelled for wind, so book one for your first morning. Prices are high for Turkey, and winters are snowy."
highlights: [Balloons rising at dawn, Frescoes in the Dark Church, Crouching through an underground city]
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [4, 6, 11, 17, 21, 26, 29, 29, 25, 19, 12, 6]
  lowC: [-4, -3, 1, 5, 9, 12, 14, 14, 11, 7, 2, -2]
  rainDays: [7, 7, 8, 8, 9, 5, 1, 1, 2, 5, 6, 8]
transport: { mode: car, kmh: 40, accessMinutes: 7, advice: "Hourly minibuses join Göreme to Avanos, Ürgüp and Uçhisar. A hire car or a day tour is needed for the underground cities and Ihlara.", links: [[Göreme, Ihlara, car, 85], [Uçhisar, Ihlara, car, 80], [Avanos, Ihlara, car, 90], [Southern plateau, Ihlara, car, 55]] }
areas:
  - { name: Göreme, at: [38.6431, 34.8289], stay: true, about: "Cave hotels in the middle of the valleys." }
  - { name: Uçhisar, at: [38.6300, 34.8055], stay: true, about: "A quieter village on the high ground." }
  - { name: Avanos, at: [38.7000, 34.8520], about: "The potters' town and the valleys south of it." }
  - { name: Southern plateau, at: [38.3740, 34.7350], about: "Potato fields over buried towns." }
  - { name: Ihlara, at: [38.2530, 34.3020], about: "A canyon over an hour to the south-west." }
hubs:
  - { name: Kayseri Airport, is: airport, code: ASR, at: [38.7650, 35.4820], by: bus, minutes: 80, how: "Book a shared shuttle through your hotel." }
  - { name: Nevşehir Airport, is: airport, code: NAV, at: [38.7720, 34.5250], by: bus, minutes: 45, how: "Shuttles meet the Istanbul flights if reserved." }
dishes:
  - { name: testi kebab, for: meal, diets: [halal], about: "Stew sealed in a clay jug that is cracked at the table." }
  - { name: mantı, for: meal, about: "Tiny dumplings under garlic yoghurt." }
  - { name: gözleme, for: snack, diets: [vegetarian], about: "Griddled flatbread with cheese or potato." }
sights:
  - { name: Göreme Open-Air Museum, is: ruins, area: Göreme, at: [38.6400, 34.8453], fame: 5, minutes: 110, tags: [art, history, religion], setting: mixed, price: 2, hours: "08:00-17:00", best: morning, effort: moderate,
      why: "Byzantine frescoes inside the cliffs", about: "The Dark Church costs extra and has kept the strongest colour." }
  - { name: Hot-air balloon flight, is: activity, area: Göreme, at: [38.6500, 34.8370], fame: 5, minutes: 150, tags: [adventure, views], setting: outdoor, price: 4, hours: "06:30-09:00; Mar,Oct 05:45-08:15; Apr-Sep 05:00-07:30", best: morning, book: required,
      why: "An hour adrift over the valleys", about: "Crews collect you in the dark and fly only when the aviation authority allows.", tip: "From May to July, pick-up can be as early as 04:15. Children under six and pregnant women are not taken." }
  - { name: Derinkuyu Underground City, is: ruins, area: Southern plateau, at: [38.3735, 34.7351], fame: 5, minutes: 75, tags: [history, adventure], setting: indoor, price: 2, hours: "08:00-17:00", effort: moderate, kids: great,
      why: "Eight floors down, behind stone doors", about: "The tunnels are low and narrow, and no place for the claustrophobic." }
  - { name: Uçhisar Castle, is: viewpoint, area: Uçhisar, at: [38.6303, 34.8053], fame: 4, minutes: 55, tags: [views, history], setting: outdoor, price: 1, hours: "08:00-17:30", effort: moderate,
      why: "The highest rock, riddled with rooms", about: "Mount Erciyes shows from the top on clear days." }
  - { name: Paşabağ, aka: [Monks Valley], is: nature, area: Avanos, at: [38.6775, 34.8545], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great,
      why: "Fairy chimneys with three heads", about: "Level paths lead among the capped pillars, on one ticket with Zelve." }
  - { name: Zelve Open-Air Museum, is: ruins, area: Avanos, at: [38.6695, 34.8635], fame: 3, minutes: 80, tags: [history, nature], setting: outdoor, price: 2, hours: "08:00-17:00", effort: moderate, kids: great,
      why: "A cave village lived in until 1952", about: "Three ravines hold a mill, churches and a rock-cut mosque." }
  - { name: Red Valley viewpoint, aka: [Kızılçukur], is: viewpoint, area: Göreme, at: [38.6520, 34.8630], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, daylight: true, hours: "08:00-20:30", best: sunset,
      why: "Ridges turning from pink to rust", about: "Trails drop from the tea stalls into Rose Valley." }
  - { name: Love Valley, is: hike, area: Göreme, at: [38.6600, 34.8220], fame: 4, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Tall columns that explain the name", about: "A sandy track runs between vineyards at their feet." }
  - { name: Pigeon Valley, is: hike, area: Uçhisar, at: [38.6215, 34.8055], fame: 3, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Dovecotes cut high in the walls", about: "Farmers kept the birds for their dung." }
  - { name: Güray Museum, is: museum, area: Avanos, at: [38.7150, 34.8320], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "09:00-18:00",
      why: "Ceramics twenty metres underground", about: "Potters show the kick wheel in the workshop above." }
  - { name: Ihlara Valley, is: hike, area: Ihlara, at: [38.2530, 34.3020], fame: 3, minutes: 160, tags: [nature, history], setting: outdoor, price: 2, hours: "08:00-17:00", effort: moderate,
      why: "A shaded river walk past cave chapels", about: "Nearly 400 steps descend from the main gate." }
  - { name: Dervish ceremony at Saruhan, is: show, area: Avanos, at: [38.7115, 34.9085], fame: 3, minutes: 75, tags: [music, religion], setting: indoor, price: 3, hours: "17:45-19:00; Apr-Oct 20:45-22:00", book: required, kids: no, best: evening,
      why: "Whirling in a Seljuk caravanserai", about: "The rite is watched in silence in a hall of 1249.", tip: "Under-tens are not admitted. Confirm the hour when you book." }
eateries:
  - { name: Dibek, area: Göreme, at: [38.6428, 34.8295], cuisine: [turkish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised,
      why: "Pottery kebab in an old stable" }
  - { name: Topdeck Cave Restaurant, area: Göreme, at: [38.6412, 34.8280], cuisine: [turkish], price: 2, serves: [dinner], diets: [vegetarian], hours: "We-Mo 18:00-22:00", book: required,
      why: "One family, one short menu" }
  - { name: Seten, area: Göreme, at: [38.6415, 34.8262], cuisine: [turkish], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-22:00",
      why: "Stuffed squash flowers above the village" }
  - { name: Nazar Börek, area: Göreme, at: [38.6420, 34.8300], cuisine: [turkish], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Filled pastries with yoghurt" }
