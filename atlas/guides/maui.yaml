name: Maui
aka: [Kahului, Kihei, Wailuku]
depth: full
country: US
region: north-america
timeZone: Pacific/Honolulu
at: [20.7230, -156.4470]
categories: [beach]
rhythm: beach
tagline: Whales, waterfalls and a vast crater
expect: >-
  Maui is two volcanoes joined by a plain, with dry, sunny beaches on the south and west and rainforest on the east.
  Humpback whales fill the channel from December to April. Everything is expensive, a car is essential, and several parks need reservations.
  Fire destroyed historic Lahaina in 2023 and rebuilding will take years: the rest of the island wants visitors, but the burnt streets are not a sight.
  Swim in the morning, before the trade wind gets up.
highlights: [Above the clouds on Haleakalā, One-lane bridges on the road to Hāna, Snorkelling inside Molokini, Turtles hauled out at Hoʻokipa]
bestMonths: [1, 2, 3, 4, 5, 9, 10]
nights: [5, 9]
climate:
  highC: [27, 27, 28, 29, 30, 31, 31, 32, 32, 31, 29, 28]
  lowC: [18, 18, 18, 19, 20, 21, 22, 22, 22, 21, 20, 19]
  rainDays: [6, 5, 6, 4, 2, 1, 2, 2, 2, 3, 5, 6]
transport:
  mode: car
  kmh: 45
  accessMinutes: 7
  advice: >-
    Hire a car at the airport, as buses are hourly and miss the parks. Leave nothing in it at beaches, and expect visitor parking charges at some.
    The west side hangs on one coast road that jams in the afternoon. Pull over for local drivers on narrow roads.
  links: [[Kāʻanapali, Wailuku, car, 50], [Kapalua, Wailuku, car, 65], [Kapalua, Kīhei, car, 70], [Kapalua, Wailea, car, 80], [Kapalua, Pāʻia, car, 80], [Kapalua, Māʻalaea, car, 55], [Kāʻanapali, Pāʻia, car, 65],
    [Upcountry, Kīhei, car, 55], [Upcountry, Wailea, car, 65], [Upcountry, Kapalua, car, 100], [Upcountry, Kāʻanapali, car, 85]]
areas:
  - { name: Kīhei, at: [20.7300, -156.4500], stay: true, about: "Ten kilometres of condominiums, beach parks and casual food, central for day trips." }
  - { name: Wailea, aka: [Mākena], at: [20.6800, -156.4410], stay: true, about: "Luxury hotels and golf courses, giving way to lava in the south." }
  - { name: Māʻalaea, at: [20.7920, -156.5110], about: "A windy harbour where most boat trips start." }
  - { name: Kāʻanapali, aka: [Lahaina], at: [20.9150, -156.6920], stay: true, about: "The west side's row of big beach hotels, north of Lahaina." }
  - { name: Kapalua, aka: [Nāpili], at: [20.9990, -156.6650], stay: true, about: "Greener, showery bays facing Molokaʻi." }
  - { name: Wailuku, aka: [Kahului], at: [20.8890, -156.5000], about: "The county town and its port, with the old family diners." }
  - { name: Pāʻia, at: [20.9160, -156.3810], about: "A plantation town taken over by windsurfers." }
  - { name: Upcountry, aka: [Kula, Makawao], at: [20.8200, -156.3300], about: "Cool ranch and farm country on the side of Haleakalā." }
hubs:
  - { name: Kahului Airport, is: airport, code: OGG, at: [20.8945, -156.4360], by: car, minutes: 35, how: "A tram links the terminal to the hire cars, and Highway 311 leads to Kīhei." }
dishes:
  - { name: poke, for: meal, about: "Cubes of raw tuna with soy, seaweed and onion, sold by the pound." }
  - { name: a plate lunch, for: meal, about: "Two scoops of rice, macaroni salad and a heap of meat." }
  - { name: kālua pork, for: meal, about: "Salted pig cooked in an earth oven until it shreds." }
  - { name: saimin, for: meal, about: "Plantation noodle soup with fish cake and roast pork or Spam." }
  - { name: shave ice, for: snack, diets: [vegetarian], about: "Snow-fine ice soaked in fruit syrups, often over ice cream." }
  - { name: banana bread, for: snack, diets: [vegetarian], about: "Small warm loaves from roadside stands." }
sights:
  - { name: Molokini snorkel trip, is: boat, area: Māʻalaea, at: [20.7912, -156.5115], fame: 5, minutes: 270, tags: [nature, animals, adventure], setting: outdoor, price: 4, hours: "07:00-12:30", best: morning, book: required, kids: great,
      why: "Clear water in a half-sunk crater", about: "Boats moor inside a crescent islet and usually add a stop to look for turtles.", tip: "Most sail between 7 and 8, and the ride back is choppy." }
  - { name: Kāʻanapali Beach, aka: [Kaanapali Beach, Black Rock], is: beach, area: Kāʻanapali, at: [20.9230, -156.6960], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Resort sand ending at Black Rock", about: "A long beach with a path behind it and snorkelling round the lava point." }
  - { name: Whale watching from Māʻalaea, is: boat, area: Māʻalaea, at: [20.7918, -156.5125], fame: 4, minutes: 150, tags: [animals, nature], setting: outdoor, price: 4, hours: "Dec 10-Apr 10 07:00-17:00", kids: great, book: advised,
      why: "Humpbacks with their new calves", about: "Thousands winter in the shallow channel, and crews lower a microphone so that you hear them sing." }
  - { name: Mākena Beach, aka: [Big Beach, Makena State Park, Oneloa], is: beach, area: Wailea, at: [20.6320, -156.4470], fame: 4, minutes: 120, tags: [beach, nature], setting: outdoor, price: 1, hours: "07:00-19:00",
      why: "A broad beach with nothing built on it", about: "A kilometre of gold sand under a red cinder cone.", tip: "The shore break causes spinal injuries, so ask the lifeguards before going in." }
  - { name: ʻĪao Valley, aka: [Iao Valley State Monument, Iao Needle], is: park, area: Wailuku, at: [20.8808, -156.5452], fame: 4, minutes: 60, tags: [nature, history, views], setting: outdoor, price: 1, hours: "07:00-18:00", best: morning, book: required, effort: moderate,
      why: "A green spire in a rainy gorge", about: "A short paved walk with steps, where Kamehameha defeated Maui's army in 1790." }
  - { name: Wailea Beach, is: beach, area: Wailea, at: [20.6820, -156.4432], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Gentle waves below the grand hotels", about: "A public crescent on a coastal footpath that links it to several others." }
  - { name: Hoʻokipa Beach Park, aka: [Hookipa], is: viewpoint, area: Pāʻia, at: [20.9335, -156.3570], fame: 4, minutes: 60, tags: [animals, sport, views], setting: outdoor, price: 0, hours: "06:00-19:00", best: afternoon, kids: great,
      why: "Windsurfers offshore, turtles on land", about: "Green turtles rest at the east end of the sand, below a lookout over big surf.", tip: "Stay at least three metres from them." }
  - { name: Old Lāhainā Lūʻau, aka: [Old Lahaina Luau], is: show, area: Kāʻanapali, at: [20.8860, -156.6850], fame: 4, minutes: 180, tags: [music, food, history], setting: outdoor, price: 4, hours: "Tu-Sa 17:15-20:15; Mar-Sep Tu-Sa 17:45-20:45; Jun-Aug Tu-Sa 18:15-21:15", best: sunset, book: required,
      why: "Traditional hula and an earth-oven feast", about: "A seaside dinner show that tells Hawaiian history in chant and dance.", tip: "The meal is included, and dates sell out weeks ahead." }
  - { name: Maui Ocean Center, is: aquarium, area: Māʻalaea, at: [20.7930, -156.5120], fame: 4, minutes: 130, tags: [animals, science], setting: mixed, price: 3, hours: "09:00-17:00", kids: great,
      why: "Hawaiian reef life without getting wet", about: "Living coral, a shark tunnel and a domed film of life-size whales." }
  - { name: Kapalua Bay, is: beach, area: Kapalua, at: [20.9998, -156.6670], fame: 4, minutes: 150, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great,
      why: "A sheltered first snorkel", about: "Two reefs close off a small palm-lined bay, whose car park is full by 9." }
  - { name: Kamaʻole Beach Park III, aka: [Kam III], is: beach, area: Kīhei, at: [20.7130, -156.4465], fame: 3, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "07:00-20:00", best: sunset, kids: great,
      why: "Lawns, lifeguards and barbecues", about: "The family beach of Kīhei, facing the islands of Lānaʻi and Kahoʻolawe." }
  - { name: Pāʻia town, is: quarter, area: Pāʻia, at: [20.9160, -156.3812], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Surf shops in plantation storefronts", about: "Two streets of painted timber buildings left by the sugar industry." }
  - { name: Kapalua Coastal Trail, is: hike, area: Kapalua, at: [21.0025, -156.6650], fame: 3, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Lava ledges and shearwater burrows", about: "An easy path and boardwalk running east past Oneloa Bay." }
  - { name: Nākālele Blowhole, aka: [Nakalele Point], is: nature, area: Kapalua, at: [21.0245, -156.5900], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Seawater fired from a lava shelf", about: "A rocky scramble below the road at the island's northern tip.", tip: "Watch from dry rock well above it; people have been sucked in and killed." }
  - { name: La Pérouse Bay, aka: [Keoneʻōʻio], is: hike, area: Wailea, at: [20.5995, -156.4200], fame: 3, minutes: 80, tags: [nature, history], setting: outdoor, price: 0, hours: "06:00-19:00", best: morning, effort: moderate,
      why: "A path over Maui's youngest lava", about: "The road ends in black clinker with wild goats and the walls of old fishing settlements." }
  - { name: Bailey House Museum, aka: [Hale Hōʻikeʻike], is: museum, area: Wailuku, at: [20.8860, -156.5070], fame: 2, minutes: 50, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Fr 10:00-14:00", kids: dull,
      why: "Hawaiian objects from before Cook", about: "A mission house of 1833 holding bark cloth, fish hooks and Duke Kahanamoku's surfboard." }
  - { name: Alexander & Baldwin Sugar Museum, is: museum, area: Wailuku, at: [20.8680, -156.4545], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Mo-Th 10:00-14:00",
      why: "The crop that peopled the island", about: "Camp life and cane machinery, opposite the last mill in Hawaiʻi to close." }
  - { name: Hui Noʻeau Visual Arts Center, is: gallery, area: Upcountry, at: [20.8720, -156.3265], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 0, hours: "We-Sa 09:00-16:00",
      why: "Island artists in a 1917 mansion", about: "Exhibitions and working studios on the Kaluanui estate below Makawao." }
  - { name: Makawao, is: quarter, area: Upcountry, at: [20.8540, -156.3105], fame: 2, minutes: 60, tags: [art, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A cowboy town turned to galleries", about: "Hitching posts and false fronts now stand before painters' and glassblowers' shops." }
  - { name: Upcountry Farmers Market, is: market, area: Upcountry, at: [20.8195, -156.3305], fame: 2, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 07:00-11:00", best: morning,
      why: "Apple bananas and Kula strawberries", about: "Growers and cooks set up each Saturday in the Kulamalu car park." }
  - { name: Keālia Coastal Boardwalk, is: nature, area: Māʻalaea, at: [20.7965, -156.4880], fame: 2, minutes: 40, tags: [nature, animals], setting: outdoor, price: 0, hours: "06:30-19:00",
      why: "Hawaiian stilts in a salt marsh", about: "A level walkway between the dunes and the ponds of a wildlife refuge." }
  - { name: Maui Brewing Company, is: nightlife, area: Kīhei, at: [20.7495, -156.4380], fame: 2, minutes: 80, tags: [nightlife, music], setting: mixed, price: 2, hours: "11:30-22:00", best: evening,
      why: "Coconut porter and live guitar", about: "The brewery's tap room and lawn, uphill from the highway." }
  - { name: The Shops at Wailea, is: shop, area: Wailea, at: [20.6868, -156.4392], fame: 2, minutes: 50, tags: [shopping, art], setting: mixed, price: 0, hours: "10:00-21:00", best: evening,
      why: "Galleries and ice cream after dark", about: "Two open-air floors of aloha shirts, ukuleles and designer labels." }
eateries:
  - { name: Mama's Fish House, area: Pāʻia, at: [20.9290, -156.3670], cuisine: [seafood, hawaiian], price: 4, serves: [lunch, dinner], hours: "11:00-21:00", book: required, why: "The menu names who caught each fish", tip: "Tables go several months ahead." }
  - { name: Paia Fish Market, area: Pāʻia, at: [20.9161, -156.3810], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Ono burgers at shared benches" }
  - { name: Flatbread Company, area: Pāʻia, at: [20.9160, -156.3820], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-21:00", kids: great, why: "Pizza from a clay oven" }
  - { name: Kihei Caffe, area: Kīhei, at: [20.7310, -156.4520], cuisine: [american], price: 1, serves: [breakfast, lunch], hours: "06:00-14:00", why: "Loco moco for early risers" }
  - { name: Nalu's South Shore Grill, area: Kīhei, at: [20.7480, -156.4565], cuisine: [hawaiian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", kids: great, why: "Counter service with island music" }
  - { name: Coconut's Fish Cafe, area: Kīhei, at: [20.7485, -156.4550], cuisine: [seafood, tacos], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Fish tacos on surfboard tables" }
  - { name: Ululani's Shave Ice Kihei, area: Kīhei, at: [20.7805, -156.4620], cuisine: [dessert], price: 1, serves: [snack], diets: [vegetarian, vegan], hours: "10:30-18:00", kids: great, why: "Syrups made from real fruit" }
  - { name: Monkeypod Kitchen Wailea, area: Wailea, at: [20.6875, -156.4305], cuisine: [hawaiian, american], price: 3, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-22:00", book: advised, why: "Mai tais under passion-fruit foam" }
  - { name: Seascape, area: Māʻalaea, at: [20.7926, -156.5113], cuisine: [seafood], price: 3, serves: [lunch], hours: "11:00-15:00", why: "Local catch above the boat slips" }
  - { name: Sam Sato's, area: Wailuku, at: [20.8950, -156.5005], cuisine: [noodles], price: 1, serves: [breakfast, lunch], hours: "Tu-Sa 07:00-14:00", why: "Dry mein from a 1930s family firm" }
  - { name: Tin Roof, area: Wailuku, at: [20.8820, -156.4570], cuisine: [hawaiian], price: 1, serves: [lunch], hours: "Tu-Sa 10:00-17:00", why: "Mochiko chicken to take away" }
  - { name: Star Noodle, area: Kāʻanapali, at: [20.8866, -156.6850], cuisine: [asian], price: 3, serves: [lunch, dinner], hours: "11:00-20:30", book: advised, why: "Garlic noodles at the water's edge" }
  - { name: Hula Grill, area: Kāʻanapali, at: [20.9212, -156.6955], cuisine: [hawaiian, seafood], price: 3, serves: [lunch, dinner, drinks], diets: [gluten-free], hours: "11:00-21:00", kids: great, why: "A barefoot bar at Whalers Village" }
  - { name: The Gazebo, area: Kapalua, at: [20.9935, -156.6678], cuisine: [american], price: 2, serves: [breakfast, lunch], hours: "Mo-Sa 07:30-13:30", why: "Macadamia pancakes worth the queue" }
  - { name: Merriman's Kapalua, area: Kapalua, at: [20.9990, -156.6682], cuisine: [hawaiian], price: 4, serves: [dinner], hours: "16:00-20:30", book: required, why: "Island produce on a rocky point" }
  - { name: Haliʻimaile General Store, area: Upcountry, at: [20.8690, -156.3405], cuisine: [hawaiian, american], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 11:00-14:30,17:00-20:00", book: advised, why: "A plantation shop in the pineapples" }
dayTrips:
  - name: Road to Hāna
    aka: [Road to Hana, Hana Highway]
    at: [20.8300, -156.1000]
    by: car
    minutes: 130
    around: car
    how: "Hāna itself is over three hours each way. Leave by 7 with a full tank, park only in marked places, and start back in time to finish the bends in daylight."
    about: "Some 600 curves and dozens of one-lane bridges through coastal rainforest."
    sights:
      - { name: Waiʻānapanapa State Park, aka: [Black Sand Beach], is: nature, at: [20.7860, -156.0030], fame: 5, minutes: 100, tags: [beach, nature], setting: outdoor, price: 2, hours: "07:00-18:00", book: required,
          why: "Black sand at the end of the Hāna road", about: "A cove of lava pebbles with a sea cave, arches and a blowhole.", tip: "Timed entry must be bought online before the day." }
      - { name: Keʻanae Peninsula, is: viewpoint, at: [20.8640, -156.1460], fame: 3, minutes: 35, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Taro fields and crashing surf", about: "A village whose stone church alone survived the 1946 tsunami." }
      - { name: Puaʻa Kaʻa State Wayside, is: nature, at: [20.8170, -156.1250], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00",
          why: "A waterfall with legal parking", about: "Small cascades and picnic tables a few steps from the highway." }
    eateries:
      - { name: Aunty Sandy's Banana Bread, at: [20.8620, -156.1475], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 08:30-14:30", why: "Warm loaves until they run out" }
      - { name: Hāna Ranch Restaurant, at: [20.7535, -155.9870], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:30-20:00", why: "Ranch beef and a proper table" }
  - name: Haleakalā
    aka: [Haleakala National Park]
    at: [20.7150, -156.2500]
    by: car
    minutes: 105
    around: car
    how: "The road climbs to 3,055 m with no food or fuel in the park. Entry between 3 and 7 in the morning needs a reservation."
    about: "The summit of the volcano that forms most of Maui, often close to freezing."
    sights:
      - { name: Haleakalā summit, aka: [Puʻu ʻUlaʻula], is: viewpoint, at: [20.7098, -156.2533], fame: 5, minutes: 60, tags: [views, nature], setting: outdoor, price: 2, hours: "24/7", daylight: true,
          why: "A red desert above the clouds", about: "Cinder cones and silversword plants fill a basin eleven kilometres long.", tip: "Bring warm layers, and do not come within a day of scuba diving." }
      - { name: Sliding Sands Trail, aka: [Keoneheʻeheʻe], is: hike, at: [20.7143, -156.2508], fame: 3, minutes: 120, tags: [nature, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard,
          why: "On foot into the silent crater", about: "Go down as far as you like, allowing twice as long to climb back in thin air." }
      - { name: Hosmer Grove, is: hike, at: [20.7685, -156.2380], fame: 2, minutes: 40, tags: [animals, nature], setting: outdoor, price: 0, hours: "24/7",
          why: "Scarlet honeycreepers in the mist", about: "A short loop from planted conifers into native scrub, just inside the gate." }
  - name: Lānaʻi
    aka: [Lanai]
    at: [20.7430, -156.8880]
    by: ferry
    minutes: 120
    around: taxi
    how: "Reserve the Expeditions ferry and check which harbour it leaves from. Book any island taxi ahead too."
    about: "A former pineapple plantation with one town and no traffic lights."
    sights:
      - { name: Hulopoʻe Beach, is: beach, at: [20.7405, -156.8935], fame: 3, minutes: 150, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Tide pools in a marine reserve", about: "Ten minutes on foot from the ferry, in a bay where spinner dolphins rest." }
      - { name: Puʻu Pehe, aka: [Sweetheart Rock], is: viewpoint, at: [20.7350, -156.8905], fame: 2, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A red sea stack with a sad legend", about: "A dirt path leads from the beach to the edge of an unfenced cliff." }
