name: Kuala Lumpur
aka: [KL]
depth: full
country: MY
region: asia
timeZone: Asia/Kuala_Lumpur
at: [3.1470, 101.7105]
categories: [city]
tagline: Twin towers and three cuisines
expect: >-
  Kuala Lumpur grew from a tin miners' landing into a city of towers, with Malay, Chinese and Indian kitchens on the same street and jungle on the hills.
  English is widely spoken and good hotels are cheap. Expressways cut up the centre, so even short hops can need a train or a car.
  It is hot all year and storms break on many afternoons, so do outdoor things early. Mosques shut to visitors around Friday prayers.
highlights:
  - The Petronas Towers lit at night
  - Painted steps up to Batu Caves
  - Nasi lemak, banana-leaf rice and Hokkien mee
  - The domes of the Islamic Arts Museum
  - A day in old Malacca
bestMonths: [1, 2, 6, 7, 8]
nights: [2, 4]
climate:
  highC: [32, 33, 34, 33, 33, 33, 33, 33, 33, 32, 32, 32]
  lowC: [24, 24, 24, 25, 25, 25, 24, 24, 24, 24, 24, 24]
  rainDays: [12, 12, 15, 17, 13, 9, 10, 11, 13, 16, 19, 16]
transport:
  mode: taxi
  kmh: 22
  accessMinutes: 9
  advice: >-
    Grab cars are cheap but crawl at rush hour and in rain, when the LRT, MRT and monorail are quicker.
    Pay for trains with tokens or a Touch 'n Go card. A cooled walkway links the Pavilion mall in Bukit Bintang to KLCC. Carry bags on the side away from the road.
areas:
  - { name: Bukit Bintang, aka: [Golden Triangle], at: [3.1465, 101.7100], stay: true, about: "Malls, hotels and late-night eating streets." }
  - { name: KLCC, aka: [Kuala Lumpur City Centre], at: [3.1560, 101.7115], stay: true, about: "A former racecourse, now a park ringed by skyscrapers." }
  - { name: Chinatown, at: [3.1435, 101.6975], stay: true, about: "Shophouses and temples at the foot of the 679-metre Merdeka 118." }
  - { name: Colonial Quarter, at: [3.1495, 101.6945], about: "British offices in Mughal dress, where the two rivers meet." }
  - { name: Lake Gardens, aka: [Perdana], at: [3.1430, 101.6875], about: "Hilly parkland with most of the national museums." }
  - { name: Brickfields, aka: [KL Sentral], at: [3.1290, 101.6860], stay: true, about: "The Tamil railway workers' quarter beside the main station." }
  - { name: Chow Kit, at: [3.1660, 101.7020], about: "Markets and Malay neighbourhoods north of the towers." }
  - { name: Gombak, at: [3.2370, 101.6840], about: "Northern suburbs under a limestone outcrop." }
  - { name: Sunway, at: [3.0710, 101.6070], about: "A resort township built in a worked-out tin mine." }
  - { name: Ulu Klang, at: [3.2080, 101.7580], about: "The forested north-eastern edge of the city." }
hubs:
  - { name: Kuala Lumpur International Airport, aka: [KLIA], is: airport, code: KUL, at: [2.7550, 101.7050], by: train, minutes: 65, how: "The KLIA Ekspres reaches KL Sentral in about half an hour; for two or more a Grab car costs less." }
  - { name: KL Sentral, is: station, at: [3.1342, 101.6862], by: metro, minutes: 25, how: "Walk through the Nu Sentral mall to the monorail for Bukit Bintang." }
  - { name: Terminal Bersepadu Selatan, aka: [TBS], is: coach, at: [3.0780, 101.7110], by: metro, minutes: 40, how: "A bridge leads to Bandar Tasik Selatan LRT; change at Hang Tuah." }
dishes:
  - { name: nasi lemak, for: meal, about: "Coconut rice with sambal, anchovies, peanuts and egg." }
  - { name: Hokkien mee, for: meal, about: "Fat noodles fried almost black with soy sauce and pork crackling." }
  - { name: banana-leaf rice, for: meal, diets: [vegetarian], about: "Rice, dal and vegetables refilled until you fold the leaf, with meat or fish as extras." }
  - { name: roti canai, for: snack, diets: [vegetarian], about: "Dough flung thin, folded and griddled, with dal for dipping." }
  - { name: satay, for: snack, about: "Lemongrass-scented skewers with peanut sauce and pressed rice." }
  - { name: cendol, for: snack, diets: [vegetarian], about: "Shaved ice with green jelly strands, coconut milk and palm sugar." }
  - { name: teh tarik, for: drink, diets: [vegetarian], about: "Sweet milky tea poured from a height until it froths." }
sights:
  - { name: Petronas Twin Towers, aka: [Petronas Towers], is: viewpoint, area: KLCC, at: [3.1579, 101.7116], fame: 5, minutes: 75, tags: [views, architecture], setting: indoor, price: 3, hours: "Tu-Su 09:00-21:00", kids: great, book: required,
      why: "The skybridge and the 86th floor", about: "Steel towers on an eight-pointed star plan, the world's tallest from 1998 to 2004.", tip: "Timed tickets often sell out days ahead." }
  - { name: Batu Caves, is: temple, area: Gombak, at: [3.2374, 101.6839], fame: 5, minutes: 110, tags: [religion, nature, views], setting: mixed, price: 0, hours: "07:00-20:00", best: morning, effort: hard, kids: great, daylight: true,
      why: "272 painted steps to a cave temple", about: "A 43-metre gold Murugan guards the climb to shrines in a vast limestone chamber.", tip: "Cover your knees, and carry nothing that the macaques could take for food." }
  - { name: Merdeka Square, aka: [Dataran Merdeka, Sultan Abdul Samad Building], is: square, area: Colonial Quarter, at: [3.1485, 101.6937], fame: 4, minutes: 45, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the Union Jack came down", about: "The old cricket ground lies between a mock-Tudor club and the copper-domed government offices of 1897." }
  - { name: Islamic Arts Museum Malaysia, is: museum, area: Lake Gardens, at: [3.1416, 101.6898], fame: 4, minutes: 110, tags: [art, religion, architecture], setting: indoor, price: 1, hours: "09:30-18:00",
      why: "Model mosques and gilded Qur'ans", about: "Bright galleries that give China, India and the Malay world as much room as the Middle East." }
  - { name: Jalan Alor, is: market, area: Bukit Bintang, at: [3.1457, 101.7088], fame: 4, minutes: 60, tags: [food, nightlife], setting: outdoor, price: 0, hours: "17:00-01:00", best: evening,
      why: "Grill smoke and durian till late", about: "A whole street of plastic tables, seafood kitchens and fruit stands." }
  - { name: Petaling Street, aka: [Jalan Petaling], is: market, area: Chinatown, at: [3.1443, 101.6977], fame: 4, minutes: 50, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-22:00",
      why: "Fake watches, real roast chestnuts", about: "Old soya-milk and roast-duck carts hold out among the knock-offs under a green roof." }
  - { name: Thean Hou Temple, is: temple, area: Brickfields, at: [3.1219, 101.6877], fame: 4, minutes: 55, tags: [religion, architecture, views], setting: mixed, price: 0, hours: "08:00-20:00",
      why: "Tiers of lanterns on a hilltop", about: "The Hainanese community built it for the sea goddess in the 1980s." }
  - { name: KL Tower, aka: [Kuala Lumpur Tower, Menara KL], is: viewpoint, area: KLCC, at: [3.1528, 101.7038], fame: 4, minutes: 70, tags: [views], setting: mixed, price: 2, hours: "09:00-22:00", best: sunset,
      why: "The view that includes the twin towers", about: "A telecoms mast on a hill, with an open deck and glass boxes at 300 metres." }
  - { name: KL Bird Park, aka: [Kuala Lumpur Bird Park], is: zoo, area: Lake Gardens, at: [3.1430, 101.6885], fame: 4, minutes: 115, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-17:30", kids: great,
      why: "Storks and peacocks under one net", about: "A whole valley is roofed with mesh, with hornbills and parrots in separate enclosures." }
  - { name: Lake Symphony fountains, is: show, area: KLCC, at: [3.1567, 101.7131], fame: 4, minutes: 30, tags: [views, music], setting: outdoor, price: 0, hours: "19:50-20:30,20:50-21:30", best: evening, kids: great,
      why: "Water jets below the floodlit towers", about: "Short displays set to music draw a crowd to the steps behind the Suria mall." }
  - { name: Central Market, aka: [Pasar Seni], is: market, area: Chinatown, at: [3.1455, 101.6955], fame: 4, minutes: 55, tags: [shopping, art], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "Batik and kites in an art deco hall", about: "The wet market of 1937 now sells crafts from the peninsula and Borneo." }
  - { name: KLCC Park, is: park, area: KLCC, at: [3.1555, 101.7148], fame: 3, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "A paddling pool among skyscrapers", about: "One of Roberto Burle Marx's last designs, with a very large playground." }
  - { name: National Mosque, aka: [Masjid Negara, National Mosque of Malaysia], is: mosque, area: Lake Gardens, at: [3.1420, 101.6918], fame: 3, minutes: 40, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-12:00,15:00-16:00,17:30-18:30; Fr 15:00-16:00,17:30-18:30",
      why: "A roof like a half-open umbrella", about: "Modernist colonnades and pools of 1965, where robes are lent at the entrance." }
  - { name: Masjid Jamek, aka: [Jamek Mosque], is: mosque, area: Colonial Quarter, at: [3.1489, 101.6957], fame: 3, minutes: 30, tags: [religion, history], setting: mixed, price: 0, hours: "Sa-Th 10:00-12:30,14:30-16:00",
      why: "Onion domes at the muddy confluence", about: "A striped brick mosque of 1909 on the point of land that gave the city its name." }
  - { name: Perdana Botanical Garden, aka: [Perdana Botanical Gardens], is: garden, area: Lake Gardens, at: [3.1432, 101.6848], fame: 3, minutes: 75, tags: [nature], setting: outdoor, price: 0, hours: "07:00-20:00", best: morning, kids: great,
      why: "Gingers and bamboo round a lake", about: "The city's first park dates from the 1880s and has orchid and hibiscus gardens on its rim." }
  - { name: National Museum, aka: [Muzium Negara], is: museum, area: Lake Gardens, at: [3.1379, 101.6872], fame: 3, minutes: 85, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Malaysia's past in four galleries", about: "Prehistory, sultanates, colonial rule and independence under a Minangkabau-style roof." }
  - { name: Sri Mahamariamman Temple, is: temple, area: Chinatown, at: [3.1434, 101.6965], fame: 3, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:00-12:30,16:30-20:30",
      why: "A gate tower of 228 figures", about: "The Thaipusam procession to Batu Caves sets out from this temple, founded in 1873." }
  - { name: Kwai Chai Hong, is: quarter, area: Chinatown, at: [3.1415, 101.6976], fame: 3, minutes: 25, tags: [art, history], setting: outdoor, price: 0, hours: "09:00-24:00",
      why: "A back lane painted as the 1960s", about: "Murals of former tenants line a restored alley among cafés and hidden bars." }
  - { name: Aquaria KLCC, is: aquarium, area: KLCC, at: [3.1535, 101.7130], fame: 3, minutes: 90, tags: [animals], setting: indoor, price: 2, hours: "10:00-20:00", kids: great,
      why: "Sand tiger sharks overhead", about: "A moving walkway runs through a 90-metre tunnel beneath the convention centre." }
  - { name: Kampung Baru, is: quarter, area: Chow Kit, at: [3.1635, 101.7060], fame: 3, minutes: 65, tags: [local-life, food, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Stilt houses that refused to sell", about: "Land reserved for Malays in 1900 keeps its hens and banana trees within sight of the towers." }
  - { name: Chow Kit Market, is: market, area: Chow Kit, at: [3.1645, 101.6993], fame: 3, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-17:00", best: morning,
      why: "Rambutans, stink beans and ox heads", about: "The biggest wet market in the centre, run largely by Malay and Indonesian traders." }
  - { name: Little India, is: quarter, area: Brickfields, at: [3.1295, 101.6843], fame: 3, minutes: 50, tags: [local-life, food, shopping], setting: outdoor, price: 0, hours: "10:00-21:30",
      why: "Garlands, saris and Tamil film songs", about: "Painted arches line Jalan Tun Sambanthan, with temples and churches in the side streets." }
  - { name: Saloma Link, aka: [Pintasan Saloma], is: landmark, area: KLCC, at: [3.1612, 101.7080], fame: 3, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "06:00-24:00", best: evening,
      why: "A footbridge that changes colour", about: "Its faceted canopy copies the betel-leaf arrangement carried at Malay weddings." }
  - { name: KL Forest Eco Park, aka: [Bukit Nanas], is: nature, area: KLCC, at: [3.1515, 101.7030], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 1, hours: "Sa-Th 08:00-16:30", effort: moderate,
      why: "Rainforest left standing mid-city", about: "Short stepped trails cross a reserve protected since 1906.", tip: "Ask whether the canopy walkway is open before paying." }
  - { name: Pavilion Kuala Lumpur, is: shop, area: Bukit Bintang, at: [3.1490, 101.7134], fame: 3, minutes: 70, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Somewhere to sit out a storm", about: "The main mall of Bukit Bintang decorates its atrium lavishly for every faith's festival." }
  - { name: Sin Sze Si Ya Temple, is: temple, area: Chinatown, at: [3.1458, 101.6967], fame: 2, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "07:00-16:30",
      why: "The tin miners' temple of 1864", about: "Kapitan Yap Ah Loy set it askew to the street for the sake of feng shui." }
  - { name: Ilham Gallery, is: gallery, area: KLCC, at: [3.1588, 101.7188], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 11:00-19:00; Su 11:00-17:00",
      why: "Sharp shows of Malaysian modern art", about: "Two floors of a Foster office tower, with Ai Weiwei sculpture outside." }
  - { name: National Art Gallery, aka: [Balai Seni Negara], is: gallery, area: Chow Kit, at: [3.1733, 101.7051], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:30",
      why: "The nation's painters since 1958", about: "Batik painting and abstraction hang off a spiral ramp." }
  - { name: Royal Selangor Visitor Centre, is: museum, area: Ulu Klang, at: [3.1963, 101.7246], fame: 2, minutes: 75, tags: [history, shopping], setting: indoor, price: 0, hours: "09:00-17:00", kids: great,
      why: "Hammer your own pewter dish", about: "A free factory tour explains the tin trade, and the workshop costs extra." }
  - { name: Petrosains, is: museum, area: KLCC, at: [3.1575, 101.7122], fame: 2, minutes: 130, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:30", kids: great, book: advised,
      why: "A mock oil rig for children", about: "The oil company's science centre is on the fourth floor of the Suria mall." }
  - { name: National Monument, aka: [Tugu Negara], is: landmark, area: Lake Gardens, at: [3.1497, 101.6838], fame: 2, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Seven bronze soldiers and a flag", about: "The sculptor of the Iwo Jima memorial made it for the dead of the war and the Emergency." }
  - { name: REXKL, is: shop, area: Chinatown, at: [3.1440, 101.6985], fame: 2, minutes: 45, tags: [shopping, architecture], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "A book maze in a gutted cinema", about: "Shelves climb over the old balcony, with food stalls down below." }
  - { name: Changkat Bukit Bintang, is: nightlife, area: Bukit Bintang, at: [3.1473, 101.7078], fame: 2, minutes: 90, tags: [nightlife], setting: mixed, price: 2, hours: "17:00-02:00", best: evening, kids: no,
      why: "A terrace of pubs and happy hours", about: "Pre-war houses turned into open-fronted bars, just uphill from Jalan Alor." }
  - { name: Titiwangsa Lake Gardens, aka: [Taman Tasik Titiwangsa], is: park, area: Chow Kit, at: [3.1780, 101.7070], fame: 2, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-22:00", best: sunset, kids: great,
      why: "The skyline doubled in a lake", about: "Flooded tin workings with a cycle track and a splash park." }
  - { name: Chan She Shu Yuen, aka: [Chan See Shu Yuen Temple], is: temple, area: Chinatown, at: [3.1400, 101.6986], fame: 2, minutes: 25, tags: [architecture, history], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "Opera scenes in glazed pottery", about: "A Cantonese clan hall of 1906 with crowded friezes along its roof." }
  - { name: Old Kuala Lumpur railway station, aka: [Kuala Lumpur railway station], is: landmark, area: Lake Gardens, at: [3.1395, 101.6934], fame: 2, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "White turrets for steam trains", about: "A. B. Hubback's 1910 station faces his equally fanciful railway offices." }
  - { name: KL Butterfly Park, aka: [Kuala Lumpur Butterfly Park], is: zoo, area: Lake Gardens, at: [3.1455, 101.6890], fame: 2, minutes: 45, tags: [animals, nature], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great,
      why: "Birdwings feeding on hibiscus", about: "A steamy netted garden with a room of giant beetles at the exit." }
  - { name: Sunway Lagoon, is: theme-park, area: Sunway, at: [3.0707, 101.6066], fame: 3, minutes: 330, tags: [adventure], setting: outdoor, price: 3, hours: "We-Mo 10:00-18:00", kids: great,
      why: "Slides and surf in an old mine pit", about: "A water park with dry rides and a long suspension bridge overhead." }
  - { name: Zoo Negara, aka: [National Zoo of Malaysia], is: zoo, area: Ulu Klang, at: [3.2095, 101.7580], fame: 2, minutes: 170, tags: [animals], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Malayan tigers, tapirs and sun bears", about: "An ageing but leafy zoo around a lake of free-flying storks." }
eateries:
  - { name: Wong Ah Wah, area: Bukit Bintang, at: [3.1449, 101.7078], cuisine: [chinese], price: 2, serves: [dinner], hours: "17:00-01:00", kids: great, why: "Charcoal chicken wings by the dozen" }
  - { name: Lot 10 Hutong, area: Bukit Bintang, at: [3.1466, 101.7120], cuisine: [hawker], price: 1, serves: [lunch, dinner], hours: "10:00-22:00", why: "Veteran hawkers in one cool basement" }
  - { name: Bijan, area: Bukit Bintang, at: [3.1488, 101.7062], cuisine: [malay], price: 3, serves: [dinner], hours: "16:30-22:30", book: advised, why: "Rendang and wild ferns, with wine" }
  - { name: Sek Yuen, area: Bukit Bintang, at: [3.1375, 101.7135], cuisine: [cantonese], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-14:30,17:30-21:00", why: "Pipa duck in a room from 1948" }
  - { name: Kim Lian Kee, area: Chinatown, at: [3.1443, 101.6976], cuisine: [chinese, noodles], price: 1, serves: [lunch, dinner], hours: "Th-Tu 11:00-22:00", why: "The originator of black Hokkien mee" }
  - { name: Old China Café, area: Chinatown, at: [3.1412, 101.6970], cuisine: [peranakan], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Nyonya dishes in a laundry guild hall" }
  - { name: Ho Kow Hainam Kopitiam, area: Chinatown, at: [3.1415, 101.6972], cuisine: [cafe], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 07:30-14:30", why: "Kaya toast and overflowing coffee" }
  - { name: Precious Old China, area: Chinatown, at: [3.1457, 101.6954], cuisine: [peranakan], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Blue rice upstairs in Central Market" }
  - { name: Yut Kee, area: Chow Kit, at: [3.1563, 101.7002], cuisine: [hainanese], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 07:30-15:00", why: "Chicken chop and marble cake" }
  - { name: Nasi Lemak Wanjo, area: Chow Kit, at: [3.1637, 101.7075], cuisine: [malay], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:00-23:00", why: "Coconut rice from a wooden tub" }
  - { name: "Madam Kwan's Suria KLCC", area: KLCC, at: [3.1578, 101.7122], cuisine: [malaysian], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", kids: great, why: "Curry laksa and nasi bojari" }
  - { name: Dharma Realm Guan Yin canteen, area: KLCC, at: [3.1595, 101.7160], cuisine: [chinese], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Fr 11:00-14:30", why: "A monastery buffet for office workers" }
  - { name: Little Penang Kafé, area: KLCC, at: [3.1576, 101.7119], cuisine: [malaysian], price: 2, serves: [lunch, dinner], hours: "11:30-21:00", why: "Sour assam laksa below the towers" }
  - { name: Vishal Food and Catering, area: Brickfields, at: [3.1325, 101.6905], cuisine: [south-indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Chettinad leaf meals on Jalan Scott" }
  - { name: Annalakshmi, area: Brickfields, at: [3.1278, 101.6880], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:30-15:00,18:30-21:30", why: "A buffet that funds an arts school" }
  - { name: Sri Nirwana Maju, area: Brickfields, at: [3.1318, 101.6710], cuisine: [south-indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:30", why: "Fried bitter gourd and squid in Bangsar" }
  - { name: Hornbill Restaurant, area: Lake Gardens, at: [3.1435, 101.6882], cuisine: [malaysian], price: 2, serves: [lunch], hours: "09:00-18:00", kids: great, why: "A veranda inside the bird park's net" }
  - { name: Soong Kee Beef Noodles, area: Colonial Quarter, at: [3.1471, 101.6972], cuisine: [hakka, noodles], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:00-21:00", why: "Dry noodles with mince and beef balls" }
dayTrips:
  - { name: Malacca, aka: [Melaka], at: [2.1945, 102.2490], by: car, minutes: 130, around: taxi,
      how: "Hire a driver, or allow an hour more by coach from TBS and a taxi from Melaka Sentral.", about: "A spice port held in turn by a sultan, the Portuguese, the Dutch and the British.",
      sights: [
        { name: Dutch Square, aka: [Stadthuys], is: square, at: [2.1943, 102.2490], fame: 4, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "A town hall and church in brick red", about: "Trishaws covered in soft toys wait around Queen Victoria's fountain." },
        { name: "St Paul's Hill and A Famosa", aka: [A Famosa], is: ruins, at: [2.1922, 102.2498], fame: 4, minutes: 50, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A roofless church above the strait", about: "Dutch tombstones lean in the nave, above the last gate of the Portuguese fort." },
        { name: Baba and Nyonya Heritage Museum, is: museum, at: [2.1954, 102.2467], fame: 3, minutes: 60, tags: [history, architecture], setting: indoor, price: 1, hours: "We-Su 10:00-16:15",
          why: "Four generations of one rich family", about: "Three joined town houses with a gilded staircase and pearl-inlaid furniture." },
        { name: Jonker Street, aka: [Jonker Walk], is: quarter, at: [2.1962, 102.2470], fame: 4, minutes: 65, tags: [shopping, food], setting: outdoor, price: 0, hours: "10:00-22:00",
          why: "Antiques and pineapple tarts", about: "The main street of Chinatown runs a block from a temple, a mosque and a Hindu shrine in a row." } ],
      eateries: [ { name: Hoe Kee Chicken Rice, at: [2.1952, 102.2480], cuisine: [hainanese], price: 1, serves: [lunch], hours: "Th-Tu 09:30-15:30", why: "Chicken with rice rolled into balls" } ] }
  - { name: Putrajaya, at: [2.9330, 101.6900], by: taxi, minutes: 45, around: taxi,
      how: "A Grab car is simplest; the KLIA Transit and MRT stop some way from the sights.", about: "The administrative capital, built in the 1990s around an artificial lake.",
      sights: [
        { name: Putra Mosque, aka: [Pink Mosque], is: mosque, at: [2.9360, 101.6895], fame: 4, minutes: 50, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-12:30,14:00-16:00; Fr 15:00-16:00",
          why: "Rose granite at the water's edge", about: "Visitors in borrowed red cloaks can step under the patterned dome." },
        { name: Putrajaya lake cruise, is: boat, at: [2.9328, 101.6905], fame: 2, minutes: 55, tags: [views, architecture], setting: mixed, price: 2, hours: "11:00-18:00", kids: great,
          why: "Ministries and showy bridges", about: "Cooled boats leave from beneath the Putra Bridge." },
        { name: Iron Mosque, aka: [Tuanku Mizan Zainal Abidin Mosque], is: mosque, at: [2.9192, 101.6812], fame: 2, minutes: 40, tags: [architecture, religion], setting: mixed, price: 0, hours: "Sa-Th 10:00-12:00,14:30-16:00",
          why: "Steel mesh in place of walls", about: "Lake breezes and shallow pools cool a hall with no minaret." } ] }
  - { name: Genting Highlands, at: [3.4150, 101.7880], by: bus, minutes: 80, around: cable-car,
      how: "Express buses run from KL Sentral to the Awana cable-car station; take a jacket.", about: "A casino resort in the clouds at about 1,800 metres.",
      sights: [
        { name: Awana SkyWay, is: ride, at: [3.4035, 101.7825], fame: 3, minutes: 40, tags: [views, nature], setting: mixed, price: 1, hours: "07:00-22:00", daylight: true, kids: great,
          why: "Ten minutes over mountain forest", about: "Gondolas climb to the resort, with a free stop halfway." },
        { name: Chin Swee Caves Temple, is: temple, at: [3.4137, 101.7878], fame: 3, minutes: 75, tags: [religion, views], setting: outdoor, price: 0, hours: "08:00-19:00",
          why: "A pagoda and the ten courts of hell", about: "The resort's founder built these terraces into the cliff." },
        { name: Genting SkyWorlds, is: theme-park, at: [3.4220, 101.7950], fame: 3, minutes: 240, tags: [adventure], setting: outdoor, price: 3, hours: "We-Mo 11:00-18:00", kids: great,
          why: "Film-themed rides in cool air", about: "Ice Age and Rio attractions, some of which stop in fog or rain." } ] }
