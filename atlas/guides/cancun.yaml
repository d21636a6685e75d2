name: Cancún
aka: [Cancun]
depth: full
country: MX
region: latin-america
timeZone: America/Cancun
at: [21.1330, -86.7480]
categories: [beach]
rhythm: beach
tagline: Caribbean sand, Maya cities inland
expect: >-
  Cancún is a 22 km sandbar of big hotels between a lagoon and a very blue sea, with a working city behind it where the food is better and far cheaper.
  It makes an easy base for reefs, sinkholes and Maya ruins.
  Sargassum weed heaps up on east-facing beaches from about April to September, and hurricanes are possible from June to November.
  Taxi overcharging and timeshare touts are the daily nuisances, and the lagoon has crocodiles.
highlights: [The ferry to Isla Mujeres, Chichén Itzá before the heat, Snorkelling the reef at Puerto Morelos, Tacos and marquesitas downtown]
bestMonths: [12, 1, 2, 3, 4]
nights: [5, 8]
climate:
  highC: [28, 29, 30, 31, 33, 33, 33, 34, 33, 31, 30, 29]
  lowC: [20, 20, 21, 23, 24, 25, 25, 25, 24, 23, 22, 21]
  rainDays: [8, 5, 4, 4, 6, 11, 9, 10, 14, 15, 10, 9]
transport:
  mode: taxi
  kmh: 35
  accessMinutes: 8
  advice: >-
    R1 and R2 buses run along the Hotel Zone to downtown every few minutes for a few pesos in cash.
    Taxis have no meters, so settle the fare first. Ferries for Isla Mujeres leave Puerto Juárez half-hourly,
    and ADO coaches serve the coast and Valladolid.
  links: [[Isla Mujeres, Punta Cancún, ferry, 60], [Isla Mujeres, Hotel Zone South, ferry, 75], [Isla Mujeres, Downtown, ferry, 55], [Isla Mujeres, Puerto Juárez, ferry, 40], [Isla Mujeres, Puerto Morelos, ferry, 95]]
areas:
  - { name: Punta Cancún, aka: [Hotel Zone, Zona Hotelera], at: [21.1340, -86.7490], stay: true, about: "The bend of the sandbar, with the clubs and the calmer north-facing beaches." }
  - { name: Hotel Zone South, at: [21.0850, -86.7730], stay: true, about: "Large resorts spaced along the open sea, with lagoon restaurants across the road." }
  - { name: Downtown, aka: [El Centro], at: [21.1610, -86.8275], stay: true, about: "Numbered blocks where residents live, eat and catch the coach." }
  - { name: Puerto Juárez, at: [21.1850, -86.8070], about: "The old fishing quarter and ferry pier north of the centre." }
  - { name: Isla Mujeres, at: [21.2450, -86.7400], stay: true, about: "A thin island of golf carts and painted houses, 20 minutes offshore." }
  - { name: Puerto Morelos, at: [20.8480, -86.8755], about: "A low-rise fishing town with a reef in front and sinkholes in the forest behind." }
hubs:
  - { name: Cancún International Airport, is: airport, code: CUN, at: [21.0400, -86.8740], by: taxi, minutes: 35, how: "Book a transfer beforehand or take the ADO coach downtown, and walk past the timeshare desks." }
  - { name: ADO bus station, is: coach, at: [21.1648, -86.8262], by: bus, minutes: 30, how: "The R1 bus to the Hotel Zone stops outside on Avenida Tulum." }
dishes:
  - { name: cochinita pibil, for: meal, about: "Pork stained with achiote and sour orange, baked in banana leaves." }
  - { name: tikin xic, for: meal, about: "A whole fish split, painted with red spice paste and grilled." }
  - { name: sopa de lima, for: meal, about: "Chicken broth with local lime and strips of fried tortilla." }
  - { name: panuchos, for: snack, about: "Bean-filled tortillas fried and topped with turkey and pickled onion." }
  - { name: a marquesita, for: snack, about: "A crisp rolled crêpe with grated Edam and chocolate spread." }
  - { name: agua de chaya, for: drink, diets: [vegetarian, vegan], about: "A cold green drink of Maya spinach blended with pineapple or lime." }
sights:
  - { name: Playa Delfines, aka: [El Mirador], is: beach, area: Hotel Zone South, at: [21.0605, -86.7795], fame: 5, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The one big beach with no hotel on it", about: "Wide white sand below a bluff, with free thatched shades and the painted Cancún sign.", tip: "The undertow is strong, so check the flag." }
  - { name: Playa Norte, is: beach, area: Isla Mujeres, at: [21.2605, -86.7505], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Waist-deep, still and seldom weedy", about: "The island's northern tip has palms, beach bars and a sandy floor far out." }
  - { name: MUSA underwater museum, aka: [Museo Subacuático de Arte], is: boat, area: Hotel Zone South, at: [21.0868, -86.7728], fame: 4, minutes: 150, tags: [art, adventure], setting: outdoor, price: 4, hours: "09:00-16:00", book: required,
      why: "Statues turning into a reef", about: "Snorkel, dive and glass-bottomed boats go from the Aquaworld marina to sunken cement figures." }
  - { name: Maya Museum of Cancún, aka: [Museo Maya de Cancún, San Miguelito], is: museum, area: Hotel Zone South, at: [21.0735, -86.7775], fame: 4, minutes: 100, tags: [history, art], setting: mixed, price: 2, hours: "Tu-Su 09:00-17:00",
      why: "Jade, stucco and a pyramid out the back", about: "Finds from across Quintana Roo, with a shaded path through the San Miguelito ruins." }
  - { name: Punta Sur, is: viewpoint, area: Isla Mujeres, at: [21.2030, -86.7115], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Cliff paths, iguanas and Ixchel's shrine", about: "The rocky south end of Isla Mujeres, a short taxi or golf-cart ride from the ferry." }
  - { name: Coco Bongo, is: nightlife, area: Punta Cancún, at: [21.1327, -86.7472], fame: 4, minutes: 150, tags: [nightlife, music], setting: indoor, price: 4, hours: "Tu-Su 21:00-02:00", best: evening, kids: "no", book: advised,
      why: "Acrobats and confetti over the bar", about: "A standing-room club with a rolling show of impersonators and drinks included." }
  - { name: Puerto Morelos reef, aka: [Arrecife de Puerto Morelos], is: boat, area: Puerto Morelos, at: [20.8475, -86.8748], fame: 4, minutes: 120, tags: [nature, animals, adventure], setting: outdoor, price: 3, hours: "09:00-15:00", best: morning, kids: great,
      why: "Protected coral 500 m from the pier", about: "The fishermen's co-operative guides snorkellers over two shallow sites with rays and barracuda.", tip: "Sunscreen is banned in the water, so wear a long-sleeved top." }
  - { name: El Rey ruins, aka: [Zona Arqueológica El Rey], is: ruins, area: Hotel Zone South, at: [21.0590, -86.7815], fame: 3, minutes: 50, tags: [history, animals], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "A Maya street ruled by iguanas", about: "Low platforms and columns of a trading settlement beside the lagoon." }
  - { name: Parque de las Palapas, is: square, area: Downtown, at: [21.1612, -86.8275], fame: 3, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Where local families spend the evening", about: "Snack carts, toy cars for hire and a stage with free music at weekends." }
  - { name: Mercado 28, is: market, area: Downtown, at: [21.1615, -86.8335], fame: 3, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "09:00-19:00",
      why: "Hammocks, pottery and hard selling", about: "Hundreds of souvenir stalls round a court of Yucatecan lunch counters.", tip: "First prices are wildly high, and not all the silver is silver." }
  - { name: Mercado 23, is: market, area: Downtown, at: [21.1690, -86.8272], fame: 2, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-17:00", best: morning,
      why: "Chillies, piñatas and breakfast tacos", about: "The city's first market still sells mainly to its neighbours." }
  - { name: Playa Gaviota Azul, aka: [Playa Forum], is: beach, area: Punta Cancún, at: [21.1315, -86.7460], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Bright surf behind the nightclubs", about: "A broad public stretch with day beds, music and lifeguards." }
  - { name: Playa Langosta, is: beach, area: Punta Cancún, at: [21.1445, -86.7810], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Flat water and a playground", about: "A small beach on the sheltered bay side, suited to toddlers." }
  - { name: Nichupté Lagoon boat trip, is: boat, area: Hotel Zone South, at: [21.1030, -86.7655], fame: 3, minutes: 120, tags: [adventure, nature], setting: outdoor, price: 3, hours: "09:00-16:30", book: advised,
      why: "Steer a speedboat through mangroves", about: "Marinas along the boulevard lead convoys of two-seaters across the lagoon." }
  - { name: La Isla Cancún, aka: [La Isla Shopping Village], is: shop, area: Hotel Zone South, at: [21.1108, -86.7625], fame: 3, minutes: 80, tags: [shopping, views], setting: mixed, price: 0, hours: "11:00-22:00", best: evening, kids: great,
      why: "Canals, shops and a big wheel", about: "An open-air mall with a boardwalk on the lagoon." }
  - { name: Interactive Aquarium Cancún, is: aquarium, area: Hotel Zone South, at: [21.1113, -86.7638], fame: 2, minutes: 60, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Touch pools for a rainy hour", about: "A small collection of rays, jellyfish and sharks, which also keeps captive dolphins." }
  - { name: El Meco, is: ruins, area: Puerto Juárez, at: [21.2110, -86.8030], fame: 2, minutes: 50, tags: [history], setting: outdoor, price: 1, hours: "Tu-Su 09:00-15:30",
      why: "The tallest pyramid near the city", about: "A seldom-visited Maya port from which canoes left for Isla Mujeres." }
  - { name: Isla Mujeres town, aka: [Avenida Hidalgo], is: quarter, area: Isla Mujeres, at: [21.2570, -86.7480], fame: 3, minutes: 60, tags: [local-life, art, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Murals and wooden Caribbean houses", about: "A few blocks between the ferry pier and the sea wall, with a pedestrian street down the middle." }
  - { name: Cenote Verde Lucero, is: nature, area: Puerto Morelos, at: [20.8635, -87.0660], fame: 3, minutes: 100, tags: [nature, adventure], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "A zip line into a forest sinkhole", about: "An open pool of cool, deep water on the Ruta de los Cenotes, with life jackets supplied.", tip: "Bring cash and ask the taxi to wait." }
  - { name: Dr Alfredo Barrera Marín Botanical Garden, aka: [Ya'ax Che], is: garden, area: Puerto Morelos, at: [20.8440, -86.9030], fame: 2, minutes: 90, tags: [nature, animals], setting: outdoor, price: 1, hours: "Mo-Fr 08:00-16:00",
      why: "Wild spider monkeys overhead", about: "A tract of coastal forest with a rope bridge, a gum tappers' camp and many mosquitoes." }
  - { name: Xoximilco, is: show, area: Hotel Zone South, at: [21.0140, -86.8540], fame: 2, minutes: 180, tags: [music, food, nightlife], setting: outdoor, price: 4, hours: "Tu-Sa 19:30-22:30", best: evening, book: required,
      why: "Mariachi and tequila on painted barges", about: "A floating party on artificial canals near the airport, with a tasting dinner included." }
  - { name: Ventura Park, is: theme-park, area: Hotel Zone South, at: [21.0335, -86.7905], fame: 2, minutes: 240, tags: [adventure], setting: outdoor, price: 3, hours: "We-Su 10:30-17:00", kids: great,
      why: "Slides and a wave pool by the sea", about: "A compact, ageing water park at the southern end of the Hotel Zone." }
  - { name: Malecón Tajamar, is: viewpoint, area: Downtown, at: [21.1465, -86.8155], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The hotel skyline across the lagoon", about: "A waterside walk where skaters and runners come out as the day cools." }
eateries:
  - { name: La Habichuela, area: Downtown, at: [21.1625, -86.8283], cuisine: [mexican, seafood], price: 3, serves: [lunch, dinner], hours: "13:00-22:30", book: advised, why: "Lobster curry in a coconut since 1977" }
  - { name: La Parrilla, area: Downtown, at: [21.1622, -86.8297], cuisine: [mexican], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", kids: great, why: "Grills and mariachi on Yaxchilán" }
  - { name: El Pocito, area: Downtown, at: [21.1560, -86.8460], cuisine: [yucatecan], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 09:00-17:00", why: "A different Yucatecan stew each day" }
  - { name: El Cejas, area: Downtown, at: [21.1613, -86.8338], cuisine: [seafood], price: 2, serves: [lunch], hours: "10:00-18:00", why: "Prawn cocktails inside Mercado 28" }
  - { name: Tacos Rigo, area: Downtown, at: [21.1530, -86.8345], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "10:00-23:00", why: "Tacos al pastor on Avenida Palenque" }
  - { name: 100% Natural, area: Downtown, at: [21.1608, -86.8308], cuisine: [mexican, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "07:30-21:30", why: "Juices and meatless plates on a patio" }
  - { name: Kiosco Verde, area: Puerto Juárez, at: [21.1885, -86.8070], cuisine: [seafood], price: 2, serves: [lunch], hours: "We-Mo 12:00-19:00", why: "A fish house as old as the city" }
  - { name: Lorenzillo's, area: Punta Cancún, at: [21.1255, -86.7520], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "13:00-23:00", book: advised, why: "Live lobster on a lagoon pier" }
  - { name: Mextreme, area: Punta Cancún, at: [21.1340, -86.7470], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00", kids: great, why: "Fajitas and fuss near the clubs" }
  - { name: The Surfin Burrito, area: Punta Cancún, at: [21.1302, -86.7492], cuisine: [mexican], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-24:00", why: "Tick-box burritos at roadside stools" }
  - { name: Puerto Madero, area: Hotel Zone South, at: [21.0985, -86.7680], cuisine: [argentinian, steak], price: 4, serves: [lunch, dinner], hours: "13:00-24:00", book: advised, why: "Argentine steaks facing the sunset" }
  - { name: El Fish Fritanga, area: Hotel Zone South, at: [21.1075, -86.7635], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:30", kids: great, why: "Fish tacos with your feet in the sand" }
  - { name: Navíos, area: Hotel Zone South, at: [21.0480, -86.7845], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Thatched huts out over the water" }
  - { name: El Galeón del Caribe, area: Hotel Zone South, at: [21.0495, -86.7840], cuisine: [seafood], price: 1, serves: [lunch], hours: "12:00-18:00", why: "Fried pescadillas in the mangroves" }
  - { name: La Casa del Tikinxic, aka: [Playa Lancheros], area: Isla Mujeres, at: [21.2175, -86.7275], cuisine: [seafood], price: 2, serves: [lunch], hours: "11:00-18:00", why: "Wood-grilled fish sold by the kilo" }
  - { name: Mango Café, area: Isla Mujeres, at: [21.2365, -86.7305], cuisine: [mexican, cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-15:00", why: "Stuffed poblanos and coconut toast" }
  - { name: Rolandi's Isla Mujeres, area: Isla Mujeres, at: [21.2568, -86.7478], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Wood-oven pizza on Hidalgo" }
  - { name: Pelícanos, area: Puerto Morelos, at: [20.8472, -86.8753], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:00-21:30", why: "Ceviche beside the fishing pier" }
dayTrips:
  - name: Chichén Itzá and Valladolid
    at: [20.6830, -88.5700]
    by: car
    minutes: 160
    around: car
    how: "Take the 180D toll road or a coach tour. Yucatán's clocks are an hour behind Cancún's."
    about: "The best-known Maya city, with a sinkhole swim and a colonial town on the way home."
    sights:
      - { name: Chichén Itzá, is: ruins, at: [20.6830, -88.5715], fame: 5, minutes: 170, tags: [history, architecture], setting: outdoor, price: 3, hours: "09:00-17:00", best: morning, effort: moderate,
          why: "The pyramid built as a calendar", about: "El Castillo, the largest ball court in the Americas and an observatory, none of which may be climbed.", tip: "These hours are in Cancún time. Bring a hat and pesos for the two separate fees." }
      - { name: Cenote Ik Kil, aka: [Ik Kil], is: nature, at: [20.6610, -88.5505], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great, effort: moderate,
          why: "A swim beneath hanging roots", about: "A round shaft with its water 26 m below ground, reached by a carved stair." }
      - { name: Valladolid, is: quarter, at: [20.6897, -88.2017], fame: 3, minutes: 45, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
          why: "Pastel streets round a shady plaza", about: "A Spanish town of the 1540s, where the Calzada de los Frailes leads to a fortified convent." }
  - name: Tulum
    at: [20.2150, -87.4300]
    by: car
    minutes: 125
    around: car
    how: "Highway 307 runs straight there, and ADO coaches take about two and a half hours."
    about: "A walled Maya port on a cliff, in a district riddled with flooded caves."
    sights:
      - { name: Tulum ruins, aka: [Zona Arqueológica de Tulum], is: ruins, at: [20.2148, -87.4295], fame: 4, minutes: 130, tags: [history, views], setting: outdoor, price: 3, hours: "08:00-16:00", best: morning,
          why: "Temples above a turquoise cove", about: "A compact, shadeless site that was still inhabited when the Spanish sailed past." }
      - { name: Cenote Dos Ojos, is: nature, at: [20.3248, -87.3910], fame: 3, minutes: 100, tags: [nature, adventure], setting: mixed, price: 2, hours: "08:00-17:00",
          why: "Snorkelling among stalactites", about: "Two linked caverns of glass-clear fresh water." }
  - name: Playa del Carmen
    at: [20.6250, -87.0750]
    by: bus
    minutes: 90
    around: taxi
    how: "ADO coaches leave downtown several times an hour, and Xcaret sells tickets with hotel pick-up."
    about: "A walkable resort town beside the coast's biggest theme park."
    sights:
      - { name: Xcaret, aka: [Xcaret Park], is: theme-park, at: [20.5808, -87.1197], fame: 4, minutes: 360, tags: [nature, animals, music], setting: outdoor, price: 4, hours: "08:30-22:00", kids: great, book: advised,
          why: "Underground rivers and a folk pageant", about: "Cave swims, an aviary and sea inlets by day, then a show with 300 performers at about 19:00." }
      - { name: Quinta Avenida, is: quarter, at: [20.6260, -87.0725], fame: 2, minutes: 60, tags: [shopping, food], setting: outdoor, price: 0, hours: "24/7",
          why: "A long parade of shops and bars", about: "The pedestrian main street runs north from the Cozumel pier, a block behind the beach." }
