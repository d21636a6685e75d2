name: Malta
aka: [Valletta, Malte, Maltese Islands]
depth: full
country: MT
region: europe
timeZone: Europe/Malta
at: [35.8978, 14.5125]
categories: [beach, hidden-gems]
rhythm: beach
tagline: Knights' harbours and ancient temples
expect: >-
  Malta packs fortress cities, Baroque churches and temples older than the pyramids into an island 27 km long, and everyone speaks English.
  The sea is very clear, though mostly entered from rocks, and the few sandy bays in the north are crowded in summer.
  Expect heavy traffic, building sites and little shade.
  Churches close to sightseers on Sundays, and the Hypogeum must be booked months ahead.
highlights: [Caravaggio in the knights' gilded church, Crossing the Grand Harbour in a wooden boat, Mdina after dark, Temples from 3600 BC on a sea cliff]
bestMonths: [4, 5, 6, 9, 10]
nights: [4, 7]
climate:
  highC: [16, 16, 17, 20, 24, 29, 32, 32, 29, 25, 21, 17]
  lowC: [10, 10, 11, 13, 16, 20, 22, 23, 21, 18, 15, 12]
  rainDays: [10, 8, 6, 4, 1, 1, 0, 1, 4, 6, 9, 10]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 24
  accessMinutes: 9
  advice: >-
    Bolt, eCabs and Uber are cheap and halve the time of the buses, which radiate from Valletta and take bank cards.
    Small ferries cross from Valletta to Sliema and the Three Cities about every half-hour. Driving is on the left and parking is scarce.
  links: [[Valletta, Three Cities, ferry, 30], [Valletta, Sliema and St Julian's, ferry, 35], [Three Cities, Sliema and St Julian's, taxi, 30]]
areas:
  - { name: Valletta, aka: [Il-Belt], at: [35.8985, 14.5135], stay: true, about: "The knights' grid of steep streets between two harbours." }
  - { name: Three Cities, aka: [Cottonera], at: [35.8880, 14.5220], stay: true, about: "Older, quieter dockyard towns facing the capital." }
  - { name: Sliema and St Julian's, at: [35.9150, 14.4970], stay: true, about: "Modern seafront blocks with most of the hotels and the nightlife." }
  - { name: Mdina and Rabat, at: [35.8845, 14.4010], stay: true, about: "The hilltop former capital and its suburb of catacombs." }
  - { name: Paola, aka: [Tarxien], at: [35.8695, 14.5090], about: "Ordinary suburbs built over prehistoric sites." }
  - { name: Marsaxlokk, at: [35.8415, 14.5445], about: "The main fishing harbour, in the south-east." }
  - { name: Qrendi, at: [35.8250, 14.4500], about: "An open, stony coast of cliffs and sea caves." }
  - { name: Mellieħa, aka: [Mġarr], at: [35.9500, 14.3500], stay: true, about: "The northern ridges, with sandy bays between them." }
hubs:
  - { name: Malta International Airport, aka: [Luqa Airport], is: airport, code: MLA, at: [35.8495, 14.4955], by: taxi, minutes: 25, how: "Order a car by app, prepay a white taxi, or take the direct bus to Valletta." }
  - { name: Valletta Waterfront, aka: [Valletta Cruise Port], is: port, at: [35.8900, 14.5080], by: walk, minutes: 20, how: "Follow the quay to the Barrakka Lift. The Sicily catamaran docks further in, at Marsa." }
dishes:
  - { name: pastizzi, for: snack, about: "Hot flaky pastries of ricotta or mushy peas, for small change." }
  - { name: rabbit stew, for: meal, about: "Stuffat tal-fenek, whose sauce is served first on spaghetti." }
  - { name: a ftira, for: snack, about: "A ring loaf rubbed with tomato paste and filled with tuna, capers and olives." }
  - { name: lampuki pie, for: meal, about: "Autumn dolphinfish baked with spinach and olives." }
  - { name: imqaret, for: snack, about: "Deep-fried date slices flavoured with aniseed." }
  - { name: Kinnie, for: drink, diets: [vegetarian, vegan], about: "A fizzy drink of bitter orange and herbs." }
sights:
  - { name: St John's Co-Cathedral, aka: [Saint John's Co-Cathedral], is: church, area: Valletta, at: [35.8978, 14.5125], fame: 5, minutes: 80, tags: [art, religion, history], setting: indoor, price: 2, hours: "Mo-Sa 09:00-16:30; Feb 10,Mar 19,Mar 31,May 1,Jun 7,Jun 29,Aug 15,Sep 8,Sep 21,Dec 8,Dec 13 off", best: morning, book: advised,
      why: "Gold walls and a signed Caravaggio", about: "A plain front hides a floor of some 400 marble tombs and The Beheading of St John.", tip: "Cover your shoulders; narrow heels are not allowed." }
  - { name: Mdina, aka: [The Silent City, L-Imdina], is: quarter, area: Mdina and Rabat, at: [35.8848, 14.4033], fame: 5, minutes: 100, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "A hushed walled town of palaces", about: "Bending lanes lead past the cathedral to a bastion that overlooks half the island." }
  - { name: Upper Barrakka Gardens, is: viewpoint, area: Valletta, at: [35.8948, 14.5120], fame: 5, minutes: 40, tags: [views, history], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great, everyDay: true, daylight: true,
      why: "The Grand Harbour from an arcade", about: "A terrace on the highest bastion, above a cannon fired at noon and 16:00 except on Sundays." }
  - { name: Ħaġar Qim and Mnajdra, aka: [Hagar Qim, Mnajdra], is: ruins, area: Qrendi, at: [35.8280, 14.4430], fame: 4, minutes: 110, tags: [history, views], setting: outdoor, price: 2, hours: "10:00-17:00; Dec 24,Dec 31 off", effort: moderate,
      why: "Temples older than Stonehenge", about: "Two megalithic complexes under protective tents, the lower aligned with the equinox sunrise." }
  - { name: Birgu, aka: [Vittoriosa], is: quarter, area: Three Cities, at: [35.8880, 14.5222], fame: 4, minutes: 75, tags: [history, architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The knights' first home in Malta", about: "Plant-lined alleys of early inns behind a quay of superyachts.", tip: "Cross from Valletta in a dgħajsa, the traditional water taxi." }
  - { name: Hypogeum, aka: [Ħal Saflieni Hypogeum], is: ruins, area: Paola, at: [35.8696, 14.5068], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 3, hours: "Tu-Su 10:00-17:00; Dec 24,Dec 31 off", book: required, kids: "no",
      why: "A 5,000-year-old necropolis underground", about: "Three levels of chambers carved to imitate buildings, shown to ten people at a time; under-sixes are not admitted." }
  - { name: Blue Grotto, aka: [Wied iż-Żurrieq], is: boat, area: Qrendi, at: [35.8197, 14.4520], fame: 4, minutes: 55, tags: [nature], setting: outdoor, price: 2, hours: "09:00-16:30; Nov-Mar 09:00-15:00", best: morning, kids: great,
      why: "Sea caves that glow before noon", about: "Fishing boats make a 25-minute round under a great arch when the sea is calm." }
  - { name: Marsaxlokk harbour, aka: [Marsaxlokk market], is: market, area: Marsaxlokk, at: [35.8415, 14.5447], fame: 4, minutes: 70, tags: [local-life, food], setting: outdoor, price: 0, hours: "08:00-16:00", best: morning, everyDay: true,
      why: "Striped boats with eyes on their prows", about: "Souvenir stalls line the quay daily, and on Sunday a big fish and produce market joins them." }
  - { name: Grand Master's Palace, aka: [Palace Armoury], is: palace, area: Valletta, at: [35.8988, 14.5143], fame: 4, minutes: 80, tags: [history, art], setting: indoor, price: 2, hours: "10:00-17:00; Dec 24,Dec 31 off",
      why: "State rooms and ranks of armour", about: "The seat of the Order of St John, with a painted frieze of the Great Siege of 1565." }
  - { name: Għajn Tuffieħa Bay, aka: [Riviera Beach], is: beach, area: Mellieħa, at: [35.9295, 14.3445], fame: 4, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Orange sand below clay slopes", about: "Nearly 200 steps keep it quieter than Golden Bay next door." }
  - { name: Mellieħa Bay, aka: [Għadira Bay], is: beach, area: Mellieħa, at: [35.9695, 14.3510], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The longest and shallowest beach", about: "Pedalos, kiosks and safe paddling, right beside the main road." }
  - { name: Fort St Elmo, aka: [National War Museum, Fort Saint Elmo], is: castle, area: Valletta, at: [35.9018, 14.5185], fame: 3, minutes: 110, tags: [history, views], setting: mixed, price: 2, hours: "We-Mo 10:00-17:00; Dec 24,Dec 31 off", kids: great,
      why: "Two sieges and the George Cross", about: "The star fort at Valletta's tip tells the island's military story up to 1945 and beyond." }
  - { name: National Museum of Archaeology, is: museum, area: Valletta, at: [35.8975, 14.5112], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00; Dec 24,Dec 31 off",
      why: "The palm-sized Sleeping Lady", about: "Original statues and spiral carvings from the temples, in the Provençal knights' inn." }
  - { name: MUŻA, aka: [National Community Art Museum], is: gallery, area: Valletta, at: [35.8962, 14.5110], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00; Dec 24,Dec 31 off", kids: dull,
      why: "Mattia Preti and Maltese moderns", about: "The national collection, hung by theme in the Auberge d'Italie." }
  - { name: Lascaris War Rooms, is: museum, area: Valletta, at: [35.8945, 14.5115], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:30", effort: moderate,
      why: "The bunker that ran the Sicily landings", about: "Plotting tables and wall maps survive in tunnels deep beneath the Barrakka gardens." }
  - { name: Fort St Angelo, aka: [Fort Saint Angelo], is: castle, area: Three Cities, at: [35.8917, 14.5185], fame: 3, minutes: 80, tags: [history, views], setting: mixed, price: 2, hours: "We-Mo 10:00-17:00; Dec 24,Dec 31 off", effort: moderate,
      why: "Command post of the Great Siege", about: "Tiered batteries in the middle of the harbour, from which Caravaggio once escaped." }
  - { name: St Paul's Catacombs, is: ruins, area: Mdina and Rabat, at: [35.8805, 14.3975], fame: 3, minutes: 70, tags: [history, religion], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00; Dec 24,Dec 31 off", effort: moderate, kids: great,
      why: "Roman tombs to explore on your own", about: "Some twenty Christian, Jewish and pagan burial caves, with stone tables for funeral meals." }
  - { name: Dingli Cliffs, is: viewpoint, area: Mdina and Rabat, at: [35.8517, 14.3857], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The island's high western edge", about: "A lone chapel stands about 250 m above terraced fields and open sea." }
  - { name: Mosta Rotunda, aka: [Rotunda of Mosta, Mosta Dome], is: church, area: Mdina and Rabat, at: [35.9100, 14.4258], fame: 3, minutes: 45, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:30-16:30; Su 12:00-16:00",
      why: "The dome a bomb fell through", about: "It failed to explode among the congregation in 1942, and a replica is kept in the sacristy." }
  - { name: St Peter's Pool, is: beach, area: Marsaxlokk, at: [35.8332, 14.5622], fame: 3, minutes: 110, tags: [beach, adventure], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Leap from flat rock into deep water", about: "A natural inlet with no shade or lifeguard, reached by a rough lane or a boat from the village." }
  - { name: Popeye Village, is: theme-park, area: Mellieħa, at: [35.9608, 14.3415], fame: 3, minutes: 150, tags: [beach, views], setting: outdoor, price: 2, hours: "09:30-16:30", kids: great,
      why: "A crooked film set from 1980", about: "Wooden houses round Anchor Bay, with costumed shows and summer water trampolines." }
  - { name: Strait Street, aka: [Strada Stretta, The Gut], is: nightlife, area: Valletta, at: [35.8995, 14.5132], fame: 3, minutes: 80, tags: [nightlife, music], setting: mixed, price: 1, hours: "18:00-01:00", best: evening, kids: "no",
      why: "The sailors' alley, revived", about: "Gin bars and jazz trios under the faded signs of navy dance halls." }
  - { name: Spinola Bay, is: quarter, area: Sliema and St Julian's, at: [35.9192, 14.4905], fame: 2, minutes: 60, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Join the nightly seafront stroll", about: "The promenade runs from a creek of fishing boats past Balluta church towards Sliema." }
eateries:
  - { name: Caffe Cordina, area: Valletta, at: [35.8985, 14.5133], cuisine: [cafe, maltese], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-17:00; Su 08:00-15:00", why: "Honey rings under a painted vault" }
  - { name: Rubino, area: Valletta, at: [35.8990, 14.5115], cuisine: [maltese], price: 3, serves: [lunch, dinner], hours: "Tu-Fr 12:30-14:30,19:00-22:30; Sa 19:00-22:30", book: advised, why: "A blackboard menu and famous cassata" }
  - { name: Legligin, area: Valletta, at: [35.8995, 14.5112], cuisine: [maltese], price: 3, serves: [dinner], hours: "18:00-23:00", book: advised, why: "A run of small dishes in a cellar" }
  - { name: Noni, area: Valletta, at: [35.9003, 14.5160], cuisine: [maltese, mediterranean], price: 4, serves: [dinner], hours: "Tu-Sa 18:00-22:30", book: required, kids: "no", why: "Island recipes as a tasting menu" }
  - { name: Cafe Jubilee, area: Valletta, at: [35.8987, 14.5122], cuisine: [maltese, cafe], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", why: "Gozitan ravioli among old posters" }
  - { name: Is-Suq tal-Belt, area: Valletta, at: [35.8980, 14.5150], cuisine: [international], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "A food hall in the Victorian market" }
  - { name: Crystal Palace, aka: [Is-Serkin], area: Mdina and Rabat, at: [35.8843, 14.4010], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "06:00-23:00", why: "Pastizzi and tea in a glass" }
  - { name: Fontanella Tea Garden, area: Mdina and Rabat, at: [35.8872, 14.4040], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-22:00", kids: great, why: "Chocolate cake on the ramparts" }
  - { name: The Medina, area: Mdina and Rabat, at: [35.8865, 14.4028], cuisine: [mediterranean], price: 3, serves: [dinner], diets: [vegetarian], hours: "Mo-Sa 18:30-22:00", book: advised, why: "A courtyard with an old oleander" }
  - { name: Tal-Petut, area: Three Cities, at: [35.8878, 14.5235], cuisine: [maltese], price: 3, serves: [dinner], hours: "Tu-Sa 18:30-22:00", book: required, why: "Whatever the host found at market" }
  - { name: Don Berto, area: Three Cities, at: [35.8885, 14.5205], cuisine: [mediterranean], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:00", why: "A balcony over Birgu marina" }
  - { name: Tartarun, area: Marsaxlokk, at: [35.8420, 14.5452], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Sa 12:00-14:30,19:30-22:00; Su 12:00-15:00", book: advised, why: "The harbour's most careful fish kitchen" }
  - { name: Ta' Kris, area: Sliema and St Julian's, at: [35.9095, 14.5060], cuisine: [maltese], price: 2, serves: [lunch, dinner], hours: "12:30-22:30", book: advised, why: "Beef olives in a former bakery" }
  - { name: Gululu, area: Sliema and St Julian's, at: [35.9195, 14.4918], cuisine: [maltese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", why: "Baked ftira at the edge of Spinola" }
  - { name: Il-Barri, area: Mellieħa, at: [35.9197, 14.3662], cuisine: [maltese], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-14:30,18:30-22:00", why: "Fried rabbit on Mġarr's church square" }
  - { name: Diar il-Bniet, area: Mdina and Rabat, at: [35.8605, 14.3830], cuisine: [maltese], price: 2, serves: [lunch], diets: [vegetarian], hours: "We-Su 12:00-16:00", why: "A Dingli farm's own produce" }
dayTrips:
  - name: Gozo
    aka: [Għawdex]
    at: [36.0440, 14.2400]
    by: ferry
    minutes: 85
    around: taxi
    how: "The fast ferry from Valletta takes 45 minutes; the car ferry from Ċirkewwa runs in rougher weather."
    about: "Malta's greener, slower sister island."
    sights:
      - { name: The Citadel, aka: [Cittadella], is: castle, at: [36.0465, 14.2395], fame: 4, minutes: 90, tags: [history, views], setting: outdoor, price: 0, daylight: true, hours: "08:00-20:00", effort: moderate,
          why: "All Gozo from one set of ramparts", about: "The whole population once had to sleep inside these walls for fear of corsairs." }
      - { name: Ġgantija, aka: [Ggantija Temples], is: ruins, at: [36.0490, 14.2678], fame: 4, minutes: 70, tags: [history], setting: mixed, price: 2, hours: "10:00-17:00; Dec 24,Dec 31 off",
          why: "Walls once thought the work of a giantess", about: "Twin temples begun about 3600 BC, with a small museum of figurines." }
      - { name: Dwejra, aka: [Inland Sea], is: nature, at: [36.0535, 14.1910], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
          why: "A lagoon with a tunnel to the sea", about: "The Azure Window fell in 2017, but boats still run through the cliff." }
      - { name: Ramla Bay, is: beach, at: [36.0615, 14.2840], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Red sand at the end of a farm valley", about: "Dunes, a white Madonna and no buildings but kiosks." }
    eateries:
      - { name: Ta' Rikardu, at: [36.0463, 14.2393], cuisine: [maltese], price: 2, serves: [lunch], diets: [vegetarian], hours: "11:00-16:00", why: "The owner's own cheeselets and wine" }
  - name: Comino
    aka: [Kemmuna]
    at: [36.0120, 14.3300]
    by: ferry
    minutes: 85
    around: ferry
    how: "Shuttle boats leave Ċirkewwa and Marfa. Register online first for a landing slot at the lagoon."
    about: "A nearly uninhabited rock between the two main islands."
    sights:
      - { name: Blue Lagoon, is: beach, at: [36.0140, 14.3235], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "Apr-Oct 08:00-18:00", best: morning, book: required,
          why: "Water the colour of a swimming pool", about: "A sandy-floored channel with very little shore, overrun from late morning in summer." }
      - { name: St Mary's Tower, aka: [Saint Mary's Tower], is: viewpoint, at: [36.0068, 14.3298], fame: 2, minutes: 50, tags: [views, history], setting: outdoor, price: 0, hours: "Apr-Oct 08:00-18:00", effort: moderate,
          why: "A walk through wild thyme to a fort", about: "A watchtower of 1618 on the cliffs, open inside only when its flag flies." }
  - name: North-west Gozo
    at: [36.0700, 14.2250]
    by: ferry
    minutes: 95
    around: taxi
    how: "Take the fast ferry from Valletta to Mġarr, then a taxi, as buses all change in Victoria."
    about: "A second day on Gozo, for its pilgrim church and its salt-makers' shore."
    sights:
      - { name: Ta' Pinu Basilica, aka: [Ta' Pinu], is: church, at: [36.0618, 14.2148], fame: 3, minutes: 50, tags: [religion, architecture], setting: mixed, price: 0, hours: "Mo-Sa 09:30-12:00,13:30-16:30; Su 13:30-16:00",
          why: "A shrine standing alone in the fields", about: "Crutches, helmets and letters of thanks cover the rooms behind the altar." }
      - { name: Xwejni salt pans, is: nature, at: [36.0800, 14.2450], fame: 3, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7",
          why: "A chessboard cut into the shore", about: "Families still sweep up sea salt here in summer and sell it from caves by the road." }
      - { name: Wied il-Għasri, is: nature, at: [36.0787, 14.2283], fame: 2, minutes: 50, tags: [nature, beach], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A thread of sea between cliffs", about: "Rock-cut steps drop to a tiny pebble beach, safe for swimming only in a flat calm." }
