name: Tromsø
aka: [Tromso, Tromsö, Romsa]
depth: full
country: "NO"
region: europe
timeZone: Europe/Oslo
at: [69.6492, 18.9560]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Aurora nights and midnight sun
expect: >-
  Tromsø is a lively university port on an island 350 km inside the Arctic Circle, ringed by fjords and sharp peaks.
  The sun stays down from late November to mid-January and up from late May to late July. The aurora needs dark, clear skies, so allow several nights.
  Winter is the dear and crowded season, and the pavements are sheet ice.
highlights: [Chasing the northern lights, The view from Storsteinen, Driving a team of huskies, White beaches at Sommarøy]
bestMonths: [1, 2, 3, 6, 7, 9]
nights: [3, 5]
climate:
  highC: [-1, -1, 0, 4, 8, 13, 16, 15, 11, 5, 2, 0]
  lowC: [-6, -6, -5, -2, 3, 6, 9, 8, 5, 1, -2, -4]
  rainDays: [14, 13, 13, 12, 11, 11, 12, 13, 15, 16, 14, 15]
closingDays: Jan 1,May 17,Dec 24,Dec 25 off
transport:
  mode: bus
  kmh: 26
  accessMinutes: 12
  advice: >-
    Walk the centre, with spikes on your shoes in winter, and buy bus tickets in the Svipper app. Most tours leave from the Prostneset terminal or a harbour hotel.
    Buses beyond the suburbs are rare, so hire a car for the fjords if you can drive on snow.
  links: [[Sentrum, Kvaløya, car, 35], [Tromsdalen, Kvaløya, car, 42], [South Tromsøya, Kvaløya, car, 35], [Breivika, Kvaløya, car, 32]]
areas:
  - { name: Sentrum, aka: [City centre], at: [69.6492, 18.9560], stay: true, about: "Timber streets and harbour hotels, with every tour pick-up close by." }
  - { name: Tromsdalen, at: [69.6450, 18.9870], about: "The mainland side of the bridge, under the mountain." }
  - { name: South Tromsøya, at: [69.6340, 18.9120], about: "Villas and shore paths at the island's tip." }
  - { name: Breivika, at: [69.6790, 18.9750], about: "The university campus north of the centre." }
  - { name: Kvaløya, at: [69.6950, 18.6500], about: "The big mountainous island to the west." }
hubs:
  - { name: Tromsø Airport, aka: [Langnes], is: airport, code: TOS, at: [69.6800, 18.9080], by: bus, minutes: 20, how: "The airport express and city buses 40 and 42 run to the centre." }
  - { name: Prostneset terminal, is: port, at: [69.6475, 18.9610], by: walk, minutes: 5, how: "Coastal ships, express boats and coaches all stop just below the cathedral." }
dishes:
  - { name: bidos, for: meal, about: "Sámi reindeer stew with potato and carrot." }
  - { name: skrei, for: meal, about: "Migrating cod, at its best from January to April." }
  - { name: grilled stockfish, for: meal, about: "Wind-dried cod soaked for a week and served with bacon." }
  - { name: waffles with brown cheese, for: snack, diets: [vegetarian], about: "Soft hearts under slices of sweet, caramelised whey." }
  - { name: Mack pilsner, for: drink, about: "The town's beer since 1877." }
sights:
  - { name: Northern lights chase, is: activity, area: Sentrum, at: [69.6478, 18.9600], fame: 5, minutes: 300, tags: [nature, adventure], setting: outdoor, price: 4, hours: "Sep 10-Apr 5 18:00-24:00", best: evening, book: required, kids: dull,
      why: "By minibus to wherever the sky clears", about: "Guides drive as far as Finland if need be, with thermal suits and a fire.", tip: "Most leave between 6 and 7, so eat early and keep the next morning free." }
  - { name: Fjellheisen cable car, aka: [Fjellheisen, Storsteinen], is: ride, area: Tromsdalen, at: [69.6416, 18.9855], fame: 5, minutes: 100, tags: [views], setting: outdoor, price: 3, hours: "10:00-23:00", best: sunset, kids: great,
      why: "The island city from 421 metres", about: "A four-minute ride reaches a ledge that faces the midnight sun.", tip: "Check its website first: wind stops it, and a rebuild with long closures is planned." }
  - { name: Arctic Cathedral, aka: [Ishavskatedralen], is: church, area: Tromsdalen, at: [69.6482, 18.9873], fame: 5, minutes: 35, tags: [architecture, religion], setting: indoor, price: 1, hours: "14:00-17:00",
      why: "White concrete folded like ice", about: "A parish church of 1965 whose east wall is one triangle of stained glass." }
  - { name: Dog sledding on Kvaløya, aka: [Tromsø Villmarkssenter], is: activity, area: Sentrum, at: [69.6490, 18.9595], fame: 4, minutes: 240, tags: [animals, adventure], setting: outdoor, price: 4, hours: "Dec-Apr 15 08:45-12:45,13:00-17:00", book: required, kids: great, effort: moderate,
      why: "Behind a team of Alaskan huskies", about: "A coach from the centre takes you to the kennels, where you drive or ride in the sled." }
  - { name: Sámi reindeer camp, is: activity, area: Sentrum, at: [69.6476, 18.9605], fame: 4, minutes: 255, tags: [animals, local-life], setting: mixed, price: 4, hours: "Nov 10-Mar 09:30-14:15", book: required, kids: great,
      why: "Feed a herd, then hear a joik", about: "Herders collect guests from Prostneset and serve stew round the fire in a lavvu." }
  - { name: Whale safari to Skjervøy, is: boat, area: Sentrum, at: [69.6483, 18.9620], fame: 4, minutes: 480, tags: [animals, nature], setting: mixed, price: 4, hours: "Nov-Jan 20 08:00-17:30", book: required, kids: dull,
      why: "Orcas following the winter herring", about: "It is about three hours each way, often rough, for a spell among whales in twilight." }
  - { name: Fjord cruise, is: boat, area: Sentrum, at: [69.6500, 18.9620], fame: 4, minutes: 270, tags: [views, nature, animals], setting: mixed, price: 4, hours: "09:30-14:30", book: advised,
      why: "Sea eagles from a warm saloon", about: "Catamarans thread the sheltered sounds around Kvaløya." }
  - { name: Polar Museum, aka: [Polarmuseet], is: museum, area: Sentrum, at: [69.6523, 18.9634], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "11:00-17:00",
      why: "Trappers, sealers and Amundsen", about: "An 1830s customs warehouse is crammed with relics of Arctic hunts and expeditions." }
  - { name: Polaria, is: aquarium, area: Sentrum, at: [69.6437, 18.9498], fame: 4, minutes: 85, tags: [animals, science], setting: indoor, price: 3, hours: "10:00-16:00", kids: great, everyDay: true,
      why: "Seals in a toppled stack of floes", about: "A small Arctic aquarium with daily feeding and wide-screen films." }
  - { name: Storgata and the harbour, is: quarter, area: Sentrum, at: [69.6505, 18.9570], fame: 4, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Wooden shopfronts that escaped the war", about: "The pedestrian main street runs a block above the quays." }
  - { name: Arctic University Museum, aka: [Tromsø Museum], is: museum, area: South Tromsøya, at: [69.6350, 18.9130], fame: 3, minutes: 85, tags: [history, science], setting: indoor, price: 2, hours: "Mo-Fr 10:00-16:30; Sa,Su 11:00-16:00", kids: great,
      why: "Sámi history and how auroras work", about: "The region's oldest collection also has church carvings and a whale skeleton." }
  - { name: Northern Norway Art Museum, aka: [Nordnorsk Kunstmuseum], is: gallery, area: Sentrum, at: [69.6484, 18.9587], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Peder Balke's storms and Sámi art", about: "Two centuries of northern pictures hang in the old post office." }
  - { name: Ølhallen, is: nightlife, area: Sentrum, at: [69.6460, 18.9505], fame: 3, minutes: 70, tags: [nightlife, history], setting: indoor, price: 2, hours: "Mo-Sa 12:00-24:00", best: evening, kids: no,
      why: "Dozens of taps and a stuffed bear", about: "Mack brewery's cellar pub has served trappers and fishermen since 1928." }
  - { name: Pust floating sauna, is: spa, area: Sentrum, at: [69.6507, 18.9610], fame: 3, minutes: 70, tags: [wellness], setting: mixed, price: 2, hours: "07:00-22:00", best: evening, book: required, kids: no,
      why: "Steam, then jump in the harbour", about: "A raft shaped like a fish-drying rack; bring a swimsuit and two towels." }
  - { name: Perspektivet Museum, is: gallery, area: Sentrum, at: [69.6522, 18.9585], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 11:00-16:00", kids: dull,
      why: "Photography in a merchant's house", about: "Documentary shows fill the girlhood home of the novelist Cora Sandel." }
  - { name: Tromsø Cathedral, aka: [Tromsø domkirke], is: landmark, area: Sentrum, at: [69.6487, 18.9568], fame: 3, minutes: 15, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7",
      why: "A cathedral built of yellow planks", about: "The 1861 church stands in a small park and opens mainly for services and concerts." }
  - { name: Tromsø Library, is: landmark, area: Sentrum, at: [69.6512, 18.9545], fame: 2, minutes: 25, tags: [architecture, local-life], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00; Sa 11:00-15:00",
      why: "Glass walls under a cinema's old roof", about: "Four concrete arches shelter a warm place to sit with a mountain view." }
  - { name: Troll Museum, is: museum, area: Sentrum, at: [69.6472, 18.9575], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Folk tales that move on a tablet", about: "A few rooms of handmade models introduce Norway's monsters." }
  - { name: Science Centre of Northern Norway, aka: [Nordnorsk vitensenter], is: museum, area: Breivika, at: [69.6805, 18.9745], fame: 2, minutes: 100, tags: [science], setting: indoor, price: 2, hours: "11:00-16:00", kids: great,
      why: "A planetarium aurora, whatever the sky", about: "Hands-on exhibits about weather, energy and the body surround the dome." }
  - { name: Arctic-Alpine Botanic Garden, is: garden, area: Breivika, at: [69.6768, 18.9765], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "May 20-Oct 5 24/7",
      why: "Blue poppies at nearly 70° north", about: "Unfenced rockeries hold plants from the Himalaya, the Andes and both polar regions." }
  - { name: Telegrafbukta, is: park, area: South Tromsøya, at: [69.6315, 18.9050], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The town's beach and bonfire spot", about: "A cove with a shore path and little street light." }
  - { name: Prestvannet, is: nature, area: Sentrum, at: [69.6580, 18.9350], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Divers in summer, skiers in winter", about: "A birch-fringed lake on top of the island has a flat path round it." }
  - { name: Sherpa Steps, aka: [Sherpatrappa], is: hike, area: Tromsdalen, at: [69.6395, 18.9950], fame: 3, minutes: 130, tags: [views, adventure], setting: outdoor, price: 0, hours: "Jun-Oct 10 24/7", effort: hard,
      why: "The mountain by 1,200 stone stairs", about: "Nepalese builders laid the free route to the upper cable-car station." }
  - { name: Ersfjordbotn, is: viewpoint, area: Kvaløya, at: [69.6945, 18.6170], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A fjord between two saw-toothed ridges", about: "The nearest big scenery to town is seen from the rocks at the edge of a village." }
eateries:
  - { name: Fiskekompaniet, area: Sentrum, at: [69.6500, 18.9602], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00; Su 17:00-22:00", book: advised, why: "King crab and cod on the quay" }
  - { name: Emmas Drømmekjøkken, area: Sentrum, at: [69.6485, 18.9545], cuisine: [norwegian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00", book: advised, why: "Fish gratin opposite the cathedral" }
  - { name: Mathallen, area: Sentrum, at: [69.6472, 18.9505], cuisine: [norwegian], price: 4, serves: [dinner], hours: "Tu-Sa 17:30-22:00", book: advised, kids: dull, why: "Set menus of northern produce" }
  - { name: Bardus Bistro, area: Sentrum, at: [69.6508, 18.9550], cuisine: [norwegian], price: 3, serves: [dinner], hours: "Mo-Sa 16:00-22:00", book: advised, why: "Reindeer in a small, busy room" }
  - { name: Restaurant Smak, area: Sentrum, at: [69.6545, 18.9625], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "We-Sa 18:00-23:00; Jul off", book: required, kids: no, why: "A couple's precise tasting menu" }
  - { name: Full Steam, area: Sentrum, at: [69.6520, 18.9622], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00", why: "Fish soup in a cod-liver-oil store" }
  - { name: Skirri, area: Sentrum, at: [69.6512, 18.9600], cuisine: [seafood, norwegian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Stockfish on the market square" }
  - { name: Dragøy, area: Sentrum, at: [69.6513, 18.9603], cuisine: [seafood], price: 2, serves: [lunch], hours: "Tu-Sa 11:00-17:00", why: "A fishmonger's fish and chips" }
  - { name: Raketten, area: Sentrum, at: [69.6514, 18.9575], cuisine: [hot-dogs], price: 1, serves: [lunch, snack], hours: "12:00-18:00", kids: great, why: "Reindeer hot dogs from a 1911 kiosk" }
  - { name: Risø, area: Sentrum, at: [69.6470, 18.9545], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Mo-Fr 08:00-16:00; Sa 09:00-16:00", why: "Careful coffee and cinnamon buns" }
  - { name: Smørtorget, area: Sentrum, at: [69.6500, 18.9578], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Mo-Fr 08:00-17:00; Sa,Su 11:00-17:00", why: "Soup among second-hand furniture" }
  - { name: Kaffebønna, area: Sentrum, at: [69.6513, 18.9585], cuisine: [cafe, bakery], price: 1, serves: [breakfast, snack], hours: "Mo-Sa 09:00-17:00; Su 10:00-17:00", why: "Pastries with a window on Stortorget" }
  - { name: Casa Inferno, area: Sentrum, at: [69.6517, 18.9555], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "16:00-22:00", why: "Wood-fired pizza amid copper pipes" }
  - { name: Pastafabrikken, area: Sentrum, at: [69.6492, 18.9585], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-22:00; Su 14:00-21:00", kids: great, why: "Filling pasta at a bearable price" }
  - { name: Hildr Gastro Bar, area: Sentrum, at: [69.6527, 18.9605], cuisine: [norwegian], price: 3, serves: [dinner, drinks], hours: "Tu-Sa 17:00-23:00", kids: dull, why: "Small plates in an old timber house" }
  - { name: Egon, area: Sentrum, at: [69.6490, 18.9555], cuisine: [international], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "A family chain that opens on Sundays" }
  - { name: Bryggejentene, area: Kvaløya, at: [69.6950, 18.6160], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "Th-Su 11:00-16:00", why: "Cake on the wharf at Ersfjord" }
dayTrips:
  - { name: Sommarøy, at: [69.6340, 18.0150], by: car, minutes: 70, around: car, how: "Cross Kvaløya on road 862, or join a minibus tour.", about: "A herring village on low islands facing the open sea.",
      sights: [
        { name: Sommarøy beaches, is: beach, at: [69.6280, 18.0350], fame: 4, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", why: "White sand and icy turquoise shallows", about: "Coves of crushed shell lie on both sides of the single-lane bridge." },
        { name: Hillesøy summit, is: hike, at: [69.6385, 17.9900], fame: 3, minutes: 90, tags: [views], setting: outdoor, price: 0, hours: "May 20-Oct 15 24/7", effort: hard, why: "Skerries all the way to Senja", about: "A short, steep path with a rope handrail climbs about 200 metres." } ],
      eateries: [ { name: Sommarøy Arctic Hotel, at: [69.6345, 17.9965], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-21:00", why: "Local fish behind sea-facing windows" } ] }
  - { name: Senja, at: [69.4900, 17.4000], by: car, minutes: 175, around: car, how: "Take the Brensholmen ferry to Botnhamn, checking the last crossing back.", about: "Norway's second island, with a toothed outer coast.",
      sights: [
        { name: Tungeneset, is: viewpoint, at: [69.4870, 17.3330], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "May-Sep 24/7", daylight: true, why: "Rock pools facing the Devil's Teeth", about: "A larch walkway runs onto slabs opposite the Okshornan peaks." },
        { name: Bergsbotn platform, is: viewpoint, at: [69.4230, 17.5040], fame: 3, minutes: 25, tags: [views, architecture], setting: outdoor, price: 0, hours: "May-Sep 24/7", daylight: true, why: "A wavy deck high over Bergsfjord", about: "The 44-metre lookout projects from a hairpin on the scenic road." },
        { name: Ersfjord beach, is: beach, at: [69.4790, 17.3950], fame: 2, minutes: 50, tags: [beach], setting: outdoor, price: 0, hours: "May-Sep 24/7", why: "Pale sand and a golden lavatory", about: "Campers pitch on the grass between steep walls." } ] }
  - { name: Lyngen Alps, at: [69.7000, 20.0000], by: car, minutes: 105, around: car, how: "Drive to Breivikeidet and take the ferry to Svensby.", about: "Glaciated peaks on a peninsula east of town.",
      sights: [
        { name: Blåisvatnet, aka: [Blue Lake], is: hike, at: [69.7420, 19.9850], fame: 3, minutes: 190, tags: [nature, views], setting: outdoor, price: 1, hours: "Jun 20-Oct 5 24/7", effort: moderate, why: "Cobalt meltwater below a glacier", about: "Four stony but nearly level kilometres lead in from Sør-Lenangsbotn." },
        { name: Lyngseidet, is: quarter, at: [69.5765, 20.2185], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "A ferry village under the peaks", about: "An eighteenth-century timber church stands near the quay on Lyngenfjord." } ] }
