name: Luang Prabang
aka: [Louangphabang, Luang Phabang, Louangphrabang]
depth: full
country: LA
region: asia
timeZone: Asia/Vientiane
at: [19.8920, 102.1375]
categories: [hidden-gems]
rhythm: nature
tagline: Monks, shutters and the slow Mekong
expect: >-
  The old royal capital of Laos is a few streets of monasteries and French villas on a tongue of land between two rivers, with waterfalls in the hills around.
  It rises before dawn and is asleep by midnight. November to February is dry and mild; smoke from field burning spoils March and April.
  Cover shoulders and knees in temples, and avoid free shots and home-made spirits, which have caused methanol deaths in Laos.
highlights: [The dawn alms round, Turquoise pools at Kuang Si, Glass mosaics at Wat Xieng Thong, Sunset from a Mekong boat]
bestMonths: [1, 2, 10, 11, 12]
nights: [3, 5]
climate:
  highC: [28, 31, 33, 35, 34, 33, 32, 32, 32, 31, 29, 27]
  lowC: [14, 15, 18, 21, 23, 24, 24, 24, 23, 21, 18, 15]
  rainDays: [1, 2, 3, 8, 13, 14, 17, 19, 12, 7, 3, 1]
transport:
  mode: taxi
  kmh: 22
  accessMinutes: 7
  advice: >-
    Walk or cycle the peninsula. Agree tuk-tuk fares first or use the Loca app, and take a shared minivan to Kuang Si.
    A small ferry crosses the Mekong from behind the palace. Carry kip in cash.
  links: [[Old town, Kuang Si, taxi, 55], [South town, Kuang Si, taxi, 50], [East bank, Kuang Si, taxi, 65], [Old town, Chomphet, ferry, 25], [South town, Chomphet, ferry, 35], [East bank, Chomphet, ferry, 40], [Kuang Si, Chomphet, ferry, 80], [Old town, East bank, taxi, 18]]
areas:
  - { name: Old town, aka: [The peninsula], at: [19.8930, 102.1385], stay: true, about: "Temples and guesthouses between the Mekong and the Nam Khan." }
  - { name: South town, at: [19.8850, 102.1330], stay: true, about: "Everyday streets behind the hill, with cheaper rooms." }
  - { name: East bank, at: [19.8970, 102.1520], about: "Craft villages over the Nam Khan." }
  - { name: Chomphet, at: [19.8990, 102.1350], about: "Forest temples on the Mekong's rural far shore." }
  - { name: Kuang Si, at: [19.7500, 101.9930], about: "Limestone hills and Hmong villages 30 km south-west." }
hubs:
  - { name: Luang Prabang Airport, is: airport, code: LPQ, at: [19.8975, 102.1640], by: taxi, minutes: 15, how: "Buy a fixed-price minivan ticket at the desk in arrivals." }
  - { name: Luang Prabang railway station, is: station, at: [19.8670, 102.2110], by: taxi, minutes: 30, how: "Shared vans meet each train. Arrive an hour early for the security check when leaving." }
dishes:
  - { name: or lam, for: meal, about: "Buffalo and aubergine stew with a peppery wood that numbs the tongue." }
  - { name: laap, for: meal, about: "Minced meat or fish with lime, herbs and toasted rice, eaten with sticky rice." }
  - { name: khao soi, for: meal, about: "Flat noodles in broth under pork and fermented bean sauce." }
  - { name: khaiphaen, for: snack, about: "Fried sheets of river weed with sesame, dipped in chilli and buffalo-skin paste." }
  - { name: khao nom kok, for: snack, diets: [vegetarian], about: "Little coconut pancakes served in a banana leaf." }
  - { name: Beerlao, for: drink, about: "Rice lager, poured over ice." }
sights:
  - { name: Kuang Si Falls, aka: [Tat Kuang Si], is: nature, area: Kuang Si, at: [19.7492, 101.9925], fame: 5, minutes: 160, tags: [nature], setting: outdoor, price: 1, hours: "08:00-17:00", best: morning, kids: great,
      why: "Swim in terraces of milky blue water", about: "A forest path climbs past travertine pools to a 50-metre cascade.", tip: "The water runs brown after heavy rain, mostly in August and September." }
  - { name: Wat Xieng Thong, is: temple, area: Old town, at: [19.8975, 102.1432], fame: 5, minutes: 60, tags: [religion, architecture, art], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "Roofs that sweep almost to the ground", about: "The coronation temple of 1560 has a tree-of-life mosaic and a gilded royal hearse." }
  - { name: Mount Phousi, aka: [Phou Si], is: viewpoint, area: Old town, at: [19.8910, 102.1362], fame: 5, minutes: 60, tags: [views, religion], setting: outdoor, price: 1, hours: "06:00-19:00", best: sunset, effort: moderate,
      why: "Both rivers from a golden stupa", about: "Some 330 steps climb from the palace gate to a small, crowded summit." }
  - { name: Morning alms round, aka: [Tak Bat, Sai Bat], is: activity, area: Old town, at: [19.8955, 102.1410], fame: 4, minutes: 40, tags: [religion, local-life], setting: outdoor, price: 0, hours: "05:30-06:45", best: morning,
      why: "Lines of barefoot monks at first light", about: "Residents kneel to give sticky rice, in a rite that is calmer on the side streets.", tip: "Watch in silence from across the road, without flash." }
  - { name: Royal Palace Museum, aka: [Haw Kham, National Museum], is: palace, area: Old town, at: [19.8920, 102.1357], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 08:00-11:30,13:30-16:00",
      why: "The last king's rooms, left as in 1975", about: "A mirrored throne hall contrasts with plain bedrooms, and the Prabang Buddha stands in the grounds." }
  - { name: Night Market, is: market, area: Old town, at: [19.8900, 102.1342], fame: 4, minutes: 60, tags: [shopping, food], setting: outdoor, price: 0, hours: "17:00-22:00", best: evening, kids: great,
      why: "Hmong textiles under red awnings", about: "Sisavangvong Road closes to traffic for hundreds of unhurried stalls." }
  - { name: Morning Market, is: market, area: Old town, at: [19.8905, 102.1333], fame: 4, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0, hours: "05:30-11:00", best: morning,
      why: "River fish, herbs and forest oddities", about: "Traders spread produce on the ground in the lanes beside Wat Mai." }
  - { name: Mekong sunset cruise, is: boat, area: Old town, at: [19.8940, 102.1365], fame: 4, minutes: 100, tags: [views], setting: outdoor, price: 2, hours: "16:00-18:30", best: sunset,
      why: "Drift downstream with the engine off", about: "Long wooden boats leave from steps along the river road." }
  - { name: Wat Mai, aka: [Wat Mai Suwannaphumaham], is: temple, area: Old town, at: [19.8905, 102.1347], fame: 3, minutes: 25, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "A veranda wall of gilded village life", about: "The five-tiered hall was the seat of the head of Lao Buddhism." }
  - { name: Traditional Arts and Ethnology Centre, aka: [TAEC], is: museum, area: South town, at: [19.8878, 102.1358], fame: 3, minutes: 50, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "Akha, Hmong and Khmu dress explained", about: "A small, well-labelled museum with a fair-trade shop." }
  - { name: UXO Lao Visitor Centre, is: museum, area: South town, at: [19.8785, 102.1365], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "Mo-Fr 08:00-11:30,13:00-16:00", kids: dull,
      why: "The bombs still lying in the fields", about: "Casings and a film tell of the American air war and the teams who clear up after it." }
  - { name: Ock Pop Tok Living Crafts Centre, is: activity, area: South town, at: [19.8790, 102.1215], fame: 3, minutes: 65, tags: [art, shopping], setting: mixed, price: 0, hours: "09:00-17:00", kids: great,
      why: "Silkworms, dye pots and looms", about: "Free tours of a riverside weaving studio, with classes if you book." }
  - { name: Wat Wisunarat, aka: [Wat Visoun], is: temple, area: South town, at: [19.8872, 102.1385], fame: 3, minutes: 30, tags: [religion, history], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "The watermelon stupa", about: "The town's oldest working temple stores rows of wooden Buddhas calling for rain." }
  - { name: Wat Sensoukharam, aka: [Wat Sene], is: temple, area: Old town, at: [19.8957, 102.1413], fame: 3, minutes: 20, tags: [religion, architecture], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Gold stencils on oxblood walls", about: "Racing boats are kept in its yard, and chanting begins in the late afternoon." }
  - { name: Sakkaline Road and its lanes, is: quarter, area: Old town, at: [19.8945, 102.1398], fame: 4, minutes: 55, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Shophouses and brick alleys", about: "The spine of the peninsula runs to the point where the rivers meet." }
  - { name: Heuan Chan Heritage House, is: museum, area: Old town, at: [19.8933, 102.1378], fame: 2, minutes: 30, tags: [architecture, history], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "A noble family's house on stilts", about: "One of the few pre-colonial timber homes, with its kitchen and garden." }
  - { name: Garavek Storytelling, is: show, area: Old town, at: [19.8960, 102.1400], fame: 3, minutes: 60, tags: [music, history], setting: indoor, price: 1, hours: "18:30-19:30", kids: great,
      why: "Local legends, with a bamboo khene", about: "One teller and one musician perform in English in a thirty-seat room." }
  - { name: Big Brother Mouse, is: activity, area: Old town, at: [19.8937, 102.1385], fame: 2, minutes: 90, tags: [local-life], setting: indoor, price: 0, hours: "09:00-11:00,17:00-19:00",
      why: "Chat with students learning English", about: "A children's publisher holds drop-in conversation sessions." }
  - { name: Tat Kuang Si Bear Rescue Centre, is: zoo, area: Kuang Si, at: [19.7515, 101.9935], fame: 3, minutes: 25, tags: [animals], setting: outdoor, price: 0, hours: "08:30-16:30", kids: great,
      why: "Moon bears in hammocks", about: "Animals saved from traffickers live just inside the waterfall's gate." }
  - { name: Laos Buffalo Dairy, is: activity, area: Kuang Si, at: [19.7990, 102.0130], fame: 3, minutes: 60, tags: [animals, food], setting: outdoor, price: 1, hours: "09:30-16:30", kids: great,
      why: "Bottle-feed a calf, then eat ice cream", about: "A social enterprise on the waterfall road rents its herd from village farmers." }
  - { name: Wat Chomphet, is: temple, area: Chomphet, at: [19.9005, 102.1375], fame: 3, minutes: 50, tags: [views, religion], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate,
      why: "The town seen from across the river", about: "A stair of 123 steps climbs from Xieng Men village to a weathered hall." }
  - { name: Wat Long Khoun, is: temple, area: Chomphet, at: [19.9020, 102.1400], fame: 2, minutes: 35, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "Where kings meditated before crowning", about: "Painted Chinese guards flank the door of a chapel with faded murals." }
  - { name: Ban Xang Khong, is: shop, area: East bank, at: [19.9050, 102.1560], fame: 2, minutes: 60, tags: [shopping, art], setting: mixed, price: 0, hours: "08:30-17:00",
      why: "Mulberry paper drying in the sun", about: "Families make petal-strewn sheets and silk along one village lane." }
  - { name: Nam Khan riverfront bars, is: nightlife, area: Old town, at: [19.8930, 102.1405], fame: 2, minutes: 55, tags: [nightlife], setting: outdoor, price: 1, hours: "17:00-22:30", best: evening,
      why: "A last Beerlao under paper lanterns", about: "Terraces hang over the smaller river along Kingkitsarath Road." }
eateries:
  - { name: Tamarind, area: Old town, at: [19.8942, 102.1412], cuisine: [lao], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:00-21:00", book: advised, why: "Tasting platters with explanations" }
  - { name: Manda de Laos, area: South town, at: [19.8858, 102.1320], cuisine: [lao], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,17:30-22:00", book: advised, why: "Family recipes round a lily pond" }
  - { name: Khaiphaen, area: Old town, at: [19.8940, 102.1378], cuisine: [lao], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:00-21:30", why: "A training kitchen for young people" }
  - { name: L'Éléphant, area: Old town, at: [19.8955, 102.1395], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:30-14:00,18:00-22:00", why: "Buffalo steak in a French brasserie" }
  - { name: Le Banneton, area: Old town, at: [19.8962, 102.1422], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "06:30-16:00", why: "Croissants after the alms round" }
  - { name: Saffron Coffee, area: Old town, at: [19.8950, 102.1380], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:30-17:00", why: "Hill farmers' beans above the Mekong" }
  - { name: Joma Bakery Café, area: South town, at: [19.8880, 102.1322], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:00-18:00", kids: great, why: "Bagels and air conditioning" }
  - { name: Bouang, area: Old town, at: [19.8935, 102.1388], cuisine: [fusion], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-21:00", why: "Green curry gnocchi on bright chairs" }
  - { name: Tangor, area: Old town, at: [19.8928, 102.1378], cuisine: [french, fusion], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Ceviche on a main-street veranda" }
  - { name: Coconut Garden, area: Old town, at: [19.8930, 102.1380], cuisine: [lao], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Steamed fish in a lantern-hung yard" }
  - { name: 3 Nagas, area: Old town, at: [19.8950, 102.1405], cuisine: [lao], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Court dishes under a mango tree" }
  - { name: Café Toui, area: Old town, at: [19.8942, 102.1385], cuisine: [lao], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "One cook's sampler of local dishes" }
  - { name: Xieng Thong Noodle Shop, area: Old town, at: [19.8968, 102.1437], cuisine: [noodles], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 07:00-13:30", why: "Khao piak until the pot is empty" }
  - { name: Dyen Sabai, area: East bank, at: [19.8915, 102.1418], cuisine: [lao], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", kids: great, why: "Table barbecue in a bamboo grove" }
  - { name: Silk Road Café, area: South town, at: [19.8792, 102.1212], cuisine: [lao, cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-18:00", why: "A river deck beside the weavers" }
  - { name: Night Market food court, area: Old town, at: [19.8893, 102.1335], cuisine: [street-food], price: 1, serves: [dinner, snack], hours: "17:00-22:00", kids: great, why: "Grilled sausage and coconut cakes" }
  - { name: Carpe Diem, area: Kuang Si, at: [19.7535, 101.9950], cuisine: [french, lao], price: 2, serves: [lunch], hours: "Tu-Su 11:00-16:30", why: "Lunch over the lower cascades" }
dayTrips:
  - { name: Pak Ou, at: [20.0400, 102.2200], by: ferry, minutes: 110, around: ferry, how: "Shared slow boats leave the Mekong bank at about 8.30, or hire your own.", about: "Cave shrines in a cliff where the Nam Ou joins the Mekong.",
      sights: [
        { name: Pak Ou Caves, is: temple, at: [20.0510, 102.2175], fame: 4, minutes: 60, tags: [religion, nature], setting: mixed, price: 1, hours: "08:00-16:30", effort: moderate, why: "Thousands of retired Buddhas", about: "Pilgrims have left images here for centuries; the upper cave needs a torch." },
        { name: Ban Xang Hai, aka: [Whisky Village], is: quarter, at: [20.0040, 102.2310], fame: 2, minutes: 30, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "08:00-17:00", why: "Rice stills and scarf stalls", about: "Boats pause at a former jar-makers' village with a bright temple." } ] }
  - { name: Nam Khan valley, at: [19.8600, 102.2100], by: taxi, minutes: 40, around: taxi, how: "Hire a tuk-tuk to Ban En, where boats cross to the falls.", about: "Teak woods and weaving villages east of town.",
      sights: [
        { name: Tad Sae Waterfall, is: nature, at: [19.8430, 102.2200], fame: 3, minutes: 130, tags: [nature], setting: outdoor, price: 1, hours: "Aug-Dec 08:00-17:00", kids: great, why: "Wet-season pools among the trees", about: "Low, wide cascades run through the forest, and dry up early in the year." },
        { name: Ban Phanom, is: shop, at: [19.8830, 102.1620], fame: 2, minutes: 40, tags: [shopping, art], setting: mixed, price: 0, hours: "08:30-16:30", why: "The weavers who supplied the palace", about: "Tai Lue women sell cotton and silk from a shared hall." } ] }
  - { name: Nong Khiaw, at: [20.5700, 102.6140], by: taxi, minutes: 240, around: taxi, how: "The broken road takes four hours or more each way, so stay the night if you can; otherwise hire a driver and start at dawn.", about: "A river town between limestone towers.",
      sights: [
        { name: Pha Daeng viewpoint, is: hike, at: [20.5690, 102.6190], fame: 3, minutes: 180, tags: [views, adventure], setting: outdoor, price: 1, hours: "06:00-17:00", effort: hard, kids: no, why: "The Nam Ou far below", about: "A sweaty 90-minute climb; keep to the path, since unexploded bombs remain in these hills." },
        { name: Nong Khiaw bridge, is: viewpoint, at: [20.5705, 102.6145], fame: 2, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The gorge without the climb", about: "The high span joins the two halves of town above the long boats." } ] }
