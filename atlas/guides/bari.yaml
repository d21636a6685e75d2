name: Bari
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [41.1260, 16.8695]
categories: [city]
tagline: St Nicholas and doorstep pasta
expect: >-
  Puglia's capital has a white old town on a headland, where life goes on in the street, and a 19th-century shopping grid behind it.
  The sights take a day or two, and trains make it a base for the region. Shops close for a long lunch, and bags need watching in the lanes.
highlights: [Orecchiette shaped on doorsteps, The crypt of St Nicholas, Tomato focaccia on the sea wall]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 3]
climate:
  highC: [13, 13, 16, 19, 24, 28, 30, 30, 26, 22, 18, 14]
  lowC: [5, 5, 7, 9, 14, 18, 21, 21, 17, 13, 10, 6]
  rainDays: [7, 7, 7, 6, 5, 4, 2, 3, 5, 6, 7, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 12, advice: "The centre is flat and small enough to walk. Several railway companies share Piazza Aldo Moro, each with its own entrance and tickets." }
areas:
  - { name: Bari Vecchia, at: [41.1290, 16.8700], stay: true, about: "The walled maze between the two harbours." }
  - { name: Murat, at: [41.1220, 16.8720], stay: true, about: "Straight streets of shops and theatres, running to the promenade." }
hubs:
  - { name: Bari Airport, aka: [Karol Wojtyła Airport], is: airport, code: BRI, at: [41.1340, 16.7660], by: train, minutes: 35, how: "Ferrotramviaria trains reach the central station in about 20 minutes." }
  - { name: Bari Centrale, is: station, at: [41.1180, 16.8700], by: walk, minutes: 12, how: "Via Sparano leads straight to the old town." }
dishes:
  - { name: orecchiette con cime di rapa, for: meal, about: "Ear-shaped pasta with bitter greens, garlic and anchovy." }
  - { name: spaghetti all'assassina, for: meal, diets: [vegetarian], about: "Cooked from raw in an iron pan until scorched, with tomato and chilli." }
  - { name: focaccia barese, for: snack, diets: [vegetarian, vegan], about: "Crisp-edged and topped with burst tomatoes and olives." }
sights:
  - { name: Basilica of St Nicholas, aka: [Basilica di San Nicola], is: church, area: Bari Vecchia, at: [41.1303, 16.8701], fame: 5, minutes: 50, tags: [religion, history, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:00-20:00; Su 14:00-18:00",
      why: "The tomb of the original Santa Claus", about: "Built for bones taken from Myra in 1087, and shared by Catholic and Orthodox pilgrims." }
  - { name: Orecchiette street, aka: [Strada Arco Basso], is: quarter, area: Bari Vecchia, at: [41.1276, 16.8673], fame: 5, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "09:00-18:00", best: morning, kids: great,
      why: "Pasta made at tables in the lane", about: "Women shape and sell it outside their front doors near the castle." }
  - { name: Bari Cathedral, aka: [San Sabino], is: church, area: Bari Vecchia, at: [41.1286, 16.8688], fame: 4, minutes: 45, tags: [religion, history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-18:00",
      why: "Early mosaics beneath a bare nave", about: "A Romanesque church standing over a Roman road and an older basilica." }
  - { name: Swabian Castle, aka: [Castello Svevo], is: castle, area: Bari Vecchia, at: [41.1279, 16.8664], fame: 4, minutes: 60, tags: [history], setting: mixed, price: 2, hours: "Tu-Su 09:00-18:00", kids: great,
      why: "Frederick II's moated fortress", about: "Norman towers inside Spanish bastions, with casts of Puglia's best carving." }
  - { name: Piazza Mercantile, is: square, area: Bari Vecchia, at: [41.1282, 16.8720], fame: 4, minutes: 50, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The whole town out after dinner", about: "The old market square keeps the column to which debtors were tied." }
  - { name: Lungomare Nazario Sauro, is: viewpoint, area: Murat, at: [41.1232, 16.8775], fame: 4, minutes: 45, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Iron lamps along the Adriatic", about: "A long 1930s promenade with a view back to the old town." }
  - { name: La Muraglia, aka: [Via Venezia], is: landmark, area: Bari Vecchia, at: [41.1287, 16.8735], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A stroll on top of the sea wall", about: "The rampart street runs from Piazza del Ferrarese past a small fort to the basilica." }
  - { name: San Nicola fish quay, aka: [Molo San Nicola], is: market, area: Murat, at: [41.1258, 16.8745], fame: 3, minutes: 30, tags: [food, local-life], setting: outdoor, price: 0, hours: "08:00-13:00", best: morning,
      why: "Octopus beaten tender on the stones", about: "Fishermen sell their catch beside blue rowing boats in the old harbour." }
  - { name: Pinacoteca Corrado Giaquinto, is: gallery, area: Murat, at: [41.1215, 16.8812], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-19:00; Su 09:00-13:00", kids: dull,
      why: "A Bellini on a council's top floor", about: "Puglian icons, Venetian altarpieces and 19th-century landscapes." }
  - { name: Pane e Pomodoro Beach, is: beach, area: Murat, at: [41.1183, 16.8920], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Free sand at the end of the promenade", about: "A small, shallow town beach with a kiosk.", tip: "Swimming is banned for a day or more after heavy rain." }
eateries:
  - { name: Panificio Fiore, area: Bari Vecchia, at: [41.1296, 16.8708], cuisine: [bakery], price: 1, serves: [lunch, snack], diets: [vegetarian, vegan], hours: "Mo-Sa 09:00-14:00", why: "Hot focaccia in a former chapel" }
  - { name: La Uascezze, area: Bari Vecchia, at: [41.1275, 16.8713], cuisine: [puglian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:30-15:00,19:30-23:00", book: advised, why: "Small baked dishes in old stables" }
  - { name: Al Sorso Preferito, area: Murat, at: [41.1219, 16.8760], cuisine: [puglian], price: 2, serves: [lunch, dinner], hours: "Mo,Tu,Th-Sa 12:30-15:00,20:00-23:00; Su 12:30-15:00", why: "The home of spaghetti all'assassina" }
  - { name: Mastro Ciccio, area: Murat, at: [41.1260, 16.8707], cuisine: [sandwiches], price: 1, serves: [lunch, dinner], hours: "10:00-23:00", why: "Octopus and burrata in a roll" }
