name: Las Vegas
aka: [Vegas]
depth: full
country: US
region: north-america
timeZone: America/Los_Angeles
at: [36.1147, -115.1728]
categories: [city]
tagline: Neon excess, with desert all round
expect: >-
  Las Vegas is a six-kilometre row of giant casino hotels that is free to gawp at and expensive in every other way, with red-rock country half an hour off.
  Next door can be a twenty-minute walk. Resort fees are added to room rates, and midweek is far cheaper than weekends.
  Summer passes 40°C. You must be 21 to drink or gamble, and children may only walk through the gaming floors.
highlights: [The Bellagio fountains at night, A Cirque du Soleil show, Old signs at the Neon Museum, Striped sandstone in the Valley of Fire]
bestMonths: [3, 4, 5, 10, 11]
nights: [3, 4]
climate:
  highC: [15, 17, 22, 26, 31, 38, 40, 39, 35, 27, 20, 14]
  lowC: [5, 7, 10, 14, 19, 25, 28, 27, 22, 15, 8, 4]
  rainDays: [2, 3, 2, 1, 1, 0, 2, 2, 1, 1, 1, 2]
transport:
  mode: taxi
  kmh: 26
  accessMinutes: 12
  advice: >-
    Ride apps collect from signed spots in each hotel, never from the kerb of the Strip. The slow Deuce bus runs to Downtown all night,
    a monorail serves the east side and free trams link some western hotels. Hire a car for the desert, where there is no signal to call a ride back.
  links: [[Red Rock, Centre Strip, car, 40], [Red Rock, South Strip, car, 40], [Red Rock, North Strip, car, 40], [Red Rock, Downtown, car, 40], [Red Rock, West of the Strip, car, 32], [Red Rock, Arts District, car, 38]]
areas:
  - { name: Centre Strip, at: [36.1160, -115.1730], stay: true, about: "The best-known resorts, within walking distance of each other." }
  - { name: South Strip, at: [36.0970, -115.1740], stay: true, about: "Themed hotels and arenas near the airport." }
  - { name: North Strip, at: [36.1340, -115.1630], about: "Newer towers with long gaps between them." }
  - { name: Downtown, at: [36.1705, -115.1430], stay: true, about: "The original gambling street, cheaper and rowdier." }
  - { name: Arts District, at: [36.1560, -115.1530], about: "Low blocks of breweries and vintage shops." }
  - { name: West of the Strip, aka: [Chinatown], at: [36.1420, -115.1960], about: "Warehouses and Asian shopping plazas across the motorway." }
  - { name: Red Rock, at: [36.1450, -115.4300], about: "Protected desert at the city's western edge." }
hubs:
  - { name: Harry Reid Airport, aka: [McCarran Airport], is: airport, code: LAS, at: [36.0840, -115.1510], by: taxi, minutes: 20, how: "Taxis charge fixed fares by zone to the Strip hotels." }
dishes:
  - { name: a casino buffet, for: meal, about: "Few survive, and those that do are lavish and far from cheap." }
  - { name: prime rib, for: meal, about: "A slab of roast beef with horseradish, the old gamblers' special." }
  - { name: shrimp cocktail, for: snack, about: "Served in a sundae glass on Fremont Street from 1959." }
  - { name: oxtail soup, for: meal, about: "A late-night favourite of Downtown's many Hawaiian visitors." }
  - { name: a frozen daiquiri, for: drink, about: "Sold by the yard, and legal to carry along the Strip in plastic." }
sights:
  - { name: Fountains of Bellagio, is: show, area: Centre Strip, at: [36.1127, -115.1738], fame: 5, minutes: 35, tags: [music, views], setting: outdoor, price: 0, hours: "15:00-24:00", best: evening, kids: great,
      why: "A thousand jets dancing to Sinatra", about: "They play every half hour, and every fifteen minutes after eight, unless it is windy." }
  - { name: Sphere, is: show, area: Centre Strip, at: [36.1207, -115.1645], fame: 5, minutes: 110, tags: [art, science], setting: indoor, price: 4, hours: "13:30-15:40,16:30-18:40", book: required, kids: great,
      why: "A screen that wraps over your head", about: "Films made for the giant globe run at set times on most days, between concert residencies.", tip: "The seating is very steep, and bags are restricted." }
  - { name: Fremont Street Experience, is: quarter, area: Downtown, at: [36.1707, -115.1440], fame: 5, minutes: 85, tags: [nightlife, music], setting: mixed, price: 0, hours: "18:00-02:00", best: evening, kids: no,
      why: "Old casinos under a video roof", about: "Zip-liners fly over free bands and barely dressed buskers." }
  - { name: The Venetian, aka: [Grand Canal Shoppes], is: landmark, area: Centre Strip, at: [36.1215, -115.1697], fame: 4, minutes: 60, tags: [architecture, shopping], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Gondolas on the second floor", about: "A painted sky keeps St Mark's Square at permanent dusk." }
  - { name: Bellagio Conservatory, is: garden, area: Centre Strip, at: [36.1121, -115.1768], fame: 4, minutes: 30, tags: [nature, art], setting: indoor, price: 0, hours: "24/7", daylight: false, kids: great,
      why: "Giant figures made of fresh flowers", about: "The display changes five times a year, beyond a lobby ceiling of Chihuly glass." }
  - { name: Welcome to Las Vegas sign, aka: [Welcome to Fabulous Las Vegas sign], is: landmark, area: South Strip, at: [36.0821, -115.1728], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "The 1959 photograph everyone takes", about: "Betty Willis's design stands on the central reservation, with a queue by mid-morning." }
  - { name: Red Rock Canyon, is: nature, area: Red Rock, at: [36.1355, -115.4275], fame: 4, minutes: 150, tags: [nature, views], setting: outdoor, price: 2, hours: "06:00-17:00; Apr-Sep 06:00-20:00", book: required, best: morning, kids: great,
      why: "A 21-kilometre loop of scarlet cliffs", about: "The one-way drive has many places to stop and scramble; timed entry applies from October to May." }
  - { name: Neon Museum, aka: [Neon Boneyard], is: museum, area: Downtown, at: [36.1770, -115.1353], fame: 4, minutes: 65, tags: [history, art], setting: outdoor, price: 3, hours: "16:00-22:00; Jun-Aug 20:00-23:00", best: evening, book: advised,
      why: "Where dead casinos' signs are relit", about: "The Stardust and the Moulin Rouge lie along a gravel path." }
  - { name: Mob Museum, is: museum, area: Downtown, at: [36.1728, -115.1412], fame: 4, minutes: 140, tags: [history], setting: indoor, price: 3, hours: "09:00-21:00", kids: dull,
      why: "Gangsters, in the court that heard them", about: "It has the St Valentine's Day Massacre wall and a speakeasy in the cellar." }
  - { name: O by Cirque du Soleil, is: show, area: Centre Strip, at: [36.1138, -115.1770], fame: 4, minutes: 105, tags: [art, music], setting: indoor, price: 4, hours: "We-Su 18:10-20:10,20:40-22:40", best: evening, book: required,
      why: "Acrobats on a stage that turns to water", about: "There are two performances a night at the Bellagio, for ages five and up." }
  - { name: High Roller, is: ride, area: Centre Strip, at: [36.1176, -115.1681], fame: 4, minutes: 55, tags: [views], setting: indoor, price: 3, hours: "14:00-24:00", best: sunset, kids: great,
      why: "The Strip from a 168-metre wheel", about: "One turn takes half an hour, at the end of the Linq's pedestrian street." }
  - { name: Caesars Palace and Forum Shops, is: shop, area: Centre Strip, at: [36.1180, -115.1748], fame: 4, minutes: 60, tags: [shopping, architecture], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "Ancient Rome with spiral escalators", about: "The resort that started the fashion for themes opened in 1966." }
  - { name: Eiffel Tower Viewing Deck, is: viewpoint, area: Centre Strip, at: [36.1125, -115.1722], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 2, hours: "16:00-23:00", best: sunset,
      why: "The fountains seen from above", about: "A glass lift climbs the half-scale copy at Paris Las Vegas." }
  - { name: Omega Mart at Area15, aka: [Meow Wolf], is: gallery, area: West of the Strip, at: [36.1318, -115.1815], fame: 4, minutes: 135, tags: [art], setting: indoor, price: 3, hours: "12:00-21:00", kids: great, book: advised,
      why: "A supermarket with portals in the fridges", about: "Meow Wolf's artists have hidden a whole warped world behind the shelves." }
  - { name: The Strat Tower, aka: [Stratosphere Tower], is: viewpoint, area: North Strip, at: [36.1475, -115.1556], fame: 3, minutes: 65, tags: [views, adventure], setting: mixed, price: 2, hours: "10:00-24:00",
      why: "Fairground rides 270 metres up", about: "The country's tallest observation tower looks straight down the Strip." }
  - { name: New York-New York coaster, aka: [Big Apple Coaster], is: ride, area: South Strip, at: [36.1022, -115.1745], fame: 3, minutes: 45, tags: [adventure], setting: mixed, price: 2, hours: "11:00-23:00",
      why: "Loop round a fake Manhattan", about: "The yellow-cab trains are rough, and riders must be 137 cm tall." }
  - { name: Shark Reef Aquarium, is: aquarium, area: South Strip, at: [36.0885, -115.1775], fame: 3, minutes: 65, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Sawfish circling a sunken temple", about: "It lies at the very far end of Mandalay Bay." }
  - { name: Luxor pyramid, is: landmark, area: South Strip, at: [36.0955, -115.1758], fame: 3, minutes: 30, tags: [architecture], setting: mixed, price: 0, hours: "24/7",
      why: "A hollow black pyramid and its sphinx", about: "Thirty floors of bedrooms overhang the atrium." }
  - { name: Titanic Artifact Exhibition, is: museum, area: South Strip, at: [36.0957, -115.1762], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 3, hours: "11:00-18:00",
      why: "Fifteen tons of the actual hull", about: "Luggage and crockery from the wreck lead to a rebuilt grand staircase." }
  - { name: Wynn atrium, is: landmark, area: North Strip, at: [36.1265, -115.1657], fame: 3, minutes: 35, tags: [architecture, shopping], setting: indoor, price: 0, hours: "24/7",
      why: "Flower baubles in an indoor grove", about: "The plushest public rooms on the Strip face a private waterfall." }
  - { name: Absinthe, is: show, area: Centre Strip, at: [36.1155, -115.1738], fame: 3, minutes: 95, tags: [nightlife], setting: indoor, price: 4, hours: "19:40-21:30,21:40-23:30", best: evening, book: required, kids: no,
      why: "Filthy jokes and acrobats within reach", about: "An adults-only circus plays on a tiny stage in a tent outside Caesars." }
  - { name: Mystère, is: show, area: Centre Strip, at: [36.1247, -115.1720], fame: 3, minutes: 100, tags: [art, music], setting: indoor, price: 4, hours: "Fr-Tu 18:10-20:05,20:40-22:35", best: evening, book: required, kids: great,
      why: "The Cirque show best for children", about: "Drummers, trapezes and a giant baby have filled Treasure Island's theatre since 1993." }
  - { name: Pinball Hall of Fame, is: museum, area: South Strip, at: [36.0870, -115.1720], fame: 3, minutes: 65, tags: [history], setting: indoor, price: 0, hours: "10:00-21:00", kids: great,
      why: "The best use of a quarter in town", about: "Hundreds of playable tables date back to the 1950s." }
  - { name: Atomic Museum, aka: [National Atomic Testing Museum], is: museum, area: Centre Strip, at: [36.1141, -115.1486], fame: 3, minutes: 95, tags: [science, history], setting: indoor, price: 3, hours: "09:00-17:00",
      why: "When mushroom clouds drew tourists", about: "More than 900 bombs were tested an hour or so up the road." }
  - { name: Main Street Arts District, aka: [18b], is: quarter, area: Arts District, at: [36.1555, -115.1537], fame: 3, minutes: 75, tags: [shopping, art, local-life], setting: outdoor, price: 0, hours: "11:00-22:00",
      why: "Antique malls, and no slot machines", about: "Old casino ashtrays and showgirl costumes turn up between the taprooms." }
  - { name: Springs Preserve, is: garden, area: West of the Strip, at: [36.1680, -115.1910], fame: 3, minutes: 140, tags: [nature, history, science], setting: mixed, price: 2, hours: "Th-Mo 09:00-16:00; Jun-Aug Th-Mo 09:00-14:00; Dec 25 off", kids: great, best: morning,
      why: "The waterhole that started the city", about: "Cactus gardens surround a flash-flood simulator and the state museum." }
  - { name: Calico Tanks Trail, is: hike, area: Red Rock, at: [36.1625, -115.4503], fame: 3, minutes: 130, tags: [adventure, views], setting: outdoor, price: 2, hours: "Oct-Apr 07:00-17:00", effort: hard, book: required,
      why: "Scramble to a far view of the Strip", about: "The route climbs a sandstone gully from the old quarry on the scenic drive." }
  - { name: Flamingo Wildlife Habitat, is: garden, area: Centre Strip, at: [36.1163, -115.1705], fame: 2, minutes: 25, tags: [animals], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Real flamingos behind the casino", about: "A plaque among the ponds remembers Bugsy Siegel." }
  - { name: Bellagio Gallery of Fine Art, is: gallery, area: Centre Strip, at: [36.1118, -115.1778], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "Two hushed rooms of borrowed art", about: "Exhibitions change a couple of times a year, with gaps between." }
  - { name: Crystals and Aria art collection, is: gallery, area: Centre Strip, at: [36.1080, -115.1745], fame: 2, minutes: 45, tags: [art, architecture], setting: indoor, price: 0, hours: "11:00-19:00",
      why: "Turrell and Henry Moore, for free", about: "Serious works are scattered through a jagged mall by Daniel Libeskind and the hotel behind." }
  - { name: The Chandelier, is: nightlife, area: Centre Strip, at: [36.1098, -115.1742], fame: 3, minutes: 60, tags: [nightlife], setting: indoor, price: 2, hours: "12:00-02:00", best: evening, kids: no,
      why: "Drink inside two million crystals", about: "The Cosmopolitan's bar rises through three storeys of beads." }
  - { name: Downtown Container Park, is: shop, area: Downtown, at: [36.1678, -115.1383], fame: 2, minutes: 45, tags: [shopping], setting: outdoor, price: 0, hours: "12:00-20:00", kids: great,
      why: "A treehouse and a fire-breathing mantis", about: "Small shops in shipping containers surround a playground." }
  - { name: Discovery Children's Museum, is: museum, area: Downtown, at: [36.1680, -115.1525], fame: 2, minutes: 130, tags: [science], setting: indoor, price: 2, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00; Dec 25,Jan 1 off", kids: great,
      why: "A twelve-level climbing tower", about: "Three cool floors of water play and invention suit the under-twelves." }
  - { name: Old Las Vegas Mormon Fort, is: museum, area: Downtown, at: [36.1807, -115.1335], fame: 1, minutes: 40, tags: [history], setting: mixed, price: 1, hours: "Tu-Sa 08:00-16:30; Dec 25 off",
      why: "The missionaries' adobe of 1855", about: "They gave up after two years, leaving one wall that still stands." }
  - { name: Gold and Silver Pawn Shop, is: shop, area: Downtown, at: [36.1618, -115.1452], fame: 2, minutes: 25, tags: [shopping], setting: indoor, price: 0, hours: "10:00-17:00; Dec 25 off",
      why: "The counter from Pawn Stars", about: "It is smaller than on television, and the cast are seldom in." }
  - { name: Allegiant Stadium tour, is: stadium, area: South Strip, at: [36.0909, -115.1833], fame: 2, minutes: 90, tags: [sport], setting: indoor, price: 4, hours: "10:00-16:00; Dec 25 off", book: required,
      why: "The Raiders' black glass arena", about: "Tours visit the locker room on days without an event." }
  - { name: Chinatown Plaza, is: quarter, area: West of the Strip, at: [36.1258, -115.1965], fame: 2, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "10:00-22:00",
      why: "Where casino cooks eat after work", about: "The tiled gate begins several kilometres of Asian malls on Spring Mountain Road." }
eateries:
  - { name: Bacchanal Buffet, area: Centre Strip, at: [36.1160, -115.1765], cuisine: [buffet], price: 4, serves: [dinner], diets: [vegetarian], hours: "15:30-22:00", book: advised, kids: great, why: "Crab legs without limit at Caesars" }
  - { name: Mon Ami Gabi, area: Centre Strip, at: [36.1129, -115.1725], cuisine: [french], price: 3, serves: [breakfast, lunch, dinner], diets: [gluten-free], hours: "07:00-22:00", why: "Steak frites facing the fountains" }
  - { name: Bouchon, area: Centre Strip, at: [36.1210, -115.1680], cuisine: [french], price: 4, serves: [dinner], hours: "17:00-22:00", book: advised, why: "Thomas Keller's bistro at the Venetian" }
  - { name: Secret Pizza, area: Centre Strip, at: [36.1099, -115.1747], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-03:00", why: "Slices down an unmarked corridor" }
  - { name: In-N-Out at the Linq, area: Centre Strip, at: [36.1176, -115.1708], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "10:30-01:00", kids: great, why: "A rare cheap meal in mid-Strip" }
  - { name: Din Tai Fung at Aria, area: Centre Strip, at: [36.1073, -115.1765], cuisine: [taiwanese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", book: advised, why: "Soup dumplings with eighteen folds" }
  - { name: Ellis Island Village Pub, area: Centre Strip, at: [36.1130, -115.1635], cuisine: [american], price: 1, serves: [breakfast, lunch, dinner], hours: "24/7", why: "The old bargain steak dinner lives on" }
  - { name: Eataly, area: South Strip, at: [36.1045, -115.1737], cuisine: [italian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Pasta counters at Park MGM's door" }
  - { name: Joël Robuchon, area: South Strip, at: [36.1027, -115.1695], cuisine: [french, fine-dining], price: 4, serves: [dinner], hours: "Th-Mo 17:00-21:30", book: required, kids: no, why: "Purple velvet and a bread trolley" }
  - { name: Shake Shack, area: South Strip, at: [36.1030, -115.1735], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "11:00-24:00", kids: great, why: "Burgers by the mock Brooklyn Bridge" }
  - { name: Peppermill, area: North Strip, at: [36.1337, -115.1635], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "07:00-23:00", why: "Huge omelettes in pink neon booths" }
  - { name: Tacos El Gordo, area: North Strip, at: [36.1318, -115.1648], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "10:00-02:00", why: "Tijuana adobada, one queue per meat" }
  - { name: Golden Steer, area: North Strip, at: [36.1440, -115.1613], cuisine: [steak], price: 4, serves: [dinner], hours: "16:30-21:45", book: required, why: "The Rat Pack's own booths" }
  - { name: Esther's Kitchen, area: Arts District, at: [36.1573, -115.1535], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-15:00,17:00-22:00", book: advised, why: "Sourdough and pasta for locals" }
  - { name: Tacotarian, area: Arts District, at: [36.1570, -115.1522], cuisine: [mexican, vegan], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-20:00", why: "Jackfruit birria and margaritas" }
  - { name: Carson Kitchen, area: Downtown, at: [36.1678, -115.1405], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "11:30-21:30", why: "Crisp chicken skins in an old motel" }
  - { name: Pizza Rock, area: Downtown, at: [36.1717, -115.1422], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", why: "Several ovens, a block off Fremont" }
  - { name: Hugo's Cellar, area: Downtown, at: [36.1698, -115.1437], cuisine: [steak], price: 4, serves: [dinner], hours: "17:00-22:00", book: advised, kids: dull, why: "Salad carts and roses, as in 1976" }
  - { name: Raku, area: West of the Strip, at: [36.1270, -115.2098], cuisine: [japanese], price: 3, serves: [dinner], hours: "Mo-Sa 18:00-01:00", book: advised, why: "Charcoal skewers and fresh tofu" }
dayTrips:
  - { name: Hoover Dam and Boulder City, at: [36.0000, -114.7900], by: car, minutes: 45, around: car, how: "Take I-11 south-east, or a half-day coach tour.", about: "The Depression's great dam and the town built for its workers.",
      sights: [
        { name: Hoover Dam, is: landmark, at: [36.0160, -114.7390], fame: 5, minutes: 130, tags: [history, science, architecture], setting: mixed, price: 2, hours: "09:00-17:00; Dec 25 off", why: "An art deco wall 221 metres high", about: "Tours descend to the turbines, and walking across the top is free." },
        { name: Memorial Bridge walkway, is: viewpoint, at: [36.0125, -114.7450], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "07:00-17:00", why: "The whole dam, face on", about: "A footway runs along the bypass high over Black Canyon." } ],
      eateries: [ { name: The Coffee Cup, at: [35.9778, -114.8375], cuisine: [diner], price: 1, serves: [breakfast, lunch], hours: "06:00-14:00", why: "Pork chile verde omelettes" } ] }
  - { name: Valley of Fire, at: [36.4400, -114.5200], by: car, minutes: 65, around: car, how: "Drive north on I-15 with food and plenty of water.", about: "Nevada's oldest state park, made of petrified red dunes.",
      sights: [
        { name: Fire Wave, is: hike, at: [36.4880, -114.5290], fame: 4, minutes: 75, tags: [nature, views], setting: outdoor, price: 2, hours: "Oct-May 14 07:00-16:30; Dec 1-Dec 14 off", effort: moderate, why: "Rock striped like bacon", about: "The short sandy trail is closed in summer because of the heat." },
        { name: Rainbow Vista, is: viewpoint, at: [36.4510, -114.5155], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "07:00-16:30; Dec 1-Dec 14 off", why: "Where the red turns pink and yellow", about: "The road up through the canyon is half the pleasure." },
        { name: Atlatl Rock, is: ruins, at: [36.4230, -114.5505], fame: 3, minutes: 30, tags: [history, art], setting: outdoor, price: 0, hours: "07:00-16:30; Dec 1-Dec 14 off", kids: great, why: "Ancient carvings up a steel stair", about: "Bighorn sheep appear both on the rock and around it." } ] }
  - { name: Grand Canyon West, at: [35.9950, -113.8150], by: car, minutes: 140, how: "Drive by Dolan Springs or take a coach. Arizona is an hour ahead in winter.", about: "The nearest part of the canyon, on Hualapai land outside the national park.",
      sights: [
        { name: Grand Canyon Skywalk, aka: [Eagle Point], is: viewpoint, at: [36.0120, -113.8110], fame: 4, minutes: 90, tags: [views, adventure], setting: outdoor, price: 4, hours: "09:00-16:00", book: advised, why: "A glass horseshoe beyond the rim", about: "Shuttles from the terminal stop here first, and the cliff edge nearby is unfenced." },
        { name: Guano Point, is: viewpoint, at: [36.0325, -113.8245], fame: 4, minutes: 65, tags: [views, history], setting: outdoor, price: 0, hours: "09:00-16:00", effort: moderate, why: "The Colorado on both sides of you", about: "A rough path leads to the rusting head of a mine cableway." } ] }
