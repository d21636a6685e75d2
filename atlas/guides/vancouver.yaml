name: Vancouver
depth: full
country: CA
region: north-america
timeZone: America/Vancouver
at: [49.2835, -123.1205]
categories: [city, adventure]
tagline: Rainforest and peaks at the bus stop
expect: >-
  Vancouver is a glassy downtown on a peninsula, with a path along all its shores and mountains close enough to reach by city bus.
  Its Chinese and Japanese food is among the best outside Asia. July to September is dry and bright; November to March is mild and very wet.
  Hotels are dear, and the drug crisis is plain to see on East Hastings Street, between Gastown and Chinatown.
highlights: [Cycling the Stanley Park seawall, Grazing on Granville Island, A suspension bridge in the rainforest, The Sea to Sky Highway]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [7, 8, 10, 13, 17, 20, 22, 22, 19, 14, 9, 6]
  lowC: [2, 2, 4, 6, 9, 12, 14, 14, 11, 7, 4, 1]
  rainDays: [17, 13, 15, 12, 9, 8, 4, 5, 7, 13, 18, 18]
closingDays: Dec 25 off
transport:
  mode: bus
  kmh: 19
  accessMinutes: 10
  advice: >-
    Tap a bank card on buses, the SkyTrain and the SeaBus to the North Shore. Tiny private ferries hop around False Creek.
    Cycle lanes are excellent, with hire shops on Denman Street, and Capilano runs a free shuttle from Canada Place.
  links: [[Lonsdale, Downtown, ferry, 30], [Lonsdale, Gastown and Chinatown, ferry, 32], [Lonsdale, West End, ferry, 45], [Lonsdale, Stanley Park, bus, 40], [Lonsdale, Yaletown, ferry, 38], [Lonsdale, Granville Island, ferry, 52], [Lonsdale, East Vancouver, ferry, 52], [Capilano, Downtown, bus, 42], [Capilano, Gastown and Chinatown, bus, 50], [Capilano, Stanley Park, bus, 38], [Lynn Valley, Downtown, bus, 55], [Lynn Valley, Gastown and Chinatown, bus, 50], [Lynn Valley, Capilano, bus, 50], [Deep Cove, Downtown, bus, 60], [Granville Island, Yaletown, ferry, 18], [Granville Island, West End, ferry, 25], [Granville Island, Downtown, bus, 22], [Kitsilano, West End, ferry, 28]]
areas:
  - { name: Downtown, at: [49.2845, -123.1190], stay: true, about: "Hotels and shops running down to the cruise terminal." }
  - { name: West End, at: [49.2870, -123.1370], stay: true, about: "Leafy blocks of flats between the beach and the park." }
  - { name: Stanley Park, at: [49.3020, -123.1400], about: "Four hundred hectares of forest, almost surrounded by sea." }
  - { name: Gastown and Chinatown, at: [49.2815, -123.1050], about: "The oldest streets, both fashionable and troubled." }
  - { name: Yaletown, aka: [False Creek], at: [49.2745, -123.1180], stay: true, about: "Converted warehouses and marinas." }
  - { name: Granville Island, at: [49.2712, -123.1340], about: "Tin sheds of food and crafts under a bridge." }
  - { name: Kitsilano, at: [49.2720, -123.1530], about: "Beaches, yoga and wooden houses." }
  - { name: Point Grey, aka: [UBC], at: [49.2650, -123.2500], about: "The university's wooded headland." }
  - { name: Cambie, at: [49.2440, -123.1190], about: "Garden suburbs on the city's highest ground." }
  - { name: East Vancouver, aka: [Mount Pleasant], at: [49.2660, -123.0860], about: "Breweries and cafés on Main Street and the Drive." }
  - { name: Capilano, at: [49.3570, -123.1080], about: "A river canyon climbing to Grouse Mountain." }
  - { name: Lonsdale, at: [49.3100, -123.0810], about: "North Vancouver's old shipyards, at the SeaBus dock." }
  - { name: Lynn Valley, at: [49.3435, -123.0195], about: "A suburb that ends in deep forest." }
  - { name: Deep Cove, at: [49.3270, -122.9500], about: "A village at the mouth of a fjord." }
hubs:
  - { name: Vancouver International Airport, is: airport, code: YVR, at: [49.1947, -123.1790], by: metro, minutes: 35, how: "The Canada Line runs to City Centre and Waterfront." }
  - { name: Pacific Central Station, is: station, at: [49.2737, -123.0979], by: metro, minutes: 15, how: "Trains and coaches arrive opposite Main Street SkyTrain station." }
  - { name: Canada Place cruise terminal, is: port, at: [49.2888, -123.1111], by: walk, minutes: 12, how: "Alaska ships berth at the foot of Howe Street." }
dishes:
  - { name: wild salmon, for: meal, about: "Sockeye or chinook, grilled in summer and candied all year." }
  - { name: aburi sushi, for: meal, about: "Pressed salmon and rice, seared with a blowtorch." }
  - { name: dim sum, for: meal, about: "Made to Hong Kong standards, in town and in suburban Richmond." }
  - { name: spot prawns, for: meal, about: "Sweet local prawns with a six-week season from May." }
  - { name: a Nanaimo bar, for: snack, about: "Unbaked layers of coconut crumb, custard icing and chocolate." }
sights:
  - { name: Stanley Park Seawall, is: park, area: Stanley Park, at: [49.2965, -123.1350], fame: 5, minutes: 140, tags: [views, nature, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Nine level kilometres beside the sea", about: "The path passes under Lions Gate Bridge and round Siwash Rock.", tip: "Bicycles must go anticlockwise." }
  - { name: Granville Island Public Market, is: market, area: Granville Island, at: [49.2726, -123.1352], fame: 5, minutes: 100, tags: [food, shopping, art], setting: mixed, price: 0, hours: "09:00-18:00", best: morning, kids: great,
      why: "Candied salmon, berries and buskers", about: "Broom makers and glassblowers work in the sheds around the food hall." }
  - { name: Capilano Suspension Bridge, is: nature, area: Capilano, at: [49.3429, -123.1149], fame: 5, minutes: 130, tags: [nature, adventure], setting: outdoor, price: 3, hours: "10:00-17:00; May-Aug 09:00-19:00", kids: great, book: advised, effort: moderate,
      why: "A swaying span 70 metres over a river", about: "The ticket includes walkways through the firs and along the cliff." }
  - { name: Grouse Mountain, is: ride, area: Capilano, at: [49.3720, -123.0995], fame: 4, minutes: 190, tags: [views, animals, adventure], setting: outdoor, price: 3, hours: "09:00-20:00", kids: great, everyDay: true, daylight: true,
      why: "Two grizzlies and the city far below", about: "A cable car rises to lumberjack shows in summer and snow in winter, when the bears sleep." }
  - { name: Museum of Anthropology, aka: [MOA], is: museum, area: Point Grey, at: [49.2695, -123.2595], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "House posts and Bill Reid's Raven", about: "Northwest Coast carving stands in Arthur Erickson's glass hall." }
  - { name: Gastown, aka: [Steam Clock], is: quarter, area: Gastown and Chinatown, at: [49.2844, -123.1089], fame: 4, minutes: 55, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Brick streets and a whistling clock", about: "Water Street has several good galleries of Indigenous art." }
  - { name: Vancouver Aquarium, is: aquarium, area: Stanley Park, at: [49.3007, -123.1310], fame: 4, minutes: 120, tags: [animals], setting: mixed, price: 3, hours: "10:00-17:00", kids: great, everyDay: true,
      why: "Rescued sea otters and a giant octopus", about: "The cold-water tanks show what lives just off the seawall." }
  - { name: Brockton Point totem poles, is: landmark, area: Stanley Park, at: [49.2992, -123.1208], fame: 4, minutes: 25, tags: [art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Nine poles from along the coast", about: "Carved gateways acknowledge the Salish peoples whose villages stood here." }
  - { name: English Bay Beach, is: beach, area: West End, at: [49.2863, -123.1435], fame: 4, minutes: 50, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset with your back against a log", about: "Freighters lie at anchor beyond a group of laughing bronze men." }
  - { name: Canada Place and Coal Harbour, is: quarter, area: Downtown, at: [49.2888, -123.1130], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7",
      why: "White sails and seaplanes taking off", about: "The promenade runs west past the Olympic cauldron." }
  - { name: Dr Sun Yat-Sen Classical Chinese Garden, is: garden, area: Gastown and Chinatown, at: [49.2796, -123.1039], fame: 3, minutes: 50, tags: [nature, architecture], setting: mixed, price: 2, hours: "We-Su 10:00-15:00",
      why: "A Ming garden built without nails", about: "Craftsmen from Suzhou made it in 1986, with covered walks that suit the rain." }
  - { name: Chinese Canadian Museum, is: museum, area: Gastown and Chinatown, at: [49.2807, -123.1030], fame: 2, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "We-Su 10:00-17:00",
      why: "Railways, head taxes and exclusion", about: "It occupies the oldest building in Chinatown, schoolroom included." }
  - { name: Vancouver Art Gallery, is: gallery, area: Downtown, at: [49.2829, -123.1205], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00",
      why: "Emily Carr's swirling forests", about: "A former courthouse shows a few of her works among changing exhibitions." }
  - { name: Lynn Canyon Park, is: hike, area: Lynn Valley, at: [49.3435, -123.0195], fame: 4, minutes: 110, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00", effort: moderate, kids: great, everyDay: true,
      why: "The free suspension bridge", about: "Boardwalks and stairs link Twin Falls with a clear green pool." }
  - { name: Science World, is: museum, area: Yaletown, at: [49.2734, -123.1038], fame: 3, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Puzzles and live shows in a silver ball", about: "The dome was built for Expo 86." }
  - { name: Queen Elizabeth Park, is: park, area: Cambie, at: [49.2418, -123.1126], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "Quarry gardens with a skyline view", about: "Towers and mountains line up from the top of the hill." }
  - { name: Bloedel Conservatory, is: garden, area: Cambie, at: [49.2421, -123.1138], fame: 2, minutes: 40, tags: [animals, nature], setting: indoor, price: 1, hours: "10:00-16:00", kids: great,
      why: "Parrots and finches under a warm dome", about: "More than a hundred birds fly loose among the palms." }
  - { name: VanDusen Botanical Garden, is: garden, area: Cambie, at: [49.2394, -123.1290], fame: 3, minutes: 100, tags: [nature], setting: outdoor, price: 1, hours: "10:00-14:00; Mar-Oct 10:00-17:00",
      why: "A hedge maze and a laburnum walk", about: "An old golf course has become 22 hectares of lakes and collections." }
  - { name: Kitsilano Beach, is: beach, area: Kitsilano, at: [49.2742, -123.1545], fame: 3, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Volleyball with mountains behind", about: "A 137-metre saltwater pool opens beside it in summer." }
  - { name: False Creek ferry ride, aka: [Aquabus], is: boat, area: Granville Island, at: [49.2728, -123.1340], fame: 3, minutes: 45, tags: [views], setting: mixed, price: 1, hours: "08:00-20:00", kids: great,
      why: "Bathtub boats up the inlet", about: "They leave every few minutes for Yaletown and the Olympic Village." }
  - { name: Salish Sea whale watching, is: boat, area: Granville Island, at: [49.2715, -123.1365], fame: 4, minutes: 270, tags: [animals, nature], setting: outdoor, price: 4, hours: "Apr-Oct 10:30-15:20", book: required,
      why: "Orcas and humpbacks among the islands", about: "Half-day trips cross the Strait of Georgia in covered or open boats." }
  - { name: Grouse Grind, is: hike, area: Capilano, at: [49.3712, -123.0985], fame: 3, minutes: 150, tags: [adventure, sport], setting: outdoor, price: 2, hours: "Jun-Sep 07:00-18:00", effort: hard, kids: no, best: morning,
      why: "2,830 steps, uphill only", about: "The trail gains over 800 metres, and you pay to ride down." }
  - { name: Quarry Rock, is: hike, area: Deep Cove, at: [49.3300, -122.9497], fame: 3, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-18:00", effort: moderate,
      why: "A forest walk to a bluff over the inlet", about: "Roots and wooden stairs lead out from the village and back." }
  - { name: Kayaking at Deep Cove, is: activity, area: Deep Cove, at: [49.3260, -122.9485], fame: 3, minutes: 135, tags: [adventure, nature], setting: outdoor, price: 3, hours: "Apr 15-Oct 10 09:00-18:00", book: advised, effort: moderate,
      why: "Paddle with seals in Indian Arm", about: "The sheltered water suits first-timers." }
  - { name: Bill Reid Gallery, is: gallery, area: Downtown, at: [49.2846, -123.1191], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "We-Sa 10:00-17:00; Jun-Sep 10:00-17:00",
      why: "A Haida master's gold and bronze", about: "His jewellery is shown with work by living coastal artists." }
  - { name: Vancouver Lookout, aka: [Harbour Centre], is: viewpoint, area: Downtown, at: [49.2847, -123.1121], fame: 3, minutes: 40, tags: [views], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Get your bearings from a 1977 saucer", about: "A glass lift climbs the outside of the tower, above the working port." }
  - { name: Flyover in Vancouver, aka: [FlyOver Canada], is: ride, area: Downtown, at: [49.2893, -123.1095], fame: 2, minutes: 40, tags: [views, adventure], setting: indoor, price: 2, hours: "10:00-20:00", kids: great,
      why: "Dangle your feet over the Rockies", about: "A short flight simulator for anyone over 102 cm." }
  - { name: Harbour seaplane flight, is: ride, area: Downtown, at: [49.2905, -123.1175], fame: 3, minutes: 65, tags: [views, adventure], setting: mixed, price: 4, hours: "10:00-16:00", book: required,
      why: "Take off from the water downtown", about: "Twenty-minute circuits pass Stanley Park and the North Shore peaks." }
  - { name: Lonsdale Quay and the Shipyards, is: market, area: Lonsdale, at: [49.3100, -123.0815], fame: 3, minutes: 65, tags: [food, views], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "The skyline for the price of a SeaBus", about: "A food hall adjoins old cranes, a long pier and a winter rink." }
  - { name: The Polygon Gallery, is: gallery, area: Lonsdale, at: [49.3095, -123.0803], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "We-Su 10:00-17:00", kids: dull,
      why: "Photography under a saw-tooth roof", about: "Entry is by donation, and the balcony faces the harbour." }
  - { name: Prospect Point, is: viewpoint, area: Stanley Park, at: [49.3133, -123.1422], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Ships passing under Lions Gate", about: "The park's highest cliff is reached by road or forest trail, not from the seawall." }
  - { name: Museum of Vancouver, is: museum, area: Kitsilano, at: [49.2763, -123.1445], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00",
      why: "Old neon and the birth of Greenpeace", about: "A steel crab guards a roof shaped like a woven hat." }
  - { name: Vancouver Maritime Museum, is: museum, area: Kitsilano, at: [49.2776, -123.1473], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Board the Mounties' Arctic schooner", about: "The St Roch sailed the Northwest Passage in both directions." }
  - { name: Nitobe Memorial Garden, is: garden, area: Point Grey, at: [49.2667, -123.2597], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 1, hours: "Apr-Oct We-Su 10:00-16:30",
      why: "Moss, maples and stone lanterns", about: "The path round the pond represents a human life." }
  - { name: Commercial Drive, is: quarter, area: East Vancouver, at: [49.2705, -123.0697], fame: 2, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Italian coffee bars and co-ops", about: "The old Little Italy has turned bohemian without losing its delis." }
  - { name: Mount Pleasant breweries, is: nightlife, area: East Vancouver, at: [49.2656, -123.1010], fame: 3, minutes: 95, tags: [nightlife, food], setting: indoor, price: 2, hours: "14:00-23:00", best: evening, kids: no,
      why: "Tasting flights a few blocks apart", about: "Brassneck, Main Street and 33 Acres make an easy round." }
  - { name: Yaletown terraces, is: quarter, area: Yaletown, at: [49.2755, -123.1210], fame: 2, minutes: 50, tags: [nightlife, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Heated patios on railway platforms", about: "Hamilton and Mainland Streets lead down to the lit marina." }
  - { name: Guilt & Co, is: nightlife, area: Gastown and Chinatown, at: [49.2836, -123.1040], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2, hours: "19:00-01:00", best: evening, kids: no,
      why: "Soul and jazz in a stone cellar", about: "Bands play every night, and you add what you like to the bill for them." }
eateries:
  - { name: Miku, area: Downtown, at: [49.2870, -123.1128], cuisine: [sushi], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "The flame-seared sushi others copy" }
  - { name: Japadog, area: Downtown, at: [49.2800, -123.1183], cuisine: [hot-dogs], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", kids: great, why: "Hot dogs with seaweed and teriyaki" }
  - { name: Joe Fortes, area: Downtown, at: [49.2850, -123.1245], cuisine: [seafood, steak], price: 4, serves: [lunch, dinner], hours: "11:30-22:30", book: advised, why: "Oyster towers and a roof garden" }
  - { name: Café Medina, area: Downtown, at: [49.2805, -123.1170], cuisine: [cafe, mediterranean], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-14:30", why: "Liège waffles and breakfast tagine" }
  - { name: Guu Original Thurlow, area: Downtown, at: [49.2841, -123.1254], cuisine: [japanese], price: 2, serves: [dinner], hours: "17:30-22:00", why: "The city's first shouting izakaya" }
  - { name: Stepho's, area: West End, at: [49.2806, -123.1320], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Heaped roast lamb on Davie Street" }
  - { name: The Teahouse, area: Stanley Park, at: [49.3010, -123.1565], cuisine: [canadian], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "A conservatory at Ferguson Point" }
  - { name: Phnom Penh, area: Gastown and Chinatown, at: [49.2784, -123.0982], cuisine: [cambodian, vietnamese], price: 2, serves: [lunch, dinner], hours: "We-Mo 11:00-20:30", why: "Butter beef and garlic wings" }
  - { name: New Town Bakery, area: Gastown and Chinatown, at: [49.2803, -123.1008], cuisine: [chinese, bakery], price: 1, serves: [breakfast, lunch, snack], hours: "08:00-18:00", why: "Steamed buns and apple tarts" }
  - { name: Nuba Gastown, area: Gastown and Chinatown, at: [49.2828, -123.1098], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-21:00", why: "Crisp cauliflower with lemon" }
  - { name: Water Street Café, area: Gastown and Chinatown, at: [49.2843, -123.1091], cuisine: [italian, seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:30", why: "Salmon opposite the steam clock" }
  - { name: Blue Water Cafe, area: Yaletown, at: [49.2762, -123.1211], cuisine: [seafood], price: 4, serves: [dinner], hours: "17:00-22:30", book: required, kids: dull, why: "Sablefish in a brick warehouse" }
  - { name: Go Fish, area: Granville Island, at: [49.2710, -123.1387], cuisine: [fish-and-chips], price: 1, serves: [lunch], hours: "Tu-Su 12:00-17:00; Jan off", why: "Halibut from a shack on the wharf" }
  - { name: Lee's Donuts, area: Granville Island, at: [49.2724, -123.1354], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "09:00-17:00", kids: great, why: "Warm honey dips since 1979" }
  - { name: The Sandbar, area: Granville Island, at: [49.2720, -123.1338], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", why: "Cedar-plank salmon under the bridge" }
  - { name: The Naam, area: Kitsilano, at: [49.2683, -123.1670], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00", why: "Miso gravy from the hippy days" }
  - { name: Salmon n' Bannock, area: Cambie, at: [49.2634, -123.1295], cuisine: [indigenous], price: 3, serves: [dinner], hours: "16:00-21:00", book: advised, why: "First Nations fish, game and bread" }
  - { name: Vij's, area: Cambie, at: [49.2572, -123.1150], cuisine: [indian], price: 3, serves: [dinner], diets: [vegetarian], hours: "17:30-21:30", why: "Lamb chops in fenugreek cream" }
  - { name: Sun Sui Wah, area: Cambie, at: [49.2505, -123.1008], cuisine: [dim-sum, cantonese], price: 3, serves: [lunch, dinner], hours: "10:30-14:30,17:00-21:30", why: "Dim sum, roast squab and king crab" }
  - { name: Tomahawk Restaurant, area: Lonsdale, at: [49.3230, -123.1118], cuisine: [diner], price: 2, serves: [breakfast, lunch], hours: "08:00-16:00", kids: great, why: "Yukon breakfasts since 1926" }
  - { name: Honey Doughnuts, area: Deep Cove, at: [49.3268, -122.9503], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], hours: "07:00-16:30", why: "The reward after Quarry Rock" }
dayTrips:
  - { name: Squamish, at: [49.6700, -123.1600], by: car, minutes: 60, around: car, how: "Drive the Sea to Sky Highway along Howe Sound, or book a shuttle.", about: "Granite walls at the head of a fjord.",
      sights: [
        { name: Sea to Sky Gondola, is: ride, at: [49.6755, -123.1580], fame: 4, minutes: 170, tags: [views, nature], setting: outdoor, price: 3, hours: "10:00-16:00; May 15-Sep 09:00-18:00; Nov 1-Nov 20 off", kids: great, why: "A summit bridge high above the sound", about: "Easy loops from the top lodge lead to platforms over the Stawamus Chief." },
        { name: Shannon Falls, is: nature, at: [49.6705, -123.1590], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "07:00-19:00", why: "335 metres of white water by the road", about: "The viewpoint is five minutes' walk through cedars." },
        { name: Britannia Mine Museum, is: museum, at: [49.6232, -123.2045], fame: 3, minutes: 110, tags: [history, science], setting: mixed, price: 3, hours: "09:30-16:30", kids: great, why: "A train into an old copper mine", about: "Guides fire up the drills before showing the twenty-storey mill." } ],
      eateries: [ { name: Howe Sound Brewing, at: [49.6965, -123.1570], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "12:00-21:00", why: "The climbers' brewpub" } ] }
  - { name: Whistler, at: [50.1150, -122.9550], by: bus, minutes: 130, how: "Coaches leave downtown several times each morning.", about: "North America's largest ski resort, busy with hikers and cyclists in summer.",
      sights: [
        { name: Peak 2 Peak Gondola, is: ride, at: [50.1130, -122.9540], fame: 4, minutes: 210, tags: [views, adventure], setting: outdoor, price: 4, hours: "Jun 20-Sep 5 10:00-17:00; Dec 10-Apr 10 10:00-15:00", kids: great, why: "Three kilometres between two pylons", about: "Ride up one mountain, cross 436 metres above the valley and come down the other." },
        { name: Whistler Village, is: quarter, at: [50.1150, -122.9555], fame: 3, minutes: 55, tags: [shopping], setting: outdoor, price: 0, hours: "24/7", why: "A car-free stroll to the Olympic rings", about: "Terraces at the foot of the slopes watch the riders come in." },
        { name: Audain Art Museum, is: gallery, at: [50.1182, -122.9530], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "Th-Su 11:00-18:00", why: "Old masks and a room of Emily Carr", about: "British Columbian art fills a black building raised among the trees." } ] }
  - { name: Victoria, at: [48.4220, -123.3680], by: ferry, minutes: 230, around: taxi, how: "The coach and ferry by Tsawwassen take nearly four hours each way; a seaplane takes 35 minutes.", about: "The provincial capital, on Vancouver Island.",
      sights: [
        { name: Butchart Gardens, is: garden, at: [48.5650, -123.4690], fame: 4, minutes: 130, tags: [nature], setting: outdoor, price: 3, hours: "09:00-15:30; Apr-Sep 09:00-17:00; Jan 7-Jan 31 off", why: "A limestone quarry filled with flowers", about: "Jennie Butchart began planting her husband's worked-out pit in 1909." },
        { name: Inner Harbour, is: quarter, at: [48.4215, -123.3690], fame: 4, minutes: 60, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", why: "Copper domes and the Empress Hotel", about: "The legislature overlooks a causeway of buskers and little ferries." } ],
      eateries: [ { name: Red Fish Blue Fish, at: [48.4243, -123.3707], cuisine: [fish-and-chips], price: 1, serves: [lunch], hours: "Mar 15-Oct 11:00-17:00", why: "Fish from a container on the pier" } ] }
