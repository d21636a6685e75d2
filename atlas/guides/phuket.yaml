name: Phuket
aka: [Phuket Town, Ko Phuket, Patong]
depth: full
country: TH
region: asia
timeZone: Asia/Bangkok
at: [7.8230, 98.3010]
categories: [beach]
rhythm: beach
tagline: Andaman bays and a tin barons' town
expect: >-
  Thailand's largest island has a string of sandy bays down its west coast, a Chinese merchants' town with its own cooking, and boats to limestone islands.
  Patong is loud and seedy after dark, while Kata, Kamala and Nai Harn suit families.
  From May to October the monsoon brings rips that kill swimmers every year, so obey the red flags.
  Roads are hilly and congested, and taxis cost far more than in Bangkok.
highlights: [Canoeing among the stacks of Phang Nga Bay, Shophouses and Hokkien noodles in the Old Town, Sunset from Promthep Cape, A slow afternoon on Kata Noi]
bestMonths: [11, 12, 1, 2, 3, 4]
nights: [4, 8]
climate:
  highC: [32, 33, 34, 34, 33, 32, 32, 32, 31, 31, 31, 31]
  lowC: [24, 24, 25, 26, 26, 26, 25, 25, 25, 25, 25, 24]
  rainDays: [4, 3, 6, 11, 18, 17, 18, 18, 20, 21, 14, 8]
transport:
  mode: taxi
  kmh: 27
  accessMinutes: 8
  advice: >-
    Book cars on Grab or Bolt, and agree any tuk-tuk fare before you climb in.
    The Smart Bus runs down the west coast from the airport to Rawai, and blue songthaews link the beaches with Phuket Town until late afternoon.
    The hill roads are a bad place to learn to ride a scooter.
areas:
  - { name: Kata and Karon, aka: [Kata, Karon], at: [7.8280, 98.2990], stay: true, about: "Neighbouring family resorts on three of the best swimming beaches." }
  - { name: Patong, at: [7.8940, 98.2980], stay: true, about: "The party town, with malls, bars and the most hotel rooms." }
  - { name: Phuket Town, aka: [Old Town], at: [7.8845, 98.3890], stay: true, about: "The capital, with no beach but the best food and the oldest streets." }
  - { name: Chalong, at: [7.8350, 98.3400], about: "Temples, boxing camps and a yacht anchorage around a busy junction." }
  - { name: Rawai, aka: [Nai Harn], at: [7.7750, 98.3180], stay: true, about: "The southern tip, with longtail boats, fish stalls and small coves." }
  - { name: Kamala and Bang Tao, aka: [Surin, Laguna], at: [7.9700, 98.2830], stay: true, about: "Quieter and dearer resorts north of Patong." }
  - { name: Thalang, aka: [Nai Yang], at: [8.0500, 98.3400], about: "The rural north of rubber plantations, forest and long empty shores." }
  - { name: Cape Panwa, at: [7.8070, 98.4050], about: "A sheltered headland south of the capital." }
hubs:
  - { name: Phuket International Airport, is: airport, code: HKT, at: [8.1080, 98.3065], by: taxi, minutes: 80, how: "A taxi to Kata takes well over an hour, and the Smart Bus about two." }
  - { name: Rassada Pier, is: port, at: [7.8722, 98.4150], by: taxi, minutes: 45, how: "Ferries for Phi Phi and Lanta leave from the east edge of Phuket Town." }
  - { name: Phuket Bus Terminal 2, is: coach, at: [7.9175, 98.3960], by: taxi, minutes: 50, how: "Coaches from Bangkok and Krabi stop 4 km north of the Old Town." }
dishes:
  - { name: moo hong, for: meal, about: "Pork belly braised with soy, garlic and black pepper." }
  - { name: mee Hokkien, for: meal, about: "Thick yellow noodles fried with seafood and topped with a soft egg." }
  - { name: crab curry, for: meal, about: "Lumps of crab in a hot turmeric and coconut sauce, with rice vermicelli." }
  - { name: roti with curry, for: meal, diets: [halal], about: "The Muslim breakfast of flaky griddled bread and a bowl of chicken or beef curry." }
  - { name: o-aew, for: snack, about: "Shaved ice over soft seed jelly, red beans and syrup." }
sights:
  - { name: Phuket Old Town, aka: [Thalang Road, Soi Romanee], is: quarter, area: Phuket Town, at: [7.8848, 98.3890], fame: 5, minutes: 120, tags: [architecture, history, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Painted shophouses built on tin money", about: "Arcaded streets of herbalists, fabric shops, shrines and cafés around Thalang Road." }
  - { name: Kata Beach, aka: [Hat Kata], is: beach, area: Kata and Karon, at: [7.8205, 98.2975], fame: 5, minutes: 180, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Winter swimming, summer surf", about: "A gently shelving bay between wooded headlands, with boards for hire at the south end." }
  - { name: Promthep Cape, aka: [Laem Phromthep], is: viewpoint, area: Rawai, at: [7.7620, 98.3053], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sundown at the island's southern tip", about: "A grassy point with sugar palms, a lighthouse and a shrine ringed with model elephants.", tip: "Coaches fill the car park in the last hour of light." }
  - { name: Wat Chalong, aka: [Wat Chaithararam], is: temple, area: Chalong, at: [7.8467, 98.3369], fame: 4, minutes: 60, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "Phuket's most revered temple", about: "Gilded halls and a tall relic tower, where answered prayers are repaid with firecrackers.", tip: "Cover shoulders and knees." }
  - { name: Patong Beach, aka: [Hat Patong], is: beach, area: Patong, at: [7.8960, 98.2955], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "The busiest sand on the island", about: "Nearly 3 km of loungers, parasails and massage mats in front of the main resort." }
  - { name: Bangla Road, aka: [Soi Bangla], is: nightlife, area: Patong, at: [7.8935, 98.2970], fame: 4, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "19:00-02:00", best: evening, kids: "no",
      why: "Four hundred metres of neon and noise", about: "Beer bars, cover bands, clubs and go-go bars on a street closed to cars each night.", tip: "Touts' free shows end in very large drinks bills." }
  - { name: Nai Harn Beach, is: beach, area: Rawai, at: [7.7765, 98.3055], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A bay that a monastery kept unbuilt", about: "Clear water and casuarina shade, with a lake and food stalls behind." }
  - { name: Kata Noi Beach, is: beach, area: Kata and Karon, at: [7.8075, 98.2988], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Kata's quieter neighbour", about: "Fine sand at the end of a dead-end road, with some snorkelling off the rocks." }
  - { name: Sunday Walking Street, aka: [Lard Yai], is: market, area: Phuket Town, at: [7.8847, 98.3905], fame: 4, minutes: 90, tags: [food, shopping, local-life], setting: outdoor, price: 0, hours: "Su 16:00-22:00", best: evening,
      why: "Thalang Road given over to stalls", about: "Local sweets, crafts and buskers under floodlit shopfronts, shoulder to shoulder by 19:00." }
  - { name: Phuket Elephant Sanctuary, is: zoo, area: Thalang, at: [8.0270, 98.3930], fame: 4, minutes: 210, tags: [animals, nature], setting: outdoor, price: 4, hours: "09:30-13:00,13:30-17:00", kids: great, book: required,
      why: "Retired elephants, left to roam", about: "Former logging and trekking animals are watched from a canopy walkway, with no riding or bathing.", tip: "Visits start at set times from an office in Paklok, so follow your booking's directions." }
  - { name: Karon Viewpoint, aka: [Kata Viewpoint], is: viewpoint, area: Kata and Karon, at: [7.7973, 98.3022], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Three bays in one photograph", about: "A roadside pavilion looking north over Kata Noi, Kata and Karon." }
  - { name: Karon Beach, is: beach, area: Kata and Karon, at: [7.8440, 98.2935], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Squeaking sand with room to spare", about: "A long open strand that seldom feels full, and has the worst rips in the monsoon." }
  - { name: Freedom Beach, is: beach, area: Patong, at: [7.8750, 98.2755], fame: 3, minutes: 180, tags: [beach, nature], setting: outdoor, price: 1, hours: "Nov-Apr 09:00-17:00", effort: hard,
      why: "A white cove with no road to it", about: "Reached by a steep forest path or by longtail from the south end of Patong." }
  - { name: Thai Hua Museum, is: museum, area: Phuket Town, at: [7.8853, 98.3860], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "How Hokkien miners made the town", about: "A Chinese school of 1934 with rooms on migration, weddings and food." }
  - { name: Chinpracha House, aka: [Baan Chinpracha], is: museum, area: Phuket Town, at: [7.8856, 98.3838], fame: 2, minutes: 40, tags: [history, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:30", kids: dull,
      why: "A tin family's mansion, still lived in", about: "Italian tiles and Chinese furniture around an open courtyard pool, dating from 1903." }
  - { name: Phuket FantaSea, is: show, area: Kamala and Bang Tao, at: [7.9565, 98.2875], fame: 3, minutes: 120, tags: [music], setting: mixed, price: 3, hours: "Tu,Fr,Su 20:30-22:30", best: evening, kids: great, book: advised,
      why: "Thai legend on a Las Vegas scale", about: "A stage spectacle of dancers, acrobats and pyrotechnics, which also uses performing elephants." }
  - { name: Simon Cabaret, is: show, area: Patong, at: [7.8790, 98.2915], fame: 3, minutes: 70, tags: [music, nightlife], setting: indoor, price: 2, hours: "18:00-19:10,19:30-20:40,21:00-22:10", best: evening, book: advised,
      why: "Feathers, sequins and lip-synching", about: "A transgender revue running since 1991, with about three performances a night." }
  - { name: Banzaan Market, is: market, area: Patong, at: [7.8910, 98.3018], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-17:00", best: morning,
      why: "Mangosteens and tanks of lobster", about: "Patong's covered produce hall, where cooks upstairs will fry what you buy below." }
  - { name: Khao Rang, aka: [Rang Hill], is: viewpoint, area: Phuket Town, at: [7.8925, 98.3800], fame: 2, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The town and Chalong Bay from above", about: "A hilltop park with a viewing deck, joggers and thieving macaques." }
  - { name: Aquaria Phuket, is: aquarium, area: Phuket Town, at: [7.8890, 98.3665], fame: 2, minutes: 100, tags: [animals], setting: indoor, price: 3, hours: "10:30-18:00", kids: great,
      why: "Sharks and otters for a wet day", about: "A large modern aquarium in the basement of the Central Floresta mall." }
  - { name: Phuket Aquarium, is: aquarium, area: Cape Panwa, at: [7.8030, 98.4077], fame: 2, minutes: 70, tags: [animals, science], setting: indoor, price: 1, hours: "08:30-16:30", kids: great,
      why: "Andaman fish at a research station", about: "A modest state-run collection with a short tunnel tank and a seafront walk outside." }
  - { name: Surin Beach, is: beach, area: Kamala and Bang Tao, at: [7.9755, 98.2783], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Clear water under a row of palms", about: "A short, steeply shelving bay with grilled-chicken stalls behind the sand." }
  - { name: Nai Yang Beach, is: beach, area: Thalang, at: [8.0890, 98.2975], fame: 2, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Where Thai families come to picnic", about: "A reef-sheltered curve on the edge of Sirinat National Park, close to the airport." }
  - { name: Phuket Art Village, is: gallery, area: Rawai, at: [7.7925, 98.3190], fame: 1, minutes: 40, tags: [art], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "Studios built from driftwood", about: "A handful of painters and sculptors work and sell in home-made houses on a back lane." }
eateries:
  - { name: Raya, area: Phuket Town, at: [7.8860, 98.3910], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "10:00-21:30", book: advised, why: "Crab curry in a creaking mansion" }
  - { name: One Chun, area: Phuket Town, at: [7.8858, 98.3906], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "10:00-22:00", why: "Moo hong among old radios and clocks" }
  - { name: Tu Kab Khao, area: Phuket Town, at: [7.8833, 98.3880], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Family recipes on Phang Nga Road" }
  - { name: Mee Ton Poe, area: Phuket Town, at: [7.8795, 98.3922], cuisine: [noodles], price: 1, serves: [lunch], hours: "10:00-18:00", why: "Hokkien noodles by the clock tower" }
  - { name: Lock Tien, area: Phuket Town, at: [7.8862, 98.3873], cuisine: [thai, street-food], price: 1, serves: [lunch, snack], hours: "We-Mo 09:00-16:30", why: "An old food court of local snacks" }
  - { name: Roti Taew Nam, area: Phuket Town, at: [7.8846, 98.3912], cuisine: [thai-muslim], price: 1, serves: [breakfast], diets: [halal], hours: "07:00-12:00", why: "Charcoal-fried roti with an egg on top" }
  - { name: Blue Elephant Phuket, area: Phuket Town, at: [7.8860, 98.3846], cuisine: [thai], price: 4, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:30,18:00-22:00", book: advised, why: "Royal cooking in a governor's house" }
  - { name: Tunk-Ka Cafe, area: Phuket Town, at: [7.8930, 98.3795], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Tables in the treetops of Rang Hill" }
  - { name: Kan Eang at Pier, area: Chalong, at: [7.8205, 98.3438], cuisine: [seafood, thai], price: 3, serves: [lunch, dinner], hours: "10:30-22:30", kids: great, why: "Grilled fish facing the moorings" }
  - { name: Mor Mu Dong, area: Chalong, at: [7.8410, 98.3670], cuisine: [thai, seafood], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Stuffed mackerel in mangrove huts" }
  - { name: Nikita's, area: Rawai, at: [7.7728, 98.3240], cuisine: [thai, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00", kids: great, why: "Curries and pizza beside the longtails" }
  - { name: The Boathouse, area: Kata and Karon, at: [7.8148, 98.2992], cuisine: [french, thai], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "A serious wine list on Kata Beach" }
  - { name: Mom Tri's Kitchen, area: Kata and Karon, at: [7.8110, 98.2980], cuisine: [thai, international], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised, why: "A garden terrace over Kata Noi" }
  - { name: On the Rock, area: Kata and Karon, at: [7.8300, 98.2935], cuisine: [seafood, thai], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Prawns on the boulders at Karon's end" }
  - { name: No. 6 Restaurant, area: Patong, at: [7.8940, 98.2993], cuisine: [thai], price: 1, serves: [lunch, dinner], hours: "09:00-23:00", why: "Quick stir-fries at shared tables" }
  - { name: Baan Rim Pa, area: Patong, at: [7.9135, 98.2935], cuisine: [thai], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised, why: "Palace dishes above Kalim Bay" }
dayTrips:
  - name: Phang Nga Bay
    at: [8.2745, 98.5012]
    by: ferry
    minutes: 135
    around: ferry
    how: "Tours collect from hotels and sail from Ao Po or a nearby marina. The bay is sheltered enough for most monsoon days."
    about: "Limestone towers and hidden lagoons in shallow green water."
    sights:
      - { name: James Bond Island, aka: [Khao Phing Kan, Ko Tapu], is: nature, at: [8.2745, 98.5012], fame: 5, minutes: 45, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-17:00",
          why: "The rock spike from the 1974 film", about: "A small, crowded landing facing the pinnacle seen in The Man with the Golden Gun." }
      - { name: Ko Panak sea caves, aka: [Ko Phanak], is: boat, at: [8.1880, 98.4890], fame: 4, minutes: 90, tags: [adventure, nature], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, book: required,
          why: "By canoe into a roofless lagoon", about: "Guides paddle through bat-hung tunnels that are passable only at the right tide." }
      - { name: Ko Panyi, aka: [Koh Panyee], is: quarter, at: [8.3355, 98.5035], fame: 3, minutes: 60, tags: [local-life], setting: outdoor, price: 0, hours: "09:00-17:00",
          why: "A stilt village with a floating pitch", about: "Muslim fishing families live over the water beneath a single cliff and a gold-domed mosque." }
  - name: Phi Phi Islands
    at: [7.7380, 98.7700]
    by: ferry
    minutes: 120
    around: ferry
    how: "Speedboat tours cross in about an hour and the Rassada ferry in two. It is rough from May to October."
    about: "Two sheer-sided islands with very clear water and a great many boats."
    sights:
      - { name: Maya Bay, is: beach, at: [7.6780, 98.7660], fame: 4, minutes: 60, tags: [beach, nature], setting: outdoor, price: 2, hours: "07:00-17:00; Aug-Sep off",
          why: "The cliff-ringed cove of The Beach", about: "Entered on foot from the back of the island, with swimming banned to protect young reef sharks." }
      - { name: Pileh Lagoon, is: boat, at: [7.6835, 98.7680], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great,
          why: "A swim between hundred-metre walls", about: "A flooded canyon on Phi Phi Leh where the boats stop over pale sand." }
      - { name: Phi Phi Viewpoint, is: viewpoint, at: [7.7435, 98.7790], fame: 3, minutes: 75, tags: [views], setting: outdoor, price: 1, hours: "06:00-18:30", effort: hard,
          why: "Twin bays either side of a sandbar", about: "A hot half-hour of steps above Tonsai village." }
  - name: Racha and Coral islands
    at: [7.6700, 98.3700]
    by: ferry
    minutes: 60
    around: ferry
    how: "Speedboats leave Chalong Pier at about 9 and usually call at both."
    about: "The nearest good snorkelling, due south of Phuket."
    sights:
      - { name: Patok Beach, aka: [Ko Racha Yai], is: beach, at: [7.6080, 98.3660], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
          why: "Flour-white sand in a deep bay", about: "Racha Yai's main beach; boats switch to the east side when the monsoon swell runs." }
      - { name: Banana Beach on Coral Island, aka: [Ko He], is: beach, at: [7.7450, 98.3810], fame: 2, minutes: 120, tags: [beach, sport], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great,
          why: "Reef fish in waist-deep water", about: "A managed beach with kayaks and bamboo pavilions, where hornbills often visit." }
