name: San Diego
depth: short
country: US
region: north-america
timeZone: America/Los_Angeles
at: [32.7150, -117.1620]
categories: [city, beach]
tagline: Surf, sea lions and fish tacos
expect: "A navy town on the Mexican border, San Diego is mild all year and built for families. Its beach neighbourhoods are far apart, so you will drive. The ocean is cold, May and June are often overcast, and sewage from the south sometimes closes the water as far up as Coronado."
highlights: [A day at the zoo, Sea lions at La Jolla Cove, The flight deck of the Midway]
bestMonths: [4, 7, 8, 9, 10]
nights: [3, 5]
climate:
  highC: [19, 19, 19, 20, 21, 22, 24, 25, 25, 24, 21, 19]
  lowC: [10, 11, 12, 14, 16, 17, 19, 20, 19, 16, 13, 10]
  rainDays: [5, 6, 4, 2, 1, 0, 0, 0, 1, 1, 3, 5]
transport: { mode: car, kmh: 35, accessMinutes: 9, advice: "The trolley links downtown and Old Town and takes bank cards. For the coast, hire a car or use ride apps.", links: [[Downtown, Coronado, car, 20], [Downtown, Point Loma, car, 30], [Coronado, Point Loma, car, 40]] }
areas:
  - { name: Downtown, at: [32.7160, -117.1660], stay: true, about: "The harbour, Gaslamp and Little Italy." }
  - { name: Balboa Park, at: [32.7330, -117.1490], about: "Museums and canyons above downtown." }
  - { name: Old Town, at: [32.7545, -117.1970], about: "The Mexican-era settlement." }
  - { name: La Jolla, at: [32.8560, -117.2640], stay: true, about: "A rich village on sandstone coves." }
  - { name: Torrey Pines, at: [32.9230, -117.2560], about: "Protected bluffs at the northern limit." }
  - { name: Coronado, at: [32.6830, -117.1800], about: "A resort town across the bay." }
  - { name: Point Loma, at: [32.6980, -117.2480], about: "The ridge that shelters the harbour." }
hubs:
  - { name: San Diego Airport, is: airport, code: SAN, at: [32.7320, -117.1970], by: taxi, minutes: 15, how: "Bus 992 also runs along the harbour to Broadway." }
  - { name: Santa Fe Depot, is: station, at: [32.7167, -117.1696], by: walk, minutes: 12, how: "Surfliner trains from Los Angeles end at the foot of Broadway." }
dishes:
  - { name: fish tacos, for: meal, about: "Battered fish, cabbage and cream in a corn tortilla." }
  - { name: a California burrito, for: meal, about: "Grilled steak rolled up with chips." }
  - { name: West Coast IPA, for: drink, about: "The clear, bitter ale that local brewers made famous." }
sights:
  - { name: San Diego Zoo, is: zoo, area: Balboa Park, at: [32.7353, -117.1490], fame: 5, minutes: 300, tags: [animals], setting: outdoor, price: 4, hours: "09:00-17:00", kids: great, effort: moderate, best: morning,
      why: "Pandas and koalas in planted canyons", about: "The bus tour and cable car are included and save some hills." }
  - { name: Balboa Park, is: park, area: Balboa Park, at: [32.7314, -117.1500], fame: 5, minutes: 110, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A Spanish fantasy left from 1915", about: "Arcades along El Prado lead to a lily pond and a huge lath house." }
  - { name: La Jolla Cove, is: nature, area: La Jolla, at: [32.8505, -117.2728], fame: 5, minutes: 90, tags: [animals, beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Sea lions, loud and pungent", about: "The cliff path continues south to a beach of harbour seals." }
  - { name: USS Midway Museum, is: museum, area: Downtown, at: [32.7137, -117.1751], fame: 4, minutes: 190, tags: [history, science], setting: mixed, price: 3, hours: "10:00-17:00; Dec 25 off", kids: great, effort: moderate,
      why: "An aircraft carrier, bunks to bridge", about: "Retired pilots explain how they landed on it." }
  - { name: Coronado Beach, is: beach, area: Coronado, at: [32.6820, -117.1815], fame: 4, minutes: 120, tags: [beach, architecture], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great,
      why: "Glittering sand by a turreted hotel", about: "Some Like It Hot was filmed here; read the water-quality signs before swimming." }
  - { name: Old Town State Historic Park, is: quarter, area: Old Town, at: [32.7548, -117.1975], fame: 4, minutes: 80, tags: [history], setting: mixed, price: 0, hours: "10:00-17:00; Dec 25 off",
      why: "Adobes round a dusty plaza", about: "Casa de Estudillo is the best of the furnished houses." }
  - { name: Torrey Pines Reserve, aka: [Torrey Pines State Natural Reserve], is: hike, area: Torrey Pines, at: [32.9210, -117.2535], fame: 4, minutes: 130, tags: [nature, views], setting: outdoor, price: 2, hours: "07:30-16:30; Apr-Sep 07:30-18:30", effort: moderate,
      why: "Rare pines on crumbling sea cliffs", about: "Short sandy trails close after rain." }
  - { name: Cabrillo National Monument, is: viewpoint, area: Point Loma, at: [32.6735, -117.2415], fame: 3, minutes: 100, tags: [views, nature, history], setting: outdoor, price: 2, hours: "09:00-17:00; Dec 25 off",
      why: "See Mexico from an old lighthouse", about: "Winter brings grey whales and low tides for the rock pools." }
  - { name: Sunset Cliffs, is: viewpoint, area: Point Loma, at: [32.7210, -117.2565], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Surfers and pelicans at day's end", about: "The unfenced edge does collapse, so stay well back." }
  - { name: San Diego Museum of Art, is: gallery, area: Balboa Park, at: [32.7322, -117.1504], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Th-Tu 10:00-17:00; Su 12:00-17:00; Dec 25 off",
      why: "Sánchez Cotán's quince and cabbage", about: "Spanish masters and Indian miniatures lead the collection." }
  - { name: Birch Aquarium, is: aquarium, area: La Jolla, at: [32.8658, -117.2506], fame: 3, minutes: 90, tags: [animals, science], setting: mixed, price: 3, hours: "09:00-17:00; Dec 25 off", kids: great, book: advised,
      why: "Seadragons and little blue penguins", about: "The Scripps oceanographers run it on a hill above their pier." }
  - { name: Little Italy Mercato, is: market, area: Downtown, at: [32.7230, -117.1683], fame: 3, minutes: 60, tags: [food], setting: outdoor, price: 0, hours: "Sa 08:00-14:00", best: morning,
      why: "Avocados and live sea urchins", about: "Stalls cover six blocks of Date Street." }
  - { name: Gaslamp Quarter, is: nightlife, area: Downtown, at: [32.7115, -117.1600], fame: 3, minutes: 70, tags: [nightlife, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Roof bars on Victorian blocks", about: "Fifth Avenue was the sailors' red-light street." }
eateries:
  - { name: Old Town Mexican Cafe, area: Old Town, at: [32.7520, -117.1948], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-21:00", kids: great,
      why: "Tortillas patted out in the window" }
  - { name: George's at the Cove, area: La Jolla, at: [32.8492, -117.2722], cuisine: [californian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", book: advised,
      why: "Fish tacos on an ocean roof" }
  - { name: Filippi's Pizza Grotto, area: Downtown, at: [32.7237, -117.1681], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30",
      why: "Through the deli to the red-check tables" }
  - { name: The Prado, area: Balboa Park, at: [32.7309, -117.1498], cuisine: [californian], price: 3, serves: [lunch, dinner], hours: "Tu-Su 11:30-20:00",
      why: "A garden terrace between museums" }
