name: Chania
aka: [Hania, Canea]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [35.5165, 24.0180]
categories: [beach, city]
rhythm: beach
tagline: A Venetian harbour under white peaks
expect: >-
  Chania has the best-kept old town on Crete, with Venetian mansions and minarets around a curved harbour.
  Sandy coves are a short ride away, while Balos, Elafonisi and the Samaria Gorge each take a whole day. The quay is very crowded in summer and many places close from November to March.
highlights: [The sea wall walk to the lighthouse, Dinner under the plane tree in Splantzia, Swimming at Zorba's beach]
bestMonths: [5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [15, 15, 17, 20, 25, 29, 31, 31, 28, 24, 20, 16]
  lowC: [8, 8, 9, 11, 15, 19, 21, 21, 19, 16, 12, 10]
  rainDays: [12, 10, 7, 4, 2, 1, 0, 0, 2, 6, 8, 12]
closingDays: Jan 1,Mar 25,May 1,Dec 25,Dec 26 off
transport: { mode: car, kmh: 32, accessMinutes: 10, advice: "Cars stay outside the old town. Local buses reach the nearer beaches, but the Akrotiri peninsula is much easier with a hired car.", links: [[Apokoronas, Akrotiri, car, 45]] }
areas:
  - { name: Old Town, at: [35.5165, 24.0180], stay: true, about: "Lanes of small hotels behind the harbour." }
  - { name: Halepa, at: [35.5190, 24.0390], about: "Consuls' villas and old tanneries to the east." }
  - { name: Nea Chora, at: [35.5130, 24.0050], stay: true, about: "A fishing quarter where the western beaches begin." }
  - { name: Akrotiri, at: [35.5650, 24.1200], about: "A rocky peninsula of monasteries and coves." }
  - { name: Apokoronas, at: [35.4630, 24.1418], about: "Olive hills on the far side of Souda Bay." }
hubs:
  - { name: Chania Airport, is: airport, code: CHQ, at: [35.5400, 24.1400], by: bus, minutes: 40, how: "KTEL buses run to the coach station near the old town." }
  - { name: Souda port, is: port, at: [35.4900, 24.0750], by: bus, minutes: 30, how: "Buses meet the overnight ferries from Piraeus." }
dishes:
  - { name: boureki, for: meal, diets: [vegetarian], about: "Courgette, potato, mint and soft cheese baked in layers." }
  - { name: Sfakian pie, for: snack, diets: [vegetarian], about: "A thin cheese-filled pancake under honey." }
  - { name: lamb tsigariasto, for: meal, about: "Meat slowly braised in olive oil and wine." }
sights:
  - { name: Venetian Harbour, is: quarter, area: Old Town, at: [35.5173, 24.0177], fame: 5, minutes: 60, tags: [history, views, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A domed mosque and galley sheds", about: "The quay curves from the fort past painted houses to the old shipyards." }
  - { name: Chania Lighthouse, is: viewpoint, area: Old Town, at: [35.5195, 24.0167], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset, effort: moderate,
      why: "Look back at town and mountains", about: "An uneven, unrailed sea wall leads out from the harbour's east end." }
  - { name: Topanas lanes, is: quarter, area: Old Town, at: [35.5170, 24.0150], fame: 4, minutes: 50, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Venetian doors and Ottoman balconies", about: "The nobles' quarter runs into the former Jewish streets." }
  - { name: Archaeological Museum of Chania, is: museum, area: Halepa, at: [35.5178, 24.0385], fame: 4, minutes: 80, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30",
      why: "A herd of clay bulls and Roman floors", about: "Finds from western Crete moved to this new building in 2022." }
  - { name: Maritime Museum of Crete, is: museum, area: Old Town, at: [35.5184, 24.0155], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-15:30", kids: great,
      why: "Model ships and the battle of 1941", about: "It fills a red building at the gate of the Firkas fort." }
  - { name: Splantzia Square, is: square, area: Old Town, at: [35.5163, 24.0222], fame: 3, minutes: 50, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Raki beside a church with a minaret", about: "Locals' café tables spread under one big plane tree." }
  - { name: Agia Triada Monastery, is: church, area: Akrotiri, at: [35.5607, 24.1350], fame: 4, minutes: 55, tags: [religion, architecture, food], setting: mixed, price: 1, hours: "09:00-16:00",
      why: "Ochre cloisters and the monks' own oil", about: "A cypress avenue leads to a 17th-century house among vineyards." }
  - { name: Stavros Beach, is: beach, area: Akrotiri, at: [35.5912, 24.0955], fame: 4, minutes: 150, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The lagoon where Zorba danced", about: "A shallow round bay beneath a bare mountain." }
  - { name: Agii Apostoli beaches, is: beach, area: Nea Chora, at: [35.5135, 23.9790], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Sheltered coves backed by pines", about: "Small sandy bays face different ways, so one is usually calm." }
  - { name: Venizelos Graves, is: viewpoint, area: Halepa, at: [35.5250, 24.0560], fame: 3, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "08:00-19:00", daylight: true, best: sunset,
      why: "The whole bay from a statesman's tomb", about: "A hilltop garden where Cretan rebels raised the Greek flag in 1897." }
  - { name: Ancient Aptera, aka: [Aptera], is: ruins, area: Apokoronas, at: [35.4630, 24.1418], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "We-Mo 08:30-15:30",
      why: "Roman cisterns high above Souda Bay", about: "A small theatre and bath houses lie among wild flowers." }
eateries:
  - { name: Tamam, area: Old Town, at: [35.5164, 24.0160], cuisine: [cretan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-23:30", why: "Cretan and eastern dishes in a bathhouse" }
  - { name: Bougatsa Iordanis, area: Old Town, at: [35.5130, 24.0205], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-13:30", why: "One cheese pastry, made since 1924" }
  - { name: Chrisostomos, area: Old Town, at: [35.5183, 24.0245], cuisine: [cretan], price: 2, serves: [lunch, dinner], hours: "13:00-23:00", book: advised, why: "Sfakian lamb from a wood oven" }
  - { name: Thalassino Ageri, area: Halepa, at: [35.5200, 24.0380], cuisine: [seafood], price: 3, serves: [dinner], hours: "Apr 15-Oct 15 19:00-23:30", book: advised, why: "Fish at the waterline by old tanneries" }
