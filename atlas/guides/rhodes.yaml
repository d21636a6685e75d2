name: Rhodes
aka: [Rodos, Rhodos, Rhodes Town]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [36.4445, 28.2265]
categories: [beach]
rhythm: beach
tagline: Crusader walls and east-coast coves
expect: >-
  Rhodes has a complete walled town of the Knights of St John at its tip and a string of beaches down its calmer east side.
  Cruise crowds keep to a few streets, and the back lanes stay quiet. High summer is very hot, with a risk of wildfire, and the resorts close from November to April.
highlights: [The Street of the Knights after dark, The clifftop temple at Lindos, Snorkelling in Anthony Quinn Bay]
bestMonths: [5, 6, 9, 10]
nights: [4, 7]
climate:
  highC: [15, 15, 17, 20, 24, 28, 31, 31, 28, 25, 20, 17]
  lowC: [10, 10, 11, 14, 17, 21, 23, 24, 22, 18, 14, 11]
  rainDays: [11, 9, 7, 4, 2, 0, 0, 0, 1, 4, 7, 11]
closingDays: Jan 1,Mar 25,May 1,Dec 25,Dec 26 off
transport: { mode: car, kmh: 35, accessMinutes: 10, advice: "The old town is for walking, on hard pebbles. Buses run down the east coast to Lindos, often in summer; hire a car for anywhere else." }
areas:
  - { name: Rhodes Town, at: [36.4445, 28.2265], stay: true, about: "The walled city and the Italian-built new town." }
  - { name: East Coast, aka: [Faliraki, Kallithea], at: [36.3300, 28.2050], about: "Resorts and rocky bays south of the capital." }
  - { name: Lindos, at: [36.0915, 28.0860], stay: true, about: "A white village under its acropolis, an hour south." }
  - { name: Petaloudes, at: [36.3370, 28.0620], about: "Wooded hills inland from the airport." }
hubs:
  - { name: Rhodes Airport, aka: [Diagoras], is: airport, code: RHO, at: [36.4020, 28.0900], by: taxi, minutes: 30, how: "Taxis have posted fares, and a public bus takes about 40 minutes." }
  - { name: Rhodes ferry port, aka: [Akandia], is: port, at: [36.4440, 28.2370], by: walk, minutes: 18, how: "Follow the shore road to the sea gates." }
dishes:
  - { name: pitaroudia, for: snack, diets: [vegetarian], about: "Chickpea fritters with onion and mint." }
  - { name: Symi shrimp, for: meal, about: "Tiny, sweet and fried whole." }
  - { name: melekouni, for: snack, diets: [vegetarian], about: "A soft sesame and honey bar given out at weddings." }
sights:
  - { name: Street of the Knights, aka: [Ippoton, Rhodes Old Town], is: quarter, area: Rhodes Town, at: [36.4452, 28.2262], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A medieval street without one shopfront", about: "Each nation of the order kept an inn here, at the top of a maze of arched lanes." }
  - { name: Acropolis of Lindos, is: ruins, area: Lindos, at: [36.0913, 28.0882], fame: 5, minutes: 110, tags: [history, views], setting: outdoor, price: 2, hours: "We-Mo 08:30-15:30; Apr-Oct 08:00-18:00", best: morning, effort: hard,
      why: "Athena's columns on a sea cliff", about: "Some 300 shadeless steps climb from the village to a temple inside a castle." }
  - { name: Palace of the Grand Master, is: palace, area: Rhodes Town, at: [36.4457, 28.2241], fame: 5, minutes: 80, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30; Apr-Oct 08:00-18:00",
      why: "The Knights' citadel, as Italy rebuilt it", about: "Its halls were floored with ancient mosaics from Kos in the 1930s." }
  - { name: Archaeological Museum of Rhodes, is: museum, area: Rhodes Town, at: [36.4448, 28.2272], fame: 4, minutes: 75, tags: [art, history], setting: mixed, price: 2, hours: "We-Mo 08:30-15:30; Apr-Oct 08:00-18:00",
      why: "A bathing Aphrodite in the old hospital", about: "Sculpture stands around the Knights' great ward and its gardens." }
  - { name: St Paul's Bay, is: beach, area: Lindos, at: [36.0865, 28.0885], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "An almost closed ring of clear water", about: "Two small beaches and a white chapel below the acropolis." }
  - { name: Anthony Quinn Bay, is: beach, area: East Coast, at: [36.3210, 28.2085], fame: 4, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "Green water and fish among the rocks", about: "A narrow, pine-backed inlet where swimming shoes help." }
  - { name: Mandraki Harbour, is: landmark, area: Rhodes Town, at: [36.4510, 28.2260], fame: 4, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Bronze deer and three windmills", about: "Legend, though not archaeology, puts the Colossus across its mouth." }
  - { name: Kallithea Springs, is: landmark, area: East Coast, at: [36.3775, 28.2380], fame: 3, minutes: 90, tags: [architecture, beach], setting: outdoor, price: 1, hours: "08:00-16:00; May-Oct 08:00-20:00",
      why: "A 1929 spa with its own swimming cove", about: "White domes and pebble mosaics remain, though the spring has dried." }
  - { name: Tsambika Beach, is: beach, area: East Coast, at: [36.2290, 28.1490], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wide, shallow and free of hotels", about: "Fine sand beneath a peak with a chapel on top." }
  - { name: Medieval Moat, is: park, area: Rhodes Town, at: [36.4462, 28.2228], fame: 3, minutes: 50, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Stone cannonballs lying in the grass", about: "A dry path runs for two kilometres between the double walls." }
  - { name: Valley of the Butterflies, aka: [Petaloudes], is: nature, area: Petaloudes, at: [36.3370, 28.0620], fame: 3, minutes: 90, tags: [nature, animals], setting: outdoor, price: 1, hours: "Jun 10-Sep 20 09:00-17:00", effort: moderate, kids: great,
      why: "Tiger moths by the thousand", about: "They rest on the trunks along a shaded stream and must not be disturbed." }
  - { name: Monte Smith, aka: [Acropolis of Rhodes], is: viewpoint, area: Rhodes Town, at: [36.4400, 28.2108], fame: 3, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Sunset towards Symi and Turkey", about: "The ridge road passes an ancient stadium and a corner of Apollo's temple." }
  - { name: Hippocrates Square, is: nightlife, area: Rhodes Town, at: [36.4436, 28.2284], fame: 3, minutes: 45, tags: [nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Roof bars around a lit fountain", about: "The old town's night life starts here and runs down Miltiadou Street." }
eateries:
  - { name: Marco Polo Mansion, area: Rhodes Town, at: [36.4425, 28.2260], cuisine: [greek], price: 3, serves: [dinner], hours: "May-Oct Mo-Sa 18:30-23:00", book: required, why: "Inventive plates in an Ottoman garden" }
  - { name: Tamam, area: Rhodes Town, at: [36.4503, 28.2180], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 13:00-22:30", why: "A family dining room with a nightly queue" }
  - { name: Koukos, area: Rhodes Town, at: [36.4508, 28.2215], cuisine: [greek], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-24:00", why: "Pies and grills in an old house, all year" }
  - { name: Mavrikos, area: Lindos, at: [36.0932, 28.0853], cuisine: [greek, seafood], price: 3, serves: [lunch, dinner], hours: "Apr 15-Oct 12:30-16:00,19:00-23:00", why: "On the village square since 1933" }
