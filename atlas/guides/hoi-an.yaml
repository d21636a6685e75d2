name: Hoi An
aka: [Hội An, Hoian, Faifo]
depth: full
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [15.8785, 108.3285]
categories: [beach, hidden-gems]
rhythm: beach
tagline: Lanterns, tailors and a beach by bike
expect: >-
  Hoi An was a port for Chinese and Japanese merchants until its river silted up, which left their yellow houses and temples untouched.
  Rice fields begin at the edge of town and the beach is a 20-minute cycle away.
  The old streets are peaceful at breakfast and jammed with tour groups from late afternoon.
  Summers are very hot, and from October to December storms bring rough seas and can flood the centre for days.
highlights: [Lantern boats on the Hoai river, A bowl of cao lầu in the market, Cycling through the paddies to An Bang, Cham towers in the forest at My Son]
bestMonths: [2, 3, 4, 5, 6, 7]
nights: [3, 5]
climate:
  highC: [25, 26, 29, 31, 33, 34, 34, 34, 32, 30, 28, 25]
  lowC: [19, 20, 22, 24, 25, 26, 26, 26, 24, 23, 22, 20]
  rainDays: [11, 5, 4, 5, 8, 7, 8, 10, 14, 19, 19, 17]
transport:
  mode: taxi
  kmh: 26
  accessMinutes: 8
  advice: >-
    The old town is closed to cars, and to motorbikes for much of the day. Most hotels lend bicycles, and Grab or Xanh SM taxis are cheap.
    One old-town ticket, sold at yellow booths, admits you to five of the houses, halls and museums. Many family businesses shut for a week at Tết.
areas:
  - { name: Ancient Town, aka: [Old Town, Phố cổ], at: [15.8775, 108.3290], stay: true, about: "Three protected streets along the river, with hotels just outside them." }
  - { name: An Hoi, aka: [Cam Nam], at: [15.8750, 108.3260], stay: true, about: "River islets of guesthouses, stalls and loud bars." }
  - { name: An Bang, aka: [Cua Dai], at: [15.9125, 108.3410], stay: true, about: "A beach village of homestays, 4 km north." }
  - { name: Tra Que, at: [15.9020, 108.3360], about: "Market gardens between the town and the sea." }
  - { name: Cam Thanh, at: [15.8770, 108.3700], stay: true, about: "Paddies and water-palm creeks towards the estuary." }
  - { name: Thanh Ha, aka: [Cam Kim], at: [15.8770, 108.3020], about: "Craft villages on the banks upstream." }
hubs:
  - { name: Da Nang International Airport, is: airport, code: DAD, at: [16.0540, 108.2025], by: taxi, minutes: 50, how: "Book a hotel car or a Grab for the 30 km drive." }
  - { name: Da Nang station, is: station, at: [16.0717, 108.2093], by: taxi, minutes: 55, how: "Hoi An has no railway, so continue from Da Nang by taxi." }
dishes:
  - { name: cao lầu, for: meal, about: "Chewy noodles with roast pork, herbs and crisp squares of dough." }
  - { name: mì Quảng, for: meal, about: "Wide rice noodles with prawns, pork, peanuts and a splash of broth." }
  - { name: white rose dumplings, for: snack, about: "Translucent shrimp parcels scattered with fried shallot." }
  - { name: cơm gà, for: meal, about: "Turmeric rice under torn chicken, onion and green papaya." }
  - { name: a bánh mì, for: snack, about: "A pointed roll with pâté, pork, pickles and the town's chilli jam." }
  - { name: iced milk coffee, for: drink, diets: [vegetarian], about: "Strong robusta dripped over condensed milk; ask for cà phê sữa đá." }
sights:
  - { name: Hoi An Ancient Town, aka: [Phố cổ Hội An, Tran Phu Street], is: quarter, area: Ancient Town, at: [15.8771, 108.3285], fame: 5, minutes: 100, tags: [history, architecture, shopping], setting: outdoor, price: 1, hours: "24/7", best: morning,
      why: "Yellow walls and mossy tiled roofs", about: "Hundreds of timber shophouses, now mostly tailors and cafés, on lanes running down to the quay.", tip: "Order clothes on your first day, to leave time for two fittings." }
  - { name: Japanese Covered Bridge, aka: [Chùa Cầu, Japanese Bridge], is: landmark, area: Ancient Town, at: [15.8771, 108.3261], fame: 5, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "07:00-21:30",
      why: "The bridge on the 20,000 dong note", about: "Four centuries old and lately restored, with a shrine on one side and stone dogs and monkeys at the ends." }
  - { name: Lantern boats on the Hoai, is: boat, area: Ancient Town, at: [15.8760, 108.3268], fame: 5, minutes: 40, tags: [views, local-life], setting: outdoor, price: 1, hours: "17:30-21:30", best: evening, kids: great,
      why: "Twenty minutes afloat among the lights", about: "Rowers take small parties out from beside An Hoi bridge at a fixed price paid at the booth." }
  - { name: An Bang Beach, aka: [Bãi biển An Bàng], is: beach, area: An Bang, at: [15.9140, 108.3400], fame: 4, minutes: 170, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Loungers facing the Cham Islands", about: "Soft sand and calm water from March to September; winter waves can strip much of it away." }
  - { name: Fujian Assembly Hall, aka: [Hội quán Phúc Kiến, Phuc Kien], is: temple, area: Ancient Town, at: [15.8775, 108.3307], fame: 4, minutes: 35, tags: [religion, architecture], setting: mixed, price: 1, hours: "07:30-17:00",
      why: "Incense coils for the sea goddess", about: "The grandest of the Chinese clan halls, with a pink gate and a model junk." }
  - { name: Tan Ky House, aka: [Nhà cổ Tấn Ký], is: museum, area: Ancient Town, at: [15.8764, 108.3277], fame: 4, minutes: 25, tags: [history, architecture], setting: indoor, price: 1, hours: "08:30-17:30",
      why: "Seven generations in one shophouse", about: "Dark beams, poems in mother-of-pearl and flood levels marked up the wall." }
  - { name: Hoi An Central Market, aka: [Chợ Hội An], is: market, area: Ancient Town, at: [15.8769, 108.3314], fame: 4, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-18:00", best: morning,
      why: "Herbs, river fish and noodle counters", about: "Sellers spill from the halls to the waterside, busiest before 8." }
  - { name: Bay Mau coconut forest, aka: [Rừng dừa Bảy Mẫu, Basket boats], is: boat, area: Cam Thanh, at: [15.8775, 108.3725], fame: 4, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 1, hours: "07:30-17:00", kids: great,
      why: "Round basket boats among water palms", about: "Villagers paddle you through the creeks, with boat-spinning stunts and blaring karaoke on the main channel." }
  - { name: Hoi An Night Market, is: market, area: An Hoi, at: [15.8755, 108.3258], fame: 4, minutes: 50, tags: [shopping, food], setting: outdoor, price: 0, hours: "18:00-22:00", best: evening, kids: great,
      why: "Walls of silk lanterns for sale", about: "Trinkets, banana pancakes and grilled rice paper just across the footbridge." }
  - { name: Precious Heritage Museum, is: gallery, area: Ancient Town, at: [15.8775, 108.3340], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 0, hours: "08:00-20:00",
      why: "Portraits of Vietnam's 54 peoples", about: "The photographer Réhahn shows each picture beside a costume given to him by its community." }
  - { name: Tra Que Vegetable Village, aka: [Làng rau Trà Quế], is: garden, area: Tra Que, at: [15.9025, 108.3365], fame: 3, minutes: 60, tags: [food, local-life, nature], setting: outdoor, price: 1, hours: "07:00-17:30", kids: great,
      why: "Where the town's herbs are grown", about: "Neat beds of basil and mint fed with lagoon weed, where farmers let visitors try the watering yoke." }
  - { name: Hoi An Memories Show, aka: [Ký ức Hội An], is: show, area: An Hoi, at: [15.8750, 108.3385], fame: 3, minutes: 70, tags: [music, history], setting: outdoor, price: 3, hours: "We-Mo 19:50-21:10", best: evening, book: advised,
      why: "Five hundred performers on an island", about: "The port's history is danced on a vast open stage with full-size ships, starting at 20:00." }
  - { name: Red Bridge Cooking School, is: activity, area: Cam Thanh, at: [15.8865, 108.3620], fame: 3, minutes: 240, tags: [food], setting: mixed, price: 3, hours: "08:15-12:15", book: required, best: morning,
      why: "Make rice paper and crisp pancakes", about: "Classes in a riverside pavilion end with eating what you have cooked.", tip: "Most begin in town with a market walk and a boat ride, so check the meeting point." }
  - { name: Cantonese Assembly Hall, aka: [Hội quán Quảng Đông, Quang Trieu], is: temple, area: Ancient Town, at: [15.8773, 108.3267], fame: 3, minutes: 25, tags: [religion, architecture], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "A dragon made of broken crockery", about: "A merchants' hall of 1885, with a second tangle of dragons in the back garden." }
  - { name: Quan Cong Temple, aka: [Chùa Ông], is: temple, area: Ancient Town, at: [15.8776, 108.3314], fame: 2, minutes: 20, tags: [religion, history], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "Where traders swore to their deals", about: "A red-faced general and his two life-size horses have presided here since 1653." }
  - { name: Museum of Trade Ceramics, is: museum, area: Ancient Town, at: [15.8773, 108.3296], fame: 2, minutes: 30, tags: [history, architecture], setting: indoor, price: 1, hours: "08:00-17:00", kids: dull,
      why: "Shipwreck china in a timber house", about: "The shards are modest, but the courtyard and upstairs balcony repay the visit." }
  - { name: Museum of Folk Culture, is: museum, area: Ancient Town, at: [15.8764, 108.3299], fame: 2, minutes: 35, tags: [history, local-life], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "Looms, nets and lion-dance heads", about: "Village trades fill the largest old house in town, which runs from street to river." }
  - { name: Thanh Ha Pottery Village, aka: [Làng gốm Thanh Hà], is: activity, area: Thanh Ha, at: [15.8770, 108.2995], fame: 3, minutes: 70, tags: [art, local-life], setting: mixed, price: 1, hours: "08:00-17:30", kids: great,
      why: "Throw a pot on a foot-kicked wheel", about: "Families who once made the town's roof tiles now give lessons in their yards." }
  - { name: Terracotta Park, is: museum, area: Thanh Ha, at: [15.8785, 108.3005], fame: 2, minutes: 50, tags: [art, architecture], setting: mixed, price: 1, hours: "08:30-17:30", kids: great,
      why: "World monuments in miniature clay", about: "Two kiln-shaped brick galleries and a garden of models." }
  - { name: Kim Bong Carpentry Village, aka: [Làng mộc Kim Bồng], is: quarter, area: Thanh Ha, at: [15.8675, 108.3245], fame: 2, minutes: 70, tags: [local-life, art], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "Woodcarvers and mat weavers at home", about: "Quiet workshops on Cam Kim island, best reached by bicycle over the iron bridge." }
  - { name: Cua Dai Beach, aka: [Cửa Đại], is: beach, area: An Bang, at: [15.8985, 108.3660], fame: 2, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Coconut palms and local picnics", about: "An eroded shore rebuilt behind breakwaters, with fewer foreigners than An Bang." }
  - { name: Thu Bon sunset cruise, is: boat, area: Ancient Town, at: [15.8760, 108.3300], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "16:30-18:30; Oct-Nov off", best: sunset,
      why: "Lift nets against an orange river", about: "Wooden motor boats from Bach Dang quay loop out among the islands." }
  - { name: Chuc Thanh Pagoda, aka: [Chùa Chúc Thánh], is: temple, area: Ancient Town, at: [15.8895, 108.3240], fame: 1, minutes: 30, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-11:00,14:00-17:00",
      why: "The town's oldest monastery", about: "Monks' tombs and frangipani surround a hall founded in the seventeenth century." }
eateries:
  - { name: Morning Glory Original, area: Ancient Town, at: [15.8766, 108.3276], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", book: advised, why: "Street dishes round an open kitchen" }
  - { name: Madam Khanh, aka: [The Banh Mi Queen], area: Ancient Town, at: [15.8806, 108.3279], cuisine: [vietnamese, street-food], price: 1, serves: [breakfast, lunch, snack], hours: "07:00-19:00", why: "Bánh mì with omelette and a secret sauce" }
  - { name: Phi Banh Mi, area: Ancient Town, at: [15.8820, 108.3270], cuisine: [vietnamese, street-food], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-18:00", why: "Rolls with pork, tofu or avocado" }
  - { name: Com Ga Ba Buoi, area: Ancient Town, at: [15.8785, 108.3304], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:30-14:30,17:00-20:00", why: "Chicken rice since the 1950s" }
  - { name: Cao Lau Thanh, area: Ancient Town, at: [15.8817, 108.3285], cuisine: [noodles], price: 1, serves: [breakfast, lunch], hours: "07:00-15:00", why: "One dish, on low stools" }
  - { name: White Rose Restaurant, area: Ancient Town, at: [15.8830, 108.3250], cuisine: [vietnamese], price: 1, serves: [lunch, snack], hours: "08:00-20:00", why: "Watch the dumplings being pleated" }
  - { name: Ba Le Well, area: Ancient Town, at: [15.8790, 108.3300], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "11:00-21:30", kids: great, why: "Roll your own pork skewers and herbs" }
  - { name: Vy's Market, area: An Hoi, at: [15.8753, 108.3260], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", kids: great, why: "A courtyard of cooking stations" }
  - { name: Mango Mango, area: An Hoi, at: [15.8762, 108.3256], cuisine: [vietnamese, fusion], price: 3, serves: [lunch, dinner, drinks], hours: "11:00-22:00", why: "Fusion plates opposite the old bridge" }
  - { name: Cargo Club, area: Ancient Town, at: [15.8764, 108.3274], cuisine: [international, bakery], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Patisserie and a river balcony" }
  - { name: Nu Eatery, area: Ancient Town, at: [15.8775, 108.3255], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:00", why: "Pork buns in a tiny alley house" }
  - { name: Reaching Out Teahouse, area: Ancient Town, at: [15.8770, 108.3273], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-17:30", why: "Tea in silence, served by deaf staff" }
  - { name: Minh Hien Vegetarian, area: Ancient Town, at: [15.8808, 108.3278], cuisine: [vietnamese, vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-21:30", why: "The local classics without meat" }
  - { name: Mi Quang Ong Hai, area: Ancient Town, at: [15.8782, 108.3345], cuisine: [noodles], price: 1, serves: [lunch, dinner], hours: "11:00-20:30", why: "Noodles in Mr Hai's front room" }
  - { name: Baby Mustard, area: Tra Que, at: [15.9015, 108.3385], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:30-20:30", why: "Herbs picked after you order" }
  - { name: Soul Kitchen, area: An Bang, at: [15.9143, 108.3392], cuisine: [international], price: 2, serves: [lunch, dinner, drinks], hours: "09:00-22:00", kids: great, why: "A beach lawn with live bands" }
  - { name: The DeckHouse, area: An Bang, at: [15.9146, 108.3388], cuisine: [seafood, international], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Squid and salads above the surf" }
  - { name: The Field, area: Cam Thanh, at: [15.8840, 108.3600], cuisine: [vietnamese], price: 3, serves: [lunch, dinner], hours: "11:00-21:00", why: "Country cooking between paddy and river" }
dayTrips:
  - name: My Son
    aka: [Mỹ Sơn]
    at: [15.7730, 108.1100]
    by: taxi
    minutes: 65
    around: taxi
    how: "Leave by 7 in a hired car or minibus tour, since the valley is stifling by late morning."
    about: "The holy valley of the Hindu kingdom of Champa."
    sights:
      - { name: My Son Sanctuary, aka: [Mỹ Sơn], is: ruins, at: [15.7640, 108.1240], fame: 5, minutes: 150, tags: [history, architecture, religion], setting: outdoor, price: 1, hours: "06:30-17:00", best: morning, effort: moderate,
          why: "Brick towers among bomb craters", about: "Temples to Shiva built over nine centuries, reached by electric buggy from the gate." }
      - { name: My Son Museum, is: museum, at: [15.7740, 108.1095], fame: 2, minutes: 30, tags: [history], setting: indoor, price: 0, hours: "07:00-17:00",
          why: "What stood here before 1969", about: "Inscriptions, plans and old photographs beside the ticket office." }
  - name: Da Nang
    aka: [Đà Nẵng]
    at: [16.0500, 108.2450]
    by: taxi
    minutes: 40
    around: taxi
    how: "Take the coast road north, stopping at the Marble Mountains on the way."
    about: "The big modern city next door, with cave temples and the best Cham art."
    sights:
      - { name: Marble Mountains, aka: [Ngũ Hành Sơn], is: temple, at: [16.0035, 108.2635], fame: 4, minutes: 110, tags: [religion, nature, views], setting: mixed, price: 1, hours: "07:00-17:00", effort: moderate, kids: great,
          why: "Buddhas in sunlit caverns", about: "A lift and slippery steps lead to pagodas and grottoes inside Thuy Son." }
      - { name: Museum of Cham Sculpture, is: museum, at: [16.0603, 108.2233], fame: 3, minutes: 70, tags: [art, history], setting: indoor, price: 1, hours: "07:30-17:00", kids: dull,
          why: "Sandstone dancers and gods", about: "Altars and statues gathered from My Son and other sites since 1915." }
      - { name: Linh Ung Pagoda, aka: [Lady Buddha], is: temple, at: [16.1003, 108.2778], fame: 3, minutes: 60, tags: [religion, views], setting: outdoor, price: 0, hours: "06:00-19:00",
          why: "A 67 m goddess watching the bay", about: "Bonsai courts on the slope of the forested Son Tra peninsula." }
    eateries:
      - { name: Banh Xeo Ba Duong, at: [16.0588, 108.2162], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Sizzling pancakes at an alley's end" }
  - name: Ba Na Hills
    at: [15.9970, 107.9950]
    by: taxi
    minutes: 110
    around: cable-car
    how: "Drive about 80 minutes to the base station; one ticket covers the cable cars and the park."
    about: "A French hill station remade as a theme park, often in cloud."
    sights:
      - { name: Golden Bridge, aka: [Cầu Vàng], is: landmark, at: [15.9950, 107.9965], fame: 4, minutes: 60, tags: [views, architecture], setting: outdoor, price: 3, hours: "08:00-18:00", best: morning,
          why: "A walkway held in two giant hands", about: "A 150 m curve high on the mountainside, crowded from 9 onwards." }
      - { name: French Village and Fantasy Park, is: theme-park, at: [15.9977, 107.9885], fame: 3, minutes: 180, tags: [adventure, views], setting: mixed, price: 0, hours: "08:30-17:00", kids: great,
          why: "Mock châteaux and a toboggan run", about: "Street shows outside, and three floors of rides and games within." }
