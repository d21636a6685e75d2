name: Miami
aka: [Miami Beach, South Beach]
depth: full
country: US
region: north-america
timeZone: America/New_York
at: [25.7825, -80.1325]
categories: [city, beach]
tagline: Deco neon, warm sea and Cuban coffee
expect: >-
  Miami is two places: a sandbar of pastel hotels, and a Spanish-speaking mainland city across the bay, with the Everglades at its back.
  Winter is warm, dry and costly. From June to October expect steam, daily storms, drifts of seaweed and a chance of hurricanes.
  The causeways jam, and many bills already include the tip, so read before adding more.
highlights: [Ocean Drive's neon, A cafecito on Calle Ocho, The murals of Wynwood, Alligators in the Everglades]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [3, 5]
climate:
  highC: [23, 24, 25, 27, 28, 30, 31, 31, 31, 29, 26, 24]
  lowC: [16, 17, 19, 21, 23, 25, 26, 26, 25, 24, 20, 18]
  rainDays: [5, 5, 5, 5, 9, 15, 14, 16, 15, 11, 6, 6]
closingDays: Dec 25 off
transport:
  mode: taxi
  kmh: 27
  accessMinutes: 8
  advice: >-
    South Beach is walkable and has free trolleys, and the free Metromover loops round Downtown. Use ride apps between districts.
    Hotel parking is dear, so hire a car only for the days when you leave town.
  links: [[South Beach, Key Biscayne, taxi, 40], [Mid-Beach, Key Biscayne, taxi, 45], [Coconut Grove, Key Biscayne, taxi, 25], [Coral Gables, Key Biscayne, taxi, 32], [Old Cutler, Key Biscayne, taxi, 42]]
areas:
  - { name: South Beach, at: [25.7825, -80.1325], stay: true, about: "The art deco end of the island, rowdy at weekends." }
  - { name: Mid-Beach, at: [25.8130, -80.1230], stay: true, about: "Big resorts and calmer sand." }
  - { name: Downtown, aka: [Brickell], at: [25.7750, -80.1900], stay: true, about: "Glass towers and museums on the bay." }
  - { name: Wynwood, aka: [Design District], at: [25.8040, -80.1980], about: "Painted warehouses, with luxury shops just north." }
  - { name: Little Havana, at: [25.7655, -80.2220], about: "The exiles' neighbourhood along Eighth Street." }
  - { name: Coconut Grove, at: [25.7320, -80.2340], stay: true, about: "The oldest and shadiest part of town." }
  - { name: Coral Gables, at: [25.7460, -80.2700], about: "A 1920s Mediterranean fantasy under banyans." }
  - { name: Key Biscayne, at: [25.6900, -80.1600], about: "An island of parks at the end of a toll causeway." }
  - { name: Old Cutler, at: [25.6780, -80.2680], about: "Mangroves and estates on the southern bay." }
hubs:
  - { name: Miami International Airport, is: airport, code: MIA, at: [25.7953, -80.2785], by: taxi, minutes: 30, how: "Take a taxi or ride app to the beach, or Metrorail to Downtown." }
  - { name: Fort Lauderdale Airport, is: airport, code: FLL, at: [26.0720, -80.1440], by: taxi, minutes: 55, how: "A taxi is simplest; trains need a shuttle at each end." }
  - { name: MiamiCentral, is: station, at: [25.7800, -80.1957], by: taxi, minutes: 20, how: "Brightline trains from Orlando end Downtown, across the causeway from the beach." }
  - { name: PortMiami, is: port, at: [25.7785, -80.1770], by: taxi, minutes: 18, how: "Give the driver your ship's terminal letter." }
dishes:
  - { name: a Cuban sandwich, for: meal, about: "Roast pork, ham, Swiss cheese and pickle, pressed flat." }
  - { name: stone crab claws, for: meal, about: "Served cold with mustard sauce from mid-October to April." }
  - { name: a frita, for: snack, about: "A paprika-spiced burger under shoestring potatoes." }
  - { name: pastelitos, for: snack, about: "Flaky pastries of guava and cream cheese." }
  - { name: Key lime pie, for: snack, about: "Sharp, pale yellow custard on a biscuit crust." }
  - { name: a cafecito, for: drink, about: "A thimble of sugared espresso from a street window." }
sights:
  - { name: South Beach sands, aka: [Lummus Park], is: beach, area: South Beach, at: [25.7800, -80.1285], fame: 5, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "Warm shallows and candy-coloured huts", about: "The broad public beach has no shade, and a purple flag warns of jellyfish." }
  - { name: Art Deco District, aka: [Art Deco Welcome Center], is: quarter, area: South Beach, at: [25.7803, -80.1302], fame: 5, minutes: 90, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "Eight hundred pastel buildings", about: "Portholes and concrete eyebrows date from the 1930s; the preservation league leads a walk most mornings." }
  - { name: Wynwood Walls, is: gallery, area: Wynwood, at: [25.8010, -80.1993], fame: 5, minutes: 85, tags: [art], setting: outdoor, price: 2, hours: "11:00-18:30",
      why: "Giant murals by the big street artists", about: "The ticketed yards are repainted each December, and the blocks around are free." }
  - { name: Calle Ocho, aka: [Domino Park, Máximo Gómez Park], is: quarter, area: Little Havana, at: [25.7655, -80.2195], fame: 5, minutes: 85, tags: [local-life, food, music], setting: outdoor, price: 0, hours: "10:00-20:00", everyDay: true,
      why: "Dominoes, cigar rollers and cane juice", about: "The busy part lies between 13th and 17th Avenues." }
  - { name: Vizcaya Museum and Gardens, is: palace, area: Coconut Grove, at: [25.7444, -80.2105], fame: 4, minutes: 120, tags: [architecture, history, nature], setting: mixed, price: 2, hours: "We-Mo 09:30-16:30", book: advised,
      why: "An Italian villa in the mangroves", about: "A tractor magnate's winter house of 1916 has a stone barge for a breakwater." }
  - { name: Ocean Drive by night, is: quarter, area: South Beach, at: [25.7775, -80.1313], fame: 4, minutes: 50, tags: [nightlife, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The hotels lit in pink and blue neon", about: "Stroll on the park side, away from the touts with giant cocktails." }
  - { name: Pérez Art Museum Miami, aka: [PAMM], is: gallery, area: Downtown, at: [25.7859, -80.1862], fame: 4, minutes: 95, tags: [art, architecture], setting: indoor, price: 2, hours: "Th-Mo 11:00-18:00",
      why: "Caribbean art and a bayside veranda", about: "Herzog and de Meuron raised the galleries on stilts." }
  - { name: Frost Museum of Science, is: museum, area: Downtown, at: [25.7853, -80.1878], fame: 4, minutes: 150, tags: [science, animals], setting: mixed, price: 3, hours: "10:00-17:00", kids: great, everyDay: true,
      why: "Sharks seen through a giant lens", about: "A three-level aquarium adjoins the planetarium." }
  - { name: South Pointe Park, is: park, area: South Beach, at: [25.7655, -80.1340], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "07:00-22:00", best: sunset, kids: great, everyDay: true,
      why: "Cruise ships sliding out to sea", about: "Lawns and a pier line the channel at the island's tip." }
  - { name: Biscayne Bay cruise, is: boat, area: Downtown, at: [25.7785, -80.1855], fame: 4, minutes: 105, tags: [views], setting: mixed, price: 3, hours: "10:30-19:00",
      why: "The skyline and celebrities' lawns", about: "Boats from Bayside circle the port and Star Island." }
  - { name: Bill Baggs Cape Florida State Park, aka: [Cape Florida Light], is: beach, area: Key Biscayne, at: [25.6680, -80.1560], fame: 4, minutes: 150, tags: [beach, history, nature], setting: outdoor, price: 1, hours: "08:00-17:30; Apr-Sep 08:00-19:00", kids: great, everyDay: true,
      why: "A wild beach with an 1825 lighthouse", about: "People escaping slavery once sailed from here to the Bahamas." }
  - { name: Design District, aka: [Miami Design District], is: quarter, area: Wynwood, at: [25.8132, -80.1925], fame: 3, minutes: 60, tags: [shopping, architecture, art], setting: outdoor, price: 0, hours: "11:00-20:00",
      why: "Couture façades and a surreal car park", about: "A Buckminster Fuller dome sits in the middle of Palm Court." }
  - { name: Lincoln Road, is: quarter, area: South Beach, at: [25.7906, -80.1370], fame: 3, minutes: 55, tags: [shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A car-free mile with 1960 follies", about: "Morris Lapidus designed its fountains and canopies, and fruit stalls arrive on Sundays." }
  - { name: Fairchild Tropical Botanic Garden, is: garden, area: Old Cutler, at: [25.6770, -80.2745], fame: 3, minutes: 140, tags: [nature], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Rare palms, iguanas and butterflies", about: "A tram tours 34 hectares of lakes and rainforest." }
  - { name: Venetian Pool, is: activity, area: Coral Gables, at: [25.7457, -80.2733], fame: 3, minutes: 110, tags: [history, wellness], setting: outdoor, price: 2, hours: "Apr-Oct Tu-Su 11:00-16:30", kids: great, book: advised,
      why: "Swim in a 1924 coral-rock quarry", about: "Cool spring water fills a lagoon with grottoes; under-threes are not admitted." }
  - { name: Biltmore Hotel, aka: [Miami Biltmore Hotel], is: landmark, area: Coral Gables, at: [25.7408, -80.2787], fame: 3, minutes: 35, tags: [architecture, history], setting: mixed, price: 0, hours: "09:00-20:00", everyDay: true,
      why: "Seville's Giralda on a golf course", about: "Walk through the vaulted lobby to see the enormous pool." }
  - { name: Rubell Museum, is: gallery, area: Wynwood, at: [25.7980, -80.2135], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Su 11:30-17:30", kids: dull,
      why: "Haring, Kusama and the next big names", about: "A family's collection runs through six warehouses in Allapattah." }
  - { name: Superblue Miami, is: gallery, area: Wynwood, at: [25.7988, -80.2140], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 3, hours: "11:00-19:00", kids: great, book: advised,
      why: "Digital flowers and a mirror maze", about: "Walk-in works by teamLab, Es Devlin and James Turrell." }
  - { name: Institute of Contemporary Art, aka: [ICA Miami], is: gallery, area: Wynwood, at: [25.8143, -80.1940], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 0, hours: "We-Su 11:00-18:00",
      why: "Three free floors and a sculpture yard", about: "It often gives young painters their first museum show." }
  - { name: The Wolfsonian, is: museum, area: South Beach, at: [25.7809, -80.1326], fame: 3, minutes: 70, tags: [art, history], setting: indoor, price: 2, hours: "We-Su 10:00-18:00", kids: dull,
      why: "Design and propaganda, 1850 to 1950", about: "Posters, radios and furniture fill an ornate storage warehouse." }
  - { name: The Bass, aka: [Bass Museum], is: gallery, area: South Beach, at: [25.7975, -80.1292], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2, hours: "We-Su 12:00-18:00",
      why: "New art in a fossil-stone library", about: "A stack of fluorescent boulders marks its park." }
  - { name: Holocaust Memorial Miami Beach, is: landmark, area: South Beach, at: [25.7955, -80.1362], fame: 3, minutes: 30, tags: [history, art], setting: outdoor, price: 0, hours: "10:00-18:00", kids: dull,
      why: "A bronze arm reaching from a lily pond", about: "Survivors who had retired to the beach commissioned it." }
  - { name: Miami Beach Botanical Garden, is: garden, area: South Beach, at: [25.7955, -80.1352], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:00",
      why: "A pocket of shade and orchids", about: "One hectare holds a Japanese corner and a koi pond." }
  - { name: Miami Beach Beachwalk, is: beach, area: Mid-Beach, at: [25.8100, -80.1220], fame: 3, minutes: 70, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Cycle behind the dunes", about: "The paved path passes the curving Fontainebleau and a gilded mammoth at the Faena." }
  - { name: Española Way, is: quarter, area: South Beach, at: [25.7869, -80.1322], fame: 3, minutes: 35, tags: [nightlife, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A stage-set Spanish lane under lights", about: "Two blocks built as an artists' colony in 1925 are now all café tables." }
  - { name: Ball & Chain, is: nightlife, area: Little Havana, at: [25.7658, -80.2198], fame: 3, minutes: 90, tags: [music, nightlife], setting: mixed, price: 2, hours: "12:00-24:00", best: evening, kids: no,
      why: "Salsa on a pineapple-shaped stage", about: "Billie Holiday sang at the original club on this spot." }
  - { name: Bayside Marketplace, is: market, area: Downtown, at: [25.7783, -80.1868], fame: 3, minutes: 45, tags: [shopping, music], setting: mixed, price: 0, hours: "11:00-21:00",
      why: "Daiquiris and bands by the marina", about: "A touristy open-air mall with a big wheel." }
  - { name: Metromover and Brickell, is: ride, area: Downtown, at: [25.7730, -80.1873], fame: 2, minutes: 45, tags: [views, architecture], setting: mixed, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "A free glide between the towers", about: "Driverless cars cross high over the Miami River." }
  - { name: Freedom Tower, is: museum, area: Downtown, at: [25.7803, -80.1897], fame: 3, minutes: 65, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Su 11:00-17:00",
      why: "The Cuban refugees' Ellis Island", about: "A newspaper's tower of 1925 tells the story of exile." }
  - { name: Crandon Park, is: beach, area: Key Biscayne, at: [25.7080, -80.1530], fame: 3, minutes: 130, tags: [beach, nature], setting: outdoor, price: 1, hours: "08:00-17:30; Apr-Sep 08:00-19:00", kids: great, everyDay: true,
      why: "Knee-deep water and coconut palms", about: "Peacocks roam the grounds of the former zoo behind the sand." }
  - { name: Coconut Grove village, is: quarter, area: Coconut Grove, at: [25.7280, -80.2420], fame: 3, minutes: 60, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Pavement cafés and sailing boats", about: "Bahamian settlers founded it before Miami existed." }
  - { name: The Barnacle, aka: [The Barnacle Historic State Park], is: park, area: Coconut Grove, at: [25.7255, -80.2430], fame: 2, minutes: 45, tags: [history, nature], setting: mixed, price: 1, hours: "Fr-Mo 09:00-17:00",
      why: "A boatbuilder's 1891 house in the woods", about: "Rocking chairs face the bay across the last of the native forest." }
  - { name: Matheson Hammock Park, is: beach, area: Old Cutler, at: [25.6795, -80.2580], fame: 2, minutes: 80, tags: [beach, nature], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "A waveless tidal pool for toddlers", about: "The ring-shaped lagoon lies at the end of a mangrove road." }
  - { name: Jewish Museum of Florida, is: museum, area: South Beach, at: [25.7725, -80.1345], fame: 2, minutes: 50, tags: [history, religion], setting: indoor, price: 2, hours: "We-Su 10:00-16:00", kids: dull,
      why: "A deco synagogue with a mobster's window", about: "Meyer Lansky paid for some of the stained glass; it closes on Jewish holidays." }
  - { name: Miracle Mile, is: quarter, area: Coral Gables, at: [25.7495, -80.2590], fame: 2, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Bridal shops and a courtyard bookshop", about: "Books & Books is one block north, on Aragon Avenue." }
  - { name: Coconut Grove Farmers Market, is: market, area: Coconut Grove, at: [25.7278, -80.2475], fame: 2, minutes: 35, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 10:00-17:00", best: morning,
      why: "Mamey, sapodilla and raw fruit pies", about: "An organic farm pitches its tents on Grand Avenue once a week." }
  - { name: Miami Children's Museum, is: museum, area: Downtown, at: [25.7847, -80.1767], fame: 2, minutes: 110, tags: [science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "A play cruise ship for stormy days", about: "It stands on Watson Island, halfway along the causeway." }
eateries:
  - { name: Joe's Stone Crab, area: South Beach, at: [25.7690, -80.1350], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Oct 20-May 10 17:00-22:00; Oct 20-May 10 We-Su 11:30-14:30,17:00-22:00", why: "Claws and Key lime pie since 1913" }
  - { name: Puerto Sagua, area: South Beach, at: [25.7768, -80.1327], cuisine: [cuban], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", why: "Ropa vieja a block from the sand" }
  - { name: La Sandwicherie, area: South Beach, at: [25.7855, -80.1312], cuisine: [sandwiches], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "08:00-04:00", why: "Baguettes at an alley counter" }
  - { name: Big Pink, area: South Beach, at: [25.7707, -80.1337], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-23:00", kids: great, why: "A vast menu in vast portions" }
  - { name: Macchialina, area: South Beach, at: [25.7785, -80.1412], cuisine: [italian], price: 3, serves: [dinner], diets: [vegetarian], hours: "18:00-23:00", book: advised, why: "The locals' pasta on Alton Road" }
  - { name: 11th Street Diner, area: South Beach, at: [25.7816, -80.1324], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-23:00", kids: great, why: "Fried chicken in a 1948 steel car" }
  - { name: Versailles, area: Little Havana, at: [25.7650, -80.2528], cuisine: [cuban], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-24:00", why: "The mirrored canteen of Cuban exile" }
  - { name: Sanguich, area: Little Havana, at: [25.7655, -80.2290], cuisine: [cuban, sandwiches], price: 1, serves: [lunch], hours: "10:00-18:00", why: "A Cubano with everything house-made" }
  - { name: El Rey de las Fritas, area: Little Havana, at: [25.7657, -80.2247], cuisine: [cuban], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 09:00-21:00", why: "Fritas and mamey shakes" }
  - { name: Café La Trova, area: Little Havana, at: [25.7662, -80.2105], cuisine: [cuban], price: 3, serves: [dinner, drinks], hours: "17:00-24:00", book: advised, kids: dull, why: "Thrown daiquiris and a live band" }
  - { name: Azucar Ice Cream, area: Little Havana, at: [25.7658, -80.2196], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "11:00-21:00", kids: great, why: "Guava, cream cheese and María biscuits" }
  - { name: Zak the Baker, area: Wynwood, at: [25.8015, -80.2018], cuisine: [bakery], price: 2, serves: [breakfast, lunch], diets: [vegetarian, kosher], hours: "Su-Fr 07:00-15:00", why: "Kosher sourdough and babka" }
  - { name: Enriqueta's Sandwich Shop, area: Wynwood, at: [25.8038, -80.1912], cuisine: [cuban], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 07:00-14:00", why: "Croquetas pressed into the sandwich" }
  - { name: Michael's Genuine, area: Wynwood, at: [25.8132, -80.1928], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", why: "Florida produce from a wood oven" }
  - { name: Mandolin Aegean Bistro, area: Wynwood, at: [25.8163, -80.1918], cuisine: [greek, turkish], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", book: required, why: "Mezze in a blue-and-white garden" }
  - { name: Garcia's Seafood Grille, area: Downtown, at: [25.7770, -80.2040], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "A fishing family's deck on the river" }
  - { name: CVI.CHE 105, area: Downtown, at: [25.7754, -80.1885], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Big bowls of Lima-style ceviche" }
  - { name: Greenstreet Cafe, area: Coconut Grove, at: [25.7268, -80.2440], cuisine: [american], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "The Grove's corner for brunch" }
  - { name: Boater's Grill, area: Key Biscayne, at: [25.6760, -80.1615], cuisine: [cuban, seafood], price: 2, serves: [lunch, dinner], hours: "10:00-20:30", why: "Whole fried snapper at No Name Harbor" }
dayTrips:
  - { name: Everglades, at: [25.7600, -80.6800], by: car, minutes: 70, around: car, how: "Drive west on US 41. The national park adds a steep fee for visitors from abroad.", about: "A shallow river of sawgrass, best from December to April.",
      sights: [
        { name: Shark Valley tram tour, aka: [Shark Valley], is: nature, at: [25.7572, -80.7665], fame: 5, minutes: 140, tags: [animals, nature], setting: outdoor, price: 3, hours: "10:30-13:10,13:30-16:10", book: advised, kids: great, everyDay: true, why: "Alligators lying across the path", about: "A 24-kilometre loop, also open to bicycles, reaches a lookout tower." },
        { name: Coopertown airboat ride, is: boat, at: [25.7608, -80.5605], fame: 4, minutes: 65, tags: [adventure, animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, why: "Skim the marsh with ears plugged", about: "The same outfit has run small boats here since 1945." } ] }
  - { name: Upper Keys, at: [25.0200, -80.5200], by: car, minutes: 100, around: car, how: "Take the Turnpike to US 1, avoiding Friday and Sunday afternoons.", about: "The first islands on the Overseas Highway.",
      sights: [
        { name: John Pennekamp reef trip, is: boat, at: [25.1250, -80.4065], fame: 3, minutes: 170, tags: [animals, nature], setting: outdoor, price: 3, hours: "11:30-14:45", book: advised, kids: great, why: "Coral by snorkel or glass bottom", about: "Boats run out through Key Largo's mangroves to the reef." },
        { name: Robbie's of Islamorada, is: activity, at: [24.8830, -80.6910], fame: 3, minutes: 55, tags: [animals], setting: outdoor, price: 1, hours: "08:00-18:00", kids: great, why: "Hand-feed tarpon as long as you are", about: "Pelicans try to steal from your bucket on the dock." } ],
      eateries: [ { name: The Fish House, at: [25.1215, -80.4150], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "Local catch under fairy lights" } ] }
  - { name: Fort Lauderdale, at: [26.1220, -80.1250], by: train, minutes: 70, around: taxi, how: "Brightline takes about 35 minutes from MiamiCentral.", about: "A beach city laced with yacht canals.",
      sights: [
        { name: Las Olas and the Riverwalk, is: quarter, at: [26.1190, -80.1370], fame: 3, minutes: 90, tags: [shopping, views], setting: outdoor, price: 0, hours: "24/7", why: "Drawbridges and water taxis", about: "The shopping street meets a path along the New River." },
        { name: Bonnet House, is: museum, at: [26.1355, -80.1055], fame: 3, minutes: 90, tags: [art, nature], setting: mixed, price: 2, hours: "Tu-Su 11:00-15:00", why: "Two painters' whimsical beach estate", about: "Shell-studded rooms and orchid houses hide between the tower blocks." } ] }
