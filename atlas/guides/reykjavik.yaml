name: Reykjavík
aka: [Reykjavik, Reikiavik]
depth: full
country: IS
region: europe
timeZone: Atlantic/Reykjavik
at: [64.1462, -21.9320]
categories: [adventure]
rhythm: nature
tagline: Hot water, lava and northern light
expect: >-
  Reykjavík is a small capital of corrugated-iron houses and outdoor pools, within a day's drive of geysers, glaciers and black beaches.
  June never gets dark, while December has four hours of daylight and a chance of the aurora. Food and drink cost a great deal, and gales close roads in winter.
  The Reykjanes peninsula has erupted repeatedly since 2021, so check safetravel.is before going there.
highlights: [The Golden Circle in a day, A soak in the Blue Lagoon, Northern lights from September to April, Walking behind Seljalandsfoss]
bestMonths: [3, 6, 7, 8, 9]
nights: [4, 6]
climate:
  highC: [3, 3, 4, 7, 10, 13, 15, 14, 11, 8, 5, 3]
  lowC: [-2, -2, -1, 1, 4, 7, 9, 9, 6, 3, 0, -2]
  rainDays: [15, 15, 14, 12, 11, 9, 10, 12, 15, 13, 14, 15]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 38
  accessMinutes: 8
  advice: >-
    Walk the centre and hire a car or join coach tours for the rest. Yellow city buses take contactless cards or the Klapp app.
    Check the road and wind reports each morning, and leave winter driving to the tour companies unless you are used to ice.
  links: [[Miðborg, Svartsengi, car, 50], [Old Harbour, Svartsengi, car, 55], [Laugardalur, Svartsengi, car, 50]]
areas:
  - { name: Miðborg, aka: [Downtown, City centre], at: [64.1462, -21.9320], stay: true, about: "The shopping streets and bars between the pond and the big church, noisy on weekend nights." }
  - { name: Old Harbour, aka: [Grandi], at: [64.1525, -21.9470], stay: true, about: "Whale boats, and fish sheds turned into museums and restaurants." }
  - { name: Vesturbær, aka: [Seltjarnarnes], at: [64.1450, -21.9620], about: "The university and quiet streets running west to the lighthouse." }
  - { name: Öskjuhlíð, aka: [Hlíðar], at: [64.1290, -21.9190], about: "A wooded hill above the domestic airport." }
  - { name: Laugardalur, aka: [Árbær], at: [64.1420, -21.8730], stay: true, about: "The hot-spring valley where the town once did its washing, and the suburbs east of it." }
  - { name: Kópavogur, aka: [Hafnarfjörður], at: [64.1000, -21.9300], about: "Harbour towns and lava fields on the capital's south side." }
  - { name: Kjalarnes, at: [64.2090, -21.7130], about: "Windy farmland under Mount Esja, across the bay." }
  - { name: Svartsengi, at: [63.8804, -22.4495], about: "A geothermal field in young lava, on the way to the airport." }
hubs:
  - { name: Keflavík Airport, is: airport, code: KEF, at: [63.9970, -22.6240], by: bus, minutes: 70, how: "Coaches meet flights and run to the BSÍ terminal, with minibuses on to numbered stops near hotels." }
  - { name: BSÍ bus terminal, is: coach, at: [64.1374, -21.9348], by: walk, minutes: 18, how: "Walk north past the pond, or take a taxi from the rank." }
  - { name: Skarfabakki cruise terminal, is: port, at: [64.1550, -21.8620], by: taxi, minutes: 12, how: "Shuttles and taxis follow the shore to Harpa." }
dishes:
  - { name: kjötsúpa, for: meal, about: "Lamb soup with swede, carrot and potato." }
  - { name: plokkfiskur, for: meal, about: "White fish mashed with potato and white sauce, served with sweet rye bread." }
  - { name: a pylsa, for: snack, about: "A hot dog of lamb, pork and beef with raw and fried onion and three sauces." }
  - { name: skyr, for: snack, diets: [gluten-free], about: "Thick, sour cultured milk, eaten with berries." }
  - { name: kleinur, for: snack, about: "Twisted doughnuts with a little cardamom." }
  - { name: brennivín, for: drink, about: "Caraway spirit, the usual chaser for fermented shark." }
sights:
  - { name: Hallgrímskirkja, is: church, area: Miðborg, at: [64.1420, -21.9271], fame: 5, minutes: 50, tags: [architecture, views, religion], setting: indoor, price: 1, hours: "10:00-16:45; Su 12:30-16:45",
      why: "A concrete spire shaped like basalt", about: "The country's largest church has a huge organ and a lift to a view of the painted roofs.", tip: "It shuts to sightseers during services and funerals." }
  - { name: Blue Lagoon, aka: [Bláa lónið], is: spa, area: Svartsengi, at: [63.8804, -22.4495], fame: 5, minutes: 180, tags: [wellness], setting: outdoor, price: 4, hours: "08:00-20:00; Dec 24,Dec 25,Dec 31 08:00-15:00", everyDay: true, book: required,
      why: "Milky hot water in a lava field", about: "Silica-rich seawater from a geothermal plant fills a bathing lagoon at about 38°C.", tip: "Eruptions close it at short notice. Children under two are not admitted." }
  - { name: Northern lights tour, aka: [Aurora tour], is: activity, area: Miðborg, at: [64.1374, -21.9348], fame: 5, minutes: 175, tags: [nature, adventure], setting: outdoor, price: 4, hours: "Sep-Apr 10 21:00-23:55", best: evening, book: required, kids: dull,
      why: "A night drive in search of the aurora", about: "Coaches leave the BSÍ terminal for wherever the cloud forecast is clearest.", tip: "Book your first night, as most firms offer a free second try." }
  - { name: Whale watching in Faxaflói, is: boat, area: Old Harbour, at: [64.1517, -21.9445], fame: 4, minutes: 195, tags: [animals, nature], setting: outdoor, price: 4, hours: "Mar-Oct 09:00-12:15,13:00-16:15; Nov-Feb 12:45-16:15", book: advised, kids: great,
      why: "Minkes and humpbacks in the bay", about: "Three-hour trips with warm overalls on loan, and the best odds from May to September." }
  - { name: Harpa, aka: [Harpa Concert Hall], is: landmark, area: Miðborg, at: [64.1503, -21.9328], fame: 4, minutes: 35, tags: [architecture, music], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "A honeycomb of glass on the quay", about: "The concert hall's foyers, behind a façade designed with Ólafur Elíasson, are open to anyone." }
  - { name: Perlan, is: museum, area: Öskjuhlíð, at: [64.1292, -21.9190], fame: 4, minutes: 135, tags: [science, nature, views], setting: indoor, price: 3, hours: "09:00-20:00", kids: great,
      why: "An indoor ice cave and aurora dome", about: "A natural history exhibition built in and on top of the city's hot-water tanks." }
  - { name: Laugavegur and Rainbow Street, aka: [Skólavörðustígur], is: quarter, area: Miðborg, at: [64.1462, -21.9325], fame: 4, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Wool shops, murals and bakeries", about: "The two main shopping streets meet where a painted roadway climbs towards the church." }
  - { name: Sky Lagoon, is: spa, area: Kópavogur, at: [64.1164, -21.9464], fame: 4, minutes: 150, tags: [wellness, views], setting: outdoor, price: 4, hours: "11:00-22:00", best: sunset, book: required, kids: no,
      why: "A hot pool on the ocean's edge", about: "A rock-walled lagoon with a cold plunge and a sauna facing the sea, for ages 12 and up." }
  - { name: Sun Voyager, aka: [Sólfar], is: landmark, area: Miðborg, at: [64.1476, -21.9223], fame: 4, minutes: 20, tags: [art, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A steel boat facing Mount Esja", about: "Jón Gunnar Árnason's skeletal ship stands on the seafront path." }
  - { name: National Museum of Iceland, aka: [Þjóðminjasafn Íslands], is: museum, area: Vesturbær, at: [64.1417, -21.9486], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "From the settlers to the republic", about: "Two floors that include a small bronze Thor and a carved medieval church door." }
  - { name: Laugardalslaug, is: spa, area: Laugardalur, at: [64.1460, -21.8797], fame: 3, minutes: 80, tags: [wellness, local-life], setting: outdoor, price: 2, hours: "06:30-22:00; Sa,Su 08:00-21:00", best: evening, kids: great,
      why: "Hot tubs where the city gossips", about: "The largest municipal pool has heated outdoor lanes and a row of tubs at rising temperatures.", tip: "Everyone must shower without a swimsuit first." }
  - { name: Settlement Exhibition, aka: [Landnámssýningin], is: museum, area: Miðborg, at: [64.1474, -21.9426], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "A Viking longhouse under a hotel", about: "The remains of a tenth-century hall lie where builders found them in 2001." }
  - { name: Tjörnin, aka: [The Pond], is: park, area: Miðborg, at: [64.1453, -21.9415], fame: 3, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Swans and eiders by the city hall", about: "A shallow lake ringed by old timber villas, with one corner kept free of ice for the birds." }
  - { name: Lava Show, is: show, area: Old Harbour, at: [64.1565, -21.9435], fame: 3, minutes: 65, tags: [science], setting: indoor, price: 3, hours: "10:00-20:00", book: advised, kids: great,
      why: "Molten rock poured a few steps away", about: "Volcanic sand is melted to 1,100°C and run into the room while a presenter explains it." }
  - { name: FlyOver Iceland, is: ride, area: Old Harbour, at: [64.1573, -21.9485], fame: 3, minutes: 45, tags: [views, adventure], setting: indoor, price: 3, hours: "11:00-18:00", kids: great,
      why: "A simulated flight over the highlands", about: "Moving seats hang in front of a curved screen, with wind and spray.", tip: "Riders must be at least 102 cm tall." }
  - { name: Árbær Open Air Museum, aka: [Árbæjarsafn], is: museum, area: Laugardalur, at: [64.1185, -21.8190], fame: 3, minutes: 100, tags: [history, architecture], setting: mixed, price: 2, hours: "13:00-17:00; Jun-Aug 10:00-17:00", kids: great,
      why: "Turf houses and an old town square", about: "Some twenty buildings stand on a former farm, with costumed staff in summer." }
  - { name: Grótta Lighthouse, aka: [Grótta], is: viewpoint, area: Vesturbær, at: [64.1627, -22.0140], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Seabirds and open sky at land's end", about: "A white lighthouse on a tidal islet, far enough from street lamps for the aurora.", tip: "The causeway floods, and the islet is closed for nesting from May through July." }
  - { name: Hafnarhús, aka: [Reykjavík Art Museum], is: gallery, area: Miðborg, at: [64.1492, -21.9408], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00", kids: dull,
      why: "Erró's pop collages in a warehouse", about: "The contemporary branch of the city's art museum." }
  - { name: Mount Esja, aka: [Esjan], is: hike, area: Kjalarnes, at: [64.2088, -21.7128], fame: 3, minutes: 180, tags: [nature, views, adventure], setting: outdoor, price: 0, hours: "May 15-Oct 15 24/7", effort: hard,
      why: "The capital's after-work mountain", about: "A stony path climbs 600 metres to the boulder called Steinn.", tip: "Turn back there unless you are happy on steep rock with chains." }
  - { name: Whales of Iceland, is: museum, area: Old Harbour, at: [64.1556, -21.9488], fame: 2, minutes: 55, tags: [animals, science], setting: indoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Walk under a full-size blue whale", about: "Models of 23 species hang in a blue-lit hall." }
  - { name: Reykjavík Maritime Museum, aka: [Sjóminjasafnið], is: museum, area: Old Harbour, at: [64.1532, -21.9492], fame: 2, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "How cod made a country", about: "A former freezing plant tells the story of the fisheries, with a Cod Wars patrol ship moored outside." }
  - { name: Einar Jónsson Museum, aka: [Listasafn Einars Jónssonar], is: gallery, area: Miðborg, at: [64.1416, -21.9290], fame: 2, minutes: 45, tags: [art], setting: mixed, price: 2, hours: "Tu-Su 12:00-17:00",
      why: "Brooding sculpture and a free garden", about: "The studio and flat of Iceland's first sculptor, full of figures from myth and folk tale." }
  - { name: Kjarvalsstaðir, is: gallery, area: Öskjuhlíð, at: [64.1379, -21.9135], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00", kids: dull,
      why: "Kjarval's paintings of moss and lava", about: "A low modernist pavilion in Klambratún park, named for the country's best-loved painter." }
  - { name: Reykjavík Botanic Garden, aka: [Grasagarður Reykjavíkur], is: garden, area: Laugardalur, at: [64.1402, -21.8700], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "10:00-15:00; May-Sep 10:00-19:00",
      why: "What will grow at 64 degrees north", about: "Sheltered beds of native and alpine plants around duck ponds." }
eateries:
  - { name: Bæjarins Beztu Pylsur, area: Miðborg, at: [64.1482, -21.9379], cuisine: [hot-dogs], price: 1, serves: [snack, lunch], hours: "10:00-01:00", kids: great, why: "The hot dog stand, here since 1937" }
  - { name: Sægreifinn, aka: [Sea Baron], area: Old Harbour, at: [64.1511, -21.9444], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", why: "Lobster soup in a fisherman's shed" }
  - { name: Café Loki, area: Miðborg, at: [64.1424, -21.9287], cuisine: [icelandic], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-21:00", why: "Lamb soup and rye bread ice cream" }
  - { name: Messinn, area: Miðborg, at: [64.1465, -21.9378], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-14:30,17:00-22:00", book: advised, why: "Arctic char served in the pan" }
  - { name: Þrír Frakkar, area: Miðborg, at: [64.1425, -21.9337], cuisine: [icelandic, seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 11:30-14:30,18:00-22:00; Sa 18:00-22:00", book: advised, why: "Old-school plokkfiskur in a back street", tip: "The menu also lists whale and horse." }
  - { name: Grillmarkaðurinn, aka: [Grill Market], area: Miðborg, at: [64.1473, -21.9373], cuisine: [icelandic, grill], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised, why: "Farm lamb over charcoal" }
  - { name: Fiskfélagið, aka: [Fish Company], area: Miðborg, at: [64.1490, -21.9417], cuisine: [seafood], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised, why: "Tasting menus in a stone cellar" }
  - { name: Sandholt, area: Miðborg, at: [64.1450, -21.9262], cuisine: [bakery], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:30-17:00", why: "Sourdough from a century-old bakery" }
  - { name: Brauð & Co, area: Miðborg, at: [64.1441, -21.9260], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-16:00", why: "Cinnamon buns still warm" }
  - { name: Mokka Kaffi, area: Miðborg, at: [64.1461, -21.9324], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-18:00", why: "Waffles in a room unchanged since 1958" }
  - { name: Kaffivagninn, area: Old Harbour, at: [64.1546, -21.9475], cuisine: [icelandic], price: 2, serves: [breakfast, lunch], hours: "09:00-17:00", why: "A dockers' café overlooking the boats" }
  - { name: Hamborgarabúllan, aka: [Tommi's Burger Joint], area: Old Harbour, at: [64.1511, -21.9453], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "11:30-21:00", kids: great, why: "Burgers in the old weigh house" }
  - { name: Austur-Indíafjelagið, area: Miðborg, at: [64.1458, -21.9252], cuisine: [indian], price: 3, serves: [dinner], diets: [vegetarian], hours: "18:00-22:00", book: advised, why: "Icelandic lamb from the tandoor" }
  - { name: Hornið, area: Miðborg, at: [64.1482, -21.9385], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", kids: great, why: "The city's first pizzeria, from 1979" }
  - { name: Jómfrúin, area: Miðborg, at: [64.1468, -21.9375], cuisine: [danish], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Open sandwiches and aquavit" }
  - { name: Íslenski Barinn, area: Miðborg, at: [64.1472, -21.9333], cuisine: [icelandic, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Local beer and a dare of shark" }
  - { name: Fjörukráin, aka: [Viking Village], area: Kópavogur, at: [64.0650, -21.9570], cuisine: [icelandic], price: 3, serves: [dinner], hours: "18:00-21:30", kids: great, why: "Lamb shank in a carved Viking hall" }
dayTrips:
  - { name: Golden Circle, at: [64.2800, -20.7300], by: car, minutes: 65, around: car, how: "Drive Route 36 to Þingvellir and on through Laugarvatn, or join a daily coach tour.", about: "A rift valley, a geyser and a waterfall on one paved loop.",
      sights: [
        { name: Þingvellir, aka: [Thingvellir National Park], is: nature, at: [64.2559, -21.1299], fame: 5, minutes: 90, tags: [nature, history], setting: outdoor, price: 1, hours: "24/7", why: "A parliament site in a rift valley", about: "A path runs down the Almannagjá fissure to where the Althing first met in 930." },
        { name: Gullfoss, is: nature, at: [64.3253, -20.1250], fame: 5, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "A glacial river drops into a slot", about: "The Hvítá falls 32 metres in two steps; the lower path closes when it ices over." },
        { name: Geysir, aka: [Strokkur], is: nature, at: [64.3104, -20.3024], fame: 4, minutes: 45, tags: [nature, science], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Strokkur blows every few minutes", about: "The spring that named all geysers sleeps beside a livelier neighbour." } ],
      eateries: [ { name: Friðheimar, at: [64.1775, -20.4449], cuisine: [icelandic], price: 2, serves: [lunch], diets: [vegetarian], hours: "11:30-16:00", book: required, why: "Tomato soup inside the greenhouse" } ] }
  - { name: South Coast, at: [63.5321, -19.5114], by: car, minutes: 125, around: car, how: "Follow Route 1 east through Selfoss; coach tours take about eleven hours.", about: "Waterfalls off old sea cliffs, a glacier snout and black sand.",
      sights: [
        { name: Seljalandsfoss, is: nature, at: [63.6156, -19.9925], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "24/7", kids: great, why: "A waterfall with a path behind it", about: "The wet loop round the back is open whenever it is free of ice." },
        { name: Skógafoss, is: nature, at: [63.5296, -19.5130], fame: 4, minutes: 50, tags: [nature, views], setting: outdoor, price: 1, hours: "24/7", why: "A sixty-metre curtain of water", about: "Flat gravel leads to its foot, and a long staircase to the lip." },
        { name: Reynisfjara, aka: [Black Sand Beach], is: nature, at: [63.4040, -19.0450], fame: 4, minutes: 40, tags: [nature, views], setting: outdoor, price: 1, hours: "24/7", why: "Black sand and sea stacks", about: "Atlantic surf breaks below basalt columns, on a shore that storms keep reshaping.", tip: "Sudden waves have killed people here. Obey the warning lights and stay far from the water." } ],
      eateries: [ { name: Suður-Vík, at: [63.4196, -19.0090], cuisine: [icelandic, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00", why: "Lamb and pizza in a tin house in Vík" } ] }
  - { name: Snæfellsnes, at: [64.8400, -23.3800], by: car, minutes: 140, around: car, how: "Take Route 1 to Borgarnes and then Route 54. It is a long day, best from April to October.", about: "A peninsula of fishing hamlets and lava under an ice-capped volcano.",
      sights: [
        { name: Kirkjufellsfoss, is: viewpoint, at: [64.9260, -23.3115], fame: 4, minutes: 40, tags: [views, nature], setting: outdoor, price: 1, hours: "24/7", daylight: true, why: "The classic view of Kirkjufell", about: "Small falls in front of a mountain shaped like a witch's hat." },
        { name: Arnarstapi cliffs, aka: [Arnarstapi], is: hike, at: [64.7668, -23.6275], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "Rock arches and nesting kittiwakes", about: "A level path follows the basalt shore from the little harbour." },
        { name: Búðakirkja, aka: [Búðir black church], is: landmark, at: [64.8217, -23.3840], fame: 3, minutes: 20, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "A black church alone in the lava", about: "The tarred timber chapel of a vanished trading post, seen from outside." } ] }
