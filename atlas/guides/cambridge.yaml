name: Cambridge
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [52.2053, 0.1190]
categories: [city]
tagline: College lawns along a slow river
expect: "Cambridge is smaller and greener than Oxford, with its grandest colleges backing on to one stretch of the Cam and cows grazing near the centre. Most colleges charge, and many shut to visitors for exams from April to mid-June. Cyclists come fast and silently, and the east wind is sharp."
highlights: [The fan vault of King's College Chapel, A punt along the Backs, Tea in the orchard at Grantchester]
bestMonths: [3, 4, 7, 8, 9, 10]
nights: [1, 2]
climate:
  highC: [8, 9, 11, 15, 18, 21, 23, 23, 20, 15, 11, 8]
  lowC: [2, 2, 3, 5, 8, 11, 13, 13, 10, 8, 4, 2]
  rainDays: [10, 9, 8, 8, 7, 9, 8, 9, 8, 10, 11, 10]
closingDays: Jan 1,Dec 24-Dec 26 off
transport: { mode: bus, kmh: 14, accessMinutes: 11, advice: "The centre is flat and best on foot or by bicycle. Buses link it to the station, which is over a mile out." }
areas:
  - { name: City centre, at: [52.2050, 0.1180], stay: true, about: "Colleges and market streets inside the bend of the Cam." }
  - { name: Grantchester, at: [52.1800, 0.0980], about: "A thatched village an hour's walk upstream." }
hubs:
  - { name: Cambridge station, is: station, at: [52.1943, 0.1372], by: bus, minutes: 18, how: "Fast trains take 50 minutes from King's Cross, and buses wait outside." }
  - { name: London Stansted Airport, is: airport, code: STN, at: [51.8890, 0.2620], by: train, minutes: 55, how: "Direct trains take just over half an hour." }
dishes:
  - { name: a Chelsea bun, for: snack, diets: [vegetarian], about: "A currant spiral soaked in syrup." }
  - { name: Cambridge burnt cream, for: snack, diets: [vegetarian], about: "Trinity's version of crème brûlée." }
  - { name: Newmarket sausages, for: meal, about: "Peppery pork sausages from the racing town nearby." }
sights:
  - { name: King's College Chapel, is: church, area: City centre, at: [52.2048, 0.1166], fame: 5, minutes: 65, tags: [architecture, music], setting: indoor, price: 2, hours: "Mo-Sa 10:00-15:00", book: advised,
      why: "The largest fan vault ever built", about: "Tudor glass and a Rubens surround the choir, whose term-time evensong is free." }
  - { name: Punting on the Backs, is: boat, area: City centre, at: [52.2015, 0.1157], fame: 5, minutes: 60, tags: [views, architecture], setting: outdoor, price: 3, hours: "10:00-16:00; Apr-Sep 09:30-19:00", kids: great, daylight: true,
      why: "Seven colleges from the water", about: "Boats from Mill Lane glide under the Bridge of Sighs and back." }
  - { name: Fitzwilliam Museum, is: museum, area: City centre, at: [52.2002, 0.1197], fame: 4, minutes: 110, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Titian, Monet and Egyptian coffins", about: "The university's art collection starts with a lavish marble staircase." }
  - { name: St John's College, is: landmark, area: City centre, at: [52.2079, 0.1178], fame: 4, minutes: 55, tags: [architecture], setting: mixed, price: 2, hours: "10:00-15:30; May-Jun off",
      why: "Brick courts down to the river", about: "Mythical beasts guard the gate of Lady Margaret Beaufort's foundation." }
  - { name: King's Parade and Trinity Street, aka: [Corpus Clock, Trinity Great Gate], is: quarter, area: City centre, at: [52.2055, 0.1178], fame: 4, minutes: 45, tags: [history, science], setting: outdoor, price: 0, hours: "24/7",
      why: "A time-eating clock and Newton's lawn", about: "One street passes the Senate House and a row of college gatehouses." }
  - { name: Great St Mary's tower, is: viewpoint, area: City centre, at: [52.2053, 0.1182], fame: 3, minutes: 30, tags: [views], setting: mixed, price: 1, hours: "Mo-Sa 10:00-16:00; Su 12:30-16:00", effort: moderate,
      why: "Look down into the courts", about: "The university church has 123 steps and the chime that Big Ben copied." }
  - { name: Mathematical Bridge, is: landmark, area: City centre, at: [52.2021, 0.1150], fame: 3, minutes: 15, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "An arch made of straight timbers", about: "It is seen free from Silver Street, and Newton had nothing to do with it." }
  - { name: Kettle's Yard, is: gallery, area: City centre, at: [52.2108, 0.1142], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00", book: advised, kids: dull,
      why: "Modern art and pebbles in a cottage", about: "A Tate curator left his home exactly as he had arranged it." }
  - { name: Cambridge University Botanic Garden, is: garden, area: City centre, at: [52.1950, 0.1230], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 1, hours: "10:00-16:00; Apr-Sep 10:00-18:00",
      why: "Forty acres laid out by Darwin's tutor", about: "The winter garden and glasshouses make it worthwhile in cold months." }
  - { name: Museum of Zoology, is: museum, area: City centre, at: [52.2033, 0.1205], fame: 2, minutes: 60, tags: [science, animals], setting: indoor, price: 0, hours: "Tu-Sa 10:00-16:30; Su 12:00-16:30", kids: great,
      why: "A fin whale and Darwin's beetles", about: "Skeletons fill two bright floors off Downing Street." }
  - { name: Market Square, is: market, area: City centre, at: [52.2054, 0.1191], fame: 3, minutes: 30, tags: [food, shopping], setting: outdoor, price: 0, hours: "10:00-16:00", best: morning,
      why: "Books, bicycle parts and lunch", about: "Striped stalls trade here every day." }
  - { name: Grantchester Meadows, is: nature, area: Grantchester, at: [52.1830, 0.1020], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Willows on the way to tea", about: "The riverside path was a favourite of Rupert Brooke and Virginia Woolf." }
eateries:
  - { name: Fitzbillies, area: City centre, at: [52.2018, 0.1180], cuisine: [cafe, bakery], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-17:00",
      why: "The stickiest buns since the 1920s" }
  - { name: The Eagle, area: City centre, at: [52.2040, 0.1182], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00",
      why: "Where Crick announced DNA" }
  - { name: The Orchard Tea Garden, area: Grantchester, at: [52.1770, 0.0965], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "We-Su 10:00-16:00", kids: great,
      why: "Deckchairs under apple trees" }
  - { name: The Cambridge Chop House, area: City centre, at: [52.2039, 0.1177], cuisine: [british], price: 3, serves: [lunch, dinner], hours: "12:00-21:00",
      why: "Suet puddings facing King's" }
  - { name: Aromi, area: City centre, at: [52.2042, 0.1188], cuisine: [sicilian], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "09:30-18:00",
      why: "Sicilian pizza by the slice" }
