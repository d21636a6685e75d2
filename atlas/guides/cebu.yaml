name: Cebu
aka: [Cebu City, Sugbo, Mactan]
depth: short
country: PH
region: asia
timeZone: Asia/Manila
at: [10.3170, 123.9050]
categories: [city]
tagline: Magellan's landfall and roast pig
expect: >-
  The oldest Spanish city in the Philippines is a congested port whose monuments fit into one morning.
  Gardens and lookouts in the hills fill an afternoon, but the island's famous reefs and waterfalls are three hours or more to the south. The Sinulog festival fills every room in mid-January.
highlights: [Candle sellers at the Santo Niño, Crackling lechon, City lights from the Busay hills]
bestMonths: [1, 2, 3, 4]
nights: [1, 3]
climate:
  highC: [30, 30, 31, 32, 33, 32, 32, 32, 32, 31, 31, 30]
  lowC: [24, 24, 24, 25, 26, 25, 25, 25, 25, 25, 25, 24]
  rainDays: [10, 8, 7, 5, 8, 13, 15, 13, 14, 16, 12, 13]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 16, accessMinutes: 8, advice: "Metered taxis and Grab are cheap. Have your driver wait in the hills, and allow extra time for the bridges to Mactan." }
areas:
  - { name: Uptown, at: [10.3200, 123.8980], stay: true, about: "Malls, offices and the better hotels." }
  - { name: Downtown, at: [10.2950, 123.9020], about: "The old port streets, best seen by day." }
  - { name: Busay, at: [10.3850, 123.8700], about: "Cool ridges behind the city." }
  - { name: Mactan, at: [10.3110, 124.0150], stay: true, about: "The flat island of the airport and resorts." }
hubs:
  - { name: Mactan-Cebu Airport, is: airport, code: CEB, at: [10.3150, 123.9780], by: taxi, minutes: 45, how: "White taxis cost less than yellow ones." }
  - { name: Cebu Pier 1, is: port, at: [10.2925, 123.9080], by: taxi, minutes: 20, how: "Fast boats from Bohol dock behind the fort." }
dishes:
  - { name: lechon, for: meal, about: "Spit-roast pig stuffed with lemongrass, needing no sauce." }
  - { name: kinilaw, for: snack, about: "Raw fish in coconut vinegar, ginger and chilli." }
  - { name: barbecue with pusô, for: meal, about: "Sweet skewers with rice boiled in woven palm leaf." }
sights:
  - { name: Basilica del Santo Niño, is: church, area: Downtown, at: [10.2942, 123.9021], fame: 5, minutes: 45, tags: [religion, history], setting: mixed, price: 0, everyDay: true, hours: "06:00-19:00",
      why: "The statue Magellan gave a queen", about: "Pilgrims queue to see it, and shorts and bare shoulders are refused." }
  - { name: Magellan's Cross, is: landmark, area: Downtown, at: [10.2935, 123.9019], fame: 5, minutes: 15, tags: [history], setting: mixed, price: 0, everyDay: true, hours: "08:00-18:00",
      why: "Where Christianity arrived in 1521", about: "A painted kiosk shelters a cross said to encase the original." }
  - { name: Fort San Pedro, is: castle, area: Downtown, at: [10.2925, 123.9057], fame: 4, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "A small triangle of coral stone", about: "It has been a barracks, a prison and a zoo." }
  - { name: Casa Gorordo, is: museum, area: Downtown, at: [10.2999, 123.9048], fame: 3, minutes: 50, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Sa 09:00-17:00",
      why: "A bishop's airy family home", about: "Hardwood rooms open onto a long vine-covered terrace." }
  - { name: Yap-Sandiego Ancestral House, is: museum, area: Downtown, at: [10.2993, 123.9040], fame: 3, minutes: 30, tags: [history], setting: indoor, price: 1, hours: "09:00-18:00",
      why: "Creaking floors crowded with saints", about: "A Chinese merchant built it some three centuries ago." }
  - { name: National Museum Cebu, is: museum, area: Downtown, at: [10.2915, 123.9062], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00",
      why: "Shipwreck finds in the customs house", about: "Five galleries cover the island's nature, trade and painters." }
  - { name: Cebu Taoist Temple, is: temple, area: Uptown, at: [10.3342, 123.8880], fame: 4, minutes: 40, tags: [religion, views], setting: outdoor, price: 0, hours: "09:00-16:30", effort: moderate,
      why: "Dragons above a gated suburb", about: "Its 81 steps stand for the chapters of the Tao Te Ching." }
  - { name: Temple of Leah, is: landmark, area: Busay, at: [10.3690, 123.8735], fame: 4, minutes: 45, tags: [architecture, views], setting: outdoor, price: 1, hours: "08:00-18:00",
      why: "A widower's mock-Roman monument", about: "Gold lions guard a giant statue of his wife." }
  - { name: Tops Lookout, is: viewpoint, area: Busay, at: [10.3710, 123.8705], fame: 4, minutes: 55, tags: [views], setting: outdoor, price: 1, everyDay: true, hours: "09:00-22:00", best: sunset,
      why: "The city, Mactan and Bohol at once", about: "A round terrace 600 metres above the sea." }
  - { name: Sirao Flower Garden, is: garden, area: Busay, at: [10.4070, 123.8670], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "Red celosia and photo props", about: "A cut-flower farm that found visitors paid better." }
  - { name: Carbon Market, is: market, area: Downtown, at: [10.2915, 123.8990], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-18:00", best: morning,
      why: "Mangoes and dried fish at source", about: "The oldest market in town; keep valuables out of sight." }
  - { name: Mactan Shrine, is: landmark, area: Mactan, at: [10.3110, 124.0152], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, everyDay: true, hours: "08:00-18:00",
      why: "The shore where Magellan was killed", about: "The chief Lapu-Lapu stands in bronze facing the shallows." }
eateries:
  - { name: House of Lechon, area: Uptown, at: [10.3177, 123.9017], cuisine: [filipino], price: 2, serves: [lunch, dinner], hours: "10:30-21:00", why: "Carcar-style pig on Acacia Street" }
  - { name: STK ta Bay!, area: Uptown, at: [10.3135, 123.8905], cuisine: [filipino, seafood], price: 2, serves: [lunch, dinner], hours: "11:00-14:30,17:30-21:00", why: "Grilled tuna jaw among family antiques" }
  - { name: Golden Cowrie Lahug, area: Uptown, at: [10.3300, 123.8990], cuisine: [filipino], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:30-21:00", why: "Baked scallops and rice on banana leaf" }
