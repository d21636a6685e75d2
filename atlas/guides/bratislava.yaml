name: Bratislava
aka: [Pressburg, Pozsony]
depth: short
country: SK
region: europe
timeZone: Europe/Bratislava
at: [48.1435, 17.1085]
categories: [city]
tagline: A pocket capital on the Danube
expect: >-
  Hungary's kings were once crowned in this small Habsburg town, now hemmed in by a communist flyover and housing estates.
  The centre takes a day and Devín half of another. River-cruise groups fill the lanes by day and stag parties at weekends.
highlights: [The Danube from the castle terrace, A flying saucer on a bridge, Cliff-top ruins at Devín]
bestMonths: [4, 5, 6, 9, 10, 12]
nights: [1, 2]
climate:
  highC: [3, 6, 11, 18, 22, 26, 28, 28, 22, 16, 9, 4]
  lowC: [-3, -2, 2, 6, 11, 14, 16, 16, 11, 6, 3, -1]
  rainDays: [7, 6, 7, 6, 8, 7, 7, 7, 6, 6, 7, 8]
closingDays: Jan 1,Dec 24,Dec 25 off
transport: { mode: bus, kmh: 20, accessMinutes: 10, advice: "The old town is closed to traffic. Buy timed tickets for trams and buses from machines or the IDS BK app; bus 29 goes to Devín." }
areas:
  - { name: Old Town, aka: [Staré Mesto], at: [48.1435, 17.1085], stay: true, about: "Café streets between the castle hill and the river." }
  - { name: Devín, at: [48.1738, 16.9790], about: "A wine village on the Austrian border." }
hubs:
  - { name: Bratislava Airport, is: airport, code: BTS, at: [48.1700, 17.2000], by: bus, minutes: 40, how: "Bus 61 runs towards the main station; change to a tram for the old town." }
  - { name: Bratislava main station, aka: [Hlavná stanica], is: station, at: [48.1585, 17.1063], by: bus, minutes: 15, how: "Bus 93 stops at the foot of the castle." }
dishes:
  - { name: bryndzové halušky, for: meal, about: "Small potato dumplings in sharp sheep's cheese, with bacon." }
  - { name: kapustnica, for: meal, about: "Sauerkraut soup with smoked sausage." }
  - { name: a Bratislava roll, for: snack, about: "A glazed crescent filled with walnut or poppy seed." }
sights:
  - { name: Bratislava Castle, is: castle, area: Old Town, at: [48.1422, 17.1002], fame: 5, minutes: 80, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-22:00", effort: moderate, daylight: true,
      why: "Terraces with a view into Austria", about: "The grounds and baroque garden are free; the museum inside charges and shuts on Tuesdays." }
  - { name: Main Square, aka: [Hlavné námestie], is: square, area: Old Town, at: [48.1434, 17.1083], fame: 5, minutes: 50, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pastel palaces and joke statues", about: "Look for Čumil, the bronze workman peering from a manhole a block to the south." }
  - { name: St Martin's Cathedral, is: church, area: Old Town, at: [48.1419, 17.1049], fame: 4, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-11:30,13:00-16:00; Su 13:45-16:00",
      why: "Where Maria Theresa was crowned", about: "A gilded copy of the Hungarian crown sits on its spire." }
  - { name: Devín Castle, is: ruins, area: Devín, at: [48.1738, 16.9790], fame: 4, minutes: 110, tags: [history, views, nature], setting: outdoor, price: 1, hours: "Tu-Su 10:00-16:00; Apr-Sep Tu-Su 10:00-18:00", kids: great, effort: moderate,
      why: "A crag above two rivers", about: "Napoleon's troops blew it up, and the Iron Curtain later ran along its foot." }
  - { name: UFO Tower, aka: [Most SNP], is: viewpoint, area: Old Town, at: [48.1368, 17.1046], fame: 4, minutes: 45, tags: [views, architecture], setting: mixed, price: 2, hours: "10:00-23:00", best: sunset, kids: great,
      why: "A lift up the leg of the bridge", about: "The open deck of 1972 faces the castle one way and Petržalka's tower blocks the other." }
  - { name: Blue Church, aka: [Church of St Elizabeth], is: landmark, area: Old Town, at: [48.1434, 17.1169], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Art nouveau like an iced cake", about: "Ödön Lechner's church is blue down to the roof tiles, and unlocked only around Mass." }
  - { name: Michael's Gate, is: landmark, area: Old Town, at: [48.1452, 17.1067], fame: 4, minutes: 30, tags: [history, views], setting: mixed, price: 1, hours: "We-Mo 10:00-18:00", effort: moderate,
      why: "The last medieval gate, with a balcony", about: "Stairs climb through a display on the town's defences." }
  - { name: Old Town Hall, is: museum, area: Old Town, at: [48.1437, 17.1089], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "We-Su 11:00-17:00",
      why: "Painted courtrooms, dungeons and a tower", about: "The city museum occupies a cluster of Gothic houses." }
  - { name: Primate's Palace, is: palace, area: Old Town, at: [48.1439, 17.1096], fame: 3, minutes: 35, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "English tapestries found behind a wall", about: "The peace after Austerlitz was signed in its Hall of Mirrors." }
  - { name: Nedbalka Gallery, is: gallery, area: Old Town, at: [48.1450, 17.1110], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 13:00-19:00",
      why: "Slovak modernists round a white well", about: "Four circular floors give a quick course in the country's painting." }
  - { name: Slavín, is: viewpoint, area: Old Town, at: [48.1539, 17.0997], fame: 3, minutes: 40, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "A Soviet war cemetery above the villas", about: "Nearly 7,000 soldiers lie beneath the obelisk." }
  - { name: Sad Janka Kráľa, is: park, area: Old Town, at: [48.1347, 17.1100], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Huge plane trees on the far bank", about: "A public park since the 1770s, with a Gothic steeple for a summerhouse." }
eateries:
  - { name: Slovak Pub, area: Old Town, at: [48.1482, 17.1118], cuisine: [slovak], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Halušky in a maze of wooden rooms" }
  - { name: Bratislava Flagship, area: Old Town, at: [48.1462, 17.1102], cuisine: [slovak], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Garlic soup in a former cinema" }
  - { name: Modrá Hviezda, area: Old Town, at: [48.1414, 17.1028], cuisine: [slovak], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Game in a cellar under the castle" }
  - { name: Konditorei Kormuth, area: Old Town, at: [48.1440, 17.1073], cuisine: [cafe], price: 3, serves: [snack], hours: "10:30-19:00", why: "Cake on antique china among frescoes" }
