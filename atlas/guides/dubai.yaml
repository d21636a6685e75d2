name: Dubai
aka: [Dubayy, Dubaï]
depth: full
country: AE
region: middle-east
timeZone: Asia/Dubai
at: [25.1990, 55.2740]
categories: [city]
tagline: Record towers between sea and sand
expect: >-
  Dubai stretches for 30 kilometres along one motorway, from the souks on the Creek to the beach towers of the Marina, so plan each day around one district.
  It is easy with children, but tickets are dear, and from June to September it is too hot to be outdoors by day.
  Laws on drink, drugs, photography and public behaviour are strict, and hours shift in Ramadan. Conflict in the Gulf has disrupted flights and prompted official warnings, so read your government's current advice.
highlights:
  - The view from the Burj Khalifa
  - A wooden abra across the Creek
  - Gold and spices in Deira
  - Sunset on the dunes
  - A day at Abu Dhabi's mosque and Louvre
bestMonths: [11, 12, 1, 2, 3]
nights: [3, 5]
climate:
  highC: [24, 26, 29, 34, 38, 40, 42, 42, 39, 36, 31, 26]
  lowC: [15, 16, 19, 22, 26, 29, 31, 31, 29, 25, 21, 17]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 0, 0, 1, 2]
transport:
  mode: taxi
  kmh: 32
  accessMinutes: 10
  advice: >-
    The metro's red line links the airport, the Creek, Downtown and the Marina, and needs a Nol card, which also pays for the tram and buses.
    Stations are often a long walk from the door, so most visitors also use metered taxis or the Careem app. Roads clog from about five until eight.
  links:
    - [Bur Dubai, Deira, ferry, 20]
    - [Palm Jumeirah, Dubai Marina, taxi, 25]
    - [Palm Jumeirah, Umm Suqeim, taxi, 25]
areas:
  - { name: Downtown, aka: [Downtown Dubai], at: [25.1990, 55.2750], stay: true, about: "Hotels around the tallest tower, its lake and its mall." }
  - { name: Bur Dubai, aka: [Al Fahidi], at: [25.2630, 55.2970], stay: true, about: "The old south bank of the Creek, with cheaper rooms and Indian cooking." }
  - { name: Deira, at: [25.2700, 55.3000], about: "The trading bank, where dhows are still loaded by hand." }
  - { name: Zabeel, aka: [Trade Centre, Karama], at: [25.2300, 55.2960], about: "Parks and exhibition halls between the old city and the new." }
  - { name: Jumeirah, at: [25.2250, 55.2600], about: "Low villas and mosques along the shore." }
  - { name: Umm Suqeim, at: [25.1420, 55.1950], stay: true, about: "Public beaches and resorts beside the Burj Al Arab." }
  - { name: Dubai Marina, aka: [JBR], at: [25.0790, 55.1360], stay: true, about: "A walkable cluster of towers between a canal and a beach." }
  - { name: Palm Jumeirah, at: [25.1220, 55.1280], stay: true, about: "The artificial island, with a monorail up its trunk." }
  - { name: Al Quoz, aka: [Al Barsha], at: [25.1320, 55.2150], about: "Warehouses and showrooms inland of Sheikh Zayed Road." }
  - { name: Al Jaddaf, at: [25.2270, 55.3350], about: "Former boatyards and parkland on the upper Creek." }
  - { name: Dubailand, at: [25.0650, 55.2760], about: "Seasonal attractions on the desert ring road." }
hubs:
  - { name: Dubai International Airport, is: airport, code: DXB, at: [25.2487, 55.3528], by: taxi, minutes: 25, how: "Use the official taxi rank, or the red line from Terminal 1 or 3." }
  - { name: Al Maktoum International Airport, aka: [Dubai World Central], is: airport, code: DWC, at: [24.8870, 55.1600], by: taxi, minutes: 55, how: "There is no metro, so take a taxi for the long run north." }
  - { name: Port Rashid, aka: [Mina Rashid], is: port, at: [25.2650, 55.2760], by: taxi, minutes: 25, how: "Taxis wait outside the cruise terminal." }
dishes:
  - { name: machboos, for: meal, diets: [halal], about: "Rice cooked with lamb, chicken or fish and dried limes." }
  - { name: harees, for: meal, diets: [halal], about: "Wheat and meat beaten to a porridge, served at weddings and in Ramadan." }
  - { name: shawarma, for: snack, diets: [halal], about: "Spit-roast chicken rolled with garlic sauce, pickles and chips." }
  - { name: regag, for: snack, about: "Wafer-thin bread scraped over a hotplate and spread with egg and cheese." }
  - { name: luqaimat, for: snack, diets: [vegetarian], about: "Fried dough balls in date syrup and sesame." }
  - { name: karak chai, for: drink, diets: [vegetarian], about: "Cardamom tea boiled with evaporated milk and sold from hatches for a coin or two." }
sights:
  - { name: Burj Khalifa, aka: [At the Top], is: viewpoint, area: Downtown, at: [25.1972, 55.2760], fame: 5, minutes: 105, tags: [views, architecture], setting: mixed, price: 3, hours: "09:00-23:00", best: sunset, kids: great, book: required,
      why: "Decks on the world's tallest building", about: "The standard ticket reaches floors 124 and 125 of the 828-metre tower.", tip: "The entrance is on the lower ground floor of Dubai Mall, and dusk slots cost more." }
  - { name: Dubai Fountain, aka: [The Dubai Fountain], is: show, area: Downtown, at: [25.1953, 55.2765], fame: 5, minutes: 40, tags: [views, music], setting: outdoor, price: 0, hours: "18:00-23:00", best: evening, kids: great,
      why: "Water fired 140 metres into the air", about: "Jets dance to a different song every half-hour on the lake below the tower." }
  - { name: Dubai Mall, aka: [The Dubai Mall], is: shop, area: Downtown, at: [25.1985, 55.2796], fame: 4, minutes: 110, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-23:00",
      why: "1,200 shops, a rink and a dinosaur", about: "It is large enough to need a map, and the walkway from the metro alone takes 15 minutes." }
  - { name: Al Fahidi Historical Neighbourhood, aka: [Al Bastakiya], is: quarter, area: Bur Dubai, at: [25.2637, 55.3000], fame: 5, minutes: 70, tags: [history, architecture, art], setting: outdoor, price: 0, hours: "08:00-20:00", best: morning,
      why: "Wind towers from before the oil", about: "Persian merchants built these coral and gypsum houses, now galleries and courtyard cafés." }
  - { name: Abra across Dubai Creek, is: boat, area: Bur Dubai, at: [25.2650, 55.2953], fame: 4, minutes: 20, tags: [local-life, views], setting: outdoor, price: 1, hours: "06:00-23:00", kids: great,
      why: "A wooden ferry for a coin or two", about: "Boats leave when their bench is full, and the driver collects cash on board." }
  - { name: Gold Souk, aka: [Dubai Gold Souk], is: market, area: Deira, at: [25.2701, 55.2975], fame: 4, minutes: 45, tags: [shopping], setting: mixed, price: 0, hours: "10:00-21:30; Fr 16:00-21:30",
      why: "Windows solid with bridal gold", about: "Hundreds of jewellers sell by the day's weight price, and only the making charge is negotiable." }
  - { name: Spice Souk, aka: [Dubai Spice Souk], is: market, area: Deira, at: [25.2676, 55.2969], fame: 4, minutes: 35, tags: [food, shopping], setting: mixed, price: 0, hours: "09:00-21:30; Fr 16:00-21:30", best: morning,
      why: "Frankincense, saffron and dried limes", about: "A few roofed lanes of very insistent sellers, across the road from the dhow wharf." }
  - { name: Museum of the Future, is: museum, area: Zabeel, at: [25.2191, 55.2819], fame: 3, minutes: 25, tags: [science, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A steel ring cut with calligraphy", about: "The windows of the hollow oval spell out the ruler's words, and are best seen from beside Emirates Towers.", tip: "This stop is for the outside. The galleries are due for renewal, so check the booking site before counting on going in." }
  - { name: Dubai Frame, is: viewpoint, area: Zabeel, at: [25.2355, 55.3004], fame: 4, minutes: 70, tags: [views, architecture], setting: indoor, price: 2, hours: "09:00-21:00", kids: great,
      why: "Old city on one side, new on the other", about: "A glass-floored bridge forms the top of a 150-metre gilded picture frame." }
  - { name: Souk Madinat Jumeirah, aka: [Madinat Jumeirah], is: shop, area: Umm Suqeim, at: [25.1335, 55.1853], fame: 4, minutes: 75, tags: [shopping, views], setting: mixed, price: 0, hours: "10:00-23:00",
      why: "Canals with the sail-shaped hotel behind", about: "A resort's cooled version of a bazaar, with licensed terraces on the water." }
  - { name: Dubai Marina Walk, is: quarter, area: Dubai Marina, at: [25.0775, 55.1395], fame: 4, minutes: 70, tags: [views, architecture, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Yachts at the bottom of a lit canyon", about: "Seven kilometres of promenade circle a dug canal, from which dinner dhows set out." }
  - { name: Sunset Beach and Burj Al Arab view, aka: [Umm Suqeim Beach, Burj Al Arab], is: beach, area: Umm Suqeim, at: [25.1475, 55.1950], fame: 4, minutes: 55, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The famous sail from public sand", about: "The hotel itself is private, and this is the nearest free shore." }
  - { name: Aquaventure, aka: [Aquaventure World, Atlantis The Palm], is: theme-park, area: Palm Jumeirah, at: [25.1335, 55.1200], fame: 4, minutes: 330, tags: [adventure, beach], setting: outdoor, price: 4, hours: "10:00-17:30", kids: great, book: advised,
      why: "More slides than fit in a day", about: "The Atlantis hotel's water park has three towers, long rapids and its own beach." }
  - { name: The View at The Palm, is: viewpoint, area: Palm Jumeirah, at: [25.1137, 55.1398], fame: 3, minutes: 60, tags: [views], setting: mixed, price: 3, hours: "09:00-20:00", daylight: true, book: advised,
      why: "High enough to see the fronds", about: "The 52nd floor of the Palm Tower shows the island's shape, which is invisible from the ground." }
  - { name: Dubai Aquarium, aka: [Dubai Aquarium and Underwater Zoo], is: aquarium, area: Downtown, at: [25.1976, 55.2787], fame: 3, minutes: 80, tags: [animals], setting: indoor, price: 3, hours: "10:00-22:00", kids: great,
      why: "Sharks and a five-metre crocodile", about: "The main tank can be seen free from the mall, and the ticket adds a tunnel and upper galleries." }
  - { name: Jumeirah Mosque, is: mosque, area: Jumeirah, at: [25.2340, 55.2655], fame: 3, minutes: 90, tags: [religion, architecture], setting: indoor, price: 2, hours: "Sa-Th 09:30-11:15,13:30-15:15",
      why: "Ask anything about Islam", about: "Guided visits at 10 and 2 begin with coffee and dates, and suitable clothes are lent." }
  - { name: Al Shindagha Museum, is: museum, area: Bur Dubai, at: [25.2672, 55.2895], fame: 3, minutes: 135, tags: [history, local-life], setting: mixed, price: 2, hours: "10:00-20:00", kids: great,
      why: "Pearls, perfume and the ruler's house", about: "Restored homes at the mouth of the Creek each take one side of Emirati life." }
  - { name: Dubai Miracle Garden, is: garden, area: Dubailand, at: [25.0600, 55.2445], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 2, hours: "Oct 15-Apr 09:00-21:00", kids: great,
      why: "An airliner covered in petunias", about: "Millions of flowers are trained over arches, castles and cartoon figures each cool season." }
  - { name: Global Village, is: theme-park, area: Dubailand, at: [25.0700, 55.3070], fame: 3, minutes: 170, tags: [food, shopping], setting: outdoor, price: 1, hours: "Oct 20-Apr 16:00-24:00", best: evening, kids: great,
      why: "A winter fair of many nations", about: "Residents come for Yemeni honey, Thai snacks and rides among plaster landmarks.", tip: "Tuesdays are normally kept for families, couples and women." }
  - { name: JBR Beach, aka: [Jumeirah Beach Residence], is: beach, area: Dubai Marina, at: [25.0785, 55.1325], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A swim at the foot of the towers", about: "Lifeguarded sand with showers, an inflatable course and restaurants directly behind." }
  - { name: Kite Beach, is: beach, area: Umm Suqeim, at: [25.1630, 55.2075], fame: 3, minutes: 110, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Paddleboards and a running track", about: "A long open beach with volleyball nets and food kiosks." }
  - { name: Alserkal Avenue, is: gallery, area: Al Quoz, at: [25.1417, 55.2255], fame: 3, minutes: 100, tags: [art, shopping], setting: mixed, price: 0, hours: "Mo-Sa 10:00-19:00",
      why: "The Gulf's best dealers, in sheds", about: "Arab, Iranian and South Asian art shares an industrial compound with an art-house cinema." }
  - { name: Ski Dubai, aka: [Mall of the Emirates], is: activity, area: Al Quoz, at: [25.1173, 55.1985], fame: 3, minutes: 140, tags: [sport, adventure], setting: indoor, price: 4, hours: "10:00-23:00", kids: great,
      why: "Real snow inside a shopping centre", about: "A 400-metre slope and a toboggan park, with coats and boots provided." }
  - { name: Sky Views Observatory, is: viewpoint, area: Downtown, at: [25.2017, 55.2705], fame: 3, minutes: 55, tags: [views, adventure], setting: indoor, price: 2, hours: "10:30-21:00",
      why: "A glass slide 220 metres up", about: "The bridge between two hotel towers looks straight at the Burj Khalifa." }
  - { name: Textile Souk, aka: [Old Souk], is: market, area: Bur Dubai, at: [25.2643, 55.2955], fame: 3, minutes: 35, tags: [shopping, local-life], setting: mixed, price: 0, hours: "10:00-21:30; Fr 16:00-21:30",
      why: "Shawls under a timber arcade", about: "Sindhi and Gujarati cloth wholesalers have traded here for a century." }
  - { name: Al Seef, is: quarter, area: Bur Dubai, at: [25.2625, 55.3060], fame: 3, minutes: 55, tags: [views, shopping], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "Lanterns along the Creek", about: "A waterfront of 2017 carefully distressed to look a hundred years older." }
  - { name: Jameel Arts Centre, is: gallery, area: Al Jaddaf, at: [25.2292, 55.3405], fame: 2, minutes: 70, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Mo 10:00-20:00; Fr 12:00-20:00",
      why: "White galleries and desert gardens", about: "A non-profit space for contemporary work, with a sculpture park on the quay." }
  - { name: Etihad Museum, is: museum, area: Jumeirah, at: [25.2412, 55.2693], fame: 2, minutes: 80, tags: [history, architecture], setting: indoor, price: 1, hours: "10:00-20:00", kids: dull,
      why: "Where the emirates united in 1971", about: "Underground halls lie beside the round pavilion in which the rulers signed." }
  - { name: Mohammed Bin Rashid Library, is: landmark, area: Al Jaddaf, at: [25.2215, 55.3405], fame: 2, minutes: 60, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-21:00; Fr 14:00-21:00",
      why: "Rare atlases in a giant book stand", about: "The seventh floor displays early Qur'ans and European first editions." }
  - { name: Coffee Museum, is: museum, area: Bur Dubai, at: [25.2636, 55.3003], fame: 2, minutes: 30, tags: [food, history], setting: indoor, price: 1, hours: "Mo-Th,Sa 09:00-17:00",
      why: "Beaked pots and an Ethiopian brew", about: "A collector's grinders and roasters fill one old house." }
  - { name: Waterfront Market, is: market, area: Deira, at: [25.2915, 55.3235], fame: 2, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-22:00", best: morning,
      why: "Gulf fish and dozens of kinds of date", about: "The city's fish market moved to these cooled halls, where restaurants will grill what you buy." }
  - { name: The Green Planet, is: zoo, area: Downtown, at: [25.2060, 55.2605], fame: 2, minutes: 85, tags: [animals, nature], setting: indoor, price: 3, hours: "10:00-18:00", kids: great,
      why: "Sloths and toucans in a glass cube", about: "A ramp winds down around an artificial rainforest tree at City Walk." }
  - { name: Bluewaters Island, is: quarter, area: Dubai Marina, at: [25.0800, 55.1225], fame: 2, minutes: 55, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The Marina skyline from offshore", about: "A footbridge leads to the base of Ain Dubai, a 250-metre wheel that runs only in some periods." }
  - { name: Zabeel Park, is: park, area: Zabeel, at: [25.2345, 55.2975], fame: 2, minutes: 50, tags: [nature, local-life], setting: outdoor, price: 1, hours: "08:00-22:00", kids: great,
      why: "Picnic lawns under the Frame", about: "Palms, playgrounds and barbecue pits, paid for at the gate with a Nol card." }
  - { name: Creek Park, aka: [Dubai Creek Park], is: park, area: Al Jaddaf, at: [25.2375, 55.3235], fame: 1, minutes: 65, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-22:00", kids: great,
      why: "Shade and pedal carts by the water", about: "One of the city's older parks runs between two bridges." }
  - { name: Queen Elizabeth 2, aka: [QE2], is: museum, area: Bur Dubai, at: [25.2590, 55.2800], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00", book: advised,
      why: "Tour the retired Cunard liner", about: "Now a hotel moored at Port Rashid, she keeps many of her original rooms." }
  - { name: Dubai Water Canal, aka: [Tolerance Bridge], is: viewpoint, area: Downtown, at: [25.1885, 55.2470], fame: 1, minutes: 40, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A curved bridge facing Downtown", about: "Quiet towpaths line a channel cut through to the sea in 2016." }
  - { name: Gate Village, aka: [DIFC], is: gallery, area: Downtown, at: [25.2135, 55.2825], fame: 2, minutes: 55, tags: [art, architecture], setting: mixed, price: 0, hours: "Mo-Fr 10:00-19:00", kids: dull,
      why: "Sculpture among the bankers", about: "Auction houses and galleries occupy terraces beside the financial centre's arch." }
  - { name: Crossroads of Civilizations Museum, is: museum, area: Bur Dubai, at: [25.2650, 55.2870], fame: 1, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Mo-Th,Sa 09:00-17:00", kids: dull,
      why: "One Emirati's cabinet of antiquities", about: "Manuscripts, Kaaba cloth and Mesopotamian pieces in a sheikh's former home." }
  - { name: Dubai Butterfly Garden, is: zoo, area: Dubailand, at: [25.0620, 55.2460], fame: 1, minutes: 50, tags: [animals], setting: indoor, price: 2, hours: "09:00-18:00", kids: great,
      why: "Butterflies that land on your sleeve", about: "Cooled domes next to the Miracle Garden stay open through the summer." }
eateries:
  - { name: Arabian Tea House, area: Bur Dubai, at: [25.2633, 55.2998], cuisine: [emirati], price: 2, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian], hours: "07:30-22:30", kids: great, why: "Emirati breakfast trays in a courtyard" }
  - { name: Al Ustad Special Kabab, area: Bur Dubai, at: [25.2607, 55.2970], cuisine: [iranian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:00-16:00,18:30-24:00; Fr 18:30-24:00", why: "Yoghurt-marinated kebabs since 1978" }
  - { name: Bayt Al Wakeel, area: Bur Dubai, at: [25.2647, 55.2945], cuisine: [middle-eastern], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00", why: "Mezze on a deck among the abras" }
  - { name: Sind Punjab, area: Bur Dubai, at: [25.2605, 55.2925], cuisine: [north-indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-24:00; Fr 14:00-24:00", why: "Chicken tikka in Meena Bazaar" }
  - { name: Al Bait Al Qadeem, area: Deira, at: [25.2683, 55.2950], cuisine: [emirati], price: 2, serves: [lunch, dinner], diets: [halal], hours: "09:00-21:00", why: "Machboos in a house of 1909" }
  - { name: Aroos Damascus, area: Deira, at: [25.2668, 55.3195], cuisine: [syrian], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "08:00-02:00", why: "Grills and fattoush on Muraqqabat" }
  - { name: Ravi Restaurant, area: Jumeirah, at: [25.2337, 55.2790], cuisine: [pakistani], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "07:00-01:00; Fr 14:00-01:00", why: "Satwa's mutton Peshawari and dal" }
  - { name: Al Mallah, area: Jumeirah, at: [25.2362, 55.2768], cuisine: [lebanese], price: 1, serves: [lunch, dinner, snack], diets: [halal, vegetarian], hours: "08:00-01:00; Fr 14:00-01:00", why: "Pavement shawarma and fruit cocktails" }
  - { name: Calicut Paragon, area: Zabeel, at: [25.2475, 55.3045], cuisine: [south-indian, seafood], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:30", why: "Keralan fish curry with appam" }
  - { name: Bu Qtair, area: Umm Suqeim, at: [25.1515, 55.1972], cuisine: [seafood], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00; Fr 13:30-23:00", why: "Spiced fried fish by the harbour" }
  - { name: 3 Fils, area: Jumeirah, at: [25.2105, 55.2435], cuisine: [asian, seafood], price: 3, serves: [lunch, dinner], hours: "12:30-23:00", why: "Small plates on a fishing quay" }
  - { name: Pierchic, area: Umm Suqeim, at: [25.1355, 55.1805], cuisine: [italian, seafood], price: 4, serves: [lunch, dinner], hours: "13:00-15:00,18:30-22:30", book: required, kids: no, why: "Tables at the end of a private pier" }
  - { name: Zuma, area: Downtown, at: [25.2137, 55.2823], cuisine: [japanese], price: 4, serves: [lunch, dinner], hours: "12:00-15:30,19:00-24:00", book: required, kids: dull, why: "Miso black cod with the finance crowd" }
  - { name: Time Out Market Dubai, area: Downtown, at: [25.1945, 55.2765], cuisine: [food-hall], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-24:00", kids: great, why: "Home-grown kitchens above the fountain" }
  - { name: Al Hallab Dubai Mall, area: Downtown, at: [25.1970, 55.2785], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "10:00-23:30", why: "Mezze and Tripoli pastries" }
  - { name: Tom & Serg, area: Al Quoz, at: [25.1457, 55.2232], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-16:00", why: "Melbourne brunch in a warehouse" }
  - { name: "Operation: Falafel JBR", area: Dubai Marina, at: [25.0775, 55.1330], cuisine: [middle-eastern], price: 1, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian, vegan], hours: "08:00-01:00", why: "Quick wraps a step from the sand" }
  - { name: Barasti, area: Dubai Marina, at: [25.0925, 55.1480], cuisine: [international], price: 3, serves: [lunch, dinner, drinks], hours: "11:00-01:00", kids: no, why: "The city's veteran beach bar" }
  - { name: Nobu Dubai, area: Palm Jumeirah, at: [25.1305, 55.1172], cuisine: [japanese], price: 4, serves: [dinner], hours: "18:00-24:00", book: required, kids: dull, why: "Sushi high in the arch of Atlantis" }
dayTrips:
  - { name: Abu Dhabi, at: [24.4700, 54.3900], by: car, minutes: 95, around: taxi,
      how: "Hire a driver, or take bus E101 from Ibn Battuta and use taxis there.", about: "The federal capital is calmer than Dubai and spends more on museums.",
      sights: [
        { name: Sheikh Zayed Grand Mosque, is: mosque, at: [24.4125, 54.4750], fame: 5, minutes: 110, tags: [architecture, religion], setting: mixed, price: 0, hours: "09:00-21:30; Fr 09:00-11:30,15:00-21:30", book: advised,
          why: "82 white domes and inlaid flowers", about: "A marble courtyard leads to a hall laid with the largest hand-knotted carpet made.", tip: "Wrists and ankles must be covered, and women need their own headscarf." },
        { name: Louvre Abu Dhabi, is: museum, at: [24.5337, 54.3983], fame: 4, minutes: 135, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:30",
          why: "World art under a rain of light", about: "Jean Nouvel's perforated dome shades galleries that set cultures side by side." },
        { name: Qasr Al Watan, is: palace, at: [24.4623, 54.3055], fame: 3, minutes: 90, tags: [architecture], setting: indoor, price: 2, hours: "11:00-17:30",
          why: "The president's state halls", about: "Acres of gold and blue mosaic, closed now and then for official visits." } ] }
  - { name: The desert, aka: [Lahbab], at: [24.9000, 55.6700], by: car, minutes: 60, around: car,
      how: "Safari firms collect from hotels in the early afternoon and bring you back after dinner.", about: "Red dunes and a wildlife reserve inland towards Oman.",
      sights: [
        { name: Desert safari at Lahbab, aka: [Red Dunes], is: activity, at: [24.9700, 55.7000], fame: 5, minutes: 210, tags: [adventure, nature], setting: outdoor, price: 3, hours: "15:00-19:15", best: sunset, book: required,
          why: "Dune driving and a camp supper", about: "Four-wheel drives slide over the sand, with stops for boarding and the sunset.", tip: "The driving is too rough for small children, pregnancy or bad backs." },
        { name: Dubai Desert Conservation Reserve, is: nature, at: [24.8250, 55.6600], fame: 3, minutes: 150, tags: [animals, nature], setting: outdoor, price: 4, hours: "06:30-12:30", best: morning, book: required, kids: great,
          why: "Arabian oryx on a slow game drive", about: "Only a few licensed operators may enter this fenced tract of dunes and ghaf trees." } ] }
  - { name: Sharjah, at: [25.3600, 55.3860], by: taxi, minutes: 45, around: taxi,
      how: "Go by taxi outside rush hour, or by ferry from Al Ghubaiba. Dress modestly; there is no alcohol.", about: "The neighbouring emirate has restored its old town and filled it with museums.",
      sights: [
        { name: Sharjah Museum of Islamic Civilization, is: museum, at: [25.3650, 55.3892], fame: 3, minutes: 90, tags: [history, science, art], setting: indoor, price: 1, hours: "08:00-20:00; Fr 16:00-20:00",
          why: "Astrolabes under a zodiac dome", about: "A former souk holds ceramics, manuscripts and working models of medieval machines." },
        { name: Heart of Sharjah, aka: [Souq Al Arsah], is: quarter, at: [25.3585, 55.3840], fame: 3, minutes: 75, tags: [history, shopping], setting: mixed, price: 0, hours: "09:00-13:00,16:00-21:00; Fr 16:00-21:00",
          why: "Coral-walled lanes and an old souk", about: "Pearl merchants' houses surround a covered market of daggers and Bedouin silver." },
        { name: Sharjah Art Museum, is: gallery, at: [25.3615, 55.3868], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 0, hours: "09:00-20:00; Fr 16:00-20:00",
          why: "Modern Arab painting in depth", about: "Long sloping galleries show the Barjeel collection and Orientalist prints." } ] }
