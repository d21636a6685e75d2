name: New York
aka: [New York City, NYC, Manhattan, The Big Apple, Nueva York]
depth: full
country: US
region: north-america
timeZone: America/New_York
at: [40.7549, -73.9840]
categories: [city]
tagline: Skyline, stage lights and slices
expect: >-
  New York is best taken on foot, one neighbourhood at a time, and the language and the cooking change every twenty
  blocks. Many of its finest things are free, including the parks, the bridges and a ferry across the harbour. Beds,
  viewing decks and meals are very dear, and tax and a tip add nearly a third to a menu price. Expect noise, a grubby
  subway, icy winds in January and sticky heat in August.
highlights: [The harbour from the Liberty Island ferry, A slow morning in Central Park, Walking over Brooklyn Bridge, The lights coming on from a Midtown rooftop, A Broadway show and a late slice]
bestMonths: [4, 5, 6, 9, 10, 12]
nights: [4, 7]
climate:
  highC: [4, 6, 10, 17, 22, 26, 29, 28, 24, 18, 12, 7]
  lowC: [-2, -1, 2, 7, 13, 18, 21, 20, 17, 11, 6, 1]
  rainDays: [9, 8, 9, 9, 10, 9, 9, 8, 7, 8, 7, 9]
transport:
  mode: metro
  kmh: 25
  accessMinutes: 12
  advice: >-
    Tap a bank card or phone at the subway turnstile or on the bus. Keep to the same one, as rides are free after the
    twelfth in a week. Trains run all night, but check Uptown or Downtown before you go in, local or express before
    you board, and diversions at weekends. In Midtown, walking often beats a taxi.
  links:
    - [Liberty Island, Lower Manhattan, ferry, 45]
    - [Liberty Island, SoHo, ferry, 60]
    - [Liberty Island, Lower East Side, ferry, 65]
    - [Liberty Island, Greenwich Village, ferry, 60]
    - [Liberty Island, Chelsea, ferry, 65]
    - [Liberty Island, Flatiron, ferry, 60]
    - [Liberty Island, Midtown, ferry, 70]
    - [Liberty Island, Central Park, ferry, 80]
    - [Liberty Island, Upper East Side, ferry, 75]
    - [Liberty Island, Upper West Side, ferry, 75]
    - [Liberty Island, Harlem, ferry, 85]
    - [Liberty Island, Washington Heights, ferry, 100]
    - [Liberty Island, Dumbo, ferry, 60]
    - [Liberty Island, Williamsburg, ferry, 75]
    - [Liberty Island, Prospect Park, ferry, 70]
    - [Liberty Island, Coney Island, ferry, 100]
    - [Liberty Island, The Bronx, ferry, 105]
    - [Upper East Side, Upper West Side, bus, 22]
    - [Dumbo, Williamsburg, ferry, 35]
    - [Dumbo, Lower Manhattan, walk, 30]
    - [Dumbo, Lower East Side, metro, 22]
    - [Dumbo, SoHo, metro, 25]
    - [Williamsburg, Lower East Side, metro, 25]
    - [Williamsburg, SoHo, metro, 30]
    - [Williamsburg, Lower Manhattan, metro, 35]
    - [Williamsburg, Prospect Park, metro, 45]
    - [Coney Island, Prospect Park, metro, 40]
    - [Coney Island, Dumbo, metro, 50]
    - [Coney Island, Williamsburg, metro, 70]
    - [Coney Island, Lower Manhattan, metro, 55]
    - [Coney Island, SoHo, metro, 55]
    - [Coney Island, Lower East Side, metro, 55]
    - [Coney Island, Greenwich Village, metro, 60]
    - [Coney Island, Flatiron, metro, 60]
    - [Coney Island, Chelsea, metro, 70]
    - [Coney Island, Midtown, metro, 65]
    - [Coney Island, Central Park, metro, 75]
    - [Coney Island, Upper East Side, metro, 80]
    - [Coney Island, Upper West Side, metro, 80]
    - [Coney Island, Harlem, metro, 85]
    - [Coney Island, Washington Heights, metro, 100]
    - [Coney Island, The Bronx, metro, 110]
    - [The Bronx, Harlem, metro, 40]
    - [The Bronx, Upper East Side, metro, 45]
    - [The Bronx, Upper West Side, metro, 50]
    - [The Bronx, Central Park, metro, 50]
    - [The Bronx, Midtown, metro, 55]
    - [The Bronx, Flatiron, metro, 55]
    - [The Bronx, Chelsea, metro, 65]
    - [The Bronx, Greenwich Village, metro, 60]
    - [The Bronx, SoHo, metro, 65]
    - [The Bronx, Lower East Side, metro, 70]
    - [The Bronx, Lower Manhattan, metro, 65]
    - [The Bronx, Dumbo, metro, 75]
    - [The Bronx, Williamsburg, metro, 75]
    - [The Bronx, Prospect Park, metro, 85]
    - [The Bronx, Washington Heights, bus, 45]
    - [Washington Heights, Midtown, metro, 45]
    - [Washington Heights, Upper East Side, metro, 50]
areas:
  - { name: Midtown, aka: [Midtown Manhattan, Theater District, Hell's Kitchen], at: [40.7560, -73.9830], stay: true,
      about: "The skyscrapers, the theatres and most of the hotels, with trains to everywhere else." }
  - { name: Chelsea, aka: [Meatpacking District, Hudson Yards], at: [40.7465, -74.0030], stay: true,
      about: "Galleries and old warehouses along the High Line, from the Whitney up to Hudson Yards." }
  - { name: Greenwich Village, aka: [The Village, West Village], at: [40.7325, -74.0010], stay: true,
      about: "Crooked streets of brick houses, with jazz and comedy in the basements." }
  - { name: Lower Manhattan, aka: [Financial District, FiDi, Downtown, Tribeca], at: [40.7090, -74.0100], stay: true,
      about: "The narrow streets where the city began, between the World Trade Center and the harbour." }
  - { name: Central Park, at: [40.7755, -73.9700],
      about: "Four kilometres of lawns, lakes and woods down the middle of Manhattan." }
  - { name: Upper East Side, aka: [UES, Museum Mile], at: [40.7760, -73.9610],
      about: "Mansions and doormen, and a mile of museums facing the park." }
  - { name: Upper West Side, aka: [UWS], at: [40.7810, -73.9780], stay: true,
      about: "Brownstones, delicatessens and family life between Lincoln Center and the dinosaurs." }
  - { name: SoHo, aka: [Nolita], at: [40.7233, -73.9995], stay: true,
      about: "Cast-iron factories on cobbled streets, now filled with fashion shops." }
  - { name: Lower East Side, aka: [LES, East Village, Chinatown], at: [40.7200, -73.9900],
      about: "The tenement streets of one migration after another, from Chinatown to the bars of the East Village." }
  - { name: Flatiron, aka: [Union Square, NoMad, Gramercy], at: [40.7400, -73.9890], stay: true,
      about: "Two busy squares and many good restaurants, halfway between Midtown and downtown." }
  - { name: Liberty Island, aka: [New York Harbor], at: [40.6900, -74.0450],
      about: "The statue's island and its neighbour Ellis Island, reached only by the ferry from the Battery." }
  - { name: Dumbo, aka: [Brooklyn Heights], at: [40.7015, -73.9920],
      about: "Warehouses under the bridges and brownstones on the bluff, all facing the Manhattan skyline." }
  - { name: Williamsburg, at: [40.7165, -73.9610],
      about: "Brooklyn's former factory waterfront, now given to vintage shops, gigs and rooftop bars." }
  - { name: Prospect Park, aka: [Prospect Heights, Park Slope], at: [40.6700, -73.9670],
      about: "Brooklyn's own great park, with a museum and a botanic garden at its gate." }
  - { name: Harlem, aka: [Morningside Heights], at: [40.8090, -73.9490],
      about: "The historic centre of Black American culture, below the hill of Columbia University." }
  - { name: Washington Heights, aka: [Fort Tryon, Inwood], at: [40.8580, -73.9330],
      about: "The hilly, largely Dominican top of Manhattan, high above the Hudson." }
  - { name: The Bronx, aka: [Bronx, Belmont], at: [40.8480, -73.8920],
      about: "The mainland borough, home to the zoo, the botanical garden and the Yankees." }
  - { name: Coney Island, aka: [Brighton Beach], at: [40.5750, -73.9790],
      about: A weathered seaside resort at the end of the subway. }
hubs:
  - { name: John F. Kennedy International Airport, aka: [JFK Airport, Kennedy Airport, New York JFK],
      is: airport, code: JFK, at: [40.6413, -73.7781], by: train, minutes: 60,
      how: "Take the AirTrain to Jamaica, then the Long Island Rail Road to Penn Station or Grand Central." }
  - { name: Newark Liberty International Airport, aka: [Newark Airport, Newark],
      is: airport, code: EWR, at: [40.6895, -74.1745], by: train, minutes: 60,
      how: "Take the AirTrain or its replacement bus to the airport station, then NJ Transit to New York Penn Station, not Newark Penn." }
  - { name: LaGuardia Airport, aka: [La Guardia],
      is: airport, code: LGA, at: [40.7769, -73.8740], by: taxi, minutes: 40,
      how: "There is no rail link. Take a taxi from the rank, or the free Q70 bus to the subway at Jackson Heights." }
  - { name: Penn Station, aka: [Pennsylvania Station, New York Penn Station, Moynihan Train Hall, NYP],
      is: station, at: [40.7506, -73.9935], by: walk, minutes: 15,
      how: "Amtrak uses Moynihan Train Hall, across Eighth Avenue. The 1, 2, 3, A, C and E trains stop here." }
  - { name: Grand Central Terminal, aka: [Grand Central, Grand Central Station, Grand Central Madison, GCT],
      is: station, at: [40.7527, -73.9772], by: walk, minutes: 10,
      how: Metro-North leaves from the main building. Allow ten minutes more for the deep Long Island Rail Road platforms. }
  - { name: Port Authority Bus Terminal, aka: [Port Authority, PABT, Midtown Bus Terminal],
      is: coach, at: [40.7569, -73.9906], by: walk, minutes: 10,
      how: "It is a block west of Times Square. Check your ticket, as some coach lines leave from a kerb elsewhere." }
  - { name: Manhattan Cruise Terminal, aka: [New York Passenger Ship Terminal, Pier 88, Pier 90],
      is: port, at: [40.7680, -73.9965], by: taxi, minutes: 15,
      how: "Take a taxi with luggage, as the nearest subway is four long blocks from the piers." }
  - { name: Brooklyn Cruise Terminal, aka: [Red Hook Cruise Terminal, Pier 12],
      is: port, at: [40.6820, -74.0140], by: taxi, minutes: 35,
      how: "Take a taxi, or the NYC Ferry between Red Hook and Wall Street." }
  - { name: Cape Liberty Cruise Port, aka: [Bayonne Cruise Terminal],
      is: port, at: [40.6650, -74.0730], by: taxi, minutes: 45,
      how: "It is in New Jersey, far from any station, so book a car and expect to pay the tolls." }
dishes:
  - { name: a plain slice, for: snack, diets: [vegetarian],
      about: "Thin, wide cheese pizza, reheated to order and folded lengthways to eat on your feet." }
  - { name: a bagel with lox, for: meal,
      about: "A boiled and baked bagel with cream cheese, cured salmon, onion and capers." }
  - { name: pastrami on rye, for: meal,
      about: "Peppery smoked beef, piled high with only mustard. One sandwich can feed two." }
  - { name: "a bacon, egg and cheese", for: snack,
      about: "The corner shop's breakfast roll, cooked on the griddle and wrapped in foil." }
  - { name: chicken over rice, for: meal, diets: [halal],
      about: "The street cart platter, with plenty of white sauce and a very little of the red." }
  - { name: a porterhouse steak, for: meal, diets: [gluten-free],
      about: "Dry-aged, charred and sliced for two, with creamed spinach on the side." }
  - { name: a hot dog, for: snack,
      about: A beef frankfurter with mustard and either sauerkraut or stewed onions. }
  - { name: New York cheesecake, for: snack, diets: [vegetarian],
      about: "Tall, dense and baked, and best with no topping." }
  - { name: an egg cream, for: drink, diets: [vegetarian],
      about: "Milk, soda water and chocolate syrup, with neither egg nor cream." }
  - { name: a Manhattan, for: drink,
      about: Rye whiskey stirred with sweet vermouth and bitters. }
sights:
  - { name: Statue of Liberty and Ellis Island, aka: [Statue of Liberty, Ellis Island, Lady Liberty, Ellis Island Immigration Museum],
      is: landmark, area: Liberty Island, at: [40.6892, -74.0445], fame: 5, minutes: 195, tags: [history, views], setting: mixed, price: 3,
      hours: "09:20-16:45; Nov 22-Nov 28 Th off; Dec 25 off", best: morning, kids: great, book: advised, effort: moderate,
      why: The statue and the immigrants' gateway,
      about: One ferry calls at the copper statue of 1886 and then at the hall where twelve million newcomers were inspected.,
      tip: "Only Statue City Cruises lands here, so ignore the touts in the park. Crown tickets go months ahead." }
  - { name: Central Park, aka: [Bethesda Terrace, Bow Bridge, Strawberry Fields, Bethesda Fountain],
      is: park, area: Central Park, at: [40.7740, -73.9709], fame: 5, minutes: 135, tags: [nature, local-life, views], setting: outdoor, price: 0,
      hours: "06:00-01:00", kids: great,
      why: Lakes and woods walled in by towers,
      about: "The best first walk follows the elms of the Mall to Bethesda Terrace, Bow Bridge and the paths of the Ramble.",
      tip: "If you get lost, the first digits on any lamp post give the nearest cross street." }
  - { name: Metropolitan Museum of Art, aka: [The Met, Met Museum, Met Fifth Avenue],
      is: museum, area: Upper East Side, at: [40.7794, -73.9632], fame: 5, minutes: 180, tags: [art, history], setting: indoor, price: 3,
      hours: "Su-Tu,Th 10:00-17:00; Fr,Sa 10:00-21:00; May 1-May 7 Mo off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: Five thousand years of art in one place,
      about: "America's largest art museum holds a whole Egyptian temple, five Vermeers and halls of armour.",
      tip: Choose three departments and leave the rest. The street-level door at 81st Street has shorter queues. }
  - { name: Empire State Building, aka: [Empire State, ESB],
      is: viewpoint, area: Midtown, at: [40.7484, -73.9857], fame: 5, minutes: 90, tags: [views, architecture, history], setting: mixed, price: 3,
      hours: "10:00-22:00; May-Sep 09:00-23:00", kids: great, book: advised,
      why: The open deck of the Art Deco giant,
      about: "Built in just over a year and opened in 1931, it has an outdoor terrace right round the 86th floor.",
      tip: "The extra ticket for the 102nd floor adds little. Queues are shortest at opening and after 21:00." }
  - { name: Brooklyn Bridge, aka: [Brooklyn Bridge walk],
      is: landmark, area: Lower Manhattan, at: [40.7075, -73.9990], fame: 5, minutes: 55, tags: [views, architecture, history], setting: outdoor, price: 0,
      hours: "24/7", best: morning, daylight: true,
      why: A boardwalk high over the East River,
      about: A wooden promenade runs for nearly two kilometres through the stone arches and cables of the 1883 bridge.,
      tip: "It is crowded from 10:00. Walking from the Brooklyn end keeps the skyline in front of you." }
  - { name: Times Square, aka: [Duffy Square, TKTS steps],
      is: square, area: Midtown, at: [40.7580, -73.9855], fame: 5, minutes: 35, tags: [nightlife, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, kids: great,
      why: Five blocks of towering screens,
      about: "The junction of Broadway and Seventh Avenue is loud and packed, and best taken in from the red steps at 47th Street.",
      tip: "Costumed characters expect money for a photo, and no CD put into your hand is free." }
  - { name: 9/11 Memorial and Museum, aka: [National September 11 Memorial & Museum, 9/11 Memorial, 9/11 Museum, Ground Zero],
      is: museum, area: Lower Manhattan, at: [40.7115, -74.0134], fame: 5, minutes: 150, tags: [history], setting: mixed, price: 3,
      hours: "We-Mo 09:00-19:00; Sep 11 off; Nov 22-Nov 28 Th off; Dec 25 off", book: advised, kids: dull,
      why: Waterfalls where the Twin Towers stood,
      about: Two pools edged with the names of the dead lie above a museum built around the towers' foundations.,
      tip: The pools are free and open daily. The central exhibition is too harrowing for most children under ten. }
  - { name: High Line, aka: [The High Line, Highline],
      is: park, area: Chelsea, at: [40.7480, -74.0048], fame: 4, minutes: 75, tags: [nature, architecture, art], setting: outdoor, price: 0,
      hours: "07:00-22:00; Dec-Mar 07:00-20:00",
      why: A garden on an old freight viaduct,
      about: "Grasses, birches and sculpture run for over two kilometres between the buildings, from Gansevoort Street to Hudson Yards.",
      tip: "The path is narrow, and slow going on weekend afternoons." }
  - { name: A Broadway show, aka: [Broadway, Broadway musical, Broadway theatre],
      is: show, area: Midtown, at: [40.7590, -73.9865], fame: 4, minutes: 165, tags: [music, art, nightlife], setting: indoor, price: 4,
      hours: "Tu-Th 19:00-21:45; Fr,Sa 20:00-22:45; Dec 24 off; Nov 22-Nov 28 Th off; Dec 25 off", best: evening, book: required,
      why: A big musical or a star-led play,
      about: "Some forty theatres stand in the streets around Times Square, most of them dark on Mondays.",
      tip: "Curtain times differ by show, so check your ticket. The TKTS booth sells same-day seats at up to half price." }
  - { name: Top of the Rock, aka: [30 Rockefeller Plaza, 30 Rock],
      is: viewpoint, area: Midtown, at: [40.7593, -73.9794], fame: 4, minutes: 75, tags: [views, architecture], setting: mixed, price: 3,
      hours: "08:00-24:00", best: sunset, book: advised,
      why: The view with the Empire State in it,
      about: Three terraces on top of Rockefeller Center face downtown on one side and Central Park on the other.,
      tip: "Carry on up to the 70th floor, which has no glass in the way." }
  - { name: Museum of Modern Art, aka: [MoMA],
      is: gallery, area: Midtown, at: [40.7614, -73.9776], fame: 4, minutes: 150, tags: [art], setting: indoor, price: 3,
      hours: "10:30-17:30; Fr 10:30-20:30; Nov 22-Nov 28 Th off; Dec 25 off", book: advised,
      why: The Starry Night and all that followed,
      about: The leading collection of modern art runs from Van Gogh and Picasso to Monet's water lilies and Warhol's soup cans.,
      tip: Go straight to the fifth floor and work down. }
  - { name: American Museum of Natural History, aka: [AMNH, Natural History Museum, Hayden Planetarium],
      is: museum, area: Upper West Side, at: [40.7813, -73.9740], fame: 4, minutes: 180, tags: [science, animals], setting: indoor, price: 3,
      hours: "10:00-17:30; Nov 22-Nov 28 Th off; Dec 25 off", kids: great, book: advised,
      why: "Dinosaurs, dioramas and a blue whale",
      about: "Four blocks of fossils, gems and meteorites, with a planetarium and a cave-like wing of live insects.",
      tip: The Gilder Center door on Columbus Avenue is usually the quickest. The dinosaurs are on the fourth floor. }
  - { name: Grand Central Terminal, aka: [Grand Central, Grand Central Station],
      is: landmark, area: Midtown, at: [40.7527, -73.9772], fame: 4, minutes: 40, tags: [architecture, history], setting: indoor, price: 0,
      hours: "05:15-02:00",
      why: A station under a ceiling of stars,
      about: Commuters stream round a four-faced clock in the marble concourse of 1913.,
      tip: Stand in opposite corners of the tiled vault outside the Oyster Bar and whisper. }
  - { name: West Village and Washington Square, aka: [Washington Square Park, West Village, Greenwich Village, Stonewall Inn],
      is: quarter, area: Greenwich Village, at: [40.7322, -74.0005], fame: 4, minutes: 105, tags: [local-life, history, architecture], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon, daylight: true,
      why: "Buskers, brownstones and crooked lanes",
      about: "Walk from the arch and its chess players to the Stonewall Inn, then along Grove, Bedford and Commerce Streets." }
  - { name: Brooklyn Bridge Park and Dumbo, aka: [Brooklyn Bridge Park, Dumbo, Jane's Carousel],
      is: quarter, area: Dumbo, at: [40.7035, -73.9925], fame: 4, minutes: 90, tags: [views, nature, local-life], setting: outdoor, price: 0,
      hours: "06:00-01:00", kids: great, daylight: true,
      why: Manhattan from across the water,
      about: "Cobbled streets open on to a pebble beach, a carousel in a glass box and piers turned into lawns.",
      tip: The much-photographed view of Manhattan Bridge is from Washington Street at Water Street. }
  - { name: Rockefeller Center and Fifth Avenue, aka: [Rockefeller Center, Fifth Avenue, 5th Avenue, Rockefeller Plaza],
      is: quarter, area: Midtown, at: [40.7587, -73.9787], fame: 4, minutes: 60, tags: [architecture, shopping, art], setting: outdoor, price: 0,
      hours: "24/7",
      why: Art Deco plazas and famous shop windows,
      about: "Murals and gilded statues surround a sunken plaza that is an ice rink in winter, with the grand shops running north." }
  - { name: Wall Street and the Charging Bull, aka: [Wall Street, Charging Bull, New York Stock Exchange, Federal Hall, Trinity Church],
      is: quarter, area: Lower Manhattan, at: [40.7069, -74.0110], fame: 4, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "24/7", daylight: true, kids: dull,
      why: Stone canyons on a Dutch street plan,
      about: "A short loop passes the Stock Exchange, the place of Washington's oath, Hamilton's grave and the bronze bull.",
      tip: The Stock Exchange can be seen only from outside. }
  - { name: Chelsea Market,
      is: market, area: Chelsea, at: [40.7424, -74.0061], fame: 4, minutes: 55, tags: [food, shopping], setting: indoor, price: 0,
      hours: "08:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Tacos and lobster in a biscuit factory,
      about: Dozens of food counters fill the brick building where the Oreo was first baked.,
      tip: "Seats are scarce from noon to 14:00, so carry your food up to the High Line." }
  - { name: Chinatown and Little Italy, aka: [Chinatown, Little Italy, Mott Street, Mulberry Street],
      is: quarter, area: Lower East Side, at: [40.7163, -73.9980], fame: 3, minutes: 75, tags: [food, local-life, history], setting: outdoor, price: 0,
      hours: "09:00-21:00",
      why: "Dumplings, fishmongers and cannoli",
      about: "Follow Mott Street to the bend of Doyers Street and the card games in Columbus Park, then go north up Mulberry.",
      tip: Many small places take only cash. }
  - { name: SoHo's cast-iron streets, aka: [SoHo, Cast Iron Historic District, Greene Street],
      is: quarter, area: SoHo, at: [40.7233, -74.0008], fame: 3, minutes: 90, tags: [shopping, architecture], setting: outdoor, price: 0,
      hours: "11:00-19:00; Nov 22-Nov 28 Th off; Dec 25 off", best: afternoon, kids: dull,
      why: Shopping behind ornate iron fronts,
      about: "Greene, Mercer and Broome Streets have the best of the factory façades that artists saved in the 1960s." }
  - { name: Guggenheim Museum, aka: [Solomon R. Guggenheim Museum, The Guggenheim],
      is: gallery, area: Upper East Side, at: [40.7830, -73.9590], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 3,
      hours: "10:30-17:30; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Frank Lloyd Wright's white spiral,
      about: "Changing exhibitions wind up a single ramp, with Cézannes and Picassos in the side rooms.",
      tip: "Check that the ramp is open, as it closes while shows are changed." }
  - { name: New York Public Library and Bryant Park, aka: [New York Public Library, Bryant Park, NYPL, Stephen A. Schwarzman Building],
      is: landmark, area: Midtown, at: [40.7532, -73.9822], fame: 3, minutes: 60, tags: [architecture, history], setting: mixed, price: 0,
      hours: "Mo-Sa 10:00-18:00; Tu,We 10:00-20:00; Jul 4 off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: Marble halls and the real Winnie-the-Pooh,
      about: "Two stone lions guard a free gallery of the library's treasures, with Midtown's favourite lawn behind.",
      tip: The Rose Main Reading Room admits sightseers only at set times or on a tour. }
  - { name: Summit One Vanderbilt, aka: [Summit, One Vanderbilt],
      is: viewpoint, area: Midtown, at: [40.7530, -73.9785], fame: 3, minutes: 100, tags: [views, art], setting: indoor, price: 3,
      hours: "09:00-23:00", kids: great, book: advised,
      why: A hall of mirrors 91 floors up,
      about: "Mirrored floors and ceilings multiply the skyline, with the Chrysler Building's spire just outside.",
      tip: "Wear trousers, and bring sunglasses on a bright day." }
  - { name: Staten Island Ferry, aka: [Whitehall Terminal],
      is: boat, area: Lower Manhattan, at: [40.7010, -74.0131], fame: 3, minutes: 75, tags: [views, local-life], setting: mixed, price: 0,
      hours: "24/7", best: sunset, kids: great,
      why: A free ride past the Statue of Liberty,
      about: "The orange commuter boats cross the harbour in 25 minutes, at least twice an hour.",
      tip: Stand on the right going out. Everyone must get off at the far end and board again. }
  - { name: Whitney Museum, aka: [Whitney Museum of American Art, The Whitney],
      is: gallery, area: Chelsea, at: [40.7396, -74.0089], fame: 3, minutes: 110, tags: [art, views], setting: indoor, price: 3,
      hours: "We-Mo 10:30-18:00; Fr 10:30-22:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: "Hopper, O'Keeffe and river terraces",
      about: American art since 1900 fills a Renzo Piano building at the foot of the High Line.,
      tip: Friday evenings are free with a reservation. }
  - { name: Frick Collection, aka: [The Frick],
      is: gallery, area: Upper East Side, at: [40.7712, -73.9673], fame: 3, minutes: 100, tags: [art, architecture], setting: indoor, price: 3,
      hours: "We-Mo 10:30-17:30; Jul 4 off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", book: advised, kids: no,
      why: Old Masters in a steel baron's home,
      about: "Vermeer, Holbein and Bellini hang among the furniture of a Fifth Avenue mansion.",
      tip: Children under ten are not admitted. }
  - { name: Tenement Museum, aka: [Lower East Side Tenement Museum],
      is: museum, area: Lower East Side, at: [40.7188, -73.9900], fame: 3, minutes: 80, tags: [history, local-life], setting: indoor, price: 3,
      hours: "10:00-17:30; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", book: required,
      why: The real homes of immigrant families,
      about: "Guides tell the stories of Jewish, Irish, Italian and Chinese households in the rooms where they lived.",
      tip: "Entry is only by tour, and each covers different families. Most are for ages five and up." }
  - { name: Intrepid Museum, aka: ["Intrepid Sea, Air & Space Museum", USS Intrepid],
      is: museum, area: Midtown, at: [40.7645, -73.9996], fame: 3, minutes: 165, tags: [history, science], setting: mixed, price: 3,
      hours: "10:00-17:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great, effort: moderate,
      why: An aircraft carrier with a space shuttle,
      about: "Jets line the flight deck of a wartime carrier, alongside a Concorde and a Cold War submarine.",
      tip: "Do the submarine first, before its queue builds." }
  - { name: One World Observatory, aka: [One World Trade Center, Freedom Tower],
      is: viewpoint, area: Lower Manhattan, at: [40.7130, -74.0132], fame: 3, minutes: 70, tags: [views], setting: indoor, price: 3,
      hours: "09:00-21:00", book: advised,
      why: The harbour from the city's tallest tower,
      about: "An enclosed deck on the 100th floor looks over the bridges, the statue and the whole length of Manhattan." }
  - { name: St Patrick's Cathedral, aka: [St. Patrick's Cathedral, Saint Patrick's Cathedral],
      is: church, area: Midtown, at: [40.7585, -73.9760], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0,
      hours: "06:30-20:45",
      why: White Gothic spires among the towers,
      about: The marble Catholic cathedral of 1879 was paid for largely by Irish immigrants. }
  - { name: Brooklyn Heights Promenade, aka: [Brooklyn Promenade, Brooklyn Heights],
      is: viewpoint, area: Dumbo, at: [40.6968, -73.9975], fame: 3, minutes: 45, tags: [views, architecture], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: Benches that face the downtown skyline,
      about: "A terrace above the harbour, backed by some of the oldest streets of houses in the city." }
  - { name: Little Island, aka: [Pier 55],
      is: park, area: Chelsea, at: [40.7420, -74.0103], fame: 3, minutes: 35, tags: [nature, architecture, views], setting: outdoor, price: 0,
      hours: "06:00-21:00", kids: great,
      why: A hilly park on stilts in the Hudson,
      about: Winding paths and lookouts rest on 132 concrete tulips. }
  - { name: Village Vanguard, aka: [The Vanguard],
      is: show, area: Greenwich Village, at: [40.7360, -74.0017], fame: 3, minutes: 80, tags: [music, nightlife], setting: indoor, price: 3,
      hours: "20:00-21:20,22:00-23:20; Dec 25 off", best: evening, kids: no, book: required,
      why: The jazz basement where Coltrane recorded,
      about: "A wedge-shaped cellar, open since 1935, with two sets a night and no food or chatter.",
      tip: "Seats are given in order of arrival, so come when the doors open." }
  - { name: Comedy Cellar,
      is: show, area: Greenwich Village, at: [40.7302, -74.0005], fame: 3, minutes: 95, tags: [nightlife], setting: indoor, price: 3,
      hours: "19:00-24:00", best: evening, kids: no, book: required,
      why: Top comics trying out new material,
      about: "Five or six stand-ups share each bill in a low brick room, and famous names drop in unannounced.",
      tip: "Shows start through the evening in several rooms. Phones are sealed away, and you must order two items." }
  - { name: Metropolitan Opera, aka: [Met Opera, Metropolitan Opera House, Lincoln Center],
      is: show, area: Upper West Side, at: [40.7728, -73.9843], fame: 3, minutes: 195, tags: [music, art], setting: indoor, price: 4,
      hours: "Sep 23-Jan 24,Mar 10-Jun 5 Mo-Sa 19:30-22:45; Nov 22-Nov 28 Th off; Dec 25 off", best: evening, kids: dull, book: required,
      why: Grand opera under starburst chandeliers,
      about: The largest repertory opera house in the world stages a different work each night at Lincoln Center.,
      tip: "Check the curtain time, as latecomers wait until the interval. The Family Circle is cheap and sounds very good." }
  - { name: Harlem's 125th Street and brownstones, aka: [Harlem, Apollo Theater, Strivers' Row, 125th Street],
      is: quarter, area: Harlem, at: [40.8100, -73.9490], fame: 3, minutes: 100, tags: [history, music, local-life], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: The streets of the Harlem Renaissance,
      about: Walk from the Apollo's marquee up Lenox Avenue to the Schomburg Center and the terraces of Strivers' Row.,
      tip: "If you attend a Sunday gospel service, dress smartly and stay to the end." }
  - { name: The Met Cloisters, aka: [The Cloisters, Fort Tryon Park],
      is: museum, area: Washington Heights, at: [40.8649, -73.9317], fame: 3, minutes: 120, tags: [art, history, architecture, nature], setting: mixed, price: 3,
      hours: "Th-Tu 10:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: Medieval Europe on a Hudson clifftop,
      about: Cloisters shipped from France enclose herb gardens and the Unicorn Tapestries.,
      tip: Take the A train to 190th Street and walk through the heather garden. }
  - { name: Bedford Avenue and Domino Park, aka: [Williamsburg, Domino Park, Bedford Avenue],
      is: quarter, area: Williamsburg, at: [40.7160, -73.9640], fame: 3, minutes: 120, tags: [local-life, shopping, views], setting: outdoor, price: 0,
      hours: "11:00-21:00", best: afternoon,
      why: Vintage shops and a sugar works park,
      about: "Browse the side streets off Bedford Avenue, then follow the river past the old Domino refinery." }
  - { name: Edge, aka: [Edge NYC, 30 Hudson Yards, Hudson Yards, Vessel],
      is: viewpoint, area: Chelsea, at: [40.7541, -74.0009], fame: 2, minutes: 70, tags: [views, architecture], setting: mixed, price: 3,
      hours: "10:00-21:00", best: sunset, book: advised,
      why: A glass floor 100 storeys up,
      about: "A triangular open deck juts from a tower at Hudson Yards, above the copper staircases of the Vessel." }
  - { name: Flatiron Building and Madison Square, aka: [Flatiron Building, Madison Square Park],
      is: landmark, area: Flatiron, at: [40.7411, -73.9897], fame: 3, minutes: 30, tags: [architecture], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: The wedge-shaped tower of 1902,
      about: "Only two metres wide at its point, it faces a shady square with changing public art." }
  - { name: The Oculus, aka: [World Trade Center Transportation Hub, Westfield World Trade Center],
      is: landmark, area: Lower Manhattan, at: [40.7115, -74.0113], fame: 3, minutes: 20, tags: [architecture, shopping], setting: indoor, price: 0,
      hours: "24/7",
      why: A station like a great white ribcage,
      about: Santiago Calatrava's hall links the trains and shops beneath the World Trade Center. }
  - { name: Morgan Library, aka: [Morgan Library & Museum, The Morgan],
      is: museum, area: Midtown, at: [40.7492, -73.9814], fame: 3, minutes: 75, tags: [history, art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 10:30-17:00; Fr 10:30-20:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", kids: dull,
      why: A banker's three-tiered private library,
      about: J. P. Morgan's red study and walnut shelves come with a Gutenberg Bible and composers' manuscripts. }
  - { name: East Village and St Mark's Place, aka: [East Village, St. Mark's Place, Tompkins Square Park],
      is: quarter, area: Lower East Side, at: [40.7275, -73.9853], fame: 2, minutes: 75, tags: [local-life, food, music], setting: outdoor, price: 0,
      hours: "11:00-23:00", best: afternoon, kids: dull,
      why: Punk's old streets and pocket gardens,
      about: "Record shops, Ukrainian and Japanese canteens and gardens planted on vacant lots surround Tompkins Square." }
  - { name: Brooklyn Museum,
      is: museum, area: Prospect Park, at: [40.6712, -73.9636], fame: 2, minutes: 120, tags: [art, history], setting: indoor, price: 3,
      hours: "We-Su 11:00-18:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: Egyptian treasures with room to look,
      about: "A huge, uncrowded collection that includes Judy Chicago's The Dinner Party." }
  - { name: Brooklyn Botanic Garden, aka: [BBG],
      is: garden, area: Prospect Park, at: [40.6680, -73.9632], fame: 2, minutes: 90, tags: [nature], setting: outdoor, price: 2,
      hours: "Tu-Su 10:00-18:00; Nov-Feb Tu-Su 10:00-15:30; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: "Cherry walks, bonsai and a Japanese pond",
      about: A compact garden at its peak in late April and again when the roses open in June. }
  - { name: Prospect Park's Long Meadow, aka: [Prospect Park, Grand Army Plaza],
      is: park, area: Prospect Park, at: [40.6665, -73.9710], fame: 2, minutes: 80, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "05:00-01:00", kids: great,
      why: Central Park's wilder younger sibling,
      about: "The same designers gave Brooklyn a meadow nearly a mile long, a wooded ravine and a lake.",
      tip: A farmers' market fills Grand Army Plaza on Saturdays. }
  - { name: Roosevelt Island Tramway, aka: [Roosevelt Island Tram, Roosevelt Island, Four Freedoms Park],
      is: ride, area: Upper East Side, at: [40.7612, -73.9642], fame: 2, minutes: 75, tags: [views], setting: mixed, price: 1,
      hours: "06:00-02:00", kids: great,
      why: A cable car for the price of the subway,
      about: "Swing over the East River beside Queensboro Bridge, then walk south for a view of the United Nations." }
  - { name: Circle Line cruise, aka: [Circle Line Sightseeing Cruises, Pier 83],
      is: boat, area: Midtown, at: [40.7628, -74.0015], fame: 2, minutes: 120, tags: [views], setting: mixed, price: 3,
      hours: "10:00-17:00; Dec 25 off", book: advised,
      why: The skyline from a seat on the water,
      about: "The 90-minute cruise rounds the tip of Manhattan, passing the statue and under the East River bridges.",
      tip: There are only a few sailings a day. Manhattan is on the left as you set off. }
  - { name: Union Square Greenmarket, aka: [Union Square],
      is: market, area: Flatiron, at: [40.7368, -73.9903], fame: 2, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Mo,We,Fr,Sa 08:00-18:00; Dec 25,Jan 1 off", best: morning,
      why: Where the city's chefs buy their greens,
      about: "Upstate farms sell cheese, maple syrup and cider doughnuts four days a week." }
  - { name: Strand Book Store, aka: [The Strand, Strand Bookstore],
      is: shop, area: Flatiron, at: [40.7333, -73.9909], fame: 2, minutes: 40, tags: [shopping], setting: indoor, price: 0,
      hours: "10:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Eighteen miles of new and used books,
      about: The last survivor of Book Row has bargain carts outside and a rare book room upstairs. }
  - { name: United Nations Headquarters, aka: [Headquarters of the United Nations, United Nations, UN],
      is: landmark, area: Midtown, at: [40.7505, -73.9678], fame: 2, minutes: 120, tags: [history, architecture], setting: indoor, price: 3,
      hours: "Mo-Fr 09:00-17:00; Sep 10-Sep 30,Jul 4 off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", book: required, kids: dull,
      why: Inside the General Assembly hall,
      about: An hour's guided tour visits whichever council chambers are not in session.,
      tip: Bring your passport and come an hour early for security. Under-fives are not admitted. }
  - { name: Central Park Zoo, aka: [Tisch Children's Zoo],
      is: zoo, area: Central Park, at: [40.7678, -73.9718], fame: 2, minutes: 90, tags: [animals], setting: outdoor, price: 2,
      hours: "10:00-17:00; Nov-Mar 10:00-16:30", kids: great, book: advised,
      why: Sea lions and snow leopards in the park,
      about: "A zoo small enough for short legs, with penguins and a farmyard of goats to feed." }
  - { name: Bronx Zoo,
      is: zoo, area: The Bronx, at: [40.8506, -73.8770], fame: 2, minutes: 240, tags: [animals, nature], setting: outdoor, price: 3,
      hours: "10:00-17:00; Nov-Mar 10:00-16:30; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", kids: great, book: advised, effort: moderate,
      why: Gorillas and tigers in acres of woodland,
      about: One of the largest city zoos in the world is too big to finish in a day.,
      tip: The monorail and several outdoor exhibits close in winter. }
  - { name: New York Botanical Garden, aka: [NYBG],
      is: garden, area: The Bronx, at: [40.8635, -73.8800], fame: 2, minutes: 150, tags: [nature], setting: mixed, price: 3,
      hours: "Tu-Su 10:00-18:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: A great glasshouse and old-growth forest,
      about: "A hundred hectares of gardens, with orchids in spring and model trains around Christmas.",
      tip: Metro-North from Grand Central stops at the gate in about 20 minutes. }
  - { name: Arthur Avenue, aka: [Arthur Avenue Retail Market, Little Italy in the Bronx],
      is: market, area: The Bronx, at: [40.8544, -73.8884], fame: 1, minutes: 60, tags: [food, local-life], setting: mixed, price: 0,
      hours: "Mo-Sa 09:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: The Little Italy where people still shop,
      about: "Family bakers, mozzarella makers and pork shops surround a covered market of 1940." }
  - { name: Coney Island Boardwalk, aka: [Coney Island, Riegelmann Boardwalk, Brighton Beach],
      is: beach, area: Coney Island, at: [40.5730, -73.9790], fame: 2, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0,
      hours: "06:00-01:00", kids: great,
      why: Atlantic sand at the end of the line,
      about: A broad wooden promenade runs from the funfair to the Russian-speaking cafés of Brighton Beach.,
      tip: Swimming is allowed only from late May to early September. }
  - { name: Luna Park and the Wonder Wheel, aka: [Luna Park, Coney Island Cyclone, Wonder Wheel],
      is: theme-park, area: Coney Island, at: [40.5743, -73.9785], fame: 2, minutes: 150, tags: [adventure], setting: outdoor, price: 3,
      hours: "Apr-Oct Sa,Su 12:00-20:00; May 25-Sep 5 12:00-21:00", kids: great,
      why: Rattle round the wooden Cyclone of 1927,
      about: "Two neighbouring funfairs have children's rides, coasters and a Ferris wheel with sliding cars.",
      tip: "Each sells its own tickets, and both may shut in rain." }
  - { name: New York Aquarium,
      is: aquarium, area: Coney Island, at: [40.5743, -73.9752], fame: 1, minutes: 100, tags: [animals], setting: mixed, price: 3,
      hours: "10:00-17:00; Nov-Mar 10:00-16:30", kids: great,
      why: Sharks and sea otters by the boardwalk,
      about: A modest aquarium with a reef tunnel and an outdoor sea lion pool. }
  - { name: New York Transit Museum, aka: [Transit Museum],
      is: museum, area: Dumbo, at: [40.6905, -73.9900], fame: 2, minutes: 90, tags: [history, science], setting: indoor, price: 1,
      hours: "We-Su 10:00-16:00; Jul 4 off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", kids: great,
      why: Climb through a century of subway cars,
      about: "A disused station of 1936 is lined with old trains, their wicker seats and advertisements intact." }
  - { name: Children's Museum of Manhattan, aka: [CMOM],
      is: museum, area: Upper West Side, at: [40.7859, -73.9773], fame: 1, minutes: 105, tags: [science, art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", kids: great,
      why: Floors of play for the under-sevens,
      about: "Art tables, climbing frames and a pretend fire engine make a good refuge on a wet day." }
  - { name: FAO Schwarz,
      is: shop, area: Midtown, at: [40.7582, -73.9790], fame: 1, minutes: 35, tags: [shopping], setting: indoor, price: 0,
      hours: "11:00-19:00; Dec 25 off", kids: great,
      why: Dance on the giant floor piano,
      about: "The old toy shop, now at Rockefeller Plaza, has toy soldiers at the door and demonstrations inside." }
  - { name: SeaGlass Carousel and the Battery, aka: [SeaGlass Carousel, Battery Park, The Battery, Castle Clinton],
      is: ride, area: Lower Manhattan, at: [40.7023, -74.0152], fame: 1, minutes: 40, tags: [views, nature], setting: mixed, price: 1,
      hours: "11:00-18:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Ride inside a glowing fish,
      about: A shell-shaped merry-go-round stands near a playground of granite slides at the tip of the island. }
  - { name: Chelsea galleries, aka: [Chelsea Gallery District, Gagosian, David Zwirner],
      is: gallery, area: Chelsea, at: [40.7485, -74.0060], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 0,
      hours: "Tu-Sa 10:00-18:00; Jul Mo-Fr 10:00-18:00; Jul Sa off; Jul 4,Aug,Dec 23-Jan 2 off; Nov 22-Nov 28 Th off", kids: dull,
      why: Museum-grade new art for nothing,
      about: The biggest dealers show living artists in former garages from 19th to 26th Street. }
  - { name: Studio Museum in Harlem, aka: [Studio Museum],
      is: gallery, area: Harlem, at: [40.8084, -73.9476], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 2,
      hours: "We-Su 11:00-18:00; Jul 4 off; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: The home of Black American art,
      about: "Founded in 1968, it shows artists of African descent in a building that opened in 2025." }
  - { name: Cathedral of St John the Divine, aka: [Cathedral of St. John the Divine, St John the Divine],
      is: church, area: Harlem, at: [40.8038, -73.9619], fame: 2, minutes: 45, tags: [religion, architecture], setting: indoor, price: 2,
      hours: "Mo-Sa 09:30-17:00; Su 12:00-17:00", kids: dull,
      why: A colossal church that was never finished,
      about: "Begun in 1892, it is 183 metres long and holds an altarpiece by Keith Haring." }
  - { name: Museum of the City of New York, aka: [MCNY],
      is: museum, area: Upper East Side, at: [40.7925, -73.9519], fame: 2, minutes: 90, tags: [history, local-life], setting: indoor, price: 2,
      hours: "10:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: How a trading post became New York,
      about: "Four centuries of money, crowding and protest are told through objects and a good short film.",
      tip: "The Conservatory Garden, the formal corner of Central Park, is across the road." }
  - { name: Cooper Hewitt, aka: ["Cooper Hewitt, Smithsonian Design Museum"],
      is: museum, area: Upper East Side, at: [40.7844, -73.9578], fame: 1, minutes: 75, tags: [art, architecture], setting: indoor, price: 2,
      hours: "10:00-18:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Design shows in Carnegie's mansion,
      about: "The national design museum shows posters, chairs and textiles in panelled rooms above a walled garden." }
  - { name: A Yankees game, aka: [Yankee Stadium, New York Yankees],
      is: stadium, area: The Bronx, at: [40.8296, -73.9262], fame: 2, minutes: 180, tags: [sport, local-life], setting: outdoor, price: 3,
      hours: "Apr-Sep Tu-Fr 19:05-22:05", best: evening, kids: great, book: required,
      why: Baseball under the floodlights,
      about: "The most successful team in baseball plays 81 home games a season, and the upper deck is cheap.",
      tip: "The team is away half the time, so check the fixtures. Large bags are not allowed in." }
  - { name: Dizzy's Club, aka: [Jazz at Lincoln Center],
      is: show, area: Upper West Side, at: [40.7686, -73.9830], fame: 2, minutes: 75, tags: [music, views, nightlife], setting: indoor, price: 3,
      hours: "Mo-Sa 19:00-20:15,21:00-22:15; Su 19:30-20:45; Nov 22-Nov 28 Th off; Dec 25 off", best: evening, kids: dull, book: advised,
      why: Jazz with Central Park behind the band,
      about: "A fifth-floor club at Columbus Circle, where the stage backs on to a wall of glass." }
  - { name: Birdland, aka: [Birdland Jazz Club],
      is: show, area: Midtown, at: [40.7590, -73.9897], fame: 2, minutes: 80, tags: [music, nightlife], setting: indoor, price: 3,
      hours: "19:00-20:20,21:30-22:50; Su,Mo off; Nov 22-Nov 28 Th off; Dec 25 off", best: evening, kids: dull, book: advised,
      why: Big bands and Broadway singers,
      about: "A comfortable supper club named after Charlie Parker, a block from Times Square." }
  - { name: 230 Fifth Rooftop, aka: [230 Fifth],
      is: nightlife, area: Flatiron, at: [40.7440, -73.9880], fame: 2, minutes: 75, tags: [nightlife, views], setting: mixed, price: 2,
      hours: "16:00-01:00", best: evening, kids: no,
      why: A drink facing the lit-up Empire State,
      about: "A very large, unfussy roof bar, with heated igloos in winter.",
      tip: "Bring your passport, as bars ask everyone for proof of being 21." }
  - { name: McSorley's Old Ale House, aka: [McSorley's],
      is: nightlife, area: Lower East Side, at: [40.7288, -73.9897], fame: 2, minutes: 60, tags: [nightlife, history], setting: indoor, price: 1,
      hours: "11:00-01:00; Dec 25 off", best: evening, kids: no,
      why: "Light or dark ale, two mugs at a time",
      about: A 19th-century Irish saloon with sawdust on the floor and shared tables.,
      tip: It takes only cash. }
  - { name: Marie's Crisis, aka: [Marie's Crisis Cafe],
      is: nightlife, area: Greenwich Village, at: [40.7332, -74.0034], fame: 1, minutes: 75, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: Sing show tunes round a piano,
      about: A long-standing gay basement bar where the whole room joins in. }
  - { name: Brooklyn Bowl,
      is: nightlife, area: Williamsburg, at: [40.7219, -73.9575], fame: 1, minutes: 120, tags: [music, nightlife, sport], setting: indoor, price: 3,
      hours: "Th-Sa 18:00-24:00; Nov 22-Nov 28 Th off; Dec 25 off", best: evening, kids: no, book: advised,
      why: Live bands beside the bowling lanes,
      about: "A former ironworks holds a stage, a bar and sixteen lanes." }
  - { name: Koreatown, aka: [K-Town, Korea Way],
      is: nightlife, area: Midtown, at: [40.7477, -73.9869], fame: 1, minutes: 75, tags: [nightlife, food, music], setting: mixed, price: 2,
      hours: "17:00-02:00", best: evening,
      why: Karaoke rooms and shaved ice until late,
      about: "One block of 32nd Street stacks dessert cafés, bars and singing rooms several floors high." }
eateries:
  - { name: Katz's Delicatessen, aka: [Katz's, Katz's Deli], area: Lower East Side, at: [40.7223, -73.9874],
      cuisine: [deli, jewish], price: 2, serves: [lunch, dinner],
      hours: "08:00-23:00",
      why: Hand-carved pastrami since 1888,
      tip: "Keep the ticket that you get at the door, as you cannot leave without it." }
  - { name: Russ & Daughters Cafe, aka: [Russ and Daughters], area: Lower East Side, at: [40.7196, -73.9897],
      cuisine: [jewish, bagels], price: 3, serves: [breakfast, lunch], diets: [vegetarian],
      hours: "08:30-14:30; Fr-Su 08:30-15:30",
      why: "Smoked fish, bagels and latkes" }
  - { name: Veselka, area: Lower East Side, at: [40.7290, -73.9871],
      cuisine: [ukrainian, diner], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian],
      hours: "09:00-23:00",
      why: Pierogi and borscht since 1954 }
  - { name: Nom Wah Tea Parlor, aka: [Nom Wah], area: Lower East Side, at: [40.7145, -73.9982],
      cuisine: [chinese, dim-sum], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:00-21:00",
      why: Dim sum on Doyers Street since 1920 }
  - { name: Buddha Bodai, area: Lower East Side, at: [40.7139, -73.9988],
      cuisine: [chinese, vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, kosher],
      hours: "11:00-21:00",
      why: "Meat-free, kosher dim sum on Mott Street" }
  - { name: Balthazar, area: SoHo, at: [40.7226, -73.9982],
      cuisine: [french], price: 3, serves: [breakfast, lunch, dinner],
      hours: "08:00-23:00; Sa,Su 09:00-23:00", book: advised,
      why: Steak frites in a roaring brasserie }
  - { name: Lombardi's, aka: [Lombardi's Pizza], area: SoHo, at: [40.7216, -73.9956],
      cuisine: [pizza, italian], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "12:00-22:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Coal-oven pizza from a name of 1905 }
  - { name: Rubirosa, area: SoHo, at: [40.7227, -73.9962],
      cuisine: [pizza, italian], price: 3, serves: [lunch, dinner], diets: [vegetarian, gluten-free],
      hours: "11:00-23:00; Nov 22-Nov 28 Th off; Dec 25 off", book: advised,
      why: "Thin vodka pizza, also made gluten-free" }
  - { name: Dominique Ansel Bakery, area: SoHo, at: [40.7252, -74.0030],
      cuisine: [bakery], price: 2, serves: [breakfast, snack], diets: [vegetarian],
      hours: "08:00-19:00",
      why: The birthplace of the Cronut }
  - { name: Joe's Pizza, area: Greenwich Village, at: [40.7306, -74.0021],
      cuisine: [pizza], price: 1, serves: [lunch, snack], diets: [vegetarian],
      hours: "10:00-03:00", kids: great,
      why: The standard by which slices are judged }
  - { name: John's of Bleecker Street, aka: [John's Pizzeria], area: Greenwich Village, at: [40.7316, -74.0034],
      cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:30-22:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Whole pies in scratched wooden booths }
  - { name: Mamoun's Falafel, aka: [Mamoun's], area: Greenwich Village, at: [40.7303, -74.0004],
      cuisine: [middle-eastern], price: 1, serves: [lunch, snack], diets: [vegetarian, vegan],
      hours: "11:00-01:00",
      why: Cheap falafel on MacDougal since 1971 }
  - { name: Minetta Tavern, area: Greenwich Village, at: [40.7300, -74.0007],
      cuisine: [american, steak], price: 4, serves: [dinner],
      hours: "17:00-23:00", book: required, kids: dull,
      why: A dry-aged burger in a writers' tavern }
  - { name: Caffe Reggio, area: Greenwich Village, at: [40.7303, -74.0003],
      cuisine: [cafe, italian], price: 1, serves: [breakfast, snack], diets: [vegetarian],
      hours: "09:00-02:00",
      why: Cappuccino among old paintings since 1927 }
  - { name: Los Tacos No. 1, aka: [Los Tacos], area: Chelsea, at: [40.7422, -74.0057],
      cuisine: [mexican], price: 1, serves: [lunch, snack], diets: [gluten-free],
      hours: "11:00-22:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: "Tijuana-style pork tacos, eaten standing" }
  - { name: Cookshop, area: Chelsea, at: [40.7455, -74.0055],
      cuisine: [american], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:30-15:30,17:00-22:00; Dec 25 off", book: advised,
      why: Market cooking beside the High Line }
  - { name: Pastis, area: Chelsea, at: [40.7392, -74.0068],
      cuisine: [french], price: 3, serves: [breakfast, lunch, dinner],
      hours: "08:00-23:00; Sa,Su 10:00-23:00", book: advised,
      why: A tiled bistro on the Meatpacking cobbles }
  - { name: Gramercy Tavern, area: Flatiron, at: [40.7385, -73.9885],
      cuisine: [american], price: 4, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:30-14:30,17:00-22:00; Dec 25,Jan 1 off", book: advised, kids: dull,
      why: Seasonal cooking and famously warm service,
      tip: The front room takes walk-ins and costs far less than the dining room. }
  - { name: Shake Shack Madison Square Park, aka: [Shake Shack], area: Flatiron, at: [40.7415, -73.9882],
      cuisine: [burgers, american], price: 1, serves: [lunch, snack], diets: [vegetarian],
      hours: "10:30-22:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: The original burger kiosk under the trees }
  - { name: Keens Steakhouse, aka: [Keens], area: Midtown, at: [40.7508, -73.9865],
      cuisine: [steak, american], price: 4, serves: [lunch, dinner],
      hours: "Mo-Fr 11:45-22:30; Sa 17:00-22:30; Su 17:00-21:30; Dec 25 off", book: advised,
      why: Mutton chops under a ceiling of pipes }
  - { name: Grand Central Oyster Bar, aka: [Oyster Bar], area: Midtown, at: [40.7524, -73.9774],
      cuisine: [seafood], price: 3, serves: [lunch, dinner],
      hours: "Mo-Fr 11:30-21:30; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
      why: Oysters and chowder under tiled vaults }
  - { name: The Halal Guys, aka: [Halal Guys], area: Midtown, at: [40.7618, -73.9792],
      cuisine: [street-food, middle-eastern], price: 1, serves: [lunch, snack], diets: [halal, vegetarian],
      hours: "10:00-04:00",
      why: The cart that made chicken and rice famous }
  - { name: Carmine's, aka: [Carmine's Times Square], area: Midtown, at: [40.7575, -73.9868],
      cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [vegetarian, gluten-free],
      hours: "11:30-23:00", book: advised, kids: great,
      why: Huge red-sauce platters to share,
      tip: One dish feeds three or four. }
  - { name: Joe Allen, area: Midtown, at: [40.7603, -73.9890],
      cuisine: [american], price: 3, serves: [lunch, dinner],
      hours: "12:00-22:00; Dec 25 off", book: advised,
      why: "Actors' canteen, hung with Broadway flops" }
  - { name: Burger Joint, area: Midtown, at: [40.7642, -73.9785],
      cuisine: [burgers], price: 2, serves: [lunch, dinner],
      hours: "11:00-23:00",
      why: A scruffy grill hidden in a hotel lobby }
  - { name: Ess-a-Bagel, area: Midtown, at: [40.7562, -73.9703],
      cuisine: [bagels], price: 1, serves: [breakfast, lunch], diets: [vegetarian, vegan],
      hours: "06:00-17:00",
      why: "Fat hand-rolled bagels, often still warm" }
  - { name: Junior's, aka: [Junior's Times Square], area: Midtown, at: [40.7583, -73.9867],
      cuisine: [diner, american], price: 2, serves: [breakfast, lunch, dinner, snack],
      hours: "07:00-24:00", kids: great,
      why: Diner plates and Brooklyn's cheesecake }
  - { name: P.J. Clarke's, aka: [PJ Clarke's], area: Midtown, at: [40.7590, -73.9682],
      cuisine: [american, burgers], price: 3, serves: [lunch, dinner, drinks],
      hours: "11:30-24:00",
      why: A brick saloon that defied the towers }
  - { name: Barney Greengrass, area: Upper West Side, at: [40.7880, -73.9745],
      cuisine: [deli, jewish], price: 2, serves: [breakfast, lunch],
      hours: "Tu-Su 08:30-16:00",
      why: Sturgeon and eggs in a 1929 dining room }
  - { name: Cafe Luxembourg, area: Upper West Side, at: [40.7775, -73.9831],
      cuisine: [french, american], price: 3, serves: [lunch, dinner],
      hours: "11:30-15:00,17:00-22:00", book: advised,
      why: A neighbourhood bistro near the opera }
  - { name: Gray's Papaya, area: Upper West Side, at: [40.7784, -73.9816],
      cuisine: [hot-dogs], price: 1, serves: [lunch, snack],
      hours: "08:00-22:00", kids: great,
      why: Two franks and a papaya drink }
  - { name: Levain Bakery, aka: [Levain], area: Upper West Side, at: [40.7799, -73.9803],
      cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian],
      hours: "08:00-20:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Warm cookies the size of a fist }
  - { name: Tavern on the Green, area: Central Park, at: [40.7723, -73.9778],
      cuisine: [american], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:00-22:00", book: advised,
      why: A glass dining room in the old sheepfold }
  - { name: Crown Café, area: Liberty Island, at: [40.6903, -74.0448],
      cuisine: [american, cafe], price: 2, serves: [lunch, snack], diets: [vegetarian],
      hours: "10:00-16:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Burgers and salads between ferries }
  - { name: J.G. Melon, aka: [JG Melon], area: Upper East Side, at: [40.7711, -73.9594],
      cuisine: [burgers, american], price: 2, serves: [lunch, dinner],
      hours: "11:30-24:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Cheeseburgers and cottage fries,
      tip: "Bring cash, and expect to wait at the bar." }
  - { name: Lexington Candy Shop, area: Upper East Side, at: [40.7775, -73.9574],
      cuisine: [diner], price: 2, serves: [breakfast, lunch],
      hours: "08:00-18:00; Su 08:00-16:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: A 1925 luncheonette with a soda fountain }
  - { name: 2nd Ave Deli, aka: [Second Avenue Deli], area: Upper East Side, at: [40.7697, -73.9544],
      cuisine: [deli, jewish], price: 3, serves: [lunch, dinner], diets: [kosher],
      hours: "11:00-20:00",
      why: Kosher corned beef and matzo ball soup,
      tip: "It opens on Saturdays, so not everyone who keeps kosher accepts it." }
  - { name: Bemelmans Bar, aka: [Bemelmans], area: Upper East Side, at: [40.7744, -73.9632],
      cuisine: [cocktails], price: 4, serves: [drinks],
      hours: "12:00-24:00", kids: no,
      why: Martinis among the Madeline murals }
  - { name: Fraunces Tavern, area: Lower Manhattan, at: [40.7034, -74.0113],
      cuisine: [american, pub], price: 3, serves: [lunch, dinner, drinks],
      hours: "11:30-22:00; Dec 25 off",
      why: Pot pie where Washington said farewell }
  - { name: Adrienne's Pizzabar, area: Lower Manhattan, at: [40.7043, -74.0101],
      cuisine: [pizza, italian], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:30-22:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Square pizza on cobbled Stone Street }
  - { name: The Odeon, area: Lower Manhattan, at: [40.7170, -74.0078],
      cuisine: [french, american], price: 3, serves: [lunch, dinner],
      hours: "11:30-23:00; Dec 25 off", book: advised,
      why: Tribeca's neon-signed brasserie of 1980 }
  - { name: Eataly Downtown, area: Lower Manhattan, at: [40.7101, -74.0119],
      cuisine: [italian], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian],
      hours: "11:00-22:00; Dec 25 off",
      why: Pasta counters next to the Trade Center }
  - { name: Juliana's, aka: [Juliana's Pizza], area: Dumbo, at: [40.7027, -73.9934],
      cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:30-15:15,16:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Patsy Grimaldi's coal oven by the bridge }
  - { name: Time Out Market New York, aka: [Time Out Market], area: Dumbo, at: [40.7034, -73.9921],
      cuisine: [food-hall], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian],
      hours: "11:00-22:00; Dec 25 off",
      why: A food hall with a roof over the river }
  - { name: Peter Luger Steak House, aka: [Peter Luger], area: Williamsburg, at: [40.7099, -73.9625],
      cuisine: [steak], price: 4, serves: [lunch, dinner],
      hours: "11:45-21:30", book: required,
      why: Porterhouse and gruff waiters since 1887,
      tip: "It does not take ordinary credit cards, so bring cash." }
  - { name: Cafe Mogador Williamsburg, aka: [Cafe Mogador], area: Williamsburg, at: [40.7197, -73.9600],
      cuisine: [moroccan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian],
      hours: "10:00-22:30; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Tagines and mezze in a glassed-in garden }
  - { name: Tom's Restaurant, aka: [Tom's Diner Brooklyn], area: Prospect Park, at: [40.6745, -73.9630],
      cuisine: [diner], price: 1, serves: [breakfast, lunch], diets: [vegetarian],
      hours: "08:00-15:00; Nov 22-Nov 28 Th off; Dec 25 off", kids: great,
      why: Lemon ricotta pancakes in a 1936 diner }
  - { name: Sylvia's, aka: [Sylvia's Restaurant of Harlem], area: Harlem, at: [40.8086, -73.9445],
      cuisine: [soul-food], price: 2, serves: [lunch, dinner],
      hours: "11:00-20:00; We-Sa 11:00-22:00",
      why: Fried chicken and greens since 1962 }
  - { name: Red Rooster, aka: [Red Rooster Harlem], area: Harlem, at: [40.8081, -73.9449],
      cuisine: [soul-food, american], price: 3, serves: [lunch, dinner, drinks],
      hours: "12:00-21:00; Fr,Sa 12:00-22:00", book: advised,
      why: "Cornbread, cocktails and often a band" }
  - { name: Malecon, aka: [El Malecon], area: Washington Heights, at: [40.8464, -73.9385],
      cuisine: [dominican], price: 2, serves: [lunch, dinner],
      hours: "08:00-23:00",
      why: Dominican roast chicken and mofongo }
  - { name: Zero Otto Nove, area: The Bronx, at: [40.8547, -73.8884],
      cuisine: [italian, pizza], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "Tu-Su 12:00-14:30,16:30-21:00; Nov 22-Nov 28 Th off; Dec 25 off",
      why: Salerno cooking on Arthur Avenue }
  - { name: Nathan's Famous, aka: [Nathan's], area: Coney Island, at: [40.5753, -73.9815],
      cuisine: [hot-dogs], price: 1, serves: [lunch, dinner, snack],
      hours: "10:00-22:00", kids: great,
      why: Hot dogs on the same corner since 1916 }
dayTrips:
  - name: Philadelphia
    aka: [Philly]
    at: [39.9526, -75.1600]
    by: train
    minutes: 115
    how: Amtrak takes about 85 minutes from Penn Station to 30th Street, and is far cheaper when booked weeks ahead.
    about: The brick city where the United States was founded, with a fine market and remarkable art.
    sights:
      - { name: Independence Hall and the Liberty Bell, aka: [Independence Hall, Liberty Bell],
          is: landmark, at: [39.9489, -75.1500], fame: 4, minutes: 105, tags: [history, architecture], setting: mixed, price: 1,
          hours: "09:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off", book: advised,
          why: The room where the Declaration was signed,
          about: "Rangers lead short tours of the old State House, and the cracked bell is across the street.",
          tip: "Reserve a timed ticket for the hall, and come half an hour early for security." }
      - { name: Reading Terminal Market,
          is: market, at: [39.9533, -75.1591], fame: 3, minutes: 45, tags: [food, local-life], setting: indoor, price: 0,
          hours: "08:00-18:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
          why: Amish pretzels under a train shed,
          about: Some seventy stalls fill a market hall of 1893. The Amish ones close on Sundays. }
      - { name: Barnes Foundation, aka: [The Barnes],
          is: gallery, at: [39.9606, -75.1728], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 3,
          hours: "Th-Mo 11:00-17:00; Jul 4 off; Nov 22-Nov 28 Th off; Dec 25 off", book: advised, kids: dull,
          why: Walls crammed with Renoir and Cézanne,
          about: "A chemist's collection hangs exactly as he left it, among hinges and African sculpture." }
      - { name: Rocky Steps, aka: [Philadelphia Museum of Art steps],
          is: landmark, at: [39.9648, -75.1800], fame: 2, minutes: 30, tags: [views, sport], setting: outdoor, price: 0,
          hours: "24/7", kids: great,
          why: Run up the 72 steps from the film,
          about: The art museum's staircase looks down the Parkway to City Hall. }
      - { name: Elfreth's Alley,
          is: quarter, at: [39.9528, -75.1425], fame: 2, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: A lane lived in for three centuries,
          about: Thirty-two small brick houses of colonial craftsmen line the cobbles. }
    eateries:
      - { name: DiNic's, aka: [Tommy DiNic's], at: [39.9532, -75.1593],
          cuisine: [sandwiches], price: 1, serves: [lunch],
          hours: "10:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
          why: Roast pork with provolone and greens }
      - { name: Sonny's Famous Steaks, at: [39.9499, -75.1450],
          cuisine: [sandwiches], price: 1, serves: [lunch, dinner],
          hours: "11:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off",
          why: A proper cheesesteak in the Old City }
  - name: Beacon
    aka: [Hudson Valley]
    at: [41.5048, -73.9750]
    by: train
    minutes: 110
    around: taxi
    how: Take Metro-North's Hudson Line from Grand Central, and sit on the left for the river.
    about: A former hat-making town under the Hudson Highlands, revived by a vast gallery.
    sights:
      - { name: Dia Beacon, aka: ["Dia:Beacon"],
          is: gallery, at: [41.5003, -73.9826], fame: 3, minutes: 135, tags: [art, architecture], setting: indoor, price: 2,
          hours: "Fr-Mo 10:00-17:00; Dec 24,Dec 25,Jan 1 off", book: advised, kids: dull,
          why: Giant minimalist art in a daylit factory,
          about: "A box-printing plant gives whole halls to Richard Serra, Dan Flavin and Louise Bourgeois." }
      - { name: Beacon's Main Street,
          is: quarter, at: [41.5045, -73.9690], fame: 2, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0,
          hours: "11:00-18:00",
          why: A mile of small shops to a waterfall,
          about: "Brick shopfronts hold antique dealers, glass blowers and breweries." }
      - { name: Mount Beacon, aka: [Beacon Mountain],
          is: hike, at: [41.4935, -73.9598], fame: 2, minutes: 120, tags: [nature, views, adventure], setting: outdoor, price: 0,
          hours: "Apr-Nov 07:00-19:00", effort: hard,
          why: A steep climb to a Hudson panorama,
          about: Stairs and a rocky path gain 300 metres to the ruined wheelhouse of a funicular. }
      - { name: Long Dock Park,
          is: park, at: [41.5040, -73.9865], fame: 1, minutes: 35, tags: [nature, views], setting: outdoor, price: 0,
          hours: "24/7",
          why: Meadows on the bank of the Hudson,
          about: An old rail yard by the station makes a good place to wait for the train. }
    eateries:
      - { name: The Roundhouse, at: [41.5017, -73.9622],
          cuisine: [american], price: 3, serves: [lunch, dinner],
          hours: "Fr-Su 11:30-20:00; We,Th 16:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off", book: advised,
          why: Tables above the falls in an old mill }
  - name: Sleepy Hollow
    aka: [Tarrytown]
    at: [41.0800, -73.8620]
    by: train
    minutes: 65
    around: taxi
    how: Take Metro-North's Hudson Line from Grand Central to Tarrytown, where taxis wait.
    about: River villages with a railway baron's castle and the graveyard of the Headless Horseman, busiest in October.
    sights:
      - { name: Sleepy Hollow Cemetery, aka: [Old Dutch Church of Sleepy Hollow],
          is: landmark, at: [41.0905, -73.8620], fame: 3, minutes: 75, tags: [history, nature], setting: outdoor, price: 0,
          hours: "08:30-16:30", daylight: true, effort: moderate,
          why: The setting of Irving's ghost story,
          about: Washington Irving and Andrew Carnegie lie on a wooded hill behind a 17th-century Dutch church. }
      - { name: Lyndhurst Mansion, aka: [Lyndhurst],
          is: palace, at: [41.0558, -73.8660], fame: 3, minutes: 105, tags: [architecture, history], setting: mixed, price: 2,
          hours: "Apr 15-Dec 23 Th-Mo 10:00-16:00; Nov 22-Nov 28 Th off", book: advised, kids: dull,
          why: Jay Gould's Gothic house on the river,
          about: "Guided tours show vaulted rooms with their original furniture, in a park that slopes to the Hudson." }
      - { name: Rockefeller State Park Preserve,
          is: nature, at: [41.1117, -73.8365], fame: 2, minutes: 100, tags: [nature], setting: outdoor, price: 0,
          hours: "07:00-19:00",
          why: Carriage roads through quiet woods,
          about: "Broad gravel paths, laid out for the Rockefellers' horses, circle Swan Lake and cross farmland." }
    eateries:
      - { name: Horsefeathers, at: [41.0793, -73.8583],
          cuisine: [american, pub], price: 2, serves: [lunch, dinner],
          hours: "12:00-21:00; Nov 22-Nov 28 Th off; Dec 25 off",
          why: Burgers in a book-lined tavern }
  - name: Princeton
    at: [40.3487, -74.6593]
    by: train
    minutes: 100
    around: taxi
    how: Take NJ Transit from Penn Station to Princeton Junction and change to the short shuttle known as the Dinky.
    about: A leafy university town of Gothic courtyards, where Einstein spent his last 22 years.
    sights:
      - { name: Princeton University campus, aka: [Princeton University, Nassau Hall],
          is: quarter, at: [40.3487, -74.6593], fame: 3, minutes: 90, tags: [architecture, history], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: "Ivy, arches and a cathedral-sized chapel",
          about: "The courts spread out behind Nassau Hall, where Congress sat for four months in 1783." }
      - { name: Princeton University Art Museum,
          is: museum, at: [40.3471, -74.6581], fame: 2, minutes: 105, tags: [art], setting: indoor, price: 0,
          hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00; Nov 22-Nov 28 Th off; Dec 25,Jan 1 off",
          why: A free world collection in a new home,
          about: "Roman mosaics, Chinese painting and Monet share a building that opened in 2025." }
      - { name: Palmer Square and Nassau Street, aka: [Palmer Square],
          is: quarter, at: [40.3503, -74.6615], fame: 1, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0,
          hours: "10:00-18:00",
          why: "Bookshops, records and ice cream",
          about: The town's small centre faces the university gates. }
    eateries:
      - { name: PJ's Pancake House, at: [40.3505, -74.6565],
          cuisine: [diner], price: 2, serves: [breakfast, lunch], diets: [vegetarian],
          hours: "08:00-15:00", kids: great,
          why: Pancakes at tables carved by students }
