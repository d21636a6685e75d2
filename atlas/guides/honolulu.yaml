name: Honolulu
aka: [Oahu, Oʻahu, Waikiki, Waikīkī]
depth: full
country: US
region: north-america
timeZone: Pacific/Honolulu
at: [21.2785, -157.8275]
categories: [city, beach]
tagline: A Pacific capital with its own surf
expect: >-
  Honolulu is a high-rise city between a reef and rainforest ridges, once the capital of an independent kingdom.
  Most visitors sleep in Waikiki and eat best outside it, on Hawaiian, Japanese and Chinese home cooking.
  Hotels add resort and parking fees, traffic is slow, and Diamond Head, Hanauma Bay and the Arizona Memorial all need reservations.
  Swim at lifeguarded beaches and leave nothing in a parked car.
highlights:
  - A first surf lesson at Waikiki
  - Early morning on the rim of Diamond Head
  - The memorial over the USS Arizona
  - Reef fish in Hanauma Bay
  - Poke by the pound and hot malasadas
bestMonths: [4, 5, 6, 9, 10]
nights: [5, 7]
climate:
  highC: [27, 27, 27, 28, 29, 31, 31, 32, 31, 31, 29, 28]
  lowC: [19, 19, 20, 21, 22, 23, 24, 24, 24, 23, 22, 21]
  rainDays: [5, 5, 5, 4, 3, 2, 3, 3, 4, 4, 5, 6]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 27
  accessMinutes: 10
  advice: >-
    Waikiki is walkable, and TheBus reaches most of the island slowly on a HOLO card.
    App taxis suit trips in town; hire a car only for the days on which you leave it, as hotel parking is costly.
    Avoid the H-1 freeway westbound in the late afternoon.
  links:
    - [Mānoa, Tantalus, car, 30]
    - [Mānoa, Nuuanu, car, 35]
    - [Tantalus, Nuuanu, car, 25]
    - [Tantalus, Waikiki, car, 28]
    - [Tantalus, Downtown, car, 20]
    - [Pearl Harbor, Waikiki, car, 40]
areas:
  - { name: Waikiki, at: [21.2785, -157.8275], stay: true,
      about: "Former royal fishponds and taro fields, now two miles of hotels." }
  - { name: Diamond Head, aka: [Kapahulu, Kaimukī], at: [21.2700, -157.8060],
      about: "Low-rise streets of small restaurants round the crater." }
  - { name: Ala Moana, aka: [Kakaako], at: [21.2940, -157.8490], stay: true,
      about: "New towers, warehouses and the residents' own beach park." }
  - { name: Downtown, aka: [Chinatown], at: [21.3085, -157.8605],
      about: "Royal and missionary buildings beside the harbour, deserted after office hours." }
  - { name: Kalihi, at: [21.3290, -157.8700],
      about: "A working district of old lunch counters." }
  - { name: Pearl Harbor, at: [21.3650, -157.9450],
      about: "An active naval base with four historic sites." }
  - { name: Mānoa, at: [21.3280, -157.8020],
      about: "A showery valley behind the university." }
  - { name: Tantalus, aka: [Punchbowl], at: [21.3130, -157.8320],
      about: "Old volcanic cones reached by hairpin roads." }
  - { name: Nuuanu, at: [21.3470, -157.8180],
      about: "The valley that carries the Pali Highway over the mountains." }
  - { name: Southeast coast, aka: [Hawaii Kai], at: [21.2870, -157.6770],
      about: "Dry craters and sea cliffs at the island's eastern tip." }
hubs:
  - { name: Daniel K. Inouye International Airport, aka: [Honolulu Airport], is: airport, code: HNL, at: [21.3320, -157.9205], by: taxi, minutes: 35,
      how: "Taxis and app cars take half an hour to Waikiki outside the rush, and the bus about an hour." }
dishes:
  - { name: poke, for: meal, about: "Cubes of raw tuna with soy or seaweed, sold by weight or over rice." }
  - { name: kālua pig and poi, for: meal, diets: [gluten-free], about: "Smoky shredded pork with a sour paste of pounded taro." }
  - { name: loco moco, for: meal, about: "Rice under a burger patty, a fried egg and gravy." }
  - { name: Spam musubi, for: snack, about: "A glazed slice tied to a block of rice with seaweed." }
  - { name: malasadas, for: snack, diets: [vegetarian], about: "Sugared doughnuts brought by Portuguese plantation workers." }
  - { name: shave ice, for: snack, diets: [vegetarian], about: "Snow-fine ice striped with syrups, sometimes over sweet beans." }
sights:
  - { name: Waikiki Beach, aka: [Kūhiō Beach], is: beach, area: Waikiki, at: [21.2760, -157.8265], fame: 5, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Warm, slow waves below Diamond Head", about: "A busy string of beaches with walled swimming areas near the statue of Duke Kahanamoku." }
  - { name: USS Arizona Memorial, aka: [Pearl Harbor National Memorial, Pearl Harbor], is: museum, area: Pearl Harbor, at: [21.3675, -157.9388], fame: 5, minutes: 150, tags: [history], setting: mixed, price: 0, hours: "07:00-16:00; Jan 1 off", best: morning, book: required,
      why: "Above the battleship sunk in 1941", about: "Galleries on shore explain the attack, and Navy launches cross to the wreck on which 1,177 men died.", tip: "Bags are not allowed. Preservation work or wind can suspend the boats, so check first." }
  - { name: Diamond Head trail, aka: [Diamond Head, Lēʻahi], is: hike, area: Diamond Head, at: [21.2636, -157.8057], fame: 5, minutes: 110, tags: [views, nature], setting: outdoor, price: 1, hours: "06:00-17:30; Jan 1 off", best: morning, effort: hard, book: required,
      why: "Up the inside of a crater", about: "Switchbacks, a tunnel and steep stairs climb 170 metres to an artillery lookout, all without shade." }
  - { name: Hanauma Bay, aka: [Hanauma Bay Nature Preserve], is: beach, area: Southeast coast, at: [21.2725, -157.6950], fame: 4, minutes: 200, tags: [animals, beach, nature], setting: outdoor, price: 2, hours: "We-Su 06:45-15:30; Jan 1 off", best: morning, kids: great, book: required,
      why: "Snorkel in a flooded volcano", about: "Parrotfish graze a shallow, protected reef a few strokes from the sand.", tip: "Places are released two days ahead at 07:00 and go in minutes. Last entry is 13:30." }
  - { name: Iolani Palace, aka: [ʻIolani Palace], is: palace, area: Downtown, at: [21.3067, -157.8588], fame: 4, minutes: 85, tags: [history, architecture], setting: indoor, price: 3, hours: "Tu-Sa 09:00-16:00", book: advised,
      why: "Home and prison of the last queen", about: "King Kalākaua's palace of 1882 had electric light before the White House, and saw the monarchy overthrown in 1893." }
  - { name: Bishop Museum, is: museum, area: Kalihi, at: [21.3330, -157.8707], fame: 4, minutes: 150, tags: [history, science], setting: indoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Feather cloaks and Pacific voyaging", about: "A three-tier hall of koa wood holds the chief collection of Hawaiian things, next to a science centre with a model volcano." }
  - { name: Battleship Missouri, aka: [USS Missouri], is: museum, area: Pearl Harbor, at: [21.3621, -157.9534], fame: 4, minutes: 130, tags: [history], setting: mixed, price: 3, hours: "08:00-16:00; Jan 1 off", kids: great, effort: moderate,
      why: "The deck on which the war ended", about: "Japan signed its surrender aboard this ship, which is open from the bridge down to the bunks.", tip: "It is inside the base, so take the shuttle from the visitor centre and carry ID." }
  - { name: Mānoa Falls, is: hike, area: Mānoa, at: [21.3325, -157.8005], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:30", effort: moderate, kids: great,
      why: "A muddy walk to a tall, thin fall", about: "The trail runs through bamboo and wild ginger to a 45-metre cascade where swimming is forbidden." }
  - { name: Nuuanu Pali Lookout, aka: [Nuʻuanu Pali], is: viewpoint, area: Nuuanu, at: [21.3668, -157.7932], fame: 4, minutes: 25, tags: [views, history], setting: outdoor, price: 1, hours: "06:00-18:00", daylight: true, everyDay: true,
      why: "A gale and the whole windward coast", about: "Kamehameha won Oahu in 1795 by driving its defenders over this cliff." }
  - { name: Waikiki surf lesson, is: activity, area: Waikiki, at: [21.2755, -157.8255], fame: 3, minutes: 90, tags: [sport, beach, adventure], setting: outdoor, price: 4, hours: "08:00-16:00", best: morning, kids: great, effort: moderate, daylight: true,
      why: "Stand up where Hawaiian chiefs surfed", about: "Instructors at the beach stands push beginners into the waves, or steer them in on an outrigger canoe." }
  - { name: Honolulu Museum of Art, aka: [HoMA], is: gallery, area: Downtown, at: [21.3040, -157.8486], fame: 3, minutes: 105, tags: [art], setting: indoor, price: 2, hours: "We-Su 10:00-18:00",
      why: "Japanese prints round quiet courts", about: "Asian, Hawaiian and European galleries open on to lily ponds in a tiled building of 1927." }
  - { name: Makapuu Lighthouse Trail, aka: [Makapuʻu Point], is: hike, area: Southeast coast, at: [21.3050, -157.6560], fame: 3, minutes: 90, tags: [views, nature, animals], setting: outdoor, price: 0, hours: "07:00-18:45", effort: moderate, everyDay: true,
      why: "A paved climb with whales in winter", about: "An old service road reaches the eastern cliffs, off which humpbacks pass from December to April." }
  - { name: Hālona Blowhole, is: viewpoint, area: Southeast coast, at: [21.2822, -157.6770], fame: 3, minutes: 20, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Surf fired through a lava tube", about: "Watch from the roadside wall, as the ledges below are dangerous." }
  - { name: Koko Crater Botanical Garden, is: garden, area: Southeast coast, at: [21.2925, -157.6775], fame: 1, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:30; Jan 1 off", effort: moderate,
      why: "Frangipani and cacti on a crater floor", about: "A rough two-mile loop passes dryland plants, with the blossom best in late spring." }
  - { name: Chinatown markets, aka: [Chinatown, Maunakea Marketplace], is: market, area: Downtown, at: [21.3130, -157.8635], fame: 3, minutes: 60, tags: [food, local-life, history], setting: mixed, price: 0, hours: "08:00-14:30", best: morning,
      why: "Lei stringers and roast duck", about: "Fruit stalls and flower shops fill a few brick blocks that are run down in places." }
  - { name: Punchbowl Cemetery, aka: [National Memorial Cemetery of the Pacific], is: landmark, area: Tantalus, at: [21.3125, -157.8440], fame: 3, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-18:00", daylight: true, everyDay: true, kids: dull,
      why: "War graves in a green crater", about: "Mosaic maps trace the Pacific campaigns, and a path on the rim overlooks the city." }
  - { name: Tantalus Lookout, aka: [Puʻu ʻUalakaʻa State Wayside], is: viewpoint, area: Tantalus, at: [21.3135, -157.8228], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "07:00-18:45; Apr-Aug 07:00-19:45", best: sunset, everyDay: true,
      why: "Diamond Head to Pearl Harbor at once", about: "A lawn and platform sit 320 metres up Round Top Drive." }
  - { name: Ala Moana Beach Park, aka: [Magic Island], is: beach, area: Ala Moana, at: [21.2885, -157.8480], fame: 3, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0, hours: "05:00-22:00", best: sunset, kids: great, everyDay: true,
      why: "Flat water and family barbecues", about: "A reef shelters a long swimming channel, with a lagoon at the tip of the peninsula." }
  - { name: Kūhiō Beach hula show, is: show, area: Waikiki, at: [21.2750, -157.8248], fame: 3, minutes: 60, tags: [music, local-life], setting: outdoor, price: 0, hours: "Sa 18:30-19:30", kids: great,
      why: "Hula schools dancing at dusk", about: "Local troupes perform on a grass mound beside a banyan, weather permitting." }
  - { name: House Without a Key, is: nightlife, area: Waikiki, at: [21.2777, -157.8322], fame: 3, minutes: 75, tags: [music, views, nightlife], setting: outdoor, price: 2, hours: "17:00-21:00", best: sunset,
      why: "Steel guitar and a mai tai", about: "A trio and a solo dancer play by the sea on the Halekulani hotel's terrace." }
  - { name: Kalākaua Avenue, is: quarter, area: Waikiki, at: [21.2780, -157.8280], fame: 3, minutes: 55, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Torches, buskers and two grand hotels", about: "The main strip passes the veranda of the 1901 Moana and the pink Royal Hawaiian." }
  - { name: Blue Note Hawaii, is: show, area: Waikiki, at: [21.2772, -157.8275], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 3, hours: "We-Su 18:30-20:00,21:00-22:30", best: evening, book: advised, kids: dull,
      why: "Island musicians at close range", about: "A supper club in the Outrigger hotel books slack-key guitar and reggae as often as jazz." }
  - { name: USS Bowfin, aka: [Pacific Fleet Submarine Museum], is: museum, area: Pearl Harbor, at: [21.3688, -157.9393], fame: 3, minutes: 70, tags: [history, science], setting: mixed, price: 2, hours: "07:00-16:30; Jan 1 off", effort: moderate,
      why: "Squeeze through a wartime submarine", about: "Eighty men lived between these brass torpedo tubes; under-fours may not board." }
  - { name: Pearl Harbor Aviation Museum, is: museum, area: Pearl Harbor, at: [21.3598, -157.9617], fame: 2, minutes: 95, tags: [history, science], setting: indoor, price: 3, hours: "09:00-17:00; Jan 1 off", kids: great,
      why: "Hangars with bullet holes in the glass", about: "A Zero and dozens of later aircraft stand on Ford Island, one shuttle stop beyond the Missouri." }
  - { name: King Kamehameha statue, aka: [Aliʻiōlani Hale], is: landmark, area: Downtown, at: [21.3056, -157.8597], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The chief who united the islands", about: "His gilded cloak is draped in yards of lei every June." }
  - { name: Hawaiian Mission Houses, is: museum, area: Downtown, at: [21.3038, -157.8572], fame: 2, minutes: 65, tags: [history, religion], setting: mixed, price: 2, hours: "Tu-Sa 10:00-16:00", kids: dull,
      why: "A Boston house shipped round the Horn", about: "Tours cover the 1821 dwelling and the first printing in Hawaiian, beside a church of coral blocks." }
  - { name: Capitol Modern, aka: [Hawaii State Art Museum], is: gallery, area: Downtown, at: [21.3085, -157.8583], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 0, hours: "We-Sa 10:00-16:00",
      why: "Artists who live in the islands", about: "The state's collection takes up the upper floor of a Spanish-style former YMCA." }
  - { name: Foster Botanical Garden, is: garden, area: Downtown, at: [21.3165, -157.8590], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "09:00-16:00; Jan 1 off",
      why: "Giant trees planted in the 1850s", about: "Kapok, baobab and cannonball trees tower next to the freeway." }
  - { name: Lyon Arboretum, is: garden, area: Mānoa, at: [21.3335, -157.8025], fame: 2, minutes: 80, tags: [nature], setting: outdoor, price: 1, hours: "Mo-Fr 09:00-15:00", effort: moderate, book: advised,
      why: "Rainforest without the crowd", about: "The university grows palms, gingers and rare native plants at the head of the valley." }
  - { name: Queen Emma Summer Palace, aka: [Hānaiakamalama], is: museum, area: Nuuanu, at: [21.3360, -157.8392], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 2, hours: "We-Sa 10:00-15:30", kids: dull,
      why: "A royal cottage out of the heat", about: "A white frame house keeps the family's quilts, feather standards and a canoe-shaped cradle." }
  - { name: Waikiki Aquarium, is: aquarium, area: Waikiki, at: [21.2659, -157.8218], fame: 2, minutes: 55, tags: [animals], setting: indoor, price: 2, hours: "09:00-16:30", kids: great,
      why: "Learn the fish before you snorkel", about: "A small aquarium of 1904 known for living corals and giant clams." }
  - { name: Honolulu Zoo, is: zoo, area: Waikiki, at: [21.2710, -157.8215], fame: 2, minutes: 120, tags: [animals], setting: outdoor, price: 2, hours: "10:00-16:00", kids: great,
      why: "Giant tortoises and the state goose", about: "An unhurried tropical zoo within walking distance of the hotels." }
  - { name: Kaimana Beach, aka: [Sans Souci Beach], is: beach, area: Waikiki, at: [21.2635, -157.8218], fame: 2, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The quiet end of Waikiki", about: "A small, calm beach across from Kapiolani Park, where monk seals sometimes haul out." }
  - { name: Kakaako murals, aka: [SALT at Our Kakaʻako], is: quarter, area: Ala Moana, at: [21.2980, -157.8610], fame: 2, minutes: 50, tags: [art, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Painted warehouses and breweries", about: "Walls around Cooke and Auahi streets are repainted by visiting artists." }
  - { name: KCC Farmers' Market, is: market, area: Diamond Head, at: [21.2695, -157.8020], fame: 3, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 07:30-11:00", best: morning,
      why: "Island coffee and grilled abalone", about: "Growers and cooks take over a college car park opposite the crater road." }
  - { name: Ala Moana Center, is: shop, area: Ala Moana, at: [21.2912, -157.8435], fame: 2, minutes: 80, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-20:00",
      why: "An open-air mall with koi ponds", about: "Some 350 shops include good places for aloha shirts and Japanese snacks." }
eateries:
  - { name: Helena's Hawaiian Food, area: Kalihi, at: [21.3310, -157.8650], cuisine: [hawaiian], price: 2, serves: [lunch, dinner], hours: "Tu-Fr 10:00-19:30",
      why: "Pipikaula ribs and poi since 1946" }
  - { name: Liliha Bakery, area: Kalihi, at: [21.3235, -157.8570], cuisine: [diner, bakery], price: 1, serves: [breakfast, lunch, snack], hours: "07:00-20:00",
      why: "Coco puffs and a griddle counter" }
  - { name: Nico's Pier 38, area: Kalihi, at: [21.3175, -157.8775], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:00-21:00",
      why: "Tuna from the auction next door" }
  - { name: Leonard's Bakery, area: Diamond Head, at: [21.2849, -157.8133], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "05:30-19:00", kids: great,
      why: "Malasadas fried to order" }
  - { name: Rainbow Drive-In, area: Diamond Head, at: [21.2760, -157.8145], cuisine: [plate-lunch], price: 1, serves: [breakfast, lunch, dinner], hours: "07:00-21:00", kids: great,
      why: "Two scoops of rice, gravy all over" }
  - { name: Ono Seafood, area: Diamond Head, at: [21.2812, -157.8140], cuisine: [poke], price: 1, serves: [lunch], hours: "Tu-Sa 09:00-16:00",
      why: "Poke mixed as you order it" }
  - { name: Diamond Head Market & Grill, area: Diamond Head, at: [21.2693, -157.8113], cuisine: [plate-lunch], price: 2, serves: [lunch, dinner], hours: "11:00-20:00",
      why: "Grilled ahi and scones after the hike" }
  - { name: Duke's Waikiki, area: Waikiki, at: [21.2767, -157.8277], cuisine: [american, seafood], price: 3, serves: [breakfast, lunch, dinner, drinks], hours: "07:00-23:00", kids: great, book: advised,
      why: "Fish and hula pie on the sand's edge" }
  - { name: Marugame Udon, area: Waikiki, at: [21.2797, -157.8260], cuisine: [japanese], price: 1, serves: [lunch, dinner], hours: "11:00-21:30",
      why: "Noodles cut in front of the queue" }
  - { name: Roy's Waikiki, area: Waikiki, at: [21.2790, -157.8318], cuisine: [hawaiian, asian], price: 4, serves: [dinner], diets: [vegetarian], hours: "16:30-21:30", book: advised,
      why: "Miso butterfish and chocolate soufflé" }
  - { name: Hy's Steak House, area: Waikiki, at: [21.2772, -157.8228], cuisine: [steakhouse], price: 4, serves: [dinner], hours: "17:00-21:00", book: advised, kids: dull,
      why: "Kiawe-grilled beef in a panelled library" }
  - { name: Hau Tree, area: Waikiki, at: [21.2632, -157.8213], cuisine: [american], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-13:30,17:00-21:00", book: advised,
      why: "Eggs Benedict under a beach tree" }
  - { name: Highway Inn Kakaako, area: Ala Moana, at: [21.2982, -157.8622], cuisine: [hawaiian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 10:00-20:00; Su 10:00-14:30",
      why: "Laulau plates explained for newcomers" }
  - { name: Side Street Inn Kapahulu, area: Diamond Head, at: [21.2783, -157.8140], cuisine: [hawaiian, american], price: 2, serves: [dinner], hours: "16:30-20:30", book: advised,
      why: "Pork chops and fried rice for a crowd" }
  - { name: Peace Cafe, area: Ala Moana, at: [21.2935, -157.8265], cuisine: [vegetarian, japanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:00-19:30",
      why: "Vegan rice bowls on King Street" }
  - { name: Fête, area: Downtown, at: [21.3113, -157.8622], cuisine: [american], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:00-21:00", book: advised,
      why: "Island farms on a bistro menu" }
  - { name: Legend Seafood, area: Downtown, at: [21.3148, -157.8615], cuisine: [dim-sum, chinese], price: 2, serves: [lunch], hours: "Th-Tu 09:00-14:00",
      why: "Dim sum beside the stream" }
  - { name: Restaurant 604, area: Pearl Harbor, at: [21.3710, -157.9365], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "10:30-21:00",
      why: "A marina deck near the memorials" }
  - { name: Kona Brewing Koko Marina, area: Southeast coast, at: [21.2780, -157.7055], cuisine: [pub, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Pizza on the dock after snorkelling" }
dayTrips:
  - name: North Shore
    aka: [Haleiwa]
    at: [21.5930, -158.1035]
    by: car
    minutes: 70
    around: car
    how: "Take the H-2 through the pineapple fields, on a weekday if you can, as the coast road crawls."
    about: "Country beaches that are flat in summer and have ten-metre surf in winter."
    sights:
      - { name: Waimea Valley, is: garden, at: [21.6362, -158.0547], fame: 4, minutes: 130, tags: [nature, history], setting: outdoor, price: 2, hours: "Tu-Su 09:00-16:00; Jan 1 off", kids: great,
          why: "A priests' valley with a waterfall", about: "A paved path passes shrines and botanical collections to a pool where life jackets are provided." }
      - { name: Banzai Pipeline, aka: [Ehukai Beach], is: beach, at: [21.6645, -158.0515], fame: 4, minutes: 55, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
          why: "Barrels breaking just offshore", about: "From November to February this is for watching only, from well above the wet sand." }
      - { name: Haleiwa town, is: quarter, at: [21.5910, -158.1030], fame: 3, minutes: 55, tags: [shopping, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Surf shops in plantation storefronts", about: "The queue by the church is for shave ice at Matsumoto's." }
    eateries:
      - { name: Haleiwa Beach House, at: [21.5968, -158.1030], cuisine: [seafood], price: 3, serves: [lunch], hours: "11:00-15:00",
          why: "Fresh fish across from the beach park" }
  - name: Windward coast
    aka: [Kāneʻohe, Kualoa]
    at: [21.4310, -157.8300]
    by: car
    minutes: 45
    around: car
    how: "Cross by the Likelike Highway and follow route 83 north."
    about: "Fluted green cliffs on the rainy side of the island."
    sights:
      - { name: Kualoa Ranch, is: activity, at: [21.5208, -157.8373], fame: 4, minutes: 150, tags: [adventure, nature], setting: outdoor, price: 4, hours: "08:00-17:00; Jan 1 off", kids: great, book: required,
          why: "The valley from Jurassic Park", about: "Buses, buggies and horses tour the film sites on a working cattle ranch." }
      - { name: Byodo-In Temple, is: temple, at: [21.4308, -157.8322], fame: 3, minutes: 40, tags: [religion, architecture], setting: mixed, price: 1, hours: "08:30-16:30",
          why: "A red temple under misty cliffs", about: "This copy of the hall at Uji marked a century of Japanese immigration in 1968." }
      - { name: Hoomaluhia Botanical Garden, is: garden, at: [21.3875, -157.8075], fame: 3, minutes: 65, tags: [nature, views], setting: outdoor, price: 0, hours: "Fr-We 09:00-16:00; Jan 1 off",
          why: "A drive-through tropical garden", about: "Four hundred acres surround a flood-control lake at the foot of the Koolau range." }
  - name: Kailua
    at: [21.3970, -157.7300]
    by: car
    minutes: 45
    around: car
    how: "Drive the Pali Highway and park at Kailua Beach Park, since Lanikai has almost no legal parking."
    about: "A residential beach town with the finest sand on Oahu."
    sights:
      - { name: Kailua Beach, is: beach, at: [21.3975, -157.7270], fame: 4, minutes: 150, tags: [beach, sport], setting: outdoor, price: 0, hours: "05:00-22:00", kids: great, everyDay: true,
          why: "Powder sand, lifeguards and kayaks", about: "Ironwood trees shade a long bay cooled by the trade wind." }
      - { name: Lanikai Beach, is: beach, at: [21.3930, -157.7152], fame: 4, minutes: 75, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
          why: "Pale water facing twin islets", about: "Alleys between houses lead to a narrow strand with no toilets or guards." }
    eateries:
      - { name: Buzz's Original Steakhouse, at: [21.3962, -157.7265], cuisine: [steakhouse, seafood], price: 3, serves: [lunch, dinner], hours: "11:00-15:00,16:30-20:30",
          why: "A wooden shack with a tree through it" }
